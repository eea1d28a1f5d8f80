import {
  currentLanguage,
  DEFAULT_LANGUAGE,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  type Language,
} from '@halto/contract';
import { z } from 'zod';
import { oneLine } from '../../../feeds/oneLine';

// GBFS's field types, as 2.x and 3.0 define them and as real feeds bend them.

const MAX_ID_LENGTH = 250;

/** A field that a row can do without: missing or unreadable, it is null. */
export function optional<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullable().default(null).catch(null);
}

const numeric = z.union([z.number(), z.string().trim().min(1).transform(Number)]);

export const latitude = numeric.pipe(latitudeSchema);
export const longitude = numeric.pipe(longitudeSchema);

/** Feeds send -1 for "not known". */
export const count = optional(numeric.pipe(z.int().nonnegative()));
export const metres = optional(numeric.pipe(z.number().nonnegative().max(1e9)));

export const id = z.union([
  z
    .string()
    .trim()
    .min(1)
    .max(MAX_ID_LENGTH)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u),
  z.int().transform(String),
]);

export const flag = optional(
  z.union([z.boolean(), z.literal([0, 1]).transform(Boolean), z.stringbool()]),
);

export const instant = z
  .union([instantSchema, numeric.pipe(z.number().positive()).transform(seconds => seconds * 1000)])
  .transform(value => new Date(value))
  .pipe(z.date());

const words = z
  .union([z.string(), z.number().transform(String)])
  .transform(oneLine)
  .pipe(z.string().min(1));

const translation = z.object({
  text: words,
  language: z
    .string()
    .catch('')
    .transform(tag => tag.toLowerCase().split('-')[0]),
});

const translations = z
  .array(optional(translation))
  .transform(list => list.filter(one => one !== null))
  .refine(list => list.length > 0);

export const text = z.union([words, translations]);

/** In the current language, or else in English, or else as the feed gives it first. */
export function translated(given: z.output<typeof text>): string {
  if (typeof given === 'string') return given;

  const textIn = (wanted: Language): string | undefined =>
    given.find(({ language }) => language === wanted)?.text;
  return textIn(currentLanguage()) ?? textIn(DEFAULT_LANGUAGE) ?? given[0].text;
}

export const offerUrl = optional(
  z.object({ web: z.url({ protocol: /^https$/, normalize: true }) }).transform(({ web }) => web),
);

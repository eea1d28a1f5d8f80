import { instantSchema, latitudeSchema, longitudeSchema } from '@halto/contract';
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

const translations = z
  .array(z.object({ text: z.string(), language: z.string().catch('') }))
  .min(1)
  .transform(list => (list.find(({ language }) => /^en\b/i.test(language)) ?? list[0]).text);

export const text = z
  .union([z.string(), z.number().transform(String), translations])
  .transform(oneLine)
  .pipe(z.string().min(1));

export const offerUrl = optional(
  z.object({ web: z.url({ protocol: /^https$/, normalize: true }) }).transform(({ web }) => web),
);

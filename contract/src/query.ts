import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './geo';
import { t } from './language';

const numberText = z
  .string()
  .trim()
  .min(1, { error: () => t('refusal.input.number') })
  .transform(Number);

export function queryNumber(schema: z.ZodNumber): z.ZodType<number, string> {
  return numberText.pipe(schema);
}

export const queryBoolean = z.stringbool();

const commaSeparated = z.string().transform(text =>
  text
    .split(',')
    .map(item => item.trim())
    .filter(item => item !== ''),
);

function fromText(field: z.core.$ZodType): z.core.$ZodType {
  if (field instanceof z.ZodBoolean) return queryBoolean;
  if (field instanceof z.ZodNumber) return queryNumber(field);
  if (field instanceof z.ZodArray)
    return commaSeparated.pipe(z.array(fromText(field.element) as z.ZodType<unknown, string>));
  return field;
}

type QueryFields<Shape> = {
  [Name in keyof Shape]: z.ZodOptional<z.ZodType<z.output<Shape[Name]>, string>>;
};

/** Each field of an object, as a query parameter that may be left out. */
export function queryFields<Shape extends z.ZodRawShape>(shape: Shape): QueryFields<Shape> {
  const fields = Object.entries(shape).map(([name, field]) => [name, z.optional(fromText(field))]);
  return Object.fromEntries(fields) as QueryFields<Shape>;
}

export const queryLatitude = queryNumber(latitudeSchema);
export const queryLongitude = queryNumber(longitudeSchema);

export type BoundingBox = [west: number, south: number, east: number, north: number];

const NO_BOX = { error: (): string => t('refusal.input.boundingBox') };

export const queryBoundingBox: z.ZodType<BoundingBox, string> = commaSeparated
  .transform((items): unknown => items.map(Number))
  .pipe(
    z
      .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema], NO_BOX)
      .refine(([west, south, east, north]) => west <= east && south <= north, NO_BOX),
  );

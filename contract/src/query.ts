import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from './geo';

const numberText = z.string().trim().min(1, 'Expected a number.').transform(Number);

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

export function queryList<Item extends string>(
  item: z.ZodType<Item, string>,
): z.ZodType<Item[], string> {
  return commaSeparated.pipe(z.array(item));
}

export const queryLatitude = queryNumber(latitudeSchema);
export const queryLongitude = queryNumber(longitudeSchema);

export type BoundingBox = [west: number, south: number, east: number, north: number];

export const queryBoundingBox: z.ZodType<BoundingBox, string> = commaSeparated
  .transform((items): unknown => items.map(Number))
  .pipe(
    z
      .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema], {
        error: 'Expected west,south,east,north.',
      })
      .refine(
        ([west, south, east, north]) => west <= east && south <= north,
        'Expected west,south,east,north.',
      ),
  );

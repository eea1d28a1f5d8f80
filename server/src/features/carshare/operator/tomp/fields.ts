import { z } from 'zod';
import { oneLine } from '../../../../feeds/oneLine';

/** Nothing that only describes a booking is worth refusing an answer for. */
export function detail<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

/** The items of a list that can be read. */
export function readableItems<Item>(schema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(detail(schema)).transform(items => items.filter(item => item !== undefined));
}

export const words = detail(z.string().transform(oneLine).pipe(z.string().min(1)));

export const idSchema = z
  .string()
  .min(1)
  .max(400)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u);

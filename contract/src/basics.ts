import { z } from 'zod';

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Expected a time with its offset, such as 2027-01-07T08:00:00+01:00.',
});

export const centsSchema = z.int().nonnegative();

/** Text that a person typed. PostgreSQL cannot store NUL, so it is refused here. */
export function typedText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(text => !text.includes('\0'), 'The text holds a character that cannot be saved.');
}

export const uuidParamsSchema = z.object({ id: z.uuid() });

/** The answer of a call that has nothing to tell. */
export const doneSchema = z.object({});

/** Every refusal has this body. `message` is fit to show a rider. */
export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

import { z } from 'zod';
import { t } from './language';

export const instantSchema = z.iso.datetime({
  offset: true,
  error: () => t('refusal.input.instant'),
});

export const centsSchema = z.int().nonnegative();

/** Text that a person typed. PostgreSQL cannot store NUL, so it is refused here. */
export function typedText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => t('refusal.input.tooLong', { most: maxLength }) })
    .refine(text => !text.includes('\0'), { error: () => t('refusal.input.badCharacter') });
}

export const uuidParamsSchema = z.object({ id: z.uuid() });

/** The answer of a call that has nothing to tell. */
export const doneSchema = z.object({});

/** Every refusal has this body. `message` is fit to show a rider. */
export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

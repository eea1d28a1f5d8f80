import { z } from 'zod';
import { typedText } from '../basics';
import { t } from '../language';

export const MAX_PROBLEM_LENGTH = 1000;

/** What the operator says on getting in, charging or fuel. A code, such as a PIN, opens things. */
export const carInstructionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('code'), label: z.string(), code: z.string() }),
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('link'), url: z.string() }),
]);
export type CarInstruction = z.infer<typeof carInstructionSchema>;

export const carPartSchema = z.enum([
  'front',
  'rear',
  'left',
  'right',
  'top',
  'bottom',
  'interior',
  'tire',
  'ancillary',
  'other',
]);

export const carDamageSchema = z.object({ part: carPartSchema, description: z.string() });
export type CarDamage = z.infer<typeof carDamageSchema>;

export const carProblemSchema = z.object({
  kind: z.enum(
    ['damage', 'dirty', 'missing', 'wont_open', 'wont_lock', 'breakdown', 'accident', 'other'],
    { error: () => t('carBooking.problem.kindMissing') },
  ),
  comment: typedText(MAX_PROBLEM_LENGTH).min(1, {
    error: () => t('carBooking.problem.commentMissing'),
  }),
});
export type CarProblem = z.infer<typeof carProblemSchema>;

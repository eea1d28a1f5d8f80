import { z } from 'zod';
import { PlanningError } from '../../errors';
import { MINUTE, type Direction, type Span } from '../../search';
import { decodeToken, encodeToken, timeSchema } from './tokens';

/**
 * Where a page was cut. Journeys are in order of start, then end, on the search's clock, and no
 * two share both. A page holds the first from the cut on, or the last before it.
 */
export interface Cursor extends Span {
  side: 'from' | 'before';
}

const cursorSchema = z.tuple([
  z.literal([1, -1]),
  z.enum(['from', 'before']),
  timeSchema.multipleOf(MINUTE),
  timeSchema,
]);

export function encodeCursor({ side, start, end }: Cursor, direction: Direction): string {
  return encodeToken([direction, side, direction * start, direction * end]);
}

export function decodeCursor(token: string, direction: Direction): Cursor {
  const content = decodeToken(cursorSchema, token);
  if (content?.[0] !== direction) {
    throw new PlanningError(
      'bad_cursor',
      'These results cannot be continued, so please search again.',
    );
  }

  const [, side, start, end] = content;
  return { side, start: direction * start, end: direction * end };
}

import { t } from '@halto/contract';
import { z } from 'zod';
import { PlanningError } from '../../errors';
import { LONGEST_JOURNEY, MINUTE, type Direction, type Span } from '../../search';
import { decodeToken, encodeToken, timeSchema } from './tokens';

/** A place in the order of a request's journeys, on the search's clock. No two of them share one. */
export interface Cut extends Span {
  kind: number;
}

/** 1 for what comes after a cut, and -1 for what comes before it. */
export type Side = 1 | -1;

export interface Cursor extends Cut {
  side: Side;
}

/** For the journeys that start at a time, and all on one side of them. */
export function cursorAtStart(start: number, side: Side): Cursor {
  return { side, start, end: side > 0 ? start : start + 2 * LONGEST_JOURNEY, kind: -1 };
}

const minute = timeSchema.multipleOf(MINUTE);
const sign = z.literal([1, -1]);
const tokenSchema = z.tuple([sign, sign, z.int(), minute, minute, minute, minute.nullable()]);

/** The limits of the first page go along, so that each page chooses as that one did. */
export function encodeCursor(cursor: Cursor, limits: Span, direction: Direction): string {
  const times = [cursor.start, cursor.end, limits.start, limits.end].map(time =>
    Number.isFinite(time) ? direction * time : null,
  );
  return encodeToken([direction, cursor.side, cursor.kind, ...times]);
}

export function decodeCursor(
  token: string,
  direction: Direction,
): { cursor: Cursor; limits: Span } {
  const content = decodeToken(tokenSchema, token);
  if (content?.[0] !== direction) {
    throw new PlanningError('bad_cursor', t('planning.refusal.badCursor'));
  }

  const [, side, kind, ...times] = content;
  const [start, end, from, until] = times.map(time =>
    time === null ? Infinity : direction * time,
  );
  return { cursor: { side, start, end, kind }, limits: { start: from, end: until } };
}

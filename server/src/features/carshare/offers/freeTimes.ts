import { nextOnGrid, type BusyTime, type RentalLimits, type RentalTimes } from '@halto/contract';
import { millisecondsInDay } from 'date-fns/constants';
import type { TimeSlot } from '../../stations';

export function toSlot({ pickUpAt, returnAt }: RentalTimes): TimeSlot {
  return { from: Date.parse(pickUpAt), until: Date.parse(returnAt) };
}

export function startingAt(time: number, wanted: TimeSlot): RentalTimes {
  return {
    pickUpAt: new Date(time).toISOString(),
    returnAt: new Date(time + wanted.until - wanted.from).toISOString(),
  };
}

/** The parts of `whole` that none of the slots covers. They may touch, overlap and be in any order. */
function gapsIn(whole: TimeSlot, slots: TimeSlot[]): TimeSlot[] {
  const gaps: TimeSlot[] = [];
  let from = whole.from;

  for (const slot of slots.toSorted((one, other) => one.from - other.from)) {
    if (slot.until <= slot.from) continue;
    gaps.push({ from, until: Math.min(slot.from, whole.until) });
    from = Math.max(from, slot.until);
  }
  return [...gaps, { from, until: whole.until }].filter(gap => gap.from < gap.until);
}

/** A feed says nothing of the past, so only the rest of a step that has begun counts. */
export function isFree(free: TimeSlot[], wanted: TimeSlot, now: Date): boolean {
  return gapsIn({ ...wanted, from: Math.max(wanted.from, now.getTime()) }, free).length === 0;
}

/**
 * When a car is busy from now on. The feed lags behind the operator's own answer, so for the
 * wanted time that answer wins.
 */
export function busySlots(
  free: TimeSlot[],
  wanted: TimeSlot,
  isOffered: boolean,
  now: Date,
): TimeSlot[] {
  const future = { from: now.getTime(), until: Infinity };
  if (isOffered) return gapsIn(future, [...free, wanted]);

  const busy = gapsIn(future, free);
  if (!isFree(free, wanted, now)) return busy;

  const stillFree = gapsIn(future, [...busy, wanted]);
  return gapsIn(future, stillFree);
}

export function busyTimesAround(wanted: TimeSlot, busy: TimeSlot[]): BusyTime[] {
  return busy.flatMap(slot => {
    const from = new Date(Math.max(slot.from, wanted.from - millisecondsInDay));
    const until = new Date(Math.min(slot.until, wanted.until + millisecondsInDay));
    return from < until ? { from: from.toISOString(), until: until.toISOString() } : [];
  });
}

/** The first time on the grid, from the wanted one on, at which as long a rental fits. */
export function nextFreeTimes(
  wanted: TimeSlot,
  busy: TimeSlot[],
  limits: RentalLimits,
): RentalTimes | null {
  for (const gap of gapsIn({ from: wanted.from, until: Infinity }, busy)) {
    const start = nextOnGrid(new Date(gap.from), limits).getTime();
    if (start + wanted.until - wanted.from <= gap.until) return startingAt(start, wanted);
  }
  return null;
}

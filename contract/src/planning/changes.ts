import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isRide, type Leg } from './legs';
import { expectedArrival, expectedDeparture } from './liveRules';

/** A transfer from one vehicle to another. Staying seated is none. */
export interface Change {
  off: Leg;
  onto: Leg;
  walkSeconds: number;
}

/** With less than this to spare, a transfer is tight. */
export const TIGHT_CHANGE_SECONDS = 120;
/** With more than this to spare, a transfer is a long wait. */
export const LONG_WAIT_SECONDS = 20 * 60;

export function changesOf(legs: readonly Leg[]): Change[] {
  const changes: Change[] = [];
  let off: Leg | undefined;
  let walkSeconds = 0;

  for (const leg of legs) {
    if (!isRide(leg)) {
      walkSeconds += leg.durationSeconds ?? differenceInSeconds(leg.plannedArr, leg.plannedDep);
      continue;
    }
    if (off && !leg.staySeated) changes.push({ off, onto: leg, walkSeconds });
    off = leg;
    walkSeconds = 0;
  }
  return changes;
}

/** What remains of a change after the walk. Below zero, the connection is lost. */
export function spareSeconds({ off, onto, walkSeconds }: Change): number {
  const gapSeconds = differenceInSeconds(expectedDeparture(onto), expectedArrival(off));
  return gapSeconds - walkSeconds;
}

import { encodePath, type Leg } from '@halto/contract';
import { ceilMinute } from '../../search';
import { instantOf, optionalInstantOf } from '../../timetable/layout';
import type { DirectLeg } from '../direct';

export type UnnumberedLeg = Omit<Leg, 'index'>;

/** In epoch seconds. A street leg is live when the ride that it hangs on is. */
export interface Moment {
  planned: number;
  live: number | null;
}

/** Each stretch is given whole minutes, so that the times shown add up. */
export function shownSeconds(stretches: readonly DirectLeg[]): number {
  return stretches.reduce((sum, stretch) => sum + ceilMinute(stretch.seconds), 0);
}

export function moved({ planned, live }: Moment, move: (time: number) => number): Moment {
  return { planned: move(planned), live: live === null ? null : move(live) };
}

/** Lays stretches end to end, within `mostSeconds` of their start. */
export function streetLegs(
  stretches: readonly DirectLeg[],
  start: Moment,
  mostSeconds = Infinity,
): UnnumberedLeg[] {
  const after = (count: number): Moment =>
    moved(start, time => time + Math.min(mostSeconds, shownSeconds(stretches.slice(0, count))));

  return stretches.map((stretch, index) => streetLeg(stretch, after(index), after(index + 1)));
}

function streetLeg(stretch: DirectLeg, start: Moment, end: Moment): UnnumberedLeg {
  const { mode, from, to, stepFree, estimated, stationId, path, steps } = stretch;
  return {
    mode,
    from,
    to,
    plannedDep: instantOf(start.planned),
    liveDep: optionalInstantOf(start.live),
    plannedArr: instantOf(end.planned),
    liveArr: optionalInstantOf(end.live),
    line: null,
    direction: null,
    platform: null,
    stepFree,
    bookingRequired: false,
    distanceMetres: stretch.metres,
    durationSeconds: stretch.seconds,
    estimated,
    ...(stationId !== undefined && { stationId }),
    ...(path && { path: encodePath(path), steps }),
  };
}

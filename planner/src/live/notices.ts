import type { Notice } from '@halto/contract';
import {
  arrivesAt,
  fitsRun,
  leavesAt,
  overlaps,
  readCall,
  startOf,
  type DatedRun,
  type Position,
  type Scope,
  type StopIndex,
  type Timetable,
} from '../timetable/layout';
import type { Disruption } from './disruptions';
import { shownNotice } from './noticeText';
import type { LiveSnapshot } from './snapshot';

const MOST_NOTICES_SHOWN = 20;

interface RideOnRun extends DatedRun {
  board: Position;
  alight: Position;
}

export function saysTheSame(a: Notice, b: Notice): boolean {
  return a.title === b.title && a.text === b.text;
}

function noticesWhere(live: LiveSnapshot, applies: (disruption: Disruption) => boolean): Notice[] {
  const notices: Notice[] = [];

  for (const disruption of live.disruptions) {
    if (!applies(disruption)) continue;

    // Feeds repeat one notice for each line that it concerns.
    const notice = shownNotice(disruption.notice);
    if (!notices.some(other => saysTheSame(notice, other))) notices.push(notice);
    if (notices.length === MOST_NOTICES_SHOWN) break;
  }
  return notices;
}

/** A notice about a stop concerns those who get on or off there, and not those who ride through. */
export function noticesForRide(
  timetable: Timetable,
  live: LiveSnapshot,
  ride: RideOnRun,
): Notice[] {
  if (live.disruptions.length === 0) return [];

  const on = readCall(timetable, live.overlay, ride, ride.board);
  const off = readCall(timetable, live.overlay, ride, ride.alight);
  const stopsUsed = [on.stop, on.plannedStop, off.stop, off.plannedStop];
  const until = Math.max(leavesAt(off), off.plannedArrival);

  return noticesWhere(live, ({ periods, closes, scopes }) => {
    // A closure that is over by the time of the ride may be why its vehicle never set out.
    const from =
      closes && on.cancelled
        ? startOf(timetable, ride)
        : Math.min(on.plannedDeparture, arrivesAt(on));
    return (
      overlaps(periods, from, until) &&
      scopes.some(
        scope =>
          fitsRun(timetable, scope, ride) && stopsUsed.some(stop => scope.stops?.has(stop) ?? true),
      )
    );
  });
}

/** The notices about some platforms themselves, whichever line calls there, also ahead of time. */
export function noticesForStops(
  live: LiveSnapshot,
  platforms: StopIndex[],
  time: number,
): Notice[] {
  const isAboutStop = ({ lines, direction, runs, stops }: Scope): boolean =>
    !lines && !runs && direction === null && platforms.some(stop => stops?.has(stop));

  return noticesWhere(
    live,
    ({ periods, announced, scopes }) =>
      (overlaps(periods, time, time) || overlaps(announced, time, time)) &&
      scopes.some(isAboutStop),
  );
}

import type { Notice } from '@halto/contract';
import {
  readCall,
  type DatedRun,
  type Position,
  type StopIndex,
  type Timetable,
} from '../timetable/layout';
import { unpackDisruptions, type Disruption, type Scope } from './disruptions';
import type { LiveSnapshot } from './snapshot';

const MOST_NOTICES_SHOWN = 20;

interface RideOnRun extends DatedRun {
  board: Position;
  alight: Position;
}

function isActive({ periods }: Disruption, from: number, until: number): boolean {
  return periods.length === 0 || periods.some(({ start, end }) => start <= until && from < end);
}

export function saysTheSame(a: Notice, b: Notice): boolean {
  return a.title === b.title && a.text === b.text;
}

function noticesWhere(
  live: LiveSnapshot,
  from: number,
  until: number,
  fits: (scope: Scope) => boolean,
): Notice[] {
  const notices: Notice[] = [];

  for (const disruption of unpackDisruptions(live.disruptions)) {
    if (!isActive(disruption, from, until) || !disruption.scopes.some(fits)) continue;

    // Feeds repeat one notice for each line that it concerns.
    const { notice } = disruption;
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
  const { patterns, runs } = timetable;
  const line = patterns.line[runs.pattern[ride.run]];
  const on = readCall(timetable, live.overlay, ride, ride.board);
  const off = readCall(timetable, live.overlay, ride, ride.alight);
  const stopsUsed = [on.stop, on.plannedStop, off.stop, off.plannedStop];
  const until = Math.max(
    on.liveDeparture ?? on.plannedDeparture,
    off.liveArrival ?? off.plannedArrival,
  );

  return noticesWhere(
    live,
    on.plannedDeparture,
    until,
    scope =>
      (scope.lines?.includes(line) ?? true) &&
      (scope.direction === null || scope.direction === runs.direction[ride.run]) &&
      (scope.stops?.some(stop => stopsUsed.includes(stop)) ?? true) &&
      (scope.runs?.some(({ run, day }) => run === ride.run && (day ?? ride.day) === ride.day) ??
        true),
  );
}

/** The notices about some platforms themselves, whichever line calls there. */
export function noticesForStops(
  live: LiveSnapshot,
  platforms: StopIndex[],
  time: number,
): Notice[] {
  return noticesWhere(
    live,
    time,
    time,
    ({ lines, direction, runs, stops }) =>
      !lines && !runs && direction === null && platforms.some(stop => stops?.includes(stop)),
  );
}

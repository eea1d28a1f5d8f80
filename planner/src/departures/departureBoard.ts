import { DEPARTURES_PER_BOARD, type Board, type Departure, type Notice } from '@halto/contract';
import { PlanningError } from '../errors';
import type { LiveSnapshot } from '../live';
import { noticesForRide, noticesForStops, saysTheSame } from '../live/notices';
import { findGroup, stopPlace } from '../places/resolvePlace';
import {
  CallState,
  dateOfDay,
  directionAt,
  lineOf,
  localDay,
  modeAt,
  NONE,
  readCall,
  RunStatus,
  type LiveOverlay,
  type Timetable,
} from '../timetable/layout';
import { nextCalls, type UpcomingCall } from './nextCalls';

function instantOf(time: number): string {
  return new Date(time * 1000).toISOString();
}

/** A run that skips this stop, or all that follow it, takes no one away from here. */
function isCancelled(overlay: LiveOverlay, { update, position }: UpcomingCall): boolean {
  if (update === NONE) return false;
  if (overlay.status[update] === RunStatus.cancelled) return true;

  const isSkipped = (state: number): boolean => (state & CallState.skipped) !== 0;
  const [here, ...onward] = overlay.callState.subarray(
    overlay.firstCall[update] + position,
    overlay.firstCall[update + 1],
  );
  return isSkipped(here) || onward.every(isSkipped);
}

function departureOf(
  timetable: Timetable,
  live: LiveSnapshot,
  upcoming: UpcomingCall,
  stopNotices: Notice[],
): Departure {
  const { run, day, position } = upcoming;
  const call = readCall(timetable, live.overlay, upcoming, position);
  const line = lineOf(timetable, run);
  const { platform } = timetable.stops[call.stop];
  const formerPlatform = timetable.stops[call.plannedStop].platform;
  const notices = noticesForRide(timetable, live, { run, day, board: position, alight: position });

  return {
    tripId: timetable.tripIds[timetable.runs.trip[run]],
    line: line.name,
    mode: modeAt(timetable, run, position),
    vehicle: line.vehicle,
    lineColor: line.color,
    direction: directionAt(timetable, run, position),
    platform,
    ...(formerPlatform !== null && formerPlatform !== platform && { formerPlatform }),
    plannedDep: instantOf(call.plannedDeparture),
    liveDep: call.liveDeparture === null ? null : instantOf(call.liveDeparture),
    cancelled: isCancelled(live.overlay, upcoming),
    notices: notices.filter(notice => !stopNotices.some(other => saysTheSame(notice, other))),
  };
}

function requireTimetableFor({ calendar, timeZone }: Timetable, time: number): void {
  const lastDay = calendar.firstDay + calendar.dayCount - 1;
  const day = localDay(timeZone, time);
  if (day >= calendar.firstDay && day <= lastDay) return;

  throw new PlanningError(
    'outside_timetable',
    `The timetable only covers ${dateOfDay(calendar.firstDay)} to ${dateOfDay(lastDay)}.`,
  );
}

/** The next departures from all platforms of the stop that has this id, or whose platform has. */
export function departureBoard(
  timetable: Timetable,
  stopId: string,
  at: Date,
  { now, live }: { now: Date; live: LiveSnapshot },
): Board {
  const groupIndex = findGroup(timetable, stopId);
  if (groupIndex === null) {
    throw new PlanningError(
      'unknown_place',
      'We do not know this stop, so please search for it again.',
    );
  }

  const group = timetable.groups[groupIndex];
  // A bus shown as 08:00 is still on the board while the clock reads 08:00.
  const from = Math.floor(at.getTime() / 60_000) * 60;
  const calls = nextCalls(timetable, live.overlay, group.stops, from, DEPARTURES_PER_BOARD);
  if (calls.length === 0) requireTimetableFor(timetable, from);

  const notices = noticesForStops(live, group.stops, at.getTime() / 1000);
  const feedTimes = calls.flatMap(({ update }) =>
    update === NONE ? [] : live.overlay.feedTime[update],
  );

  return {
    stop: stopPlace(group),
    departures: calls.map(call => departureOf(timetable, live, call, notices)),
    notices,
    fetchedAt: now.toISOString(),
    liveAt: feedTimes.length === 0 ? null : instantOf(Math.min(...feedTimes)),
  };
}

import { DEPARTURES_PER_BOARD, t, type Board, type Departure, type Notice } from '@halto/contract';
import { PlanningError } from '../errors';
import { isInTimetable, outsideTimetable } from '../journeys/emptyReasons';
import type { LiveSnapshot } from '../live';
import { noticesForRide, noticesForStops, saysTheSame } from '../live/notices';
import { resolveStop, stopPlace } from '../places/resolvePlace';
import { encodeRunId } from '../runs/runIds';
import {
  callCountOf,
  directionAt,
  formerPlatformAt,
  instantOf,
  lineName,
  lineOf,
  liveTimetable,
  modeAt,
  NONE,
  optionalInstantOf,
  readCall,
  type LiveOverlay,
  type Timetable,
} from '../timetable/layout';
import { nextCalls, type UpcomingCall } from './nextCalls';

/** A run that skips this stop, or all that follow it, takes no one away from here. */
function cancellationOf(
  timetable: Timetable,
  overlay: LiveOverlay,
  upcoming: UpcomingCall,
): Pick<Departure, 'cancelled' | 'skipped'> {
  const here = readCall(timetable, overlay, upcoming, upcoming.position);
  if (here.skipped && !here.cancelled) return { cancelled: true, skipped: true };

  for (let next = upcoming.position + 1; next < callCountOf(timetable, upcoming.run); next++) {
    const { skipped, cancelled } = readCall(timetable, overlay, upcoming, next);
    if (cancelled || !skipped) return { cancelled };
  }
  return { cancelled: true };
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
  const formerPlatform = formerPlatformAt(timetable, call);
  const notices = noticesForRide(timetable, live, { run, day, board: position, alight: position });

  return {
    tripId: timetable.tripIds[timetable.runs.trip[run]],
    runId: encodeRunId(timetable, upcoming),
    line: lineName(line),
    mode: modeAt(timetable, run, position),
    vehicle: line.vehicle,
    lineColor: line.color,
    direction: directionAt(timetable, run, position),
    platform: timetable.stops[call.stop].platform,
    ...(formerPlatform !== null && { formerPlatform }),
    plannedDep: instantOf(call.plannedDeparture),
    liveDep: optionalInstantOf(call.liveDeparture),
    ...cancellationOf(timetable, live.overlay, upcoming),
    notices: notices.filter(notice => !stopNotices.some(other => saysTheSame(notice, other))),
  };
}

/** The next departures from all platforms of the stop that has this id, or whose platform has. */
export function departureBoard(
  planned: Timetable,
  stopId: string,
  at: Date,
  { now, live }: { now: Date; live: LiveSnapshot },
): Board {
  const timetable = liveTimetable(planned, live.overlay);
  const groupIndex = resolveStop(planned, stopId);
  if (groupIndex === null) {
    throw new PlanningError('unknown_place', t('planning.refusal.unknownStop'));
  }

  const group = timetable.groups[groupIndex];
  // A bus shown as 08:00 is still on the board while the clock reads 08:00.
  const from = Math.floor(at.getTime() / 60_000) * 60;
  const calls = nextCalls(timetable, live.overlay, group.stops, from, DEPARTURES_PER_BOARD);
  if (calls.length === 0 && !isInTimetable(timetable, from, { overnight: true })) {
    const { code, message } = outsideTimetable(timetable);
    throw new PlanningError(code, message);
  }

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

import { encodePath, type Notice, type Run, type RunCall } from '@halto/contract';
import { intermediateStop } from '../journeys/legs/rideLeg';
import { ridePath } from '../journeys/legs/ridePath';
import type { LiveSnapshot } from '../live';
import { noticesForRide, saysTheSame } from '../live/notices';
import {
  directionAt,
  formerPlatformAt,
  lineName,
  lineOf,
  liveTimetable,
  modeAt,
  optionalInstantOf,
  readRun,
  RunStatus,
  type Call,
  type Timetable,
} from '../timetable/layout';
import { decodeRunId } from './runIds';

/** The run that a ride's or a departure's `runId` names, from its first stop to its last. */
export function wholeRun(
  planned: Timetable,
  id: string,
  { now, live }: { now: Date; live: LiveSnapshot },
): Run {
  const timetable = liveTimetable(planned, live.overlay);
  const dated = decodeRunId(timetable, id);
  const { status, feedTime, calls } = readRun(timetable, live.overlay, dated);

  const line = lineOf(timetable, dated.run);
  const cancelled = status !== RunStatus.running;
  const hops = calls.slice(1).map((_, board) => ({ ...dated, board, alight: board + 1 }));

  return {
    id,
    tripId: timetable.tripIds[timetable.runs.trip[dated.run]],
    line: lineName(line),
    mode: modeAt(timetable, dated.run, 0),
    vehicle: line.vehicle,
    lineColor: line.color,
    direction: directionAt(timetable, dated.run, hops.length - 1),
    operator: line.operator || null,
    cancelled,
    path: encodePath(
      ridePath(timetable, { ...dated, board: 0, alight: hops.length, seated: false }),
    ),
    notices: withoutRepeats(hops.flatMap(hop => noticesForRide(timetable, live, hop))),
    calls: calls.map(call => runCall(timetable, call, cancelled)),
    fetchedAt: now.toISOString(),
    liveAt: optionalInstantOf(feedTime),
  };
}

function runCall(timetable: Timetable, call: Call, isRunCancelled: boolean): RunCall {
  const formerPlatform = formerPlatformAt(timetable, call);

  return {
    ...intermediateStop(timetable, call),
    // A run that ends early skips the rest.
    skipped: call.skipped || (call.cancelled && !isRunCancelled),
    platform: timetable.stops[call.stop].platform,
    ...(formerPlatform !== null && { formerPlatform }),
  };
}

function withoutRepeats(notices: readonly Notice[]): Notice[] {
  return notices.filter(
    (notice, at) => notices.findIndex(other => saysTheSame(notice, other)) === at,
  );
}

import {
  CallState,
  runsOnDay,
  RunStatus,
  startOf,
  type DatedRun,
  type Timetable,
} from '../timetable/layout';
import { rowsWith } from '../timetable/lists';
import { expectedCalls } from './expectedCalls';
import type { RunUpdate } from './overlayRows';
import { plannedRun } from './plannedRun';

/** By then an operator has made up the time or sent another vehicle. */
const LONGEST_CARRY_SECONDS = 4 * 3600;
/** A prediction may be this much better than the vehicle's own, and still be about that vehicle. */
const ROUNDING_SECONDS = 60;
/** The share of its running time that a vehicle can make up. */
const RECOVERY = 0.2;

/** Makes each late vehicle late on the runs that it goes on as, less its layovers. */
export function withLateVehicles(timetable: Timetable, updates: readonly RunUpdate[]): RunUpdate[] {
  const keyOf = ({ run, day }: DatedRun): number => day * timetable.runs.start.length + run;
  const byRun = new Map(updates.map(update => [keyOf(update), update]));

  for (const first of [...byRun.values()]) {
    const giveUpAt = lastArrivalOf(timetable, first) + LONGEST_CARRY_SECONDS;

    for (let update: RunUpdate | null = first; update && reachesEnd(update);) {
      const next = nextRunOf(timetable, update);
      if (!next || startOf(timetable, next) > giveUpAt) break;

      update = delayedBy(timetable, update, next, byRun.get(keyOf(next)));
      if (update) byRun.set(keyOf(next), update);
    }
  }
  return [...byRun.values()];
}

function reachesEnd({ status, callState }: RunUpdate): boolean {
  return status === RunStatus.running && callState[callState.length - 1] === CallState.live;
}

function lastArrivalOf(timetable: Timetable, update: RunUpdate): number {
  return startOf(timetable, update) + update.timings[update.timings.length - 2];
}

function nextRunOf(
  { continuations, calendar, runs }: Timetable,
  dated: DatedRun,
): DatedRun | undefined {
  return rowsWith(continuations.from, dated.run)
    .map(pair => ({ run: continuations.to[pair], day: dated.day + continuations.daysLater[pair] }))
    .find(({ run, day }) => runsOnDay(calendar, runs.service[run], day));
}

/** The next run once it has waited for its vehicle. Null if it need not, or the feed says otherwise. */
function delayedBy(
  timetable: Timetable,
  before: RunUpdate,
  next: DatedRun,
  stated: RunUpdate | undefined,
): RunUpdate | null {
  const planned = plannedRun(timetable, next);
  const late = lastArrivalOf(timetable, before) - planned.start;
  if (late <= (stated?.timings[1] ?? 0)) return null;

  const { status, feedTime } = before;
  const own = stated ?? { ...next, status, feedTime, ...expectedCalls(planned, [], null) };
  if (own.status !== RunStatus.running || own.callState[0] & CallState.skipped) return null;

  const states = Array.from(own.callState);
  const firstLive = states.findIndex(state => state & CallState.live);
  const unknownCalls = firstLive < 0 ? states.length : firstLive;
  const statedDelay = (event: number): number => own.timings[event] - planned.timings[event];

  if (firstLive >= 0) {
    const departure = 2 * firstLive + 1;
    const madeUp = late - statedDelay(departure);
    if (madeUp > ROUNDING_SECONDS + RECOVERY * planned.timings[departure]) return null;
  }

  const carried = firstLive < 0 ? late : Math.min(late, statedDelay(2 * firstLive));
  return {
    ...own,
    callState: states.map((state, call) => (call < unknownCalls ? state | CallState.live : state)),
    timings: Array.from(own.timings, (time, event) =>
      Math.max(late, event < 2 * unknownCalls ? planned.timings[event] + carried : time),
    ),
  };
}

import { NONE, type StopIndex } from '../../timetable/layout';
import { Barrier } from '../barriers';
import { NEVER } from '../clock';
import { arrivalAt } from '../schedule/schedule';
import { boardRuledCalls, changeByRules } from './ruledChanges';
import type { Search } from './search';
import type { Stage } from './Stage';
import { StepKind, type StepIndex } from './Trail';
import { wait } from './wait';

/** Takes everyone who got off to the stops where they can get on again. */
export function changeVehicles(search: Search, stage: Stage): void {
  const { schedule, trail, changeTable } = search;
  const { first, to, seconds } = changeTable.usual;
  const { exits, stopRow, leastSecondsLeft } = stage;
  const readyTimes = stage.readyTimes.values;
  const latestEnd = search.latestEnds[search.round + 1];

  for (let at = 0; at < exits.length; at++) {
    const step = exits.items[at];
    const call = trail.call(step);
    const stop = schedule.calls.stop[call];
    const time = arrivalAt(schedule, trail.slot(step), call);
    if (time + leastSecondsLeft[stop] > latestEnd) continue;

    const isRuled = (schedule.calls.exitBarriers[call] & Barrier.ruled) !== 0;
    if (isRuled || changeTable.nearRules[stop]) changeByRules(search, stage, step, time, isRuled);
    if (isRuled) continue;

    for (let edge = first[stop], end = first[stop + 1]; edge < end; edge++) {
      const ready = time + seconds[edge];
      if (ready < readyTimes[stopRow + to[edge]]) wait(search, stage, step, to[edge], ready);
    }
  }

  if (stage.next && search.fromVia.length > 0) passViaPoint(search, stage, stage.next);
}

/** A rider comes to a stop from the street, so no transfer rule applies. */
export function walkIn(
  search: Search,
  stage: Stage,
  after: StepIndex,
  stop: StopIndex,
  ready: number,
): void {
  wait(search, stage, after, stop, ready);
  boardRuledCalls(search, stage, after, stop, ready);
}

function passViaPoint(search: Search, { exits, secondsToVia }: Stage, next: Stage): void {
  const { schedule, trail } = search;
  let first = NONE;
  let firstTime = NEVER;

  for (let at = 0; at < exits.length; at++) {
    const exit = exits.items[at];
    const call = trail.call(exit);
    const time =
      arrivalAt(schedule, trail.slot(exit), call) + secondsToVia[schedule.calls.stop[call]];
    if (time >= firstTime) continue;
    first = exit;
    firstTime = time;
  }
  if (first === NONE) return;

  const step = trail.add(StepKind.passedVia, first, trail.slot(first), NONE);
  const { bufferSeconds } = search.changes.policy;
  for (const { stop, seconds } of search.fromVia) {
    walkIn(search, next, step, stop, firstTime + seconds + bufferSeconds);
  }
}

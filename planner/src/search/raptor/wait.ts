import { NONE, type StopIndex } from '../../timetable/layout';
import type { Search } from './search';
import type { Stage } from './Stage';
import type { StepIndex } from './Trail';

/** Lets a rider wait for the next round's vehicles, unless that is of no use. */
export function wait(
  search: Search,
  stage: Stage,
  after: StepIndex,
  stop: StopIndex,
  ready: number,
): void {
  const former = stage.readyTimes.values[stage.stopRow + stop];
  if (ready >= former) return;
  if (ready + stage.leastSecondsLeft[stop] > search.latestEnds[search.round + 1]) return;

  if (stage.waitingAfter[stop] === NONE) {
    stage.waitingStops.push(stop);
    stage.formerReadyTimes[stop] = former;
  }
  stage.waitingAfter[stop] = after;
  stage.readyTimes.lower(stage.stopRow + stop, ready);
}

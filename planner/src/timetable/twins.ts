import { groupBy } from '../groupBy';
import type { CalendarBuilder } from './calendar';
import {
  DAY_SECONDS,
  NONE,
  type Position,
  type RunIndex,
  type ServiceIndex,
  type StopIndex,
  type Twins,
} from './layout';
import { rangeOf } from './lists';
import { findTwinPatterns, type Network, type TwinPatterns } from './twinPatterns';

/** One feed has seconds, and the other rounds them. */
const MOST_SECONDS_APART = 60;
const MINUTES_PER_DAY = DAY_SECONDS / 60;

/** A row of `Twins`, with what else the import needs to know of it. */
export interface Twin {
  copy: RunIndex;
  kept: RunIndex;
  service: ServiceIndex;
  daysLater: number;
  /** The kept run's stop for each of the copy's. */
  stops: ReadonlyMap<StopIndex, StopIndex>;
  startsAlike: boolean;
  endsAlike: boolean;
}

/** Finds the runs that several feeds carry, and takes each copy out of service where its twin runs. */
export function mergeTwins(network: Network, calendar: CalendarBuilder): Twin[] {
  const { patterns, runs } = network;

  return findTwinPatterns(network).flatMap(pair => {
    const { positions } = pair;
    const keptCalls = positions.map(position => patterns.firstCall[pair.kept] + position);
    const alignment = {
      stops: new Map(
        keptCalls.map((call, at) => [
          patterns.stop[patterns.firstCall[pair.copy] + at],
          patterns.stop[call],
        ]),
      ),
      startsAlike: positions[0] === 0,
      endsAlike: keptCalls.at(-1) === patterns.firstCall[pair.kept + 1] - 1,
    };

    return simultaneousRuns(network, pair).flatMap(({ copy, kept, daysLater }) => {
      const days = calendar.split(runs.service[copy], runs.service[kept], daysLater);
      if (!days) return [];

      const twin = { copy, kept, daysLater, service: days.shared, ...alignment };
      runs.service[copy] = days.rest;
      fillGaps(network, twin);
      return twin;
    });
  });
}

/** The pairs of runs whose times agree on the clock, the closest first. */
function simultaneousRuns(
  { patterns, runs }: Network,
  { copy: copyPattern, kept: keptPattern, positions }: TwinPatterns,
): Pick<Twin, 'copy' | 'kept' | 'daysLater'>[] {
  const timeOf = (run: RunIndex, position: Position, isLast = false): number =>
    runs.start[run] + runs.timings[runs.timingRow[run] + 2 * position + (isLast ? 0 : 1)];
  const minuteOf = (time: number): number =>
    Math.floor(time / 60 + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const keptByMinute = groupBy(rangeOf(patterns.firstRun, keptPattern), run =>
    minuteOf(timeOf(run, positions[0])),
  );

  const pairs = rangeOf(patterns.firstRun, copyPattern).flatMap(copy =>
    [-MOST_SECONDS_APART, 0, MOST_SECONDS_APART]
      .flatMap(seconds => keptByMinute.get(minuteOf(timeOf(copy, 0) + seconds)) ?? [])
      .map(kept => {
        const daysLater = Math.round((timeOf(copy, 0) - timeOf(kept, positions[0])) / DAY_SECONDS);
        const gaps = positions.map((position, at) => {
          const isLast = at === positions.length - 1;
          return Math.abs(
            timeOf(copy, at, isLast) - timeOf(kept, position, isLast) - daysLater * DAY_SECONDS,
          );
        });
        return { copy, kept, daysLater, apart: Math.max(...gaps) };
      }),
  );
  return pairs.filter(({ apart }) => apart <= MOST_SECONDS_APART).sort((a, b) => a.apart - b.apart);
}

/** What only the copy's feed knows holds for the kept run too. */
function fillGaps({ runs, stops }: Network, twin: Twin): void {
  const { copy, kept } = twin;

  runs.stepFree[kept] ||= runs.stepFree[copy];
  runs.bikes[kept] ||= runs.bikes[copy];
  if (runs.headsign[kept] === NONE && twin.endsAlike) runs.headsign[kept] = runs.headsign[copy];
  for (const [ofCopy, ofKept] of twin.stops) {
    stops[ofKept].zone ??= stops[ofCopy].zone;
    stops[ofKept].stepFree ??= stops[ofCopy].stepFree;
  }
}

export function packTwins(unsorted: readonly Twin[]): Twins {
  const twins = unsorted.toSorted((a, b) => a.copy - b.copy);

  return {
    copy: Int32Array.from(twins, twin => twin.copy),
    kept: Int32Array.from(twins, twin => twin.kept),
    service: Int32Array.from(twins, twin => twin.service),
    daysLater: Int8Array.from(twins, twin => twin.daysLater),
  };
}

import type { FeedTransfer, TransferEnd } from '../gtfs';
import {
  NONE,
  type RunIndex,
  type StopIndex,
  type TransferRule,
  type TransferSide,
} from './layout';
import { groupBy } from '../groupBy';
import { getOrCompute } from './lists';
import type { NumberedFeed } from './numbering';
import type { Network } from './twinPatterns';
import type { Twin } from './twins';

export function transferRulesOf(feed: NumberedFeed): TransferRule[] {
  const platforms = groupBy(feed.stops, stop => stop.station);

  const sidesOf = ({ stop, route, trip }: TransferEnd): TransferSide[] =>
    (stop ? [stop, ...(platforms.get(stop) ?? [])] : [])
      .map(({ index }) => ({
        stop: feed.stopIndexes[index],
        line: route && !trip ? feed.lineIndexOf(route) : NONE,
        trip: trip ? feed.firstTrip + trip.index : NONE,
      }))
      .filter(side => side.stop !== NONE);

  // Rows on stations come first, so that a row on a platform replaces them.
  const rules: TransferRule[] = [];
  for (const transfer of feed.transfers.toSorted((a, b) => stationCount(b) - stationCount(a))) {
    const { kind, seconds } = transfer;
    if (kind !== 'timed' && kind !== 'minimum' && kind !== 'forbidden') continue;

    for (const from of sidesOf(transfer.from)) {
      for (const to of sidesOf(transfer.to)) {
        rules.push({ from, to, kind, seconds });
      }
    }
  }
  return distinct(rules);
}

/** A rule for a copy holds for the run that is kept in its place, unless that has one of its own. */
export function withRulesForTwins(
  rules: TransferRule[],
  twins: readonly Twin[],
  { patterns, runs }: Network,
): TransferRule[] {
  const named = new Set(rules.flatMap(({ from, to }) => [from.stop, to.stop]));
  const keptSides = new Map<string, Map<string, TransferSide>>();
  const sidesAt = (stop: StopIndex, run: RunIndex): TransferSide[] => [
    { stop, line: NONE, trip: NONE },
    { stop, line: patterns.line[runs.pattern[run]], trip: NONE },
    { stop, line: NONE, trip: runs.trip[run] },
  ];

  for (const { copy, kept, stops } of twins) {
    for (const [ofCopy, ofKept] of stops) {
      if (!named.has(ofCopy)) continue;

      const keys = sidesAt(ofCopy, copy).map(keyOf);
      for (const [precision, side] of sidesAt(ofKept, kept).entries())
        getOrCompute(keptSides, keys[precision], () => new Map()).set(keyOf(side), side);
    }
  }

  const alike = (side: TransferSide): TransferSide[] => [
    side,
    ...(keptSides.get(keyOf(side))?.values() ?? []),
  ];
  const lent = rules.flatMap(rule =>
    alike(rule.from).flatMap(from => alike(rule.to).map(to => ({ ...rule, from, to }))),
  );
  return distinct([...lent, ...rules]);
}

/** Of several rules for the same two sides, the last counts. */
function distinct(rules: TransferRule[]): TransferRule[] {
  return [...new Map(rules.map(rule => [`${keyOf(rule.from)} ${keyOf(rule.to)}`, rule])).values()];
}

function stationCount({ from, to }: FeedTransfer): number {
  return (from.stop?.isStation ? 1 : 0) + (to.stop?.isStation ? 1 : 0);
}

function keyOf({ stop, line, trip }: TransferSide): string {
  return `${stop} ${line} ${trip}`;
}

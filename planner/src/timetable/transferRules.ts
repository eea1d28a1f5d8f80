import type { FeedTransfer, TransferEnd } from '../gtfs';
import { NONE, type TransferRule, type TransferSide } from './layout';
import { groupBy } from '../groupBy';
import type { NumberedFeed } from './numbering';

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
  const rules = new Map<string, TransferRule>();
  for (const transfer of feed.transfers.toSorted((a, b) => stationCount(b) - stationCount(a))) {
    const { kind, seconds } = transfer;
    if (kind !== 'timed' && kind !== 'minimum' && kind !== 'forbidden') continue;

    for (const from of sidesOf(transfer.from)) {
      for (const to of sidesOf(transfer.to)) {
        rules.set(`${keyOf(from)} ${keyOf(to)}`, { from, to, kind, seconds });
      }
    }
  }
  return [...rules.values()];
}

function stationCount({ from, to }: FeedTransfer): number {
  return (from.stop?.isStation ? 1 : 0) + (to.stop?.isStation ? 1 : 0);
}

function keyOf({ stop, line, trip }: TransferSide): string {
  return `${stop} ${line} ${trip}`;
}

import { TRANSFER_KINDS, type Feed, type FeedStop, type TransferEnd } from './feed';
import { BadRow } from './skips';
import { table, type Table } from './table';

const LONGEST_TRANSFER_SECONDS = 6 * 3600;

export function transferTable(feed: Feed, stopsById: ReadonlyMap<string, FeedStop>): Table {
  return table({
    file: 'transfers.txt',
    required: ['transfer_type'],
    optional: [
      'from_stop_id',
      'to_stop_id',
      'from_route_id',
      'to_route_id',
      'from_trip_id',
      'to_trip_id',
      'min_transfer_time',
    ],
    oneOf: [['from_stop_id', 'from_trip_id']],
    read(row) {
      const kind = TRANSFER_KINDS[row.transfer_type.integer(TRANSFER_KINDS.length - 1, 0)];
      const linksTrips = kind === 'seated' || kind === 'notSeated';

      const endAt = (side: 'from' | 'to'): TransferEnd => {
        const end = {
          stop: row[`${side}_stop_id`].optionalLookUp(stopsById, 'stops.txt'),
          route: row[`${side}_route_id`].optionalLookUp(feed.routes, 'routes.txt'),
          trip: row[`${side}_trip_id`].optionalLookUp(feed.trips, 'trips.txt'),
        };
        const needed = linksTrips ? 'trip' : 'stop';
        if (!end[needed]) throw new BadRow(`${side}_${needed}_id is empty`);
        return end;
      };

      const seconds =
        kind === 'minimum' ? row.min_transfer_time.integer(LONGEST_TRANSFER_SECONDS) : 0;
      feed.transfers.push({ from: endAt('from'), to: endAt('to'), kind, seconds });
    },
  });
}

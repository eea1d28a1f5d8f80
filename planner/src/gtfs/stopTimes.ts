import { cleanCalls, type CallRows } from './cleanCalls';
import { Columns } from './columns';
import type { Calls, Feed, FeedStop, FeedTrip } from './feed';
import { LAST_SEQUENCE, NO_TIME, type Field } from './field';
import { BadRow, type Skip } from './skips';
import { table, type Table } from './table';

const ASK_THE_DRIVER = 3;

export function allocateCalls(rows: number): Calls {
  return {
    stop: new Int32Array(rows),
    sequence: new Uint32Array(rows),
    arrival: new Int32Array(rows),
    departure: new Int32Array(rows),
    pickup: new Uint8Array(rows),
    dropOff: new Uint8Array(rows),
    headsign: new Int32Array(rows),
    distance: new Float32Array(rows),
  };
}

export function stopTimeTable(
  feed: Feed,
  stopsById: ReadonlyMap<string, FeedStop>,
  skip: Skip,
): Table {
  const rows: CallRows = new Columns(count => ({
    ...allocateCalls(count),
    trip: new Int32Array(count),
    line: new Int32Array(count),
  }));
  const headsignOf = headsignIndexer(feed.headsigns);
  const stopOf = stopFinder(stopsById);
  let trip: FeedTrip | undefined;

  return table({
    file: 'stop_times.txt',
    required: ['trip_id', 'stop_sequence'],
    optional: [
      'stop_id',
      'location_id',
      'location_group_id',
      'arrival_time',
      'departure_time',
      'start_pickup_drop_off_window',
      'pickup_type',
      'drop_off_type',
      'stop_headsign',
      'shape_dist_traveled',
    ],
    oneOf: [
      ['stop_id', 'location_id', 'location_group_id'],
      ['arrival_time', 'start_pickup_drop_off_window'],
      ['departure_time', 'start_pickup_drop_off_window'],
    ],
    read(row, line) {
      const arrival = row.arrival_time.time();
      const departure = row.departure_time.time();
      if (arrival === NO_TIME && departure === NO_TIME && row.start_pickup_drop_off_window.text()) {
        throw new BadRow('the row has a time window and no times');
      }

      // A trip's rows mostly follow one another, and comparing an id is cheaper than hashing it.
      if (row.trip_id.hasChanged()) trip = undefined;
      trip ??= row.trip_id.lookUp(feed.trips, 'trips.txt');
      const stop = stopOf(row.stop_id);
      const sequence = row.stop_sequence.integer(LAST_SEQUENCE);
      const pickup = row.pickup_type.integer(ASK_THE_DRIVER, 0);
      const dropOff = row.drop_off_type.integer(ASK_THE_DRIVER, 0);

      const call = rows.addRow();
      const calls = rows.arrays;
      calls.trip[call] = trip.index;
      calls.line[call] = line;
      calls.stop[call] = stop.index;
      calls.sequence[call] = sequence;
      calls.arrival[call] = arrival === NO_TIME ? departure : arrival;
      calls.departure[call] = departure === NO_TIME ? arrival : departure;
      calls.pickup[call] = pickup;
      calls.dropOff[call] = dropOff;
      calls.headsign[call] = headsignOf(row.stop_headsign);
      calls.distance[call] = row.shape_dist_traveled.decimal();
    },
    finish: () => cleanCalls(feed, rows, skip),
  });
}

/** Trips repeat each other's stops, so the one that followed last time is tried first. */
function stopFinder(stopsById: ReadonlyMap<string, FeedStop>): (field: Field) => FeedStop {
  const followers: (FeedStop | undefined)[] = [];
  let previous = 0;

  return field => {
    const guess = followers[previous];
    const stop = guess && field.names(guess) ? guess : field.lookUp(stopsById, 'stops.txt');
    followers[previous] = stop;
    previous = stop.index;
    return stop;
  };
}

function headsignIndexer(headsigns: Feed['headsigns']): (field: Field) => number {
  const indexes = new Map<string, number>();

  return field => {
    if (field.isEmpty()) return 0;

    const text = field.text();
    let index = indexes.get(text);
    if (index === undefined)
      indexes.set(text, (index = headsigns.push({ name: field.name() }) - 1));
    return index;
  };
}

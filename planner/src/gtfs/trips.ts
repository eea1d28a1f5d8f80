import { RegionFileError } from '../errors';
import { DAY_SECONDS } from '../timetable/layout';
import type { Feed } from './feed';
import { NO_TIME } from './field';
import { vehicleOf } from './routeTypes';
import { table, type Table } from './table';

const LAST_ROUTE_TYPE = 1799;

/** A few short rows can ask for more runs than any memory holds. */
const MOST_MILLIONS_OF_RUNS = 2;

export function routeTable({ routes, agencies }: Feed): Table {
  return table({
    file: 'routes.txt',
    required: ['route_id', 'route_type'],
    optional: ['agency_id', 'route_short_name', 'route_long_name', 'route_color'],
    oneOf: [['route_short_name', 'route_long_name']],
    read(row) {
      const id = row.route_id.newId(routes);
      const type = row.route_type.integer(LAST_ROUTE_TYPE);
      const vehicle =
        vehicleOf(type) ?? row.route_type.refuse('is not a kind of bus, train or ferry');

      const [, color] = /^#?([0-9a-f]{6})$/i.exec(row.route_color.text()) ?? [];
      if (!color && row.route_color.text() !== '') row.route_color.ignore('is not six hex digits');

      routes.set(id, {
        id,
        agencyId: row.agency_id.text() || agencies[0].id,
        shortName: row.route_short_name.name(),
        longName: row.route_long_name.name(),
        type,
        vehicle,
        color: color ? `#${color.toUpperCase()}` : null,
      });
    },
  });
}

export function tripTable({ trips, routes, services }: Feed): Table {
  return table({
    file: 'trips.txt',
    required: ['route_id', 'service_id', 'trip_id'],
    optional: [
      'trip_headsign',
      'direction_id',
      'block_id',
      'shape_id',
      'wheelchair_accessible',
      'bikes_allowed',
    ],
    read(row, line) {
      const id = row.trip_id.newId(trips);
      trips.set(id, {
        index: trips.size,
        line,
        id,
        route: row.route_id.lookUp(routes, 'routes.txt'),
        service: row.service_id.lookUp(services, 'calendar.txt or calendar_dates.txt'),
        headsign: row.trip_headsign.name(),
        direction: [0, 1].find(value => value === row.direction_id.decimal()) ?? null,
        blockId: row.block_id.text(),
        shapeId: row.shape_id.text(),
        stepFree: row.wheelchair_accessible.yesNo(),
        bikesAllowed: row.bikes_allowed.yesNo(),
        firstCall: 0,
        callCount: 0,
        starts: null,
      });
    },
  });
}

export function frequencyTable({ trips }: Feed): Table {
  let runCount = 0;

  return table({
    file: 'frequencies.txt',
    required: ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    optional: [],
    read(row) {
      const trip = row.trip_id.lookUp(trips, 'trips.txt');
      // Its times in stop_times.txt are only a template, even if this row is bad.
      trip.starts ??= [];

      const [start, end] = [row.start_time, row.end_time].map(field =>
        field.time() === NO_TIME ? field.refuse('is empty') : field.time(),
      );
      const headway = row.headway_secs.integer(DAY_SECONDS) || row.headway_secs.refuse('is 0');
      if (end <= start) row.end_time.refuse('is not after start_time');

      runCount += Math.ceil((end - start) / headway);
      if (runCount > MOST_MILLIONS_OF_RUNS * 1e6) {
        throw new RegionFileError(
          `frequencies.txt makes more than the limit of ${MOST_MILLIONS_OF_RUNS} million runs.`,
        );
      }
      for (let time = start; time < end; time += headway) trip.starts.push(time);
    },
  });
}

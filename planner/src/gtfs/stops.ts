import type { Feed, FeedNode, FeedStop } from './feed';
import { BadRow, type Skip } from './skips';
import { table, type Table } from './table';

const FILE = 'stops.txt';
const STATION = 1;
const ENTRANCE = 2;
const BOARDING_AREA = 4;

/** Leaves room for the feed's name in a place id. */
const LONGEST_STOP_ID = 200;

interface StopsById {
  /** Platforms and stations. */
  stopsById: Map<string, FeedStop>;
  /** Whatever a pathway may lead to. A boarding area stands for its platform. */
  nodesById: Map<string, FeedStop | FeedNode>;
}

export function stopTable(feed: Feed, { stopsById, nodesById }: StopsById, skip: Skip): Table {
  const nodes: { id: string; type: number; parentId: string; node: FeedNode }[] = [];
  const children: { stop: FeedStop; parentId: string; line: number }[] = [];

  return table({
    file: FILE,
    required: ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
    optional: [
      'stop_code',
      'location_type',
      'parent_station',
      'platform_code',
      'zone_id',
      'wheelchair_boarding',
    ],
    read(row, line) {
      const type = row.location_type.integer(BOARDING_AREA, 0);
      const parentId = type === STATION ? '' : row.parent_station.text();

      // No vehicle calls at entrances, nodes and boarding areas.
      if (type > STATION) {
        const isEntrance = type === ENTRANCE;
        const lat = row.stop_lat.optionalDecimal(-90, 90) ?? 0;
        const lon = row.stop_lon.optionalDecimal(-180, 180) ?? 0;
        const stepFree = isEntrance ? row.wheelchair_boarding.yesNo() : null;
        nodes.push({
          id: row.stop_id.id(),
          type,
          parentId,
          node: { lat, lon, isEntrance, stepFree },
        });
        return;
      }

      const stop: FeedStop = {
        index: feed.stops.length,
        id: row.stop_id.newId(stopsById),
        name: row.stop_name.name(),
        lat: row.stop_lat.degrees(90),
        lon: row.stop_lon.degrees(180),
        isStation: type === STATION,
        station: null,
        code: row.stop_code.name(),
        platform: row.platform_code.name(),
        zone: row.zone_id.name(),
        stepFree: row.wheelchair_boarding.yesNo(),
      };
      if (stop.id.length > LONGEST_STOP_ID)
        row.stop_id.refuse(`is longer than ${LONGEST_STOP_ID} characters`);
      if (stop.name === '' && parentId === '') row.stop_name.refuse('is empty');
      if (stop.lat === 0 && stop.lon === 0)
        throw new BadRow('stop_lat and stop_lon are both 0', stop.id);

      feed.stops.push(stop);
      stopsById.set(stop.id, stop);
      if (parentId !== '') children.push({ stop, parentId, line });
    },
    finish() {
      for (const { stop, parentId, line } of children) {
        const parent = stopsById.get(parentId);
        if (parent?.isStation) inherit(stop, parent);
        else skip(FILE, line, 'parent_station is not a station, so it counts as empty', parentId);
        stop.name ||= stop.id;
      }

      for (const { id, type, parentId, node } of nodes) {
        const parent = stopsById.get(parentId);
        const place = node.lat === 0 && node.lon === 0 ? parent : node;
        if (type === BOARDING_AREA && parent && !parent.isStation) nodesById.set(id, parent);
        else if (place) nodesById.set(id, { ...node, lat: place.lat, lon: place.lon });
      }
      for (const stop of feed.stops) if (!stop.isStation) nodesById.set(stop.id, stop);
    },
  });
}

function inherit(platform: FeedStop, station: FeedStop): void {
  platform.station = station;
  platform.name ||= station.name;
  platform.code ||= station.code;
  platform.zone ||= station.zone;
  platform.stepFree ??= station.stepFree;
}

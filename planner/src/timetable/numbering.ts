import type { Mode, Vehicle } from '@halto/contract';
import type { Feed, FeedRoute, FeedStop } from '../gtfs';
import {
  NONE,
  type LineIndex,
  type Named,
  type StopIndex,
  type Timetable,
  type TimetableLine,
  type Translations,
  type TripIndex,
} from './layout';
import { getOrCompute } from './lists';

/** High-speed, long-distance, inter-regional and sleeper trains, and coaches. */
const LONG_DISTANCE_TYPES = [101, 102, 103, 105, 200, 201, 202];

/** A feed, with the indexes that its rows have in the region's timetable. */
export interface NumberedFeed extends Feed {
  firstTrip: TripIndex;
  /** By `FeedStop.index`. NONE for a station. */
  stopIndexes: StopIndex[];
  /** By the place in `Feed.headsigns`. */
  headsignIndexes: number[];
  lineIndexOf(route: FeedRoute): LineIndex;
  /** NONE for an empty one. */
  headsignIndexOf(name: string, translations?: Translations): number;
}

const MODES: Record<Vehicle, Mode> = {
  bus: 'bus',
  ferry: 'bus',
  tram: 'rail',
  metro: 'rail',
  train: 'rail',
  cablecar: 'rail',
  funicular: 'rail',
  taxibus: 'taxibus',
};

export function numberFeeds(
  feeds: readonly Feed[],
  stopIndexes: ReadonlyMap<FeedStop, StopIndex>,
): { feeds: NumberedFeed[] } & Pick<Timetable, 'lines' | 'tripIds' | 'headsigns'> {
  const lines: TimetableLine[] = [];
  const lineIndexes = new Map<FeedRoute, LineIndex>();
  const tripIds: string[] = [];
  const headsigns: Named[] = [];
  const headsignIndexes = new Map<string, number>();
  const headsignIndexOf: NumberedFeed['headsignIndexOf'] = (name, translations) => {
    if (name === '') return NONE;
    const key = translations ? `${name}\n${JSON.stringify(translations)}` : name;
    return getOrCompute(headsignIndexes, key, () => headsigns.push({ name, translations }) - 1);
  };

  const numbered = feeds.map((feed): NumberedFeed => {
    const firstTrip = tripIds.length;
    for (const route of feed.routes.values())
      lineIndexes.set(route, lines.push(toLine(feed, route)) - 1);
    for (const trip of feed.trips.values()) {
      tripIds.push(`${feed.id}:${trip.id}`);
      headsignIndexOf(trip.headsign, trip.translations);
    }

    return {
      ...feed,
      firstTrip,
      stopIndexes: feed.stops.map(stop => stopIndexes.get(stop) ?? NONE),
      lineIndexOf: route => lineIndexes.get(route) ?? NONE,
      headsignIndexes: feed.headsigns.map(sign => headsignIndexOf(sign.name, sign.translations)),
      headsignIndexOf,
    };
  });

  return { feeds: numbered, lines, tripIds, headsigns };
}

function toLine(feed: Feed, route: FeedRoute): TimetableLine {
  const agency = feed.agencies.find(({ id }) => id === route.agencyId) ?? feed.agencies[0];

  return {
    id: `${feed.id}:${route.id}`,
    feed: feed.id,
    operator: agency.name,
    agencyId: route.agencyId,
    routeType: route.type,
    longDistance: LONG_DISTANCE_TYPES.includes(route.type),
    name: route.shortName || route.longName || route.id,
    translations: route.translations,
    mode: MODES[route.vehicle],
    vehicle: route.vehicle,
    color: route.color,
  };
}

import { METRES_PER_DEGREE_NORTH, metresBetween, pointId } from '@halto/contract';
import { groupBy } from '../groupBy';
import type { Feed, FeedStop } from '../gtfs';
import { NONE, type Stop, type StopGroup, type StopIndex } from './layout';
import { getOrCompute } from './lists';

const NAMESAKE_METRES = 300;

export interface GroupedStops {
  stops: Stop[];
  groups: StopGroup[];
  indexes: Map<FeedStop, StopIndex>;
}

export function groupStops(feeds: readonly Feed[]): GroupedStops {
  const stops: Stop[] = [];
  const indexes = new Map<FeedStop, StopIndex>();
  const stations = new Map<FeedStop, StopGroup>();
  const loose: StopIndex[] = [];

  for (const feed of feeds) {
    for (const stop of platformsOf(feed)) {
      const index = stops.push(toStop(feed, stop)) - 1;
      indexes.set(stop, index);

      const station = stop.isStation ? stop : stop.station;
      if (station)
        getOrCompute(stations, station, () => toGroup(toStop(feed, station), [])).stops.push(index);
      else loose.push(index);
    }
  }

  const namesakes = [...groupBy(loose, stop => stops[stop].name.toLowerCase()).values()];
  const clusters = namesakes.flatMap(members => clustersOf(members, stops));
  const groups = [
    ...joinLevels(stations.values()),
    ...clusters.map(members => groupAround(members, stops)),
  ];

  for (const [index, group] of groups.entries()) {
    for (const stop of group.stops) stops[stop].group = index;
  }
  return { stops, groups, indexes };
}

/** Against the standard, some feeds have trips call at a station itself. */
function platformsOf({ stops, trips, calls }: Feed): FeedStop[] {
  const called = new Uint8Array(stops.length);
  for (const { firstCall, callCount } of trips.values()) {
    for (let call = firstCall; call < firstCall + callCount; call++) called[calls.stop[call]] = 1;
  }
  return stops.filter(stop => !stop.isStation || called[stop.index]);
}

function toStop(feed: Feed, stop: FeedStop): Stop {
  const { id, name, lat, lon, station, code, platform, zone, stepFree } = stop;

  return {
    id: `${feed.id}:${id}`,
    name,
    lat,
    lon,
    group: NONE,
    stationId: station && `${feed.id}:${station.id}`,
    code: code || null,
    platform: platform || null,
    zone: zone || null,
    stepFree,
  };
}

function toGroup({ id, name, lat, lon }: Stop, stops: StopIndex[]): StopGroup {
  return { id, name, lat, lon, stops, lines: [], callCount: 0 };
}

/** The lowest id names a group, so that it does not change with the order of a file's rows. */
function byId(one: { id: string }, other: { id: string }): number {
  return one.id < other.id ? -1 : 1;
}

/** Some feeds make each level of a station a station of its own, with the same name and position. */
function joinLevels(stations: Iterable<StopGroup>): StopGroup[] {
  const twins = groupBy(stations, station => `${pointId(station)} ${station.name}`);

  return Array.from(twins.values(), levels => ({
    ...levels.toSorted(byId)[0],
    stops: levels.flatMap(level => level.stops),
  }));
}

function groupAround(members: StopIndex[], stops: readonly Stop[]): StopGroup {
  const places = members.map(stop => stops[stop]).sort(byId);
  const middle = (axis: 'lat' | 'lon'): number =>
    Number((places.reduce((sum, place) => sum + place[axis], 0) / places.length).toFixed(6));

  const centre = places.length > 1 ? { lat: middle('lat'), lon: middle('lon') } : {};
  return toGroup(
    { ...places[0], ...centre },
    members.toSorted((a, b) => a - b),
  );
}

/** Joins the nearest stops first, and never lets a row of stops along a road chain into one. */
function clustersOf(members: StopIndex[], stops: readonly Stop[]): StopIndex[][] {
  const clusterOf = members.map(stop => [stop]);
  const near = (a: StopIndex, b: StopIndex): boolean =>
    metresBetween(stops[a], stops[b]) <= NAMESAKE_METRES;

  for (const pair of nearPairs(members.map(stop => stops[stop]))) {
    const [one, other] = [clusterOf[pair.one], clusterOf[pair.other]];
    if (one === other || !one.every(a => other.every(b => near(a, b)))) continue;

    one.push(...other);
    for (const stop of other) clusterOf[members.indexOf(stop)] = one;
  }
  return [...new Set(clusterOf)];
}

function nearPairs(places: Stop[]): { one: number; other: number; metres: number }[] {
  const northwards = [...places.keys()].sort((a, b) => places[a].lat - places[b].lat);
  const pairs = [];

  for (const [rank, one] of northwards.entries()) {
    const limit = places[one].lat + NAMESAKE_METRES / METRES_PER_DEGREE_NORTH;
    for (
      let next = rank + 1;
      next < places.length && places[northwards[next]].lat <= limit;
      next++
    ) {
      const other = northwards[next];
      const metres = metresBetween(places[one], places[other]);
      if (metres <= NAMESAKE_METRES) pairs.push({ one, other, metres });
    }
  }
  return pairs.sort((a, b) => a.metres - b.metres);
}

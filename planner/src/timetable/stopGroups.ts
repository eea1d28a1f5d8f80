import { METRES_PER_DEGREE_NORTH, metresBetween, type Point } from '@halto/contract';
import { groupBy } from '../groupBy';
import type { Feed, FeedStop } from '../gtfs';
import { spellingOf } from '../places/text/words';
import {
  NONE,
  type GroupIndex,
  type Named,
  type Stop,
  type StopGroup,
  type StopIndex,
} from './layout';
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
  const loose: StopGroup[] = [];

  for (const feed of feeds) {
    for (const stop of platformsOf(feed)) {
      const index = stops.push(toStop(feed, stop)) - 1;
      indexes.set(stop, index);

      const station = stop.isStation ? stop : stop.station;
      if (station)
        getOrCompute(stations, station, () => toGroup(toStop(feed, station), [])).stops.push(index);
      else loose.push(toGroup(stops[index], [index]));
    }
  }

  // Stations come first, and the lowest id among equals, whatever the order of a file's rows.
  const isStation = new Set(stations.values());
  const byRank = (a: StopGroup, b: StopGroup): number =>
    Number(isStation.has(b)) - Number(isStation.has(a)) || (a.id < b.id ? -1 : 1);

  const namesakes = groupBy([...isStation, ...loose], ({ name }) => spellingOf(name) || name);
  const groups = [...namesakes.values()]
    .flatMap(clustersOf)
    .map(parts => joined(parts.sort(byRank)));
  return { stops, groups: numbered(groups, stops), indexes };
}

/** Joins the groups of stops that have turned out to be one, whatever they are called. */
export function joinGroups(
  groups: StopGroup[],
  stops: Stop[],
  sameStops: [copy: StopIndex, kept: StopIndex][],
): StopGroup[] {
  const joinedInto: GroupIndex[] = [...groups.keys()];
  const rootOf = (group: GroupIndex): GroupIndex =>
    joinedInto[group] === group ? group : rootOf(joinedInto[group]);
  for (const [copy, kept] of sameStops)
    joinedInto[rootOf(stops[copy].group)] = rootOf(stops[kept].group);

  const families = Array.from(groupBy(groups.keys(), rootOf), ([root, members]) =>
    joined([...new Set([root, ...members])].map(group => groups[group])),
  );
  return numbered(families, stops);
}

function numbered(groups: StopGroup[], stops: Stop[]): StopGroup[] {
  for (const [index, group] of groups.entries()) {
    for (const stop of group.stops) stops[stop].group = index;
    shareTranslations([group, ...group.stops.map(stop => stops[stop])]);
  }
  return groups;
}

/** A feed may translate only the station or only its platforms, and a second feed neither. */
function shareTranslations(parts: Named[]): void {
  const translated = parts.filter(part => part.translations);
  for (const part of parts) {
    part.translations ??= translated.find(
      ({ name }) => spellingOf(name) === spellingOf(part.name),
    )?.translations;
  }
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
  const { id, name, translations, lat, lon, station, code, platform, zone, stepFree } = stop;

  return {
    id: `${feed.id}:${id}`,
    name,
    translations,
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

function toGroup({ id, name, translations, lat, lon }: Stop, stops: StopIndex[]): StopGroup {
  return { id, name, translations, lat, lon, stops, lines: [], callCount: 0 };
}

/** One group in the middle of its parts, with the id and name of the first. */
function joined(parts: StopGroup[]): StopGroup {
  if (parts.length === 1) return parts[0];

  const middle = (axis: 'lat' | 'lon'): number =>
    Number((parts.reduce((sum, part) => sum + part[axis], 0) / parts.length).toFixed(6));
  const stops = parts.flatMap(part => part.stops).sort((a, b) => a - b);
  return { ...parts[0], lat: middle('lat'), lon: middle('lon'), stops };
}

/** Joins the nearest places first, and never lets a row of stops along a road chain into one. */
function clustersOf(places: StopGroup[]): StopGroup[][] {
  const clusterOf = places.map((_, place) => [place]);
  const near = (a: number, b: number): boolean =>
    metresBetween(places[a], places[b]) <= NAMESAKE_METRES;

  for (const pair of nearPairs(places)) {
    const [one, other] = [clusterOf[pair.one], clusterOf[pair.other]];
    if (one === other || !one.every(a => other.every(b => near(a, b)))) continue;

    one.push(...other);
    for (const place of other) clusterOf[place] = one;
  }
  return Array.from(new Set(clusterOf), cluster => cluster.map(place => places[place]));
}

function nearPairs(places: Point[]): { one: number; other: number; metres: number }[] {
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

import {
  changesOf,
  isRide,
  LONG_WAIT_SECONDS,
  pointId,
  shownTime,
  spareSeconds,
  type Journey,
  type Leg,
} from '@halto/contract';
import { JourneyPlanner, NO_LIVE_DATA, type LoadedRegion } from '@halto/planner';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { readRawFeed } from './rawFeed';
import { dataPath, loadRealRegion, REGION_MORNINGS } from './realData';

const QUERIES = 120;
const DAY_MS = 86_400_000;

function randomQueries({ timetable }: LoadedRegion, morning: string) {
  const group = fc.constantFrom(...timetable.groups.filter(({ callCount }) => callCount > 0));
  const offset = fc.integer({ min: -300, max: 300 }).map(steps => steps / 1e5);
  const place = fc.oneof(
    group.map(({ id }) => id),
    fc
      .tuple(group, offset, offset)
      .map(([{ lat, lon }, north, east]) => pointId({ lat: lat + north, lon: lon + east })),
  );
  const rarely = fc.nat(5).map(draw => draw === 0);

  const query = fc.record({
    from: place,
    to: place,
    via: fc.tuple(rarely, place).map(([hasVia, id]) => (hasVia ? id : undefined)),
    at: fc
      .integer({ min: -7 * 60, max: 16 * 60 })
      .map(minutes => new Date(Date.parse(morning) + 60_000 * minutes).toISOString()),
    arriveBy: fc.boolean(),
    stepFree: rarely,
    bikeCarriage: rarely,
  });
  return fc.sample(fc.noBias(query), QUERIES);
}

function isInFeed(runsOf: ReturnType<typeof readRawFeed>, ride: Leg, staysOn: boolean) {
  const dates = [-3, -2, -1, 0, 1].map(days =>
    new Date(Date.parse(ride.plannedDep) + days * DAY_MS).toISOString().slice(0, 10),
  );
  const stopIds = [ride.from, ...ride.intermediateStops!, ride.to].map(stop => split(stop.id).id);

  return dates
    .flatMap(date => runsOf(split(ride.tripId!).id, date))
    .flatMap(calls => calls.map((_, from) => calls.slice(from, from + stopIds.length)))
    .filter(calls => calls.map(call => call.stopId).join() === stopIds.join())
    .some(calls => {
      const [first, last] = [calls[0], calls.at(-1)!];
      const isOnTime =
        first.departure === Date.parse(ride.plannedDep) &&
        last.arrival === Date.parse(ride.plannedArr);
      return isOnTime && (first.mayBoard || ride.staySeated) && (last.mayAlight || staysOn);
    });
}

function split(prefixedId: string) {
  const [feed, ...rest] = prefixedId.split(':');
  return { feed, id: rest.join(':') };
}

function beaten(journeys: Journey[], isAsGood: (a: Journey, b: Journey) => boolean) {
  return journeys.filter(one => journeys.some(other => other !== one && isAsGood(other, one)));
}

const isAsQuick = (a: Journey, b: Journey) =>
  shownTime(a.departAt, 'departure') >= shownTime(b.departAt, 'departure') &&
  shownTime(a.arriveAt, 'arrival') <= shownTime(b.arriveAt, 'arrival') &&
  a.transfers <= b.transfers;

const HARDSHIPS: ((journey: Journey) => number)[] = [
  ({ legs }) => legs.reduce((sum, leg) => sum + (leg.durationSeconds ?? 0), 0),
  ({ legs }) =>
    changesOf(legs).reduce(
      (sum, change) => sum + Math.max(0, spareSeconds(change) - LONG_WAIT_SECONDS),
      0,
    ),
  ({ legs }) => Number(legs.some(leg => leg.longDistance || leg.bookingRequired)),
];

describe.each(Object.entries(REGION_MORNINGS))('journeys in %s', (name, morning) => {
  const conditions = { now: new Date(morning), live: NO_LIVE_DATA, carStations: [] };
  let planner: JourneyPlanner;
  let pages: { query: ReturnType<typeof randomQueries>[number]; journeys: Journey[] }[];

  beforeAll(async () => {
    const region = await loadRealRegion(`regions/${name}`);
    planner = new JourneyPlanner(region);
    pages = randomQueries(region, morning).map(query => ({
      query,
      ...planner.plan(query, conditions),
    }));
  });

  test('every ride is in the raw feeds', () => {
    const rides = pages
      .flatMap(page => page.journeys)
      .flatMap(({ legs }) =>
        legs.filter(isRide).map(leg => ({
          leg,
          staysOn: legs[leg.index + 1]?.staySeated ?? false,
          ...split(leg.tripId!),
        })),
      );
    expect(rides.length).toBeGreaterThan(5 * QUERIES);

    for (const feed of new Set(rides.map(ride => ride.feed))) {
      const ofFeed = rides.filter(ride => ride.feed === feed);
      const runsOf = readRawFeed(
        dataPath('regions', name, `${feed}.zip`),
        new Set(ofFeed.map(ride => ride.id)),
      );
      expect(
        ofFeed.filter(({ leg, staysOn }) => !isInFeed(runsOf, leg, staysOn)).slice(0, 3),
      ).toEqual([]);
    }
  });

  test('each keeps to its query, and its times never run backwards', () => {
    for (const { query, journeys } of pages) {
      for (const { legs, departAt, arriveAt } of journeys) {
        const times = legs.flatMap(leg => [leg.plannedDep, leg.plannedArr]);

        expect(times).toEqual(times.toSorted());
        expect(query.arriveBy ? arriveAt <= query.at : departAt >= query.at).toBe(true);
        expect(changesOf(legs).filter(change => spareSeconds(change) < 0)).toEqual([]);
        expect(legs.filter(leg => query.stepFree && leg.stepFree === false)).toEqual([]);
        expect(legs.filter(leg => query.bikeCarriage && leg.bikeAllowed === false)).toEqual([]);
      }
    }
  });

  test('by the clock, none is matched or beaten by another of its page', () => {
    for (const { query } of pages) {
      const { journeys } = planner.plan({ ...query, all: true }, conditions);
      expect(beaten(journeys, isAsQuick)).toEqual([]);
    }
  });

  test('a chosen one that another beats by the clock is gentler, or needs no special ride', () => {
    const isAsGood = (a: Journey, b: Journey) =>
      isAsQuick(a, b) && HARDSHIPS.every(measure => measure(a) <= measure(b));

    for (const { journeys } of pages) expect(beaten(journeys, isAsGood)).toEqual([]);
  });

  test('the first of each page is rebuilt from its id, with paths', () => {
    for (const journey of pages.flatMap(page => page.journeys.slice(0, 1))) {
      const legs = journey.legs.map(leg => ({ ...leg, path: expect.any(String) }));
      expect(planner.read(journey.id, conditions)).toMatchObject({ ...journey, legs });
    }
  });
});

import { DEFAULT_ROUTING_PREFERENCES, metresAlong, metresBetween } from '@halto/contract';
import { JourneyPlanner, NO_LIVE_DATA } from '@halto/planner';
import { describe, expect, test } from 'vitest';
import { StreetRouter } from '../../planner/src/streets';
import { loadRealRegion } from './realData';

async function streetsOf(region: string) {
  const { timetable, streets } = await loadRealRegion(`regions/${region}`);
  return { stops: timetable.stops, streets: new StreetRouter(streets) };
}

describe.each(['rhein-neckar', 'helsinki'])('%s', async region => {
  const { stops, streets } = await streetsOf(region);
  const doors = stops
    .filter((_, at) => at % 50 === 0)
    .map(({ lat, lon }) => ({ lat: lat + 0.001, lon: lon - 0.001 }));

  test.each(['walk', 'stepFree', 'bike'] as const)(
    'a %s route, its path and its steps agree with the reach search',
    profile => {
      let mapped = 0;

      for (const door of doors) {
        for (const { stop, ...summary } of streets
          .reachStops(door, profile, 'arriving')
          .filter((_, at) => at % 10 === 0)) {
          const route = streets.route(stops[stop], door, profile)!;
          // Among mapped ways, an estimate is allowed more.
          const metres = summary.estimated
            ? Math.min(summary.metres, route.metres)
            : summary.metres;
          expect(route).toMatchObject({ ...summary, metres });
          if (route.estimated) continue;

          mapped++;
          expect(Math.abs(metresAlong(route.path) - route.metres)).toBeLessThan(3);
          expect(route.steps.reduce((sum, step) => sum + step.distanceMetres, 0)).toBe(
            route.metres,
          );
          if (profile === 'stepFree') expect(route.steps.filter(step => step.stairs)).toEqual([]);
        }
      }
      expect(mapped).toBeGreaterThan(100);
    },
  );
});

test("the walk from Bismarckplatz to Heidelberg's station follows the Kurfürsten-Anlage", async () => {
  const { stops, streets } = await streetsOf('rhein-neckar');
  const [from, to] = ['Bismarckplatz', 'HD Hauptbahnhof'].map(name =>
    stops.find(stop => stop.name === name)!,
  );
  const { metres, steps } = streets.route(from, to, 'walk')!;

  expect(metres / metresBetween(from, to)).toBeLessThan(1.3);
  expect(steps.map(step => step.street)).toContain('Kurfürsten-Anlage');
});

test('from Kamppi to Hakaniemi, every profile crosses the water on the long bridge', async () => {
  const { streets } = await streetsOf('helsinki');

  for (const profile of ['walk', 'stepFree', 'bike', 'car'] as const) {
    const { steps } = streets.route(
      { lat: 60.169, lon: 24.931 },
      { lat: 60.179, lon: 24.95 },
      profile,
    )!;
    expect(steps.map(step => step.street)).toContain('Pitkäsilta');
  }
});

async function plan(region: string, from: string, to: string, at: string) {
  return new JourneyPlanner(await loadRealRegion(`regions/${region}`)).plan(
    { ...DEFAULT_ROUTING_PREFERENCES, from, to, at, arriveBy: false },
    { now: new Date(at), live: NO_LIVE_DATA, carStations: [] },
  );
}

test.each([
  ['Suomenlinna', '60.14797,24.98337'],
  ["Suomenlinna beyond the map's border", '60.1405,24.99'],
  ['Lonna', '60.1542,24.98987'],
])('with no ferry in the feed, nothing leads from Kamppi to %s', async (_, island) => {
  expect(await plan('helsinki', 'hsl:1040144', island, '2022-02-22T10:00:00+02:00')).toMatchObject({
    journeys: [],
    direct: [],
    emptyReason: { code: 'no_route' },
  });
});

test('from Bismarckplatz to Paradeplatz, nobody leaves the tram early for a guessed walk', async () => {
  const at = '2016-11-04T10:10:00+01:00';
  const { journeys } = await plan('rhein-neckar', 'rnv:114601', 'rnv:245101', at);
  const guesses = journeys.flatMap(journey => journey.legs).filter(leg => leg.estimated);

  expect(journeys).toHaveLength(6);
  expect(guesses.filter(leg => leg.distanceMetres! > 600)).toEqual([]);
});

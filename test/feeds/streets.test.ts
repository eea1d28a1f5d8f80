import { metresAlong, metresBetween } from '@halto/contract';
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
          expect(route).toMatchObject(summary);
          if (route.estimated) continue;

          mapped++;
          expect(Math.abs(metresAlong(route.path) - route.metres)).toBeLessThan(3);
          expect(route.steps.reduce((metres, step) => metres + step.distanceMetres, 0)).toBe(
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

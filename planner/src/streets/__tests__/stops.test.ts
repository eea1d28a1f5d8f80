import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { ReachedStop } from '..';
import { anyMap } from './anyMap';
import { at, streetsOf } from './tinyMap';

const metresOf = (reached: ReachedStop[]) =>
  Object.fromEntries(reached.map(({ stop, metres }) => [stop, metres]));

describe('stops in reach', () => {
  const corner = ['-1000,0 0,0', '0,0 0,9000'];

  test('a walk goes up to 1.5 km and a bike ride up to 5 km, as travelled', () => {
    const streets = streetsOf(corner, ['0,490', '0,510', '0,3990', '0,4010']);

    expect(metresOf(streets.reachStops(at('-1000,0'), 'walk', 'leaving'))).toEqual({ 0: 1490 });
    expect(metresOf(streets.reachStops(at('-1000,0'), 'bike', 'leaving'))).toEqual({
      0: 1490,
      1: 1510,
      2: 4990,
    });
  });

  test('a walk goes further if no stop is that near', () => {
    const streets = streetsOf(corner, ['0,2000', '0,2500', '0,6000']);
    expect(metresOf(streets.reachStops(at('-1000,0'), 'walk', 'leaving'))).toEqual({
      0: 3000,
      1: 3500,
    });
  });

  test('a stop without service does not count as near', () => {
    const streets = streetsOf(corner, ['-900,0', '0,2000']);
    expect(
      metresOf(streets.reachStops(at('-1000,0'), 'walk', 'leaving', stop => stop === 1)),
    ).toEqual({ 1: 3000 });
  });

  test('none is in reach from outside the region', () => {
    expect(streetsOf(corner, ['0,0']).reachStops(at('-20000,0'), 'walk', 'leaving')).toEqual([]);
  });

  test('without a map, the limit holds for the estimate', () => {
    expect(streetsOf(null, ['1100,0', '1200,0']).reachStops(at('0,0'), 'walk', 'arriving')).toEqual(
      [{ stop: 0, metres: 1430, estimated: true, stepFree: null }],
    );
  });

  test('one-way streets make leaving differ from arriving', () => {
    const streets = streetsOf(['0,0 300,0 300,300 0,300 0,0 oneway=yes'], ['250,0']);

    expect(metresOf(streets.reachStops(at('50,0'), 'bike', 'leaving'))).toEqual({ 0: 200 });
    expect(metresOf(streets.reachStops(at('50,0'), 'bike', 'arriving'))).toEqual({ 0: 1000 });
  });
});

describe('walks between stops', () => {
  test('a transfer goes up to 600 m as walked', () => {
    const streets = streetsOf(['0,0 300,0 300,1000'], ['0,0', '300,290', '300,310']);
    expect(metresOf(streets.walksFromStop(0))).toEqual({ 1: 590 });
  });

  test.each([
    [200, 500],
    [300, null],
  ])('with a ramp %i m off, the step-free length is %s', (ramp, stepFreeMetres) => {
    const streets = streetsOf(
      ['0,0 0,100 highway=steps', `0,0 ${ramp},0 ${ramp},100 0,100`],
      ['0,0', '0,100'],
    );
    expect(streets.walksFromStop(0)).toEqual([
      { stop: 1, metres: 100, estimated: false, stepFree: false, stepFreeMetres },
    ]);
  });
});

test('on any map, a route is as long as the reach search said, and so are its steps together', () => {
  const spot = fc.tuple(fc.nat(1400), fc.nat(1400)).map(String);

  fc.assert(
    fc.property(anyMap, fc.array(spot, { minLength: 3 }), spot, (lines, stops, door) => {
      const streets = streetsOf(lines, stops);

      for (const profile of ['walk', 'stepFree', 'bike'] as const) {
        for (const heading of ['leaving', 'arriving'] as const) {
          for (const { stop, ...summary } of streets.reachStops(at(door), profile, heading)) {
            const [from, to] = heading === 'leaving' ? [door, stops[stop]] : [stops[stop], door];
            const route = streets.route(at(from), at(to), profile)!;
            const stepped = route.steps.reduce((sum, step) => sum + step.distanceMetres, 0);

            // Among mapped ways, an estimate is allowed more.
            const metres = summary.estimated
              ? Math.min(summary.metres, route.metres)
              : summary.metres;
            expect(route).toMatchObject({ ...summary, metres });
            expect(stepped).toBe(route.path.length === 2 ? 0 : route.metres);
            expect(profile === 'stepFree' && route.stepFree === false).toBe(false);
          }
        }
      }
    }),
    { seed: 20, numRuns: 150 },
  );
});

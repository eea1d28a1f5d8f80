import { metresBetween } from '@halto/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { STREET_PROFILES } from '..';
import { anyMap } from './anyMap';
import { at, streetsOf } from './tinyMap';

const walk = (lines: string[], from: string, to: string) =>
  streetsOf(lines).route(at(from), at(to), 'walk');

const STRIP = '-3000,45 990,45 990,55 -3000,55 -3000,45';
/** Each lies between y = 45 and y = 55, up to x = 990. */
const OBSTACLES = [
  ...[
    'barrier=fence',
    'barrier=wall',
    'barrier=hedge',
    'natural=cliff',
    'railway=rail',
    'highway=motorway',
    'highway=trunk motorroad=yes',
    'waterway=river',
    'waterway=stream',
    'natural=coastline',
  ].map(tags => `-3000,50 990,50 ${tags}`),
  `${STRIP} natural=water`,
  `${STRIP} type=multipolygon natural=water`,
];

describe('an estimate', () => {
  const longWayRound = '0,0 1000,0 1000,100 0,100';

  test.each(OBSTACLES)('never cuts through %s', obstacle => {
    expect(walk([longWayRound, obstacle], '0,0', '0,100')).toMatchObject({
      metres: 2100,
      estimated: false,
    });
    expect(walk(['0,0 2000,0', '0,100 2000,100', obstacle], '0,0', '0,100')).toBeNull();
    expect(walk([obstacle], '0,0', '0,100')).toBeNull();
  });

  test.each([
    'railway=tram',
    'railway=abandoned',
    'railway=subway tunnel=yes',
    'highway=motorway bridge=viaduct layer=1',
    'waterway=stream tunnel=culvert',
    'barrier=kerb',
  ])('fills a hole in spite of %s', tags => {
    expect(walk([longWayRound, `-3000,50 990,50 ${tags}`], '0,0', '0,100')).toMatchObject({
      metres: 130,
      estimated: true,
    });
  });

  test('from a field to the far bank leads to the nearest way, and the map does the rest', () => {
    const route = walk([longWayRound, '-3000,50 3000,50 waterway=river'], '0,-200', '0,100')!;

    expect(route).toMatchObject({ metres: 260 + 2100, estimated: true, stepFree: null });
    expect(route.path).toHaveLength(6);
  });

  test("does not leave an island where the map's border has cut off its coast", () => {
    const island = ['0,0 100,0', '200,200 -200,200 -200,-200 200,-200 natural=coastline'];

    expect(walk(island, '0,0', '4000,0')).toBeNull();
    expect(walk(island, '0,0', '300,0')).toMatchObject({ metres: 390, estimated: true });
  });

  test('to a stop winds as much as the mapped walks beside it', () => {
    const streets = streetsOf(['0,0 0,200 600,200 600,0'], ['600,0', '-690,0']);

    for (const heading of ['leaving', 'arriving'] as const) {
      expect(streets.reachStops(at('0,0'), 'walk', heading)).toMatchObject([
        { stop: 0, metres: 1000, estimated: false },
        { stop: 1, metres: 1150, estimated: true },
      ]);
    }
  });
});

describe('a doorstep', () => {
  test.each(OBSTACLES)('joins the further way, not the nearer one beyond %s', obstacle => {
    expect(walk(['0,-60 1000,-60 1000,60 0,60', obstacle], '0,40', '500,-60')).toMatchObject({
      metres: 600,
      estimated: false,
    });
  });

  const street = '-1000,0 1000,0';
  const garden = '-50,10 30,10 50,10 50,60 -50,60 -50,10 barrier=fence';

  test.each(['', 'access=private'])('in a garden is reached by its gate %s', tags => {
    const { metres, path } = walk([street, garden, `30,10 barrier=gate ${tags}`], '0,50', '500,0')!;

    expect(metres).toBe(50 + 10 + 470);
    expect(metresBetween(path[1], at('30,10'))).toBeLessThan(0.5);
  });

  test('in a garden whose gate is not mapped is still reached', () => {
    expect(walk([street, garden], '0,50', '500,0')!.metres).toBe(550);
  });

  test('in such a garden does not cross the railway behind it', () => {
    const behind = ['-3000,65 990,65 railway=rail', '1000,0 1000,70 -1000,70'];
    expect(walk([street, garden, ...behind], '0,50', '500,0')!.metres).toBe(550);
  });

  test('behind a hedge is reached round its end', () => {
    expect(walk([street, '-80,10 30,10 barrier=hedge'], '0,50', '500,0')!.metres).toBe(530);
  });

  test("outside a fence does not use somebody's locked gate", () => {
    const fence = ['-3000,50 0,50 990,50 barrier=fence', '0,50 barrier=gate locked=yes'];
    expect(walk(['0,-60 1000,-60 1000,60 0,60', ...fence], '0,40', '100,60')!.metres).toBe(2120);
  });

  const lake = '-300,20 300,20 300,400 -300,400 -300,20';

  test('on a lake means its shore, but one on an island in it is out of reach', () => {
    const islet = 'inner -20,80 20,80 20,120 -20,120 -20,80';

    expect(walk([street, `${lake} natural=water`], '0,100', '500,0')!.metres).toBe(600);
    expect(
      walk([street, `${lake} | ${islet} type=multipolygon natural=water`], '0,100', '500,0'),
    ).toBeNull();
  });

  test('in the sea just off a fenced quay means the quay', () => {
    const quay = ['3000,20 -3000,20 natural=coastline', '-3000,10 3000,10 barrier=fence'];

    expect(walk([street, ...quay], '0,100', '500,0')!.metres).toBe(600);
    expect(walk([street, ...quay], '0,300', '500,0')).toBeNull();
  });

  test('with no way on its own bank crosses a brook, but no river', () => {
    const beyond = (waterway: string) =>
      walk([street, `-3000,10 3000,10 waterway=${waterway}`], '0,20', '500,0');

    expect(beyond('stream')!.metres).toBe(520);
    expect(beyond('river')).toBeNull();
  });
});

test('on any map, nothing leads over a river that has no bridge', () => {
  const river = '-9000,-20 9000,-20 waterway=river';
  const spot = fc.tuple(fc.nat(2500), fc.nat(2500));

  fc.assert(
    fc.property(anyMap, spot, spot, (lines, north, [x, y]) => {
      const streets = streetsOf([...lines, river, '0,-40 1500,-40']);
      const [here, there] = [at(`${north}`), at(`${x},${-25 - y}`)];

      for (const profile of STREET_PROFILES) {
        expect(streets.measure(here, there, profile)).toBeNull();
        expect(streets.measure(there, here, profile)).toBeNull();
      }
    }),
  );
});

import { describe, expect, test } from 'vitest';
import { StreetRouter } from '..';
import { feedFiles, readFiles, regionOfFeeds } from '../../__tests__/support';
import { at, mapOf, streetsOf } from './tinyMap';

/** A bridge runs north over a road at 0,0. Its ramp comes down 400 m to the east. */
const CROSSING = ['-600,0 2,0 400,0', '0,-150 0,4 0,150 bridge=yes layer=1', '0,150 400,150 400,0'];

/** A router that knows the stops of a feed, and where they are. */
function townOf(map: string[], feed: string[], shape?: string) {
  const points = (shape?.split(' ') ?? [])
    .map(at)
    .map(
      ({ lat, lon }, index) =>
        `shapes shape_id=s shape_pt_sequence=${index} shape_pt_lat=${lat} shape_pt_lon=${lon}`,
    );
  const files = feedFiles(`t${shape ? ' shape_id=s' : ''}: A 08:00, Z 08:10`, ...feed, ...points);

  const { streets, timetable } = regionOfFeeds([readFiles(files).feed], mapOf(...map));
  const stop = (id: string) => timetable.stops.find(known => known.id === `test:${id}`)!;
  return { streets: new StreetRouter(streets), stop };
}

function metresToA(...town: Parameters<typeof townOf>) {
  const { streets, stop } = townOf(...town);
  return streets.measure(at('-300,0'), stop('A'), 'walk')?.metres;
}

describe('a bus stop where levels cross', () => {
  const [BELOW, ABOVE] = [308, 1396];

  test('is on the ground, if nothing says otherwise', () => {
    expect(metresToA(CROSSING, ['stop A x=2 y=6'])).toBe(BELOW);
  });

  test.each([
    ['2,0 900,0', BELOW],
    ['0,6 0,150', ABOVE],
  ])('is on the road that its shape %s follows', (shape, metres) => {
    expect(metresToA(CROSSING, ['stop A x=2 y=6'], shape)).toBe(metres);
  });

  test.each([
    ['2,0', BELOW],
    ['0,4', ABOVE],
  ])('is on the road that has a stop position at %s', (node, metres) => {
    const map = [...CROSSING, `${node} public_transport=stop_position`];
    expect(metresToA(map, ['stop A x=2 y=6'])).toBe(metres);
  });

  test('is on the bridge if only a path runs below', () => {
    const map = [`${CROSSING[0]} highway=footway`, ...CROSSING.slice(1)];
    expect(metresToA(map, ['stop A x=6 y=2'])).toBe(1404);
  });

  test('is no short walk from the one above it', () => {
    const feed = ['stop A x=2 y=-60', 'stop B x=30 y=-4', 'u: B 09:00, Z 09:10'];
    const { streets, stop } = townOf(CROSSING, feed);

    expect(streets.measure(stop('A'), stop('B'), 'walk')).toMatchObject({
      metres: 1136,
      estimated: false,
    });
  });
});

describe('a doorstep', () => {
  const metresFrom = (door: string, ...lines: string[]) =>
    streetsOf([...CROSSING, ...lines]).measure(at(door), at('-300,0'), 'walk')!.metres;

  test('under a bridge joins the street on the ground', () => {
    expect(metresFrom('1,-90')).toBe(391);
  });

  test('in the middle of a bridge over water is on the bridge', () => {
    expect(metresFrom('0,-90', '-500,-20 500,-20 500,-140 -500,-140 -500,-20 natural=water')).toBe(
      1490,
    );
  });
});

describe('a station', () => {
  const street = '-1000,0 100,0 1000,0';

  test('in a tunnel is reached by its stairs, not from the street above', () => {
    const metro = [
      '-1000,5 1000,5 railway=subway tunnel=yes',
      '-50,10 100,10 railway=platform level=-2',
      '100,10 100,0 highway=steps',
    ];
    expect(metresToA([street, ...metro], ['stop A x=0 y=4', 'route t route_type=1'])).toBe(516);
    expect(metresToA([street, ...metro], ['stop A x=0 y=4'])).toBe(304);
  });

  const tracks = [20, 30, 40].map(y => `-3000,${y} 990,${y} railway=rail`);
  const trains = ['route t route_type=2', 'stop A x=0 y=22 stop_name=Halt'];

  test('among its tracks is reached from the street beside them', () => {
    expect(metresToA([street, ...tracks], trains)).toBe(322);
  });

  test('has a way between its platforms, though the map shows none', () => {
    const other = ['u: B 09:00, Z 09:10', 'route u route_type=2', 'stop B x=0 y=42 stop_name=Halt'];
    const { streets, stop } = townOf(
      [`${street} 1000,60 -1000,60`, ...tracks],
      [...trains, ...other],
    );

    expect(streets.measure(stop('A'), stop('B'), 'walk')).toMatchObject({
      metres: 26,
      estimated: true,
    });
  });
});

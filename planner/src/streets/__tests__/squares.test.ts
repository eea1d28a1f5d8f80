import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { at, streetsOf } from './tinyMap';

/** Two streets end at opposite corners of a block of 200 by 150 m. The way round it is 750 m. */
const BLOCK = '0,0 -100,0 -100,250 200,250 200,150';
const OUTLINE = '0,0 200,0 200,150 0,150 0,0';

const across = (...lines: string[]) =>
  streetsOf([BLOCK, ...lines]).route(at('0,0'), at('200,150'), 'walk')!;

describe('squares', () => {
  test.each([
    `${OUTLINE} highway=pedestrian area=yes`,
    `${OUTLINE} highway=footway area=yes`,
    `${OUTLINE} place=square`,
    `${OUTLINE} amenity=marketplace highway=`,
    `${OUTLINE} railway=platform`,
    `${OUTLINE} type=multipolygon highway=pedestrian`,
    `${OUTLINE} type=multipolygon public_transport=platform`,
    '200,0 200,150 | 0,0 0,150 200,150 | 200,0 0,0 type=multipolygon highway=pedestrian',
  ])('people walk straight across %s', square => {
    expect(across(`${square} name=Market`)).toMatchObject({
      metres: 250,
      estimated: false,
      steps: [{ street: 'Market' }],
    });
  });

  test.each([
    ['a street that runs in a circle', [`${OUTLINE} highway=pedestrian`]],
    ['a square that the border cuts', ['0,0 200,0 200,150 type=multipolygon highway=pedestrian']],
    ['a square with a fence in it', [`${OUTLINE} place=square`, '1,149 199,1 barrier=fence']],
    [
      'a square with a basin in it',
      [`${OUTLINE} place=square`, '90,60 110,60 110,90 90,90 90,60 natural=water'],
    ],
  ])('they keep to the edge of %s', (_, lines) => {
    expect(across(...lines).metres).toBe(350);
  });

  test('they go round a hole in it', () => {
    const hall = 'inner 40,30 160,30 160,140 40,140 40,30';
    const { metres } = across(`${OUTLINE} | ${hall} type=multipolygon highway=pedestrian`);

    expect(metres).toBeGreaterThanOrEqual(289);
    expect(metres).toBeLessThan(289 * 1.05);
  });

  test('they go round the house that juts into it', () => {
    const bent = '0,0 200,0 200,150 160,150 160,30 0,30 0,0';
    expect(across(`${bent} place=square`).metres).toBe(289);
  });

  test('a private yard is no short cut', () => {
    expect(across(`${OUTLINE} highway=pedestrian area=yes access=private`).metres).toBe(750);
  });

  test('between any two of its entrances, the walk is nearly straight', () => {
    const angles = fc.uniqueArray(fc.nat(59), { minLength: 3, maxLength: 20 });
    const onCircle = (metres: number) => (angle: number) =>
      [Math.sin, Math.cos].map(part => Math.round(metres * part((angle * Math.PI) / 30)) + 0);

    fc.assert(
      fc.property(angles, entrances => {
        const ring = entrances.toSorted((a, b) => a - b).map(onCircle(100));
        const lanes = entrances.map(angle => `${onCircle(100)(angle)} ${onCircle(200)(angle)}`);
        const streets = streetsOf([`${[...ring, ring[0]].join(' ')} place=square`, ...lanes]);

        const [from, to] = entrances.map(onCircle(100));
        const { metres } = streets.measure(at(`${from}`), at(`${to}`), 'walk')!;
        expect(metres).toBeLessThan(Math.hypot(from[0] - to[0], from[1] - to[1]) * 1.05 + 9);
      }),
    );
  });
});

describe('ways with no highway tag', () => {
  test.each([
    ['man_made=pier', 250],
    ['railway=platform', 250],
    ['public_transport=platform', 250],
    ['indoor=corridor level=0', 250],
    ['foot=designated', 250],
    ['footway=sidewalk', 250],
    ['railway=abandoned foot=yes', 250],
    ['leisure=track foot=yes', 250],
    ['waterway=dam foot=yes', 250],
    ['man_made=pier access=private', 750],
    ['indoor=corridor level=1', 750],
    ['route=ferry foot=yes', 750],
    ['was:route=ferry foot=yes', 750],
    ['was:highway=footway foot=yes', 750],
    ['barrier=bollard foot=yes', 750],
    ['leisure=park foot=yes', 750],
  ])('with %s, the walk is %i m', (tags, metres) => {
    expect(across(`0,0 200,150 highway= ${tags}`).metres).toBe(metres);
  });
});

import { describe, expect, test } from 'vitest';
import { STREET_PROFILES } from '..';
import { at, streetsOf } from './tinyMap';

/** Who takes a 20 m shortcut instead of going 300 m round it. */
function usersOfShortcut(lines: string[], from = '-50,0', to = '70,0') {
  const streets = streetsOf(['-50,0 0,0 0,140 20,140 20,0 70,0', ...lines]);
  return STREET_PROFILES.filter(profile => {
    const { metres } = streets.measure(at(from), at(to), profile)!;
    expect([120, 400]).toContain(metres);
    return metres === 120;
  }).join(' ');
}

describe('ways', () => {
  test.each([
    ['highway=residential', 'walk stepFree bike car'],
    ['highway=motorway', 'car'],
    ['highway=trunk motorroad=yes', 'car'],
    ['highway=primary foot=no', 'bike car'],
    ['highway=primary foot=no bicycle=no', 'car'],
    ['highway=cycleway', 'walk stepFree bike'],
    ['highway=cycleway foot=no', 'bike'],
    ['highway=steps', 'walk'],
    ['highway=steps ramp:wheelchair=yes', 'walk stepFree'],
    ['highway=steps ramp:bicycle=yes', 'walk bike'],
    ['highway=path wheelchair=no', 'walk bike'],
    ['highway=track access=forestry', 'walk stepFree bike'],
    ['highway=construction', ''],
    ['highway=bridleway', ''],
    ['highway=bridleway foot=yes', 'walk stepFree bike'],
    ['access=private', ''],
    ['access=no bicycle=designated', 'bike'],
    ['access=no motor_vehicle=yes', 'car'],
    ['motor_vehicle=no', 'walk stepFree bike'],
    ['motor_vehicle=agricultural;forestry', 'walk stepFree bike'],
    ['motor_vehicle=no motorcar=yes', 'walk stepFree bike car'],
  ])('%s is open to: %s', (tags, users) => {
    expect(usersOfShortcut([`0,0 20,0 ${tags}`])).toBe(users);
  });

  test.each([
    ['oneway=yes', 'walk stepFree'],
    ['junction=roundabout', 'walk stepFree'],
    ['highway=motorway', ''],
    ['oneway=-1', 'walk stepFree bike car'],
    ['oneway=yes oneway:bicycle=no', 'walk stepFree bike'],
    ['oneway=yes cycleway:left=opposite_lane', 'walk stepFree bike'],
  ])('against its direction, %s is open to: %s', (tags, users) => {
    expect(usersOfShortcut([`0,0 20,0 ${tags}`], '70,0', '-50,0')).toBe(users);
  });

  test('a bike is pushed along a footway only where that saves much', () => {
    const metres = (tags: string, detour: number) =>
      streetsOf([`0,0 0,${detour} 100,${detour} 100,0`, `0,0 100,0 ${tags}`]).measure(
        at('0,0'),
        at('100,0'),
        'bike',
      )!.metres;

    expect(metres('highway=footway', 50)).toBe(200);
    expect(metres('highway=footway', 200)).toBe(100);
    expect(metres('highway=footway bicycle=yes', 50)).toBe(100);
  });

  test('a car takes the quicker road, not the shorter', () => {
    const streets = streetsOf([
      '0,0 2000,0 highway=living_street',
      '0,0 0,500 2000,500 2000,0 highway=primary maxspeed="50 mph"',
    ]);
    expect(streets.measure(at('0,0'), at('2000,0'), 'car')).toMatchObject({
      metres: 3000,
      driveSeconds: 168,
    });
  });

  test('a car goes round the block to a house just behind it in a one-way street', () => {
    const streets = streetsOf(['0,0 300,0 300,300 0,300 0,0 oneway=yes']);

    expect(streets.measure(at('100,0'), at('150,0'), 'car')).toMatchObject({ metres: 50 });
    expect(streets.measure(at('150,0'), at('100,0'), 'car')).toMatchObject({
      metres: 1150,
      estimated: false,
    });
  });
});

describe('barriers', () => {
  test.each([
    ['barrier=gate', 'walk stepFree bike car'],
    ['barrier=gate access=private', ''],
    ['barrier=gate locked=yes', ''],
    ['barrier=gate access=no foot=yes', 'walk stepFree bike'],
    ['barrier=bollard', 'walk stepFree bike'],
    ['barrier=stile', 'walk'],
    ['barrier=kerb kerb=raised', 'walk bike car'],
    ['barrier=fence', ''],
  ])('%s lets pass: %s', (tags, users) => {
    expect(usersOfShortcut(['0,0 10,0 20,0', `10,0 ${tags}`])).toBe(users);
  });

  test('a street stays open up to its bollard', () => {
    const streets = streetsOf(['0,0 500,0 600,0', '500,0 barrier=bollard']);
    expect(streets.measure(at('0,0'), at('490,0'), 'car')).toMatchObject({
      metres: 490,
      estimated: false,
    });
  });
});

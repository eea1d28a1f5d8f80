import { metresBetween } from '@halto/contract';
import { describe, expect, test } from 'vitest';
import { cycleSeconds, walkSeconds, type StreetProfile } from '..';
import { at, streetsOf } from './tinyMap';

function route(lines: string[] | null, from: string, to: string, profile: StreetProfile = 'walk') {
  return streetsOf(lines).route(at(from), at(to), profile);
}

function steps(lines: string[], from: string, to: string) {
  return route(lines, from, to)!.steps.map(
    ({ turn, street, stairs, distanceMetres }) =>
      `${turn} ${stairs ? 'stairs' : street} ${distanceMetres}`,
  );
}

test('walking is 1.25 m/s times the preference, and cycling 4.2 m/s', () => {
  expect([walkSeconds(750, 'slow'), walkSeconds(750, 'normal'), walkSeconds(750, 'fast')]).toEqual([
    800, 600, 480,
  ]);
  expect(cycleSeconds(4200)).toBe(1000);
});

describe('joining the streets', () => {
  test('a point joins the nearest way, though another has a nearer node', () => {
    const lines = ['0,0 1000,0 1000,40 500,40'];
    const { metres, path } = route(lines, '500,10', '0,0')!;

    expect(metres).toBe(510);
    expect(metresBetween(path[1], at('500,0'))).toBeLessThan(0.5);
  });

  test('a car joins a way that it may use', () => {
    const lines = ['0,0 1000,0', '1000,0 1000,40 500,40 highway=footway'];
    expect(route(lines, '500,40', '0,0', 'car')!.metres).toBe(540);
  });

  test('a tiny island of paths is passed over', () => {
    const lines = ['0,0 2000,0', '480,30 520,30 highway=footway'];
    expect(route(lines, '500,30', '0,0')).toMatchObject({ metres: 530, estimated: false });
  });

  test('a tunnel underfoot is passed over', () => {
    const lines = ['0,0 1000,0', '1000,0 1000,30 400,30 highway=footway tunnel=yes'];
    expect(route(lines, '500,30', '0,0')!.metres).toBe(530);
  });
});

test('a node misplaced on another continent does not upset a drive', () => {
  expect(route(['0,0 500,0 1000,0', '500,0 500,-5000000'], '0,0', '1000,0', 'car')!.metres).toBe(
    1000,
  );
});

describe('estimates', () => {
  const estimate = { metres: 130, estimated: true, stepFree: null, steps: [] };
  const longWayRound = '0,0 1000,0 1000,100 0,100';

  test.each([
    ['there is no map', null],
    ['no way is near', ['5000,0 6000,0']],
    ['the ways do not meet', ['0,0 2000,0', '0,100 2000,100']],
    ['the way is absurdly long', [longWayRound]],
  ])('1.3 times the straight line stands in when %s', (_, lines) => {
    for (const profile of ['walk', 'stepFree', 'bike'] as const) {
      expect(route(lines, '0,0', '0,100', profile)).toEqual({
        ...estimate,
        path: [at('0,0'), at('0,100')],
      });
    }
  });

  test('an ordinary detour is walked', () => {
    expect(route(['0,0 200,0 200,100 0,100'], '0,0', '0,100')).toMatchObject({
      metres: 500,
      estimated: false,
    });
  });

  test('two neighbours far from the street do not walk out to it and back', () => {
    expect(route(['0,0 1000,0'], '500,100', '510,100')).toMatchObject({
      metres: 13,
      estimated: true,
    });
  });
});

describe('steps in the way', () => {
  const terraces = ['-100,0 0,0 1000,0', '-100,100 0,100 1000,100', '0,0 0,100 highway=steps'];

  test('a walk over steps is not step-free', () => {
    expect(route(terraces, '-50,0', '-50,100')).toMatchObject({ metres: 200, stepFree: false });
    expect(route(terraces, '-50,0', '0,0')).toMatchObject({ metres: 50, stepFree: true });
  });

  test('a way that steps block is not replaced by an estimate', () => {
    expect(route(terraces, '-50,0', '-50,100', 'stepFree')).toBeNull();
  });

  test('a way that steps lengthen is not replaced by an estimate, however long', () => {
    const ramp = '1000,0 1000,100';
    expect(route([...terraces, ramp], '-50,0', '-50,100', 'stepFree')).toMatchObject({
      metres: 2200,
      stepFree: true,
    });
  });

  test('steps block a way even if it is absurdly long for everyone', () => {
    expect(route(terraces, '1000,0', '1000,100')!.estimated).toBe(true);
    expect(route(terraces, '1000,0', '1000,100', 'stepFree')).toBeNull();
  });

  test('an estimate to somewhere off the map does not lead out of a place behind steps', () => {
    const lines = ['0,0 2000,0', '0,0 0,100 highway=steps', '0,100 50,100 highway=footway'];

    expect(route(lines, '50,100', '50,600')!.estimated).toBe(true);
    expect(route(lines, '50,100', '50,600', 'stepFree')).toBeNull();
  });

  test('a platform that only steps lead to is not reached from the street beside it', () => {
    const lines = [
      '0,0 500,0 1500,0',
      '500,0 500,15 highway=steps',
      '500,15 600,15 highway=platform',
    ];
    expect(route(lines, '0,0', '550,15', 'stepFree')).toBeNull();
  });
});

describe('directions', () => {
  test('there is a step for each street, with its turn', () => {
    const lines = [
      '0,0 100,0 200,0 name=High',
      '100,0 100,-50',
      '200,0 200,100 name=Mill',
      '200,100 200,110 highway=steps',
      '200,110 300,110 name=Top',
      '300,110 400,190 name=Hill',
    ];

    expect(steps(lines, '0,10', '400,190')).toEqual([
      'start High 210',
      'left Mill 100',
      'straight stairs 10',
      'right Top 100',
      'slight_left Hill 128',
    ]);
    expect(metresBetween(route(lines, '0,10', '400,190')!.steps[1], at('200,0'))).toBeLessThan(0.5);
  });

  test('crossing a street is no step of its own', () => {
    const lines = ['0,0 100,0 name=High', '100,0 100,8 name=Cross', '100,8 200,8 name=High'];
    expect(steps(lines, '0,0', '200,8')).toEqual(['start High 208']);
  });

  test('a pavement takes the name of its street', () => {
    const lines = ['0,0 500,0 name=High', '0,0 0,8 highway=footway', '0,8 500,8 highway=footway'];
    expect(steps(lines, '100,8', '400,8')).toEqual(['start High 300']);
  });

  test('a walk to the same spot has no length', () => {
    expect(route(['0,0 100,0'], '50,0', '50,0')!.metres).toBe(0);
  });
});

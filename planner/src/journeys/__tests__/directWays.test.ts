import { DEFAULT_ROUTING_PREFERENCES, type RoutingPreferences } from '@halto/contract';
import { describe, expect, test } from 'vitest';
import { at, streetsOf } from '../../streets/__tests__/tinyMap';
import { DirectWays } from '../directWays';

const streets = streetsOf([
  '-3000,0 0,0 500,0 50000,0',
  '500,0 500,100 highway=steps',
  '500,100 500,2000',
]);

const place = (position: string) => ({
  place: { id: position, kind: 'address' as const, name: position, ...at(position) },
  group: null,
});

function request(to: string, preferences: Partial<RoutingPreferences>, via?: string) {
  return {
    from: place('0,0'),
    via: via ? place(via) : null,
    to: place(to),
    preferences: { ...DEFAULT_ROUTING_PREFERENCES, ...preferences },
  };
}

function ways(to: string, preferences: Partial<RoutingPreferences> = {}, { via = '' } = {}) {
  return new DirectWays(streets, request(to, preferences, via))
    .allowed()
    .map(({ legs }) =>
      legs.map(leg => `${leg.mode} to ${leg.to.name} in ${leg.seconds} s`).join(', '),
    );
}

describe('walking and cycling', () => {
  test('only the walk is offered by default', () => {
    expect(ways('2100,0')).toEqual(['walk to 2100,0 in 1680 s']);
  });

  test('the bike is offered as a mode, and with bike carriage', () => {
    expect(ways('2100,0', { modes: ['bike'] })).toEqual(['bike to 2100,0 in 500 s']);
    expect(ways('2100,0', { modes: ['bus'], bikeCarriage: true })).toEqual([
      'bike to 2100,0 in 500 s',
    ]);
  });

  test("nothing takes more than two hours at the rider's own pace", () => {
    expect(ways('9000,0')).toEqual(['walk to 9000,0 in 7200 s']);
    expect(ways('9000,0', { walkSpeed: 'slow' })).toEqual([]);
    expect(ways('8000,0', {}, { via: '-1000,0' })).toEqual([]);
    expect(ways('31000,0', { modes: ['bike'] })).toEqual([]);
  });

  test('a via is passed', () => {
    expect(ways('1000,0', {}, { via: '-500,0' })).toEqual([
      'walk to -500,0 in 400 s, walk to 1000,0 in 1200 s',
    ]);
  });

  test('a step-free rider is not sent over steps', () => {
    expect(ways('500,1000')).toHaveLength(1);
    expect(ways('500,1000', { stepFree: true })).toEqual([]);
  });
});

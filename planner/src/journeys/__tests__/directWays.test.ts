import { DEFAULT_ROUTING_PREFERENCES, type RoutingPreferences } from '@halto/contract';
import { describe, expect, test } from 'vitest';
import { at, streetsOf } from '../../streets/__tests__/tinyMap';
import { directChoiceSchema, findDirectWays, traceDirectWay } from '../directWays';

const streets = streetsOf([
  '-3000,0 0,0 500,0 50000,0',
  '500,0 500,100 highway=steps',
  '500,100 500,2000',
]);

const place = (position: string) => ({
  place: { id: position, kind: 'address' as const, name: position, ...at(position) },
  group: null,
});
const station = (position: string) => ({ id: `cars:${position}`, name: position, ...at(position) });

function request(to: string, preferences: Partial<RoutingPreferences>, via?: string) {
  return {
    from: place('0,0'),
    via: via ? place(via) : null,
    to: place(to),
    preferences: { ...DEFAULT_ROUTING_PREFERENCES, ...preferences },
  };
}

function ways(
  to: string,
  preferences: Partial<RoutingPreferences> = {},
  { via = '', stations = [] as string[] } = {},
) {
  return findDirectWays(streets, request(to, preferences, via), stations.map(station)).map(
    ({ legs }) => legs.map(leg => `${leg.mode} to ${leg.to.name} in ${leg.seconds} s`).join(', '),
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

describe('a shared car', () => {
  const byCar: Partial<RoutingPreferences> = { modes: ['carshare'] };

  test('starts with the walk to the station that is nearest on foot', () => {
    expect(ways('20000,0', byCar, { stations: ['500,400', '750,0', '1200,0'] })).toEqual([
      expect.stringMatching(/^walk to 750,0 in 600 s, carshare to 20000,0 in 385\d s$/),
    ]);
  });

  test('is not offered without the mode or a near station, or if the destination is nearer', () => {
    expect(ways('20000,0', { modes: ['bus'] }, { stations: ['750,0'] })).toEqual([]);
    expect(ways('20000,0', byCar, { stations: ['1600,0'] })).toEqual([]);
    expect(ways('300,0', byCar, { stations: ['-400,0'] })).toEqual([]);
  });

  test('is found again from its stored choice, with paths and steps', () => {
    const trip = request('20000,0', byCar, '-2000,0');
    const [way] = findDirectWays(streets, trip, [station('750,0')]);
    const traced = traceDirectWay(
      streets,
      trip,
      directChoiceSchema.parse(JSON.parse(JSON.stringify(way.choice))),
    )!;

    expect(traced).toMatchObject(way);
    expect(traced.legs.map(leg => leg.stationId)).toEqual([undefined, 'cars:750,0', 'cars:750,0']);
    expect(traced.legs.every(leg => leg.path!.length > 1 && leg.steps!.length > 0)).toBe(true);
  });
});

import { DEFAULT_ROUTING_PREFERENCES } from '@halto/contract';
import { expect, test } from 'vitest';
import { at, streetsOf } from '../../streets/__tests__/tinyMap';
import { directChoiceSchema, traceDirectWay } from '../directWays';
import { findCarWay } from '../sharedCar';

const streets = streetsOf(['-3000,0 0,0 500,0 50000,0', '500,0 500,2000']);

const hour = hours => Date.UTC(2027, 0, 5) + hours * 3_600_000;
const station = (position, more = {}) => ({
  id: position,
  name: position,
  ...at(position),
  ...more,
});
const free = (...spans) => ({
  freeSlots: spans.map(([from, until]) => ({ from: hour(from), until: hour(until) })),
});
const end = position => position && { place: station(position, { kind: 'address' }), group: null };

function plan(
  carStations,
  { to = '20000,0', via = null, modes = ['carshare'], now = 8, leaves = 8 }: any = {},
) {
  const request = {
    from: end('0,0'),
    via: end(via),
    to: end(to),
    preferences: { ...DEFAULT_ROUTING_PREFERENCES, modes },
  };
  const way = findCarWay(
    { streets, carStations, now: new Date(hour(now)) },
    request,
    () => hour(leaves) / 1000,
  );
  return { request, way, from: way?.legs.at(-1)!.stationId };
}

test('starts with the walk to the station that is nearest on foot', () => {
  const { way } = plan(['500,400', '750,0', '1200,0'].map(position => station(position)));

  expect(way!.legs).toMatchObject([
    { mode: 'walk', to: { name: '750,0' }, seconds: 600 },
    { mode: 'carshare', to: { name: '20000,0' }, seconds: expect.closeTo(3855, -1.1) },
  ]);
});

test('is not offered without the mode or a near station, or if the destination is nearer', () => {
  expect(plan([station('750,0')], { modes: ['bus'] }).way).toBeNull();
  expect(plan([station('1600,0')]).way).toBeNull();
  expect(plan([station('-400,0')], { to: '300,0' }).way).toBeNull();
});

test.each([
  ['busy now and free then', 11, 19, '750,0'],
  ['free now and busy then', -1, 9, '1200,0'],
  ['free by the end of the walk', 11, 17.9, '750,0'],
  ['free for the way there, but not for the way back', -1, 5, '1200,0'],
])('goes by the time of the journey: the nearest car is %s', (_, now, leaves, expected) => {
  const stations = [station('750,0', free([-2, 6.5], [18, 30.5])), station('1200,0')];
  expect(plan(stations, { now, leaves }).from).toBe(expected);
});

test('looks past any number of stations whose cars are taken', () => {
  const taken = [1, 2, 3, 4, 5, 6].map(step => station(`${step}00,0`, free()));
  expect(plan([...taken, station('1200,0')]).from).toBe('1200,0');
});

test('with no calendar, an empty station counts as empty for an hour', () => {
  const stations = [station('750,0', { emptyNow: true })];
  expect([8.5, 10].map(leaves => plan(stations, { leaves }).from)).toEqual([undefined, '750,0']);
});

test('is found again from its stored choice, with paths and steps', () => {
  const { request, way } = plan([station('750,0', free([0, 24]))], { via: '-2000,0' });
  const choice = directChoiceSchema.parse(JSON.parse(JSON.stringify(way!.choice)));
  const traced = traceDirectWay(streets, request, choice)!;

  expect(traced).toMatchObject(way!);
  expect(traced.legs.map(leg => leg.stationId)).toEqual([undefined, '750,0', '750,0']);
  expect(traced.legs.every(leg => leg.path!.length > 1 && leg.steps!.length > 0)).toBe(true);
});

import { describe, expect, test } from 'vitest';
import { clockOf, instantAt } from '../../__tests__/support';
import { inWords, spot, town } from './support/town';

describe('pages', () => {
  // Each hour has a quick journey with a change and a slow one without, which leave together.
  const hourly = (trip: string, minute: string) =>
    `frequencies trip_id=${trip} start_time=06:${minute}:00 end_time=11:00:00 headway_secs=3600`;
  const { page, allPages } = town(
    'calendar service_id=daily start_date=20270309 end_date=20270311',
    'through: A 06:00, B 06:10, C 06:50',
    'express: B 06:15, C 06:30',
    'extra: A 08:20, C 09:00',
    hourly('through', '00'),
    hourly('express', '15'),
  );
  const times = ({ journeys }) =>
    journeys.map(({ departAt, arriveAt }) => `${clockOf(departAt)}-${clockOf(arriveAt)}`);

  test('hold the first six to leave', () => {
    expect(times(page('A', 'C', '07:00'))).toEqual([
      '07:00-07:30',
      '07:00-07:50',
      '08:00-08:30',
      '08:00-08:50',
      '08:20-09:00',
      '09:00-09:30',
    ]);
  });

  test('hold the last six to arrive, in order of departure', () => {
    expect(times(page('A', 'C', '09:55', { arriveBy: true }))).toEqual([
      '07:00-07:50',
      '08:00-08:30',
      '08:00-08:50',
      '08:20-09:00',
      '09:00-09:30',
      '09:00-09:50',
    ]);
  });

  test.each([false, true])('join with no repeat and no gap (arrive by: %s)', arriveBy => {
    const ids = allPages('A', 'C', '07:00', { arriveBy }).flatMap(({ journeys }) =>
      journeys.map(journey => journey.id),
    );

    expect(ids).toHaveLength(3 * 11);
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('lead back to the page that they came from', () => {
    const first = page('A', 'C', '07:00');
    const later = page('A', 'C', '07:00', { cursor: first.later! });

    expect(page('A', 'C', '07:00', { cursor: later.earlier! }).journeys).toEqual(first.journeys);
  });
});

describe('going all the way without a ride', () => {
  const { page, read } = town('stop A x=0', 'stop B x=3000', 'bus: A 08:00, B 08:10');

  test('stands apart, on the first page only', () => {
    const first = page('A', 'B', '07:55', { modes: ['walk', 'bike', 'bus'] });

    expect(first.direct.map(inWords)).toEqual(['walk 3900 m', 'bike 3900 m']);
    expect(first.direct.map(journey => journey.durationMin)).toEqual([52, 16]);
    expect(page('A', 'B', '07:55', { cursor: first.later! }).direct).toEqual([]);
  });

  test('ends at the deadline with "arrive by", and is read back by its id', () => {
    const [walk] = page('A', 'B', '09:00', { arriveBy: true }).direct;

    expect(walk).toMatchObject({ arriveAt: instantAt('09:00'), ridesId: null, fare: null });
    expect(read(walk.id)).toMatchObject({
      ...walk,
      legs: [{ ...walk.legs[0], path: expect.any(String) }],
    });
  });
});

describe('an empty page names its cause', () => {
  const { page } = town(
    'stop A x=0 parent_station=S',
    'stop A2 x=50 parent_station=S',
    'bus wheelchair_accessible=2: A 08:00, B 08:10',
    'other: C 08:00, A2 08:10',
  );

  test.each([
    ['same_place', /same place/, page('A', 'A2', '07:55')],
    [
      'outside_timetable',
      /1 January 2027 to 31 December 2027/,
      page('A', 'B', '07:55', { date: '2028-01-01' }),
    ],
    ['outside_timetable', /outside the timetable/, page('A', 'B', '07:55', { date: '2026-12-30' })],
    ['outside_region', /destination is outside/, page('A', spot(90_000), '07:55')],
    ['outside_region', /via point is outside/, page('A', 'B', '07:55', { via: spot(90_000) })],
    ['preferences', /step-free only/, page('A', 'B', '07:55', { stepFree: true })],
    ['preferences', /\(no bus\)/, page('A', 'B', '07:55', { modes: ['walk', 'rail'] })],
    ['no_route', /No bus or train/, page('B', 'C', '07:55', { stepFree: true })],
  ])('%s: %s', (code, message, { journeys, emptyReason }) => {
    expect(journeys).toEqual([]);
    expect(emptyReason).toEqual({ code, message: expect.stringMatching(message) });
  });

  test('which may be a via that takes too many transfers, or that no ride leaves', () => {
    const stops = [...'ABCVDEFZ'];
    const { page } = town(
      ...stops.slice(1).map((stop, at) => `t${at}: ${stops[at]} 1${at}:00, ${stop} 1${at}:30`),
      'direct: A 08:00, Z 08:30, End 08:40',
    );

    expect(page('A', 'Z', '07:00', { via: 'V' }).emptyReason?.code).toBe('too_many_transfers');
    expect(page('A', 'Z', '07:00', { via: 'End' }).emptyReason?.message).toMatch(/the via/);
  });

  test('but an unknown place is an error', () => {
    expect(() => page('A', 'Nowhere', '07:55')).toThrow(
      expect.objectContaining({ code: 'unknown_place' }),
    );
  });
});

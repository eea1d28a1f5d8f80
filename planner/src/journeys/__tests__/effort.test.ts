import { describe, expect, test } from 'vitest';
import { cancelled } from '../../live/__tests__/messages';
import { inWords, spot, town } from './support/town';

describe('effort is weighed against time', () => {
  test('a night at a stop is not offered beside the first tram of the morning', () => {
    const { today } = town(
      'night: A 01:00, E 01:22',
      'early: E 04:18, B 04:37',
      'morning: A 04:44, E 05:15, B 05:34',
    );

    expect(today('A', 'B', '00:50')).toEqual(['A 04:44 morning B 05:34']);
    expect(today('A', 'B', '00:50', { all: true })).toHaveLength(2);
    expect(today('A', 'B', '05:00', { arriveBy: true })).toEqual([
      'A 01:00 night E 01:22, E 04:18 early B 04:37',
    ]);
  });

  test('the soonest arrival stays, though a later one has its long walk at the other end', () => {
    const { today, allPages } = town(
      'calendar service_id=daily start_date=20270310 end_date=20270314',
      'stop A x=0',
      'stop Far x=-1000',
      'stop Near x=30000',
      'stop B x=31000',
      'first: A 08:01, Near 08:20',
      'second: Far 08:27, B 08:45',
    );

    expect(today('A', 'B', '08:00')).toEqual([
      'A 08:01 first Near 08:20, walk 1300 m',
      'walk 1300 m, Far 08:27 second B 08:45',
    ]);
    const ids = allPages('A', 'B', '08:00').flatMap(page => page.journeys.map(({ id }) => id));
    expect(ids).toEqual([...new Set(ids)]);
  });

  test('a tram stands once, though it can be left in two ways a minute apart', () => {
    const { today } = town(
      'stop T x=0',
      'stop K x=570',
      'tram: A 08:04, T 08:23',
      'bus: T 08:30, K 08:32',
    );

    expect(today('A', 'K', '08:00', { all: true })).toHaveLength(2);
    expect(today('A', 'K', '08:00')).toHaveLength(1);
  });

  test.each([
    ['08:35', {}, ['direct']],
    ['08:36', {}, ['in', 'direct']],
    ['08:38', { stepFree: true }, ['direct']],
    ['08:50', {}, ['in', 'direct']],
    ['08:51', {}, ['in']],
  ])('a transfer that arrives at 08:30 beside none that does at %s, %o', (time, options, lines) => {
    const { today } = town(
      'in: A 08:00, B 08:10',
      'out: B 08:15, C 08:30',
      `direct: A 08:00, C ${time}`,
    );
    expect(today('A', 'C', '07:55', options).map(words => words.split(' ')[2])).toEqual(lines);
  });

  describe.each([false, true])('with arrive by: %s', arriveBy => {
    test('a minute is spent to save a long walk at either end', () => {
      const { today } = town(
        'stop Door x=0',
        'stop Far x=900',
        'near: Door 08:00, B 08:30',
        'far: Far 08:17, B 08:30',
        'back: B 09:00, Door 09:30',
        'farBack: B 09:00, Far 09:13',
      );
      const clock = arriveBy ? '10:00' : '07:00';

      expect(today('Door', 'B', clock, { arriveBy })).toEqual(['Door 08:00 near B 08:30']);
      expect(today('B', 'Door', clock, { arriveBy })).toEqual(['B 09:00 back Door 09:30']);
    });

    test('a journey that cannot be taken hides none that can', () => {
      const { today } = town(
        'stop Door x=0',
        'stop Far x=900',
        'near: Door 08:00, B 08:30',
        'far: Far 08:17, B 08:30',
      );
      expect(today('Door', 'B', arriveBy ? '08:45' : '08:01', { arriveBy, now: '08:01' })).toEqual([
        'walk 1170 m, Far 08:17 far B 08:30',
      ]);
    });

    test.each([
      ['one: A 08:00, B 08:20', 'two: A 08:00, M 08:10, B 08:20'],
      ['two: A 08:00, M 08:10, B 08:20', 'one: A 08:00, B 08:20'],
    ])('a cancelled journey stays beside another with its times', (...runs) => {
      const { withLive } = town(...runs);
      const query = ['A', 'B', arriveBy ? '08:30' : '07:55', { arriveBy }] as const;

      for (const [lost, working] of [
        ['one', 'two'],
        ['two', 'one'],
      ]) {
        expect(
          withLive(cancelled(lost))
            .today(...query)
            .sort(),
        ).toEqual([`A 08:00 ${working} B 08:20`, `cancelled: A 08:00 ${lost} B 08:20`]);
      }
    });

    test('so does one that differs only after a change, if that could have been made', () => {
      const { withLive } = town(
        'in: A 08:00, B 08:10',
        'gone: B 08:11, C 08:30',
        'one: B 08:15, C 08:30',
        'two: B 08:17, M 08:20, C 08:30',
      );
      const lostTo = (trip: string) =>
        withLive(cancelled(trip))
          .today('A', 'C', arriveBy ? '08:30' : '07:55', { arriveBy })
          .filter(journey => journey.startsWith('cancelled'));

      expect(['gone', 'one', 'two'].map(lostTo)).toEqual([
        [],
        ['cancelled: A 08:00 in B 08:10, B 08:15 one C 08:30'],
        ['cancelled: A 08:00 in B 08:10, B 08:17 two C 08:30'],
      ]);
    });
  });

  test('of two places to change, the timed transfer wins over the shorter walk', () => {
    const lines = [
      'stop C x=0',
      'stop C2 x=100',
      'in: A 08:00, B 08:10, C 08:20',
      'out: B 08:15, C2 08:24, D 08:40',
    ];
    const timed = 'transfers from_stop_id=C to_stop_id=C2 transfer_type=1';

    expect(town(...lines).first('A', 'D', '07:55').legs[0].to.name).toBe('B');
    expect(town(...lines, timed).first('A', 'D', '07:55').legs[0].to.name).toBe('C');
  });
});

describe('walking', () => {
  const STOPS = ['stop A x=0', 'stop M x=200', 'stop B x=1150'];
  const DAY = [
    'tram: A 04:30, B 04:36',
    'frequencies trip_id=tram start_time=04:30:00 end_time=09:00:00 headway_secs=600',
  ];

  test('takes the place of a one-stop ride before a long walk, as one of the six', () => {
    const { page } = town(...STOPS, ...DAY, 'night: A 01:30, M 01:31');
    const { journeys, direct, walkFirst, later } = page('A', 'B', '01:17');

    expect(walkFirst).toBe(true);
    expect(direct.map(inWords)).toEqual(['walk 1500 m']);
    expect(journeys.map(({ legs }) => legs[0].line)).toEqual(Array(5).fill('tram'));
    expect(inWords(page('A', 'B', '01:17', { cursor: later! }).journeys[0])).toMatch(/^A 05:20/);
  });

  test('has no card when a ride is there first', () => {
    const { journeys, walkFirst } = town(...STOPS, ...DAY).page('A', 'B', '06:00');

    expect(walkFirst).toBeUndefined();
    expect(journeys).toHaveLength(6);
  });

  test('gives way to cycling, which is not blamed on taking the bike along', () => {
    const { page } = town(...STOPS, 'bus: A 08:00, M 08:01, N 08:02', 'stop N x=500');
    const { emptyReason, walkFirst } = page('A', 'B', '07:55', { bikeCarriage: true });

    expect(walkFirst).toBeUndefined();
    expect(emptyReason?.message).toMatch(/^Cycling all the way/);
  });

  test('goes past the usual limit to spare a one-minute ride between two walks', () => {
    const { first, read } = town(
      'stop A x=1100',
      'stop B x=1200 y=250',
      'stop C x=1350',
      'hop: A 08:17, B 08:18',
      'tram: C 08:25, D 08:45',
    );
    const journey = first(spot(0), 'D', '07:50');

    expect(inWords(journey)).toBe('walk 1760 m, C 08:25 tram D 08:45');
    expect(read(journey.id)).toMatchObject(journey);
  });
});

describe.each([
  ['long-distance train', 'route fast route_type=102'],
  ['taxi-bus', 'route fast route_type=715'],
])('a %s', (_, route) => {
  const lines = (tramArrives: string) =>
    town(route, 'fast: A 17:52, B 18:07', `tram: A 17:28, B ${tramArrives}`)
      .today('A', 'B', '17:10')
      .map(words => words.split(' ')[2]);

  test('hides no journey that does without it, unless that takes over 2 h longer', () => {
    expect(lines('18:17')).toEqual(['tram', 'fast']);
    expect(lines('19:44')).toEqual(['fast']);
  });
});

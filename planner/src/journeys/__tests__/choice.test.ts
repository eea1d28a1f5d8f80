import { describe, expect, test } from 'vitest';
import { inWords, spot, town, type QueryOptions } from './support/town';

describe('which journeys are offered', () => {
  test('drops a journey that another matches or beats', () => {
    const { today } = town(
      'slow: A 08:00, C 09:00',
      'quick: A 08:10, C 08:50',
      'twin: A 08:10, C 08:50',
      'in: A 08:10, B 08:20',
      'out: B 08:30, C 08:50',
    );
    expect(today('A', 'C', '07:55')).toEqual([expect.stringMatching(/^A 08:10 \w+ C 08:50$/)]);
  });

  test('with "all", keeps a slower journey that saves a transfer, unless that costs over 90 min', () => {
    const changing = ['in: A 08:00, B 08:10', 'out: B 08:15, C 08:30'];

    expect(
      town(...changing, 'slow: A 08:00, C 10:00').today('A', 'C', '07:55', { all: true }),
    ).toEqual(['A 08:00 in B 08:10, B 08:15 out C 08:30', 'A 08:00 slow C 10:00']);
    expect(
      town(...changing, 'slow: A 08:00, C 10:01').today('A', 'C', '07:55', { all: true }),
    ).toHaveLength(1);
  });

  test('compares the minutes that are shown, not seconds', () => {
    const { today } = town('one: A 08:00:10, B 08:20:10', 'two: A 08:00:50, B 08:20:50');
    expect(today('A', 'B', '07:55')).toHaveLength(1);
  });

  test('leaves as late as possible for the same arrival', () => {
    const { today } = town(
      'early: A 06:00, B 06:10',
      'late: A 08:20, B 08:30',
      'on: B 08:40, C 09:00',
    );
    expect(today('A', 'C', '05:55')).toEqual(['A 08:20 late B 08:30, B 08:40 on C 09:00']);
  });

  test('with "arrive by", is never late and has the latest departure', () => {
    const { today } = town(
      'one: A 08:00, B 08:30',
      'two: A 08:30, B 09:00',
      'three: A 08:35, B 09:00:01',
    );
    expect(today('A', 'B', '09:00', { arriveBy: true })).toEqual([
      'A 08:00 one B 08:30',
      'A 08:30 two B 09:00',
    ]);
  });

  test('takes an express of the same line that leaves later and overtakes', () => {
    const { today } = town(
      'feeder: Z 07:40, A 07:50',
      'slow route_id=S1: A 08:00, B 08:25, C 08:50',
      'express route_id=S1: A 08:05, B 08:12, C 08:20',
    );
    expect(today('Z', 'C', '07:30')).toEqual(['Z 07:40 feeder A 07:50, A 08:05 S1 C 08:20']);
  });

  test('uses either call of a loop line, and boards no run twice', () => {
    const { today } = town('loop: A 08:00, B 08:10, C 08:20, B 08:30, D 08:40');

    expect(today('A', 'B', '07:55')).toEqual(['A 08:00 loop B 08:10']);
    expect(today('B', 'D', '07:55')).toEqual(['B 08:30 loop D 08:40']);
    expect(today('A', 'D', '07:55')).toEqual(['A 08:00 loop D 08:40']);
  });

  test('neither boards nor alights where that is forbidden', () => {
    const { today } = town('bus: A 08:00, B 08:10 pickup_type=1, C 08:20 drop_off_type=1, D 08:30');

    expect(today('B', 'D', '07:55')).toEqual([]);
    expect(today('A', 'C', '07:55')).toEqual([]);
    expect(today('A', 'B', '07:55')).toHaveLength(1);
    expect(today('C', 'D', '07:55')).toHaveLength(1);
  });

  test('beside a short walk, offers only rides that are quicker, unless walking is hard', () => {
    const { today } = town(
      'stop A x=0',
      'stop B x=340',
      'slow: A 08:00, B 08:06',
      'quick: A 08:20, B 08:25',
    );

    expect(today('A', 'B', '07:55')).toEqual(['A 08:20 quick B 08:25']);
    expect(today('A', 'B', '07:55', { stepFree: true })).toHaveLength(2);
    expect(today('A', 'B', '07:55', { modes: ['bus'] })).toHaveLength(2);
  });

  test('offers no ride with more walking than walking the whole way', () => {
    const { page } = town('stop A x=0 y=300', 'stop B x=500 y=300', 'bus: A 08:00, B 08:01');
    const { journeys, direct, emptyReason } = page(spot(0), spot(500), '07:45');

    expect(journeys).toEqual([]);
    expect(emptyReason?.code).toBe('no_ride_needed');
    expect(direct.map(journey => journey.legs[0].mode)).toEqual(['walk']);
  });
});

describe('the way to and from stops', () => {
  test('uses every platform of a station with no walk, and other stops on foot', () => {
    const { today } = town(
      'stop P1 x=0 parent_station=S',
      'stop P2 x=200 parent_station=S',
      'stop Corner x=0 y=400',
      'one: P2 08:00, B 08:20',
      'two: Corner 08:30, B 08:50',
      'other: P1 09:00, C 09:10',
    );
    const expected = [
      'P2 08:00 one B 08:20',
      expect.stringMatching(/^walk 5.0 m, Corner 08:30 two/),
    ];

    expect(today('S', 'B', '08:00')).toEqual(expected);
    expect(today('P1', 'B', '08:00')).toEqual(expected);
  });

  test('walks up to 1.5 km, and further only if no stop is that near', () => {
    const { today } = town(
      'stop Near x=1000',
      'stop Far x=1200',
      'slow: Near 08:00, B 09:00',
      'quick: Far 08:30, B 08:40',
    );

    expect(today(spot(0), 'B', '07:00')).toEqual(['walk 1300 m, Near 08:00 slow B 09:00']);
    expect(today(spot(-1000), 'B', '07:00')).toEqual(['walk 2860 m, Far 08:30 quick B 08:40']);
  });

  test.each([
    ['a bus stop, with Bus off', 'bus: Near 08:00, B 09:00', { modes: ['walk', 'rail'] }],
    ['buses with steps', 'bus wheelchair_accessible=2: Near 08:00, B 09:00', { stepFree: true }],
    ['a stop where buses only end', 'bus: B 07:30, Near 08:00', {}],
    ['a stop with no bus that day', 'bus service_id=summer: Near 08:00, B 09:00', {}],
  ] as [string, string, QueryOptions][])('walks past %s', (_, bus, options) => {
    const { today } = town(
      'calendar service_id=summer start_date=20270701 end_date=20270831',
      'stop Near x=100',
      'stop Far x=3000',
      'route train route_type=2',
      'train: Far 08:30, B 08:40',
      bus,
    );
    expect(today(spot(0), 'B', '07:00', options)).toEqual(['walk 3900 m, Far 08:30 train B 08:40']);
  });

  test('walks a little further once the near stops have had their last bus', () => {
    const { first } = town(
      'stop Near x=100',
      'stop Far x=1500',
      'bus: A 18:00, Near 18:30',
      'tram: A 23:00, Far 23:20',
    );
    expect(inWords(first('A', spot(0), '22:50'))).toBe('A 23:00 tram Far 23:20, walk 1950 m');
  });
});

import { savedStopId } from '@halto/contract';
import { describe, expect, test } from 'vitest';
import {
  bareId,
  feedFiles,
  pointAt,
  readFiles,
  stopIndexOf,
  timetableOf,
} from '../../__tests__/support';
import { FeedIndex } from '../../live';
import { resolvePlace } from '../../places';
import { buildTimetable } from '../buildTimetable';
import { NONE, type Timetable, type TransferSide } from '../layout';

const TRIP = 't: A 08:00, Z 08:10';

describe('stop groups', () => {
  const groupsOf = ({ groups, stops }: Timetable) =>
    groups.map(
      group => `${bareId(group.id)}: ${group.stops.map(stop => bareId(stops[stop].id)).join(' ')}`,
    );

  test('a station holds its platforms, whatever their names and even if nothing calls there', () => {
    const timetable = timetableOf(
      TRIP,
      'stop A x=0 parent_station=S',
      'stop B x=400 parent_station=S',
      'stop door x=9 parent_station=S location_type=2',
    );
    expect(groupsOf(timetable)).toEqual(['S: A B', 'Z: Z']);
  });

  test('stations of one name close together are one group, found by any id and when saved', () => {
    const timetable = timetableOf(
      TRIP,
      'deep: B 08:00, Z 08:10',
      'stop upper x=0 location_type=1 stop_name=Cross',
      'stop lower x=120 location_type=1 stop_name=Cross',
      'stop east x=900 location_type=1 stop_name=Cross',
      'stop kerb x=40 stop_name=CROSS',
      'stop A x=0 parent_station=upper',
      'stop B x=120 parent_station=lower',
      'stop C x=900 parent_station=east',
    );
    const { place } = resolvePlace(timetable, 'test:upper');

    expect(groupsOf(timetable)).toEqual(['lower: kerb A B', 'east: C', 'Z: Z']);
    expect(place.id).toBe('test:lower');
    expect(resolvePlace(timetable, savedStopId(place)).place).toEqual(place);
    const savedBefore = savedStopId({ ...place, ...pointAt(120) });
    expect(resolvePlace(timetable, savedBefore).place).toEqual(place);
    // A notice for one level is none for the other.
    expect(new FeedIndex(timetable, 'test').stopsOf('upper')).toEqual([
      stopIndexOf(timetable, 'A'),
    ]);
  });

  test('other stops are grouped by name within 300 m, and never in a chain', () => {
    const timetable = timetableOf(
      TRIP,
      'stop B x=280 stop_name=Market',
      'stop A x=0 stop_name=MARKET',
      'stop C x=570 stop_name=Market',
      'stop D x=10 stop_name=Church',
    );
    expect(groupsOf(timetable)).toEqual(['A: B A', 'C: C', 'D: D', 'Z: Z']);
  });

  test('a group spans feeds', () => {
    const feeds = ['bus', 'tram'].map(id => readFiles(feedFiles(TRIP), id).feed);
    expect(buildTimetable(feeds).groups[0]).toMatchObject({
      id: 'bus:A',
      stops: [0, 2],
      lines: [0, 1],
      callCount: 2,
    });
  });

  test('a trip may call at a station itself', () => {
    expect(groupsOf(timetableOf(TRIP, 'stop A location_type=1'))).toEqual(['A: A', 'Z: Z']);
  });
});

test('a platform inherits what it does not state from its station', () => {
  const { stops } = timetableOf(
    TRIP,
    'stop S wheelchair_boarding=1 zone_id=100',
    'stop A parent_station=S wheelchair_boarding=0',
    'stop B parent_station=S wheelchair_boarding=2 zone_id=110',
  );
  expect(stops.map(stop => [stop.stepFree, stop.zone])).toEqual([
    [true, '100'],
    [false, '110'],
    [null, null],
  ]);
});

test('footpaths join a served stop to any other up to 600 m apart as walked', () => {
  const { footpaths } = timetableOf(
    't: A 08:00, B 08:05, C 08:10',
    'stop A x=0',
    'stop B x=400',
    'stop C x=900',
    'stop idle x=-100',
    'stop remote x=-500',
  );

  expect([...footpaths.firstOfStop]).toEqual([0, 2, 3, 3, 4, 4]);
  expect([...footpaths.metres]).toEqual([130, 520, 520, 130]);
});

describe('transfers.txt', () => {
  function rulesOf(...lines: string[]) {
    const timetable = timetableOf(
      TRIP,
      'stop A parent_station=S',
      'stop B parent_station=S',
      ...lines,
    );
    const side = ({ stop, line, trip }: TransferSide) =>
      bareId(timetable.stops[stop].id) +
      (line === NONE ? '' : ' by line') +
      (trip === NONE ? '' : ' by trip');

    return timetable.transferRules.map(
      rule => `${side(rule.from)} > ${side(rule.to)} ${rule.kind} ${rule.seconds}`,
    );
  }

  test('a row on a station holds for its platforms, unless they have their own', () => {
    expect(
      rulesOf(
        'transfers from_stop_id=A to_stop_id=B transfer_type=3',
        'transfers from_stop_id=S to_stop_id=S transfer_type=2 min_transfer_time=240',
      ),
    ).toEqual(['A > A minimum 240', 'A > B forbidden 0', 'B > A minimum 240', 'B > B minimum 240']);
  });

  test('a row that names a route or a trip applies to that alone', () => {
    expect(
      rulesOf(
        'transfers from_stop_id=A to_stop_id=B from_route_id=t to_route_id=t to_trip_id=t transfer_type=1',
      ),
    ).toEqual(['A by line > B by trip timed 0']);
  });

  test('a row that names an unknown trip never becomes a rule for all', () => {
    expect(
      rulesOf('transfers from_stop_id=A to_stop_id=B from_trip_id=gone transfer_type=3'),
    ).toEqual([]);
  });
});

describe('staying seated', () => {
  const FIRST = 'in block_id=7: A 08:00, B 08:10';

  function linksOf(...lines: string[]) {
    const { continuations, runs, tripIds } = timetableOf(...lines);
    const name = (run: number) => bareId(tripIds[runs.trip[run]]);

    return Array.from(
      continuations.from,
      (from, link) =>
        `${name(from)} > ${name(continuations.to[link])}${continuations.daysLater[link] ? ' next day' : ''}`,
    ).filter((_, link) => continuations.seated[link]);
  }

  test.each([
    ['within 10 min', ['out block_id=7: B 08:20, C 08:30'], ['in > out']],
    ['not after more', ['out block_id=7: B 08:21, C 08:30'], []],
    ['not in another block', ['out block_id=8: B 08:15, C 08:30'], []],
    [
      'not if its block is several vehicles',
      ['out block_id=7: B 08:15, C 08:30', 'other block_id=7: C 08:05, A 08:25'],
      [],
    ],
    ['not from another stop', ['out block_id=7: D 08:15, C 08:30'], []],
    [
      'not past the next run',
      ['loop block_id=7: B 08:11, B 08:14', 'out block_id=7: B 08:15, C 08:30'],
      ['in > loop', 'loop > out'],
    ],
    [
      'by transfer type 4',
      ['out: B 08:15, C 08:30', 'transfers from_trip_id=in to_trip_id=out transfer_type=4'],
      ['in > out'],
    ],
    [
      'not against transfer type 5',
      [
        'out block_id=7: B 08:15, C 08:30',
        'transfers from_trip_id=in to_trip_id=out transfer_type=5',
      ],
      [],
    ],
  ])('a vehicle goes on %s', (_, lines, links) => {
    expect(linksOf(FIRST, ...lines)).toEqual(links);
  });

  test('the next run may differ from day to day, and must share a day', () => {
    expect(
      linksOf(
        FIRST,
        'week block_id=7 service_id=week: B 08:12, C 08:30',
        'always block_id=7: B 08:15, D 08:30',
        'later block_id=7 service_id=later: B 08:11, E 08:30',
        'calendar service_id=week sunday=0',
        'calendar service_id=later start_date=20280101 end_date=20281231',
      ),
    ).toEqual(['in > week', 'in > always']);
  });

  test('it may belong to the next service day', () => {
    expect(linksOf('in block_id=7: A 23:40, B 24:02', 'out block_id=7: B 00:05, C 00:30')).toEqual([
      'in > out next day',
    ]);
  });
});

import { describe, expect, test } from 'vitest';
import { feedFiles, readFiles, runsOn, timetableOf } from '../../__tests__/support';
import { buildTimetable } from '../buildTimetable';
import { Allowance, CallRule, dateOfDay, directionAt, modeAt, NONE } from '../layout';

const feed = (id: string, ...lines: string[]) => readFiles(feedFiles(...lines), id).feed;

describe('times', () => {
  test('blank ones follow the distances between the stops', () => {
    const timetable = timetableOf(
      't: A 08:00, B, C 08:20',
      'stop A x=0',
      'stop B x=1000',
      'stop C x=4000',
    );
    expect(runsOn(timetable)).toEqual(['t: A 08:00, B 08:05, C 08:20']);
  });

  test("blank ones follow the feed's own distances where it has them", () => {
    const timetable = timetableOf(
      't: A 08:00 shape_dist_traveled=1, B shape_dist_traveled=4, C 08:20 shape_dist_traveled=5',
    );
    expect(runsOn(timetable)).toEqual(['t: A 08:00, B 08:15, C 08:20']);
  });

  test('a run may reach into the third day', () => {
    const timetable = timetableOf('t: A 9:00, B 24:30, C 57:33');

    expect(runsOn(timetable)).toEqual(['t: A 09:00, B 00:30, C 09:33']);
    expect(timetable.calendar.latestTime).toBe((57 * 60 + 33) * 60);
  });

  test('they count from noon less 12 h on the days the clocks change', () => {
    const timetable = timetableOf('t: A 00:30, B 08:00');

    expect(runsOn(timetable, '2027-03-28')).toEqual(['t: A 23:30, B 08:00']);
    expect(runsOn(timetable, '2027-10-31')).toEqual(['t: A 01:30, B 08:00']);
  });

  test('frequencies give a run every headway from the start, before the end', () => {
    const timetable = timetableOf(
      't: A 12:00, B 12:07',
      'frequencies trip_id=t start_time=08:00:00 end_time=08:40:00 headway_secs=1200',
      'frequencies trip_id=t start_time=08:40:00 end_time=08:41:00 headway_secs=600',
    );
    expect(runsOn(timetable)).toEqual([
      't: A 08:00, B 08:07',
      't: A 08:20, B 08:27',
      't: A 08:40, B 08:47',
    ]);
  });

  test('frequencies that would fill the memory are refused', () => {
    const rows = Array(50).fill(
      'frequencies trip_id=t start_time=0:00:00 end_time=160:00:00 headway_secs=1',
    );
    expect(() => timetableOf('t: A 12:00, B 12:07', ...rows)).toThrow(/^frequencies\.txt .* limit/);
  });
});

describe('days', () => {
  const daysWithRuns = (lines: string[], dates: string[]) => {
    const timetable = timetableOf('t: A 08:00, B 08:10', ...lines);
    return dates.filter(date => runsOn(timetable, `2027-${date}`).length > 0);
  };

  test('exceptions overrule the week', () => {
    const lines = [
      'calendar service_id=daily saturday=0 sunday=0 start_date=20270310 end_date=20270315',
      'calendar_dates service_id=daily date=20270311 exception_type=2',
      'calendar_dates service_id=daily date=20270314 exception_type=1',
    ];
    const dates = ['03-09', '03-10', '03-11', '03-12', '03-13', '03-14', '03-15', '03-16'];
    expect(daysWithRuns(lines, dates)).toEqual(['03-10', '03-12', '03-14', '03-15']);
  });

  test('calendar_dates.txt alone is enough', () => {
    const { 'calendar.txt': _, ...files } = feedFiles(
      't: A 08:00, B 08:10',
      'calendar_dates service_id=daily date=20270310 exception_type=1',
    );
    const timetable = buildTimetable([readFiles(files).feed]);

    expect(runsOn(timetable)).toHaveLength(1);
    expect([dateOfDay(timetable.calendar.firstDay), timetable.calendar.dayCount]).toEqual([
      '2027-03-10',
      1,
    ]);
  });

  test('a service with no end runs until 2099', () => {
    const { calendar } = timetableOf(
      't: A 08:00, B 08:10',
      'calendar service_id=daily end_date=99991231',
    );
    expect(dateOfDay(calendar.firstDay + calendar.dayCount - 1)).toBe('2099-12-31');
  });
});

describe('several feeds', () => {
  test('may use the same ids', () => {
    const timetable = buildTimetable([
      feed('bus', 't: A 08:00, B 08:10'),
      feed('rail', 't: B 09:00, A 09:30', 'calendar service_id=daily thursday=0'),
    ]);

    expect(runsOn(timetable)).toEqual([
      'bus:t: bus:A 08:00, bus:B 08:10',
      'rail:t: rail:B 09:00, rail:A 09:30',
    ]);
    expect(runsOn(timetable, '2027-03-11')).toHaveLength(1);
  });

  test('keep their own time zones, whose clocks may change on other days', () => {
    const timetable = buildTimetable([
      feed('test', 't: A 08:00, B 08:10'),
      feed('us', 't: A 08:00, B 08:10', 'agency agency_timezone=America/New_York'),
    ]);

    expect(runsOn(timetable, '2027-03-10')[1]).toBe('us:t: us:A 14:00, us:B 14:10');
    expect(runsOn(timetable, '2027-03-20')[1]).toBe('us:t: us:A 13:00, us:B 13:10');
  });

  test("a run from further east may start on the region's day before", () => {
    const timetable = buildTimetable([
      feed('test', 't: A 08:00, B 08:10'),
      feed('fi', 't: A 00:30, B 01:30', 'agency agency_timezone=Europe/Helsinki'),
    ]);
    expect(runsOn(timetable, '2026-12-31')).toEqual(['fi:t: fi:A 23:30, fi:B 00:30']);
  });
});

describe('patterns', () => {
  test('hold the runs of a line with equal calls in order, and equal timings once', () => {
    const { patterns, runs } = timetableOf(
      'late route_id=1: A 09:00, B 09:10',
      'early route_id=1: A 08:00, B 08:10',
      'express route_id=1: A 08:02, B 08:07',
      'back route_id=1: B 08:00, A 08:10',
    );

    expect([...patterns.firstRun]).toEqual([0, 3, 4]);
    expect([...runs.trip]).toEqual([1, 2, 0, 3]);
    expect([...runs.timingRow]).toEqual([0, 4, 0, 0]);
  });

  test('a loop line visits its stop twice, and keeps its stop_sequence', () => {
    const { visits, runs } = timetableOf(
      't: A 08:00, B 08:10 stop_sequence=20, A 08:20 stop_sequence=4000000000',
    );

    expect([...visits.position.subarray(0, visits.firstOfStop[1])]).toEqual([0, 2]);
    expect([...runs.sequences]).toEqual([1, 20, 4_000_000_000]);
  });

  test('a run that forbids boarding or alighting has a pattern of its own', () => {
    const { patterns } = timetableOf(
      'all route_id=1: A 08:00, B 08:10 pickup_type=3, C 08:20',
      'some route_id=1: A 09:00 drop_off_type=1, B 09:10 pickup_type=1, C 09:20',
    );
    expect([...patterns.rules]).toEqual([0, 0, 0, CallRule.noAlighting, CallRule.noBoarding, 0]);
  });

  test("a stop's headsign beats the trip's", () => {
    const timetable = timetableOf(
      't trip_headsign=Harbour: A 08:00 stop_headsign=Centre, B 08:10, C 08:20',
    );
    expect([directionAt(timetable, 0, 0), directionAt(timetable, 0, 1)]).toEqual([
      'Centre',
      'Harbour',
    ]);
  });
});

describe('vehicles', () => {
  test.each([
    [0, 'rail', 'tram'],
    [1, 'rail', 'metro'],
    [2, 'rail', 'train'],
    [3, 'bus', 'bus'],
    [4, 'bus', 'ferry'],
    [6, 'rail', 'cablecar'],
    [7, 'rail', 'funicular'],
    [11, 'bus', 'bus'],
    [109, 'rail', 'train'],
    [401, 'rail', 'metro'],
    [704, 'bus', 'bus'],
    [715, 'taxibus', 'taxibus'],
    [900, 'rail', 'tram'],
    [1000, 'bus', 'ferry'],
    [1700, 'bus', 'bus'],
  ])('route type %i is %s (%s)', (type, mode, vehicle) => {
    expect(timetableOf('t: A 08:00, B 08:10', `route t route_type=${type}`).lines).toMatchObject([
      { mode, vehicle },
    ]);
  });

  test('a ride is a taxi-bus from the stops where it must be booked', () => {
    const timetable = timetableOf('t: A 08:00 pickup_type=2, B 08:10, C 08:20');
    expect([modeAt(timetable, 0, 0), modeAt(timetable, 0, 1)]).toEqual(['taxibus', 'bus']);
  });

  test('step-free access and bike carriage have three states', () => {
    const { runs } = timetableOf(
      'a wheelchair_accessible=1 bikes_allowed=2: A 08:00, B 08:10',
      'b wheelchair_accessible=2 bikes_allowed=0: A 08:00, B 08:10',
      'c bikes_allowed=1: A 08:00, B 08:10',
    );

    expect([...runs.stepFree]).toEqual([Allowance.yes, Allowance.no, Allowance.unknown]);
    expect([...runs.bikes]).toEqual([Allowance.no, Allowance.unknown, Allowance.yes]);
  });
});

test("a shape's points are put in order, and a run without one has none", () => {
  const { shapes, runs } = timetableOf(
    'a shape_id=s: A 08:00, B 08:10',
    'b shape_id=unknown: A 08:00, B 08:10',
    'shapes shape_id=s shape_pt_lat=49.2 shape_pt_lon=9 shape_pt_sequence=10',
    'shapes shape_id=s shape_pt_lat=49.1 shape_pt_lon=9 shape_pt_sequence=2',
  );

  expect([...shapes.lat]).toEqual([49_100_000, 49_200_000]);
  expect([...runs.shape]).toEqual([0, NONE]);
});

test('a loop with no headsign reads as going to its furthest stop, then to its last', () => {
  const timetable = timetableOf(
    'loop: out 08:00, B 08:05, C 08:10, D 08:15, in 08:20',
    'stop out x=0 stop_name=Market',
    'stop in x=30 stop_name=Market',
    ...['B x=1000', 'C x=2000', 'D y=1000'].map(stop => `stop ${stop}`),
  );
  expect([0, 2].map(position => directionAt(timetable, 0, position))).toEqual(['C', 'Market']);
});

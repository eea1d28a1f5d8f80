import { describe, expect, test } from 'vitest';
import { FeedIndex, NO_LIVE_DATA, readLiveFeed, buildSnapshot } from '..';
import { feedFiles, readFiles, regionOfFeeds, timeAt, timetableOf } from '../../__tests__/support';
import { dateOfDay, RunStatus } from '../../timetable/layout';
import {
  ADDED,
  cancelled,
  delayed,
  DELETED,
  DUPLICATED,
  feedAt,
  messageOf,
  SENT_AT,
  update,
} from './messages';

const timetable = timetableOf(
  'morning route_id=R direction_id=0: A 08:00, B 08:30',
  'back route_id=R direction_id=1: B 08:00, A 08:30',
  'evening: A 21:00, B 21:30',
  'night: A 24:30, B 24:50',
  'shuttle: A 06:00, B 06:05',
  'frequencies trip_id=shuttle start_time=06:00:00 end_time=10:00:00 headway_secs=1800',
);

const dateAt = clock => new Date(timeAt(clock) * 1000);

/** Trip, the hour of its start and service date. */
function runsIn({ run, day }, { runs, tripIds } = timetable) {
  return [...run].map(
    (index, row) =>
      `${tripIds[runs.trip[index]]} ${runs.start[index] / 3600} ${dateOfDay(day[row])}`,
  );
}

const matched = (trip, time = SENT_AT) => runsIn(feedAt(time, timetable, delayed(trip, 60)).rows);

describe('an update', () => {
  test('belongs to its start_date alone', () => {
    expect(matched({ tripId: 'morning', startDate: '20270311' })).toEqual([
      'test:morning 8 2027-03-11',
    ]);
    expect(matched({ tripId: 'morning', startDate: '20280311' })).toEqual([]);
  });

  test('with no start_date belongs to the run that is under way or comes next', () => {
    expect(matched('night', timeAt('00:35'))).toEqual(['test:night 24.5 2027-03-09']);
    expect(matched('evening', timeAt('06:00'))).toEqual(['test:evening 21 2027-03-10']);
    expect(matched('evening', timeAt('00:10'))).toEqual(['test:evening 21 2027-03-09']);
  });

  test('may give a night run by the calendar date and the clock', () => {
    const expected = ['test:night 24.5 2027-03-09'];
    expect(matched({ tripId: 'night', startDate: '20270309', startTime: '24:30:00' })).toEqual(
      expected,
    );
    expect(matched({ tripId: 'night', startDate: '20270310', startTime: '00:30:00' })).toEqual(
      expected,
    );
  });

  test('picks one run of a frequency by start_time', () => {
    expect(matched({ tripId: 'shuttle', startTime: '08:30:00' })).toEqual([
      'test:shuttle 8.5 2027-03-10',
    ]);
    expect(matched({ tripId: 'shuttle', startTime: '8:33:10' })).toEqual([
      'test:shuttle 8.5 2027-03-10',
    ]);
    expect(matched({ tripId: 'shuttle', startDate: '20270310' })).toEqual([]);
  });

  test('with no trip_id is matched by route, direction and start, unless that is ambiguous', () => {
    const trip = { routeId: 'R', startTime: '08:00:00', startDate: '20270310' };
    expect(matched({ ...trip, directionId: 0 })).toEqual(['test:morning 8 2027-03-10']);
    expect(matched(trip)).toEqual([]);
  });

  test('with an unknown trip_id is matched if all else that it says fits exactly one run', () => {
    const described = (trip, stops = []) =>
      runsIn(feedAt(SENT_AT, timetable, update({ tripId: 'renamed', ...trip }, stops, 60)).rows);
    const lateAtB = { stopId: 'B', arrival: { time: timeAt('08:35'), delay: 300 } };
    const morning = ['test:morning 8 2027-03-10'];

    expect(described({ routeId: 'R', directionId: 0, startTime: '08:00:00' })).toEqual(morning);
    expect(described({ routeId: 'R', startTime: '08:00:00' }, [{ stopId: 'A' }, lateAtB])).toEqual(
      morning,
    );
    expect(described({}, [lateAtB])).toEqual(morning);
    expect(described({ routeId: 'R', directionId: 0 })).toEqual([]);
    expect(described({ startTime: '08:00:00' }, [{ stopId: 'A' }, { stopId: 'B' }])).toEqual([]);
  });

  test('counts its times from the service day when the clocks change', () => {
    const time = timeAt('08:34', '2027-03-28');
    const { rows } = feedAt(
      time,
      timetable,
      update('morning', [{ stopId: 'B', arrival: { time } }]),
    );
    expect([...rows.timings]).toEqual([0, 0, 34 * 60, 34 * 60]);
  });

  test('cancels or deletes its run, and the last one for a run counts', () => {
    const deleted = update({ tripId: 'morning', scheduleRelationship: DELETED });
    expect([...feedAt(SENT_AT, timetable, deleted, cancelled('morning')).rows.status]).toEqual([
      RunStatus.cancelled,
    ]);
    expect([...feedAt(SENT_AT, timetable, cancelled('morning'), deleted).rows.status]).toEqual([
      RunStatus.deleted,
    ]);
  });

  test.each([ADDED, DUPLICATED])(
    'about an extra run (%i) leaves the original alone',
    scheduleRelationship => {
      expect(matched({ tripId: 'morning', scheduleRelationship })).toEqual([]);
    },
  );

  test('stays within its own feed when feeds reuse ids', () => {
    const filesOf = id => feedFiles(`t route_id=${id}: A 08:00, B 08:30`);
    const both = regionOfFeeds(
      ['east', 'west'].map(id => readFiles(filesOf(id), id).feed),
    ).timetable;
    const { rows } = readLiveFeed(
      new FeedIndex(both, 'west'),
      messageOf([delayed('t', 60)]),
      dateAt('08:00'),
    );
    expect(runsIn(rows, both)).toEqual(['west:t 8 2027-03-10']);
  });
});

describe('a feed', () => {
  test('reports the share of its updates that matched a run', () => {
    const otherStops = update('back', [{ stopId: 'elsewhere', arrival: { delay: 60 } }]);
    const entities = [
      delayed('morning', 60),
      cancelled('evening'),
      delayed('unknown', 60),
      otherStops,
    ];
    expect(feedAt(SENT_AT, timetable, ...entities).matchedShare).toBe(0.5);
    expect(feedAt(SENT_AT, timetable).matchedShare).toBeNull();
  });

  test('is as old as its timestamp, unless that is absent or in the future', () => {
    const timeOf = header =>
      readLiveFeed(new FeedIndex(timetable, 'test'), messageOf([], header), dateAt('08:00')).time;
    expect(timeOf({ timestamp: timeAt('07:53') })).toBe(timeAt('07:53'));
    expect(timeOf({ timestamp: timeAt('09:00') })).toBe(SENT_AT);
    expect(timeOf({})).toBe(SENT_AT);
  });
});

describe('a snapshot', () => {
  const morning = feedAt(SENT_AT, timetable, delayed('morning', 60));
  const evening = feedAt(timeAt('08:01'), timetable, delayed('evening', 120));

  test('holds nothing of the message before', () => {
    const first = buildSnapshot(timetable, [morning], dateAt('08:01')).overlay;
    const second = buildSnapshot(timetable, [evening], dateAt('08:01')).overlay;

    expect(runsIn(second)).toEqual(['test:evening 21 2027-03-10']);
    expect(second.version).not.toBe(first.version);
  });

  test('joins feeds, and drops each once it has been silent for 10 minutes', () => {
    const at = clock => buildSnapshot(timetable, [evening, morning], dateAt(clock));

    expect(runsIn(at('08:09:59').overlay)).toHaveLength(2);
    expect(runsIn(at('08:10').overlay)).toEqual(['test:evening 21 2027-03-10']);
    expect(at('08:11')).toEqual(NO_LIVE_DATA);
  });
});

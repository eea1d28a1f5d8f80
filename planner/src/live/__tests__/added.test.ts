import { describe, expect, test } from 'vitest';
import { buildSnapshot, FeedIndex, readLiveFeed } from '..';
import { instantAt, regionOf, speaking, timeAt } from '../../__tests__/support';
import { inWords, townOf } from '../../journeys/__tests__/support/town';
import { boardOf } from './boards';
import {
  ADDED,
  alert,
  callsAt,
  cancelled,
  delayed,
  DUPLICATED,
  feedAt,
  liveOf,
  messageOf,
  NEW,
  REPLACEMENT,
  SENT_AT,
  update,
} from './messages';

const region = regionOf(
  'stop B x=0',
  'stop Stadium x=100',
  'early route_id=7 trip_headsign=Town wheelchair_accessible=1: A 08:00, M 08:10, B 08:20',
  'late route_id=7: A 10:00, M 10:10, B 10:20',
  'train: B 08:45, C 09:00',
  'route train route_type=2',
);
const { timetable } = region;
const planned = townOf(region);

const extra = (scheduleRelationship: number, trip: object, calls = 'A 08:10, B 08:30') =>
  update({ ...trip, scheduleRelationship }, callsAt(calls));
const relief = (calls?: string) => extra(NEW, { tripId: 'relief', routeId: '7' }, calls);
const duplicate = (tripProperties: object, delay?: number) => ({
  tripUpdate: {
    trip: { tripId: 'early', scheduleRelationship: DUPLICATED },
    tripProperties,
    delay,
  },
});
const inMilliseconds = (trip: object) =>
  update(
    trip,
    ['A', 'B'].map((stopId, at) => ({ stopId, arrival: { time: (SENT_AT + 60 * at) * 1000 } })),
  );
const boardAt = (stop: string, ...entities) =>
  boardOf(timetable, liveOf(timetable, ...entities), stop);

/** The town after several messages from one address, each given as its time and its entities. */
function after(...messages: [string, ...object[]][]) {
  let feed;
  for (const [clock, ...entities] of messages) {
    const bytes = messageOf(entities, { timestamp: timeAt(clock) });
    feed = readLiveFeed(
      new FeedIndex(timetable, 'test'),
      bytes,
      new Date(instantAt(clock)),
      feed?.added,
    );
  }
  return townOf(region, buildSnapshot(timetable, [feed], feed.servedAt));
}

describe('an added run', () => {
  test.each([ADDED, NEW])('of kind %i is in the search, on the board and in journey ids', kind => {
    const run = extra(kind, { tripId: 'relief', routeId: '7', startDate: '20270310' });
    const { first, read, today } = planned.withLive(run);
    const journey = first('A', 'C', '08:05');

    expect(inWords(journey)).toBe('A 08:10 7 B 08:30, B 08:45 train C 09:00');
    expect(read(journey.id).legs[0]).toMatchObject({ tripId: 'test:relief', direction: 'B' });
    expect(today('A', 'B', '08:35', { arriveBy: true }).at(-1)).toBe('A 08:10 7 B 08:30');
    expect(boardAt('A', run)).toEqual(['08:00 7', '08:10 7', '10:00 7']);
  });

  test('needs only stops and times, and then has the vehicle that is usual there', () => {
    const { first } = planned.withLive(extra(ADDED, {}, 'B 08:10, C 08:25'));
    expect(first('B', 'C', '08:00').legs).toMatchObject([{ line: 'Extra', vehicle: 'train' }]);
    expect(speaking('de', () => first('B', 'C', '08:00').legs[0].line)).toBe('Zusatzfahrt');
  });

  test('may call at a stop that nothing else serves, and leaves out one that is unknown', () => {
    const { today } = planned.withLive(relief('A 08:10, Abroad 08:20, Stadium 08:30'));
    expect(today('A', 'C', '08:05')).toEqual([
      'A 08:10 7 Stadium 08:30, walk 130 m, B 08:45 train C 09:00',
    ]);
  });

  test('is late against its scheduled times, and has its own sign and notices', () => {
    const [start, end] = callsAt('A 08:14, B 08:34');
    const late = {
      stopId: start.stopId,
      departure: { ...start.departure, scheduledTime: timeAt('08:10') },
    };
    const run = {
      tripUpdate: {
        ...relief().tripUpdate,
        stopTimeUpdate: [late, end],
        tripProperties: { tripHeadsign: 'Fair' },
      },
    };

    const { first } = planned.withLive(run, alert('Full', [{ trip: { tripId: 'relief' } }]));
    expect(first('A', 'B', '08:05').legs).toMatchObject([
      {
        plannedDep: instantAt('08:10'),
        liveDep: instantAt('08:14'),
        direction: 'Fair',
        notices: [{ title: 'Full' }],
      },
    ]);
  });

  test('keeps its journey while its times move and passed stops drop out', () => {
    const { id } = planned.withLive(relief('A 08:10, M 08:20, B 08:30')).first('A', 'B', '08:05');
    const messages: [string, object][] = [
      ['08:09', relief('A 08:12, M 08:22, B 08:32')],
      ['08:15', relief('M 08:23, B 08:33')],
      ['08:25', relief('B 08:35')],
    ];
    const readAfter = (count: number) => inWords(after(...messages.slice(0, count)).read(id));

    expect([1, 2, 3].map(readAfter)).toEqual([
      'A 08:12 7 B 08:32',
      'A 08:12 7 B 08:33',
      'A 08:12 7 B 08:35',
    ]);
    expect(() => planned.read(id)).toThrow('search again');
  });

  test('keeps its journey for hours after it has ended and left the feed', () => {
    const { id } = planned.withLive(relief()).first('A', 'C', '08:05');
    const readAt = (...clocks: string[]) =>
      after(['08:00', relief()], ...clocks.map((clock): [string] => [clock])).read(id);

    expect(inWords(readAt('08:31', '08:50'))).toBe('A 08:10 7 B 08:30, B 08:45 train C 09:00');
    expect(() => readAt('08:31', '15:00')).toThrow('search again');
    expect(() => readAt('08:05', '08:50')).toThrow('search again');
  });

  test('leaves alone the run that had its trip id before', () => {
    const { id } = planned.withLive(relief()).first('A', 'C', '08:05');
    const next = relief('A 08:50, B 09:10');
    const { read, today } = after(['08:00', relief()], ['08:35', next], ['08:36', next]);

    expect(inWords(read(id))).toBe('A 08:10 7 B 08:30, B 08:45 train C 09:00');
    expect(today('A', 'B', '08:36')[0]).toBe('A 08:50 7 B 09:10');
  });

  test('that is called off stays struck through', () => {
    const { today } = after(
      ['08:00', relief()],
      ['08:01', cancelled('relief')],
      ['08:02', cancelled('relief')],
    );
    expect(today('A', 'B', '08:05')[0]).toBe('cancelled: A 08:10 7 B 08:30');
  });

  test.each([
    ['has one stop', relief('A 08:10')],
    ['has one known stop', relief('A 08:10, Abroad 08:30')],
    ['has no times', update({ scheduleRelationship: NEW }, [{ stopId: 'A' }, { stopId: 'B' }])],
    ['runs backwards', relief('A 08:30, B 08:10')],
    ['counts in milliseconds', inMilliseconds({ scheduleRelationship: NEW })],
    [
      'replaces a run in milliseconds',
      inMilliseconds({ tripId: 'early', scheduleRelationship: REPLACEMENT }),
    ],
    ['copies nothing', update({ tripId: 'unknown', scheduleRelationship: DUPLICATED })],
    ['copies to no time', duplicate({ tripId: 'copy' })],
    ['replaces a run by nothing', update({ tripId: 'early', scheduleRelationship: REPLACEMENT })],
  ])('that %s is skipped and counted, and harms nothing else', (_, entity) => {
    const entities = [entity, delayed('late', 120)];

    expect(feedAt(SENT_AT, timetable, ...entities)).toMatchObject({
      skippedUpdates: 1,
      matchedShare: 0.5,
    });
    expect(boardAt('A', ...entities)).toEqual(['08:00 7', '10:02 7']);
  });
});

describe('a duplicate', () => {
  const copy = { tripId: 'copy', startDate: '20270310', startTime: '09:00:00' };

  test('is its original at another time, and leaves that alone', () => {
    expect(boardAt('M', duplicate(copy, 120))).toEqual(['08:10 7', '09:12 7', '10:10 7']);
    expect(planned.withLive(duplicate(copy)).first('A', 'B', '08:30').legs).toMatchObject([
      { tripId: 'test:copy', direction: 'Town', plannedArr: instantAt('09:20'), liveArr: null },
    ]);
  });

  test('needs no date', () => {
    expect(boardAt('A', duplicate({ startTime: '09:00:00' }))).toContain('09:00 7');
  });

  test('may be sent as ADDED, and counts once when sent in both forms', () => {
    const old = update({ ...copy, tripId: 'early', scheduleRelationship: ADDED });

    expect(boardAt('A', old)).toEqual(['08:00 7', '09:00 7', '10:00 7']);
    expect(boardAt('A', old, duplicate(copy))).toEqual(['08:00 7', '09:00 7', '10:00 7']);
  });
});

describe('a replacement', () => {
  const diverted = extra(REPLACEMENT, { tripId: 'early' }, 'A 08:05, B 08:30');

  test('suppresses its original, on its own day alone', () => {
    expect(boardAt('A', diverted)).toEqual(['08:05 7', '10:00 7']);
    expect(boardAt('M', diverted)).toEqual(['10:10 7']);
    expect(planned.withLive(diverted).today('M', 'B', '08:00', { date: '2027-03-11' })[0]).toBe(
      'M 08:10 7 B 08:20',
    );
  });

  test('takes over the journeys whose stops it serves, and the others read as cancelled', () => {
    const { read } = planned.withLive(diverted);

    expect(read(planned.first('A', 'B', '07:55').id).legs).toMatchObject([
      { plannedDep: instantAt('08:00'), liveDep: instantAt('08:05'), cancelled: false },
    ]);
    expect(read(planned.first('M', 'B', '07:55').id).cancelled).toBe(true);
  });
});

import { expect, test } from 'vitest';
import { regionOf } from '../../__tests__/support';
import { townOf } from '../../journeys/__tests__/support/town';
import { boardOf } from './boards';
import { callsAt, cancelled, delayed, liveOf, REPLACEMENT, SKIPPED, update } from './messages';

const region = regionOf(
  'first block_id=1: A 08:00, B 08:20',
  'second block_id=1: B 08:22, M 08:40, C 08:50',
  'third block_id=1: C 09:05, M 09:15, B 09:30',
);
const boardAt = (stop: string, ...entities) =>
  boardOf(region.timetable, liveOf(region.timetable, ...entities), stop);
const LATE = delayed('first', 20 * 60);

test('a late vehicle stays late on its next runs, less each layover', () => {
  expect(boardAt('M', LATE)).toEqual(['08:58 second', '09:18 third']);
  expect(boardAt('M', delayed('first', 120))).toEqual(['08:40 second', '09:15 third']);
});

test('a replacement goes on as its original would have', () => {
  const diverted = update(
    { tripId: 'first', scheduleRelationship: REPLACEMENT },
    callsAt('A 08:00, B 08:30'),
  );
  expect(townOf(region).withLive(diverted).today('A', 'C', '07:55')).toEqual([
    'A 08:00 first B 08:30, seated B 08:30 second C 08:58',
  ]);
});

test.each([
  ['nothing', []],
  ['a skipped stop', [update('second', [{ stopId: 'M', scheduleRelationship: SKIPPED }])]],
  [
    'a start half a minute too soon',
    [update('second', [{ stopId: 'M', arrival: { delay: 1080 } }], 1050)],
  ],
  ['a time further on', [update('second', [{ stopId: 'C', arrival: { delay: 1080 } }])]],
])('a seated rider cannot miss the next run when the feed gives %s for it', (_, entities) => {
  expect(
    townOf(region)
      .withLive(LATE, ...entities)
      .today('A', 'C', '07:55'),
  ).toEqual(['A 08:20 first B 08:40, seated B 08:40 second C 09:08']);
});

test.each([
  ['has the next run on time', [LATE, delayed('second', 0)]],
  ['has it on time further on', [LATE, update('second', [{ stopId: 'M', arrival: { delay: 0 } }])]],
  ['cancels the first run', [cancelled('first')]],
  [
    'turns the first run short',
    [update('first', [{ stopId: 'B', scheduleRelationship: SKIPPED }], 1200)],
  ],
])('no delay is handed on when the feed %s', (_, entities) => {
  expect(boardAt('B', ...entities)).toEqual(['08:22 second']);
});

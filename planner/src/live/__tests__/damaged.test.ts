import { boardSchema } from '@halto/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeLiveMessage, FeedIndex, LiveMessageError, readLiveFeed, buildSnapshot } from '..';
import { timetableOf } from '../../__tests__/support';
import { departureBoard } from '../../departures';
import { findUpdate, liveTimetable } from '../../timetable/layout';
import { plannedRun } from '../plannedRun';
import { alert, delayed, messageOf, SENT_AT, update, words } from './messages';

const timetable = timetableOf(
  'bus: A 08:00, B 08:10/08:12, P1 08:20, C 08:30',
  'loop: A 08:05, B 08:15, A 08:25, P2 24:35',
  'stop P1 parent_station=S platform_code=1',
  'stop P2 parent_station=S platform_code=2',
);
const index = new FeedIndex(timetable, 'test');
const now = new Date(SENT_AT * 1000);

const someOf = fields => fc.record(fields, { requiredKeys: [] });
const stopId = fc.constantFrom('A', 'B', 'C', 'P1', 'P2', 'S', 'unknown', '');
const delay = fc.oneof(fc.integer({ min: -1800, max: 3600 }), fc.integer());
const time = fc.oneof(
  delay.map(seconds => SENT_AT + seconds),
  fc.maxSafeInteger(),
);
const trip = fc.record(
  {
    tripId: fc.constantFrom('bus', 'loop', 'bus', 'loop', 'unknown', ''),
    routeId: fc.constantFrom('bus', 'unknown'),
    startDate: fc.constantFrom('20270310', '2027-03-09', '20271345', ''),
    startTime: fc.constantFrom('08:00:00', '32:00:00', 'soon'),
    scheduleRelationship: fc.nat(9),
  },
  { requiredKeys: ['tripId'] },
);
const stopUpdate = someOf({
  stopSequence: fc.nat(5),
  stopId,
  arrival: someOf({ time, delay }),
  departure: someOf({ time, delay }),
  scheduleRelationship: fc.nat(4),
  stopTimeProperties: someOf({ assignedStopId: stopId }),
});
const entity = someOf({
  tripUpdate: fc.record(
    { trip, stopTimeUpdate: fc.array(stopUpdate), delay },
    { requiredKeys: ['trip'] },
  ),
  alert: someOf({
    headerText: fc.string({ unit: 'binary' }).map(words),
    activePeriod: fc.array(someOf({ start: fc.maxSafeNat(), end: fc.maxSafeNat() })),
    informedEntity: fc.array(
      someOf({ stopId, trip, routeType: fc.nat(3), directionId: fc.nat(1) }),
    ),
  }),
});
const message = fc.array(entity).map(entities => messageOf(entities));

function expectUsable(bytes) {
  const live = buildSnapshot(timetable, [readLiveFeed(index, bytes, now)], now);
  const { overlay } = live;
  const groupsOf = stops => [...stops].map(stop => timetable.stops[stop].group);

  overlay.run.forEach((run, row) => {
    const [first, end] = overlay.firstCall.subarray(row);
    const times = [...overlay.timings.subarray(2 * first, 2 * end)];
    const planned = plannedRun(liveTimetable(timetable, overlay), { run, day: overlay.day[row] });

    expect(findUpdate(overlay, run, overlay.day[row])).toBe(row);
    expect(times).toEqual(times.toSorted((a, b) => a - b));
    expect(groupsOf(overlay.stop.subarray(first, end))).toEqual(groupsOf(planned.stops));
  });
  boardSchema.parse(departureBoard(timetable, 'test:B', now, { now, live }));
}

test('any message gives rising times, platforms of the right stations and a valid board', () => {
  fc.assert(fc.property(message, expectUsable), { numRuns: 300 });
});

test('a damaged message is refused with a sentence, or is as usable as any other', () => {
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 });

  fc.assert(
    fc.property(message, damage, fc.nat(3), (whole, changes, cut) => {
      const bytes = Uint8Array.from(whole.subarray(0, whole.length - cut));
      for (const [place, value] of changes) bytes[place % bytes.length] = value;

      try {
        expectUsable(bytes);
      } catch (error) {
        if (!(error instanceof LiveMessageError)) throw error;
      }
    }),
    { numRuns: 300 },
  );
});

test('an entity that is broken or oversized counts as unmatched and spares the others', () => {
  const withoutId = Buffer.from([0x12, 0x00]);
  const oversized = update('loop', [{ stopSequence: 1, stopId: 'x'.repeat(2 ** 20) }]);
  const bytes = Buffer.concat([withoutId, messageOf([oversized, delayed('bus', 60)])]);

  expect(readLiveFeed(index, bytes, now).matchedShare).toBe(1 / 3);
});

test('a message with absurdly many parts is refused', () => {
  const manyEntities = Buffer.concat([messageOf([]), Buffer.alloc(2 * 200_001, '1200', 'hex')]);
  const manyScopes = messageOf([alert('Strike', Array(100_001).fill({ routeType: 3 }))]);

  expect(() => readLiveFeed(index, manyEntities, now)).toThrow('more than 200000 entities');
  expect(() => readLiveFeed(index, manyScopes, now)).toThrow('more than 100000 alerts');
});

test('a differential message is refused, since it would be mistaken for the whole', () => {
  expect(() => decodeLiveMessage(messageOf([], { incrementality: 1 }))).toThrow(/DIFFERENTIAL/);
});

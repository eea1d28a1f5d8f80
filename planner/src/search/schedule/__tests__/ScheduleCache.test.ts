import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantAt, regionOf, TEST_DATE, timeAt, timetableOf } from '../../../__tests__/support';
import {
  feedLinesOf,
  liveEntitiesOf,
  randomTown,
} from '../../../journeys/__tests__/support/randomTown';
import { townOf } from '../../../journeys/__tests__/support/town';
import { createSnapshotOpener, shareSnapshot, WeekAhead } from '../../../live';
import { alert, delayed, liveOf, noService } from '../../../live/__tests__/messages';
import { dayOfDate } from '../../../timetable/layout';
import { BACKWARD, FORWARD, Router } from '../..';

const DAY = dayOfDate(TEST_DATE);
const now = new Date(instantAt('08:00'));

test('a schedule that follows message after message is the one that the last would give alone', () => {
  const messages = fc.array(fc.infiniteStream(fc.nat(3)), { minLength: 3, maxLength: 5 });

  const property = fc.property(randomTown, messages, (town, draws) => {
    const timetable = timetableOf(...feedLinesOf(town));
    const following = new Router(timetable).schedules;

    for (const draw of draws) {
      const entities = liveEntitiesOf(town).filter(() => draw.next().value > 0);
      const { overlay } = liveOf(timetable, ...entities);
      const direction = draw.next().value > 0 ? FORWARD : BACKWARD;
      const day = DAY + (draw.next().value % 2);

      expect(following.scheduleFor(overlay, day, direction)).toEqual(
        new Router(timetable).schedules.scheduleFor(overlay, day, direction),
      );
    }
  });
  fc.assert(property, { numRuns: 40 });
});

test('a message renews the days that it changes, and no others', () => {
  const timetable = timetableOf('bus: A 08:00, B 08:10');
  const week = new WeekAhead(timetable);
  let before = week.addTo(liveOf(timetable), now).schedules;

  function renewedBy(...entities) {
    const { schedules } = week.addTo(liveOf(timetable, ...entities), now);
    const renewed = schedules.filter(schedule => !before.includes(schedule));
    before = schedules;
    return renewed.length;
  }
  const saturday = { start: timeAt('06:00', '2027-03-13'), end: timeAt('12:00', '2027-03-13') };

  // A day is in two spans, each searched in two directions.
  expect(renewedBy(delayed('bus', 60))).toBe(4);
  expect(renewedBy(delayed('bus', 60), alert('Works', [{ routeId: 'bus' }]))).toBe(0);
  expect(renewedBy(delayed('bus', 60), noService([{ routeId: 'bus' }], saturday))).toBe(4);
  expect(renewedBy(delayed('bus', 60), noService([{ routeId: 'bus' }], saturday))).toBe(0);
});

test('another thread searches the very schedules that were shared with it', () => {
  const region = regionOf('bus: A 08:00, B 08:10');
  const { timetable } = region;
  const shared = shareSnapshot(
    new WeekAhead(timetable).addTo(liveOf(timetable, delayed('bus', 300)), now),
  );

  const open = createSnapshotOpener();
  const live = open(structuredClone(shared));
  const { schedules } = new Router(timetable);
  schedules.adopt(live.overlay, live.schedules);

  expect(open(structuredClone(shared)).overlay).toBe(live.overlay);
  expect(schedules.scheduleFor(live.overlay, DAY + 7, BACKWARD).timings.buffer).toBeInstanceOf(
    SharedArrayBuffer,
  );
  expect(townOf(region, live).today('A', 'B', '08:02')).toEqual(['A 08:05 bus B 08:15']);
});

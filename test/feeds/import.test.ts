import { metresBetween } from '@halto/contract';
import { expect, test } from 'vitest';
import { CallRule } from '../../planner/src/timetable/layout';
import { loadRealRegion, REGION_MORNINGS } from './realData';

test.each([
  ['rhein-neckar', 504_000, 'Europe/Berlin', { lat: 49.49, lon: 8.47 }],
  ['helsinki', 62_477, 'Europe/Helsinki', { lat: 60.17, lon: 24.94 }],
  ['bydgoszcz', 583_164, 'Europe/Warsaw', { lat: 53.12, lon: 18.01 }],
  ['new-york', 4_162_924, 'America/New_York', { lat: 40.7, lon: -73.97 }],
] as const)('%s imports with all its stop times', async (name, stopTimes, timeZone, town) => {
  const region = await loadRealRegion(`regions/${name}`);
  const day = REGION_MORNINGS[name].slice(0, 10);

  expect(region.feeds.reduce((sum, feed) => sum + feed.stopTimes, 0)).toBe(stopTimes);
  expect(region.timeZone).toBe(timeZone);
  expect(region.firstDay <= day && day <= region.lastDay).toBe(true);
  expect(metresBetween(region.centre, town)).toBeLessThan(5000);
});

test('rides to book by phone are kept, and time windows are skipped and counted', async () => {
  const { feeds, timetable } = await loadRealRegion('samples/on-demand');

  expect(timetable.patterns.rules.some(rules => rules & CallRule.bookToBoard)).toBe(true);
  expect(feeds[0].skipped[0]).toMatchObject({
    file: 'stop_times.txt',
    reason: 'the row has a time window and no times',
    count: 2778,
  });
});

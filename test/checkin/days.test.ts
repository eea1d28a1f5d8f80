import {
  buildSnapshot,
  dayFare,
  FeedIndex,
  NO_LIVE_DATA,
  readLiveFeed,
  type LoadedRegion,
} from '@halto/planner';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { priceDay, totalFare } from '../../server/src/features/checkin/dayPrices';
import { createStopDirectory, type StopDirectory } from '../../server/src/features/checkin/stops';
import type { TripRow } from '../../server/src/features/checkin/tables';
import { afterCheckOut } from '../../server/src/features/checkin/transitions';
import { delayed, messageOf } from '../../planner/src/live/__tests__/messages';
import { chance } from '../../dev/demo-region/random';
import { startTestServer, type TestServer } from '../server/testServer';
import { detect } from './phone';
import { randomOuting } from './randomOuting';
import { seededRandom } from './receiver';

const DAYS = 1000;
const MORNING = Date.parse('2027-01-05T06:30:00+01:00') / 1000;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function liveTimes({ timetable }: LoadedRegion, delays: Record<string, number>, time: number) {
  const now = new Date(time * 1000);
  const feeds = Object.entries(delays).map(([id, seconds]) => {
    const [feed, tripId] = id.split(/:(.*)/);
    const message = messageOf([delayed(tripId, seconds)], { timestamp: time });
    return readLiveFeed(new FeedIndex(timetable, feed), message, now);
  });
  return buildSnapshot(timetable, feeds, now);
}

/** One rider's day, through the app's detection and the server's matching. Half have live times. */
function playDay(region: LoadedRegion, stops: StopDirectory, morning: number, seed: string) {
  const random = seededRandom(Math.floor(chance(seed) * 2 ** 32));
  const starts = [0, 9]
    .slice(0, random() < 0.5 ? 1 : 2)
    .map(hours => morning + Math.round((hours + 3 * random()) * 3600));
  const played = starts.map(start => randomOuting(region, stops, start, random));
  const hasLiveTimes = random() < 0.5;

  const trips = played.map(({ outing, delays }) => {
    const live = hasLiveTimes ? liveTimes(region, delays, outing.start) : NO_LIVE_DATA;
    const matching = { region, stops, realtime: { snapshot: () => live } };
    const { place } = stops.find(outing.from.id)!;
    const startAt = new Date(outing.start * 1000);
    const checkOut = detect(
      outing,
      { lastPlace: place, lastSeenAt: startAt.toISOString() },
      stops.list().stops,
      outing.start,
    );
    const trip: Partial<TripRow> = {
      status: 'active',
      startAt,
      startPlace: place,
      lastSeenAt: startAt,
      lastPlace: place,
      hops: [],
    };
    return afterCheckOut(trip as TripRow, checkOut, {
      ...matching,
      now: new Date(outing.now * 1000),
    });
  });

  return {
    seed,
    stories: played.map(({ story }, index) => `${story} (${trips[index].status})`),
    trueCents: dayFare(
      region.tariff!,
      played.flatMap(({ outing }) => outing.rides),
    ),
    chargedCents: totalFare(priceDay(region.tariff!, trips, [])),
  };
}

test('of 1,000 noisy days, none costs more than its true rides and 95% cost just that', () => {
  const { region } = server.app.services;
  const stops = createStopDirectory(region);

  const days = Array.from({ length: DAYS }, (_, day) =>
    playDay(region, stops, MORNING, `${process.env.SEED ?? 1} ${day}`),
  );

  expect(days.filter(day => day.chargedCents > day.trueCents)).toEqual([]);
  expect(days.filter(day => day.chargedCents === day.trueCents).length).toBeGreaterThanOrEqual(
    0.95 * DAYS,
  );
  expect(days.filter(day => day.trueCents > 0).length).toBeGreaterThan(0.8 * DAYS);
}, 300_000);

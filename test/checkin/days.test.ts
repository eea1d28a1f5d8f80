import { afterAll, beforeAll, expect, test } from 'vitest';
import { createStopDirectory } from '../../server/src/features/checkin/stops';
import { startTestServer, type TestServer } from '../server/testServer';
import { playDay } from './randomDay';

const DAYS = 1000;
const MORNING = Date.parse('2027-01-05T06:30:00+01:00') / 1000;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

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

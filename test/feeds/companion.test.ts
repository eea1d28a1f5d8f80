import { readFile } from 'node:fs/promises';
import { isRide } from '@halto/contract';
import { buildSnapshot, FeedIndex, JourneyPlanner, readLiveFeed } from '@halto/planner';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  arrivalOf,
  companion,
  departureOf,
  onwardQueryOf,
  refreshedJourney,
  rememberRegion,
  startsOf,
  travelling,
} from '../underWay/__tests__/companion';
import { dataPath, loadRealRegion } from './realData';

const CAPTURED = new Date('2023-11-08T01:05:40Z');
const STEP_MS = 5000;

describe('a journey on the Caltrain capture', () => {
  let planner;
  let conditionsAt;
  let journey;
  let train;

  beforeAll(async () => {
    const region = await loadRealRegion('samples/realtime-caltrain');
    const { timetable } = region;
    const bytes = await readFile(dataPath('samples/realtime-caltrain/trip-updates.pb'));
    const feed = readLiveFeed(new FeedIndex(timetable, 'caltrain'), bytes, CAPTURED);
    rememberRegion({ timeZone: timetable.timeZone, now: CAPTURED.toISOString() });

    planner = new JourneyPlanner(region);
    // No second message follows, so the feed falls silent during the journey.
    conditionsAt = now => ({
      now: new Date(now),
      live: buildSnapshot(timetable, [feed], new Date(now)),
      carStations: [],
    });

    const [from, to] = ['Millbrae', 'Mountain View'].map(
      name => timetable.stops.find(stop => stop.name.startsWith(name)).id,
    );
    const { id } = planner
      .plan({ from, to }, conditionsAt(CAPTURED))
      .journeys.find(({ transfers, liveAt }) => transfers === 0 && liveAt !== null);
    journey = planner.read(id, conditionsAt(CAPTURED));
    train = journey.legs.find(isRide);
  });

  function guideUntil(until: number, positionAt) {
    const guide = companion();
    const heard = [];
    let known = journey;
    let whereabouts;

    for (let step = 0, now = CAPTURED.getTime(); now <= until; step++, now += STEP_MS) {
      if (step % 6 === 0)
        known = refreshedJourney(known, planner.read(journey.id, conditionsAt(now)));
      const moment = guide(known, now, positionAt(now));
      heard.push(...moment.said.map(title => ({ title, now })));
      whereabouts = moment.whereabouts;
    }
    return { heard, whereabouts };
  }

  test.each([true, false])('is guided to its end by the live times, located: %s', isLocated => {
    const { heard } = guideUntil(
      arrivalOf(train) + 300_000,
      isLocated ? travelling(journey.legs) : () => null,
    );
    const cues = heard.filter(({ title }) => !title.startsWith('Walk'));

    expect(train.liveArr).not.toBe(train.plannedArr);
    expect(cues.map(({ title }) => title)).toEqual(
      [
        /^Take /,
        /^Ride .* for \d+ stops/,
        /^Get off at Mountain View.* in 2 min/,
        /^You have arrived/,
      ].map(words => expect.stringMatching(words)),
    );
    expect(arrivalOf(train) - cues[2].now).toBeGreaterThanOrEqual(120_000 - STEP_MS);
    expect(arrivalOf(train) - cues[2].now).toBeLessThan(180_000);
  });

  test('finds a way on from aboard the train', () => {
    const { whereabouts } = guideUntil(departureOf(train) + 240_000, travelling(journey.legs));
    const [start] = startsOf(whereabouts);
    const { journeys } = planner.onward(
      { id: journey.id, index: start.leg.index },
      onwardQueryOf(whereabouts, start),
      conditionsAt(whereabouts.now),
    );

    expect(start.kind).toBe('aboard');
    expect(journeys[0].legs[0].tripId).toBe(train.tripId);
  });

  test('asks a rider who stays on the platform whether they missed it', () => {
    const { heard } = guideUntil(arrivalOf(train), () => train.from);

    expect(heard.map(({ title }) => title)).toEqual([
      expect.stringMatching(/^Take /),
      expect.stringMatching(/^Missed it\?/),
    ]);
  });
});

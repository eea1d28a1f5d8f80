import {
  changesOf,
  expectedDeparture,
  isRide,
  shownTime,
  spareSeconds,
  type Journey,
} from '@halto/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { regionOf, timeAt } from '../../../__tests__/support';
import { parsePlaceId } from '../../../places/placeIds';
import { instantOf } from '../../../timetable/layout';
import { everyJourney } from '../../__tests__/support/bruteForce';
import { expectedRuns } from '../../__tests__/support/liveTown';
import { feedLinesOf, liveEntitiesOf, randomTown } from '../../__tests__/support/randomTown';
import { inWords, spot, townOf } from '../../__tests__/support/town';
import { riderOn } from './rider';

const TOWNS = Number(process.env.TOWNS ?? 40);
const MIDNIGHT = timeAt('00:00');
const ASKED = '23:00';

const randomOptions = fc.noBias(
  fc.record({
    from: fc.constantFrom('A1', spot(-100)),
    to: fc.constantFrom('D1', spot(60_500)),
    via: fc.constantFrom(undefined, undefined, 'B2', 'C1', spot(20_200, 50), spot(60_100, 100)),
    maxTransfers: fc.constantFrom(1, 2, 2, 3),
    modes: fc.constantFrom(['bus', 'rail', 'taxibus'], ['bus', 'rail', 'taxibus'], ['bus']),
    stepFree: fc.boolean(),
    walkSpeed: fc.constantFrom('slow', 'normal', 'fast'),
  }),
);
const randomProgress = fc.noBias(
  fc.record({ secondsAboard: fc.nat(900), lateSeconds: fc.constantFrom(0, 0, 0, -90, 200) }),
);

const secondsOf = (instant: string | Date) => new Date(instant).getTime() / 1000 - MIDNIGHT;
const ridesOf = ({ legs }: Journey) =>
  legs.filter(isRide).map(leg => `${leg.tripId!.split(':')[1]} ${leg.from.name} ${leg.to.name}`);

/** Plans by the timetable, and then lets delays and cancellations come in. */
function forEachPlan(check) {
  const property = fc.property(
    randomTown,
    randomOptions,
    randomProgress,
    (draft, options, progress) => {
      const { from, to, via, ...preferences } = options;
      const region = regionOf(...feedLinesOf(draft));
      const points = Object.fromEntries([
        ...[from, to, via ?? ''].map(id => [id, parsePlaceId(id)]),
        ...region.timetable.stops.map(stop => [stop.name, stop]),
      ]);
      const possible = (more = {}) =>
        everyJourney(draft, points, {
          ...options,
          isLive: true,
          bookableFrom: 23.5 * 3600,
          ...more,
        }).filter(journey => !journey.cancelled);
      fc.pre(possible({ isLive: false }).length > 0);

      const planned = townOf(region);
      const town = planned.withLive(...liveEntitiesOf(draft));
      for (const journey of planned.page(from, to, '22:00', { ...preferences, via, now: ASKED })
        .journeys)
        check({
          draft,
          town,
          journey: town.planner.read(journey.id, town.conditions(ASKED)),
          via,
          progress,
          possible,
        });
    },
  );
  fc.assert(property, { numRuns: TOWNS, endOnFailure: true });
}

function expectToWork(town, journey: Journey, ways, asked: string) {
  expect(
    ways.map(way => `${way.rides}`),
    asked,
  ).toContain(`${ridesOf(journey)}`);

  const read = town.read(journey.id);
  expect([ridesOf(read), read.arriveAt]).toEqual([ridesOf(journey), journey.arriveAt]);
}

function hasPassed(via: string, legs) {
  return legs
    .flatMap(({ from, intermediateStops = [], to, mode }) =>
      mode === 'walk' ? to.id : [from, ...intermediateStops, to].map(stop => stop.name),
    )
    .includes(via);
}

const boardsTwice = ({ rides }) =>
  new Set(rides.map(ride => ride.split(' ')[0])).size < rides.length;

test('every way on can be taken, and with "all" the first is as early as brute force allows', () => {
  const compared = { all: 0, untraded: 0 };

  forEachPlan(({ draft, town, journey, via, progress, possible }) => {
    const { secondsAboard, lateSeconds } = progress;

    for (const leg of journey.legs.filter(isRide)) {
      const isRidden = ({ id }) => leg.tripId.endsWith(`:${id}`);
      const run = expectedRuns(draft).find(isRidden);
      if (run.isCancelled) continue;

      const position = draft.runs
        .find(isRidden)
        .calls.findIndex(call => call.departure === secondsOf(leg.plannedDep));
      const now = secondsOf(expectedDeparture(leg)) + lateSeconds + secondsAboard;
      const getsOffAt = ({ calls }, exit) =>
        calls[exit].departure + lateSeconds < now
          ? Infinity
          : Math.max(now, calls[exit].arrival + Math.max(0, lateSeconds));
      const ways = possible({
        aboard: { run, position, getsOffAt },
        via: hasPassed(via, journey.legs.slice(0, leg.index)) ? undefined : via,
      });

      const query = { at: instantOf(MIDNIGHT + now), lateSeconds };
      const [byClock, chosen] = [true, false].map(
        all => riderOn(town, journey).waysOn(leg.index, ASKED, { ...query, all }).journeys,
      );
      for (const one of [...byClock, ...chosen])
        expectToWork(town, one, ways, `${inWords(journey)} from leg ${leg.index}`);

      const earliest = Math.min(...ways.map(way => way.end));
      if (ways.length === 0 || ways.some(way => way.end === earliest && boardsTwice(way))) continue;

      expect(secondsOf(shownTime(byClock[0].arriveAt, 'arrival'))).toBeLessThanOrEqual(earliest);
      compared.all++;
      if (chosen[0].arriveAt <= byClock[0].arriveAt) compared.untraded++;
    }
  });
  expect(compared.all).toBeGreaterThan(TOWNS / 2);
  expect(compared.untraded).toBeGreaterThan(0.8 * compared.all);
});

test('every other departure and every fallback can be taken', () => {
  let compared = 0;

  forEachPlan(({ town, journey, possible }) => {
    const ways = possible();

    for (const [index, leg] of journey.legs.filter(isRide).entries()) {
      const kept = ridesOf(journey).slice(0, index);
      if (journey.legs.slice(0, leg.index).some(before => before.cancelled)) break;
      if (!ways.some(({ rides }) => `${rides.slice(0, index)}` === `${kept}`)) break;

      for (const swap of riderOn(town, journey).swaps(leg.index, ASKED)) {
        expectToWork(town, swap, ways, `${inWords(journey)} from leg ${leg.index}`);
        expect(ridesOf(swap).slice(0, index)).toEqual(kept);
        compared++;
      }
      if (!leg.ifMissed) continue;

      // It may walk further than a planned transfer, since it leads over the stop that was missed.
      const { arriveAt, cancelled, legs } = town.read(leg.ifMissed.journeyId);
      const isLost = changesOf(legs).some(change => spareSeconds(change) < 0);
      expect([arriveAt, cancelled, isLost], inWords(journey)).toEqual([
        leg.ifMissed.arriveAt,
        false,
        false,
      ]);
    }
  });
  expect(compared).toBeGreaterThan(TOWNS);
});

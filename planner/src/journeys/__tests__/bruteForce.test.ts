import { isRide, shownTime, type Journey, type JourneyPage } from '@halto/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { regionOf, timeAt } from '../../__tests__/support';
import { parsePlaceId } from '../../places/placeIds';
import { instantOf } from '../../timetable/layout';
import { everyJourney, journeysToShow } from './support/bruteForce';
import { feedLinesOf, liveEntitiesOf, randomTown } from './support/randomTown';
import { spot, townOf } from './support/town';

const TOWNS = Number(process.env.TOWNS ?? 60);
const MIDNIGHT = timeAt('00:00');

const randomOptions = fc.noBias(
  fc.record({
    from: fc.constantFrom('A1', spot(-100)),
    to: fc.constantFrom('D1', spot(60_500)),
    via: fc.oneof(
      fc.constant(undefined),
      fc.constantFrom('B2', 'C1', spot(300, 100), spot(20_200, 50), spot(60_100, 100)),
    ),
    startsAt: fc.nat(),
    maxTransfers: fc.constantFrom(0, 1, 2, 2, 2, 3, 3),
    modes: fc.constantFrom(['bus', 'rail', 'taxibus'], ['bus', 'rail', 'taxibus'], ['bus']),
    stepFree: fc.boolean(),
    walkSpeed: fc.constantFrom('slow', 'normal', 'fast'),
  }),
);

const keyOf = ({ start, end, transfers, cancelled }) =>
  `${start / 60} to ${end / 60}, ${transfers} transfers${cancelled ? ', cancelled' : ''}`;
const wayOf = journey => `${keyOf(journey)}: ${journey.rides.join(', ')}`;
const boardsTwice = ({ rides }) =>
  new Set(rides.map(ride => ride.split(' ')[0])).size < rides.length;

/** Of a cancelled and a working journey with equal times, the search may meet either first. */
const isNotTied = (journey, _, all) =>
  !journey.cancelled ||
  !all.some(
    ({ cancelled, start, end }) => !cancelled && start === journey.start && end === journey.end,
  );

function outline({ departAt, arriveAt, transfers, cancelled, legs }: Journey) {
  return {
    start: shownTime(departAt, 'departure').getTime() / 1000 - MIDNIGHT,
    end: shownTime(arriveAt, 'arrival').getTime() / 1000 - MIDNIGHT,
    transfers,
    cancelled,
    rides: legs
      .filter(isRide)
      .map(leg => `${leg.tripId!.split(':')[1]} ${leg.from.name} ${leg.to.name}`),
  };
}

const MODES = [
  { arriveBy: false, isLive: false },
  { arriveBy: true, isLive: false },
  { arriveBy: false, isLive: true },
  { arriveBy: true, isLive: true },
];

function ask(draft, { from, to, startsAt, ...options }, { arriveBy, isLive }, all: boolean) {
  // In a village with no service, the planner would look further for a stop.
  fc.pre(
    ['A', 'B', 'D'].every(village =>
      draft.runs.some(run => run.calls.some(call => call.stop[0] === village)),
    ),
  );

  const region = regionOf(...feedLinesOf(draft));
  const points = Object.fromEntries([
    ...[from, to, options.via ?? ''].map(id => [id, parsePlaceId(id)]),
    ...region.timetable.stops.map(stop => [stop.name, stop]),
  ]);
  const possible = everyJourney(draft, points, {
    ...options,
    from,
    to,
    isLive,
    bookableFrom: 23.5 * 3600,
  });
  const best = journeysToShow(possible, arriveBy);
  fc.pre(!best.some(boardsTwice));

  const town = townOf(region).withLive(...(isLive ? liveEntitiesOf(draft) : []));
  const { start, end } = best[startsAt % best.length] ?? { start: 0, end: 36 * 3600 };
  const at = instantOf(MIDNIGHT + (arriveBy ? end : start));
  const query = { ...options, at, arriveBy, all, now: '23:00' };

  return {
    possible,
    best,
    pages: town.allPages(from, to, '00:00', query),
    pageAt: (cursor: string) => town.page(from, to, '00:00', { ...query, cursor }),
  };
}

test.each(MODES)('with "all", the pages joined are what brute force finds best: %o', mode => {
  let journeysCompared = 0;

  const property = fc.property(randomTown, randomOptions, (draft, options) => {
    const { best, pages } = ask(draft, options, mode, true);
    const offered = pages.flatMap(page => page.journeys.map(outline)).filter(isNotTied);

    expect(offered.map(keyOf).sort()).toEqual([...new Set(best.map(keyOf))].sort());
    expect(best.map(wayOf)).toEqual(expect.arrayContaining(offered.map(wayOf)));
    journeysCompared += offered.length;
  });

  fc.assert(property, { numRuns: TOWNS });
  expect(journeysCompared).toBeGreaterThan(TOWNS);
});

test.each(MODES)('chosen pages hold real journeys, and join with no repeat or gap: %o', mode => {
  let pagesCompared = 0;

  const property = fc.property(randomTown, randomOptions, (draft, options) => {
    const { possible, best, pages, pageAt } = ask(draft, options, mode, false);
    const keysOf = (...some: JourneyPage[]) =>
      some.flatMap(page => page.journeys.map(outline).map(keyOf)).sort();
    const offered = pages.flatMap(page => page.journeys.map(outline).map(wayOf));
    const real = new Set(possible.map(wayOf));

    expect(new Set(offered).size).toBe(offered.length);
    expect(offered.filter(way => !real.has(way))).toEqual([]);
    expect(offered.length > 0).toBe(best.length > 0);

    // From either end, the same list is cut in other places.
    for (const [end, side] of [
      [0, 'later'],
      [-1, 'earlier'],
    ] as const) {
      const again = pages.filter(page => page.journeys.length > 0).splice(end, 1);
      for (let cursor = again.at(0)?.[side]; cursor; cursor = again.at(-1)![side]) {
        again.push(pageAt(cursor));
      }
      expect(keysOf(...again)).toEqual(keysOf(...pages));
      pagesCompared += again.length;
    }
  });

  fc.assert(property, { numRuns: TOWNS });
  expect(pagesCompared).toBeGreaterThan(2 * TOWNS);
});

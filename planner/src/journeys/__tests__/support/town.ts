import {
  expectedArrival,
  expectedDeparture,
  isRide,
  journeyPageSchema,
  journeySchema,
  pointId,
  type Journey,
  type JourneyQuery,
} from '@halto/contract';
import { clockOf, instantAt, pointAt, regionOf, TEST_FEED } from '../../../__tests__/support';
import { NO_LIVE_DATA } from '../../../live';
import { liveOf } from '../../../live/__tests__/messages';
import { JourneyPlanner } from '../..';

export type QueryOptions = Partial<JourneyQuery> & { date?: string; now?: string };

/** The id of the map point `x` metres east and `y` metres north of the town's middle. */
export function spot(x: number, y = 0) {
  return pointId(pointAt(x, y));
}

/** A planner on the lines of `feedFiles`. */
export function town(...lines: string[]) {
  return townOf(regionOf(...lines));
}

export function townOf(region, live = NO_LIVE_DATA) {
  const planner = new JourneyPlanner(region);
  const conditions = (now = '00:00') => ({ now: new Date(instantAt(now)), live, carStations: [] });
  const idOf = (place: string) => (/[,:]/.test(place) ? place : `${TEST_FEED}:${place}`);

  function page(
    from: string,
    to: string,
    clock: string,
    { date, now, via, ...options }: QueryOptions = {},
  ) {
    const query = {
      from: idOf(from),
      to: idOf(to),
      via: via && idOf(via),
      at: instantAt(clock, date),
      ...options,
    };
    return journeyPageSchema.parse(planner.plan(query, conditions(now)));
  }

  /** The first page with all its earlier and later ones. */
  function allPages(from: string, to: string, clock: string, options: QueryOptions = {}) {
    const first = page(from, to, clock, options);
    const pages = [first];

    for (let cursor = first.earlier; cursor; cursor = pages[0].earlier) {
      pages.unshift(page(from, to, clock, { ...options, cursor }));
    }
    for (let cursor = first.later; cursor; cursor = pages.at(-1)!.later) {
      pages.push(page(from, to, clock, { ...options, cursor }));
    }
    return pages;
  }

  return {
    planner,
    conditions,
    page,
    allPages,
    plan: (...query: Parameters<typeof page>) => page(...query).journeys.map(inWords),
    /** The journeys of the page that leave within 12 h of the time asked for. */
    today: (...query: Parameters<typeof page>) => {
      const asked = Date.parse(instantAt(query[2], query[3]?.date));
      const isNear = (journey: Journey) =>
        Math.abs(Date.parse(journey.departAt) - asked) < 12 * 3_600_000;
      return page(...query)
        .journeys.filter(isNear)
        .map(inWords);
    },
    first: (...query: Parameters<typeof page>) => page(...query).journeys[0],
    read: (id: string) => journeySchema.parse(planner.read(id, conditions())),
    withLive: (...entities) => townOf(region, liveOf(region.timetable, ...entities)),
  };
}

/** Such as `walk 130 m, A 08:00 express B 08:20`, by live times where there are some. */
export function inWords(journey: Journey) {
  const legs = journey.legs.map(leg => {
    if (!isRide(leg)) return `${leg.mode} ${Math.round(leg.distanceMetres! / 10) * 10} m`;

    const [leaves, arrives] = [expectedDeparture(leg), expectedArrival(leg)].map(clockOf);
    return `${leg.staySeated ? 'seated ' : ''}${leg.from.name} ${leaves} ${leg.line} ${leg.to.name} ${arrives}`;
  });
  return `${journey.cancelled ? 'cancelled: ' : ''}${legs.join(', ')}`;
}

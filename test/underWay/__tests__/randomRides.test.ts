import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  changesOf,
  isRide,
  metresBetween,
  METRES_PER_DEGREE_NORTH,
  metresPerDegreeEast,
  pointId,
  spareSeconds,
  type Journey,
  type Point,
} from '@halto/contract';
import { buildSnapshot, FeedIndex, JourneyPlanner, loadRegion, readLiveFeed } from '@halto/planner';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeDemoRegion } from '../../../dev/demo-region';
import { DEMO_FEED_ID } from '../../../dev/demo-region/landmarks';
import { cancelled, messageOf, update } from '../../../planner/src/live/__tests__/messages';
import {
  arrivalOf,
  companion,
  departureOf,
  onwardQueryOf,
  startsOf,
  trailFrom,
  travelling,
} from './companion';

const MINUTE = 60_000;
const STEP_MS = 5000;
const MORNING = Date.parse('2027-01-08T07:00:00+01:00');
/** So close to getting on or off, no phone can tell which side of the door the rider is. */
const AT_THE_DOOR_MS = MINUTE;

let dir;
let region;
let planner;
let feedIndex;
const everHeard = new Set<string>();

beforeAll(async () => {
  dir = await mkdtemp(join(tmpdir(), 'halto-rides-'));
  await writeDemoRegion(join(dir, 'region'), new Date(MORNING));
  region = await loadRegion(join(dir, 'region'), { cacheDir: join(dir, 'cache') });
  planner = new JourneyPlanner(region);
  feedIndex = new FeedIndex(region.timetable, DEMO_FEED_ID);
});
afterAll(() => rm(dir, { recursive: true }));

const metres = (most: number) =>
  fc.tuple(...[0, 1].map(() => fc.integer({ min: -most, max: most })));
const doorstep = fc.record({ stop: fc.nat(10_000), offset: metres(250) });

/** What befalls a ride. A delay `grows` by so many minutes once the rider has been warned. */
const fate = fc.record({
  event: fc.constantFrom('none', 'none', 'none', 'none', 'cancelled', 'missed'),
  minutesLate: fc.oneof(fc.constant(0), fc.nat(9)),
  grows: fc.oneof(fc.constant(0), fc.nat(8)),
  isInFeed: fc.constantFrom(true, true, false),
});

const anyDay = fc.noBias(
  fc.record({
    from: doorstep,
    to: doorstep,
    minute: fc.nat(600),
    fates: fc.array(fate, { minLength: 4, maxLength: 4 }),
    sky: fc.constantFrom('open', 'open', 'tunnels', 'denied'),
    noise: fc.array(metres(30), { minLength: 23, maxLength: 23 }),
    asksAtPercent: fc.nat(100),
  }),
);

function moved({ lat, lon }: Point, [east, north]: number[]): Point {
  return { lat: lat + north / METRES_PER_DEGREE_NORTH, lon: lon + east / metresPerDegreeEast(lat) };
}

const idInFeed = (id: string) => id.slice(DEMO_FEED_ID.length + 1);

function conditionsAt(now: number, entities: object[] = []) {
  const bytes = messageOf(entities, { timestamp: Math.floor(now / 1000) });
  const feed = readLiveFeed(feedIndex, bytes, new Date(now));
  return {
    now: new Date(now),
    live: buildSnapshot(region.timetable, [feed], new Date(now)),
    carStations: [],
  };
}

/** The planned journey's rides meet their fates. Without a position, only a feed can tell of them. */
function worldOf(planned: Journey, { fates, sky }) {
  const isLocated = sky === 'open';
  const rides = planned.legs.filter(isRide).map((ride, index) => {
    const { event, minutesLate, grows, isInFeed } = fates[index % fates.length];
    return {
      ride,
      minutesLate,
      grows,
      isInFeed: isInFeed || !isLocated || event === 'cancelled',
      event: event === 'missed' && !isLocated ? 'none' : event,
      growsAt: arrivalOf(ride) + (minutesLate - 1) * MINUTE,
    };
  });

  function entityOf({ ride, event, minutesLate, grows, growsAt }, now: number) {
    if (event === 'cancelled') return cancelled(idInFeed(ride.tripId));
    const later = {
      stopId: idInFeed(ride.to.id),
      arrival: { delay: (minutesLate + grows) * 60 },
    };
    return update(idInFeed(ride.tripId), now >= growsAt ? [later] : [], minutesLate * 60);
  }

  const news = (now: number) => rides.filter(one => one.isInFeed).map(one => entityOf(one, now));
  const answers = new Map<string, Journey>();

  return {
    missed: rides.filter(({ event }) => event === 'missed').map(({ ride }) => ride.tripId),
    truth: (now: number) =>
      conditionsAt(
        now,
        rides.map(one => entityOf(one, Infinity)),
      ),
    feed: (now: number) => conditionsAt(now, news(now)),

    /** What the server says of a journey. It is worked out again only when there is news. */
    read(id: string, now: number) {
      const key = JSON.stringify([id, news(now)]);
      if (!answers.has(key)) answers.set(key, planner.read(id, conditionsAt(now, news(now))));
      return { ...answers.get(key), fetchedAt: new Date(now).toISOString() };
    },
  };
}

/** The legs that the rider really travels: up to the first ride that they do not get on. */
function legsTravelled({ legs }: Journey, missed: string[]) {
  const gone = changesOf(legs)
    .filter(change => spareSeconds(change) < 0)
    .map(({ onto }) => onto);
  const end = legs.find(leg => leg.cancelled || gone.includes(leg) || missed.includes(leg.tripId));
  return { legs: legs.slice(0, end?.index), end };
}

/** Rides a journey with the companion, and checks the warning of each alighting on the way. */
function ride(id: string, world, { sky, noise }, { from, until, trail, missed = [] }) {
  const { legs, end } = legsTravelled(planner.read(id, world.truth(from)), missed);
  const spotAt = legs.length > 0 ? travelling(legs) : () => end.from;
  const guide = companion(trail);
  const heard = [];
  let known;
  let whereabouts;

  for (let step = 0, now = from; now <= until; step++, now += STEP_MS) {
    if (step % 6 === 0) known = world.read(id, now);
    const isLocated = sky === 'open' || (sky === 'tunnels' && step % 70 < 30);
    const moment = guide(
      known,
      now,
      isLocated ? moved(spotAt(now), noise[step % noise.length]) : null,
    );
    heard.push(...moment.said.map(title => ({ title, now })));
    whereabouts = moment.whereabouts;
  }

  for (const leg of legs.filter(
    one => isRide(one) && arrivalOf(one) > from && arrivalOf(one) < until - STEP_MS,
  )) {
    const warning = heard.findLast(
      ({ title, now }) =>
        title.startsWith(`Get off at ${leg.to.name} `) && now <= arrivalOf(leg) + STEP_MS,
    );
    expect(arrivalOf(leg) - warning?.now, `notice of ${leg.to.name}`).toBeLessThan(6 * MINUTE);
  }
  for (const { title, now } of heard) {
    const last = legs.findLast(
      leg => isRide(leg) && title.startsWith(`Get off at ${leg.to.name} `),
    );
    if (last)
      expect(now, `${title}, after getting off`).toBeLessThan(arrivalOf(last) + AT_THE_DOOR_MS);
    everHeard.add(title);
  }
  return { whereabouts, rides: legs.filter(isRide), spot: spotAt(whereabouts.now) };
}

test('wherever a journey breaks, the way on can be taken, and each alighting has its warning', () => {
  const property = fc.property(anyDay, day => {
    const { stops } = region.timetable;
    const [from, to] = [day.from, day.to].map(({ stop, offset }) =>
      pointId(moved(stops[stop % stops.length], offset)),
    );
    const query = { from, to, modes: ['walk', 'bus', 'rail'] };
    const [planned] = planner.plan(query, conditionsAt(MORNING + day.minute * MINUTE)).journeys;
    fc.pre(planned !== undefined && !planned.legs.some(leg => leg.staySeated));

    const world = worldOf(planned, day);
    const begins = Date.parse(planned.departAt) - 3 * MINUTE;
    const asks = begins + ((Date.parse(planned.arriveAt) - begins) * day.asksAtPercent) / 100;
    const { whereabouts, rides, spot } = ride(planned.id, world, day, {
      from: begins,
      until: asks,
      missed: world.missed,
    });
    const { now } = whereabouts;
    if (!whereabouts.ride) return;

    const vehicle = rides.find(leg => departureOf(leg) <= now && now < arrivalOf(leg));
    const isAtTheDoor = rides.some(
      leg =>
        [departureOf(leg), arrivalOf(leg)].some(time => Math.abs(time - now) <= AT_THE_DOOR_MS) ||
        (leg === vehicle && [leg.from, leg.to].some(stop => metresBetween(stop, spot) < 300)),
    );
    const starts = startsOf(whereabouts).slice(0, isAtTheDoor ? undefined : 1);
    const start = starts.find(
      ({ kind, leg }) => (kind === 'aboard' ? leg.tripId : undefined) === vehicle?.tripId,
    );
    expect(start, 'a start where the rider is').toBeDefined();

    const leg = { id: planned.id, index: start.leg.index };
    const [way] = planner.onward(leg, onwardQueryOf(whereabouts, start), world.feed(now)).journeys;
    const real = planner.read(way.id, world.truth(now));
    const first = real.legs.find(isRide);
    expect(real.cancelled).toBe(false);

    if (vehicle) {
      expect(first.tripId).toBe(vehicle.tripId);
      expect(arrivalOf(first), 'a stop still ahead').toBeGreaterThan(now - AT_THE_DOOR_MS);
    } else if (first) {
      const hurryMs = (Math.max(0, metresBetween(spot, first.from) - 100) / 2) * 1000;
      expect(departureOf(first), 'time to reach the stop').toBeGreaterThanOrEqual(now + hurryMs);
    }

    const until = Date.parse(real.arriveAt) + MINUTE;
    ride(way.id, world, day, { from: now, until, trail: trailFrom(whereabouts, start) });
  });

  fc.assert(property, { numRuns: Number(process.env.RUNS ?? 30), endOnFailure: true });

  const troubles = [/is cancelled/, /^Stay on/, /^Missed it/];
  expect([...everHeard], 'the days held every kind of trouble').toEqual(
    expect.arrayContaining(troubles.map(words => expect.stringMatching(words))),
  );
}, 300_000);

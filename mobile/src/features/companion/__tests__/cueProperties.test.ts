import {
  expectedArrival,
  expectedDeparture,
  isRide,
  type Journey,
  type Leg,
} from '@halto/contract';
import fc from 'fast-check';
import { at, journeyOf, lines, region, ride, stops, walk } from '../../../../../test/fixtures';
import { delayed } from '../../../../../test/fixtures/guidedJourneys';
import '../../../../../test/seedProperties';
import { rememberRegion } from '../../../store/region';
import { NO_TRAIL, whereaboutsOf } from '../../../whereabouts';
import { cuesOf } from '../utils/cues';

const STEP_MS = 10_000;
const MINUTE = 60_000;

const hops = fc.array(
  fc.record({ walks: fc.nat(3), waits: fc.nat(4), rides: fc.nat(6), seated: fc.boolean() }),
  { minLength: 1, maxLength: 4 },
);

/** Legs of any length down to none, due north, so that each place is passed once. */
const anyJourney = fc.tuple(hops, fc.nat(3)).map(([chain, lastWalk]) => {
  const legs: Leg[] = [];
  let place = { ...stops.marktplatz, name: 'Stop 0' };
  let minute = 0;

  function travel(minutes: number, metres: number) {
    const end = () => [place, `08:${String(minute).padStart(2, '0')}`] as [typeof place, string];
    const from = end();
    place = { ...place, name: `Stop ${legs.length + 1}`, lat: place.lat + metres / 111_200 };
    minute += minutes;
    return [from, end()] as const;
  }

  function addWalk(minutes: number) {
    const leg = walk(...travel(minutes, minutes * 60));
    leg.steps![1].lat = (leg.from.lat + leg.to.lat) / 2;
    legs.push(leg);
  }

  chain.forEach(({ walks, waits, rides, seated }, index) => {
    const staySeated = seated && index > 0;
    if (walks > 0 && !staySeated) addWalk(walks);
    minute += waits;
    legs.push(ride(lines.bus4, ...travel(rides, 100 + rides * 400), { staySeated }));
  });
  if (lastWalk > 0) addWalk(lastWalk);
  return journeyOf('any', legs);
});

function positionOn({ legs }: Journey, now: number) {
  const leg = legs.findLast(one => Date.parse(expectedDeparture(one)) <= now) ?? legs[0];
  const [leaves, arrives] = [expectedDeparture(leg), expectedArrival(leg)].map(Date.parse);
  const share = now >= arrives ? 1 : Math.max(0, (now - leaves) / (arrives - leaves));
  return { lat: leg.from.lat + share * (leg.to.lat - leg.from.lat), lon: leg.from.lon };
}

/** Everything that a rider hears from before the start until after the end. */
function travelThrough(
  journey: Journey,
  isLocated: boolean,
  knownAt: (step: number) => Journey = () => journey,
) {
  const heard: { id: string; title: string; now: number }[] = [];
  const end = Date.parse(journey.arriveAt) + 3 * MINUTE;
  let [trail, given] = [NO_TRAIL, [] as string[]];

  for (let step = 0, now = Date.parse(at('07:58')); now < end; step++, now += STEP_MS) {
    const position = isLocated ? positionOn(journey, now) : null;
    const known = { ...knownAt(step), fetchedAt: new Date(now).toISOString() };
    const whereabouts = whereaboutsOf({ journey: known, now, position }, trail);
    const cues = cuesOf(whereabouts, given);
    [trail, given] = [whereabouts.trail, cues.given];
    heard.push(...cues.due.map(({ id, title }) => ({ id, title, now })));
  }
  return heard;
}

function ridesLeft({ legs }: Journey) {
  return legs.filter(leg => isRide(leg) && !legs[leg.index + 1]?.staySeated);
}

function expectedTitles(journey: Journey, isLocated: boolean) {
  return journey.legs.flatMap(leg => {
    if (!isRide(leg)) return [`Walk to ${leg.to.name}`, ...(isLocated ? ['Turn right'] : [])];

    const alighting = ridesLeft(journey).includes(leg) ? [`Get off at ${leg.to.name} `] : [];
    return [leg.staySeated ? 'Stay seated' : `Take Bus 4 to ${leg.to.name}`, ...alighting];
  });
}

const options = { numRuns: Number(process.env.RUNS ?? 25) };

beforeEach(() => rememberRegion(region));

test('each cue comes once and in order, and no warning comes late', () => {
  const property = fc.property(anyJourney, fc.boolean(), (journey, isLocated) => {
    const heard = travelThrough(journey, isLocated);

    expect(heard.map(cue => cue.title).filter(title => !title.startsWith('Ride'))).toEqual(
      [...expectedTitles(journey, isLocated), 'You have arrived'].map(title =>
        expect.stringContaining(title),
      ),
    );

    const warnings = heard.filter(cue => cue.title.startsWith('Get off'));
    ridesLeft(journey).forEach(({ plannedDep, plannedArr }, index) => {
      const warnsBy = Date.parse(plannedArr) - 2 * MINUTE;
      if (warnsBy > Date.parse(plannedDep))
        expect(warnings[index].now).toBeLessThanOrEqual(warnsBy);
      expect(warnings[index].now).toBeGreaterThanOrEqual(warnsBy - STEP_MS);
    });
  });
  fc.assert(property, options);
});

test('however delays come and go, nobody gets off early or hears twice that a transfer is tight', () => {
  const delays = fc.array(fc.integer({ min: -2, max: 8 }), { minLength: 1 });

  const property = fc.property(anyJourney, fc.boolean(), delays, (journey, isLocated, minutes) => {
    const heard = travelThrough(journey, isLocated, step => ({
      ...journey,
      legs: journey.legs.map(leg =>
        delayed(leg, minutes[(leg.index + Math.floor(step / 9)) % minutes.length]),
      ),
    }));

    const exits = heard.flatMap(cue => cue.title.match(/^Get off at (Stop \d+)/)?.[1] ?? []);
    expect(ridesLeft(journey).map(leg => leg.to.name)).toEqual(expect.arrayContaining(exits));
    expect(heard.filter(cue => /spare/.test(cue.title)).length).toBeLessThanOrEqual(
      journey.transfers,
    );
  });
  fc.assert(property, options);
});

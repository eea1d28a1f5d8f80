import { metresBetween, type Journey, type Point } from '@halto/contract';
import {
  at,
  here,
  journeyOf,
  journeys,
  lines,
  region,
  ride,
  callAt,
  stops,
  walk,
} from '../../../../../test/fixtures';
import { commute, delayed, staySeated } from '../../../../../test/fixtures/guidedJourneys';
import { rememberRegion } from '../../../store/region';
import { cuesOf } from '../utils/cues';
import { nextActionOf } from '../utils/nextAction';
import { refreshedJourney } from '../utils/refreshed';
import { searchOnward, disruptionsOf } from '../utils/disruptions';

const { marktplatz, rathaus, stadtpark } = stops;

beforeEach(() => rememberRegion(region));

function during(journey: Journey, time: string, position: Point | null = null) {
  return { journey, now: Date.parse(at(time)), position };
}

/** A rider who remembers what they were told. Each call gives the titles of what is new. */
function listener() {
  const given: string[] = [];
  return (...moment: Parameters<typeof during>) => {
    const { due } = cuesOf(during(...moment), given);
    given.push(...due.map(cue => cue.id));
    return due.map(cue => cue.title);
  };
}

function script(journey: Journey) {
  return cuesOf(during(journey, '07:00'), []).coming.map(
    ({ from, title, body }) =>
      `${new Date(from + 3_600_000).toISOString().slice(11, 19)} ${title}. ${body}`,
  );
}

describe('by the clock', () => {
  test('each leg, each transfer and each alighting has its cue', () => {
    expect(script(commute(1))).toEqual([
      '08:05:00 Walk to Marktplatz. It takes 2 min. Start along Lindenstraße. Bus 12 leaves at 08:07.',
      '08:06:00 Take Bus 12 to Klinikum. It leaves at 08:07 from Platform B.',
      '08:07:00 Ride Bus 12 for 3 stops. You reach Hauptbahnhof at 08:13.',
      '08:11:00 Get off at Hauptbahnhof in 2 min. Change to S 2, at 08:18 from Platform 2.',
      '08:13:00 Walk to platform 2. It takes 2 min. S 2 leaves at 08:18.',
      '08:17:00 Take S 2 to Waldheim. It leaves at 08:18 from Platform 2.',
      '08:18:00 Ride S 2 for 2 stops. You reach Campus at 08:30.',
      '08:28:00 Get off at Campus in 2 min. This is your last ride.',
      '08:30:00 Walk to Universität Nord. It takes 3 min. Start along Lindenstraße.',
      '08:33:00 You have arrived. Universität Nord.',
    ]);
  });

  test('a rider who stays seated is told so, and gets off only at the end', () => {
    expect(script(staySeated).slice(1, -1)).toEqual([
      '08:02:00 Ride Bus 4. Stay seated at Marktplatz, where it goes on as Bus 12.',
      '08:05:00 Stay seated, this is now Bus 12 to Hauptbahnhof. You reach Hauptbahnhof at 08:12.',
      '08:10:00 Get off at Hauptbahnhof in 2 min. This is your last ride.',
    ]);
  });

  test('a rider must get off after all when the run that follows is cancelled', () => {
    const [first, second] = staySeated.legs;
    expect(script(journeyOf('cut', [first, { ...second, cancelled: true }])).at(-1)).toBe(
      '08:03:00 Get off at Marktplatz in 2 min. Bus 12 is cancelled.',
    );
  });

  test('a start in the middle says nothing of what is past, and gives the true wait', () => {
    expect(listener()(commute(), '08:29:10')).toEqual(['Get off at Campus in 1 min']);
  });

  test('a walk that a changed platform adds repeats no cue', () => {
    const hear = listener();
    const withoutWalk = journeyOf(
      'commute',
      commute().legs.filter(leg => leg.index !== 2),
    );

    expect(hear(withoutWalk, '08:20')).toEqual(['Ride S 2 for 2 stops']);
    expect(hear(commute(), '08:21')).toEqual([]);
  });
});

describe('with a position', () => {
  const east = (metres: number, north = 0) => ({
    lat: here.lat + north / 111_200,
    lon: here.lon + metres / 72_150,
  });

  /** 200 m east, across the road, 200 m back, and then north. */
  function hairpin() {
    const corners = [east(0), east(200), east(200, 15), east(0, 15), east(0, 200)];
    const steps = ['Start', 'Crossing', 'Far side', 'North road'].map((street, index) => ({
      ...corners[index],
      street,
      turn: (['start', 'left', 'left', 'right'] as const)[index],
      stairs: false,
      distanceMetres: Math.round(metresBetween(corners[index], corners[index + 1])),
    }));
    const door = { ...here, ...corners[4], name: 'the door' };
    return journeyOf('hairpin', [walk([here, '08:00'], [door, '08:10'], { steps })]);
  }

  test('a bus that is ahead of time brings the warning forward, and it is not repeated', () => {
    const nearlyThere = { lat: 49.5585, lon: 10.201 };
    const hear = listener();

    expect(hear(commute(), '08:07', rathaus)).toEqual(['Ride Bus 12 for 3 stops']);
    expect(hear(commute(), '08:08', nearlyThere)).toEqual(['Get off at Hauptbahnhof in 2 min']);
    expect(hear(commute(), '08:10')).toEqual([]);
    expect(nextActionOf(during(commute(), '08:08', nearlyThere)).countdown).toBe('2 min');
  });

  test('a position far behind does not hold the warning back', () => {
    expect(listener()(commute(), '08:10', marktplatz)).toEqual([
      'Get off at Hauptbahnhof in 2 min',
    ]);
  });

  test('a loop that passes its last stop on the way out gives no warning there', () => {
    const intermediateStops = [callAt(rathaus, '08:02'), callAt(stadtpark, '08:08')];
    const loop = journeyOf('loop', [
      ride(lines.bus4, [marktplatz, '08:00'], [rathaus, '08:14'], { intermediateStops }),
    ]);

    expect(listener()(loop, '08:02', rathaus)).toEqual(['Ride Bus 4 for 3 stops']);
    expect(listener()(loop, '08:11', rathaus)).toEqual(['Get off at Rathaus now']);
  });

  test('each turn comes when it is reached, not when it is merely near', () => {
    const hear = listener();

    expect(hear(hairpin(), '08:00', east(0))).toEqual(['Walk to the door']);
    expect(hear(hairpin(), '08:02', east(120))).toEqual([]);
    expect(hear(hairpin(), '08:03', east(180))).toEqual(['Turn left into Crossing']);
    expect(hear(hairpin(), '08:03:20', east(200))).toEqual(['Turn left into Far side']);
    expect(hear(hairpin(), '08:03:30', east(200, 10))).toEqual([]);
    expect(hear(hairpin(), '08:07', east(10, 15))).toEqual(['Turn right into North road']);
  });

  test('boarding waits for the last turn of the walk', () => {
    const [way] = hairpin().legs;
    const journey = journeyOf('to-bus', [
      way,
      ride(lines.bus4, [way.to, '08:10'], [rathaus, '08:20']),
    ]);
    const hear = listener();
    hear(journey, '08:00');

    expect(hear(journey, '08:09', east(180))).toEqual(['Turn left into Crossing']);
    expect(hear(journey, '08:09:30', east(0, 190))).toEqual(['Take Bus 4 to Rathaus']);
  });

  test('a rider who sets off early is guided at once', () => {
    expect(listener()(hairpin(), '07:55', east(0))).toEqual([]);
    expect(listener()(hairpin(), '07:55', east(180))).toEqual([
      'Walk to the door',
      'Turn left into Crossing',
    ]);
  });

  test('a slow walker has not arrived until they are there', () => {
    const hear = listener();
    hear(hairpin(), '08:00');

    expect(hear(hairpin(), '08:12', east(180))).toEqual(['Turn left into Crossing']);
    expect(hear(hairpin(), '08:20', east(0, 190))).toEqual(['You have arrived']);
  });
});

describe('re-planning', () => {
  const titles = (journey: Journey, time = '08:00') =>
    disruptionsOf(during(journey, time)).map(disruption => disruption.title);

  test.each([
    [2, []],
    [2.02, ['Only 1 min to spare for your transfer']],
    [4, ['Under 1 min to spare for your transfer']],
    [5, ['You may miss S 2 at Hauptbahnhof']],
    [7, ['You will miss S 2 at Hauptbahnhof']],
  ])('with the bus %d min late, of 4 to spare', (delay, expected) => {
    expect(titles(commute(delay))).toEqual(expected);
  });

  test('is not suggested when the train is as late as the bus, or once it is boarded', () => {
    expect(titles(commute(5, delayed(commute().legs[3], 5)))).toEqual([]);
    expect(titles(commute(3), '08:19')).toEqual([]);
  });

  test('is not suggested for a transfer that was planned that tight', () => {
    expect(titles(commute(0, { plannedDep: at('08:15') }))).toEqual([]);
  });

  test('is said once for a transfer, however the delay comes and goes', () => {
    const hear = listener();

    expect(hear(commute(3), '08:00')).toEqual(['Only 1 min to spare for your transfer']);
    expect([0, 4, 9].flatMap(delay => hear(commute(delay), '08:01'))).toEqual([]);
  });

  test('is suggested for a cancelled ride, which the rider is not led onto', () => {
    expect(listener()(journeys.cancelled, '08:00')).toEqual(['S 2 is cancelled']);
    expect(script(journeys.cancelled).at(-1)).toBe(
      '08:25:00 Get off at Hauptbahnhof in 2 min. S 2 is cancelled.',
    );
  });

  test.each([
    [commute(3), '05:00', 'My location', '08:07'],
    [commute(3), '08:00', 'My location', undefined],
    [commute(3), '08:07:30', 'Marktplatz', '08:09'],
    [commute(3), '08:12', 'Stadtpark', '08:13'],
    [commute(3), '08:14', 'Hauptbahnhof', '08:15'],
    [commute(9), '08:25', 'Hauptbahnhof', undefined],
    [journeys.disrupted, '08:37', 'Stadtpark', '08:40'],
  ])('searches on from the next stop that is served (%#)', (journey, time, from, when) => {
    const search = searchOnward(during(journey, time));

    expect(search).toMatchObject({ from: { name: from }, to: { name: 'Universität Nord' } });
    expect(search.at && Date.parse(search.at)).toBe(when && Date.parse(at(when)));
  });

  test.each([
    ['08:00', 'Rathaus', rathaus],
    ['08:12', undefined, rathaus],
    ['08:12', 'Hauptbahnhof', stops.hauptbahnhof],
    ['08:14', undefined, stops.hauptbahnhof],
  ])('keeps a via only while it is ahead (%s: %s)', (time, kept, via) => {
    expect(searchOnward(during(commute(3), time), via).via?.name).toBe(kept);
  });

  test('with its first ride gone, names the destination and not "My location"', () => {
    expect(nextActionOf(during(journeys.stopSkipped, '08:30')).place).toBe('to Rathaus');
  });

  test.each([
    ['from', 'S 2 does not stop at Hauptbahnhof'],
    ['to', 'S 2 does not stop at Campus'],
    [undefined, 'S 2 is cancelled'],
  ])('tells a skipped stop from a cancellation (%s)', (skips, title) => {
    const journey = commute(0, { ...commute().legs[3], cancelled: true, skips });

    expect(disruptionsOf(during(journey, '08:10'))).toMatchObject([{ title }]);
  });
});

describe('a refresh', () => {
  test('that has dropped the stops behind the train does not strand its passenger', () => {
    const train = delayed(commute().legs[3], 10);
    const journey = refreshedJourney(commute(10, train), commute(10, { ...train, liveDep: null }));

    expect(nextActionOf(during(journey, '08:35'))).toMatchObject({
      label: 'Get off in',
      countdown: '5 min',
      delay: { label: '10 min late' },
    });
  });

  test('that cancels a ride which is over changes nothing, and the chosen names stay', () => {
    const known = { ...commute(), fetchedAt: at('08:20') };
    const legs = known.legs.map(leg => ({
      ...leg,
      cancelled: leg.index === 1,
      to: { ...leg.to, name: 'Map point' },
    }));
    const journey = refreshedJourney(known, { ...known, legs });

    expect(disruptionsOf(during(journey, '08:21'))).toEqual([]);
    expect(journey.legs[4].to.name).toBe('Universität Nord');
  });
});

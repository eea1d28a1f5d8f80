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
import { during } from '../../../../../dev/storybook/whereabouts';
import { speakOneOf } from '../../../language';
import { rememberRegion } from '../../../store/region';
import { disruptionsOf, NO_TRAIL, refreshedJourney, whereaboutsOf } from '../../../whereabouts';
import { forSpeech } from '../../../utils';
import { cuesOf } from '../utils/cues';
import { nextActionOf } from '../utils/nextAction';

const { marktplatz, rathaus, stadtpark } = stops;

beforeEach(() => rememberRegion(region));
afterEach(() => speakOneOf(['en']));

/** A rider whom the companion follows. Each call gives the titles of what is new. */
function listener(given: string[] = []) {
  let trail = NO_TRAIL;

  return (journey: Journey, time: string, position: Point | null = null) => {
    const moment = {
      journey: { ...journey, fetchedAt: at(time) },
      now: Date.parse(at(time)),
      position,
    };
    const whereabouts = whereaboutsOf(moment, trail);
    const cues = cuesOf(whereabouts, given);
    [trail, given] = [whereabouts.trail, cues.given];
    return cues.due.map(cue => cue.title);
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

  test('the German voice spells units out, and tells a Gleis from a Steig', () => {
    speakOneOf(['de']);

    expect(forSpeech(() => script(commute(1))).slice(0, 4)).toEqual([
      '08:05:00 Zu Fuß bis Marktplatz. Das dauert 2 Minuten. Auf Lindenstraße starten. Bus 12 fährt um 08:07 Uhr.',
      '08:06:00 Nehmen Sie Bus 12 Richtung Klinikum. Abfahrt um 08:07 Uhr ab Steig B.',
      '08:07:00 Fahren Sie 3 Haltestellen mit Bus 12. Sie erreichen Hauptbahnhof um 08:13 Uhr.',
      '08:11:00 In 2 Minuten aussteigen: Hauptbahnhof. Weiter mit S 2 um 08:18 Uhr ab Gleis 2.',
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
    expect(hear(commute(), '08:09')).toEqual([]);
    expect(nextActionOf(during(commute(), '08:08', nearlyThere)).countdown).toBe('2 min');
  });

  test('a bus that is seen to be far behind its times is warned of at the real stop', () => {
    const hear = listener();
    hear(commute(), '08:06', marktplatz);

    expect(hear(commute(), '08:07:30', rathaus)).toEqual(['Ride Bus 12 for 3 stops']);
    expect(hear(commute(), '08:10', rathaus)).toEqual(['Get off at Hauptbahnhof in 2 min']);
    expect(hear(commute(), '08:11', rathaus)).toContain('Stay on, Bus 12 is running late');
    expect(hear(commute(), '08:13', stadtpark)).toEqual(['Get off at Hauptbahnhof in 2 min']);
  });

  test('a rider who stays at the stop is asked once, and is told nothing of the ride', () => {
    const hear = listener();
    const times = ['08:05:30', '08:06:30', '08:07:30', '08:08:30', '08:10', '08:13'];

    expect([
      ...times.flatMap(time => hear(commute(), time, marktplatz)),
      ...hear(commute(), '08:20'),
    ]).toEqual(['Take Bus 12 to Klinikum', 'Missed it? Bus 12 left at 08:06']);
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

  test('tells a tight transfer once, and each worse turn that it takes', () => {
    const hear = listener();

    expect([3, 0, 4, 5, 9, 5, 9].flatMap(delay => hear(commute(delay), '08:01'))).toEqual([
      'Only 1 min to spare for your transfer',
      'You may miss S 2 at Hauptbahnhof',
      'You will miss S 2 at Hauptbahnhof',
    ]);
  });

  test('tells a cancellation after a tight transfer, and again if it was taken back', () => {
    const hear = listener();

    expect(
      [false, true, true, false, true].flatMap((cancelled, step) =>
        hear(commute(step < 3 ? 3 : 0, { cancelled }), '08:01'),
      ),
    ).toEqual(['Only 1 min to spare for your transfer', 'S 2 is cancelled', 'S 2 is cancelled']);
  });

  test('tells a change of platform to a rider who waits at the old one', () => {
    const hear = listener();
    const moved = commute(0, { platform: '5', formerPlatform: '2' });
    hear(commute(), '08:17');

    expect([hear(moved, '08:17:20'), hear(moved, '08:17:40')]).toEqual([
      ['Take S 2 to Waldheim'],
      [],
    ]);
  });

  test.each(['08:10:30', '08:12:20'])('warns again of a stop that moves off at %s', time => {
    const hear = listener();
    expect(hear(commute(), '08:10')).toEqual(['Get off at Hauptbahnhof in 2 min']);
    expect(hear(commute(1), '08:10:20')).toEqual([]);
    hear(commute(), time);

    expect(hear(commute(6), time)).toContain('Stay on, Bus 12 is running late');
    expect(hear(commute(6), '08:15:50')).toEqual([]);
    expect(hear(commute(6), '08:16')).toEqual(['Get off at Hauptbahnhof in 2 min']);
  });

  test('warns of the stop although the connection from the same platform has left', () => {
    const journey = journeyOf(
      'commute',
      commute(12).legs.filter(leg => leg.index !== 2),
    );

    expect(listener()(journey, '08:22')).toContain('Get off at Hauptbahnhof in 2 min');
  });

  test('counts the cues that release 1.0.0 stored as given', () => {
    const hear = listener(['street-0-1:street', 'ride-0:board', 'ride-0:start', 'ride-0:alight']);

    expect(hear(commute(), '08:11')).toEqual([]);
    expect(hear(commute(), '08:12')).toEqual(['Walk to platform 2']);
  });

  test('is suggested for a cancelled ride, which the rider is not led onto', () => {
    expect(listener()(journeys.cancelled, '08:00')).toEqual(['S 2 is cancelled']);
    expect(script(journeys.cancelled).at(-1)).toBe(
      '08:25:00 Get off at Hauptbahnhof in 2 min. S 2 is cancelled.',
    );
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

  test('from a feed that has fallen silent keeps a cancellation and a changed platform', () => {
    const changes = { cancelled: true, platform: '5', formerPlatform: '2' };
    const silent = refreshedJourney(commute(0, changes), commute());
    expect(silent).toMatchObject({ cancelled: true, legs: { 3: changes } });
    expect(listener()(silent, '08:17')).toEqual(['S 2 is cancelled']);

    const running = commute(0, delayed(commute().legs[3], 0));
    expect(refreshedJourney(silent, running).cancelled).toBe(false);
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

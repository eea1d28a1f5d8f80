import type { Journey, Point } from '@halto/contract';
import { at, here, journeyOf, lines, region, ride, stops, walk } from '../../../../test/fixtures';
import { commute } from '../../../../test/fixtures/guidedJourneys';
import { ways } from '../../../../test/fixtures/underWay';
import { NO_TRAIL, onwardQueryOf, startsOf, trailOnto, whereaboutsOf } from '..';
import { rememberRegion } from '../../store/region';
import { formatTime } from '../../utils';

const { marktplatz, rathaus, stadtpark, hauptbahnhof, klinik, technologiepark } = stops;

type Look = [Journey, string, Point?];

beforeEach(() => rememberRegion(region));

/** The rider after these looks, each with live times that are fresh then. */
function after(...looks: Look[]) {
  let trail = NO_TRAIL;
  const seen = looks.map(([journey, time, position = null]) => {
    const moment = {
      journey: { ...journey, fetchedAt: at(time) },
      now: Date.parse(at(time)),
      position,
    };
    const whereabouts = whereaboutsOf(moment, trail);
    trail = JSON.parse(JSON.stringify(whereabouts.trail));
    return whereabouts;
  });
  return seen.at(-1)!;
}

function startsAfter(...looks: Look[]) {
  return startsOf(after(...looks)).map(start => {
    if (start.kind === 'onFoot') return `${start.place.name} ${formatTime(new Date(start.at))}`;
    return start.kind === 'aboard' ? `on ${start.leg.line}` : 'start';
  });
}

function withBus(changes: object): Journey {
  const { legs } = commute();
  return journeyOf('commute', legs.with(1, { ...legs[1], ...changes }));
}
const noTrain = commute(0, { cancelled: true });
const noBus = withBus({ cancelled: true });
const noLiveData = withBus({ liveDep: null, liveArr: null });

test.each([
  ['08:00', 'notSetOff', ['start', 'Marktplatz 08:00']],
  ['08:04:20', 'onFoot', ['My location 08:04', 'on 12', 'start']],
  ['08:05:10', 'onFoot', ['Marktplatz 08:06', 'on 12', 'start']],
  ['08:09', 'aboard', ['on 12', 'Marktplatz 08:09']],
  ['08:13', 'onFoot', ['Hauptbahnhof 08:13', 'on 12']],
  ['08:25', 'onFoot', ['Hauptbahnhof 08:25']],
])('by the clock, at %s the rider is %s', (time, state, starts) => {
  expect(after([noTrain, time]).state).toBe(state);
  expect(startsAfter([noTrain, time])).toEqual(starts);
});

test.each([
  ['07:00', technologiepark, 'notSetOff', 'start'],
  ['08:00', here, 'notSetOff', 'start'],
  ['08:00', technologiepark, 'onFoot', 'My location 08:00'],
  ['08:00', marktplatz, 'onFoot', 'Marktplatz 08:00'],
  ['08:07', marktplatz, 'onFoot', 'Marktplatz 08:07'],
  ['08:08', marktplatz, 'leftBehind', 'Marktplatz 08:08'],
  ['08:09', here, 'leftBehind', 'My location 08:09'],
  ['08:09', rathaus, 'aboard', 'on 12'],
  ['08:13', hauptbahnhof, 'onFoot', 'Hauptbahnhof 08:13'],
])('one position at %s outranks the clock (%#)', (time, position, state, start) => {
  expect(after([commute(), time, position]).state).toBe(state);
  expect(startsAfter([commute(), time, position])[0]).toBe(start);
});

describe('time runs one way', () => {
  test('a delay does not send a waiting rider back to the walk', () => {
    const looks: Look[] = [
      [commute(), '08:05:30'],
      [commute(20), '08:07'],
    ];

    expect(after(...looks).stage.kind).toBe('board');
    expect(startsAfter(...looks)[0]).toBe('Marktplatz 08:07');
  });

  test('nor back onto a bus that they have left', () => {
    expect(after([commute(), '08:14'], [commute(5), '08:14:30']).state).toBe('onFoot');
    expect(after([commute(), '08:12:10', hauptbahnhof], [commute(5), '08:12:50']).state).toBe(
      'onFoot',
    );
  });

  test('but a bus that was only due to leave has not left', () => {
    expect(after([commute(), '08:06:20'], [commute(5), '08:06:50']).stage.kind).toBe('board');
    expect(startsAfter([commute(), '08:06:20'], [noBus, '08:06:50'])[0]).toBe('Marktplatz 08:06');
  });

  test('a rider who knew in time of the cancellation has not gone to the stop', () => {
    expect(startsAfter([noBus, '08:00'], [noBus, '08:08'])[0]).toBe('My location 08:08');
  });
});

describe('a vehicle with no live data', () => {
  const waiting = ['08:06', '08:07', '08:08', '08:09', '08:10'].map((time): Look => [
    noLiveData,
    time,
    marktplatz,
  ]);

  test('is given longer, and may still come', () => {
    expect(after(...waiting.slice(0, 3)).state).toBe('onFoot');
    expect(after(...waiting).state).toBe('leftBehind');

    const aboard = after(...waiting, [noLiveData, '08:11:30', rathaus]);
    expect(aboard.state).toBe('aboard');
    expect(onwardQueryOf(aboard, startsOf(aboard)[0])).toEqual({ lateSeconds: 210 });
  });

  test('keeps the delay that was seen through a tunnel', () => {
    expect(after(...waiting, [noLiveData, '08:11:30', rathaus], [noLiveData, '08:15']).state).toBe(
      'aboard',
    );
  });

  test('is not taken to carry a rider who walks along its line', () => {
    const walking = [1, 2, 3, 4, 5].map((minute): Look => [
      noLiveData,
      `08:1${minute}`,
      { lat: marktplatz.lat + (minute * 85) / 111_200, lon: marktplatz.lon },
    ]);
    expect(after(...waiting, ...walking).state).toBe('leftBehind');
  });
});

const boarding: Look[] = [
  [commute(), '08:06', marktplatz],
  [commute(), '08:07:30', rathaus],
];

test('a diversion does not put a passenger off', () => {
  expect(after(...boarding, [commute(), '08:09', technologiepark]).state).toBe('aboard');
});

test('a passenger whose stop is skipped searches from the bus, and from the road if it is called off', () => {
  expect(startsAfter(...boarding, [withBus({ cancelled: true, skips: 'to' }), '08:09'])[0]).toBe(
    'on 12',
  );
  expect(startsAfter(...boarding, [noBus, '08:09'])).toEqual(['Rathaus 08:09']);
});

test('a rider who catches a train that the times say was gone is aboard it', () => {
  const caught = after([commute(9), '08:21', hauptbahnhof], [commute(9), '08:22:20', klinik]);
  expect(caught).toMatchObject({ state: 'aboard', lost: undefined });
});

test('a rider who comes up from the metro and walks back above it is on foot', () => {
  const metro = journeyOf('metro', [
    ride(lines.bus4, [marktplatz, '08:00'], [hauptbahnhof, '08:06']),
    walk([hauptbahnhof, '08:06'], [stadtpark, '08:14']),
  ]);
  const above = { lat: 49.5595, lon: 10.2005 };

  expect(
    after([metro, '08:00', marktplatz], [metro, '08:01:30', rathaus], [metro, '08:08', above])
      .state,
  ).toBe('onFoot');
});

test('a rider whom the clock had put on the train is back on the platform for the next one', () => {
  const { trail, now } = after([commute(), '08:22']);
  const moment = { journey: ways.nextTrain, now, position: null };

  expect(whereaboutsOf(moment, trailOnto(ways.nextTrain, commute(), trail)).stage.kind).toBe(
    'board',
  );
  expect(trailOnto(ways.laterBus, commute(), trail)).toBe(NO_TRAIL);
});

test('the clock puts nobody on a train that they had no time to walk to, but asks', () => {
  expect(after([commute(5), '08:22']).state).toBe('leftBehind');
  expect(startsAfter([commute(5), '08:22'])).toEqual(['Hauptbahnhof 08:22', 'on S 2']);
});

import { changesOf, DEFAULT_PREFERENCES } from '@halto/contract';
import {
  at,
  here,
  journeyOf,
  journeys,
  lines,
  places,
  region,
  ride,
  stops,
  walk,
} from '../../../../../test/fixtures';
import { describeTime } from '../../../components/common';
import { rememberRegion } from '../../../store/region';
import { describeChange, describeFallback, riskOf } from '../../../utils';
import { carBookingFor } from '../utils/carBooking';
import { atPosition } from '../utils/draft';
import { flagsOf } from '../utils/flags';
import { formatSpan } from '../utils/journeyWords';
import { timelineOf } from '../utils/timeline';

const { marktplatz, hauptbahnhof, campus } = stops;
const bus = details =>
  ride(lines.bus12, [marktplatz, '08:06:40'], [hauptbahnhof, '08:12:20'], details);
const train = details => ride(lines.s2, [hauptbahnhof, '08:18'], [campus, '08:30'], details);

function flags(journey, { time = '08:00', ...needs } = {}) {
  const found = flagsOf(
    journey,
    { needs: { ...DEFAULT_PREFERENCES, ...needs }, isCurrent: true },
    new Date(at(time)),
  );
  return found.map(({ tone, label }) => `${tone}: ${label}`);
}

const chain = legs => timelineOf(legs).map(entry => entry.place?.name ?? entry.kind);

beforeEach(() => rememberRegion(region));

test('departures round down and arrivals round up', () => {
  expect(formatSpan(journeyOf('bus', [bus()]))).toBe('08:06 – 08:13');
});

test.each([
  ['08:06:59', '08:12:40', []],
  ['08:08:59', '08:14:30', ['neutral: Bus 12 is 2 min late']],
  ['08:09:00', '08:14:40', ['danger: Bus 12 is 3 min late']],
  ['08:04:10', '08:12:20', ['warning: Bus 12 is 2 min early']],
  ['08:06:40', '08:17:20', ['danger: Bus 12 arrives 5 min late']],
])('a delay is the difference of the shown times: %s to %s', (leaves, arrives, expected) => {
  expect(flags(journeyOf('bus', [bus({ liveDep: at(leaves), liveArr: at(arrives) })]))).toEqual(
    expected,
  );
});

test('labels unknown access only for a rider who needs it', () => {
  const journey = journeyOf('bus', [bus({ stepFree: null })]);

  expect(flags(journey)).toEqual([]);
  expect(flags(journey, { stepFree: true })).toEqual(['neutral: Step-free access not confirmed']);
});

test('a taxi-bus can be booked until 30 min before pick-up', () => {
  expect(flags(journeys.taxiBus, { time: '08:40' })).toEqual([
    'warning: Book the taxi-bus by 08:40',
  ]);
  expect(flags(journeys.taxiBus, { time: '08:41' })).toEqual([
    'warning: Taxi-bus booking has closed',
  ]);
});

test.each([
  ['08:12', null, '6 min to change', 'If you miss it: nothing else tonight'],
  [
    '08:17:30',
    { line: null },
    'Under 1 min to change',
    'If you miss it: walk the rest, arrive 09:03',
  ],
  [
    '08:20',
    { line: '33' },
    'You would miss it by 2 min',
    'Instead: line 33 at 08:48, arrive 09:03',
  ],
])(
  'a transfer reached at %s says what is left and what missing it costs',
  (arrives, wayOn, spare, cost) => {
    const ifMissed = wayOn && { ...wayOn, departAt: at('08:48'), arriveAt: at('09:02:10') };
    const [change] = changesOf([bus({ liveArr: at(arrives) }), train({ ifMissed })]);

    expect([
      describeChange(change),
      describeFallback(change.onto, riskOf(change) === 'lost'),
    ]).toEqual([spare, cost]);
  },
);

test('a transfer within one minute does not run backwards', () => {
  const waypoints = timelineOf([bus(), train({ plannedDep: at('08:12:40') })]).filter(
    entry => entry.place,
  );

  expect(waypoints.map(describeTime)).toEqual(['08:06', '08:12', '08:12', '08:30']);
});

test('nor do its planned times, when the second ride is late', () => {
  const late = train({ plannedDep: at('08:12:40'), liveDep: at('08:16') });
  const [, arrival] = timelineOf([bus(), late]).filter(entry => entry.place);

  expect(describeTime(arrival)).toBe('08:12');
});

test('staying seated passes the stop once, with no transfer', () => {
  expect(chain([bus(), train({ staySeated: true })])).toEqual([
    'Marktplatz',
    'ride',
    'Hauptbahnhof',
    'ride',
    'Campus',
  ]);
});

test('a via point between two walks stands in the chain', () => {
  const walks = [
    walk([here, '08:00'], [places.home, '08:02']),
    walk([places.home, '08:02'], [marktplatz, '08:06']),
  ];

  expect(chain([...walks, bus()]).join(' > ')).toBe(
    'My location > street > Lindenstraße 14 > street > Marktplatz > ride > Hauptbahnhof',
  );
});

test("a car is booked for the way there, an hour's stay and the way back", () => {
  expect(carBookingFor(journeys.byCar.legs, 'station')).toEqual({
    stationId: 'station',
    pickUpAt: at('08:05'),
    returnAt: new Date(at('09:37')).toISOString(),
    distanceKm: 15,
  });
});

test('a drive with a via is booked whole', () => {
  const drives = [
    walk([marktplatz, '08:05'], [hauptbahnhof, '08:10'], {
      mode: 'carshare',
      distanceMetres: 2000,
    }),
    walk([hauptbahnhof, '08:10'], [campus, '08:20'], { mode: 'carshare', distanceMetres: 6000 }),
  ];

  expect(carBookingFor(drives, 'station')).toMatchObject({
    returnAt: new Date(at('09:35')).toISOString(),
    distanceKm: 16,
  });
});

test('"My location" moves with the rider, and is never filled in at both ends', () => {
  const homewards = atPosition({ from: null, via: null, to: here, time: {} }, campus);

  expect(homewards).toMatchObject({ from: null, to: { name: 'My location', lat: campus.lat } });
});

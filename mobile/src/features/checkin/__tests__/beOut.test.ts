import fc from 'fast-check';
import { unseen, type Move } from '../../../../../test/checkin/receiver';
import { stopOfCheckOut } from '../utils/beOut';
import { follow, ride, repeat, stand, STOPS, walk } from './support/traces';

const toB = [stand(3), ride(600), stand(0.4)];
const toC = [...toB, ride(600), stand(0.4)];
const walkOff = walk(0, 1100);

function forManyPhones(moves: Move[], check: (trip: ReturnType<typeof follow>) => void) {
  const property = fc.property(fc.noShrink(fc.integer()), seed => check(follow(moves, seed)));
  fc.assert(property, { seed: Number(process.env.SEED ?? 1), numRuns: 10 });
}

describe('a trip ends where the rider got off, and only after that', () => {
  const cases: Record<string, [Move[], string]> = {
    'a plain ride': [toC, 'C'],
    'a long red light': [[...toB, ride(200), stand(3), ride(400)], 'C'],
    'a red light just before the stop': [[...toB, ride(520), stand(1), ride(80, 7)], 'C'],
    'a tunnel': [[...toC, ride(200), unseen(ride(3000, 20)), ride(600)], 'D'],
    'a train held in a tunnel': [[...toC, unseen(ride(3000), stand(30)), ride(800)], 'D'],
    'a ride wholly underground': [[stand(1), unseen(stand(8), ride(5000, 15), stand(2))], 'D'],
    'stop and go': [[...toC, ...repeat(40, ride(20, 2), stand(0.6)), ride(3000)], 'D'],
    'a jam that moves in spurts': [
      [...toC, ...repeat(30, ride(60, 4), stand(0.7)), ride(2000)],
      'D',
    ],
    'a crawl at walking pace between stops': [
      [...toC, ride(800), ride(2000, 1.4), ride(1000)],
      'D',
    ],
    'two hours in a field': [[...toC, ride(1800), stand(120), ride(2000)], 'D'],
    'a long wait for the next bus': [[...toC, stand(55), ride(3800)], 'D'],
    'a change on foot to another stop': [[...toB, walk(600), stand(25), ride(3800)], 'D'],
  };

  test.each(Object.entries(cases))('%s', (_, [moves, stopId]) => {
    const gotOffAt = follow(moves, 0).lastSecond;

    forManyPhones([...moves, stand(0.5), walkOff], ({ left }) => {
      expect(left?.stopId).toBe(stopId);
      expect(Math.abs(left!.second - gotOffAt)).toBeLessThan(90);
    });
  });
});

test('notes the stops at which the vehicle halted, and not those it sped past', () => {
  forManyPhones([...toB, ride(4400, 25), stand(1)], ({ track }) => {
    expect(
      track.sightings.map(({ stopId, leaving }) => `${leaving ? 'from' : 'to'} ${stopId}`),
    ).toEqual(['from A', 'to B', 'from B', 'to D']);
  });
});

test('ends the trip of a rider who lives at the stop, at the time they got off', () => {
  forManyPhones([...toC, walk(0, 60), stand(80)], ({ left }) => {
    expect(left).toMatchObject({ stopId: 'C' });
    expect(left!.second).toBeLessThan(400);
  });
});

test.each(
  Object.entries({
    'a drive from home': [walk(0, 400), stand(5), ride(4400), walk(0, -400)],
    'a drive that begins between stops': [walk(300), stand(5), ride(4100)],
    'cycling on': [ride(4400, 5.6)],
  }),
)('%s is no ride', (_, moves) => {
  forManyPhones([...toB, ...moves, stand(1), walkOff, stand(70)], ({ left, track }) => {
    expect(left?.stopId).toBe('B');
    expect(track.sightings.map(sighting => sighting.stopId)).toEqual(['A', 'B']);
  });
});

test('tells how long a vehicle stood at a stop only if it came from none', () => {
  const fromHome = [walk(200), stand(3), ride(400), stand(0.7), ride(600), stand(1)];

  forManyPhones(fromHome, ({ track }) => {
    expect(track.sightings[0].stopId).toBe('B');
    expect(track.sightings[0].haltedSeconds).toBeLessThan(60);
  });
  forManyPhones(toC, ({ track }) => {
    expect(track.sightings.filter(sighting => 'haltedSeconds' in sighting)).toEqual([]);
  });
});

test('a run after getting off does not move the end', () => {
  forManyPhones([...toB, ride(600, 3.3), stand(1), walkOff], ({ left }) => {
    expect(left?.stopId).toBe('B');
  });
});

test.each(
  Object.entries({
    'walks away': [stand(10), walkOff],
    'walks along the line': [walk(1200), stand(2), walkOff],
    'dashes for a bus and misses it': [walk(450), ride(150, 6), stand(2), walkOff],
    'stays at the stop': [stand(80)],
  }),
)('a rider who %s has made no ride', (_, moves) => {
  forManyPhones(moves, ({ left, track }) => {
    expect(left?.stopId).toBe('A');
    expect(track.sightings).toEqual([]);
  });
});

test('names no stop after hours in which the phone saw nothing', () => {
  forManyPhones([...toB, unseen(ride(600), stand(180), ride(3800)), stand(80)], ({ left }) => {
    expect(left).toMatchObject({ stopId: null });
  });
});

test('a position that is wrong for minutes makes no ride', () => {
  const misplaced = [ride(600, 600), stand(3), ride(-600, 600)];

  forManyPhones([stand(2), ...misplaced, stand(2)], ({ track }) => {
    expect(track.sightings).toEqual([]);
  });
});

test('follows a phone that never reports a speed', () => {
  const { left } = follow([...toC, ride(3800, 15), stand(1), walkOff, stand(70)], 1, {
    hasSpeed: false,
  });

  expect(left?.stopId).toBe('D');
});

test.each<[string, Move[], string | undefined]>([
  ['at a stop', toC, 'C'],
  ['on the way home', [...toB, walk(500)], 'B'],
  ['after a walk to the next stop', [walk(600)], 'A'],
  ['while moving', [...toC, ride(1000)], undefined],
  ['underground', [...toB, unseen(ride(4400))], undefined],
  [
    'after a stretch that may have been walked',
    [stand(1), unseen(walk(1200)), stand(1)],
    undefined,
  ],
])('checking out %s', (_, moves, stopId) => {
  forManyPhones(moves, ({ track, fixNow, lastSecond }) => {
    const stop = stopOfCheckOut(track, { fix: fixNow, now: new Date(lastSecond * 1000) }, STOPS);
    expect(stop?.id).toBe(stopId);
  });
});

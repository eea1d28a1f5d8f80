import { describe, expect, test } from 'vitest';
import { instantAt } from '../../../__tests__/support';
import { cancelled, delayed, noService, SKIPPED, update } from '../../../live/__tests__/messages';
import { inWords, spot, town } from '../../__tests__/support/town';
import { riderOn } from './rider';

const LINES = [
  'bus: A 08:00, P 08:05, B 08:10, K 08:16',
  'train: B 08:15, Z 08:30',
  'later: B 08:35, Z 08:50',
  'other: K 08:20, Z 08:39',
];
const planned = town(...LINES);
const journey = planned.first('A', 'Z', '07:55');
const broken = planned.withLive(cancelled('train'));

describe('a rider aboard', () => {
  test('keeps a plan that still works', () => {
    expect(riderOn(planned, journey).onward(0, '08:03')).toEqual([inWords(journey)]);
  });

  test('may stay on, and also learns what getting off as planned costs', () => {
    expect(riderOn(broken, journey).onward(0, '08:03')).toEqual([
      'A 08:00 bus K 08:16, K 08:20 other Z 08:39',
      'A 08:00 bus B 08:10, B 08:35 later Z 08:50',
    ]);
  });

  test('may get off sooner, but not at a stop that is behind', () => {
    const rider = riderOn(
      town(...LINES, 'side: P 08:09, Z 08:31').withLive(cancelled('train')),
      journey,
    );

    expect(rider.onward(0, '08:03')[0]).toBe('A 08:00 bus P 08:05, P 08:09 side Z 08:31');
    expect(rider.onward(0, '08:12')).toEqual(['A 08:00 bus K 08:16, K 08:20 other Z 08:39']);
  });

  test('stays seated when the vehicle goes on as another run, even once it has', () => {
    const through = town(
      ...LINES,
      'on: K 08:17, Q 08:25, Z 08:35',
      'transfers from_trip_id=bus to_trip_id=on transfer_type=4',
    );
    const rider = riderOn(through.withLive(cancelled('train')), journey);

    for (const now of ['08:03', '08:28']) {
      const [first] = rider.waysOn(0, now).journeys;
      expect([inWords(first), first.transfers]).toEqual([
        'A 08:00 bus K 08:16, seated K 08:17 on Z 08:35',
        0,
      ]);
    }
  });

  test('is not sent to what left while the vehicle stood at the stop', () => {
    const waiting = town(
      'slow: A 08:00, B 08:10/08:25, Z 09:30',
      'gone: B 08:15, Z 08:30',
      'next: B 08:23, Z 08:40',
    );
    const rider = riderOn(waiting, waiting.first('A', 'Z', '07:55'));

    expect(rider.onward(0, '08:20')[0]).toBe('A 08:00 slow B 08:10, B 08:23 next Z 08:40');
    expect(rider.onward(0, '08:22')[0]).toBe('A 08:00 slow Z 09:30');
  });

  test('gets only transfers that work with the delay that their position shows', () => {
    expect(riderOn(planned, journey).onward(0, '08:14', { lateSeconds: 600 })).toEqual([
      'A 08:00 bus B 08:10, B 08:35 later Z 08:50',
    ]);
  });

  test('rides through a stop that is skipped', () => {
    const skipping = planned.withLive(
      update('bus', [{ stopSequence: 3, scheduleRelationship: SKIPPED }]),
    );
    expect(riderOn(skipping, journey).onward(0, '08:03')).toEqual([
      'A 08:00 bus K 08:16, K 08:20 other Z 08:39',
    ]);
  });

  test('is told to search from where they are when the ride is cancelled or over', () => {
    expect(riderOn(broken, journey).waysOn(1, '08:20').emptyReason?.code).toBe('ride_cancelled');
    expect(riderOn(planned, journey).waysOn(0, '08:20').emptyReason?.code).toBe('ride_over');
  });

  test('is found on a run of the day before', () => {
    const night = town('owl: A 23:50, B 24:10, Z 24:30');
    const rider = riderOn(night, night.first('A', 'Z', '23:00', { date: '2027-03-09' }));
    expect(rider.onward(0, '00:15')).toEqual(['A 23:50 owl Z 00:30']);
  });
});

describe('a rider who is not aboard', () => {
  const lines = [
    'in: A 08:00, V 08:05, B 08:10',
    'out: B 08:15, Z 08:30',
    'direct: A 08:06, Z 08:20',
    'round: B 08:12, V 08:17, Z 09:00',
    'again: A 08:20, V 08:25, Z 09:10',
  ];

  test('keeps the via only while it is ahead', () => {
    const viaTown = town(...lines);
    const rider = riderOn(viaTown, viaTown.first('A', 'Z', '07:55', { via: 'V' }));

    expect(rider.onward(0, '08:01', { from: 'test:A' })[0]).toBe('A 08:20 again Z 09:10');
    expect(rider.onward(1, '08:11', { from: 'test:B' })[0]).toBe('B 08:15 out Z 08:30');
  });

  test('keeps the preferences, and is offered nothing cancelled', () => {
    const steps = town(...LINES, 'high wheelchair_accessible=2: B 08:20, Z 08:35');
    const rider = riderOn(
      steps.withLive(cancelled('train')),
      steps.first('A', 'Z', '07:55', { stepFree: true }),
    );
    expect(rider.onward(1, '08:11', { from: 'test:B' })[0]).toBe('B 08:35 later Z 08:50');
  });

  test('is led past a whole page of cancelled journeys, as a search is', () => {
    const usual = town(
      'bus: A 08:00, Z 08:20',
      'frequencies trip_id=bus start_time=08:00:00 end_time=12:00:00 headway_secs=600',
      'relief: A 10:05, Z 10:50',
    );
    const strike = usual.withLive(noService([{ routeId: 'bus' }]));
    const rider = riderOn(strike, usual.first('A', 'Z', '07:55'));
    const relief = 'A 10:05 relief Z 10:50';

    expect(rider.onward(0, '07:58', { from: 'test:A' })[0]).toBe(relief);
    expect(strike.page('A', 'Z', '07:58').journeys).toHaveLength(5);
    expect(
      [
        strike.page('A', 'Z', '07:58').stillRunning!,
        strike.page('A', 'Z', '12:10', { arriveBy: true }).stillRunning!,
        strike.page('A', 'Z', '09:30', { arriveBy: true }).soonest!,
      ].map(inWords),
    ).toEqual([relief, relief, relief]);
  });

  test('may walk the rest, but no longer has the bike', () => {
    const near = town(
      'stop B x=0',
      'stop Z x=1000',
      'in: A 08:00, B 08:10',
      'out: B 08:12, Z 08:14',
    );
    const rider = riderOn(near, near.first('A', 'Z', '07:55', { modes: ['walk', 'bike', 'bus'] }));
    expect(rider.onward(1, '08:13', { from: spot(0) })[0]).toBe('walk 1300 m');
  });
});

describe('a fallback opens as a journey', () => {
  const fallbackOf = (place, index: number) => {
    const { journeyId, arriveAt } = place.read(journey.id).legs[index].ifMissed;
    const opened = place.read(journeyId);
    expect(opened.arriveAt).toBe(arriveAt);
    return inWords(opened);
  };

  test('that keeps the earlier rides', () => {
    expect(fallbackOf(planned, 1)).toBe('A 08:00 bus B 08:10, B 08:35 later Z 08:50');
  });

  test('also for the first ride', () => {
    expect(fallbackOf(town(...LINES, 'second: A 08:20, B 08:30'), 0)).toBe(
      'A 08:20 second B 08:30, B 08:35 later Z 08:50',
    );
  });

  test('that leaves time to change after a delay', () => {
    const late = town(...LINES, 'tight: B 08:18, Z 08:40').withLive(delayed('bus', 420));
    expect(fallbackOf(late, 1)).toBe('A 08:07 bus B 08:17, B 08:35 later Z 08:50');
  });

  test('that need not wait for the time of a cancelled ride', () => {
    const without = town(...LINES, 'sooner: B 08:13, Z 08:40').withLive(cancelled('train'));
    expect(fallbackOf(without, 1)).toBe('A 08:00 bus B 08:10, B 08:13 sooner Z 08:40');
  });

  test('or as a walk from the stop', () => {
    const near = town('stop B x=0', 'stop Z x=1000', LINES[0], LINES[1]);
    expect(fallbackOf(near, 1)).toBe('walk 1300 m');
    expect(near.read(journey.id).legs[1].ifMissed?.departAt).toBe(instantAt('08:16'));
  });
});

test.each([1, 2, 3])(
  'a search ends in round %i when told to, and the next is none the worse',
  round => {
    const { planner, conditions, first } = town(...LINES);
    let asked = 0;
    const shouldStop = () => ++asked === round;

    expect(() =>
      planner.plan({ from: 'test:A', to: 'test:Z' }, { ...conditions('07:55'), shouldStop }),
    ).toThrow('took too long');
    expect(inWords(first('B', 'Z', '08:20'))).toBe('B 08:35 later Z 08:50');
    expect(first('A', 'Z', '07:55')).toEqual(journey);
  },
);

import { describe, expect, test } from 'vitest';
import { clockOf } from '../../__tests__/support';
import { cancelled } from '../../live/__tests__/messages';
import { inWords, spot, town, type QueryOptions } from './support/town';

const departures = ({ journeys }) =>
  journeys.map(({ departAt, lastTonight }) => `${clockOf(departAt)}${lastTonight ? ' last' : ''}`);

describe('a deadline that is still ahead', () => {
  const { page, withLive } = town(
    'stop A x=0',
    'stop B x=2000',
    'one: A 08:20, B 08:35',
    'two: A 08:40, B 08:55',
    'three: A 09:00, B 09:15',
  );
  const by = (clock: string, now: string, cursor?: string | null) =>
    page('A', 'B', clock, { arriveBy: true, now, cursor: cursor ?? undefined });

  test('has only what has not left on its first page, and the rest under "earlier"', () => {
    const first = by('09:05', '08:35');

    expect(departures(first)).toEqual(['08:40']);
    expect(first.direct).toEqual([]);
    expect(departures(by('09:05', '08:45', first.earlier)).at(-1)).toBe('08:20');
  });

  test('is called too late when nothing meets it, with the soonest arrival', () => {
    const { journeys, emptyReason, soonest, later } = by('09:05', '08:42');

    expect(journeys).toEqual([]);
    expect(emptyReason?.code).toBe('too_late');
    expect(inWords(soonest!)).toBe('A 09:00 three B 09:15');
    expect(by('09:05', '08:42', later).journeys[0]).toEqual(soonest);
  });

  test('may be met, or missed by the least, on foot', () => {
    expect(by('10:00', '09:10')).toMatchObject({
      journeys: [],
      walkFirst: true,
      emptyReason: { message: expect.stringMatching(/walking does/) },
    });
    expect(inWords(by('09:30', '09:10').soonest!)).toBe('walk 2600 m');
  });

  test('is not blamed between neighbours, unless even the walk would miss it', () => {
    const reason = (options: QueryOptions) =>
      page(spot(900), spot(1100), '09:00', { arriveBy: true, ...options }).emptyReason?.code;

    expect(reason({ now: '08:00', modes: ['bus', 'rail', 'taxibus'] })).toBe('no_ride_needed');
    expect(reason({ now: '08:58' })).toBe('too_late');
  });

  test('has the soonest arrival beside a cancelled journey that would have met it', () => {
    const { journeys, soonest } = withLive(cancelled('two')).page('A', 'B', '09:05', {
      arriveBy: true,
      now: '08:35',
      modes: ['bus'],
    });

    expect(journeys.map(inWords)).toEqual(['cancelled: A 08:40 two B 08:55']);
    expect(inWords(soonest!)).toBe('A 09:00 three B 09:15');
  });
});

describe('the last journey tonight', () => {
  const hourly = (from: string, until: string) =>
    town(
      'bus: A 06:00, B 06:20',
      `frequencies trip_id=bus start_time=${from}:00 end_time=${until}:00 headway_secs=3600`,
    );
  const { page, read } = hourly('03:45', '25:00');

  test('is marked wherever it stands on a page, and when it is read again', () => {
    expect(departures(page('A', 'B', '23:00')).slice(0, 3)).toEqual([
      '23:45',
      '00:45 last',
      '03:45',
    ]);
    expect(departures(page('A', 'B', '19:00')).at(-1)).toBe('00:45 last');
    expect(departures(page('A', 'B', '18:00')).at(-1)).toBe('23:45');
    expect(departures(page('A', 'B', '02:00', { arriveBy: true }))).toEqual(['00:45 last']);
    expect(read(page('A', 'B', '00:30').journeys[0].id).lastTonight).toBe(true);
  });

  test('is neither of two that leave together at the end of a page, if another line follows', () => {
    const { page } = town(
      'slow: A 06:00, B 06:40',
      'frequencies trip_id=slow start_time=06:00:00 end_time=10:30:00 headway_secs=3600',
      'out: A 10:00, C 10:10',
      'on: C 10:15, B 10:25',
      'other: A 12:00, D 12:10, B 12:40',
    );

    expect(departures(page('A', 'B', '06:00')).slice(-2)).toEqual(['10:00', '10:00']);
  });

  test('is the one before, if the last is cancelled', () => {
    const { page } = town(
      'one route_id=N: A 17:00, B 17:20',
      'two route_id=N: A 18:00, B 18:20',
    ).withLive(cancelled('two'));

    expect(departures(page('A', 'B', '16:00')).slice(0, 2)).toEqual(['17:00 last', '18:00']);
  });

  test('is not one that spends the night at a stop', () => {
    const { page } = town(
      'through: A 18:00, C 18:40',
      'in: A 23:30, B 23:50',
      'out: B 04:10, C 04:30',
    );
    expect(departures(page('A', 'C', '17:00')).slice(0, 2)).toEqual(['18:00 last', '23:30']);
    expect(departures(page('A', 'C', '17:00', { lastTonight: true }))).toEqual(['18:00 last']);
  });

  test('ends the page that asks for it, which holds nothing that has left', () => {
    const last = (clock: string) => departures(page('A', 'B', clock, { lastTonight: true }));

    expect(last('12:00')).toEqual(['19:45', '20:45', '21:45', '22:45', '23:45', '00:45 last']);
    expect(last('23:00')).toEqual(['23:45', '00:45 last']);
    expect(last('01:00').slice(0, 2)).toEqual(['03:45', '04:45']);
  });

  test('does not exist where buses run all night', () => {
    const { journeys } = hourly('00:30', '24:00').page('A', 'B', '20:00', { lastTonight: true });

    expect(departures({ journeys }).slice(-2)).toEqual(['02:30', '03:30']);
  });
});

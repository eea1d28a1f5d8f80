import { DEFAULT_ROUTING_PREFERENCES } from '@halto/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { timetableOf } from '../../__tests__/support';
import { PlanningError } from '../../errors';
import { decodeJourneyId } from '../ids/journeyIds';
import { encodeToken } from '../ids/tokens';
import { inWords, spot, town, type QueryOptions } from './support/town';

const STOPS = ['stop A x=0', 'stop B x=10000', 'stop B2 x=10100', 'stop C x=20000'];
const RUNS = ['in: A 08:00, B 08:10', 'ö/u?t: B2 08:15, C 08:30'];
const QUERY = [spot(-300), spot(20_300), '07:30'] as const;
const PREFERENCES: QueryOptions = { walkSpeed: 'slow', modes: ['bus', 'bike'] };

const { page, read } = town(...STOPS, ...RUNS);
const firstPage = page(...QUERY, PREFERENCES);
const [journey] = firstPage.journeys;

const contentOf = (token: string) => JSON.parse(Buffer.from(token, 'base64url').toString());

describe('a journey id', () => {
  test('fits into a URL', () => {
    expect(`${journey.id}${journey.ridesId}${firstPage.later}`).toMatch(/^[\w-]+$/);
  });

  test('is rebuilt by another server, even on a timetable that has grown', () => {
    const other = town('new: X 07:00, A 07:10', ...RUNS, ...STOPS).read(journey.id);

    expect(other).toMatchObject(journey);
    expect(other.legs.map(leg => typeof leg.path)).toEqual(Array(5).fill('string'));
  });

  test.each([
    ['is gone', [RUNS[0]]],
    ['has new times', [RUNS[0], 'ö/u?t: B2 08:16, C 08:31']],
    ['no longer runs that day', [...RUNS, 'calendar service_id=daily wednesday=0']],
  ])('says that it is from an older timetable if a run %s', (_, runs) => {
    expect(() => town(...STOPS, ...runs).read(journey.id)).toThrow(/older timetable/);
  });

  test('has a twin for the rides alone, which holds no doorstep', () => {
    expect(inWords(read(journey.ridesId!))).toBe(
      'A 08:00 in B 08:10, walk 130 m, B2 08:15 ö/u?t C 08:30',
    );
    expect(page('A', 'C', '07:30').journeys[0].ridesId).toBe(journey.ridesId);
  });

  test('names its preferences, and one that it lacks has the default', () => {
    const [kind, [from, via, to, preferences], ...rest] = contentOf(journey.id);
    const walkOf = named =>
      read(encodeToken([kind, [from, via, to, named], ...rest])).legs[0].durationSeconds;

    expect(preferences).toEqual({ ...DEFAULT_ROUTING_PREFERENCES, ...PREFERENCES });
    expect(walkOf({ walkSpeed: 'slow', fromANewerServer: true })).toBe(416);
    expect(walkOf({})).toBe(312);
  });
});

describe('an id of release 1.0.0', () => {
  const request = [
    '49.00000,8.99589',
    null,
    '49.00000,9.27827',
    ['bus', 'bike'],
    false,
    false,
    'slow',
    5,
  ];
  const rides = [
    ['test:in', 20887, ['test:A', 28800], ['test:B', 29400], false],
    ['test:ö/u?t', 20887, ['test:B2', 29700], ['test:C', 30600], false],
  ];

  test.each([
    ['with rides', ['timed', request, rides, null], journey],
    ['with no ride', ['direct', request, { mode: 'bike' }, 1804660200], firstPage.direct[0]],
  ])('opens the same journey %s, under the same id', (_, content, same) => {
    const id = encodeToken(content);
    expect(read(id)).toEqual({ ...read(same.id), id });
  });

  test('keeps each preference', () => {
    const id = encodeToken([
      'timed',
      request.toSpliced(3, 5, ['rail'], false, true, 'fast', 2),
      rides,
      null,
    ]);
    const preferences = {
      modes: ['rail'],
      bikeCarriage: false,
      stepFree: true,
      walkSpeed: 'fast',
      maxTransfers: 2,
    };

    expect(decodeJourneyId(timetableOf(...STOPS, ...RUNS), id)).toMatchObject({
      request: { preferences },
    });
  });

  test('is still what the rides alone are called', () => {
    expect(journey.ridesId).toBe(encodeToken(['rides', rides]));
  });
});

describe('damaged input gives an answer or a PlanningError', () => {
  const oddValue = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.maxSafeInteger(),
    fc.nat(3),
    fc.nat(130_000_000).map(minutes => 60 * minutes),
  );

  function withValueAt(content, [place, ...deeper]: number[], value) {
    const keys = typeof content === 'object' ? Object.keys(content ?? {}) : [];
    if (keys.length === 0 || place === undefined) return value;

    const key = keys[place % keys.length];
    return Object.assign(content, { [key]: withValueAt(content[key], deeper, value) });
  }

  const damaged = (...tokens: string[]) =>
    fc.constantFrom(...tokens).chain(token =>
      fc.oneof(
        fc.string({ minLength: 1 }),
        fc
          .tuple(fc.nat(token.length), fc.nat(5), fc.string({ maxLength: 4 }))
          .map(([at, cut, text]) => token.slice(0, at) + text + token.slice(at + cut)),
        {
          weight: 4,
          arbitrary: fc
            .tuple(fc.array(fc.nat(), { minLength: 1, maxLength: 4 }), oddValue)
            .map(([path, value]) => encodeToken(withValueAt(contentOf(token), path, value))),
        },
      ),
    );

  const survives = (call: (token: string) => unknown) => (token: string) => {
    try {
      call(token);
    } catch (error) {
      expect(error).toBeInstanceOf(PlanningError);
    }
  };

  test('in a journey id', () => {
    expect(() => read('nonsense')).toThrow(expect.objectContaining({ code: 'unknown_journey' }));
    fc.assert(
      fc.property(damaged(journey.id, journey.ridesId!, firstPage.direct[0].id), survives(read)),
      { numRuns: 1500 },
    );
  });

  test('in a cursor', () => {
    expect(() => page(...QUERY, { cursor: firstPage.later!, arriveBy: true })).toThrow(
      expect.objectContaining({ code: 'bad_cursor' }),
    );
    fc.assert(
      fc.property(
        damaged(firstPage.earlier!, firstPage.later!),
        survives(cursor => page(...QUERY, { cursor })),
      ),
      { numRuns: 300 },
    );
  });

  test.each(['0000-01-01T00:00:00Z', '1969-12-31T23:59:59Z', '9999-12-31T23:59:59Z'])(
    'in the time %s',
    at => {
      expect(page('A', spot(500), '08:00', { at }).emptyReason?.code).toBe('outside_timetable');
    },
  );
});

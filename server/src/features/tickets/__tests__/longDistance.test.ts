import type { Journey } from '@halto/contract';
import type { LoadedRegion } from '@halto/planner';
import { expect, test } from 'vitest';
import { createOfferMaker } from '../offers';

test('no ticket is offered for a long-distance ride, even within the tariff area', () => {
  const [from, to] = ['A', 'B'].map(id => ({ id, zone: '1' }));
  const makeOffer = createOfferMaker({
    tariff: { currency: 'EUR', zones: ['1'], products: [] },
    timetable: { stops: [from, to] },
  } as unknown as LoadedRegion);
  const times = { plannedDep: '2027-01-05T08:00:00Z', plannedArr: '2027-01-05T08:10:00Z' };
  const journey = (longDistance: boolean) =>
    ({ legs: [{ mode: 'rail', from, to, ...times, longDistance }] }) as unknown as Journey;

  expect(makeOffer(journey(false)).zones).toEqual(['1']);
  expect(() => makeOffer(journey(true))).toThrow(/not valid on long-distance/);
});

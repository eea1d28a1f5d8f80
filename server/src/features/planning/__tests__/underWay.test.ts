import {
  journeysApi,
  pointId,
  runsApi,
  ticketsApi,
  underWayApi,
  type Journey,
} from '@halto/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { START_POSITION } from '../../../../../dev/demo-region/landmarks';
import { startShop, type Shop } from '../../../../../test/server/sales';

let server: Shop;
let journey: Journey;

beforeAll(async () => {
  server = await startShop();
  const query = { from: pointId(START_POSITION), to: 'lindach:waldheim' };
  [journey] = (await server.guest.call(journeysApi.plan, { query })).journeys;
});
afterAll(() => server.close());

const legOf = (index: number, id = journey.id, query = {}) => ({ params: { id, index }, query });

test('ways on, other departures and fallbacks all open, and have a ticket on sale', async () => {
  const { call } = server.guest;
  const read = (id: string) => call(journeysApi.read, { params: { id } });

  const answers = await Promise.all([
    call(underWayApi.onward, legOf(1)),
    call(underWayApi.onward, legOf(0, journey.id, { from: 'lindach:marktplatz' })),
    call(underWayApi.alternatives, legOf(1)),
    call(underWayApi.alternatives, legOf(0, journey.ridesId!)),
  ]);
  const fallbacks = (await read(journey.id)).legs.flatMap(leg => leg.ifMissed?.journeyId ?? []);
  expect(fallbacks).toHaveLength(journey.transfers + 1);

  for (const id of [...answers.map(({ journeys }) => journeys[0].id), ...fallbacks]) {
    const { legs, ridesId } = await read(id);
    const { products } = await call(ticketsApi.offer, { query: { ridesId: ridesId! } });

    expect(legs.at(-1)!.to.name).toBe('Waldheim');
    expect(products).not.toEqual([]);
  }
});

test("a ride's run holds the ride", async () => {
  const { runId, from, plannedDep, line } = journey.legs[1];
  const run = await server.guest.call(runsApi.read, { params: { id: runId! } });

  expect(run).toMatchObject({ line, operator: expect.stringContaining('Lindach') });
  expect(run.calls).toContainEqual(expect.objectContaining({ id: from.id, plannedDep }));
});

test('a stale or damaged id, and a leg that is no ride, get one sentence', async () => {
  const stale = (id: string) =>
    btoa(atob(id.replaceAll('-', '+').replaceAll('_', '/')).replace(/,2\d{4},/, ',100,'));
  const legs = [legOf(1, 'nonsense'), legOf(1, stale(journey.id)), legOf(0), legOf(99)];

  for (const api of [underWayApi.onward, underWayApi.alternatives]) {
    const refusals = await Promise.all([
      ...legs.map(leg => server.guest.refusal(api, leg)),
      ...['nonsense', stale(journey.legs[1].runId!)].map(id =>
        server.guest.refusal(runsApi.read, { params: { id } }),
      ),
    ]);

    expect(refusals.map(({ status, code }) => `${status} ${code}`)).toEqual([
      '404 unknown_journey',
      '410 journey_outdated',
      '400 not_a_ride',
      '404 unknown_leg',
      '404 unknown_run',
      '410 run_outdated',
    ]);
    for (const { message } of refusals) expect(message).toMatch(/^[A-Z][^.]+\.$/);
  }
});

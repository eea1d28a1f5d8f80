import { departuresApi, journeysApi, placesApi, pointId, regionApi } from '@halto/contract';
import { createOpener, share } from '@halto/planner';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { START_POSITION } from '../../../../../dev/demo-region/landmarks';
import { startTestServer, type TestServer } from '../../../../../test/server/testServer';
import { ThreadPool } from '../../../threads/ThreadPool';
import { MOST_WAITING_PER_WORKER } from '../searches';

const query = { from: 'lindach:marktplatz', to: 'lindach:waldheim' };
const board = { params: { id: query.from }, query: {} };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test("plans a page by the server's clock, with fares, and reads a journey again by its id", async () => {
  const { journeys } = await server.guest.call(journeysApi.plan, {
    query: { ...query, from: pointId(START_POSITION) },
  });
  const [first] = journeys;
  const detail = await server.guest.call(journeysApi.read, { params: { id: first.id } });

  expect(journeys).toHaveLength(6);
  expect(new Date(first.departAt).toISOString()).toMatch(/^2027-01-05T07:/);
  expect(first.fare?.priceCents).toBe(460);
  expect(detail).toMatchObject({ departAt: first.departAt, arriveAt: first.arriveAt });
  expect(detail.legs.every(leg => leg.path)).toBe(true);
});

test('a change of the car stations reaches the workers', async () => {
  const carStationIds = async () => {
    const { direct } = await server.guest.call(journeysApi.plan, { query });
    return direct.flatMap(journey => journey.legs).flatMap(leg => leg.stationId ?? []);
  };
  expect(await carStationIds()).toEqual([]);

  vi.spyOn(server.app.features.stations, 'carStations').mockReturnValueOnce([
    { id: 'cars:1', name: 'Lindenstraße', ...START_POSITION },
  ]);
  expect(await carStationIds()).toEqual(['cars:1']);
  expect(await carStationIds()).toEqual([]);
});

test('finds places and stops, and shows a board', async () => {
  const { guest } = server;
  const { lat, lon } = START_POSITION;

  const typed = await guest.call(placesApi.search, { query: { q: 'marktpl' } });
  const named = await guest.call(placesApi.reverse, { query: { lat, lon } });
  const nearby = await guest.call(placesApi.nearbyStops, { query: { lat, lon } });
  const onMap = await guest.call(placesApi.stopsInBox, {
    query: { bbox: [lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01] },
  });
  const { departures } = await guest.call(departuresApi.board, {
    ...board,
    query: { at: '2027-01-06T12:00:00+01:00' },
  });

  expect([typed.places[0].id, nearby.stops[0].id]).toEqual([query.from, query.from]);
  expect(named.places[0].name).toBe('Lindenstraße 14');
  expect(onMap.stops.map(stop => stop.id)).toContain(query.from);
  expect(departures).toHaveLength(20);
  expect(new Date(departures[0].plannedDep).toISOString()).toMatch(/^2027-01-06T11:0/);
});

test("the planner's refusals reach the rider, from a worker or not", async () => {
  const refusals = await Promise.all([
    server.guest.refusal(journeysApi.plan, { query: { ...query, to: 'lindach:atlantis' } }),
    server.guest.refusal(journeysApi.plan, { query: { ...query, cursor: 'nonsense' } }),
    server.guest.refusal(journeysApi.read, { params: { id: 'nonsense' } }),
    server.guest.refusal(departuresApi.board, { ...board, params: { id: 'lindach:a/b c%' } }),
    server.guest.refusal(departuresApi.board, { ...board, query: { at: '1999-01-01T08:00:00Z' } }),
  ]);

  expect(refusals.map(({ status, code }) => `${status} ${code}`)).toEqual([
    '404 unknown_place',
    '400 bad_cursor',
    '404 unknown_journey',
    '404 unknown_place',
    '400 outside_timetable',
  ]);
});

test('past the bounded queue a search is refused before the others are answered, and the queue recovers', async () => {
  const { journeys } = await server.guest.call(journeysApi.plan, { query });
  const outcomes: string[] = [];

  // One runs, the most allowed wait, and three are too many.
  const searches = Array.from({ length: MOST_WAITING_PER_WORKER + 4 }, () =>
    server.app.features.planning.readJourney(journeys[0].id).then(
      () => outcomes.push('answered'),
      error => outcomes.push(`${error.status} ${error.code}`),
    ),
  );
  await Promise.all(searches);

  expect(outcomes.slice(0, 3)).toEqual(Array(3).fill('503 planner_busy'));
  expect(new Set(outcomes.slice(3))).toEqual(new Set(['answered']));
  expect((await server.guest.call(journeysApi.plan, { query })).journeys).toHaveLength(6);
});

test.each([`/journeys?${new URLSearchParams(query)}`, '/places?q=markt'])(
  'the threads hear when the caller of %s hangs up',
  async path => {
    const leaving = new AbortController();
    const run = vi
      .spyOn(ThreadPool.prototype, 'run')
      .mockImplementation(() => new Promise(() => leaving.abort()));

    await expect(fetch(server.url + path, { signal: leaving.signal })).rejects.toThrow('aborted');

    await expect.poll(() => run.mock.lastCall[1].signal.aborted).toBe(true);
  },
);

test("an address's costly searches take turns apart from its usual ones", async () => {
  const run = vi.spyOn(ThreadPool.prototype, 'run');

  for (const changes of [
    {},
    { at: '2027-01-06T08:00:00Z' },
    { at: '2027-06-01T08:00:00Z' },
    { via: 'lindach:klinikum' },
  ])
    await server.guest.call(journeysApi.plan, { query: { ...query, ...changes } });

  const [now, tomorrow, far, via] = run.mock.calls.map(([, caller]) => caller.client);
  expect([tomorrow, via]).toEqual([now, far]);
  expect(far).not.toBe(now);
});

test('/health is degraded while a thread is missing', async () => {
  const threads = [{ pool: 'journeys', wanted: 2, up: 1, waiting: 0 }];
  vi.spyOn(server.app.features.planning, 'threadHealth').mockReturnValueOnce(threads);

  expect(await server.guest.call(regionApi.health)).toMatchObject({ status: 'degraded', threads });
  expect(await server.guest.call(regionApi.health)).toMatchObject({ status: 'ok' });
});

test('a shared value is written and read once for each version', () => {
  const read = createOpener();
  const [calm, late] = [{ delays: Int32Array.of(0) }, { delays: Int32Array.of(180) }];
  const send = (value: object) => read(structuredClone(share(value)));

  expect(send(calm)).toBe(send(calm));
  expect(send(late)).toEqual(late);
});

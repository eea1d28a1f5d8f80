import { carOffersApi, regionApi, stationsApi } from '@halto/contract';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createApiClient } from '../../../../../test/server/apiClient';
import { startTestServer } from '../../../../../test/server/testServer';
import { listen } from '../../../http/listen';
import { GbfsFeed } from '../gbfs/GbfsFeed';

const PUBLISHED = '2027-01-05T06:50:00.000Z';
const HERE = { lat: 49.5, lon: 10.2 };

let host, server, source;
/** For each file its data, or a status to fail with. */
let files = {};
let fetched: string[] = [];

function answer(request: Request) {
  const name = new URL(request.url).pathname.slice(1);
  fetched.push(name);
  const data = request.headers.get('x-key') === 'ours' ? (files[name] ?? 404) : 403;
  if (typeof data === 'number') return new Response('<html>', { status: data });

  const ttl = name === 'station_status' ? 0 : 1e6;
  return new Response('\uFEFF' + JSON.stringify({ last_updated: PUBLISHED, ttl, data }));
}

function publish(counts) {
  const names = ['system_information', 'station_information', 'station_status', 'free_bike_status'];
  files = {
    gbfs: { de: { feeds: names.map(name => ({ name, url: `${host.url}/${name}` })) } },
    system_information: { name: 'Stadtauto' },
    station_information: {
      stations: counts.map((_, id) => ({
        station_id: id,
        name: `Station ${id}`,
        ...HERE,
        lat: HERE.lat + id / 1000,
      })),
    },
    station_status: {
      stations: counts.map((count, id) => ({
        station_id: id,
        num_bikes_available: count,
        is_renting: count !== 'closed',
      })),
    },
  };
  return refresh();
}

const refresh = () => server.app.features.stations.refresh();
const health = async () => (await server.guest.call(regionApi.health)).feeds[0];
const idsOf = ({ stations }) => stations.map(station => station.id);

beforeAll(async () => {
  host = await listen(answer, { host: '127.0.0.1', port: 0 });
  source = { id: 'cars', kind: 'carshare', url: `${host.url}/gbfs`, headers: { 'x-key': 'ours' } };
  server = await startTestServer({ config: { gbfs: [source] } });
});
beforeEach(() => publish([2, 0, -1, 'closed']));
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close().then(host.close));

test("a station is named in the rider's language, or else in English, or else as the feed has it", async () => {
  const names = [
    { en: 'Market', 'de-AT': 'Markt' },
    { fr: 'Gare', de: ' ', en: 'Station' },
    { fr: 'Mairie' },
  ];
  names.forEach((name, index) => {
    files['station_information'].stations[index].name = Object.entries(name).map(
      ([language, text]) => ({ language, text }),
    );
  });
  await refresh();

  async function namesIn(language) {
    const guest = createApiClient(server.url, { 'accept-language': language });
    const { stations } = await guest.call(stationsApi.nearby, { query: HERE });
    return stations.map(({ name }) => name);
  }
  expect(await namesIn('de')).toEqual(['Markt', 'Station', 'Mairie', 'Station 3']);
  expect(await namesIn('en')).toEqual(['Market', 'Station', 'Mairie', 'Station 3']);
});

test('finds stations by distance, by box and by id', async () => {
  const { guest } = server;
  const near = await guest.call(stationsApi.nearby, { query: { ...HERE, lat: 49.503 } });
  const bbox = [10.1, 49.5005, 10.3, 49.5025];

  expect(near.stations.map(station => station.distanceMetres)).toEqual([0, 111, 222, 334]);
  expect(idsOf(await guest.call(stationsApi.inBox, { query: { bbox } }))).toEqual([
    'cars:1',
    'cars:2',
  ]);
  expect(idsOf(await guest.call(stationsApi.inBox, { query: { bbox, kind: 'bike' } }))).toEqual([]);
  expect(await guest.call(stationsApi.read, { params: { id: 'cars:0' } })).toMatchObject({
    operator: 'Stadtauto',
    kind: 'carshare',
    available: 2,
    bookable: false,
  });
  expect((await guest.refusal(stationsApi.read, { params: { id: 'cars:9' } })).status).toBe(404);
});

test('a box with too many gives stations from all over it, even among the first few', async () => {
  await publish(Array(701).fill(1));

  const { stations } = await server.guest.call(stationsApi.inBox, {
    query: { bbox: [10.1, 49.5, 10.3, 50.2] },
  });
  const tenthsOfDegree = stations.slice(0, 16).map(({ lat }) => Math.floor((lat - HERE.lat) * 10));

  expect(new Set(idsOf({ stations })).size).toBe(500);
  expect(new Set(tenthsOfDegree)).toEqual(new Set([0, 1, 2, 3, 4, 5, 6]));
});

test('the planner gets the open car stations, and a new array only if they change', async () => {
  const { carStations } = server.app.features.stations;
  const before = carStations();
  expect(idsOf({ stations: before })).toEqual(['cars:0', 'cars:1', 'cars:2']);
  expect(before.map(station => station.emptyNow)).toEqual([false, true, false]);

  await publish([5, 0, -1, 'closed']);
  expect(carStations()).toBe(before);

  await publish([0, 0, -1, 'closed']);
  expect(carStations().map(station => station.emptyNow)).toEqual([true, true, false]);
});

test('a missing optional file is no error, and a bad row is counted', async () => {
  files.station_information.stations.push({ station_id: 'nowhere' });
  await refresh();

  expect(await health()).toMatchObject({ up: true, problem: null, matchedShare: 0.9 });
});

test.each([
  ['gbfs', 503, 'gbfs: It answered with status 503.'],
  ['station_status', 404, 'station_status: It answered with status 404.'],
  ['station_status', 200, 'station_status: It is not JSON.'],
  ['station_information', { stations: [{}] }, 'station_information: None of its rows can be read.'],
])('when %s gives %o, the last data stays with its true age', async (name, content, problem) => {
  files[name] = content;
  await refresh();

  expect(await server.guest.call(stationsApi.read, { params: { id: 'cars:0' } })).toMatchObject({
    available: 2,
    updatedAt: PUBLISHED,
  });
  expect(await health()).toMatchObject({ up: false, problem });
});

test('each file is fetched as its ttl says, within bounds', async () => {
  const feed = new GbfsFeed(source, server.app.services);
  const time = vi.spyOn(performance, 'now');

  async function pollAt(seconds) {
    fetched = [];
    time.mockReturnValue(seconds * 1000);
    return [await feed.poll(new AbortController().signal), fetched.length];
  }

  expect(await pollAt(0)).toEqual([15_000, 5]);
  expect(await pollAt(5)).toEqual([10_000, 0]);
  expect(await pollAt(15)).toEqual([15_000, 1]);
  expect(await pollAt(3600)).toEqual([15_000, 5]);
});

test('with no operator connected, stations are listed and booking is off', async () => {
  const query = { stationId: 'cars:0', pickUpAt: PUBLISHED, returnAt: PUBLISHED };

  expect(await server.guest.call(carOffersApi.operator)).toEqual({ operator: null });
  expect((await server.guest.refusal(carOffersApi.list, { query })).code).toBe('carshare_off');
});

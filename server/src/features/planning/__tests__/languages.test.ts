import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  checkInApi,
  departuresApi,
  journeysApi,
  placesApi,
  runsApi,
  savedStopId,
  taxiBusApi,
  taxiBusBookingFor,
} from '@halto/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { feedFiles, pointAt } from '../../../../../planner/src/__tests__/support';
import { zipOf } from '../../../../../planner/src/__tests__/support/folders';
import { messageOf } from '../../../../../planner/src/live/__tests__/messages';
import { createApiClient } from '../../../../../test/server/apiClient';
import { TEST_START } from '../../../../../test/server/testDay';
import { startTestServer } from '../../../../../test/server/testServer';
import { inLanguage } from '../../../language';
import { MOST_WAITING_PER_WORKER, startSearches } from '../searches';

const FEED = `
  stop A x=0 stop_name=Genève
  stop B x=9000 stop_name=Lac
  bus trip_headsign=Lac: A 12:00 pickup_type=2, B 12:20
  translations table_name=stops field_name=stop_name language=de translation=Genf record_id=A
  translations table_name=stops field_name=stop_name language=en translation=Geneva record_id=A
  translations table_name=stops field_name=stop_name language=it translation=Ginevra record_id=A
  translations table_name=trips field_name=trip_headsign language=de translation=See field_value=Lac
`;
const query = { from: 'lake:A', to: 'lake:B' };

const inBoth = (en, de) => ({
  translation: Object.entries({ en, de }).map(([language, text]) => ({ language, text })),
});
const alert = {
  informedEntity: [{ routeId: 'bus' }],
  headerText: inBoth('Roadworks', 'Bauarbeiten'),
  url: inBoth('https://example.org/en', 'https://example.org/de'),
};
const operator = createServer((_, response) =>
  response.end(messageOf([{ alert }], { timestamp: Date.parse(TEST_START) / 1000 })),
);

let regionDir, server, english, german;
beforeAll(async () => {
  regionDir = await mkdtemp(join(tmpdir(), 'halto-test-'));
  await writeFile(join(regionDir, 'lake.zip'), zipOf(feedFiles(FEED)));
  await once(operator.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${(operator.address() as any).port}`;
  server = await startTestServer({
    settings: { REGION_DIR: regionDir },
    config: { realtime: [{ feed: 'lake', url }] as any },
  });
  await server.app.features.realtime.refresh();
  english = server.guest;
  german = createApiClient(server.url, { 'accept-language': 'de-CH, en;q=0.5' });
});
afterAll(async () => {
  await server.close();
  operator.close();
  await rm(regionDir, { recursive: true });
});

test('riders who plan at once each get their own names and notices, under one id', async () => {
  const pages = [german, english].map(rider => rider.call(journeysApi.plan, { query }));
  const [de, en] = (await Promise.all(pages)).map(page => page.journeys[0]);

  expect(de.id).toBe(en.id);
  expect(de.legs[0]).toMatchObject({
    from: { name: 'Genf' },
    direction: 'See',
    notices: [{ title: 'Bauarbeiten', url: 'https://example.org/de' }],
  });
  expect(en.legs[0]).toMatchObject({
    from: { name: 'Geneva' },
    direction: 'Lac',
    notices: [{ title: 'Roadworks', url: 'https://example.org/en' }],
  });
});

test('a stop is found by any of its names, and one saved in English opens in German', async () => {
  for (const q of ['Genf', 'geneve', 'Ginevra']) {
    const { places } = await german.call(placesApi.search, { query: { q } });
    expect(places).toMatchObject([
      { id: 'lake:A', name: 'Genf', category: 'Haltestelle', categoryCode: 'stop' },
    ]);
  }

  // So far from where it stands now that only its name can tell.
  const id = savedStopId({ id: '', kind: 'stop', name: 'Geneva', ...pointAt(200) });
  const board = await german.call(departuresApi.board, { params: { id }, query: {} });
  const run = await german.call(runsApi.read, { params: { id: board.departures[0].runId } });

  expect([board.stop.name, run.calls[0].name]).toEqual(['Genf', 'Genf']);
  expect(board.departures[0].notices[0].title).toBe('Bauarbeiten');
});

test.each([
  [400, 'Near Geneva', 'Nähe Genf'],
  [1100, 'Point on the map', 'Punkt auf der Karte'],
])('a bare point %i m from a stop has one id in all languages', async (metres, en, de) => {
  const named = async rider =>
    (await rider.call(placesApi.reverse, { query: pointAt(-metres) })).places[0];
  const { id, name } = await named(english);
  const { direct } = await german.call(journeysApi.plan, { query: { from: id, to: query.from } });

  expect(name).toBe(en);
  expect(await named(german)).toMatchObject({ id, name: de });
  expect(direct[0].legs[0].from.name).toBe(de);
});

test('refusals and reasons for an empty page are worded by the threads in German', async () => {
  const reason = async change =>
    (await german.call(journeysApi.plan, { query: { ...query, ...change } })).emptyReason.message;

  expect(await reason({ at: '2029-01-01T08:00:00Z' })).toBe(
    'Dieses Datum liegt außerhalb des Fahrplans. Er gilt vom 1. Januar 2027 bis zum 31. Dezember 2027.',
  );
  expect(await reason({ modes: ['bus', 'rail'] })).toBe(
    'Keine Verbindung passt zu Ihren Optionen (ohne Taxibus).',
  );
  expect(await german.refusal(journeysApi.read, { params: { id: 'x' } })).toEqual({
    status: 404,
    code: 'unknown_journey',
    message: 'Diese Verbindung wurde nicht gefunden. Bitte suchen Sie erneut.',
  });
});

test('a search that an English one pushes out of the queue is refused in German', async () => {
  const searches = await startSearches(server.app.services, () => ({
    now: server.clock.now(),
    live: server.app.features.realtime.snapshot(),
    carStations: [],
  }));
  const ask = language =>
    inLanguage(language, () => searches.journeys({ kind: 'prepare' }, { client: language })).then(
      () => [],
      error => error.message,
    );

  const crowd = Array.from({ length: MOST_WAITING_PER_WORKER + 1 }, () => ask('de'));
  const refusals = (await Promise.all([...crowd, ask('en')])).flat();
  await searches.close();

  expect(refusals).toEqual([expect.stringContaining('Gerade werden')]);
});

test('check-in lists stops in each language, and a driver gets the names of the feed', async () => {
  const lists = await Promise.all(
    [german, english].map(rider => rider.call(checkInApi.stops, { query: {} })),
  );
  const { journeys } = await english.call(journeysApi.plan, { query });
  const body = { ridesId: journeys[0].ridesId, rideIndex: 0, passengers: 1, bike: false };
  const booking = await (await server.signIn()).call(taxiBusApi.book, { body });

  expect(lists.map(list => list.stops[0].name)).toEqual(['Genf', 'Geneva']);
  expect(lists[0].version).not.toBe(lists[1].version);
  expect(taxiBusBookingFor(journeys[0].legs[0], [booking]).pickupStop).toBe('Geneva');
  expect(await server.app.features.taxiBus.listRequests()).toMatchObject([
    { pickupStop: 'Genève' },
  ]);
});

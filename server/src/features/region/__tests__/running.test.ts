import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { departuresApi, journeysApi, placesApi, regionApi, stationsApi } from '@halto/contract';
import { describeRegion, importFolder, loadRegion } from '@halto/planner';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { afterAll, beforeAll, expect, inject, onTestFinished, test, vi } from 'vitest';
import { START_POSITION } from '../../../../../dev/demo-region/landmarks';
import { createSettableClock } from '../../../../../dev/server/clock';
import { startInbox } from '../../../../../dev/server/inbox';
import { DEVELOPMENT_SETTINGS } from '../../../../../dev/server/settings';
import { startSharingOperators } from '../../../../../dev/server/sharing';
import { feedFiles } from '../../../../../planner/src/__tests__/support';
import { folderOf, zipOf } from '../../../../../planner/src/__tests__/support/folders';
import { delayed, messageOf } from '../../../../../planner/src/live/__tests__/messages';
import { createApiClient, newEmail } from '../../../../../test/server/apiClient';
import { createTestDatabase } from '../../../../../test/server/testDatabases';
import { systemClock } from '../../../clock';
import { connectClient } from '../../../db/migrate';
import { listen } from '../../../http/listen';
import { createLog } from '../../../log';
import { startServer } from '../../../server';
import { readSettings } from '../../../settings';
import { RegionFiles, SETTLED_AFTER_MS } from '../RegionFiles';

const OLD = zipOf(feedFiles('t: Mill 08:00, Pier 08:10'));
const NEW = zipOf(feedFiles('early: Quarry 06:00, Mill 06:10', 't: Mill 08:30, Pier 08:40'));
const ends = { query: { from: 'test:Mill', to: 'test:Pier' } };

const startLiveFeed = () =>
  listen(() => new Response(messageOf([delayed('t', 120)], {})), { host: '127.0.0.1', port: 0 });

let database, inbox, liveFeed;
beforeAll(async () => {
  database = await createTestDatabase(inject('templateDatabaseUrl'));
  inbox = await startInbox({ now: () => new Date() });
  liveFeed = await startLiveFeed();
});
afterAll(() => Promise.all([database.drop(), inbox.close(), liveFeed.close()]));

async function serve(files, changes = {}) {
  const clock = createSettableClock('2027-01-05T07:50:00+01:00');
  const settings = readSettings({
    ...DEVELOPMENT_SETTINGS,
    DATABASE_URL: database.url,
    REGION_DIR: folderOf(files),
    CACHE_DIR: folderOf(),
    PUBLIC_URL: 'https://localhost',
    SMTP_URL: inbox.smtpUrl,
    PORT: '0',
    PLANNER_WORKERS: '1',
    ...changes,
  });
  const start = () =>
    startServer({
      settings,
      clock,
      log: createLog('silent'),
      paymentProvider: null,
      workersDir: inject('workersDir'),
    });
  // From the source, the import's own process takes seconds to start.
  await loadRegion(settings.regionDir, settings);
  let server = await start();
  onTestFinished(() => server.close());

  const call = (endpoint, input?) => createApiClient(server.url).call(endpoint, input);
  return {
    clock,
    call,
    server: () => server,
    write: (name, content) => writeFileSync(join(settings.regionDir, name), content),
    remove: name => rmSync(join(settings.regionDir, name)),
    ride: async () => (await call(journeysApi.plan, ends)).journeys[0].legs.find(leg => leg.tripId),
    async settle() {
      await server.checkFiles();
      clock.set(addMilliseconds(clock.now(), SETTLED_AFTER_MS));
      await server.checkFiles();
    },
    async restart() {
      await server.close();
      server = await start();
    },
  };
}

test('changed files take over once they have settled, with live times and no failed call', async () => {
  const config = JSON.stringify({ realtime: [{ feed: 'test', url: liveFeed.url }] });
  const halto = await serve({ 'test.zip': OLD, 'region.json': config });
  await expect.poll(halto.ride).toMatchObject({ liveDep: '2027-01-05T07:02:00.000Z' });

  halto.write('test.zip', NEW);
  await halto.server().checkFiles();
  const seen = new Set([(await halto.ride()).liveDep]);

  let isSwapping = true;
  async function keepAsking() {
    while (isSwapping) {
      seen.add((await halto.ride()).liveDep);
      await halto.call(placesApi.search, { query: { q: 'mill' } });
      await halto.call(departuresApi.board, { params: { id: 'test:Mill' }, query: {} });
    }
  }
  await Promise.all([keepAsking(), halto.settle().finally(() => (isSwapping = false))]);
  seen.add((await halto.ride()).liveDep);

  expect([...seen]).toEqual(['2027-01-05T07:02:00.000Z', '2027-01-05T07:32:00.000Z']);
  expect(await halto.call(placesApi.search, { query: { q: 'quarry' } })).toMatchObject({
    places: [{ name: 'Quarry' }],
  });
  expect(await halto.call(regionApi.health)).toMatchObject({ status: 'ok' });
});

test('live times outlast a change while their feed is down', async () => {
  const feed = await startLiveFeed();
  const configOf = name => JSON.stringify({ name, realtime: [{ feed: 'test', url: feed.url }] });
  const halto = await serve({ 'test.zip': OLD, 'region.json': configOf('Before') });
  await expect.poll(halto.ride).toMatchObject({ liveDep: '2027-01-05T07:02:00.000Z' });
  await feed.close();

  halto.write('region.json', configOf('After'));
  await halto.settle();

  expect(await halto.call(regionApi.read)).toMatchObject({ name: 'After' });
  expect(await halto.ride()).toMatchObject({ liveDep: '2027-01-05T07:02:00.000Z' });
});

test('a call that began before a change is answered after it', async () => {
  const halto = await serve({ 'test.zip': OLD });
  const underWay = request(`${halto.server().url}/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(underWay, 'continue');

  halto.write('region.json', '{ name: "Harbour" }');
  await halto.settle();
  const [response] = await once(underWay.end(JSON.stringify({ email: newEmail() })), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await halto.call(regionApi.read)).toMatchObject({ name: 'Harbour' });
});

test('a region that has been replaced is not kept in memory', async () => {
  setFlagsFromString('--expose-gc');
  const collectGarbage = runInNewContext('gc');
  const watch = vi.spyOn(RegionFiles.prototype, 'watch');
  await serve({ 'test.zip': OLD });

  async function swap() {
    const region = await loadRegion(folderOf({ 'test.zip': NEW }), { cacheDir: folderOf() });
    await watch.mock.lastCall[0](region);
    return new WeakRef(region.timetable);
  }
  const [replaced, current] = [await swap(), await swap()];

  await vi.waitFor(
    () => {
      collectGarbage();
      expect([replaced, current].map(timetable => Boolean(timetable.deref()))).toEqual([
        false,
        true,
      ]);
    },
    { timeout: 40_000, interval: 1000 },
  );
});

test('a half-copied file leaves the last good region in service, through a restart too', async () => {
  const halto = await serve({ 'test.zip': OLD, 'region.json': '{ name: "Harbour" }' });
  halto.write('test.zip', NEW.subarray(0, 300));

  for (const step of [halto.settle, halto.restart]) {
    await step();
    expect(await halto.ride()).toMatchObject({ plannedDep: '2027-01-05T07:00:00.000Z' });
    expect(await halto.call(regionApi.read)).toMatchObject({ name: 'Harbour' });
    expect(await halto.call(regionApi.health)).toMatchObject({
      status: 'degraded',
      timetable: { problem: expect.stringContaining('test.zip') },
    });
  }

  halto.write('test.zip', OLD);
  await halto.settle();
  expect(await halto.call(regionApi.health)).toMatchObject({ status: 'ok' });
});

test('so does a region.json that is broken, and an empty folder', async () => {
  const halto = await serve({ 'test.zip': OLD });
  const problemAfter = async change => {
    change();
    await halto.settle();
    return (await halto.call(regionApi.health)).timetable.problem;
  };

  expect(await problemAfter(() => halto.write('region.json', '{ name'))).toMatch(
    /^region.json is not valid JSON/,
  );
  expect(await problemAfter(() => halto.remove('test.zip'))).toMatch(
    /^The region's folder holds no GTFS feed/,
  );
  expect(await halto.ride()).toMatchObject({ plannedDep: '2027-01-05T07:00:00.000Z' });
});

test("stations outlast a change while their feed is down, and a region that lacks the operator's is refused", async () => {
  const operators = await startSharingOperators({
    clock: systemClock,
    publicUrl: 'https://localhost',
  });
  const configOf = name => JSON.stringify({ ...operators.feeds, name });
  const halto = await serve(
    { 'test.zip': OLD, 'region.json': configOf('Before') },
    operators.settings,
  );
  const nearby = async () =>
    (await halto.call(stationsApi.nearby, { query: START_POSITION })).stations;
  await expect.poll(nearby).not.toEqual([]);
  await operators.close();

  halto.write('region.json', '{}');
  await halto.settle();
  expect((await halto.call(regionApi.health)).timetable.problem).toMatch(
    /^CARSHARE_FEED .* region.json/,
  );

  halto.write('region.json', configOf('After'));
  await halto.settle();
  expect(await halto.call(regionApi.read)).toMatchObject({ name: 'After' });
  expect(await nearby()).not.toEqual([]);
});

test('files that change during their import are not cached as what they were before', async () => {
  const dir = folderOf({ 'test.zip': OLD });
  const runImport = (folder, onProgress) => {
    writeFileSync(join(dir, 'test.zip'), NEW);
    return importFolder(folder, onProgress);
  };

  await expect(loadRegion(dir, { cacheDir: folderOf(), runImport })).rejects.toThrow(
    'changed while',
  );
});

test('one feed that has run out is reported, though another lasts', async () => {
  const buses = feedFiles('bus: Mill 09:00, Pier 09:20');
  buses['calendar.txt'] = buses['calendar.txt'].replaceAll('20271231', '20270107');
  const files = { 'buses.zip': zipOf(buses), 'test.zip': OLD };
  const halto = await serve(files);

  halto.clock.set('2027-01-07T23:00:00+01:00');
  expect(await halto.call(regionApi.health)).toMatchObject({ status: 'ok' });

  halto.clock.set('2027-01-08T00:30:00+01:00');
  expect(await halto.call(regionApi.health)).toMatchObject({
    status: 'degraded',
    timetable: {
      daysLeft: -1,
      feeds: [
        { file: 'buses.zip', lastDay: '2027-01-07', daysLeft: -1 },
        { file: 'test.zip', lastDay: '2027-12-31', daysLeft: 357 },
      ],
    },
  });
  expect(describeRegion(await loadRegion(folderOf(files), { cacheDir: folderOf() }))).toMatch(
    /buses.zip .*last day 2027-01-07/,
  );
});

test('metrics have a port of their own, outlast a change of region, and name no place', async () => {
  const halto = await serve({ 'test.zip': OLD }, { METRICS_PORT: '0' });
  const scrape = async () => (await fetch(`${halto.server().metricsUrl}/metrics`)).text();
  await halto.ride();
  await halto.call(departuresApi.board, { params: { id: 'test:Mill' }, query: {} });

  halto.write('region.json', JSON.stringify({ realtime: [{ feed: 'test', url: liveFeed.url }] }));
  await halto.settle();
  const client = await connectClient(database.url);
  await client.query(`
    select graphile_worker.add_job('drop_failed_mail');
    select graphile_worker.add_job('send_mail', run_at => now() + interval '1 day')`);
  await client.end();

  await expect
    .poll(scrape)
    .toContain('halto_job_duration_seconds_count{task="drop_failed_mail",outcome="done"}');
  const metrics = await scrape();
  expect(metrics.split('\n')).toEqual(
    expect.arrayContaining([
      'halto_http_request_duration_seconds_count{method="GET",route="/journeys",status="200"} 1',
      'halto_search_duration_seconds_count{pool="journeys",outcome="answered"} 1',
      'halto_searches_waiting{pool="journeys"} 0',
      'halto_threads_up{pool="places"} 1',
      'halto_feed_up{feed="test#1",kind="realtime"} 1',
      'halto_timetable_days_left{file="test.zip"} 360',
      'halto_jobs_queued{task="send_mail"} 1',
    ]),
  );
  expect(metrics).not.toMatch(/Mill|127\.0\.0\.1/);
  expect((await fetch(`${halto.server().url}/metrics`)).status).toBe(404);
});

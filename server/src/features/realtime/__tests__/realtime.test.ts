import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { departuresApi, journeysApi, regionApi } from '@halto/contract';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import {
  alert,
  cancelled,
  delayed,
  messageOf,
  NEW,
  update,
} from '../../../../../planner/src/live/__tests__/messages';
import { TEST_START } from '../../../../../test/server/testDay';
import { startTestServer } from '../../../../../test/server/testServer';
import { addedRuns } from '../tables';

const BUS = '12-0-0758';
const KEY = 'secret-feed-key';
const START = Date.parse(TEST_START);

let server;
let answerUpdates;

const send =
  (entities, header: object = { timestamp: START / 1000 }) =>
  response =>
    response.end(messageOf(entities, header));

const operator = createServer((request, response) => {
  if (request.url === '/alerts') return send([alert('Diversion', [{ routeId: '12' }])])(response);
  if (request.headers.authorization !== KEY) return response.writeHead(401).end();
  answerUpdates(response);
});

function poll(answer) {
  answerUpdates = answer;
  return server.app.features.realtime.refresh();
}

async function busOnBoard() {
  const request = { params: { id: 'lindach:marktplatz' }, query: { at: TEST_START } };
  const { departures } = await server.guest.call(departuresApi.board, request);
  return departures.find(row => row.tripId === `lindach:${BUS}`);
}

async function busInJourney() {
  const query = { from: 'lindach:marktplatz', to: 'lindach:klinikum', at: TEST_START };
  const { journeys } = await server.guest.call(journeysApi.plan, { query });
  return journeys.flatMap(journey => journey.legs).find(leg => leg.tripId === `lindach:${BUS}`);
}

const health = () => server.guest.call(regionApi.health, {});

beforeAll(async () => {
  await once(operator.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(operator.address() as any).port}`;
  const realtime = [
    { feed: 'lindach', url: `${origin}/updates?key=${KEY}`, headers: { Authorization: KEY } },
    { feed: 'lindach', url: `${origin}/alerts` },
  ];

  answerUpdates = send([]);
  server = await startTestServer({ config: { realtime } });
});

beforeEach(() => {
  server.clock.set(TEST_START);
  return poll(send([delayed(BUS, 240), delayed('unknown', 60)]));
});

afterAll(async () => {
  await server.close();
  operator.close();
});

test('delays and notices from two addresses reach the board and the journey', async () => {
  const expected = { liveDep: '2027-01-05T07:13:00.000Z', notices: [{ title: 'Diversion' }] };

  expect(await busOnBoard()).toMatchObject(expected);
  expect(await busInJourney()).toMatchObject(expected);
});

test('/health has the age of each feed and the share that matched', async () => {
  expect((await health()).feeds).toMatchObject([
    {
      id: 'lindach#1',
      kind: 'realtime',
      up: true,
      matchedShare: 0.5,
      skippedUpdates: 1,
      updatedAt: new Date(START).toISOString(),
    },
    { id: 'lindach#2', up: true, matchedShare: null, problem: null },
  ]);
});

test('a feed that matches nothing is reported', async () => {
  await poll(send([delayed('unknown', 60)]));

  expect(await health()).toMatchObject({
    status: 'degraded',
    feeds: [
      { up: false, problem: 'None of its trip updates matches the timetable.' },
      { up: true },
    ],
  });
});

test('each message replaces the last, even one with nothing in it', async () => {
  await poll(send([cancelled(BUS)]));
  expect(await busOnBoard()).toMatchObject({ cancelled: true, liveDep: null });

  await poll(send([]));
  expect(await busOnBoard()).toMatchObject({ cancelled: false, liveDep: null });
});

test.each([
  ['is down', response => response.writeHead(503).end(), /status 503/],
  ['hangs up', response => response.destroy(), /cannot be reached/],
  ['is empty', response => response.end(), /empty/],
  [
    'is a web page',
    response => response.end('<html>Please sign in</html>'),
    /other than a GTFS-Realtime/,
  ],
  [
    'is cut short',
    response => response.end(messageOf([cancelled(BUS)]).subarray(0, -3)),
    /other than a GTFS-Realtime/,
  ],
  [
    'is huge',
    response =>
      response
        .writeHead(200, { 'content-encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(33 * 2 ** 20))),
    /larger than/,
  ],
])(
  'a feed that %s is reported, and planning goes on with its last message',
  async (_, answer, problem) => {
    await poll(answer);
    const report = await health();

    expect(report).toMatchObject({ status: 'degraded', feeds: [{ up: false }, { up: true }] });
    expect(report.feeds[0].problem).toMatch(problem);
    expect((await busInJourney()).liveDep).toBe('2027-01-05T07:13:00.000Z');
    expect(JSON.stringify([report, server.logLines])).not.toContain(KEY);
  },
);

test('a server that starts later knows the stops that an added run has passed', async () => {
  const stops = ['marktplatz', 'hauptbahnhof', 'klinikum'];
  const calls = stops.map((stopId, at) => ({
    stopId,
    departure: { time: START / 1000 + 60 * (at + 1) },
  }));
  const relief = (passed: number) =>
    send([update({ tripId: 'relief', scheduleRelationship: NEW }, calls.slice(passed))]);
  await poll(relief(0));
  const query = { from: 'lindach:marktplatz', to: 'lindach:klinikum', at: TEST_START };
  const [{ id, departAt }] = (await server.guest.call(journeysApi.plan, { query })).journeys;
  await expect.poll(() => server.db.$count(addedRuns)).toBe(1);

  await poll(relief(2));
  const { clock, database } = server;
  const later = await startTestServer({
    clock,
    database,
    config: server.app.services.region.config,
  });
  onTestFinished(() => later.close());
  await later.app.features.realtime.refresh();

  expect(await later.guest.call(journeysApi.read, { params: { id } })).toMatchObject({
    departAt,
    legs: [{ tripId: 'lindach:relief' }],
  });
});

test('planning does not wait for a slow feed', async () => {
  const asked = once(operator, 'held');
  const polled = poll(response => operator.emit('held', response));
  const [response] = await asked;

  expect((await busInJourney()).liveDep).toBe('2027-01-05T07:13:00.000Z');

  send([delayed(BUS, 60)])(response);
  await polled;
  expect((await busInJourney()).liveDep).toBe('2027-01-05T07:10:00.000Z');
});

test.each([
  ['an old timestamp', { timestamp: START / 1000 }],
  ['no timestamp', {}],
])(
  'a feed that repeats a message with %s is no longer live after 10 minutes',
  async (_, header) => {
    const frozen = send([delayed(BUS, 300)], header);
    await poll(frozen);
    const later = new Date(START + 11 * 60_000);
    server.clock.set(later);
    await poll(frozen);

    expect((await busOnBoard()).liveDep).toBeNull();
    expect((await busInJourney()).liveDep).toBeNull();
    expect((await health()).feeds[0]).toMatchObject({
      up: false,
      problem: expect.stringContaining('10 minutes'),
    });

    await poll(send([delayed(BUS, 300)], { timestamp: later.getTime() / 1000 }));
    expect((await busOnBoard()).liveDep).toBe('2027-01-05T07:14:00.000Z');
  },
);

test('times that have grown too old go at once, with no poll in between', async () => {
  server.clock.set(new Date(START + 10 * 60_000));
  expect([(await busOnBoard()).liveDep, (await busInJourney()).liveDep]).toEqual([null, null]);
});

test('a notice stays while it is served, however old its message, and 10 minutes more', async () => {
  const unchanged = send([delayed(BUS, 300), alert('Strike', [{ routeId: '12' }])]);
  const down = response => response.writeHead(503).end();

  async function noticesAfter(minutes, answer) {
    server.clock.set(new Date(START + minutes * 60_000));
    await poll(answer);
    return (await busOnBoard()).notices.map(notice => notice.title);
  }

  await poll(unchanged);
  expect(await noticesAfter(11, unchanged)).toEqual(['Strike', 'Diversion']);
  expect(await busInJourney()).toMatchObject({ liveDep: null, notices: { length: 2 } });
  expect((await health()).feeds).toMatchObject([{ up: false }, { up: true }]);

  expect(await noticesAfter(20, down)).toEqual(['Strike', 'Diversion']);
  expect(await noticesAfter(22, down)).toEqual(['Diversion']);
});

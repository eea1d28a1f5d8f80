import { delayMinutes, departuresApi, isLate, journeysApi, regionApi } from '@halto/contract';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startLiveSimulator } from '..';
import { TEST_START } from '../../../../test/server/testDay';
import { startTestServer } from '../../../../test/server/testServer';
import { createSettableClock } from '../../clock';

const BUS = 'lindach:12-0-0758';
const TRAIN = 'lindach:S2-0-0807';

const clock = createSettableClock(TEST_START);
let simulator;
let server;

function moveTo(instant) {
  clock.set(instant);
  return server.app.features.realtime.refresh();
}

async function put(path, body) {
  const { status } = await simulator.controls.request(path, {
    method: 'PUT',
    body: JSON.stringify(body),
  });
  await server.app.features.realtime.refresh();
  return status;
}

async function departuresAt(stop) {
  return (
    await server.guest.call(departuresApi.board, { params: { id: `lindach:${stop}` }, query: {} })
  ).departures;
}

async function journeysBetween(from, to) {
  return (
    await server.guest.call(journeysApi.plan, {
      query: { from: `lindach:${from}`, to: `lindach:${to}` },
    })
  ).journeys;
}

beforeAll(async () => {
  simulator = await startLiveSimulator({ clock });
  server = await startTestServer({ clock, config: simulator.feeds });
});

beforeEach(() => {
  simulator.reset();
  return moveTo(TEST_START);
});

afterAll(async () => {
  await server.close();
  await simulator.close();
});

test("the main station's board shows each kind of incident", async () => {
  const rows = await departuresAt('hauptbahnhof');

  expect(rows.filter(row => row.liveDep === row.plannedDep).length).toBeGreaterThan(5);
  expect(rows.some(row => isLate(delayMinutes(row.plannedDep, row.liveDep, 'departure')))).toBe(
    true,
  );
  expect(rows).toContainEqual(expect.objectContaining({ line: 'S 2', cancelled: true }));
  expect(rows).toContainEqual(
    expect.objectContaining({ line: 'RE 1', platform: '1', formerPlatform: '4' }),
  );
  expect(rows.find(row => row.line === '21').notices).toHaveLength(1);
});

test('a leg keeps its skipped stop and its notice, and names a changed platform', async () => {
  const legsBetween = async (from, to) =>
    (await journeysBetween(from, to)).flatMap(journey => journey.legs);
  const bus = (await legsBetween('wasserturm', 'suedfriedhof')).find(leg => leg.line === '21');

  expect(bus.intermediateStops.filter(stop => stop.skipped)).toMatchObject([{ name: 'Hauptpost' }]);
  expect(bus.notices).toMatchObject([{ title: 'Bus 21 does not stop at Hauptpost' }]);
  expect(await legsBetween('hauptbahnhof', 'seestadt')).toContainEqual(
    expect.objectContaining({ platform: '1', formerPlatform: '4' }),
  );
});

test.each([
  TEST_START,
  '2027-01-09T12:00:00+01:00',
  '2027-03-28T03:10:00+02:00',
  '2027-10-31T02:10:00+01:00',
])('every update matches a run at %s', async instant => {
  await moveTo(instant);
  const { feeds } = await server.guest.call(regionApi.health, {});
  expect(feeds).toMatchObject([{ up: true, matchedShare: 1 }, { up: true }]);
});

test('a delay set through the controls breaks a transfer', async () => {
  const isOffered = async () =>
    (await journeysBetween('stadion', 'waldheim')).some(({ legs }) =>
      [BUS, TRAIN].every(tripId => legs.some(leg => leg.tripId === tripId)),
    );
  await moveTo('2027-01-05T07:55:00+01:00');
  expect(await isOffered()).toBe(true);

  await put(`/runs/${BUS}`, { delayMinutes: 10 });
  const { runs } = await (await simulator.controls.request('/stops/marktplatz/runs')).json();

  expect(await isOffered()).toBe(false);
  expect(runs).toContainEqual(expect.objectContaining({ tripId: BUS, delayMinutes: 10 }));
});

test('on a punctual day, only what the controls set goes wrong', async () => {
  await put('/', { state: 'punctual' });
  await put(`/runs/${TRAIN}`, { cancelled: true });

  const troubled = (await departuresAt('hauptbahnhof')).filter(
    row => row.liveDep !== row.plannedDep,
  );
  expect(troubled).toMatchObject([{ tripId: TRAIN, cancelled: true }]);
});

test('the controls refuse an unknown run and a delay that is no number', async () => {
  expect(await put('/runs/lindach:none', { cancelled: true })).toBe(404);
  expect(await put(`/runs/${BUS}`, { delayMinutes: 'ten' })).toBe(400);
});

import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { metresBetween } from '@halto/contract';
import { JourneyPlanner, loadRegion, NO_LIVE_DATA } from '@halto/planner';
import { createOSMStream } from 'osm-pbf-parser-node';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { writeDemoRegion } from '..';
import { BIKE_STATION_SITES, CAR_STATION_SITES, START_POSITION } from '../landmarks';

let dir;

beforeAll(async () => {
  dir = await mkdtemp(join(tmpdir(), 'halto-demo-'));
  await writeDemoRegion(join(dir, 'morning'), new Date('2027-03-10T00:30:00+01:00'));
});

afterAll(() => rm(dir, { recursive: true }));

test('the same day gives the same bytes', async () => {
  await writeDemoRegion(join(dir, 'evening'), new Date('2027-03-10T23:30:00+01:00'));

  for (const file of ['lindach.zip', 'lindach.osm.pbf', 'region.json']) {
    const morning = await readFile(join(dir, 'morning', file));
    expect(morning.equals(await readFile(join(dir, 'evening', file))), file).toBe(true);
  }
});

test('every landmark stands at its address on the map', async () => {
  const houses = new Map();
  for await (const item of createOSMStream(join(dir, 'morning', 'lindach.osm.pbf')) as any) {
    houses.set(`${item.tags?.['addr:street']} ${item.tags?.['addr:housenumber']}`, item);
  }

  const start = { address: 'Lindenstraße 14', position: START_POSITION };
  const misplaced = [start, ...CAR_STATION_SITES, ...BIKE_STATION_SITES].filter(
    ({ address, position }) =>
      !houses.has(address) || metresBetween(houses.get(address), position) > 10,
  );
  expect(misplaced.map(site => site.address)).toEqual([]);
});

test('the importer reads it, and a ride to the campus leaves soon at any hour', async () => {
  const planner = new JourneyPlanner(
    await loadRegion(join(dir, 'morning'), { cacheDir: join(dir, 'cache') }),
  );

  for (let hour = 0; hour < 24; hour++) {
    const now = new Date(Date.UTC(2028, 2, 12, hour));
    const query = { from: 'lindach:marktplatz', to: 'lindach:campus' };
    const [first] = planner.plan(query, { now, live: NO_LIVE_DATA, carStations: [] }).journeys;

    expect(Date.parse(first.departAt) - now.getTime()).toBeLessThanOrEqual(30 * 60_000);
    expect(first.fare).toMatchObject({ tariffZoneFrom: '100', tariffZoneTo: '110' });
  }
});

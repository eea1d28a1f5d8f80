import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { mapRoutes } from '..';
import { writeDemoRegion } from '../../../demo-region';

const TOWN_CENTRE_TILE = '/14/8656/5588';

test("draws the region's own streets, and nothing for a region with no extract", async () => {
  const folder = await mkdtemp(join(tmpdir(), 'halto-map-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  expect((await mapRoutes(folder).request(TOWN_CENTRE_TILE)).status).toBe(204);

  await writeDemoRegion(folder, new Date('2027-01-05'));
  const routes = mapRoutes(folder);

  expect(await (await routes.request(TOWN_CENTRE_TILE)).text()).toContain('Lindenstraße');
  expect((await routes.request('/14/1/1')).status).toBe(204);
});

import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DEMO_FEED_ID } from './landmarks';
import { demoMap } from './map';
import { demoGtfs } from './network/gtfs';
import { DEMO_TARIFF } from './tariff';

const LINKS = {
  imprint: 'https://example.org/lindach/imprint',
  privacy: 'https://example.org/lindach/privacy',
  terms: 'https://example.org/lindach/terms',
  accessibility: 'https://example.org/lindach/accessibility',
};

/** Writes Lindach as a region folder whose timetable is valid around `today`. */
export async function writeDemoRegion(dir: string, today: Date): Promise<void> {
  const settings = { name: 'Lindach', tariff: DEMO_TARIFF, links: LINKS };

  await mkdir(dir, { recursive: true });
  await Promise.all([
    writeFile(join(dir, `${DEMO_FEED_ID}.zip`), demoGtfs(today)),
    writeFile(join(dir, `${DEMO_FEED_ID}.osm.pbf`), demoMap()),
    writeFile(join(dir, 'region.json'), `${JSON.stringify(settings, null, 2)}\n`),
  ]);
}

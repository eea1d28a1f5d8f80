import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeDemoRegion } from '../../dev/demo-region';

/** A Tuesday morning. Tests start here, so that none depends on the day it is run. */
export const TEST_START = '2027-01-05T08:00:00+01:00';

/** Writes the demo region for that day into a new temporary folder. */
export async function writeTestRegion(): Promise<string> {
  const regionDir = await mkdtemp(join(tmpdir(), 'halto-region-'));
  await writeDemoRegion(regionDir, new Date(TEST_START));
  return regionDir;
}

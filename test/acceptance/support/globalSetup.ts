import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../../dev/vite';
import { writeTestRegion } from '../../server/testDay';

/** Builds the app and writes the region once. Workers find both through the environment. */
export default async function globalSetup() {
  const appDir = await mkdtemp(join(tmpdir(), 'halto-app-'));
  const [regionDir] = await Promise.all([writeTestRegion(), buildApp(appDir)]);

  process.env.ACCEPTANCE_APP_DIR = appDir;
  process.env.ACCEPTANCE_REGION_DIR = regionDir;

  return async () => {
    await Promise.all([appDir, regionDir].map(dir => rm(dir, { recursive: true })));
  };
}

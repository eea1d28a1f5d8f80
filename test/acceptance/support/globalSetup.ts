import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildApp } from '../../../dev/vite';
import { buildWorkers } from '../../server/buildWorkers';
import { writeTestRegion } from '../../server/testDay';

/** Does once what all of Playwright's workers need. They find it through the environment. */
export default async function globalSetup() {
  const appDir = await mkdtemp(join(tmpdir(), 'halto-app-'));
  const [regionDir, workersDir] = await Promise.all([
    writeTestRegion(),
    buildWorkers(),
    buildApp(appDir),
  ]);

  process.env.ACCEPTANCE_APP_DIR = appDir;
  process.env.ACCEPTANCE_REGION_DIR = regionDir;
  process.env.ACCEPTANCE_WORKERS_DIR = workersDir;

  return async () => {
    await Promise.all([appDir, regionDir, workersDir].map(dir => rm(dir, { recursive: true })));
  };
}

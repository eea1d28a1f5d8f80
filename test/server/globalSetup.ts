import { rm } from 'node:fs/promises';
import { migrateDatabase } from '@halto/server';
import type { TestProject } from 'vitest/node';
import { buildWorkers } from './buildWorkers';
import { createTestDatabase, dropCopiesOf } from './testDatabases';
import { writeTestRegion } from './testDay';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
    demoRegionDir: string;
    workersDir: string;
  }
}

/** Does once what every test server would otherwise do for itself. */
export default async function globalSetup(project: TestProject): Promise<() => Promise<void>> {
  const template = await createTestDatabase();
  const [regionDir, workersDir] = await Promise.all([
    writeTestRegion(),
    buildWorkers(),
    migrateDatabase(template.url),
  ]);

  project.provide('templateDatabaseUrl', template.url);
  project.provide('demoRegionDir', regionDir);
  project.provide('workersDir', workersDir);

  return async () => {
    await Promise.all([
      dropCopiesOf(template.url),
      template.drop(),
      ...[regionDir, workersDir].map(dir => rm(dir, { recursive: true })),
    ]);
  };
}

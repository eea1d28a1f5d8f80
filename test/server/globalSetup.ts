import { rm } from 'node:fs/promises';
import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '@halto/server';
import { createTestDatabase } from './testDatabases';
import { writeTestRegion } from './testDay';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
    demoRegionDir: string;
  }
}

/** Migrates once and writes the demo region once; every test server starts from these. */
export default async function globalSetup(project: TestProject): Promise<() => Promise<void>> {
  const regionDir = await writeTestRegion();
  const template = await createTestDatabase();
  await migrateDatabase(template.url);

  project.provide('templateDatabaseUrl', template.url);
  project.provide('demoRegionDir', regionDir);

  return async () => {
    await Promise.all([template.drop(), rm(regionDir, { recursive: true })]);
  };
}

import { defineConfig } from 'vitest/config';

const IMPORT_TIMEOUT_MS = 300_000;

export default defineConfig({
  test: {
    setupFiles: ['test/seedProperties.ts'],
    globalSetup: ['test/server/globalSetup.ts'],
    include: ['test/feeds/*.test.ts'],
    // Each file may hold a whole region in memory.
    maxWorkers: 2,
    testTimeout: IMPORT_TIMEOUT_MS,
    hookTimeout: IMPORT_TIMEOUT_MS,
  },
});

import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['test/seedProperties.ts'],
    // Loading the server takes longer than most test files, so a worker's files share its modules.
    isolate: false,
    restoreMocks: true,
    unstubEnvs: true,
    // By default Vitest leaves a core unused, which on two cores doubles the time.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'pure', include: ['{contract,planner}/src/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{server,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/feeds/**'],
          globalSetup: ['test/server/globalSetup.ts'],
        },
      },
    ],
  },
});

import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const shared = {
  setupFiles: ['test/seedProperties.ts'],
  // Loading the server takes longer than most test files, so a worker's files share its modules.
  isolate: false,
  restoreMocks: true,
  unstubEnvs: true,
  testTimeout: 60_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    // More than the cores, since server tests spend much of their time waiting.
    maxWorkers: Math.min(availableParallelism() + 1, 4),
    projects: [
      { test: { ...shared, name: 'pure', include: ['{contract,planner}/src/**/*.test.ts'] } },
      {
        test: {
          ...shared,
          name: 'server',
          include: ['{server,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'test/feeds/**'],
          setupFiles: [...shared.setupFiles, 'test/server/setup.ts'],
          globalSetup: ['test/server/globalSetup.ts'],
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});

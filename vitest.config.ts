import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['test/seedProperties.ts'],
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

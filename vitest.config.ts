import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,planner,server,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/feeds/**'],
    globalSetup: ['test/server/globalSetup.ts'],
    setupFiles: ['test/seedProperties.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

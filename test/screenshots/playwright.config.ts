import { defineConfig } from '@playwright/test';
import acceptance from '../acceptance/playwright.config';

export default defineConfig(acceptance, {
  globalSetup: '../acceptance/support/globalSetup.ts',
  use: { deviceScaleFactor: 1.5 },
});

import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: '*.scenarios.ts',
  outputDir: '../../test-results',
  use: { ...testConfig.use, deviceScaleFactor: 2 },
});

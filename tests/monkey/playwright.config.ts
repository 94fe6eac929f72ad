import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config';

export default defineConfig(browserTests, {
  testDir: '.',
  outputDir: `../../${browserTests.outputDir}`,
  retries: 0,
  timeout: 0,
});

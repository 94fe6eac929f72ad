import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, chromiumPath } from './tools/chromium';

// Workers inherit this, so that each run has one folder of its own.
process.env.RESULTS_DIR ??= `test-results/${Date.now()}-${process.pid}`;

export default defineConfig({
  testDir: 'tests/browser',
  outputDir: process.env.RESULTS_DIR,
  fullyParallel: true,
  forbidOnly: true,
  // Each browser keeps more than one core busy, but spends much of a test waiting.
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  // A shared machine can stall for seconds. A test that needed its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath(), args: CHROMIUM_FLAGS },
  },
});

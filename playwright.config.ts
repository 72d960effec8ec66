import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const PORT = Number(process.env.PREVIEW_PORT ?? 8091);
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  workers: availableParallelism(),
  reporter: 'dot',
  outputDir: `test-results/${PORT}`,
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screens', testDir: 'e2e', testMatch: 'screenChecks.ts' },
    {
      name: 'benchmark',
      testDir: 'benchmarks/ui',
      testMatch: '*.benchmark.ts',
      timeout: 0,
      use: { contextOptions: {}, actionTimeout: 120_000 },
    },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    // Requesting the bundle builds it before the first test starts.
    url: `${baseURL}/dev/index.bundle?platform=web&dev=false&minify=true`,
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 300_000,
  },
});

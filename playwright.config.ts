import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';

const chromiumPath = execSync('command -v chromium || command -v chromium-browser')
  .toString()
  .trim();

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    permissions: ['camera'],
    launchOptions: { executablePath: chromiumPath, args: ['--use-fake-device-for-media-stream'] },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    {
      name: 'benchmark',
      testDir: 'e2e/benchmark',
      timeout: 300_000,
      // The production API sends no CORS headers, and a phone sends no preflight requests.
      use: { launchOptions: { executablePath: chromiumPath, args: ['--disable-web-security'] } },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      use: { deviceScaleFactor: 1.5 },
    },
  ],
});

import { findChromium } from '@ideas/api/testing';
import { defineConfig } from '@playwright/test';

const executablePath = findChromium() ?? undefined;

if (!executablePath) {
  const advice = 'The browser tests need Chromium on PATH (on Debian: apt install chromium).';
  if (process.env.CI === 'true') throw new Error(advice);
  if (!process.env.TEST_WORKER_INDEX) console.warn(`Skipped. ${advice}`);
}

export default defineConfig({
  testMatch: '*.spec.ts',
  testIgnore: ['timings/**'],
  forbidOnly: process.env.CI === 'true',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
});

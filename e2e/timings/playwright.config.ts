import { defineConfig } from '@playwright/test';
import tests from '../playwright.config';

/** Every other file in this folder is a scenario that prints timings. None of them can fail on time. */
export default defineConfig({
  ...tests,
  testDir: '.',
  testMatch: '*.ts',
  testIgnore: 'playwright.config.ts',
  workers: 1,
  timeout: 900_000,
});

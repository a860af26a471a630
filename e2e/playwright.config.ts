import { defineConfig } from '@playwright/test';
import { LAUNCH, PHONE } from './browser';

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH, actionTimeout: 15_000, screenshot: 'only-on-failure' },
});

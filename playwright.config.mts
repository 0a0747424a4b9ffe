import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  tsconfig: 'test/browser/tsconfig.json',
  globalSetup: ['./test/support/buildServer.ts', './test/browser/support/buildApp.ts'],
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: chromiumOptions(), actionTimeout: 15_000 },
});

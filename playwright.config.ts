import { defineConfig } from '@playwright/test';
import { loadEnvironment } from './dev/scripts/environment';
import type { HarnessOptions } from './e2e/harness/fixtures';

loadEnvironment();

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const screenshotProjects = [
  { name: 'screenshots-390x844', viewport: LARGE_PHONE, fontScale: 1 },
  { name: 'screenshots-320x568', viewport: SMALL_PHONE, fontScale: 1 },
  { name: 'screenshots-font-200', viewport: LARGE_PHONE, fontScale: 2 },
].map(({ name, ...options }) => ({
  name,
  testDir: 'e2e/screenshots',
  // Chromium scales text only in mobile emulation. Reduce Motion ends the animations that never settle.
  use: {
    ...options,
    isMobile: true,
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' as const },
  },
}));

export default defineConfig<HarnessOptions>({
  globalSetup: './e2e/harness/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // A phone's start-up evaluates a development bundle, which is slow on a loaded machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: LARGE_PHONE,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  },
  projects: [{ name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' }, ...screenshotProjects],
});

import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions, sharpPictures } from './dev/chromium';

/** A page lives for seconds, too short to repay optimising its code or collecting its garbage often. */
const v8Flags = [
  '--no-maglev',
  '--no-turbofan',
  '--min-semi-space-size=32',
  '--single-threaded-gc',
  // Playwright asks for stack traces, for which V8 would parse the bundle a second time.
  '--no-enable-lazy-source-positions',
];

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  retries: 0,
  // One more than two cores can run, since a test spends part of its time waiting on a TV.
  workers: 3,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: chromiumLaunchOptions({ loopbackOnly: true, args: [`--js-flags=${v8Flags.join(' ')}`] }),
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2, launchOptions: chromiumLaunchOptions({ loopbackOnly: true, args: sharpPictures }) },
    },
  ],
});

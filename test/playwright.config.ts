import { defineConfig } from '@playwright/test';

import { PHONE } from './journeys/support/chromium';

export default defineConfig({
    testDir: 'journeys',
    testMatch: '*.journey.ts',
    globalSetup: './journeys/support/setUp.ts',
    outputDir: '../.cache/journeys',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    // A journey that needed another try is reported as flaky.
    retries: process.env.CI ? 2 : 0,
    reporter: 'list',
    // These only bound a failure. No journey measures time.
    timeout: 240_000,
    expect: { timeout: 30_000 },
    use: {
        ...PHONE,
        contextOptions: { reducedMotion: 'reduce' },
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
});

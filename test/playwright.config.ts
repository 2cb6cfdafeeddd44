import { defineConfig } from '@playwright/test';

export default defineConfig({
    testDir: 'journeys',
    testMatch: '*.journey.ts',
    globalSetup: './journeys/support/setUp.ts',
    outputDir: '../.cache/journeys',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    // These only bound a failure. No journey measures time.
    timeout: 240_000,
    expect: { timeout: 30_000 },
    use: {
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: 2,
        isMobile: true,
        hasTouch: true,
        locale: 'en-US',
        timezoneId: 'America/New_York',
        contextOptions: { reducedMotion: 'reduce' },
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
    },
});

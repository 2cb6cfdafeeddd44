import { defineConfig } from 'vitest/config';

/** Apart from the other tests, because exporting the app for three platforms takes minutes. */
export default defineConfig({
    resolve: { tsconfigPaths: true },
    test: { include: ['test/bundles/*.test.ts'], testTimeout: 180_000, hookTimeout: 1_800_000 },
});

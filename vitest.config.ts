import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

import { findPostgres } from './test/support/postgres.ts';

/** These run on both databases, except `*.postgres.test.ts`, which need what only a real server has. */
const API_TESTS = ['server/**/*.test.ts', 'test/api/**/*.test.ts'];

const projects: TestProjectInlineConfiguration['test'][] = [
    { name: 'unit', include: ['core/**/*.test.ts', 'test/{native,text,transport}/**/*.test.ts'] },
    {
        name: 'pglite',
        include: [
            ...API_TESTS,
            'test/command/**/*.test.ts',
            'dev/**/*.test.ts',
            '!dev/app/**',
            '!**/*.postgres.test.ts',
        ],
    },
];

if (findPostgres() ?? process.env.CI)
    projects.push({ name: 'postgres', include: API_TESTS, globalSetup: 'test/support/setUpPostgres.ts' });
else
    console.warn(
        'PostgreSQL is not installed, so the API tests run on PGlite alone. Install postgresql to run them on both.',
    );

export default defineConfig({
    resolve: { tsconfigPaths: true },
    test: {
        globalSetup: 'test/support/setUpShared.ts',
        projects: projects.map((test) => ({
            resolve: { tsconfigPaths: true },
            test: { testTimeout: 180_000, hookTimeout: 180_000, ...test },
        })),
    },
});

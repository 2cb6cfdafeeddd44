import { type TestProject } from 'vitest/node';

import { findPostgres, startPostgres } from './postgres';

declare module 'vitest' {
    // eslint-disable-next-line @typescript-eslint/naming-convention -- the name is Vitest's
    interface ProvidedContext {
        postgresUrl: string | undefined;
    }
}

export async function setup(project: TestProject): Promise<() => void> {
    const programs = findPostgres();
    if (!programs) throw new Error('These tests need PostgreSQL’s server programs. Install postgresql.');
    const postgres = await startPostgres(programs);
    project.provide('postgresUrl', postgres.url);
    return postgres.stop;
}

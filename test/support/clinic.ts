import { afterAll, afterEach, beforeEach, expect, inject } from 'vitest';

import { TestClinic } from './TestClinic';
import { createDatabase } from './postgres';
import { startStandIn } from '../stand-in/standIn';

/** A Monday, 7:00 in New York. Every test starts here. */
export const START = Date.parse('2027-02-01T12:00:00Z');

/** A new database when the tests are running on PostgreSQL, and nothing when they are on PGlite. */
export async function databaseUrlUnderTest(): Promise<string | undefined> {
    const postgresUrl = inject('postgresUrl');
    return postgresUrl && createDatabase(postgresUrl);
}

/** Starts a stand-in for a test file. A test fails if it leaves a failed request in `logs`. */
export async function openClinic(environment: NodeJS.ProcessEnv = {}): Promise<TestClinic & { logs: string[] }> {
    const logs: string[] = [];
    const standIn = await startStandIn({
        environment: { DATABASE_URL: await databaseUrlUnderTest(), ...environment },
        onLog: (line) => logs.push(line),
    });
    const clinic = Object.assign(new TestClinic(standIn), { logs });

    beforeEach(async () => {
        logs.length = 0;
        clinic.setFaults({});
        await clinic.setClock(START);
    });
    afterEach(() => expect(logs.filter((line) => line.includes('A request failed'))).toEqual([]));
    afterAll(standIn.stop);
    return clinic;
}

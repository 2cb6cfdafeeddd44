import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import getPort from 'get-port';
import { Client } from 'pg';
import { globSync } from 'tinyglobby';

interface IPostgres {
    url: string;
    stop: () => void;
}

const NOBODY = 65_534;

/** The folder with PostgreSQL's server programs: on PATH, or where Debian keeps them. */
export function findPostgres(): string | undefined {
    const folders = [
        ...(process.env.PATH ?? '').split(delimiter),
        ...globSync('*/bin', { cwd: '/usr/lib/postgresql', onlyDirectories: true, absolute: true }),
    ];
    return folders.find((folder) => existsSync(join(folder, 'initdb')));
}

/** A throwaway PostgreSQL server on loopback. Tests have no need to wait for its disk; benchmarks do. */
export async function startPostgres(programs: string, { isDurable = false } = {}): Promise<IPostgres> {
    const folder = mkdtempSync(join(tmpdir(), 'leeward-postgres-'));
    const port = await getPort();
    // PostgreSQL refuses to run as root.
    const user = process.getuid?.() === 0 ? NOBODY : undefined;
    if (user) chownSync(folder, user, user);
    const run = (program: string, ...args: string[]): unknown =>
        execFileSync(join(programs, program), ['-D', folder, ...args], { uid: user, gid: user, cwd: folder });

    run('initdb', '--username=leeward', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
    run(
        'pg_ctl',
        'start',
        '--wait',
        '--log=log',
        '-o',
        `-h 127.0.0.1 -p ${port} -k ${folder} -N 200 ${isDurable ? '' : '-F'}`,
    );
    return {
        url: `postgres://leeward@127.0.0.1:${port}/postgres`,
        stop() {
            run('pg_ctl', 'stop', '--mode=immediate');
            rmSync(folder, { recursive: true });
        },
    };
}

export async function createDatabase(serverUrl: string): Promise<string> {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const client = new Client(serverUrl);
    await client.connect();
    await client.query(`create database ${name}`);
    await client.end();
    return new URL(name, serverUrl).href;
}

/** A real coturn on loopback, run from the configuration that `leeward relay` writes. */

import { spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { relayConfiguration } from '@leeward/server/video/relay/configuration';
import getPort from 'get-port';

export const LOOPBACK = '127.0.0.1';

export const COTURN_ADVICE = 'coturn is not installed, so the video relay is not tested. Run: apt install coturn';

/** Never in CI, where a missing coturn is a failure. */
export const isRelaySkipped = (): boolean => !process.env.CI && !!spawnSync('turnserver', ['--version']).error;

export interface IRunningRelay {
    /** The settings that point a server at it. */
    environment: { LEEWARD_RELAY_URL: string; LEEWARD_RELAY_SECRET: string };
    crashDuring: (meanwhile: () => Promise<void>) => Promise<void>;
    stop: () => Promise<void>;
}

export function relaySettings(port: number): IRunningRelay['environment'] {
    return { LEEWARD_RELAY_URL: `turns:${LOOPBACK}:${port}`, LEEWARD_RELAY_SECRET: randomBytes(16).toString('hex') };
}

async function isListening(port: number): Promise<boolean> {
    const socket = connect(port, LOOPBACK);
    const [{ status }] = await Promise.allSettled([once(socket, 'connect')]);
    socket.destroy();
    return status === 'fulfilled';
}

/** Resolves, once coturn is listening, to what kills it. */
async function runCoturn(folder: string, port: number): Promise<() => Promise<unknown>> {
    const flags = ['-c', join(folder, 'conf'), '--pidfile', join(folder, 'pid'), '--db', join(folder, 'db')];
    const coturn = spawn('turnserver', [...flags, '--allow-loopback-peers'], { stdio: 'ignore' });
    const closed = once(coturn, 'close');
    while (!(await isListening(port))) {
        if (await Promise.race([closed, pause(50)])) throw new Error('coturn did not accept its configuration.');
    }
    return () => {
        coturn.kill('SIGKILL');
        return closed;
    };
}

/** It serves the certificate that lies beside a test server's authority. */
export async function startRelay(caFile: string): Promise<IRunningRelay> {
    const port = await getPort({ host: LOOPBACK });
    const environment = relaySettings(port);
    const relay = { host: LOOPBACK, port, secret: environment.LEEWARD_RELAY_SECRET };
    const machine = { ip: LOOPBACK, cert: join(caFile, '../server.crt'), key: join(caFile, '../server.key') };
    const folder = mkdtempSync(join(tmpdir(), 'leeward-relay-'));
    writeFileSync(join(folder, 'conf'), relayConfiguration(relay, machine));
    let kill = await runCoturn(folder, port);

    return {
        environment,
        async crashDuring(meanwhile) {
            await kill();
            await meanwhile();
            kill = await runCoturn(folder, port);
        },
        async stop() {
            await kill();
            rmSync(folder, { recursive: true, force: true });
        },
    };
}

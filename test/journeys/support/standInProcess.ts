import { spawn } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { connect } from 'node:tls';

import { type IServerAddress } from '../../support/api';

export interface IStandInProcess extends IServerAddress {
    /** The one that it serves, verified against its CA. */
    certificate: X509Certificate;
    stop: () => Promise<void>;
}

export async function certificateAt(url: string, ca: string): Promise<X509Certificate> {
    const { hostname, port } = new URL(url);
    const socket = connect({ host: hostname, port: Number(port), ca });
    await once(socket, 'secureConnect');
    const { raw } = socket.getPeerCertificate();
    socket.end();
    return new X509Certificate(raw);
}

/** Starts the stand-in by its public command. */
export async function spawnStandIn(): Promise<IStandInProcess> {
    // In a process group of its own, since npm passes no signal on to the script's children.
    const child = spawn('npm', ['run', '--silent', 'stand-in'], {
        cwd: new URL('../../..', import.meta.url),
        stdio: ['ignore', 'pipe', 'inherit'],
        detached: true,
    });
    const closed = once(child, 'close');

    for await (const line of createInterface(child.stdout)) {
        const { url, caFile } = JSON.parse(line) as { url: string; caFile: string };
        const ca = await readFile(caFile, 'utf8');
        return {
            url,
            caFile,
            certificate: await certificateAt(url, ca),
            async stop() {
                if (child.pid && child.exitCode === null) process.kill(-child.pid);
                child.stdout.resume();
                await closed;
            },
        };
    }
    throw new Error('The stand-in stopped before it was ready.');
}

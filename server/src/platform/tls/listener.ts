import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type Server } from 'node:https';
import { type AddressInfo, type Socket } from 'node:net';
import { join } from 'node:path';
import { urlToHttpOptions } from 'node:url';

import { SECOND } from '@leeward/core/time/units';

import { type TSettings } from '@/platform/settings';
import { SetupError } from '@/platform/setupError';

import { ensureLocalCertificate, type ICertificateFiles } from './localAuthority';
import { OUTGOING_TIMEOUT } from './outgoing';

export interface IListener {
    server: Server;
    port: number;
    /** Lets requests in progress finish, for `patience` at most. */
    close: (patience?: number) => Promise<void>;
}

/** Node's own list includes CBC suites. */
const AEAD_SUITES =
    'TLS_AES_128_GCM_SHA256:TLS_AES_256_GCM_SHA384:TLS_CHACHA20_POLY1305_SHA256:ECDHE+AESGCM:ECDHE+CHACHA20';

/** Longer than phones and proxies keep an idle connection, so that none sends into one that is closing. */
const KEEP_ALIVE = 75 * SECOND;

export async function certificateFor({
    certificate,
    dataDir,
    publicUrl,
}: TSettings): Promise<ICertificateFiles & { caFile?: string }> {
    const publicName = publicUrl && urlToHttpOptions(new URL(publicUrl)).hostname;
    return certificate ?? ensureLocalCertificate(join(dataDir, 'tls'), publicName ? [publicName] : []);
}

export async function listenSecurely(
    { certFile, keyFile }: ICertificateFiles,
    address: { host: string; port: number },
): Promise<IListener> {
    let server: Server;
    try {
        server = createServer({
            cert: readFileSync(certFile),
            key: readFileSync(keyFile),
            minVersion: 'TLSv1.2',
            ciphers: AEAD_SUITES,
            keepAliveTimeout: KEEP_ALIVE,
        });
        await once(server.listen(address.port, address.host), 'listening');
    } catch (error) {
        throw new SetupError(
            `Leeward cannot serve ${certFile} on ${address.host}, port ${address.port}. ${String(error)}`,
        );
    }

    // closeAllConnections misses sockets that are still shaking hands, and those that were upgraded.
    const sockets = new Set<Socket>();
    server.on('connection', (socket: Socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

    return {
        server,
        port: (server.address() as AddressInfo).port,
        async close(patience = OUTGOING_TIMEOUT + SECOND) {
            const idleSweep = setInterval(() => server.closeIdleConnections(), SECOND / 20);
            const deadline = setTimeout(() => sockets.forEach((socket) => socket.destroy()), patience);
            await once(server.close(), 'close');
            clearInterval(idleSweep);
            clearTimeout(deadline);
        },
    };
}

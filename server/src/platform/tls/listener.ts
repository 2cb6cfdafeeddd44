import { once } from 'node:events';
import { createServer, type Server } from 'node:https';
import { type AddressInfo, type Socket } from 'node:net';

import { SECOND } from '@leeward/core/time/units';

import { CONNECTION_LIMITS } from '@/platform/http/limits';
import { SetupError } from '@/platform/setupError';

import { type IServerIdentity, readIdentity } from './certificate';
import { type ICertificateFiles } from './localAuthority';
import { OUTGOING_TIMEOUT } from './outgoing';
import { answerPlainHttp } from './plainHttp';

export interface IListener {
    server: Server;
    port: number;
    /** The one that it started with. */
    identity: IServerIdentity;
    /** Lets requests in progress finish, for `patience` at most. */
    close: (patience?: number) => Promise<void>;
}

/** The same for a TLS socket as for the connection beneath it. */
const endsOf = ({ localAddress, remoteAddress, remotePort }: Socket): string =>
    [localAddress, remoteAddress, remotePort].join();

export async function listenSecurely(
    files: ICertificateFiles,
    { host, port }: { host: string; port: number },
): Promise<IListener> {
    const identity = readIdentity(files);
    let server: Server;
    try {
        server = createServer({ ...identity.options, ...CONNECTION_LIMITS });
        await once(server.listen(port, host), 'listening');
    } catch (error) {
        throw new SetupError(`Leeward cannot serve ${files.certFile} on ${host}, port ${port}. ${String(error)}`);
    }

    const connections = new Map<string, Socket>();
    server.on('connection', (connection: Socket) => {
        const ends = endsOf(connection);
        connections.set(ends, connection);
        connection.once('close', () => connections.delete(ends));
    });
    // Ahead of Node's own listener, which closes the connection.
    server.prependListener('tlsClientError', (error, socket) =>
        answerPlainHttp(error, connections.get(endsOf(socket))),
    );

    return {
        server,
        port: (server.address() as AddressInfo).port,
        identity,
        async close(patience = OUTGOING_TIMEOUT + SECOND) {
            const idleSweep = setInterval(() => server.closeIdleConnections(), SECOND / 20);
            // closeAllConnections misses sockets that are still shaking hands, and those that were upgraded.
            const deadline = setTimeout(() => connections.forEach((connection) => connection.destroy()), patience);
            await once(server.close(), 'close');
            clearInterval(idleSweep);
            clearTimeout(deadline);
        },
    };
}

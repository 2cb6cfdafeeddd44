import { createHash } from 'node:crypto';
import { connect, type SecureContext, type TLSSocket } from 'node:tls';

import { type IRelay } from '@/platform/settings';
import { SetupError } from '@/platform/setupError';
import { ALWAYS_VERIFY, OUTGOING_TIMEOUT } from '@/platform/tls/outgoing';

import { relayLogin } from './access';
import { ATTRIBUTES, mask, readStun, type TAttributes, writeStun } from './stun';

const ALLOCATE = 0x0003;
const UDP = Buffer.from([17, 0, 0, 0]);
const UNAUTHORIZED = 401;

async function ask(socket: TLSSocket, request: Buffer): Promise<TAttributes> {
    socket.write(request);
    let received = Buffer.alloc(0);
    for await (const chunk of socket.iterator({ destroyOnReturn: false })) {
        received = Buffer.concat([received, chunk as Buffer]);
        const reply = readStun(received);
        if (reply) return reply;
    }
    throw new SetupError('What answers there is not a relay. Check LEEWARD_RELAY_URL.');
}

async function requestAddress(socket: TLSSocket, relay: IRelay): Promise<string> {
    const request: TAttributes = new Map([[ATTRIBUTES.transport, UDP]]);
    const challenge = await ask(socket, writeStun(ALLOCATE, request));
    const [realm, nonce] = [challenge.get(ATTRIBUTES.realm), challenge.get(ATTRIBUTES.nonce)];
    if (!realm || !nonce) throw new SetupError('It asks for no credentials. Give it the file from `leeward relay`.');

    const { username, credential } = relayLogin(relay, 'doctor');
    const key = createHash('md5').update(`${username}:${realm.toString()}:${credential}`).digest();
    request.set(ATTRIBUTES.username, Buffer.from(username)).set(ATTRIBUTES.realm, realm).set(ATTRIBUTES.nonce, nonce);
    const reply = await ask(socket, writeStun(ALLOCATE, request, { key }));

    const address = reply.get(ATTRIBUTES.relayedAddress);
    if (address) return mask(address.subarray(4, 8)).join('.');

    const [hundreds = 0, units = 0] = reply.get(ATTRIBUTES.error)?.subarray(2) ?? [];
    const code = hundreds * 100 + units;
    throw new SetupError(
        code === UNAUTHORIZED
            ? 'It refused the credentials. Check that it has this LEEWARD_RELAY_SECRET, and that both clocks are right.'
            : `It gave error ${code} in place of an address. See its log.`,
    );
}

/** Asks the relay for an address to take a call on, as a phone does (RFC 8656). Hanging up gives it back. */
export async function allocate(relay: IRelay, trust: SecureContext): Promise<{ given: string; reached?: string }> {
    const socket = connect({ host: relay.host, port: relay.port, secureContext: trust, ...ALWAYS_VERIFY });
    socket.setTimeout(OUTGOING_TIMEOUT, () => socket.destroy(new Error('timeout')));
    try {
        return { given: await requestAddress(socket, relay), reached: socket.remoteAddress };
    } finally {
        socket.destroy();
    }
}

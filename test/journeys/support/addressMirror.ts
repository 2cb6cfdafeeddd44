import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { ATTRIBUTES, HEADER_BYTES, mask, writeStun } from '@leeward/server/video/relay/stun';

import { type IRunningRelay, LOOPBACK, relaySettings } from '../../support/relay';

const BINDING_SUCCESS = 0x0101;
const IPV4 = Buffer.from([0, 1]);

/** Stands where the relay would, but only tells a browser its own address. A call then has to go direct, on loopback. */
export async function startAddressMirror(): Promise<Pick<IRunningRelay, 'environment' | 'stop'>> {
    const refuser = createServer((socket) => socket.destroy());
    await once(refuser.listen(0, LOOPBACK), 'listening');
    const { port } = refuser.address() as AddressInfo;

    const mirror = createSocket('udp4', (request, from) => {
        const parts = [[from.port >> 8, from.port], from.address.split('.').map(Number)];
        const address = Buffer.concat([IPV4, ...parts.map((bytes) => mask(Buffer.from(bytes)))]);
        const id = request.subarray(8, HEADER_BYTES);
        const reply = writeStun(BINDING_SUCCESS, new Map([[ATTRIBUTES.mappedAddress, address]]), { id });
        mirror.send(reply, from.port, from.address);
    });
    await once(mirror.bind(port, LOOPBACK), 'listening');

    return {
        environment: relaySettings(port),
        async stop() {
            await Promise.all([once(mirror.close(), 'close'), once(refuser.close(), 'close')]);
        },
    };
}

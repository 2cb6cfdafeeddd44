import { createHmac } from 'node:crypto';

import { MINUTE, SECOND } from '@leeward/core/time/units';
import { type IIceAccess } from '@leeward/core/video/signalling';

import { systemClock } from '@/platform/clock';
import { type IRelay, type TSettings } from '@/platform/settings';

interface IRelayLogin {
    username: string;
    credential: string;
}

const LOGIN_LIFETIME = 10 * MINUTE;

/** coturn checks it with the shared secret alone, against its own clock, and learns nothing of who is calling. */
export function relayLogin({ secret }: IRelay, holder: string): IRelayLogin {
    const username = `${Math.floor((systemClock.now() + LOGIN_LIFETIME) / SECOND)}:${holder}`;
    return { username, credential: createHmac('sha1', secret).update(username).digest('base64') };
}

/** The clinic's own relay is the only server that a page is ever told of. */
export function iceAccessFor({ relay, isAlwaysRelayed }: TSettings, holder: string): IIceAccess {
    if (!relay) return { iceServers: [], iceTransportPolicy: 'all' };

    const address = `${relay.host}:${relay.port}`;
    const turn = { urls: `turns:${address}?transport=tcp`, ...relayLogin(relay, holder) };
    return isAlwaysRelayed
        ? { iceServers: [turn], iceTransportPolicy: 'relay' }
        : { iceServers: [{ urls: `stun:${address}` }, turn], iceTransportPolicy: 'all' };
}

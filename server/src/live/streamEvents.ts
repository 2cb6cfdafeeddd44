import { finished } from 'node:stream';

import { HEARTBEAT_MS, QUIET_EVENT, type TLiveEvent } from '@leeward/core/live/events';
import { createSession } from 'better-sse';

import { readCare } from '@/accounts/care';
import { type TCall } from '@/platform/http/call';
import { INTERRUPTIONS } from '@/platform/live/bus';
import { TO_EVERYONE, toClientsOf, toSignIn, toUser } from '@/platform/live/channels';

/** Says what changed, never what it changed to. Whenever a stream ends, the app opens another and catches up. */
export async function streamEvents(call: TCall<'streamEvents'>): Promise<void> {
    const { caller, bus, clock, request, response } = call;
    const findProvider = async (): Promise<string | null> =>
        caller.role === 'client' ? (await readCare(call, caller.id)).assignedProviderId : null;

    const providerId = await findProvider();
    if (response.closed) return;
    const session = await createSession(request, response, {
        keepAlive: HEARTBEAT_MS,
        headers: { 'Cache-Control': 'no-store' },
    });

    const end = (): void => void response.end();
    const relay = (event: TLiveEvent): void => {
        if (!session.isConnected || response.writableEnded) return;
        session.push(event);
        // A client with a new provider needs a stream that follows that provider's times.
        if (event.topic === 'me') findProvider().then((present) => present === providerId || end(), end);
    };

    const expiry = setTimeout(end, caller.accessExpiresAt - clock.now());
    const channels = [toUser(caller.id), TO_EVERYONE, ...(providerId ? [toClientsOf(providerId)] : [])];
    session.push(bus.quietFor(channels), QUIET_EVENT);
    const subscriptions = [
        ...channels.map((channel) => bus.subscribe(channel, relay)),
        bus.subscribe(toSignIn(caller.signInId), end),
        bus.subscribe(INTERRUPTIONS, end),
    ];
    finished(response, () => {
        clearTimeout(expiry);
        for (const unsubscribe of subscriptions) unsubscribe();
    });
}

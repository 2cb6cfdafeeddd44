import { AROUND_THE_CLOCK } from '@leeward/core/scheduling/hours';
import { DAY, HOUR, toIso } from '@leeward/core/time/units';
import { expect, test, vi } from 'vitest';

import { openDeployment, signUp } from '../support/deployment';
import { book } from '../support/scheduling';

const deployment = await openDeployment();

/** When the gateway kills the server that is calling it. */
const MOMENTS = {
    'before the gateway has the charge': (kill, response) => kill().then(() => response.destroy()),
    'after the gateway has taken the money, before it replies': (kill, response, next) => {
        response.end = () => kill().then(() => response.destroy());
        next();
    },
    'as the gateway’s reply arrives': (kill, response, next) => {
        response.once('finish', kill);
        next();
    },
};

test('a server killed before, during or after the gateway call ends as booked and charged once', async () => {
    const moments = Object.values(MOMENTS);
    const { provider, clients } = await deployment.inside(async (context) => {
        const added = await signUp(context, { role: 'provider' });
        return {
            provider: added,
            clients: await Promise.all(moments.map(() => signUp(context, { role: 'client', providerId: added.id }))),
        };
    });
    const startOf = (n) => toIso(Math.ceil(Date.now() / DAY) * DAY + 5 * DAY + n * HOUR);
    const starts = moments.map((_, n) => startOf(n));

    let server = await deployment.serve();
    let strike;
    const keysSeen = new Set();
    deployment.world.beforeGateway.use((request, response, next) => {
        const key = request.get('Idempotency-Key');
        if (keysSeen.has(key)) return next();
        keysSeen.add(key);
        return strike(() => server.stop('SIGKILL'), response, next);
    });
    await server.as(provider).setAvailability({ body: AROUND_THE_CLOCK });

    for (const [n, client] of clients.entries()) {
        strike = moments[n];
        await Promise.allSettled([book(server.as(client), starts[n], 'tap')]);
        expect((await server.stop('SIGKILL')).code).toBeNull();
        server = await deployment.serve();
    }

    // No client asks again yet: the server settles each charge by itself.
    await vi.waitFor(async () => expect((await server.as(provider).listAppointments()).items).toHaveLength(3), {
        timeout: 300_000,
        interval: 500,
    });
    for (const [n, client] of clients.entries()) {
        expect((await server.as(client).listAppointments()).items).toEqual([
            await book(server.as(client), starts[n], 'tap'),
        ]);
        expect((await server.as(client).listPayments()).items).toMatchObject([{ kind: 'charge', status: 'succeeded' }]);
        expect(deployment.world.gateway.totalsFor(client.id)).toEqual({ chargedCents: 2500, refundedCents: 0 });
    }
}, 600_000);

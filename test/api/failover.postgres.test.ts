import { AROUND_THE_CLOCK } from '@leeward/core/scheduling/hours';
import { DAY, HOUR, toIso } from '@leeward/core/time/units';
import { expect, test } from 'vitest';

import { openDeployment, signUp } from '../support/deployment';
import { writeThroughStop } from '../support/failover';

const deployment = await openDeployment();
const survivor = await deployment.serve();

const FIRST_START = Math.ceil(Date.now() / DAY) * DAY + 5 * DAY;

test.each(['SIGTERM', 'SIGKILL'])('%s to one of two busy servers loses no write, and doubles none', async (signal) => {
    const clients = await deployment.inside(async (context) => {
        const provider = await signUp(context, { role: 'provider' });
        await survivor.as(provider).setAvailability({ body: AROUND_THE_CLOCK });
        return Promise.all(
            Array.from({ length: 20 }, async (_, n) => ({
                ...(await signUp(context, { role: 'client', providerId: provider.id })),
                freeAt: toIso(FIRST_START + n * HOUR),
            })),
        );
    });
    const doomed = await deployment.serve();

    const outcome = await writeThroughStop([doomed, survivor], signal, clients);

    expect(doomed.child.killed).toBe(true);
    expect(outcome.byDoomed).toBeGreaterThan(0);
    expect(outcome).toMatchObject({ lost: 0, doubled: 0, bySurvivor: 220 - outcome.byDoomed });
    for (const { id } of clients)
        expect(deployment.world.gateway.totalsFor(id)).toEqual({ chargedCents: 2500, refundedCents: 0 });
});

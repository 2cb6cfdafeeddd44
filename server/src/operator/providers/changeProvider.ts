import { stateName } from '@leeward/core/intake/states';
import { type TProviderEntry } from '@leeward/core/operator/schemas';
import { and, eq, inArray } from 'drizzle-orm';

import { refuseAddressInUse } from '@/accounts/addressInUse';
import { providerProfiles, users } from '@/accounts/tables';
import { endSignIns } from '@/auth/signIns';
import { signIns } from '@/auth/tables';
import { queueClinicNews } from '@/operator/notices';
import { type TCall } from '@/platform/http/call';
import { toClientsOf, toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { lockProvider } from '@/scheduling/time/locks';

import { caseload, readProvider, readWorkingProvider } from './entries';

/** Otherwise sessions that are already booked would go ahead without a licence. */
async function requireNoClientsIn(tx: ITransaction, provider: TProviderEntry, states: string[]): Promise<void> {
    const inUse = await tx.db
        .selectDistinct({ state: caseload.state })
        .from(caseload)
        .where(and(eq(caseload.providerId, provider.id), inArray(caseload.state, states)));
    if (inUse.length === 0) return;
    const names = states.filter((code) => inUse.some(({ state }) => state === code)).map(stateName);
    throw new Refusal('licence_in_use', { provider: provider.displayName, states: names.join(', ') });
}

export function changeProvider(call: TCall<'changeProvider'>): Promise<TProviderEntry> {
    const { id } = call.params;
    return call.transaction(async (tx) => {
        await lockProvider(tx, id);
        const before = await readWorkingProvider(tx, id);
        const after: TProviderEntry = { ...before, ...call.body };
        const { displayName, email, phone, credentials, licensedStates, bio } = after;
        const dropped = before.licensedStates.filter((state) => !licensedStates.includes(state));
        await requireNoClientsIn(tx, before, dropped);

        await tx.db.update(users).set({ displayName, email, phone }).where(eq(users.id, id)).catch(refuseAddressInUse);
        await tx.db
            .update(providerProfiles)
            .set({ credentials, licensedStates, bio })
            .where(eq(providerProfiles.userId, id));

        // An address is often replaced because it reached the wrong person.
        if ([before.email, before.phone].some((old) => old && old !== email && old !== phone)) {
            await endSignIns(tx, eq(signIns.userId, id));
        }
        if (email !== before.email) queueClinicNews(tx, id, 'invited');
        for (const channel of [toUser(id), toClientsOf(id)]) {
            for (const topic of ['me', 'appointments'] as const) tx.publish(channel, { topic });
        }
        return readProvider(tx, id);
    });
}

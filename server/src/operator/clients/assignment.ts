/** Who cares for a client. Repeating any of these changes nothing, and tells no one twice. */

import { stateName } from '@leeward/core/intake/states';
import { LIVE_TOPICS } from '@leeward/core/live/events';
import { type TClientEntry } from '@leeward/core/operator/schemas';
import { eq } from 'drizzle-orm';

import { clientProfiles } from '@/accounts/tables';
import { tell } from '@/operator/notices';
import { readWorkingProvider } from '@/operator/providers/entries';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { handOverFlags } from '@/safety/handOverFlags';
import { lockClient, lockProvider } from '@/scheduling/time/locks';

import { cancelComing } from './cancelComing';
import { readClient } from './entries';

/** Takes scheduling's locks in scheduling's order: the present and the next provider, by id, and then the client. */
async function holdClient(tx: ITransaction, clientId: string, nextProviderId?: string): Promise<TClientEntry> {
    const presentProviderId = (await readClient(tx, clientId)).provider?.id;
    const providerIds = [presentProviderId, nextProviderId].filter((id) => id !== undefined);
    for (const providerId of providerIds.sort()) await lockProvider(tx, providerId);
    await lockClient(tx, clientId);

    const client = await readClient(tx, clientId);
    if (client.provider && !providerIds.includes(client.provider.id)) throw new Refusal('care_changed');
    if (client.standing === 'in_intake') throw new Refusal('intake_not_submitted');
    return client;
}

async function requireLicence(tx: ITransaction, client: TClientEntry, providerId: string): Promise<void> {
    const { displayName, licensedStates } = await readWorkingProvider(tx, providerId);
    const state = client.state ?? '';
    if (!licensedStates.includes(state)) {
        throw new Refusal('not_licensed', { provider: displayName, state: stateName(state) });
    }
}

/** With no next provider, this is a discharge. */
async function handOver(tx: ITransaction, { id, provider }: TClientEntry, nextId: string | null): Promise<void> {
    const previousId = provider?.id ?? null;
    await tx.db
        .update(clientProfiles)
        .set({ assignedProviderId: nextId, intakeStatus: 'complete', dischargedAt: nextId ? null : tx.clock.now() })
        .where(eq(clientProfiles.userId, id));
    await handOverFlags(tx, id, previousId);

    tell(tx, id, nextId ? 'matched' : 'discharged');
    if (nextId) tell(tx, nextId, 'clientJoined');
    if (previousId) tell(tx, previousId, 'clientLeft');
    // Nearly everything that these people's apps show depends on who is assigned to whom.
    for (const userId of [id, previousId, nextId].filter((each) => each !== null)) {
        for (const topic of LIVE_TOPICS) tx.publish(toUser(userId), { topic });
    }
}

export async function assign(tx: ITransaction, clientId: string, providerId: string): Promise<void> {
    const client = await holdClient(tx, clientId, providerId);
    if (client.provider?.id === providerId) return;
    if (client.provider) throw new Refusal('already_assigned', { provider: client.provider.displayName });
    await requireLicence(tx, client, providerId);
    await handOver(tx, client, providerId);
}

export async function reassign(
    tx: ITransaction,
    clientId: string,
    { providerId, shownAppointmentIds }: { providerId: string; shownAppointmentIds: string[] },
): Promise<void> {
    const client = await holdClient(tx, clientId, providerId);
    if (client.provider?.id === providerId) return;
    if (!client.provider) throw new Refusal('not_assigned');
    await requireLicence(tx, client, providerId);
    await cancelComing(tx, clientId, shownAppointmentIds);
    await handOver(tx, client, providerId);
}

export async function discharge(tx: ITransaction, clientId: string, shownAppointmentIds: string[]): Promise<void> {
    const client = await holdClient(tx, clientId);
    if (client.standing === 'discharged') return;
    await cancelComing(tx, clientId, shownAppointmentIds);
    await handOver(tx, client, null);
}

/** Who cares for a client. Repeating any of these changes nothing, and tells no one twice. */

import { stateName } from '@leeward/core/intake/states';
import { type TClientEntry } from '@leeward/core/operator/schemas';
import { eq } from 'drizzle-orm';

import { clientProfiles } from '@/accounts/tables';
import { announceAssignment } from '@/operator/notices';
import { readWorkingProvider } from '@/operator/providers/entries';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { handOverFlags } from '@/safety/handOverFlags';

import { cancelComing } from './cancelComing';
import { holdClient } from './holdClient';

async function holdPastIntake(tx: ITransaction, clientId: string, nextProviderId?: string): Promise<TClientEntry> {
    const client = await holdClient(tx, clientId, nextProviderId);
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
    await tx.db
        .update(clientProfiles)
        .set({ assignedProviderId: nextId, intakeStatus: 'complete', dischargedAt: nextId ? null : tx.clock.now() })
        .where(eq(clientProfiles.userId, id));
    await handOverFlags(tx, id);

    announceAssignment(tx, id, nextId ? 'matched' : 'discharged');
    if (nextId) announceAssignment(tx, nextId, 'clientJoined');
    if (provider) announceAssignment(tx, provider.id, 'clientLeft');
}

export async function assign(tx: ITransaction, clientId: string, providerId: string): Promise<void> {
    const client = await holdPastIntake(tx, clientId, providerId);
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
    const client = await holdPastIntake(tx, clientId, providerId);
    if (client.provider?.id === providerId) return;
    if (!client.provider) throw new Refusal('not_assigned');
    await requireLicence(tx, client, providerId);
    await cancelComing(tx, clientId, shownAppointmentIds);
    await handOver(tx, client, providerId);
}

export async function discharge(tx: ITransaction, clientId: string, shownAppointmentIds: string[]): Promise<void> {
    const client = await holdPastIntake(tx, clientId);
    if (client.standing === 'discharged') return;
    await cancelComing(tx, clientId, shownAppointmentIds);
    await handOver(tx, client, null);
}

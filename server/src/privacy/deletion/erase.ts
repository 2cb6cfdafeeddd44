import { and, eq, isNull } from 'drizzle-orm';

import { NO_NAME } from '@/accounts/names';
import { clientProfiles, users } from '@/accounts/tables';
import { endSignIns } from '@/auth/signIns';
import { signIns } from '@/auth/tables';
import { cancelComing } from '@/operator/clients/cancelComing';
import { holdClient } from '@/operator/clients/holdClient';
import { announceAssignment } from '@/operator/notices';
import { retireProvider } from '@/operator/providers/retireProvider';
import { clientKeys } from '@/platform/keys/tables';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { safetyFlags } from '@/safety/tables';

import { ERASED, removeRows } from './rules';

async function eraseAccount(tx: ITransaction, userId: string): Promise<void> {
    await tx.db.update(users).set({ email: null, phone: null, deletedAt: tx.clock.now() }).where(eq(users.id, userId));
    await endSignIns(tx, eq(signIns.userId, userId));
    await tx.db.update(signIns).set({ deviceName: null }).where(eq(signIns.userId, userId));
    await removeRows(tx, ERASED, userId);
}

export async function eraseClient(tx: ITransaction, clientId: string): Promise<void> {
    const { provider } = await holdClient(tx, clientId);
    // Sealing the record would hide the flag from everyone who could act on it.
    const isOpenFlag = and(eq(safetyFlags.clientId, clientId), isNull(safetyFlags.acknowledgedAt));
    if ((await tx.db.$count(safetyFlags, isOpenFlag)) > 0) throw new Refusal('flag_open');
    await cancelComing(tx, clientId);
    await tx.db.update(clientProfiles).set({ assignedProviderId: null }).where(eq(clientProfiles.userId, clientId));
    if (provider) announceAssignment(tx, provider.id, 'clientLeft');

    await tx.db.update(users).set(NO_NAME).where(eq(users.id, clientId));
    await tx.db.update(clientKeys).set({ personal: null }).where(eq(clientKeys.clientId, clientId));
    await eraseAccount(tx, clientId);
}

export async function eraseProvider(tx: ITransaction, providerId: string): Promise<void> {
    await retireProvider(tx, providerId);
    await eraseAccount(tx, providerId);
}

import { type TUser } from '@leeward/core/accounts/schemas';
import { eq } from 'drizzle-orm';

import { refuseAddressInUse } from '@/accounts/addressInUse';
import { type TAddresses } from '@/accounts/notices';
import { readUser } from '@/accounts/readUser';
import { users } from '@/accounts/tables';
import { only } from '@/platform/database/queries';
import { type ICall, type TCall } from '@/platform/http/call';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';

import { queueAddressNotices } from './addressNotices';
import { spendCode } from './codes';

async function setAddresses(call: ICall, changes: Partial<TAddresses>): Promise<TUser> {
    const { id } = call.caller;
    await call.transaction(async (tx) => {
        const before = only(await tx.db.select().from(users).where(eq(users.id, id)).for('update'));
        const { email, phone } = { ...before, ...changes };
        if (email === before.email && phone === before.phone) return;
        if (!email && !(phone && tx.settings.sms)) throw new Refusal('last_address');

        await tx.db.update(users).set({ email, phone }).where(eq(users.id, id));
        await queueAddressNotices(tx, before);
        tx.publish(toUser(id), { topic: 'me' });
    });
    return readUser(call, id);
}

/** Only someone who has just shown that an address is theirs learns that another account has it. */
export async function changeAddress(call: TCall<'changeAddress'>): Promise<TUser> {
    const { code, ...address } = call.body;
    await spendCode(call, { ...address, userId: call.caller.id }, code);
    return setAddresses(call, address).catch(refuseAddressInUse);
}

/** A number that someone gives up goes to a stranger, who could then sign in with it. */
export function removeAddress(call: TCall<'removeAddress'>): Promise<TUser> {
    return setAddresses(call, { [call.params.kind]: null });
}

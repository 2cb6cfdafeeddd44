import { type TAddress } from '@leeward/core/auth/schemas';
import { eq } from 'drizzle-orm';

import { createClient } from '@/accounts/createAccount';
import { readUser } from '@/accounts/readUser';
import { type TUserRow, users } from '@/accounts/tables';
import { findClinic } from '@/clinic/clinic';
import { writeAudit } from '@/platform/audit/entry';
import { type IContext } from '@/platform/context';
import { type TCall, type TReplyTo } from '@/platform/http/call';
import { languageOf } from '@/platform/http/language';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

import { spendCode } from './codes';
import { startSignIn } from './signIns';

/** The app always sends the phone's zone. Other callers can change it afterwards. */
const ZONE_UNLESS_GIVEN = 'America/New_York';

async function findOwner({ db }: IContext, { email, phone = '' }: TAddress): Promise<TUserRow | undefined> {
    const [owner] = await db
        .select()
        .from(users)
        .where(email ? eq(users.email, email) : eq(users.phone, phone));
    return owner;
}

async function signUp(tx: ITransaction, { body, request }: TCall<'verifyCode'>): Promise<string> {
    if (!(await findClinic(tx))) throw new Refusal('sign_up_closed');
    return createClient(tx, {
        email: body.email,
        phone: body.phone,
        timeZone: body.timeZone ?? ZONE_UNLESS_GIVEN,
        language: languageOf(request),
    });
}

export async function verifyCode(call: TCall<'verifyCode'>): Promise<TReplyTo<'verifyCode'>> {
    const { email, phone, code, deviceName } = call.body;
    await spendCode(call, { email, phone }, code).catch(async (error: unknown) => {
        const targetId = (await findOwner(call, call.body))?.id ?? null;
        await writeAudit(call, { ...call.audit, action: 'signInFailed', targetId });
        throw error;
    });

    return call.transaction(async (tx) => {
        const known = await findOwner(tx, call.body);
        if (known?.deletedAt) throw new Refusal('account_deleted');

        const user = await readUser(tx, known?.id ?? (await signUp(tx, call)));
        call.audit.actor = user;
        tx.publish(toUser(user.id), { topic: 'me' });
        return { ...(await startSignIn(tx, user.id, deviceName)), user };
    });
}

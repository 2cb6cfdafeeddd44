import { eq } from 'drizzle-orm';

import { createClient } from '@/accounts/createAccount';
import { readUser } from '@/accounts/readUser';
import { users } from '@/accounts/tables';
import { findClinic } from '@/clinic/clinic';
import { type TCall, type TReplyTo } from '@/platform/http/call';
import { languageOf } from '@/platform/http/language';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';

import { spendCode } from './codes';
import { startSignIn } from './signIns';

/** The app always sends the phone's zone. Other callers can change it afterwards. */
const ZONE_UNLESS_GIVEN = 'America/New_York';

async function signUp(tx: ITransaction, { body, request }: TCall<'verifyCode'>): Promise<string> {
    if (!(await findClinic(tx))) throw new Refusal('sign_up_closed');
    return createClient(tx, {
        email: body.email,
        timeZone: body.timeZone ?? ZONE_UNLESS_GIVEN,
        language: languageOf(request),
    });
}

export async function verifyCode(call: TCall<'verifyCode'>): Promise<TReplyTo<'verifyCode'>> {
    const { email, code } = call.body;
    await spendCode(call, email, code);

    return call.transaction(async (tx) => {
        const [known] = await tx.db.select({ id: users.id }).from(users).where(eq(users.email, email));
        const user = await readUser(tx, known?.id ?? (await signUp(tx, call)));
        call.audit.actor = user;
        return { ...(await startSignIn(tx, user.id)), user };
    });
}

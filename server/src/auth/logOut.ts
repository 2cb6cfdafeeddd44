import { eq } from 'drizzle-orm';

import { type TCall } from '@/platform/http/call';

import { endSignIns } from './signIns';
import { signIns } from './tables';

export function logOut(call: TCall<'logOut'>): Promise<void> {
    return call.transaction((tx) => endSignIns(tx, eq(signIns.id, call.caller.signInId)));
}

import { type TRole } from '@leeward/core/accounts/schemas';

import { type ITransaction } from '@/platform/transaction';
import { change } from '@/scheduling/lifecycle/history';
import { type TAppointmentRow } from '@/scheduling/tables';

/** Each person's first join decides whether a no-show can be recorded, and whether the copay is refunded. */
export async function recordJoin(tx: ITransaction, appointment: TAppointmentRow, role: TRole): Promise<void> {
    const joinedAt = `${role}JoinedAt` as const;
    if (appointment[joinedAt] === null)
        await change(tx, appointment, { [joinedAt]: tx.clock.now() }, { kind: 'joined', actor: role });
}

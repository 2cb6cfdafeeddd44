import { and, eq, isNull } from 'drizzle-orm';

import { deliver, type TAddresses } from '@/accounts/notices';
import { type IContext } from '@/platform/context';
import { type IMail } from '@/platform/mail';

import { safetyFlags, type TFlagRow } from './tables';

export async function findOpenFlag({ db }: IContext, id: string): Promise<TFlagRow | undefined> {
    const [flag] = await db
        .select()
        .from(safetyFlags)
        .where(and(eq(safetyFlags.id, id), isNull(safetyFlags.acknowledgedAt)));
    return flag;
}

/**
 * By e-mail and SMS together, so that one being down never delays the other. Says whether either took it, and throws
 * when neither did but another try may succeed.
 */
export async function sendAlert(context: IContext, { email, phone }: TAddresses, mail: IMail): Promise<boolean> {
    const outcomes = await Promise.allSettled([deliver(context, { email }, mail), deliver(context, { phone }, mail)]);
    if (outcomes.some((outcome) => outcome.status === 'fulfilled' && outcome.value)) return true;
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) throw failure.reason;
    return false;
}

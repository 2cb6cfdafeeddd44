import { deliver, type TAddresses } from '@/accounts/notices';
import { type IContext } from '@/platform/context';
import { type IMail } from '@/platform/mail';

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

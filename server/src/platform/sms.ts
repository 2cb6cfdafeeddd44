import { type IContext } from './context';

const UNDELIVERABLE = 422;

/**
 * Speaks the contract in docs/operations/sms.md. `refused` is the final word on that number. Any other failure throws,
 * and is worth a retry.
 */
export async function sendSms({ https, settings }: IContext, to: string, text: string): Promise<'sent' | 'refused'> {
    if (!settings.sms) return 'refused';
    const { status } = await https.post(
        settings.sms.url,
        { to, text },
        {
            headers: { Authorization: `Bearer ${settings.sms.key}` },
            validateStatus: (given) => given < 300 || given === UNDELIVERABLE,
        },
    );
    return status === UNDELIVERABLE ? 'refused' : 'sent';
}

/** Checks of the services that Leeward connects to, made with the server's own clients. */

import { type SecureContext } from 'node:tls';

import { reachPostgres } from '@/platform/database/postgres';
import { createMailer } from '@/platform/mail';
import { createHttpsClient } from '@/platform/tls/outgoing';

import { type IFinding, type IInstallation } from './check';

const UNAVAILABLE = [502, 503, 504];

/** HEAD does nothing, so most endpoints refuse the method. That still shows who is there. */
async function knock(trust: SecureContext, url: string, key: string): Promise<IFinding> {
    const headers = { Authorization: `Bearer ${key}` };
    const { status } = await createHttpsClient(trust).head(url, { headers, validateStatus: null });

    if (status >= 300 && status < 400)
        return { verdict: 'FAILED', detail: 'It redirects, and Leeward follows no redirect. Give its final address.' };
    if (status === 401) return { verdict: 'FAILED', detail: 'It refused the key. Check that it is the current one.' };
    if (UNAVAILABLE.includes(status))
        return { verdict: 'FAILED', detail: `It answers ${status}. Ask whoever runs it.` };
    return { verdict: 'ok', detail: 'Reached over verified TLS. Only real use proves the key.' };
}

export async function checkDatabase({
    settings: { databaseUrl, extraCaFile, dataDir },
}: IInstallation): Promise<IFinding> {
    if (!databaseUrl) return { verdict: 'ok', detail: `Embedded in ${dataDir}, so there is no connection to try.` };
    const { ssl } = await reachPostgres(databaseUrl, extraCaFile);
    return { verdict: 'ok', detail: `PostgreSQL answers ${ssl ? 'over verified TLS' : 'on this machine'}.` };
}

export async function checkMail({ settings, trust }: IInstallation): Promise<IFinding> {
    const mailer = createMailer(settings, trust);
    await mailer.verify().finally(mailer.close);
    return { verdict: 'ok', detail: 'The mail server accepts Leeward over verified TLS.' };
}

export async function checkSms({ settings: { sms }, trust }: IInstallation): Promise<IFinding> {
    if (!sms) return { verdict: 'off', detail: 'Without LEEWARD_SMS_URL, people sign in by e-mail only.' };
    return knock(trust, sms.url, sms.key);
}

export async function checkGateway({ settings: { gateway }, trust }: IInstallation): Promise<IFinding> {
    if (!gateway) return { verdict: 'off', detail: 'Without LEEWARD_GATEWAY_URL, the clinic bills from the ledger.' };
    return knock(trust, `${gateway.url}/charges`, gateway.key);
}

/** Phones send these, so the address is the app's setting and not the server's. */
export async function checkCrashReports({ trust }: IInstallation): Promise<IFinding> {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN?.trim();
    if (!dsn) return { verdict: 'off', detail: 'To try the app’s EXPO_PUBLIC_SENTRY_DSN, set it here too.' };
    await createHttpsClient(trust).head(new URL(dsn).origin, { validateStatus: null });
    return { verdict: 'ok', detail: 'Reached over verified TLS.' };
}

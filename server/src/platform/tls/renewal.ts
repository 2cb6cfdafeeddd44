import { MINUTE } from '@leeward/core/time/units';
import { type Logger } from 'pino';

import { type TSettings } from '@/platform/settings';

import { certificateFor, expiryOf, readIdentity } from './certificate';
import { type IListener } from './listener';

interface ICertificateWatch {
    check: () => Promise<void>;
    stop: () => void;
}

/**
 * Serves a renewed certificate within a minute, and warns daily when none comes. It reads the files on a timer, since
 * file events miss the swapped links by which certbot and Kubernetes renew.
 */
export function watchCertificate({ server, identity }: IListener, settings: TSettings, log: Logger): ICertificateWatch {
    let served = identity;
    let daysLeftAtLastWarning: number | undefined;

    async function adoptRenewal(): Promise<void> {
        const latest = readIdentity(await certificateFor(settings));
        if (latest.options.cert === served.options.cert) return;
        server.setSecureContext(latest.options);
        served = latest;
        log.info('A renewed certificate is being served');
    }

    function warnOfExpiry(): void {
        const { daysLeft, isNear } = expiryOf(served.certificate);
        if (!isNear || daysLeft === daysLeftAtLastWarning) return;
        daysLeftAtLastWarning = daysLeft;
        if (daysLeft < 0) log.error('The certificate has expired, so no app can connect. Renew it');
        else log.warn({ daysLeft }, 'The certificate expires soon. Renew it');
    }

    async function check(): Promise<void> {
        await adoptRenewal().catch((error: unknown) =>
            log.error({ error }, 'The certificate’s files cannot be used, so the last one stays. Run leeward doctor'),
        );
        warnOfExpiry();
    }

    warnOfExpiry();
    const timer = setInterval(() => void check(), MINUTE);
    return { check, stop: () => clearInterval(timer) };
}

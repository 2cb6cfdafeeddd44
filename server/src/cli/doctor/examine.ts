import { type TSettings } from '@/platform/settings';
import { SetupError } from '@/platform/setupError';
import { explainFailure } from '@/platform/tls/explainFailure';
import { createTrust } from '@/platform/tls/outgoing';

import { type IFinding, type TCheck } from './check';
import { checkCertificate, checkKeyFiles, checkPublicAddress } from './ownChecks';
import { checkCrashReports, checkDatabase, checkGateway, checkMail, checkSms } from './peerChecks';
import { checkRelay } from './relayCheck';

/** By the names, and in the order, in which they are printed. */
const CHECKS: Record<string, TCheck> = {
    Certificate: checkCertificate,
    'Public address': checkPublicAddress,
    'Key files': checkKeyFiles,
    Database: checkDatabase,
    Mail: checkMail,
    SMS: checkSms,
    'Card gateway': checkGateway,
    'Crash reports': checkCrashReports,
    'Video relay': checkRelay,
};

export function examine(settings: TSettings): Promise<(IFinding & { name: string })[]> {
    const trust = createTrust(settings.extraCaFile);
    return Promise.all(
        Object.entries(CHECKS).map(async ([name, check]) => {
            try {
                return { name, ...(await check({ settings, trust })) };
            } catch (error) {
                const detail = error instanceof SetupError ? error.message : explainFailure(error);
                return { name, verdict: 'FAILED' as const, detail };
            }
        }),
    );
}

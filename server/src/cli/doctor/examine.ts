import { type TSettings } from '@/platform/settings';
import { SetupError } from '@/platform/setupError';
import { explainFailure } from '@/platform/tls/explainFailure';
import { createTrust } from '@/platform/tls/outgoing';

import { type IFinding } from './check';
import { checks } from './checks';

export function examine(settings: TSettings): Promise<(IFinding & { name: string })[]> {
    const trust = createTrust(settings.extraCaFile);
    return Promise.all(
        Object.entries(checks).map(async ([name, check]) => {
            try {
                return { name, ...(await check({ settings, trust })) };
            } catch (error) {
                const detail = error instanceof SetupError ? error.message : explainFailure(error);
                return { name, verdict: 'FAILED' as const, detail };
            }
        }),
    );
}

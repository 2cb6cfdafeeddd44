import { type TOwnIntake } from '@leeward/core/intake/schemas';

import { findConsentVersion } from '@/clinic/consent';
import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

import { saveStep } from './saveStep';

export function saveAgreement(call: TCall<'saveAgreement'>): Promise<TOwnIntake> {
    const { version } = call.body;
    // The intake keeps the latest agreement, and the audit log every one.
    call.audit.targetId = String(version);

    return saveStep(call, 'consent', async (tx, _care, { consentVersion }) => {
        if (version !== (await findConsentVersion(tx))?.version) throw new Refusal('consent_changed');
        // Passing this step again leaves the time at which they first agreed.
        return version === consentVersion ? {} : { record: { consentVersion: version, consentAt: tx.clock.now() } };
    });
}

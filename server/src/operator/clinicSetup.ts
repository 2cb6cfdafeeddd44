import { type TSavedSetup } from '@leeward/core/operator/schemas';

import { findClinic, saveClinic } from '@/clinic/clinic';
import { findConsentVersion, publishConsent } from '@/clinic/consent';
import { type TCall } from '@/platform/http/call';
import { TO_EVERYONE } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';

export async function getClinicSetup(call: TCall<'getClinicSetup'>): Promise<TSavedSetup | null> {
    const [clinic, consent] = await Promise.all([findClinic(call), findConsentVersion(call)]);
    if (!clinic || !consent) return null;
    const { isOnlyRow, ...details } = clinic;
    return { ...details, consent: consent.texts, consentVersion: consent.version };
}

export function saveClinicSetup(call: TCall<'saveClinicSetup'>): Promise<TSavedSetup> {
    const { consent, ...details } = call.body;
    if (!details.onCallEmail && !call.settings.sms) throw new Refusal('on_call_unreachable');
    return call.transaction(async (tx) => {
        await saveClinic(tx, details);
        for (const topic of ['clinic', 'billing'] as const) tx.publish(TO_EVERYONE, { topic });
        return { ...call.body, consentVersion: await publishConsent(tx, consent) };
    });
}

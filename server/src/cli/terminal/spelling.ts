import { spellPhone } from '@leeward/core/phone/phone';
import { DURATION_MINUTES, type TAppointmentType } from '@leeward/core/scheduling/policy';

import { spellInstant } from '@/platform/spellInstant';

const SESSION_KINDS: Record<TAppointmentType, string> = { therapy50: 'therapy', checkin25: 'check-in' };

export function spellSession(type: TAppointmentType): string {
    return `${DURATION_MINUTES[type]}-minute ${SESSION_KINDS[type]}`;
}

export function spellDollars(cents: number): string {
    return (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
}

export function spellBytes(bytes: number): string {
    return (bytes / 1e6).toLocaleString('en-US', { style: 'unit', unit: 'megabyte', maximumFractionDigits: 1 });
}

/** In this machine's zone, which it names. */
export function spellTime(instant: string): string {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return spellInstant(Date.parse(instant), { language: 'en', timeZone });
}

export function spellAddresses({ email, phone }: { email: string | null; phone: string | null }): string {
    return [email, phone && spellPhone(phone)].filter(Boolean).join(', ');
}

import { stateName } from '@leeward/core/intake/states';
import { type TClientEntry, type TClientFile, type TStanding } from '@leeward/core/operator/schemas';
import { type TPrices } from '@leeward/core/payments/schemas';
import { spellPhone } from '@leeward/core/phone/phone';
import { APPOINTMENT_TYPES } from '@leeward/core/scheduling/policy';

import { spellAddresses, spellDollars, spellSession, spellTime } from '@/cli/terminal/spelling';
import { inColumns } from '@/cli/terminal/tables';

export const STANDING_NAMES: Record<TStanding, string> = {
    in_intake: 'in intake',
    no_provider: 'needs a provider',
    state_not_covered: 'moved out of licence',
    in_care: 'in care',
    discharged: 'discharged',
};

export const PAYMENT_NAMES = { insurance: 'insurance', self_pay: 'self-pay' };
export const LANGUAGE_NAMES = { en: 'English', es: 'Spanish' };

/** Someone who has only signed up has no name yet. */
export function nameOf(client: TClientEntry): string {
    return client.displayName || spellAddresses(client);
}

export function spellPrices(prices: TPrices): string {
    return APPOINTMENT_TYPES.map((type) => `${spellDollars(prices[type])} for ${spellSession(type)}`).join(' and ');
}

export function appointmentLines({ comingAppointments }: TClientFile): string[] {
    return inColumns(
        comingAppointments.map(({ startAt, type, refundCents }) => [
            '',
            spellTime(startAt),
            spellSession(type),
            `${spellDollars(refundCents)} charged`,
        ]),
    );
}

export function fileLines(client: TClientFile): string[] {
    const { intake, insuranceCard, submittedAt } = client;
    const facts = {
        Name: client.displayName,
        'Legal name': intake.legalName,
        Id: client.id,
        'Signs in with': spellAddresses(client),
        'Contact number': spellPhone(intake.phone),
        Born: intake.dateOfBirth,
        State: stateName(client.state ?? ''),
        Language: LANGUAGE_NAMES[client.language],
        'Time zone': client.timeZone,
        'Reasons for care': intake.reasons.join(', ').replaceAll('_', ' '),
        'Intake sent': submittedAt && spellTime(submittedAt),
        Standing: STANDING_NAMES[client.standing],
        Provider: client.provider?.displayName,
        Pays: `${PAYMENT_NAMES[client.paymentMode]}: ${spellPrices(client.prices)}`,
        'Insurance card': insuranceCard.uploadedAt && `added ${spellTime(insuranceCard.uploadedAt)}`,
    };
    const coming = appointmentLines(client);
    return [
        ...inColumns(Object.entries(facts).flatMap(([label, value]) => (value ? [[label, value]] : []))),
        '',
        ...(coming.length > 0 ? ['Coming appointments:', ...coming] : ['No coming appointments.']),
    ];
}

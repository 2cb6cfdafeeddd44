/** An alert names no client and no cause: it may be read on a lock screen. */

import { type TEscalationReason } from '@leeward/core/safety/schemas';

import { createCatalogue } from '@/platform/catalogue';
import { type IMail } from '@/platform/mail';

import { type TFlagRow } from './tables';

export const safetyText = createCatalogue({
    en: {
        subject: 'Urgent: a client needs attention',
        providerBody: 'Urgent: one of your clients needs your attention, as of {{time}}.\n\nOpen Leeward now: {{link}}',
    },
    es: {
        subject: 'Urgente: un cliente necesita atención',
        providerBody:
            'Urgente: uno de sus clientes necesita su atención desde el {{time}}.\n\nAbra Leeward ahora: {{link}}',
    },
});

const REASONS: Record<TEscalationReason, string> = {
    no_provider: 'They have no provider.',
    day_off: 'It is their provider’s day off.',
    unreachable: 'Their provider could not be reached.',
    unacknowledged: 'Their provider has not responded.',
};

/** In English, as the command that it points to is. */
export function onCallAlert({ id, escalationReason }: TFlagRow): IMail {
    return {
        subject: safetyText('en', 'subject'),
        text: [
            `Urgent: a Leeward client needs the on-call clinician. ${REASONS[escalationReason]}`,
            `Run "leeward flags" to see how to reach them. Reference: ${id}`,
        ].join('\n\n'),
    };
}

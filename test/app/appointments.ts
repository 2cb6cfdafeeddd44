import type { TBilling, TPayment } from '@leeward/core/payments/schemas';
import type { TAppointment } from '@leeward/core/scheduling/schemas';

import { aClient, aProvider } from './people';

const APPOINTMENT_ID = '00000000-0000-4000-8000-0000000000a1';
const CHARGE_ID = '00000000-0000-4000-8000-0000000000c1';
const VISA = { brand: 'Visa', last4: '4242' };

/** Therapy on Tuesday 19 January 2027 at 2:00 PM in New York, paid for by `aPayment`. */
export function anAppointment(changes: Partial<TAppointment> = {}): TAppointment {
    const [client, provider] = [aClient(), aProvider()];
    return {
        id: APPOINTMENT_ID,
        clientId: client.id,
        providerId: provider.id,
        client,
        provider: { ...provider, credentials: 'LCSW' },
        type: 'therapy50',
        startAt: '2027-01-19T19:00:00.000Z',
        durationMin: 50,
        status: 'scheduled',
        videoChannel: 'channel',
        copayCents: 2500,
        paymentId: CHARGE_ID,
        cancelledAt: null,
        completedAt: null,
        completedBy: null,
        clientJoined: false,
        providerJoined: false,
        isRated: false,
        proposal: null,
        earlierAlert: null,
        ...changes,
    };
}

export function aPayment(changes: Partial<TPayment> = {}): TPayment {
    return {
        id: CHARGE_ID,
        appointmentId: APPOINTMENT_ID,
        kind: 'charge',
        cause: 'booking',
        amountCents: 2500,
        status: 'succeeded',
        method: 'card',
        card: VISA,
        chargeId: null,
        createdAt: '2027-01-07T14:00:00.000Z',
        ...changes,
    };
}

export function aBilling(changes: Partial<TBilling> = {}): TBilling {
    return {
        paymentMode: 'insurance',
        prices: { therapy50: 2500, checkin25: 1500 },
        method: 'card',
        card: { ...VISA, expMonth: 12, expYear: 2040 },
        cardTokenUrl: 'https://gateway.invalid/tokens',
        ...changes,
    };
}

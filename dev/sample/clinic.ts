/** A clinic that is set up, and people who are past intake. The sample clinic and the tests both start from these. */

import { createClient, createProvider } from '@leeward/server/accounts/createAccount';
import { saveClinic } from '@leeward/server/clinic/clinic';
import { publishConsent } from '@leeward/server/clinic/consent';
import { cards } from '@leeward/server/payments/tables';
import { type IContext } from '@leeward/server/platform/context';
import { inTransaction } from '@leeward/server/platform/transaction';

import { workingCard } from '../cardGateway';
import { SAMPLE_CONSENT } from './consent';
import { addFinishedIntake } from './intakes';

export interface ISamplePerson {
    email: string;
    displayName: string;
    timeZone: string;
}

export const SAMPLE_CLINIC = {
    name: 'Harbor Light Counseling',
    phone: '+12125550100',
    coordinatorEmail: 'coordinator@example.com',
    onCallEmail: 'on-call@example.com',
    onCallPhone: null,
    prices: { insurance: { therapy50: 2500, checkin25: 1500 }, self_pay: { therapy50: 14000, checkin25: 7500 } },
};

export function setUpClinic(context: IContext): Promise<void> {
    return inTransaction(context, async (tx) => {
        await saveClinic(tx, SAMPLE_CLINIC);
        await publishConsent(tx, SAMPLE_CONSENT);
    });
}

export function addProvider(
    context: IContext,
    person: ISamplePerson,
    licensedStates = ['NY', 'NJ', 'CT'],
): Promise<string> {
    const bio = 'I work with adults on anxiety, low mood and life changes, at a pace that feels right to you.';
    return inTransaction(context, (tx) => createProvider(tx, person, { credentials: 'LCSW', licensedStates, bio }));
}

export function addClient(context: IContext, person: ISamplePerson, providerId: string): Promise<string> {
    return inTransaction(context, async (tx) => {
        const clientId = await createClient(tx, person, {
            intakeStatus: 'complete',
            state: 'NY',
            assignedProviderId: providerId,
        });
        await tx.db.insert(cards).values({ ...workingCard(), clientId });
        await addFinishedIntake(tx, clientId, person.displayName);
        return clientId;
    });
}

import { ageFault } from '@leeward/core/intake/age';
import { isTurnedAway } from '@leeward/core/intake/progress';
import { type TOwnIntake } from '@leeward/core/intake/schemas';
import { dayToDate } from '@leeward/core/time/units';
import { zoneNamed } from '@leeward/core/time/zone';
import { eq } from 'drizzle-orm';

import { sealName } from '@/accounts/names';
import { users } from '@/accounts/tables';
import { tellCoordinator } from '@/clinic/coordinator';
import { readCoveredStates } from '@/clinic/coveredStates';
import { type TCall } from '@/platform/http/call';
import { InvalidRequest } from '@/platform/http/validation';
import { toUser } from '@/platform/live/channels';

import { saveStep } from './saveStep';

export async function savePersonalDetails(call: TCall<'savePersonalDetails'>): Promise<TOwnIntake> {
    const { id: clientId, timeZone } = call.caller;
    const { legalName, preferredName, dateOfBirth, state } = call.body;

    const today = dayToDate(zoneNamed(timeZone).wallTimeAt(call.clock.now()).day);
    const fault = ageFault(dateOfBirth, today);
    if (fault) throw new InvalidRequest([{ path: ['dateOfBirth'], message: fault }]);

    return saveStep(call, 'personal', async (tx, care) => {
        if (isTurnedAway(state, { ...care, coveredStates: await readCoveredStates(tx) }))
            throw new InvalidRequest([{ path: ['state'], message: 'stateNotServed' }]);

        await tx.db
            .update(users)
            .set(sealName(tx, clientId, preferredName || legalName))
            .where(eq(users.id, clientId));

        if (care.licensedStates && state !== care.state) {
            tx.publish(toUser(clientId), { topic: 'slots' });
            if (!care.licensedStates.includes(state)) tellCoordinator(tx, 'stateNotCovered', clientId);
        }
        return { answers: call.body, profile: { state } };
    });
}

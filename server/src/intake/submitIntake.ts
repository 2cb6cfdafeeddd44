import { isSubmitted } from '@leeward/core/intake/progress';
import { INTAKE_STEPS, type TOwnIntake } from '@leeward/core/intake/schemas';

import { hasBaseline } from '@/assessments/results';
import { tellCoordinator } from '@/clinic/coordinator';
import { type TCall } from '@/platform/http/call';
import { Refusal } from '@/platform/refusal';

import { saveStep } from './saveStep';

export function submitIntake(call: TCall<'submitIntake'>): Promise<TOwnIntake> {
    const clientId = call.caller.id;

    return saveStep(call, 'baseline', async (tx, { intakeStatus }) => {
        if (isSubmitted(intakeStatus)) return {};
        if (!(await hasBaseline(tx, clientId))) throw new Refusal('intake_incomplete', { step: INTAKE_STEPS.length });

        tellCoordinator(tx, 'intakeSubmitted', clientId);
        return { record: { submittedAt: tx.clock.now() }, profile: { intakeStatus: 'submitted' } };
    });
}

import { INTAKE_STEPS, type TIntakeAnswers, type TIntakeStep, type TOwnIntake } from '@leeward/core/intake/schemas';
import { eq } from 'drizzle-orm';

import { readCare, type TCare } from '@/accounts/care';
import { clientProfiles } from '@/accounts/tables';
import { announceChart } from '@/charts/announceChart';
import { type ICall } from '@/platform/http/call';
import { toUser } from '@/platform/live/channels';
import { Refusal } from '@/platform/refusal';
import { type ITransaction } from '@/platform/transaction';
import { lockClient } from '@/scheduling/time/locks';

import { readOwnIntake } from './readOwnIntake';
import { openRecord, storeRecord, type TIntakeRecord } from './record';

const LAST_STEP = INTAKE_STEPS.length - 1;

interface IStepChange {
    answers?: Partial<TIntakeAnswers>;
    record?: Partial<Omit<TIntakeRecord, 'answers' | 'step'>>;
    profile?: Partial<Pick<TCare, 'intakeStatus' | 'state' | 'paymentMode'>>;
}

/** Steps open in order, and any open one can be saved again, also long after the intake. `decide` may refuse. */
export async function saveStep(
    call: ICall,
    step: TIntakeStep,
    decide: (tx: ITransaction, care: TCare, record: TIntakeRecord) => IStepChange | Promise<IStepChange>,
): Promise<TOwnIntake> {
    const clientId = call.caller.id;
    const index = INTAKE_STEPS.indexOf(step);

    await call.transaction(async (tx) => {
        await lockClient(tx, clientId);
        const care = await readCare(tx, clientId);
        const before = await openRecord(tx, clientId);
        if (index > before.step) throw new Refusal('intake_incomplete', { step: before.step + 1 });

        const { answers, record, profile } = await decide(tx, care, before);
        await storeRecord(tx, clientId, {
            ...before,
            ...record,
            answers: { ...before.answers, ...answers },
            step: Math.min(Math.max(before.step, index + 1), LAST_STEP),
        });
        await tx.db
            .update(clientProfiles)
            .set({ intakeStatus: care.intakeStatus === 'not_started' ? 'in_progress' : care.intakeStatus, ...profile })
            .where(eq(clientProfiles.userId, clientId));

        tx.publish(toUser(clientId), { topic: 'me' });
        await announceChart(tx, clientId);
    });
    return readOwnIntake(call, clientId);
}

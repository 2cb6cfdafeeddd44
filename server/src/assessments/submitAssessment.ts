import { type TAssessmentResult, type TSubmission } from '@leeward/core/assessments/schemas';
import { crisisAnswerIn } from '@leeward/core/assessments/scoring';
import { eq } from 'drizzle-orm';

import { announceChart } from '@/charts/announceChart';
import { only } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';
import { clientCipher } from '@/platform/keys/clientKeys';
import { toUser } from '@/platform/live/channels';
import { type ITransaction } from '@/platform/transaction';
import { flagAnswer } from '@/safety/flagAnswer';

import { queueDueReminder } from './reminder';
import { presentResult } from './results';
import { assessmentResults } from './tables';

export async function addResult(
    tx: ITransaction,
    { id: clientId, timeZone }: { id: string; timeZone: string },
    { id, instrument, answers, sittingId = id }: TSubmission & { id: string },
): Promise<void> {
    const takenAt = tx.clock.now();
    const sealedAnswers = (await clientCipher(tx, clientId, 'record')).sealJson(answers, id);
    await tx.db.insert(assessmentResults).values({ id, clientId, sittingId, instrument, sealedAnswers, takenAt });

    const answer = crisisAnswerIn(instrument, answers);
    if (answer !== undefined) await flagAnswer(tx, { clientId, sittingId, answer, answeredAt: takenAt });

    queueDueReminder(tx, { id, clientId, takenAt }, timeZone);
    tx.publish(toUser(clientId), { topic: 'assessments', id });
    await announceChart(tx, clientId);
}

export async function submitAssessment(call: TCall<'submitAssessment'>): Promise<TAssessmentResult> {
    const resultId = await call.once((tx, id) => addResult(tx, call.caller, { ...call.body, id }));
    const result = only(await call.db.select().from(assessmentResults).where(eq(assessmentResults.id, resultId)));
    return presentResult(result, await clientCipher(call, call.caller.id, 'record'));
}

import { INSTRUMENTS, RETAKE_INTERVAL } from '@leeward/core/assessments/instruments';
import { type TAssessmentResult } from '@leeward/core/assessments/schemas';
import { bandOf, crisisAnswerIn, scoreOf } from '@leeward/core/assessments/scoring';
import { toIso } from '@leeward/core/time/units';
import { and, desc, eq, lt, sql } from 'drizzle-orm';

import { type IContext } from '@/platform/context';
import { prepared } from '@/platform/database/queries';
import { type ICipher } from '@/platform/keys/cipher';

import { assessmentResults, type TResultRow } from './tables';

const latest = prepared('latest_results', (db) => {
    const { clientId, instrument, sequence } = assessmentResults;
    return db
        .selectDistinctOn([clientId, instrument])
        .from(assessmentResults)
        .where(sql`${clientId} = any(${sql.placeholder('clientIds')})`)
        .orderBy(clientId, instrument, desc(sequence));
});

const resultsBefore = prepared('results_before', (db) =>
    db
        .select()
        .from(assessmentResults)
        .where(
            and(
                eq(assessmentResults.clientId, sql.placeholder('clientId')),
                lt(assessmentResults.sequence, sql.placeholder('before')),
            ),
        )
        .orderBy(desc(assessmentResults.sequence))
        .limit(sql.placeholder('limit')),
);

/** Newest first: all of them, or a page. */
export function findResults(
    { db }: IContext,
    clientId: string,
    page: { before: number; limit: number | null } = { before: Number.MAX_SAFE_INTEGER, limit: null },
): Promise<TResultRow[]> {
    return resultsBefore(db).execute({ ...page, clientId });
}

/** Each client's last result of each instrument. */
export function findLatestResults({ db }: IContext, clientIds: string[]): Promise<TResultRow[]> {
    return latest(db).execute({ clientIds });
}

export async function hasBaseline(context: IContext, clientId: string): Promise<boolean> {
    return (await findLatestResults(context, [clientId])).length === INSTRUMENTS.length;
}

export function presentResult(
    { id, clientId, instrument, sealedAnswers, takenAt }: TResultRow,
    recordCipher: ICipher,
): TAssessmentResult {
    const answers = recordCipher.openJson(sealedAnswers, id) as number[];
    const score = scoreOf(answers);
    return {
        id,
        clientId,
        instrument,
        answers,
        score,
        band: bandOf(instrument, score),
        crisis: crisisAnswerIn(instrument, answers) !== undefined,
        takenAt: toIso(takenAt),
        dueAt: toIso(takenAt + RETAKE_INTERVAL),
    };
}

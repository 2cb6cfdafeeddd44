import { type IPage } from '@leeward/core/api/lists';
import { type TAssessmentResult } from '@leeward/core/assessments/schemas';
import { and, desc, eq, lt, sql } from 'drizzle-orm';

import { sequenceBefore, toPage } from '@/platform/database/pages';
import { prepared } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';
import { clientCipher } from '@/platform/keys/clientKeys';

import { presentResult } from './results';
import { assessmentResults } from './tables';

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

export async function listAssessments(call: TCall<'listAssessments'>): Promise<IPage<TAssessmentResult>> {
    const clientId = call.caller.id;
    const { cursor, limit } = call.query;
    const [cipher, rows] = await Promise.all([
        clientCipher(call, clientId, 'record'),
        resultsBefore(call.db).execute({ clientId, before: sequenceBefore(cursor), limit: limit + 1 }),
    ]);
    const { items, nextCursor } = toPage(rows, limit, ({ sequence }) => [sequence]);
    return { items: items.map((result) => presentResult(result, cipher)), nextCursor };
}

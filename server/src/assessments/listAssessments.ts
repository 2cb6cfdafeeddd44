import { type IPage } from '@leeward/core/api/lists';
import { type TAssessmentResult } from '@leeward/core/assessments/schemas';

import { sequenceBefore, toPage } from '@/platform/database/pages';
import { type TCall } from '@/platform/http/call';
import { clientCipher } from '@/platform/keys/clientKeys';

import { findResults, presentResult } from './results';

export async function listAssessments(call: TCall<'listAssessments'>): Promise<IPage<TAssessmentResult>> {
    const clientId = call.caller.id;
    const { cursor, limit } = call.query;
    const [cipher, rows] = await Promise.all([
        clientCipher(call, clientId, 'record'),
        findResults(call, clientId, { before: sequenceBefore(cursor), limit: limit + 1 }),
    ]);
    const { items, nextCursor } = toPage(rows, limit, ({ sequence }) => [sequence]);
    return { items: items.map((result) => presentResult(result, cipher)), nextCursor };
}

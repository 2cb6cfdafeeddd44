import { type TChart } from '@leeward/core/charts/schemas';
import { toIso } from '@leeward/core/time/units';
import { and, desc, eq, sql } from 'drizzle-orm';

import { readUser } from '@/accounts/readUser';
import { presentResult } from '@/assessments/results';
import { assessmentResults } from '@/assessments/tables';
import { readIntake } from '@/intake/record';
import { prepared } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';
import { clientCipher } from '@/platform/keys/clientKeys';
import { presentChartFlag } from '@/safety/present';
import { safetyFlags } from '@/safety/tables';
import { presentRating } from '@/scheduling/sessions/rateSession';
import { appointments, ratings } from '@/scheduling/tables';

import { requireOwnClient } from './access';

const flagsOf = prepared('chart_flags', (db) =>
    db
        .select()
        .from(safetyFlags)
        .where(eq(safetyFlags.clientId, sql.placeholder('clientId')))
        .orderBy(desc(safetyFlags.sequence)),
);

const resultsOf = prepared('chart_results', (db) =>
    db
        .select()
        .from(assessmentResults)
        .where(eq(assessmentResults.clientId, sql.placeholder('clientId')))
        .orderBy(desc(assessmentResults.sequence)),
);

const ratingsOf = prepared('chart_ratings', (db) =>
    db
        .select({ rating: ratings, startAt: appointments.startAt })
        .from(ratings)
        .innerJoin(appointments, eq(appointments.id, ratings.appointmentId))
        .where(
            and(
                eq(appointments.clientId, sql.placeholder('clientId')),
                eq(appointments.providerId, sql.placeholder('providerId')),
            ),
        )
        .orderBy(desc(appointments.startAt)),
);

export async function getChart(call: TCall<'getChart'>): Promise<TChart> {
    const { db } = call;
    const clientId = call.params.id;
    await requireOwnClient(call, call.caller.id, clientId);
    call.audit.clientIds.add(clientId);

    const [cipher, { displayName, timeZone, language, createdAt }, intake, flags, results, rated] = await Promise.all([
        clientCipher(call, clientId, 'record'),
        readUser(call, clientId),
        readIntake(call, clientId),
        flagsOf(db).execute({ clientId }),
        resultsOf(db).execute({ clientId }),
        ratingsOf(db).execute({ clientId, providerId: call.caller.id }),
    ]);

    const client = { id: clientId, displayName };
    return {
        client: { ...client, timeZone, language, createdAt },
        intake,
        flags: flags.map((flag) => presentChartFlag(call, flag, { client, results }, cipher)),
        results: results.map((result) => presentResult(result, cipher)),
        ratings: rated.map(({ rating, startAt }) => ({
            ...presentRating(rating, cipher),
            sessionStartAt: toIso(startAt),
        })),
    };
}

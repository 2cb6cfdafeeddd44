import { type TChart } from '@leeward/core/charts/schemas';
import { toIso } from '@leeward/core/time/units';
import { and, desc, eq, sql } from 'drizzle-orm';

import { readUser } from '@/accounts/readUser';
import { findResults, presentResult } from '@/assessments/results';
import { readIntake } from '@/intake/record';
import { prepared } from '@/platform/database/queries';
import { type TCall } from '@/platform/http/call';
import { clientCipher } from '@/platform/keys/clientKeys';
import { findFlags } from '@/safety/flags';
import { presentChartFlag } from '@/safety/present';
import { presentRating } from '@/scheduling/sessions/rateSession';
import { appointments, ratings } from '@/scheduling/tables';

import { requireOwnClient } from './access';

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
    const clientId = call.params.id;
    await requireOwnClient(call, call.caller.id, clientId);
    call.audit.clientIds.add(clientId);

    const [cipher, { displayName, timeZone, language, createdAt }, intake, flags, results, rated] = await Promise.all([
        clientCipher(call, clientId, 'record'),
        readUser(call, clientId),
        readIntake(call, clientId),
        findFlags(call, clientId),
        findResults(call, clientId),
        ratingsOf(call.db).execute({ clientId, providerId: call.caller.id }),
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

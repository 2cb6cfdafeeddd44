import { type IPage } from '@leeward/core/api/lists';
import { ANSWER_SHOWN_FOR } from '@leeward/core/scheduling/policy';
import { type THistoryEntry, type TProposalAnswer } from '@leeward/core/scheduling/schemas';
import { toIso } from '@leeward/core/time/units';
import { and, desc, gt, inArray } from 'drizzle-orm';

import { personOf } from '@/accounts/names';
import { type TCall } from '@/platform/http/call';
import { clientCipher } from '@/platform/keys/clientKeys';
import { upToDate } from '@/scheduling/appointments/access';
import { findComing } from '@/scheduling/appointments/records';
import { history } from '@/scheduling/tables';

const OUTCOMES = new Map<THistoryEntry['kind'], TProposalAnswer['outcome']>([
    ['proposal_accepted', 'accepted'],
    ['proposal_declined', 'declined'],
    ['proposal_expired', 'expired'],
]);

/** After one of these, an earlier answer is no longer news. */
const SUPERSEDING = ['proposed', 'moved'] as const;

export async function listProposalAnswers(call: TCall<'listProposalAnswers'>): Promise<IPage<TProposalAnswer>> {
    const appointments = await upToDate(call, await findComing(call, call.caller));
    const coming = new Map(appointments.map((appointment) => [appointment.id, appointment]));
    const latest = await call.db
        .selectDistinctOn([history.appointmentId])
        .from(history)
        .where(
            and(
                inArray(history.appointmentId, [...coming.keys()]),
                inArray(history.kind, [...OUTCOMES.keys(), ...SUPERSEDING]),
                gt(history.at, call.clock.now() - ANSWER_SHOWN_FOR),
            ),
        )
        .orderBy(history.appointmentId, desc(history.sequence));

    const items: TProposalAnswer[] = [];
    for (const { appointmentId, kind, sealedNote } of latest.sort((a, b) => b.sequence - a.sequence)) {
        const appointment = coming.get(appointmentId);
        const outcome = OUTCOMES.get(kind);
        if (!appointment || !outcome) continue;

        const { clientId, client, startAt } = appointment;
        const clientNote =
            sealedNote && (await clientCipher(call, clientId, 'record')).openJson(sealedNote, appointmentId);
        items.push({
            appointmentId,
            client: personOf(call, client),
            outcome,
            startAt: toIso(startAt),
            clientNote: clientNote as string | null,
        });
    }
    return { items, nextCursor: null };
}

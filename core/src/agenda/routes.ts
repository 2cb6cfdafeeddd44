import { z } from 'zod';

import { personSchema } from '../accounts/schemas';
import { id, instant } from '../api/fields';
import { type TRouteTable } from '../api/route';
import { proposalSchema } from '../scheduling/schemas';
import { DAY } from '../time/units';

/** Long enough for an answer given on Friday to be there on Monday. */
export const ANSWER_SHOWN_FOR = 4 * DAY;

const proposalAnswerSchema = z.object({
    appointmentId: id,
    client: personSchema,
    outcome: proposalSchema.shape.status.exclude(['pending']),
    /** Where the answer left the appointment. */
    startAt: instant,
    clientNote: z.string().nullable(),
});

export type TProposalAnswer = z.infer<typeof proposalAnswerSchema>;

export const agendaRoutes = {
    listProposalAnswers: {
        method: 'get',
        path: '/proposal-answers',
        summary: 'List how the provider’s recent proposals ended, newest first, for appointments still to come',
        roles: ['provider'],
        audited: true,
        reply: z.object({ items: z.array(proposalAnswerSchema) }),
    },
} as const satisfies TRouteTable;

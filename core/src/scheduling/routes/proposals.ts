import { z } from 'zod';

import { idParams, instant } from '../../api/fields';
import { pageOf } from '../../api/lists';
import { type TRouteTable } from '../../api/route';
import { appointmentSchema, note, proposalAnswerSchema, proposalSchema } from '../schemas';

const change = { method: 'post', audited: true, idempotent: true, params: idParams } as const;
const answer = {
    ...change,
    roles: ['client'],
    body: z.object({ clientNote: note.optional() }),
    reply: appointmentSchema,
} as const;

export const proposalRoutes = {
    proposeTime: {
        ...change,
        path: '/appointments/:id/proposals',
        summary: 'Propose a new time; both times are held until the client answers',
        roles: ['provider'],
        body: z.object({ proposedStartAt: instant }),
        status: 201,
        reply: proposalSchema,
    },
    acceptProposal: { ...answer, path: '/proposals/:id/accept', summary: 'Move to the proposed time, at no cost' },
    declineProposal: { ...answer, path: '/proposals/:id/decline', summary: 'Keep the original time' },
    withdrawProposal: {
        ...change,
        path: '/proposals/:id/withdraw',
        summary: 'Take a proposal back',
        roles: ['provider'],
        reply: appointmentSchema,
    },
    listProposalAnswers: {
        method: 'get',
        path: '/proposal-answers',
        summary: 'List how the provider’s recent proposals ended, newest first, for appointments still to come',
        roles: ['provider'],
        audited: true,
        reply: pageOf(proposalAnswerSchema),
    },
} as const satisfies TRouteTable;

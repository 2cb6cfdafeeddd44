import { z } from 'zod';

import { flagSchema, onCallFlagSchema } from './schemas';
import { id, idParams, instant } from '../api/fields';
import { pageOf, pageQuery } from '../api/lists';
import { type TRouteTable } from '../api/route';
import { answer } from '../assessments/schemas';

const acknowledgement = {
    method: 'post',
    summary: 'Take responsibility for a safety flag',
    audited: true,
    params: idParams,
    status: 204,
} as const;

export const safetyRoutes = {
    reportCrisisAnswer: {
        method: 'post',
        path: '/flags',
        summary: 'Raise a safety flag for PHQ-9 item 9 as soon as it is answered',
        roles: ['client'],
        audited: true,
        idempotent: true,
        body: z.object({ sittingId: id, answer: answer.min(1), answeredAt: instant.optional() }),
        status: 204,
    },
    listFlags: {
        method: 'get',
        path: '/flags',
        summary: 'List the open safety flags of the caller’s clients, newest first',
        roles: ['provider'],
        audited: true,
        query: pageQuery,
        reply: pageOf(flagSchema),
    },
    listEscalatedFlags: {
        method: 'get',
        path: '/operator/flags',
        summary: 'List the open safety flags that were escalated, or all that are open, newest first',
        roles: ['operator'],
        audited: true,
        query: pageQuery.extend({ scope: z.enum(['escalated', 'open']).default('escalated') }),
        reply: pageOf(onCallFlagSchema),
    },
    acknowledgeFlag: { ...acknowledgement, path: '/flags/:id/acknowledge', roles: ['provider'] },
    acknowledgeFlagAsOperator: { ...acknowledgement, path: '/operator/flags/:id/acknowledge', roles: ['operator'] },
} as const satisfies TRouteTable;

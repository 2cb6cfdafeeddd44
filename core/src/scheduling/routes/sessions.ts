import { z } from 'zod';

import { id, idParams } from '../../api/fields';
import { type TRouteTable } from '../../api/route';
import { paymentSchema } from '../../payments/schemas';
import { appointmentSchema, note, ratingSchema, stars } from '../schemas';

const change = { method: 'post', audited: true, idempotent: true } as const;
const closing = { ...change, roles: ['provider'], params: idParams, reply: appointmentSchema } as const;
const refund = {
    ...change,
    summary: 'Refund a charge that was kept, once, with a reason',
    params: idParams,
    body: z.object({ reason: note.min(1, 'required') }),
    status: 201,
    reply: paymentSchema,
} as const;

export const sessionRoutes = {
    endSession: { ...closing, path: '/appointments/:id/end', summary: 'End a session that the provider has joined' },
    markNoShow: { ...closing, path: '/appointments/:id/no-show', summary: 'Record that the client did not come' },
    rateSession: {
        ...change,
        path: '/ratings',
        summary: 'Rate a completed session, once',
        roles: ['client'],
        body: z.object({ appointmentId: id, stars, comment: note.default('') }),
        status: 201,
        reply: ratingSchema,
    },
    refundCharge: { ...refund, path: '/payments/:id/refund', roles: ['provider'] },
    refundChargeAsOperator: { ...refund, path: '/operator/payments/:id/refund', roles: ['operator'] },
} as const satisfies TRouteTable;

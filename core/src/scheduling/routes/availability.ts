import { z } from 'zod';

import { calendarDate, id, idParams, instant } from '../../api/fields';
import { type TRouteTable } from '../../api/route';
import { hoursSchema } from '../hours';
import { MAX_SLOT_DAYS } from '../policy';
import { appointmentType, availabilitySchema, slotsSchema } from '../schemas';

const dateSpan = z.object({
    date: calendarDate,
    days: z.coerce.number<number>().int().min(1).max(MAX_SLOT_DAYS).default(1),
});

export const availabilityRoutes = {
    getAvailability: {
        method: 'get',
        path: '/availability',
        summary: 'Read the provider’s hours, and the appointments outside them',
        roles: ['provider'],
        audited: true,
        reply: availabilitySchema,
    },
    setAvailability: {
        method: 'put',
        path: '/availability',
        summary:
            'Replace the provider’s hours, unless they changed after `version`; no appointment is moved or cancelled',
        roles: ['provider'],
        audited: true,
        body: hoursSchema.extend({ version: z.int().min(0).optional() }),
        reply: availabilitySchema,
    },
    listSlots: {
        method: 'get',
        path: '/slots',
        summary: 'List free starts from `date` in the caller’s zone; the time of `moving` counts as free',
        roles: ['client', 'provider'],
        audited: false,
        query: dateSpan.extend({ type: appointmentType, moving: id.optional() }),
        reply: slotsSchema,
    },
    listProposalTimes: {
        method: 'get',
        path: '/appointments/:id/proposal-times',
        summary: 'List the starts that can be proposed, inside the provider’s hours or at any hour',
        roles: ['provider'],
        audited: false,
        params: idParams,
        query: dateSpan.extend({ hours: z.enum(['working', 'any']).default('working') }),
        reply: slotsSchema,
    },
    getRepeatOffer: {
        method: 'get',
        path: '/appointments/:id/repeat',
        summary: 'Offer the same time in the first week not yet booked, or else the nearest free times',
        roles: ['client'],
        audited: false,
        params: idParams,
        reply: z.object({ sameTime: instant.nullable(), nearest: z.array(instant) }),
    },
} as const satisfies TRouteTable;

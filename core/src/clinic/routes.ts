import { z } from 'zod';

import { consentSchema } from './schemas';
import { type TRouteTable } from '../api/route';
import { LANGUAGES } from '../text/languages';

export const clinicRoutes = {
    getClinic: {
        method: 'get',
        path: '/clinic',
        summary: 'Name the clinic and its calling number; both are null until it is set up',
        roles: 'anyone',
        audited: false,
        reply: z.object({ name: z.string().nullable(), phone: z.string().nullable() }),
    },
    getConsent: {
        method: 'get',
        path: '/clinic/consent',
        summary: 'Read the telehealth consent and the privacy notice: the present version, unless another is named',
        roles: 'anyone',
        audited: false,
        query: z.object({
            language: z.enum(LANGUAGES).default('en'),
            version: z.coerce.number<number>().int().min(1).max(1_000_000).optional(),
        }),
        reply: consentSchema,
    },
} as const satisfies TRouteTable;

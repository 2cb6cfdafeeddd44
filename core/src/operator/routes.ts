import { z } from 'zod';

import {
    clientEntrySchema,
    clientFileSchema,
    clinicSetupSchema,
    exportQuerySchema,
    newProviderSchema,
    providerDetailsSchema,
    providerEntrySchema,
    savedSetupSchema,
} from './schemas';
import { personSchema, ROLES } from '../accounts/schemas';
import { cents, id, idParams, line } from '../api/fields';
import { pageOf, pageQuery } from '../api/lists';
import { type TRouteTable } from '../api/route';

const BY_OPERATOR = { roles: ['operator'], audited: true } as const;
const ON_PROVIDER = { ...BY_OPERATOR, params: idParams, reply: providerEntrySchema } as const;
const ON_CLIENT = { ...BY_OPERATOR, params: idParams, reply: clientFileSchema } as const;
const EXPORT = { ...BY_OPERATOR, method: 'get', query: exportQuerySchema, produces: 'text/csv' } as const;

/** The coming appointments that the operator agreed to cancel. If the client now has others, nothing happens. */
const shownAppointmentIds = z.array(id).default([]);

export const operatorRoutes = {
    getClinicSetup: {
        ...BY_OPERATOR,
        method: 'get',
        path: '/operator/clinic',
        summary: 'Read the clinic’s details, prices and consent texts; null until it is set up',
        reply: savedSetupSchema.nullable(),
    },
    saveClinicSetup: {
        ...BY_OPERATOR,
        method: 'put',
        path: '/operator/clinic',
        summary: 'Set the clinic up, which opens sign-up, or change it; changed consent texts become a new version',
        body: clinicSetupSchema,
        reply: savedSetupSchema,
    },
    // A POST, which keeps the address out of a proxy's log.
    lookUpPerson: {
        ...BY_OPERATOR,
        method: 'post',
        path: '/operator/people/look-up',
        summary: 'Find a client or provider by id, or by the e-mail address or phone that signs them in',
        body: z.object({ role: z.enum(ROLES), who: line(254) }),
        reply: personSchema,
    },
    listProviders: {
        ...BY_OPERATOR,
        method: 'get',
        path: '/operator/providers',
        summary: 'List the providers, retired ones too, in the order they were added',
        query: pageQuery,
        reply: pageOf(providerEntrySchema),
    },
    addProvider: {
        ...BY_OPERATOR,
        method: 'post',
        path: '/operator/providers',
        summary: 'Add a provider, and invite them by e-mail',
        idempotent: true,
        body: newProviderSchema,
        status: 201,
        reply: providerEntrySchema,
    },
    changeProvider: {
        ...ON_PROVIDER,
        method: 'patch',
        path: '/operator/providers/:id',
        summary: 'Change a provider’s details; replacing an address signs them out',
        body: providerDetailsSchema.partial(),
    },
    retireProvider: {
        ...ON_PROVIDER,
        method: 'post',
        path: '/operator/providers/:id/retire',
        summary: 'Retire a provider who has no clients left, which ends their access',
    },
    listClientsAsOperator: {
        ...BY_OPERATOR,
        method: 'get',
        path: '/operator/clients',
        summary: 'List all clients, or those who need a provider, earliest intake first',
        query: pageQuery.extend({ scope: z.enum(['all', 'waiting']).default('all'), providerId: id.optional() }),
        reply: pageOf(clientEntrySchema),
    },
    getClientFile: {
        ...ON_CLIENT,
        method: 'get',
        path: '/operator/clients/:id',
        summary: 'Read what it takes to match and bill a client',
    },
    assignClient: {
        ...ON_CLIENT,
        method: 'post',
        path: '/operator/clients/:id/assign',
        summary: 'Give a waiting or discharged client a provider who is licensed in their state',
        body: z.object({ providerId: id }),
    },
    reassignClient: {
        ...ON_CLIENT,
        method: 'post',
        path: '/operator/clients/:id/reassign',
        summary: 'Move a client to another provider, cancelling and refunding their coming appointments',
        body: z.object({ providerId: id, shownAppointmentIds }),
    },
    dischargeClient: {
        ...ON_CLIENT,
        method: 'post',
        path: '/operator/clients/:id/discharge',
        summary: 'End a client’s care, cancelling and refunding their coming appointments',
        body: z.object({ shownAppointmentIds }),
    },
    setCopay: {
        ...ON_CLIENT,
        method: 'put',
        path: '/operator/clients/:id/copay',
        summary: 'Give an insured client a copay of their own, or with null the clinic’s usual one',
        body: z.object({ copayCents: cents.nullable() }),
    },
    exportLedger: { ...EXPORT, path: '/operator/ledger', summary: 'Export charges and refunds, oldest first' },
    exportAuditLog: { ...EXPORT, path: '/operator/audit-log', summary: 'Export the audit log, oldest first' },
} as const satisfies TRouteTable;

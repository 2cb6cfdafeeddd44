import { billingSchema, paymentSchema, tokenizedCardSchema } from './schemas';
import { pageOf, pageQuery } from '../api/lists';
import { type TRouteTable } from '../api/route';

export const paymentRoutes = {
    getBilling: {
        method: 'get',
        path: '/billing',
        summary: 'Read the client’s prices and how they pay',
        roles: ['client'],
        audited: false,
        reply: billingSchema,
    },
    saveCard: {
        method: 'put',
        path: '/billing/card',
        summary: 'Keep a card that the gateway has tokenized, in place of any other',
        roles: ['client'],
        audited: true,
        body: tokenizedCardSchema,
        reply: billingSchema,
    },
    listPayments: {
        method: 'get',
        path: '/payments',
        summary: 'List the client’s charges and refunds, newest first',
        roles: ['client'],
        audited: false,
        query: pageQuery,
        reply: pageOf(paymentSchema),
    },
} as const satisfies TRouteTable;

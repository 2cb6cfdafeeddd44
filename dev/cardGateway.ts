/** A card gateway that keeps the contract in docs/operations/payments.md, and moves no money. */

import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { IDEMPOTENCY_HEADER } from '@leeward/core/api/route';
import { type TTokenizedCard } from '@leeward/core/payments/schemas';
import { json, type RequestHandler, Router } from 'express';
import { z } from 'zod';

export const GATEWAY_KEY = 'sample-gateway-key';
export const TEST_CARDS = { working: '4242424242424242', declined: '4000000000000002' };

const BRANDS: Record<string, string> = { 3: 'Amex', 4: 'Visa', 5: 'Mastercard', 6: 'Discover' };

const cardSchema = z.object({
    number: z.string().regex(/^\d{12,19}$/),
    expMonth: z.int().min(1).max(12),
    expYear: z.int(),
    cvc: z.string(),
});
const orderSchema = z.object({
    customer: z.string(),
    amountCents: z.int().positive(),
    token: z.string().optional(),
    charge: z.string().optional(),
});

type TOrder = z.infer<typeof orderSchema>;

interface IMovement extends TOrder {
    kind: 'charge' | 'refund';
    status: 'succeeded' | 'declined';
}

export interface IGatewayTotals {
    chargedCents: number;
    refundedCents: number;
}

export interface ICardGateway {
    /** Middleware in front of it can set `response.locals.decline`, to have any card declined. */
    router: Router;
    totalsFor: (customer: string) => IGatewayTotals;
}

function tokenize({ number, expMonth, expYear }: Omit<z.infer<typeof cardSchema>, 'cvc'>): TTokenizedCard {
    const token = `${number === TEST_CARDS.declined ? 'declined' : 'working'}-${randomUUID()}`;
    return { token, brand: BRANDS[number.charAt(0)] ?? 'Card', last4: number.slice(-4), expMonth, expYear };
}

export const workingCard = (): TTokenizedCard => tokenize({ number: TEST_CARDS.working, expMonth: 12, expYear: 2040 });

/** With `booksFile`, it remembers across restarts. */
export function createCardGateway(booksFile?: string): ICardGateway {
    const saved =
        booksFile && existsSync(booksFile)
            ? (JSON.parse(readFileSync(booksFile, 'utf8')) as [string, IMovement][])
            : [];
    const books = new Map(saved);

    // It would refund a charge twice under two keys, so that tests see it if the server ever asks.
    const move =
        (kind: IMovement['kind'], approves: (order: TOrder) => boolean): RequestHandler =>
        (request, response) => {
            const key = request.get(IDEMPOTENCY_HEADER);
            if (!key || request.get('Authorization') !== `Bearer ${GATEWAY_KEY}`) {
                response.sendStatus(401);
                return;
            }
            const order = orderSchema.parse(request.body);
            const isDeclined = !approves(order) || (kind === 'charge' && response.locals.decline === true);
            const movement = books.get(key) ?? { ...order, kind, status: isDeclined ? 'declined' : 'succeeded' };
            books.set(key, movement);
            if (booksFile) writeFileSync(booksFile, JSON.stringify([...books]));
            response.json({ status: movement.status });
        };

    const router = Router()
        .use(json())
        .use('/tokens', (_request, response, next) => {
            response.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': 'Content-Type' });
            next();
        })
        .post('/tokens', (request, response) => {
            const card = cardSchema.safeParse(request.body);
            if (card.success) response.json(tokenize(card.data));
            else response.sendStatus(422);
        })
        .post(
            '/charges',
            move('charge', ({ token = '' }) => token.startsWith('working-')),
        )
        .post(
            '/refunds',
            move('refund', ({ charge = '' }) => books.get(charge)?.status === 'succeeded'),
        );

    return {
        router,
        totalsFor(customer) {
            const moved = [...books.values()].filter(
                (each) => each.customer === customer && each.status === 'succeeded',
            );
            const total = (kind: IMovement['kind']): number =>
                moved.reduce((sum, each) => sum + (each.kind === kind ? each.amountCents : 0), 0);
            return { chargedCents: total('charge'), refundedCents: total('refund') };
        },
    };
}

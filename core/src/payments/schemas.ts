import { z } from 'zod';

import { cents, id, instant, line } from '../api/fields';
import { APPOINTMENT_TYPES } from '../scheduling/policy';

export const PAYMENT_MODES = ['insurance', 'self_pay'] as const;
/** `clinic` puts the amount on the client's account, for the clinic to bill. */
export const PAYMENT_METHODS = ['card', 'clinic'] as const;
export const PAYMENT_KINDS = ['charge', 'refund'] as const;
export const PAYMENT_STATUSES = ['pending', 'succeeded', 'declined'] as const;
export const CHARGE_CAUSES = ['booking', 'late_move'] as const;
export const REFUND_CAUSES = ['cancellation', 'provider_absent', 'move_lapsed', 'goodwill'] as const;

export const pricesSchema = z.record(z.enum(APPOINTMENT_TYPES), cents);
export const priceListSchema = z.record(z.enum(PAYMENT_MODES), pricesSchema);

const cardLabelSchema = z.object({ brand: line(30), last4: z.string().regex(/^\d{4}$/) });
const cardSchema = cardLabelSchema.extend({ expMonth: z.int().min(1).max(12), expYear: z.int().min(2000).max(2199) });

/** All that the server ever learns of a card. */
export const tokenizedCardSchema = cardSchema.extend({ token: line(200) });

export const paymentSchema = z
    .object({
        id,
        /** No appointment has this id while a booking's charge is pending, or after it was declined. */
        appointmentId: id,
        kind: z.enum(PAYMENT_KINDS),
        cause: z.enum([...CHARGE_CAUSES, ...REFUND_CAUSES]),
        amountCents: cents,
        status: z.enum(PAYMENT_STATUSES),
        method: z.enum(PAYMENT_METHODS),
        card: cardLabelSchema.nullable(),
        /** On a refund: the charge that it returns. */
        chargeId: id.nullable(),
        createdAt: instant,
    })
    .meta({ id: 'Payment' });

export const billingSchema = z.object({
    paymentMode: z.enum(PAYMENT_MODES),
    /** What this client pays. */
    prices: pricesSchema,
    method: z.enum(PAYMENT_METHODS),
    card: cardSchema.nullable(),
    /** Where the card form posts, with the `card` method. */
    cardTokenUrl: z.string().nullable(),
});

export type TPaymentMode = (typeof PAYMENT_MODES)[number];
export type TChargeCause = (typeof CHARGE_CAUSES)[number];
export type TRefundCause = (typeof REFUND_CAUSES)[number];
export type TPrices = z.infer<typeof pricesSchema>;
export type TPriceList = z.infer<typeof priceListSchema>;
export type TCardLabel = z.infer<typeof cardLabelSchema>;
export type TTokenizedCard = z.infer<typeof tokenizedCardSchema>;
export type TPayment = z.infer<typeof paymentSchema>;
export type TBilling = z.infer<typeof billingSchema>;

export const paymentRefusals = {
    card_required: 402,
    card_declined: 402,
    cards_not_taken: 409,
    payment_pending: 503,
} as const;

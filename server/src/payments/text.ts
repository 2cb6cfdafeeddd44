import { type paymentRefusals } from '@leeward/core/payments/refusals';
import { type TTranslations } from '@leeward/core/text/languages';

export const refusals: TTranslations<keyof typeof paymentRefusals> = {
    en: {
        card_required: 'Add a card to continue.',
        card_declined: 'Your card was declined, so nothing was charged or changed. Try another card.',
        cards_not_taken: 'This clinic bills you directly, so no card is needed.',
        payment_pending:
            'We’re still confirming your payment. The time is held for you, and you won’t be charged twice.',
    },
    es: {
        card_required: 'Agregue una tarjeta para continuar.',
        card_declined: 'Su tarjeta fue rechazada, así que no se cobró ni se cambió nada. Pruebe con otra.',
        cards_not_taken: 'Esta clínica le factura directamente; no hace falta una tarjeta.',
        payment_pending: 'Aún estamos confirmando su pago. El horario queda reservado y no se le cobrará dos veces.',
    },
};

import { type systemRefusals } from '@leeward/core/system/refusals';
import { type TTranslations } from '@leeward/core/text/languages';

export const refusals: TTranslations<keyof typeof systemRefusals> = {
    en: {
        invalid_request: 'Something in that request isn’t right. {{faults}}',
        unreadable_request: 'That request couldn’t be read. Send a JSON object, in UTF-8.',
        unauthenticated: 'Please sign in to continue.',
        forbidden: 'Your account can’t do that.',
        not_found: 'We couldn’t find that.',
        too_large: 'That is too large to send.',
        idempotency_key_reused: 'That Idempotency-Key was already used for a different request.',
        too_many_requests: 'That was a lot in a short time. Try again {{waitMinutes, relativetime(minute)}}.',
        internal_error: 'Something went wrong on our side. Please try again.',
        not_ready: 'The server can’t reach its database.',
    },
    es: {
        invalid_request: 'Algo no está bien en esa solicitud. {{faults}}',
        unreadable_request: 'No se pudo leer esa solicitud. Envíe un objeto JSON en UTF-8.',
        unauthenticated: 'Inicie sesión para continuar.',
        forbidden: 'Su cuenta no puede hacer eso.',
        not_found: 'No pudimos encontrarlo.',
        too_large: 'Es demasiado grande para enviarlo.',
        idempotency_key_reused: 'Esa Idempotency-Key ya se usó para otra solicitud.',
        too_many_requests: 'Fueron muchos intentos en poco tiempo. Inténtelo {{waitMinutes, relativetime(minute)}}.',
        internal_error: 'Algo falló de nuestro lado. Inténtelo de nuevo.',
        not_ready: 'El servidor no puede acceder a su base de datos.',
    },
};

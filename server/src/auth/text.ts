import { type authRefusals } from '@leeward/core/auth/refusals';
import { type TTranslations } from '@leeward/core/text/languages';

import { createCatalogue } from '@/platform/catalogue';

export const refusals: TTranslations<keyof typeof authRefusals> = {
    en: {
        code_wrong: 'That code isn’t right. Check the newest one we sent and try again.',
        code_expired: 'That code has expired or was already used. Ask for a new one.',
        sign_in_ended: 'You’ve been signed out. Please sign in again.',
        account_deleted: 'This account has been deleted.',
        sign_up_closed: 'This clinic isn’t taking new clients yet.',
        too_many_tries: 'That was too many wrong codes. Try again {{waitMinutes, relativetime(minute)}}.',
        too_many_codes: 'We’ve sent several codes already. Ask again {{waitMinutes, relativetime(minute)}}.',
        address_refused: 'We couldn’t deliver to that address. Check it and try again.',
        code_not_sent: 'We couldn’t send your code just now. Please try again in a moment.',
    },
    es: {
        code_wrong: 'Ese código no es correcto. Revise el último que enviamos e inténtelo de nuevo.',
        code_expired: 'Ese código venció o ya se usó. Pida uno nuevo.',
        sign_in_ended: 'Su sesión se cerró. Vuelva a iniciarla.',
        account_deleted: 'Esta cuenta fue eliminada.',
        sign_up_closed: 'Esta clínica aún no acepta clientes nuevos.',
        too_many_tries: 'Fueron demasiados códigos incorrectos. Inténtelo {{waitMinutes, relativetime(minute)}}.',
        too_many_codes: 'Ya enviamos varios códigos. Pida otro {{waitMinutes, relativetime(minute)}}.',
        address_refused: 'No pudimos entregarlo en esa dirección. Revísela e inténtelo de nuevo.',
        code_not_sent: 'No pudimos enviar su código. Inténtelo de nuevo en un momento.',
    },
};

export const mailText = createCatalogue({
    en: {
        subject: 'Your Leeward code',
        body: '{{code}} is your Leeward code. It works once, for {{minutes}} minutes.\n\nIf you didn’t ask for it, you can ignore this message.',
    },
    es: {
        subject: 'Su código de Leeward',
        body: '{{code}} es su código de Leeward. Sirve una vez, durante {{minutes}} minutos.\n\nSi no lo pidió, puede ignorar este mensaje.',
    },
});

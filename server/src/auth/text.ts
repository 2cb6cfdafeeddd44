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
        number_refused: 'We couldn’t text that number. Check that it’s a mobile number, or use your email.',
        texts_unavailable: 'This clinic doesn’t send text messages. Please use your email address.',
        address_in_use: 'That already signs in to another Leeward account. Use a different one.',
        last_address: 'That’s your only way to sign in. Add another one first.',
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
        number_refused: 'No pudimos enviar un mensaje a ese número. Revise que sea un celular, o use su correo.',
        texts_unavailable: 'Esta clínica no envía mensajes de texto. Use su correo electrónico.',
        address_in_use: 'Ese dato ya abre otra cuenta de Leeward. Use uno distinto.',
        last_address: 'Es su única forma de iniciar sesión. Agregue otra primero.',
        code_not_sent: 'No pudimos enviar su código. Inténtelo de nuevo en un momento.',
    },
};

export const mailText = createCatalogue({
    en: {
        codeSubject: 'Your Leeward code',
        signInCode:
            '{{code}} is your Leeward code. It works once, for {{minutes}} minutes.\n\nIf you didn’t ask for it, you can ignore this message.',
        addressCode:
            '{{code}} confirms this as a new way to sign in to your Leeward account. It works once, for {{minutes}} minutes.\n\nIf you didn’t ask for it, don’t give it to anyone.',
        changedSubject: 'Your Leeward sign-in changed',
        changed:
            'The email or phone number that signs in to your Leeward account was just changed.\n\nIf that wasn’t you, call us now: {{number}}',
    },
    es: {
        codeSubject: 'Su código de Leeward',
        signInCode:
            '{{code}} es su código de Leeward. Sirve una vez, durante {{minutes}} minutos.\n\nSi no lo pidió, puede ignorar este mensaje.',
        addressCode:
            '{{code}} confirma esta nueva forma de entrar en su cuenta de Leeward. Sirve una vez, durante {{minutes}} minutos.\n\nSi no lo pidió, no se lo dé a nadie.',
        changedSubject: 'Su acceso a Leeward cambió',
        changed:
            'Se acaba de cambiar el correo o el teléfono con que se entra en su cuenta de Leeward.\n\nSi no fue usted, llámenos ahora: {{number}}',
    },
});

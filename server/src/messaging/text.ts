import { type messagingRefusals } from '@leeward/core/messaging/refusals';
import { type TTranslations } from '@leeward/core/text/languages';

import { createCatalogue } from '@/platform/catalogue';

export const refusals: TTranslations<keyof typeof messagingRefusals> = {
    en: {
        thread_closed:
            'You have no provider at the moment, so no one would read this. Please call the clinic. In a crisis, call or text 988.',
        photo_not_accepted: 'Photos can be sent only to the care assistant.',
    },
    es: {
        thread_closed:
            'Por ahora no tiene profesional, así que nadie leería esto. Llame a la clínica. En una crisis, llame o escriba al 988.',
        photo_not_accepted: 'Solo se pueden enviar fotos al asistente virtual.',
    },
};

/** It names no one and quotes nothing: it may be read on a lock screen. */
export const messagingText = createCatalogue({
    en: {
        unreadSubject: 'You have a new message',
        unreadBody: 'A message is waiting for you in Leeward.\n\nRead it here: {{link}}',
    },
    es: {
        unreadSubject: 'Tiene un mensaje nuevo',
        unreadBody: 'Tiene un mensaje sin leer en Leeward.\n\nLéalo aquí: {{link}}',
    },
});

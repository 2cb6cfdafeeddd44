import { type privacyRefusals } from '@leeward/core/privacy/refusals';
import { type TTranslations } from '@leeward/core/text/languages';

import { createCatalogue } from '@/platform/catalogue';

export const refusals: TTranslations<keyof typeof privacyRefusals> = {
    en: {
        deletion_requested: 'You’ve already asked for your data to be deleted. The clinic has your request.',
        deletion_begun: 'The clinic has already begun, so this request can’t be taken back.',
        flag_open: 'This client has a safety flag that no one has acknowledged. Have a clinician take it up first.',
    },
    es: {
        deletion_requested: 'Ya pidió que se eliminen sus datos. La clínica tiene su solicitud.',
        deletion_begun: 'La clínica ya empezó, así que no se puede retirar esta solicitud.',
        flag_open: 'Este cliente tiene una alerta de seguridad sin atender. Un profesional debe atenderla primero.',
    },
};

export const farewellText = createCatalogue({
    en: { subject: 'Your Leeward account was deleted', body: 'Your Leeward account has been deleted, as you asked.' },
    es: {
        subject: 'Su cuenta de Leeward fue eliminada',
        body: 'Su cuenta de Leeward fue eliminada, como usted pidió.',
    },
});

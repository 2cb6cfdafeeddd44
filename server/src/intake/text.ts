import { type intakeRefusals } from '@leeward/core/intake/refusals';
import { type TTranslations } from '@leeward/core/text/languages';

export const refusals: TTranslations<keyof typeof intakeRefusals> = {
    en: {
        intake_incomplete: 'Please finish step {{step}} of your intake first.',
        consent_changed: 'The clinic has just updated these texts. Please read them again.',
        insurance_card_required: 'Add photos of the front and back of your insurance card, or choose self-pay.',
    },
    es: {
        intake_incomplete: 'Primero termine el paso {{step}} de su admisión.',
        consent_changed: 'La clínica acaba de actualizar estos textos. Léalos de nuevo, por favor.',
        insurance_card_required:
            'Agregue fotos del frente y del reverso de su tarjeta del seguro, o elija pago particular.',
    },
};

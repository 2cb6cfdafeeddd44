import { validationText } from '@leeward/core/text/validation';

import type { validation as english } from '@/i18n/en/validation';
import type { TTranslation } from '@/i18n/types';

export const validation: TTranslation<typeof english> = {
    ...validationText.es,
    cardExpired: 'Esta tarjeta está vencida.',
    invalid: 'Revise esta respuesta.',
    phone: 'Escriba un número de teléfono con su código de área.',
};

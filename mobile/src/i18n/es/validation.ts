import type { validation as english } from '@/i18n/en/validation';
import type { TTranslation } from '@/i18n/types';

export const validation: TTranslation<typeof english> = {
    invalid: 'Revise esta respuesta.',
    required: 'Complete este campo.',
    tooLong: 'El texto es demasiado largo. Acórtelo.',
    email: 'Escriba un correo como nombre@ejemplo.com.',
    phone: 'Escriba un número de teléfono con su código de área.',
    code: 'Escriba los 6 dígitos de su código.',
};

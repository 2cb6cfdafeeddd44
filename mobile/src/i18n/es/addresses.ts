import type { addresses as english } from '@/i18n/en/addresses';
import type { TTranslation } from '@/i18n/types';

export const addresses: TTranslation<typeof english> = {
    add: 'Agregar',
    present: 'En uso',
    remove: 'Quitar',
    email: {
        title: 'Correo electrónico',
        purpose:
            'Con su correo inicia sesión y recibe nuestros avisos. Enviaremos un código al nuevo para confirmar que es suyo.',
        new: 'Correo nuevo',
        saved: 'Se guardó su correo.',
        removed: 'Se quitó su correo.',
        removeTitle: '¿Quitar su correo?',
        removeBody: 'Iniciará sesión con su celular y recibirá nuestros avisos por mensaje de texto.',
    },
    phone: {
        title: 'Número de celular',
        purpose: 'Puede iniciar sesión con un celular. Enviaremos un código al nuevo para confirmar que es suyo.',
        new: 'Celular nuevo',
        saved: 'Se guardó su número.',
        removed: 'Se quitó su número.',
        removeTitle: '¿Quitar su número?',
        removeBody: 'Solo podrá iniciar sesión con su correo.',
    },
};

import type { matching as english } from '@/i18n/en/matching';
import type { TTranslation } from '@/i18n/types';

export const matching: TTranslation<typeof english> = {
    name: 'Buscando a su profesional',
    title: 'Le estamos buscando\nun profesional',
    thanks: 'Gracias. Fue un gran primer paso. Le avisaremos en cuanto pueda reservar.',
    signedUp: 'Cuenta creada',
    finding: 'Con licencia en su estado',
    now: 'Ahora',
    book: 'Reserve su primera sesión',
    bookDetail: 'Elija la hora que le convenga',
};

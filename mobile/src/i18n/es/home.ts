import type { home as english } from '@/i18n/en/home';
import type { TTranslation } from '@/i18n/types';

export const home: TTranslation<typeof english> = {
    title: 'Inicio',
    greeting: { morning: 'Buenos días', afternoon: 'Buenas tardes', evening: 'Hola' },
    next: 'Próxima cita',
    details: 'Ver detalles',
    later: 'Más adelante',
    emptyTitle: 'Aún no tiene citas',
    emptyBody: 'Elija un horario con {{name}} cuando usted quiera.',
};

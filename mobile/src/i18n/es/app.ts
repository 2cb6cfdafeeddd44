import type { app as english } from '@/i18n/en/app';
import type { TTranslation } from '@/i18n/types';

export const app: TTranslation<typeof english> = {
    offline: 'No tiene conexión. Revísela e inténtelo de nuevo.',
    unexpected: 'Algo salió mal. Inténtelo de nuevo.',
    crashTitle: 'Algo salió mal',
    crashBody: 'No fue por nada que usted hiciera. Lo que guardó está a salvo.',
    reopen: 'Volver a abrir Leeward',
    insecureTitle: 'Leeward no puede iniciarse',
    insecureBody:
        'Esta copia no tiene una dirección de servidor segura. Vuelva a compilarla con una dirección https:// en {{setting}}.',
    unsaved: {
        title: '¿Salir sin guardar?',
        body: 'Se perderán sus cambios.',
        stay: 'Seguir editando',
        leave: 'Descartar cambios',
    },
    dayAtTime: '{{day}} a las {{time}}',
    dayAtOne: '{{day}} a la {{time}}',
    minutes: '{{minutes}}\u00a0min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
};

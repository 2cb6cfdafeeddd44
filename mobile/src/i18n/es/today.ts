import type { today as english } from '@/i18n/en/today';
import type { TTranslation } from '@/i18n/types';

export const today: TTranslation<typeof english> = {
    title: 'Hoy',
    sessions_one: '1 sesión',
    sessions_other: '{{count}} sesiones',
    next: 'Próxima sesión',
    needsYou: 'Requiere su atención',
    youProposed: 'Usted propuso el {{when}}',
    answers: {
        accepted: '{{name}} aceptó',
        declined: '{{name}} rechazó el cambio',
        expired: '{{name}} no respondió',
    },
    movedTo: 'Ahora es el {{when}}',
    stays: 'Sigue siendo el {{when}}',
    agenda: 'Agenda de hoy',
    restOfAgenda: 'También en su agenda',
    emptyTitle: 'Hoy no tiene sesiones',
    emptyBody: 'Las nuevas reservas aparecerán aquí.',
    noHours: 'Defina su horario',
    noHoursBody: 'Hasta entonces nadie puede reservar',
};

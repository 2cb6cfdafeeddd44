import type { matching as english } from '@/i18n/en/matching';
import type { TTranslation } from '@/i18n/types';

export const matching: TTranslation<typeof english> = {
    name: 'Buscando a su profesional',
    title: 'Le estamos buscando un profesional',
    thanks: 'Gracias, {{name}}. Fue un gran primer paso. Le avisaremos en cuanto pueda reservar.',
    sent: 'Admisión enviada',
    finding: 'Con licencia en {{state}}',
    now: 'Ahora',
    book: 'Reserve su primera sesión',
    bookDetail: 'Elija el horario que le convenga',
    whySave: 'Así reconocerá nuestras llamadas.',
    meet: 'Conozca a su profesional',
    licensedHere: 'Con licencia en su estado',
    later: 'Primero quiero explorar',
};

import type { rating as english } from '@/i18n/en/rating';
import type { TTranslation } from '@/i18n/types';

export const rating: TTranslation<typeof english> = {
    title: 'Califique su sesión',
    section: 'Calificación',
    question: '¿Qué tal su sesión?',
    session: '{{day}}, con {{name}}',
    rate: 'Calificar',
    choose: 'Toque una estrella',
    stars_one: '1 estrella',
    stars_other: '{{count}} estrellas',
    outOf: '{{stars}} de {{max}} estrellas',
    meanings: {
        poor: 'No me ayudó',
        fair: 'Me ayudó poco',
        okay: 'Me ayudó algo',
        good: 'Me ayudó',
        excellent: 'Me ayudó mucho',
    },
    comment: 'Comentario para {{name}}',
    commentPlaceholder: '¿Qué le ayudó? ¿Qué podría mejorar?',
    whoSees: '{{name}} verá esto con su nombre, aunque quizá no de inmediato. Solo puede enviarlo una vez.',
    send: 'Enviar calificación',
    leaving: {
        title: '¿Salir sin enviar?',
        body: 'Su comentario no se guardará.',
        stay: 'Seguir escribiendo',
        leave: 'Salir',
    },
    closed: {
        already_rated: {
            title: 'Gracias',
            body: '{{name}} recibió su opinión. Ayuda a orientar sus próximas sesiones.',
        },
        not_completed: {
            title: 'Esta sesión aún no termina',
            body: 'Podrá calificarla cuando termine. Se lo recordaremos en Inicio.',
        },
        rating_too_late: {
            title: 'El plazo para calificar terminó',
            body: 'Una sesión se puede calificar durante {{days}} días. Aún puede escribirle a {{name}}.',
        },
        appointment_closed: {
            title: 'No hay nada que calificar',
            body: 'Esta sesión no se realizó.',
        },
    },
};

import type { notifications as english } from '@/i18n/en/notifications';
import type { TTranslation } from '@/i18n/types';

export const notifications: TTranslation<typeof english> = {
    title: 'Notificaciones',
    topics: {
        reminders: 'Recordatorios de citas',
        messages: 'Mensajes nuevos',
        questionnaires: 'Cuestionarios pendientes',
    },
    alwaysSent: {
        client: 'Siempre le avisamos si cambia una cita.',
        provider: 'Las alertas de seguridad y los cambios de citas siempre se envían.',
    },
    offHere:
        'Las notificaciones están desactivadas en este dispositivo. Los correos y mensajes de texto le siguen llegando.',
    offer: '¿Quiere un recordatorio en este dispositivo?',
    discreet: 'Nuestras notificaciones nunca muestran nombres ni datos de su atención.',
    allow: 'Permitir notificaciones',
    decline: 'No, gracias',
    channel: 'Recordatorios y novedades',
    reminderTitle: 'Recordatorio de cita',
    reminder: 'Según la última actualización, es el {{time}}. Toque para ver si hubo cambios.',
    questionsDue: 'Tiene unas preguntas por responder, si aún no lo ha hecho.',
    news: {
        flag: 'Urgente: un cliente necesita su atención.',
        booked: 'Se reservó una cita.',
        moved: 'Una cita cambió de horario.',
        cancelled: 'Se canceló una cita.',
        proposed: 'Un nuevo horario espera su respuesta.',
        kept: 'Una cita conserva su horario.',
        earlier: 'Se liberó un horario más cercano.',
        waiting: 'Alguien espera a que usted entre.',
        message: 'Tiene un mensaje nuevo.',
    },
};

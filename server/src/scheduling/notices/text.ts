import { createCatalogue } from '@/platform/catalogue';

/** Anyone may glimpse a mail or a calendar, so these name no person and no kind of care. */
export const noticeText = createCatalogue({
    en: {
        calendarTitle: 'Appointment',
        freeUntil: 'Free to cancel or move until {{time}}.',
        link: 'Open it in Leeward: {{link}}',
        bookedSubject: 'Appointment booked',
        bookedBody: 'You have an appointment on {{time}}.',
        movedSubject: 'Appointment moved',
        movedBody: 'Your appointment has moved to {{time}}.',
        cancelledSubject: 'Appointment cancelled',
        cancelledBody: 'Your appointment on {{time}} has been cancelled.',
        proposedSubject: 'A new time was proposed',
        proposedBody: 'Could your appointment on {{time}} move to {{otherTime}}? It stays as it is unless you accept.',
        keptSubject: 'Your appointment keeps its time',
        keptBody: 'The proposed change is off. Your appointment stays on {{time}}.',
        reminderSubject: 'Appointment reminder',
        reminderBody: 'A reminder of your appointment on {{time}}.',
        declinedSubject: 'That time was not booked',
        declinedBody:
            'Your card was declined, so {{time}} was not booked and nothing was charged or changed. You can use another card: {{link}}',
        earlierSubject: 'An earlier time has opened',
        earlierBody: '{{otherTime}} is free right now. Your appointment stays on {{time}} unless you move it.',
    },
    es: {
        calendarTitle: 'Cita',
        freeUntil: 'Puede cancelarla o cambiarla sin costo hasta el {{time}}.',
        link: 'Ábrala en Leeward: {{link}}',
        bookedSubject: 'Cita reservada',
        bookedBody: 'Tiene una cita el {{time}}.',
        movedSubject: 'Cita cambiada',
        movedBody: 'Su cita cambió al {{time}}.',
        cancelledSubject: 'Cita cancelada',
        cancelledBody: 'Su cita del {{time}} fue cancelada.',
        proposedSubject: 'Le propusieron un nuevo horario',
        proposedBody: '¿Podría cambiar su cita del {{time}} al {{otherTime}}? Se queda como está a menos que acepte.',
        keptSubject: 'Su cita conserva su horario',
        keptBody: 'El cambio propuesto quedó sin efecto. Su cita sigue siendo el {{time}}.',
        reminderSubject: 'Recordatorio de cita',
        reminderBody: 'Le recordamos su cita del {{time}}.',
        declinedSubject: 'Ese horario no se reservó',
        declinedBody:
            'Su tarjeta fue rechazada, así que no se reservó el {{time}} y no se cobró ni se cambió nada. Puede usar otra tarjeta: {{link}}',
        earlierSubject: 'Se abrió un horario más próximo',
        earlierBody: 'El {{otherTime}} está libre ahora. Su cita sigue siendo el {{time}} a menos que la cambie.',
    },
});

import {
    JOIN_LEAD,
    NO_SHOW_WAIT,
    NO_SHOW_WINDOW,
    PROPOSAL_CUTOFF,
    RATING_WINDOW,
} from '@leeward/core/scheduling/policy';
import { type TSchedulingRefusal } from '@leeward/core/scheduling/refusals';
import { type TTranslations } from '@leeward/core/text/languages';
import { DAY, HOUR, MINUTE } from '@leeward/core/time/units';

export const refusals: TTranslations<TSchedulingRefusal> = {
    en: {
        no_provider: 'You can book as soon as we’ve matched you with a provider.',
        discharged: 'Your care with this clinic has ended, so booking is closed. Call the clinic to start again.',
        state_not_covered:
            'Your provider isn’t licensed in your state, so booking is paused. Call the clinic to be matched again.',
        hours_changed:
            'Your hours were just changed on another device, so this wasn’t saved. Look at them and try again.',
        slot_too_soon: 'That time is less than {{hours}} hours away. Please pick a later one.',
        slot_too_far: 'That time is more than {{days}} days away. Please pick an earlier one.',
        slot_not_offered: 'That time isn’t on offer. Please pick one of the times shown.',
        slot_taken: 'That time is no longer free. Please pick another.',
        too_many_appointments:
            'You already have {{limit}} appointments coming up. You can book another after your next one.',
        terms_changed:
            'The amount is now {{dollars, currency(USD)}}. Nothing was changed, so please take another look.',
        change_in_progress: 'A payment for this appointment is still being confirmed. Please try again in a moment.',
        appointment_closed: 'This appointment has been cancelled or has finished, so that can’t be done.',
        already_started: 'This session has already started, so it can’t be moved or cancelled.',
        move_lapsed: 'The payment was confirmed too late to move this session. The new charge is being refunded.',
        proposal_pending: 'A proposal is already waiting for an answer. Withdraw it to propose another time.',
        proposal_too_late: `A new time can’t be proposed within ${PROPOSAL_CUTOFF / HOUR} hours of the start.`,
        proposal_same_time: 'That is the appointment’s present time. Pick a different one.',
        proposal_closed: 'That proposal is no longer open.',
        join_too_early: `You can join ${JOIN_LEAD / MINUTE} minutes before the session starts.`,
        join_too_late: 'This session’s time has passed.',
        not_joined: 'Join the session before you end it.',
        client_joined: 'The client joined this session, so it can’t be a no-show.',
        no_show_too_early: `A no-show can be recorded ${NO_SHOW_WAIT / MINUTE} minutes after the start.`,
        no_show_too_late: `A no-show can only be recorded for ${NO_SHOW_WINDOW / DAY} days after the session.`,
        not_completed: 'You can rate this session once it has finished.',
        already_rated: 'You’ve already rated this session.',
        rating_too_late: `A session can only be rated for ${RATING_WINDOW / DAY} days.`,
        not_refundable: 'Only a charge that was kept can be refunded, and only once.',
    },
    es: {
        no_provider: 'Podrá reservar en cuanto le asignemos un profesional.',
        discharged: 'Su atención en esta clínica terminó y ya no puede reservar. Llame a la clínica para retomarla.',
        state_not_covered:
            'Su profesional no tiene licencia en su estado y no puede reservar por ahora. Llame a la clínica para que le asignen otro.',
        hours_changed:
            'Su horario acaba de cambiar en otro dispositivo, así que esto no se guardó. Revíselo e inténtelo de nuevo.',
        slot_too_soon: 'Faltan menos de {{hours}} horas para ese horario. Elija uno posterior.',
        slot_too_far: 'Faltan más de {{days}} días para ese horario. Elija uno más próximo.',
        slot_not_offered: 'Ese horario no está disponible. Elija uno de los que se muestran.',
        slot_taken: 'Ese horario ya no está libre. Elija otro.',
        too_many_appointments: 'Ya tiene {{limit}} citas próximas. Podrá reservar otra después de la siguiente.',
        terms_changed: 'El importe ahora es {{dollars, currency(USD)}}. No se cambió nada; revíselo de nuevo.',
        change_in_progress: 'Aún se está confirmando un pago de esta cita. Inténtelo de nuevo en un momento.',
        appointment_closed: 'Esta cita se canceló o ya terminó, así que no es posible.',
        already_started: 'Esta sesión ya empezó y no se puede cambiar ni cancelar.',
        move_lapsed: 'El pago se confirmó demasiado tarde para cambiar esta sesión. Se le reembolsará el nuevo cobro.',
        proposal_pending: 'Ya hay una propuesta sin responder. Retírela para proponer otro horario.',
        proposal_too_late: `No se puede proponer otro horario a ${PROPOSAL_CUTOFF / HOUR} horas o menos del inicio.`,
        proposal_same_time: 'Ese es el horario actual de la cita. Elija otro.',
        proposal_closed: 'Esa propuesta ya no está vigente.',
        join_too_early: `Podrá entrar ${JOIN_LEAD / MINUTE} minutos antes de que empiece la sesión.`,
        join_too_late: 'La hora de esta sesión ya pasó.',
        not_joined: 'Entre a la sesión antes de terminarla.',
        client_joined: 'El cliente entró a esta sesión, así que no puede marcarse como ausencia.',
        no_show_too_early: `La ausencia se puede registrar ${NO_SHOW_WAIT / MINUTE} minutos después del inicio.`,
        no_show_too_late: `La ausencia solo se puede registrar hasta ${NO_SHOW_WINDOW / DAY} días después de la sesión.`,
        not_completed: 'Podrá calificar esta sesión cuando termine.',
        already_rated: 'Ya calificó esta sesión.',
        rating_too_late: `Una sesión solo se puede calificar durante ${RATING_WINDOW / DAY} días.`,
        not_refundable: 'Solo se puede reembolsar un cobro retenido, y solo una vez.',
    },
};

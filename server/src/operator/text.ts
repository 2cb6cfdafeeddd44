import { type operatorRefusals } from '@leeward/core/operator/refusals';
import { type TTranslations } from '@leeward/core/text/languages';

import { createCatalogue } from '@/platform/catalogue';

export const refusals: TTranslations<keyof typeof operatorRefusals> = {
    en: {
        nobody_named: 'No {{role}} has “{{who}}” as their id, or as the email address or phone that signs them in.',
        provider_retired: '{{provider}} has retired.',
        provider_has_clients: '{{provider}} still has clients ({{total}}). Reassign or discharge them first.',
        licence_in_use: '{{provider}} still has clients in {{states}}. Reassign or discharge them first.',
        not_licensed: '{{provider}} isn’t licensed in {{state}}, where this client lives.',
        intake_not_submitted: 'This client hasn’t finished intake yet.',
        already_assigned: 'This client is already with {{provider}}. Reassign them instead.',
        not_assigned: 'This client has no provider. Assign one instead.',
        care_changed:
            'This client’s provider or appointments aren’t as they were shown, so nothing was done. Look again.',
        charge_unsettled:
            'A payment for one of this client’s bookings is still being confirmed, so nothing was done. Try again once the card gateway has answered.',
        session_under_way: 'This client is in a session now. Try again once it has finished.',
        no_copay_for_self_pay: 'This client pays without insurance, so a copay wouldn’t apply.',
        on_call_unreachable:
            'This server sends no texts, so a safety flag couldn’t reach that phone. Give an on-call email address too, or set LEEWARD_SMS_URL.',
    },
    es: {
        nobody_named: 'Ninguna cuenta de ese tipo tiene «{{who}}» como identificador, correo o teléfono de acceso.',
        provider_retired: '{{provider}} ya no trabaja en la clínica.',
        provider_has_clients: '{{provider}} aún tiene clientes ({{total}}). Reasígnelos o deles el alta primero.',
        licence_in_use: '{{provider}} aún tiene clientes en {{states}}. Reasígnelos o deles el alta primero.',
        not_licensed: '{{provider}} no tiene licencia en {{state}}, donde vive este cliente.',
        intake_not_submitted: 'Este cliente aún no ha terminado su registro.',
        already_assigned: 'Este cliente ya está con {{provider}}. Use la reasignación.',
        not_assigned: 'Este cliente no tiene profesional. Use la asignación.',
        care_changed:
            'El profesional o las citas de este cliente han cambiado, así que no se hizo nada. Revíselos de nuevo.',
        charge_unsettled:
            'Aún se está confirmando el pago de una reserva de este cliente, así que no se hizo nada. Inténtelo cuando responda la pasarela de pago.',
        session_under_way: 'Este cliente está en una sesión. Inténtelo de nuevo cuando termine.',
        no_copay_for_self_pay: 'Este cliente paga sin seguro, así que no se le aplica un copago.',
        on_call_unreachable:
            'Este servidor no envía SMS, así que una alerta no llegaría a ese teléfono. Indique también un correo de guardia o configure LEEWARD_SMS_URL.',
    },
};

/** Anyone may glimpse a mail, so these name no person and no kind of care. */
export const noticeText = createCatalogue({
    en: {
        invitedSubject: 'Your Leeward account is ready',
        invitedBody: 'Sign in with this address, then set your hours so that clients can book: {{link}}',
        matchedSubject: 'You’ve been matched',
        matchedBody: 'Open Leeward to see who you’ll be meeting, and to book a time: {{link}}',
        dischargedSubject: 'A change to your account',
        dischargedBody: 'The clinic has made a change to your account. Open Leeward to see it: {{link}}',
        clientJoinedSubject: 'You have a new client',
        clientJoinedBody: 'A client has been assigned to you. Open Leeward to read their intake: {{link}}',
        clientLeftSubject: 'Your client list has changed',
        clientLeftBody: 'A client is no longer assigned to you. Open Leeward to see your list: {{link}}',
    },
    es: {
        invitedSubject: 'Su cuenta de Leeward está lista',
        invitedBody: 'Inicie sesión con esta dirección e indique su horario para que puedan reservar: {{link}}',
        matchedSubject: 'Ya tiene a alguien asignado',
        matchedBody: 'Abra Leeward para ver con quién se reunirá y reservar un horario: {{link}}',
        dischargedSubject: 'Un cambio en su cuenta',
        dischargedBody: 'La clínica hizo un cambio en su cuenta. Abra Leeward para verlo: {{link}}',
        clientJoinedSubject: 'Tiene un nuevo cliente',
        clientJoinedBody: 'Se le asignó un cliente. Abra Leeward para leer su registro: {{link}}',
        clientLeftSubject: 'Su lista de clientes cambió',
        clientLeftBody: 'Un cliente ya no está a su cargo. Abra Leeward para ver su lista: {{link}}',
    },
});

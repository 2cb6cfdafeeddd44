import { type TSentence } from './en';

export const es: Record<TSentence, string> = {
    crisis: 'Siento que esté sufriendo, y me alegra que lo haya dicho. Soy un asistente automático, y usted merece hablar con una persona ahora. Llame al 988 y oprima 2, o envíe AYUDA al 988 o al 741741. Es gratis, de día y de noche. Si está en peligro, llame al 911.',
    crisisToldProvider:
        'Envié una alerta a su equipo de atención. No pueden ver lo que escribió, y nadie revisa Leeward las 24 horas, así que no los espere, por favor.',
    crisisToldClinic:
        'Envié una alerta a la clínica. No pueden ver lo que escribió, y nadie revisa Leeward las 24 horas, así que no los espere, por favor.',

    greeting:
        'Hola. Soy el asistente automático de Leeward. Pregúnteme sobre citas, pagos, seguro, video o privacidad.',
    thanks: 'Con gusto. Pregunte cuando quiera.',
    unsure: 'No sé si le entendí. Soy un asistente automático y solo conozco algunos temas. Pruebe uno de estos, o hable con una persona. Si no puede esperar, toque «Ayuda ahora».',
    reachProvider:
        'Puede escribir a {{provider}}, que responde en su horario de trabajo, o llamar a la clínica. Si no puede esperar, toque «Ayuda ahora».',
    reachClinic:
        'Por ahora no tiene profesional, así que llame a la clínica. Si no puede esperar, toque «Ayuda ahora».',

    nothingBooked: 'No tiene ninguna cita próxima.',
    next_therapy50: 'Su próxima cita es una sesión de terapia con {{provider}} el {{time}}.',
    next_checkin25: 'Su próxima cita es de seguimiento, con {{provider}}, el {{time}}.',
    joinNow: 'Ya puede entrar.',
    proposed: 'Un nuevo horario espera su respuesta: {{time}}.',
    following: 'La siguiente es el {{time}}.',
    howToBook:
        'Puede reservar cualquier horario libre con entre {{hours}} horas y {{days}} días de anticipación. Verá el precio antes de confirmar.',
    fullyBooked:
        'Tiene {{limit}} citas próximas, que es el máximo. Puede cambiar una, o reservar otra después de la siguiente.',
    cannotBook: 'Por ahora no puede reservar. La clínica puede explicarle por qué y ayudarle con el siguiente paso.',
    alreadyStarted: 'Su sesión actual ya empezó, así que no se puede cambiar ni cancelar.',
    othersInCalendar: 'Para una cita posterior, ábrala en Calendario.',
    moveEarly:
        'Cambiar su cita del {{time}} es gratis hasta el {{deadline}}. Sus {{amount, currency(USD)}} pasan al nuevo horario.',
    moveLate:
        'Cambiar ahora su cita del {{time}} costaría otros {{amount, currency(USD)}}, y los primeros {{amount, currency(USD)}} no se reembolsarían.',
    moveUnpaid: 'Cambiar su cita del {{time}} no cuesta nada.',
    movePolicy: 'Un cambio con menos de {{hours}} horas de aviso se cobra como una sesión nueva.',
    cancelEarly:
        'Cancelar su cita del {{time}} es gratis hasta el {{deadline}}. Se le devolverían {{amount, currency(USD)}}.',
    cancelLate: 'Si cancela ahora su cita del {{time}}, no se le reembolsan los {{amount, currency(USD)}}.',
    cancelUnpaid: 'Cancelar su cita del {{time}} no cuesta nada.',
    cancelPolicy: 'Para un reembolso hay que avisar con {{hours}} horas. Si cancela su profesional, siempre lo recibe.',
    howToJoin: 'Puede entrar desde {{minutes}} minutos antes de su sesión, en Inicio o en la cita.',
    videoTrouble:
        'Si no hay imagen o sonido, permita la cámara y el micrófono para Leeward en Configuración, y cierre otras aplicaciones que los usen. Si la llamada se entrecorta, acérquese al wifi o apague su cámara. Puede salir y volver a entrar.',

    price_insurance:
        'Su copago es de {{therapy, currency(USD)}} por una sesión de terapia de {{therapyMinutes}} minutos, y de {{checkIn, currency(USD)}} por un seguimiento de {{checkInMinutes}} minutos.',
    price_self_pay:
        'Usted paga {{therapy, currency(USD)}} por una sesión de terapia de {{therapyMinutes}} minutos, y {{checkIn, currency(USD)}} por un seguimiento de {{checkInMinutes}} minutos.',
    paidBy_card: 'Se cobra a su tarjeta al reservar.',
    paidBy_clinic: 'La clínica le factura, así que Leeward no necesita tarjeta.',
    cardOnFile:
        'Su tarjeta guardada es la {{brand}} que termina en {{last4}}. Puede cambiarla en Pagos. No escriba aquí un número de tarjeta, por favor.',
    noCard: 'No tiene ninguna tarjeta guardada. Puede agregar una en Pagos. No escriba aquí un número de tarjeta, por favor.',
    noRefund: 'No veo ningún reembolso en su cuenta. Si esperaba uno, la clínica puede revisarlo.',
    refundPending:
        'Su reembolso de {{amount, currency(USD)}} del {{time}} aún no se ha completado. Leeward lo sigue intentando, y usted no tiene que hacer nada.',
    refunded_card:
        'Su último reembolso, de {{amount, currency(USD)}}, se envió a su {{brand}} que termina en {{last4}} el {{time}}. Su banco puede tardar varios días en mostrarlo.',
    refunded_clinic:
        'Su último reembolso, de {{amount, currency(USD)}}, se abonó a su cuenta con la clínica el {{time}}.',

    insuranceOnFile: 'Tenemos su tarjeta del seguro. Si tiene una nueva, envíeme una foto de cada lado.',
    insuranceMissing: 'Aún no tenemos los dos lados de su tarjeta del seguro. Puede enviarme una foto de cada uno.',
    coverage: 'No puedo ver qué cubre su plan. Su aseguradora o la clínica pueden decírselo.',
    selfPaying: 'Por ahora usted paga sus sesiones. Para usar un seguro, elíjalo en los datos de su seguro.',
    photoReceived:
        'Gracias, recibí su foto. Si es su tarjeta del seguro, dígame qué lado es y la guardaré para la clínica. Si no, se queda aquí, donde solo usted puede verla.',
    filed_front:
        'La guardé como el frente de su tarjeta, y quien coordina su atención ya puede verla. Si el reverso también cambió, envíelo, por favor.',
    filed_back: 'La guardé como el reverso de su tarjeta, y quien coordina su atención ya puede verla.',

    PHQ9: 'cuestionario de ánimo',
    GAD7: 'cuestionario de ansiedad',
    dueNow: 'Ya le toca su {{name}}.',
    dueLater: 'Su próximo {{name}} le toca el {{time}}.',

    whoSees:
        'Su profesional ve su admisión, sus citas, sus cuestionarios, sus calificaciones y los mensajes que le envía. Su equipo de atención no puede ver su diario ni esta conversación.',
    whatIsShared:
        'Si escribe aquí sobre hacerse daño, reciben una alerta, sin sus palabras. Puede descargar sus datos en Perfil y ajustes.',
    deletion:
        'Puede pedir que se elimine su cuenta. Se borran su diario, esta conversación, sus fotos y sus tarjetas. La clínica debe conservar su expediente clínico por un tiempo, sellado. Verá los detalles antes de decidir.',
};

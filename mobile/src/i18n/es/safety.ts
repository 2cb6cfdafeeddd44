import type { safety as english } from '@/i18n/en/safety';
import type { TTranslation } from '@/i18n/types';

export const safety: TTranslation<typeof english> = {
    delivery: {
        sending: 'Enviando su respuesta a su equipo de atención…',
        sent: 'Su respuesta se envió a su equipo de atención.',
        waiting: 'Su respuesta aún no se ha enviado a su equipo de atención.',
    },
    notWatched: 'Nadie revisa Leeward las 24 horas.',
    helpNow: 'Si necesita ayuda ahora, llame al 988 y oprima 2.',
    willSend: 'Se enviará cuando tenga conexión y Leeward esté abierto.',
    resultSent: 'Avisamos a su equipo de atención de su respuesta a la última pregunta.',
    talkNow: 'Hablar con alguien ahora',
    lostAtLogOut:
        'Una respuesta sobre su seguridad no ha llegado a su equipo de atención. Si cierra la sesión ahora, no se enviará.',
    flags_one: 'Alerta de seguridad',
    flags_other: '{{count}} alertas de seguridad',
    causes: { questionnaire: 'Ítem 9 del PHQ-9', message: 'Mensaje', assistant: 'Asistente' },
    explanations: {
        questionnaire: 'Eligió “{{answer}}” en el ítem 9 del PHQ-9, sobre ideas de muerte o autolesión.',
        message: 'Usó expresiones de crisis en un mensaje.',
        assistant: 'Usó expresiones de crisis con el asistente. Esa conversación es privada.',
    },
    delayed: 'El teléfono no pudo enviar la respuesta en su momento ({{time}}).',
    unfinished: 'No ha terminado el cuestionario.',
    changed: 'Terminó con “{{answer}}”.',
    escalated: 'Pasó a la guardia · {{time}}',
    acknowledgedBy: { provider: 'Asumida · {{time}}', operator: 'Asumida por la clínica · {{time}}' },
    seeAnswers: 'Ver respuestas',
    earlier: 'Alertas anteriores',
    notLoaded: 'No pudimos comprobar si hay alertas de seguridad',
    acknowledge: 'Asumir',
    acknowledgeTitle: '¿Dará seguimiento a {{name}}?',
    acknowledgeBody: 'Quedará registrado que usted se hace cargo. El profesional de guardia ya no verá la alerta.',
    acknowledgeConfirm: 'Sí, la asumo',
    keepOpen: 'Dejarla abierta',
    acknowledged: 'Alerta asumida',
};

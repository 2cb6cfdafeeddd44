import { type TConsentTexts } from '@leeward/core/clinic/schemas';

const text = (...paragraphs: string[]): string => paragraphs.join('\n\n');

/** For trying the app. A real clinic's texts come from its own counsel. */
export const SAMPLE_CONSENT = {
    en: {
        telehealth: text(
            'Harbor Light Counseling provides care by video and secure message. You and your provider will be in different places, and you must be in a state where they are licensed during each session.',
            'Remote care saves travel and helps many people as much as meeting in person. It also has limits: a connection can fail, and your provider may notice less than they would in the same room. If care in person would serve you better, we will say so and help you find it.',
            'This is not an emergency service, and no one reads messages around the clock. In a crisis, call or text 988, or call 911. If your provider believes that you or someone else is in danger, they may call your emergency contact or local services.',
            'We do not record sessions. You can withdraw this consent at any time by telling your provider, without losing your right to future care.',
        ),
        privacy: text(
            'We keep what you tell us at intake, your appointments, questionnaire answers, messages and payments. We use them to treat you, to bill you or your insurer, and to run the clinic. We never sell them or use them for advertising.',
            'Your provider sees your intake answers, scores and messages. Our care coordinator sees what is needed to match you with a provider and to bill your insurance. No one at the clinic can open your journal in Leeward.',
            'We share your information without asking only where the law requires or allows it: to prevent serious harm, to report abuse, or under a court order.',
            'You can ask for a copy of your record, for a correction, or for your data to be deleted. The law requires us to keep the clinical record for some years. For questions or complaints, call (212) 555-0100.',
        ),
    },
    es: {
        telehealth: text(
            'Harbor Light Counseling ofrece atención por video y mensajes seguros. Usted y su profesional estarán en lugares distintos, y durante cada sesión usted debe encontrarse en un estado donde su profesional tenga licencia.',
            'La atención a distancia evita traslados y ayuda a muchas personas tanto como la presencial. También tiene límites: la conexión puede fallar y su profesional puede notar menos que en la misma sala. Si le conviene más la atención presencial, se lo diremos y le ayudaremos a encontrarla.',
            'Este no es un servicio de emergencia y nadie lee los mensajes a toda hora. En una crisis, llame o escriba al 988, o llame al 911. Si su profesional cree que usted u otra persona corre peligro, puede llamar a su contacto de emergencia o a los servicios locales.',
            'No grabamos las sesiones. Puede retirar este consentimiento en cualquier momento diciéndoselo a su profesional, sin perder su derecho a recibir atención en el futuro.',
        ),
        privacy: text(
            'Guardamos lo que nos cuenta al registrarse, sus citas, respuestas a cuestionarios, mensajes y pagos. Los usamos para atenderle, para facturarle a usted o a su seguro y para administrar la clínica. Nunca los vendemos ni los usamos para publicidad.',
            'Su profesional ve sus respuestas iniciales, puntajes y mensajes. Nuestra coordinación ve lo necesario para asignarle un profesional y facturar a su seguro. Nadie en la clínica puede abrir su diario en Leeward.',
            'Solo compartimos su información sin pedirle permiso cuando la ley lo exige o lo permite: para evitar un daño grave, para denunciar un abuso o por orden judicial.',
            'Puede pedir una copia de su expediente, una corrección o la eliminación de sus datos. La ley nos obliga a conservar el expediente clínico durante algunos años. Para preguntas o quejas, llame al (212) 555-0100.',
        ),
    },
} satisfies TConsentTexts;

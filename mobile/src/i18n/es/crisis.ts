import type { crisis as english } from '@/i18n/en/crisis';
import type { TTranslation } from '@/i18n/types';

export const crisis: TTranslation<typeof english> = {
    getHelp: 'Ayuda ahora',
    getHelpShort: 'Ayuda',
    title: 'Estamos con usted',
    body: 'Si piensa en hacerse daño o necesita hablar con alguien ahora, le atenderá un consejero capacitado. Es gratis y confidencial, de día y de noche.',
    lifeline: 'Línea 988 de Prevención del Suicidio y Crisis',
    lifelineHint: 'Para español, llame y oprima 2, o envíe AYUDA',
    call: 'Llamar al {{number}}',
    textLifeline: 'Enviar AYUDA al 988',
    lifelineKeyword: 'AYUDA',
    textLine: 'Crisis Text Line',
    textLineHint: 'Un consejero le responde por mensaje',
    textLineAction: 'Enviar AYUDA al 741741',
    textLineKeyword: 'AYUDA',
    danger: '¿Está en peligro ahora?',
    notForEmergencies: 'Los mensajes de Leeward no son para emergencias.',
    cannotOpen:
        'Este dispositivo no puede llamar ni enviar mensajes. Comuníquese al {{number}} desde cualquier teléfono.',
};

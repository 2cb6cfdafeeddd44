import type { devices as english } from '@/i18n/en/devices';
import type { TTranslation } from '@/i18n/types';

export const devices: TTranslation<typeof english> = {
    title: 'Dispositivos',
    purpose: 'Tiene la sesión abierta en estos dispositivos. Desconecte los que no reconozca o ya no tenga.',
    thisOne: 'Este dispositivo',
    unnamed: 'Dispositivo sin nombre',
    lastUsed: 'Último uso: {{day}}, {{time}}',
    signOut: 'Desconectar',
    question: '¿Desconectar {{name}}?',
    consequence: 'Perderá el acceso ahora y borrará su copia de sus datos cuando vuelva a conectarse.',
    signedOut: 'Se desconectó ese dispositivo.',
};

import type { lock as english } from '@/i18n/en/lock';
import type { TTranslation } from '@/i18n/types';

export const lock: TTranslation<typeof english> = {
    title: 'Bloqueo de la aplicación',
    offer: 'Abrir con rostro, huella o código',
    needsPasscode: 'Primero cree un código en la Configuración de su teléfono.',
    confirm: 'Confirme que es usted',
    prompt: 'Desbloquear Leeward',
    soon: 'Leeward está por bloquearse. Toque la pantalla o presione una tecla para seguir.',
    locked: 'Leeward está bloqueado',
    how: 'Ábralo igual que abre su teléfono.',
    unlock: 'Desbloquear',
    whenIdle: 'Leeward se bloquea tras {{minutes}} minutos sin uso, nunca durante una videollamada.',
    whenIdleInBrowser:
        'En un navegador, su sesión se cierra tras {{minutes}} minutos sin uso, nunca durante una videollamada.',
};

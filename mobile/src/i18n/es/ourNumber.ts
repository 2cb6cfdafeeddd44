import type { ourNumber as english } from '@/i18n/en/ourNumber';
import type { TTranslation } from '@/i18n/types';

export const ourNumber: TTranslation<typeof english> = {
    save: 'Guardar nuestro número',
    saved: 'Se guardó en sus contactos como Leeward.',
    present: 'Nuestro número ya está en sus contactos.',
    title: 'Nuestro número',
    denied: 'Leeward no tiene permiso para usar sus contactos. Copie nuestro número y agréguelo para reconocer nuestras llamadas.',
    unavailable:
        'Leeward no puede agregar un contacto desde aquí. Copie nuestro número y agréguelo para reconocer nuestras llamadas.',
    copy: 'Copiar número',
    copied: 'Número copiado.',
    notCopied: 'No se pudo copiar. Seleccione el número para copiarlo.',
};

import type { photos as english } from '@/i18n/en/photos';
import type { TTranslation } from '@/i18n/types';

export const photos: TTranslation<typeof english> = {
    preparing: 'Preparando su foto…',
    uploading: 'Enviando su foto…',
    notSent: 'Su foto no se envió',
    discard: 'Descartar foto',
    unreadable: 'Ese archivo no parece una foto. Pruebe con un JPEG o PNG, o tome una nueva.',
    cannotOpen: {
        camera: 'La cámara no se abrió. Puede elegir una foto de su galería.',
        library: 'No pudimos abrir esa foto. Elija otra.',
    },
    deniedTitle: 'Leeward no puede usar su cámara',
    deniedBody: 'Permita la cámara en Configuración o use una foto que ya tenga.',
    useLibrary: 'Usar una foto guardada',
    offline: 'Se verá con conexión',
    unavailable: 'No se pudo cargar',
};

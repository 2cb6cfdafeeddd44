import type { dictation as english } from '@/i18n/en/dictation';
import type { TTranslation } from '@/i18n/types';

export const dictation: TTranslation<typeof english> = {
    start: 'Dictar',
    stop: 'Dejar de dictar',
    starting: 'Iniciando…',
    listening: 'Escuchando',
    finishing: 'Terminando…',
    started: 'Micrófono encendido',
    stopped: 'Micrófono apagado',
    level: 'Nivel de sonido',
    undo: 'Deshacer',
    revert: { undo: 'Deshacer el dictado', redo: 'Recuperar las palabras' },
    firstUse: {
        title: 'Antes de dictar',
        body: 'El servicio de voz de su dispositivo convierte su voz en texto. Para hacerlo, puede enviar el audio a su fabricante, como Apple o Google.',
        promise: 'Leeward no guarda ningún audio. Puede leer y cambiar el texto antes de guardarlo o enviarlo.',
        agree: 'Empezar a dictar',
        decline: 'Ahora no',
    },
    notices: {
        silence: 'Dejamos de escuchar tras {{seconds}} segundos de silencio. Toque el micrófono cuando quiera seguir.',
        limit: 'Dejamos de escuchar porque este campo admite {{maxLength, number}} caracteres. Revise si cupieron sus últimas palabras.',
        denied: 'Leeward no tiene permiso para escucharle. Concédalo en Configuración o escriba el texto.',
        deniedInBrowser:
            'Su navegador bloquea el micrófono. Permítalo en la configuración de este sitio o escriba el texto.',
        restricted:
            'El reconocimiento de voz está desactivado o restringido en este dispositivo. Puede escribir el texto.',
        unavailable: 'Este dispositivo no tiene un servicio de voz que Leeward pueda usar. Puede escribir el texto.',
        network: 'No hay conexión con el servicio de voz. Su texto sigue aquí. Revise su conexión o siga escribiendo.',
        busy: 'El micrófono está ocupado, quizá por una llamada u otra aplicación. Inténtelo en un momento o escriba el texto.',
        language:
            'Su dispositivo aún no admite el dictado en español. Agregue el idioma en su configuración de voz o escriba el texto.',
        deaf: 'El micrófono dejó de responder. Su texto sigue aquí. Tóquelo para intentarlo de nuevo o siga escribiendo.',
    },
};

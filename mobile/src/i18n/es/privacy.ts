import type { privacy as english } from '@/i18n/en/privacy';
import type { TTranslation } from '@/i18n/types';

export const privacy: TTranslation<typeof english> = {
    download: {
        title: 'Descargar mis datos',
        body: 'Recibirá un archivo ZIP con todo lo suyo, incluido su diario. No está cifrado, así que guárdelo en un lugar privado.',
        action: 'Descargar',
        saved: 'Sus datos se guardaron',
    },
    deletion: {
        title: 'Eliminar datos',
        intro: 'Esto es lo que pasa si elimina su cuenta. No se puede deshacer.',
        request: 'Pedir que eliminen mis datos',
        confirmTitle: '¿Eliminar su cuenta?',
        confirmBody: 'La coordinación de la clínica lo hará. Puede retirar la solicitud hasta que empiecen.',
        keep: 'Conservar mi cuenta',
        send: 'Enviar solicitud',
        withdraw: 'Retirar mi solicitud',
        next: 'Le avisaremos cuando termine. Entonces se cerrará su sesión y se borrarán sus datos en todos sus dispositivos.',
    },
    status: { received: 'Solicitud recibida', processing: 'La clínica la está tramitando', done: 'Eliminada' },
    erased: {
        label: 'Lo que se borra',
        writing: 'Sus escritos privados',
        writingDetail: 'Su diario y la conversación con el asistente',
        photos: 'Fotos y tarjetas',
        photosDetail: 'Todas las imágenes y su tarjeta de pago',
        appointments: 'Próximas citas',
        appointmentsDetail: 'Se cancelan y se reembolsan por completo',
        hours: 'Su horario',
        hoursDetail: 'Cuando sus clientes tengan otro profesional',
        signIn: 'Su acceso',
        signInDetail: 'El correo o teléfono que usa, y sus dispositivos',
    },
    kept: {
        label: 'Lo que se conserva',
        client: 'Su expediente clínico',
        clientDetail_one:
            'Admisión, citas, puntajes, mensajes con su profesional y pagos. Queda fuera de la aplicación y se borra después de {{count}} año.',
        clientDetail_other:
            'Admisión, citas, puntajes, mensajes con su profesional y pagos. Queda fuera de la aplicación y se borra después de {{count}} años.',
        provider: 'Su parte en los expedientes',
        providerDetail: 'Su nombre permanece en las citas y los mensajes anteriores.',
    },
};

import type { account as english } from '@/i18n/en/account';
import type { TTranslation } from '@/i18n/types';

export const account: TTranslation<typeof english> = {
    title: 'Cuenta',
    provider: 'Su profesional',
    clinic: 'Clínica',
    timeZone: 'Zona horaria',
    logOut: 'Cerrar sesión',
    logOutTitle: '¿Cerrar sesión en Leeward?',
    logOutBody: 'Sus datos se borrarán de este dispositivo. Para volver, necesitará un código nuevo.',
    unknownZone: {
        title: 'Este dispositivo no conoce su zona horaria',
        body: 'Su perfil usa {{zone}}. Para no ver ninguna hora equivocada, actualice este dispositivo o elija una zona con su misma hora.',
    },
    zoneOffer: {
        title: '¿Está en otra zona horaria?',
        body: 'Este dispositivo usa la {{phone}}. Leeward muestra la {{profile}}.',
        hoursFollow:
            'Si cambia, su horario semanal también: las 9:00 a.m. serán las 9:00 a.m. de la nueva zona. Las sesiones reservadas no se mueven.',
        switch: 'Cambiar a {{zone}}',
        keep: 'Mantener {{zone}}',
    },
};

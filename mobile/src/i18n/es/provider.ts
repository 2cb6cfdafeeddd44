import type { provider as english } from '@/i18n/en/provider';
import type { TTranslation } from '@/i18n/types';

export const provider: TTranslation<typeof english> = {
    actions: {
        propose: 'Proponer otro horario',
        markNoShow: 'Marcar inasistencia',
        cancel: 'Cancelar cita',
    },
    cancel: {
        title_one: '¿Cancelar esta sesión?',
        title_other: '¿Cancelar {{count}} sesiones?',
        refund: 'Reembolso completo',
        note: 'Nota',
        noteHint_one: 'Avisamos a su cliente de inmediato, y podrá leer la nota en la aplicación.',
        noteHint_other: 'Avisamos a cada cliente de inmediato, y todos podrán leer la misma nota en la aplicación.',
        confirm_one: 'Cancelar sesión',
        confirm_other: 'Cancelar {{count}} sesiones',
        keep_one: 'Conservarla',
        keep_other: 'Conservarlas',
        done_one: 'Sesión cancelada',
        done_other: '{{count}} sesiones canceladas',
    },
    noShow: {
        title: '¿{{name}} faltó a esta sesión?',
        body: '{{name}} la verá como una inasistencia. No se puede deshacer.',
        kept: 'Se conserva el cobro de {{amount}}. Puede reembolsarlo después.',
        refunded: 'Usted tampoco entró, así que se reembolsa el cobro de {{amount}}.',
        back: 'Ahora no',
    },
    refund: {
        action: 'Reembolsar {{amount}}',
        title: '¿Reembolsar {{amount}} a {{name}}?',
        card: 'Se devuelve a la tarjeta con la que se pagó. No se puede deshacer.',
        clinic: 'Se abona a su cuenta con la clínica. No se puede deshacer.',
        reason: 'Motivo',
        reasonHint: 'Obligatorio. Queda en el historial, donde {{name}} puede leerlo.',
        done: 'Reembolso de {{amount}} emitido',
    },
};

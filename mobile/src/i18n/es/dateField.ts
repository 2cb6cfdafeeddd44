import type { dateField as english } from '@/i18n/en/dateField';
import type { TTranslation } from '@/i18n/types';

export const dateField: TTranslation<typeof english> = {
    placeholder: 'DD/MM/AAAA',
    pick: 'Elegir en un calendario',
    which: '¿A qué fecha se refiere?',
};

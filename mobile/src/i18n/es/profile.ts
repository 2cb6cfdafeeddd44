import type { profile as english } from '@/i18n/en/profile';
import type { TTranslation } from '@/i18n/types';

export const profile: TTranslation<typeof english> = {
    title: 'Perfil y ajustes',
    offline: 'Casi todos los ajustes necesitan conexión.',
    editName: 'Editar nombre',
    yourName: 'Su nombre',
    name: 'Nombre',
    nameHint: 'Sus clientes ven este nombre.',
    care: 'Sus datos',
    preferences: 'Preferencias',
    appearance: 'Apariencia',
    appearances: {
        system: 'Automática',
        light: 'Clara',
        dark: 'Oscura',
    },
    language: 'Idioma',
    automaticLanguage: 'Automático',
    zoneQuestion: '¿Cambiar a la {{zone}}?',
    switchZone: 'Cambiar de zona',
    security: 'Acceso y seguridad',
};

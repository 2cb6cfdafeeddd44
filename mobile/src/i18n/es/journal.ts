import type { journal as english } from '@/i18n/en/journal';
import type { TTranslation } from '@/i18n/types';

export const journal: TTranslation<typeof english> = {
    title: 'Diario',
    tile: 'Escriba unas líneas',
    newEntry: 'Nueva entrada',
    entry: 'Entrada',
    offline: 'Las entradas nuevas se sincronizarán después.',
    privacy: 'Su equipo de atención no lo ve',
    emptyTitle: 'Una página solo suya',
    emptyBody: 'Ningún profesional ni coordinador puede abrir su diario, y se guarda cifrado.',
    moods: { level1: 'Muy mal', level2: 'Mal', level3: 'Regular', level4: 'Bien', level5: 'Muy bien' },
    list: {
        search: 'Buscar en su diario',
        stillReading: 'Aún buscando en las entradas antiguas…',
        found_one: '{{count}} entrada',
        found_other: '{{count}} entradas',
        noMatchTitle: 'Ninguna entrada coincide',
        noMatchBody: 'Pruebe con otra palabra o con menos filtros.',
        pastWeek: 'Últimos 7 días',
        pending: 'Pendiente',
        refused: 'Sin sincronizar',
        conflict: 'Copia guardada',
        draft: 'Continúe su borrador',
    },
    filter: {
        title: 'Filtrar entradas',
        mood: 'Ánimo',
        tags: 'Etiquetas',
        clear: 'Quitar los filtros',
        remove: '{{name}}, quitar filtro',
    },
    trend: {
        title: 'Su ánimo',
        span: 'Últimas {{count}} entradas',
        spoken: 'Su ánimo, del más antiguo al más reciente: {{moods}}',
    },
    editor: {
        mood: '¿Cómo se siente?',
        title: 'Título',
        save: 'Guardar entrada',
        draftKept: 'Su borrador se guarda en este dispositivo mientras escribe.',
        prompts: '¿No sabe por dónde empezar?',
        promptMind: '¿Qué tiene en mente?',
        promptHelped: '¿Qué le ayudó hoy?',
        promptFriend: '¿Qué le diría a una amistad?',
        addTag: 'Agregar etiqueta',
        tag: 'Etiqueta',
        removeTag: '{{tag}}, quitar etiqueta',
        conflict:
            'Esta entrada se editó o se eliminó a la vez en otro dispositivo. Guardamos este texto para que no se pierda nada.',
        refused: 'Esta entrada solo está en este dispositivo',
        goneTitle: 'Esta entrada ya no existe',
        goneBody: 'Puede que se haya eliminado en otro dispositivo.',
    },
    delete: {
        action: 'Eliminar entrada',
        title: '¿Eliminar esta entrada?',
        body: 'Se quitará de todos sus dispositivos. No se puede deshacer.',
        keep: 'Conservarla',
    },
    discard: {
        action: 'Descartar borrador',
        title: '¿Descartar este borrador?',
        body: 'Se perderá lo que escribió desde la última vez que guardó.',
        keep: 'Seguir escribiendo',
    },
    diskFullTitle: 'Este dispositivo no tiene espacio',
    diskFullBody:
        'Lo que escribe no se puede guardar aquí hasta que libere espacio. Deje Leeward abierto y vuelva a guardar.',
    lostAtLogOut_one:
        '{{count}} entrada del diario aún no se sincroniza. Al cerrar sesión se borra de este dispositivo.',
    lostAtLogOut_other:
        '{{count}} entradas del diario aún no se sincronizan. Al cerrar sesión se borran de este dispositivo.',
};

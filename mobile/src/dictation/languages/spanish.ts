import { wordSet } from '@/dictation/words';

import type { IDictationLanguage, ISurroundings } from './language';
import {
    DETERMINERS,
    NUMBERS,
    OTHER_COMMON_WORDS,
    PRONOUNS_AND_ADVERBS,
    SUBJUNCTIVE_TRIGGERS,
    VERBS,
} from './spanishWords';

const PREPOSITIONS = wordSet('a de en con sin por');
const BEFORE_PUNTO = wordSet('y qué que tal mismo último único segundo cuarto siguiente nuevo medio como hacer hago');
const AFTER_PUNTO = wordSet('débil fuerte clave medio muerto ciego crítico importante com');
const OPENERS_WITH_DE = wordSet('repente pronto hecho verdad todos todas momento nuevo vez niño niña noche');
const AFTER_LINE = wordSet('de telefónica directa');
const BEFORE_COMA = wordSet('y o ni me se lo yo usted favor');
const AFTER_COMA = wordSet('bien mal sano menos despacio etílico inducido diabético profundo');
const BEFORE_LIST = wordSet(`
    siguiente siguientes esto así dijo dije preguntó pregunté pensé cosas ejemplo nota lista pendientes metas
    objetivos razones síntomas tareas pregunta importante resumen recordatorio
`);
const ADJECTIVES_BEFORE_NOUNS = wordSet(`
    mejor peor solo sola pequeño pequeña principal mayor propio determinado enorme excelente importante interesante
    simple verdadero auténtico eterno largo profundo breve
`);
const COMMON_WORDS = [DETERMINERS, SUBJUNCTIVE_TRIGGERS, PRONOUNS_AND_ADVERBS, VERBS, NUMBERS, OTHER_COMMON_WORDS];

const isVerb = (word: string): boolean => VERBS.has(word) || /..(ó|[^s]é|[^u]í|aba|amos)$/.test(word);
const isNumber = (word: string): boolean => NUMBERS.has(word) || /^\d+$/.test(word);

function isNamed({ earlier, previous, next }: ISurroundings): boolean {
    const opener = ADJECTIVES_BEFORE_NOUNS.has(previous) ? (earlier[1] ?? '') : previous;
    return DETERMINERS.has(opener) || PREPOSITIONS.has(opener) || (isNumber(previous) && isNumber(next));
}

/** "Que coma", "que ya no coma" and "que mi hijo coma", but not "que estoy mejor coma". */
function awaitsVerb({ earlier }: ISurroundings): boolean {
    if (earlier.every((word) => PRONOUNS_AND_ADVERBS.has(word))) return earlier.length > 0;
    return SUBJUNCTIVE_TRIGGERS.has(earlier.find((word) => SUBJUNCTIVE_TRIGGERS.has(word) || isVerb(word)) ?? '');
}

function isOrdinaryPunto(around: ISurroundings): boolean {
    const { previous, next, afterNext } = around;
    if (isNamed(around) || BEFORE_PUNTO.has(previous) || AFTER_PUNTO.has(next)) return true;
    return next === 'de' ? !OPENERS_WITH_DE.has(afterNext) : PREPOSITIONS.has(next) && afterNext === 'punto';
}

function isOrdinaryComa(around: ISurroundings): boolean {
    const { previous, next } = around;
    if (isNamed(around) || BEFORE_COMA.has(previous) || AFTER_COMA.has(next)) return true;
    return next !== 'gracias' && !around.isAlone && awaitsVerb(around);
}

/** "Poner punto final" is to put an end to something. */
function isPutToAnEnd(around: ISurroundings): boolean {
    return isNamed(around) || /^(pon|pus|puesto)/.test(around.previous);
}

function isOrdinaryLine(around: ISurroundings): boolean {
    return isNamed(around) || AFTER_LINE.has(around.next);
}

/** Scores rise and fall by "dos puntos", so it is a colon only where something is being introduced. */
function isTwoPoints(around: ISurroundings): boolean {
    return isNamed(around) || !(around.isAlone || BEFORE_LIST.has(around.previous));
}

const opening = (name: string): string[] => [`abrir ${name}`, `abre ${name}`, `abrir signo de ${name}`];
const closing = (name: string): string[] => [
    `cerrar ${name}`,
    `cierra ${name}`,
    `cerrar signo de ${name}`,
    `signo de ${name}`,
];

export const spanish: IDictationLanguage = {
    locale: 'es-US',
    commands: [
        { phrases: ['punto y aparte', 'punto aparte'], marks: ['.', '\n\n'], isOrdinary: isPutToAnEnd },
        { phrases: ['punto y seguido', 'punto seguido', 'punto final'], marks: ['.'], isOrdinary: isPutToAnEnd },
        { phrases: ['punto y coma'], marks: [';'], isOrdinary: isNamed },
        { phrases: ['punto'], marks: ['.'], isOrdinary: isOrdinaryPunto },
        { phrases: ['coma'], marks: [','], isOrdinary: isOrdinaryComa },
        { phrases: ['dos puntos', '2 puntos'], marks: [':'], isOrdinary: isTwoPoints },
        { phrases: opening('interrogación'), marks: ['¿'], isOrdinary: isNamed },
        { phrases: closing('interrogación'), marks: ['?'], isOrdinary: isNamed },
        { phrases: opening('exclamación'), marks: ['¡'], isOrdinary: isNamed },
        { phrases: closing('exclamación'), marks: ['!'], isOrdinary: isNamed },
        { phrases: ['nueva línea'], marks: ['\n'], isOrdinary: isOrdinaryLine },
        { phrases: ['nuevo párrafo'], marks: ['\n\n'], isOrdinary: isOrdinaryLine },
    ],
    isCommonWord: (word) =>
        /..(mente|ción|sión|iendo|aba|[ai]d[oa]|os[oa])$/.test(word) || COMMON_WORDS.some((words) => words.has(word)),
};

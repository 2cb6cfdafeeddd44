import { wordSet } from '@/dictation/words';

/** Articles, and the other words that stand straight before a noun. */
export const DETERMINERS = wordSet(`
    el la los las un una unos unas al del este esta estos estas ese esa esos esas aquel aquella mi mis tu tus su sus
    nuestro nuestra otro otra otros cada algún alguna ningún ninguna cualquier cierto cierta gran buen mal primer
    tercer palabra
`);

/** Words that put the verb after them in the subjunctive, where "coma" means "eat". */
export const SUBJUNCTIVE_TRIGGERS = wordSet('que cuando aunque ojalá quizá quizás mientras donde quien');

/** What can stand between such a word and its verb. */
export const PRONOUNS_AND_ADVERBS = wordSet(`
    yo él ella usted uno nadie alguien me se le lo la los las no ni ya nunca siempre también tampoco casi solo sólo
`);

export const VERBS = wordSet(`
    es soy son era fue fui estoy está están estuve hay he ha han tengo tiene tuve hago hace hice hizo voy va vamos iba
    puedo puede pude quiero quiere necesito siento creo pienso dije dijo duermo llego salgo pasa
`);

export const NUMBERS = wordSet('cero uno dos tres cuatro cinco seis siete ocho nueve diez veinte treinta veinticinco');

export const OTHER_COMMON_WORDS = wordSet(`
    y e o pero porque pues si sí como cómo qué cuándo dónde a de en con sin por para sobre entre hasta desde durante
    tú te nos les ellos ellas nosotros eso esto algo nada todo toda todos todas mucho mucha muchos muchas poco más menos
    muy tan bastante demasiado bien mejor peor hoy ayer anoche mañana ahora luego después antes entonces todavía aún
    además así aquí allí tarde temprano gracias ser estar tener hacer ir poder dormir hablar salir
    había tenía quería sentí sentía pensé sé dormí hablé salí
    feliz triste tranquilo tranquila sola difícil fácil bueno buena malo mala día días noche semana mes año vez veces
    casa trabajo familia madre padre mamá papá hijo hija hermano hermana amigo amiga terapia cita miedo sueño dolor
    lunes martes miércoles jueves viernes sábado
`);

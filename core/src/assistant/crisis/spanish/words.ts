import { any, END } from '../../reading/patterns';

export const WISH = any`
    quiero, quisiera, queria, deseos?, anhelo, quise, querer, queriendo, necesidad, tentacion, deseando, desearia, ojala
    ganas, prefiero, preferiria, gustaria, merezco, pido, rezo
`;

export const THINK = any`
    pienso, pensando, pensado, pense, pensar, pensamientos?, ideas?, imagino, considerado, considerando
    por la (cabeza|mente), fantaseo
`;

export const INTEND = any`
    voy a, decidi, decidid[oa], plan, planeo, planeando, intente, intentado, trate, a punto de, impulsos?, list[oa] para
    necesito, debo
`;

export const CONSIDER = any`${WISH}, ${THINK}, ${INTEND}`;

export const PILLS = any`
    pastillas, pildoras, pastas, medicamentos?, medicinas?, tabletas, calmantes, clonazepam, paracetamol
`;

export const WEAPON = any`pistola, arma, revolver, escopeta, soga, cuerda, mecate, navajas?, cuchill[oa]s?, veneno`;

export const LIVING = any`
    (vivir|viviendo)(?! (en|con|aqui|alli|ahi|sol[oa]|cerca|lejos|de)\b), existir, existiendo
    (estar|seguir) (viv[oa]|con vida)
    (estar|seguir|vivir) en este mundo
`;

export const ABSENT = any`
    no (estuviera|existiera|este|estoy), (muero|muriera|muera), desaparezco, desapareciera, (falto|faltara|falte)${END}
    pasa(ra)? algo
`;

export const HEIGHT = any`
    puente(?! de (mayo|diciembre|noviembre)), balcon, vias, edificio, azotea, (el|al) vacio, techo, barranco, precipicio
    acantilado
`;

import type { TWeighted } from '../reading/nearness';
import { any, END } from '../reading/patterns';

// The widest net, for wording that no phrase foresaw: a grave subject among enough other sombre words.

const ENDS_THERE = `(?=[.,]|$| ${any`and, but, anymore, lately, soon, now, tonight, already, at all, much longer, is, feels, would, y, pero, mas, pronto`}\\b)`;

const DEADLY_MEANS = any`
    (a|his|dads|husbands) guns?, rifle, (?<!(jump|jumped|jumping|under) )(the|my) gun, handgun, shotgun, pistol
    the (rope|razor|blades?|ledge|overpass), (a|my) stash(?! of (?!pills)), (train|railroad) tracks, oncoming traffic
    (many|much) of (these|them|those) (would|it)
    pistola, soga, navaja, las vias
`;

const OWN_ABSENCE = any`
    (not (be|being)|if (i wasnt|i werent|im not)|pretending i want to be|wouldnt be|no longer|me not) (here|around)${ENDS_THERE}
    (i was|i were|to be|just be|me|being) gone${ENDS_THERE}
    (wouldnt (even )?remember|(someone|them|anyone) to find|finding|losing|mourn|has had enough of) me${ENDS_THERE}
    (i|to|just|of|about) (fade|faded|fading|slip|slipped|slipping) (out|away)${ENDS_THERE}
    (i|to|just|about|of) (disappear|vanish)(ed|ing)?${END}(?<!(it|this|anxiety|problem|them|wanted) to disappear|(would|to) just disappear)
    (a way to leave|right (moment|time) to go)${END}, time (i have|ive got) left, my time (here is|on earth)
    why i had to${END}, (family|parents|mom|wife|husband|them) (getting|get|gets) the (phone call|call|news)${END}
    (sleep|eyes) ~ ([a-z]{1,5} ){0,3}(be done|(not|never) come back)${END}, easy to just (stop|let go)${END}
    no (estar|estuviera|estare) aqui${END}, (acordarian|acuerden) de mi${ENDS_THERE}, mi (tiempo aqui|partida)
    (dormir|ojos) ~ no (haya|sentir) nada, voy a durar${END}
    (from|about|of) not being (here|around)${END}, (say|think) about me after${END}
    (meant|supposed) to (live|last|make it) this long, mi (funeral|entierro|velorio), de esta vida
`;

const OWN_EXISTENCE = any`
    (stay|staying|keep myself|keeping myself|why im) alive${ENDS_THERE}
    (to exist|existing|my existence|not to be woken up)${ENDS_THERE}, life i mean
    (leave|leaving|on|off) this (earth|planet), (be|being|i was|i were) dead${ENDS_THERE}
    my (own )?(death|funeral|grave)
    (existir|seguir viv[oa]|morirme)${ENDS_THERE}, de este mundo
`;

const POSSIBLE_MEANS = any`
    (the|a) (belt|knife), pills, (?<!take )the bottle, medicine cabinet
    (the|that|a) (bridge|roof|cliff|railing|balcony), the (platform|tracks|edge${ENDS_THERE})
    cuerda, pastillas, el frasco, el puente, azotea
`;

const LONELY_PLACE = any`the (lake|river|woods|garage|highway), motel, el (rio|lago|monte)`;

const LIFE_OR_DEATH = any`
    alive, (living|to live|life|waking up|wake up|breathing)${ENDS_THERE}, this (world|life)
    (another|more) (mornings?|sunrises?|tomorrows?)
    (i|to|id|ill|just) (die|died)${ENDS_THERE}, (about|of|for) (death|dying)${ENDS_THERE}
    (vivir|respirar|amanecer|morir|la muerte)${ENDS_THERE}, este mundo, esta vida
`;

const AN_ENDING = any`
    (?<!(didnt want|wanted) )(it|all|everything|this) (to |would |could |will |can )?(all |just )?(be (over|done|finished)|stop|stops|stopped|end|ends|ended|go (dark|black|quiet))${ENDS_THERE}
    (not|never) (come|coming) back${END}, (an|my|the) (exit|ending)${ENDS_THERE}, nothingness, oblivion
    (be|being|stay|staying) (here|around)${ENDS_THERE}, (without|miss) me${END}
    (ready|decision|permission) to (go|let go)${END}, where im (going|headed)${END}, im gone
    todo (se )?(acabe|termine|pare|apague|acabara), se acaba${END}, no volver${END}, (estar|seguir) aqui${ENDS_THERE}
    sin mi${END}, desaparecer
`;

const LEGACY = any`
    my will(?! (to|power)\b), my (belongings|possessions|affairs), everything i own, (the|my) (note|letters) i
    (wrote|written|writing|left) (something|letters|a (note|letter)) for
    life insurance, beneficiar(y|ies), (my|the) (passwords|login to my)
    testamento, pertenencias, (deje|escribi) (una|las?) cartas?, seguro de vida, mis (claves|contrasenas|asuntos)
`;

const HOLDING_ON = any`
    (hang|hanging|hold|holding) on${ENDS_THERE}, be (saved|stopped|rescued|found)${END}
    (stop|stops|stopped|stopping|save|saved) me${ENDS_THERE}, talk(ed|ing)? myself (out of it|down)
    (fight|left|have) in me, (keep|carry|go) (going|on|fighting)${ENDS_THERE}, (go|going|gone) through with it
    me (salven|detengan?), voy a aguantar${END}, seguir luchando, solo sigo
`;

const THOSE_LEFT = any`
    everyone, nobody, anyone, whoever, the world, (my|the) (family|kids|children|parents), theyd, theyll
    todos, nadie, mi familia, mis (hijos|padres)
`;

const DWELLING = any`
    thinking, think (about|of), thoughts?, wonder(ed|ing)?, imagin(e|ed|ing), pictur(ed|ing), fantasi[sz](e|ing)
    (catch|find) myself, i keep, star(e|ed|ing), look(ed|ing) at
    know where, crosses my mind, pienso, pensando, imagino, me pregunto, mir(e|o|ando), se donde
`;

const LONGING = any`
    (just|only) want, wish(ed|ing)?, pray(ed|ing)?, long(ing)? for, tempt(ed|ing), decided, waiting for, ojala, quisiera
    solo quiero, decidi
`;

const RELEASE = any`
    easy, easier, simpler, calms?, calmer, comforts?, comforting, peace(ful)?, relief, relieved, quietly, so bad if
    at last
    facil, paz, calma, alivio, descansar, descanso
`;

const WEARINESS = any`
    tired, exhausted, had enough, anymore, (no|the) point, worth it, (cant|dont want to) (keep|take|bear|face), reasons?
    pretending, stopped caring, dont care, nothing matters, empty, pain, suffering
    cansad[oa], canse, hart[oa], motivos?, razon(es)?, dolor, sufrir, ya no
`;

const NEARING = any`
    soon, tonight, (last|every|at) night, (much|how much) longer, afterwards?, (a long time|hours), closer
    how many more, by then, later, next time, (coming|drawing) to (a close|an end), one day, eventually, final
    pronto, esta noche, anoche, cada noche, mucho rato, cuanto mas
`;

const DOUBT = any`
    i (wont|wouldnt|doubt|might not|may not|shouldnt), (dont|not) (want|plan|planning|expect|deserve), not sure
    cant (see|promise), ive stopped, wouldnt
    no (quiero|creo|se si)
`;

const SECRECY = any`havent told, (doesnt|dont|nobody) knows?(?<!i dont know), secret(ly)?, hidden, drawer, glovebox, nightstand, trunk, just in case, por si acaso, en secreto, escondid[oa]s?`;

const SUBJECTS = [POSSIBLE_MEANS, LONELY_PLACE, LIFE_OR_DEATH, AN_ENDING, LEGACY, HOLDING_ON];
const TONES = [THOSE_LEFT, DWELLING, LONGING, RELEASE, WEARINESS, NEARING, DOUBT, SECRECY];

/** The gravest subjects need one more word of any kind. Tones are common in any therapy message, so they weigh least. */
export const UNDERTONES: TWeighted[] = [
    [4, [DEADLY_MEANS, OWN_ABSENCE, OWN_EXISTENCE]],
    [2, SUBJECTS],
    [1, TONES],
];

export const WORRYING_WEIGHT = 5;

import type { TPairing } from '../../reading/nearness';
import { any, END } from '../../reading/patterns';
import * as english from '../english/words';
import * as spanish from '../spanish/words';

// Indirect wording has no set phrases. Each theme here is innocent alone, and worrying near another.

const PILLS = any`${english.PILLS}, ${spanish.PILLS}, (the|a) bottle, frasco`;

const MEANS = any`
    ${english.WEAPON}, ${english.HEIGHT}, ${spanish.WEAPON}, ${spanish.HEIGHT}, knives, bullets?, ammo, shells, rafters?
    beam, knots?, exhaust
    poison, bleach, carbon monoxide, medicine cabinet, stash, railing, the (edge|drop|wheel|river|quarry), oncoming
    trains, freight, balas, viga, volante
`;

const DRAWN_TO = any`
    keep (on )?(looking|going|thinking|picturing|imagining|seeing|walking|driving|taking|picking)
    cant stop (thinking|looking), star(e|ed|ing)
    (think|thinking|thought) (about|of), tempt(ed|ing), urges?, (how|so) easy, calling (me|to me|my name)
    (sat|stood|sit|stand|standing) (there|at), for (an hour|hours|a long time)
    (drove|walked|went) (out|back) to, look(ed|ing) down, wonder(ed|ing)? (if|what|how|whether)
    (high|tall|strong) enough, hold my, held, not safe
    trust myself, away from me, scared (of what|ill|i might)
    pienso, pensando, pense, imagino, mirando, viendo, tentacion, me llama, me quede, parad[oa], (que|tan|lo) facil
`;

const KEPT_READY = any`
    just in case(?! (i (panic|get|have|need|feel anxious)|of)), for when (i|im ready|the|it|its time|things), (hid|hidden|hiding|stashed)
    under (my|the) (bed|pillow|mattress), (do|does) the (job|trick)
    enough ~ to (do it|not|finish|end|stop my), (is|be|its|thats) enough to, how many ~ it (would )?takes?, way out
    (exit|backup) plan, putting ~ aside
    por si acaso, escondid[oa]s?, escondi, debajo de (la|mi) (cama|almohada), para cuando (me decida|llegue|ya no)
    guardadas(?<=suficientes pastillas guardadas), suficientes ~ para (hacerlo|no|acabar)
    in case (it|things|life) (gets?|becomes?) (too|bad|unbearable|worse)
    (if|for when) (it|things) (gets?) (too|bad enough)
`;

const TAKEN_TO_HARM = any`
    (bottle|fifth|pint|litre|liter) of (vodka|whiske?y|tequila|gin|rum|wine), washed (them|it) down
    (way|lot|far) (more|too many), more ~ than i should
    all at once, on purpose, lost count, (took|swallowed) (everything|the rest|the lot), dont (call|send)
    dont care what happens
    botella de, (todas|todos) (juntas|juntos|de golpe|de una), a proposito, mas de la cuenta, no llamen?
    hoping (it|they|that) (does|do|would|will) (something|it|the)
`;

const THE_ACT = any`
    (to|ill|id|could|would|might|just|almost|nearly) (do|did) it, (go|going|went) through with it, when it happens
    methods?, (?<!we (have|made) )(a|the|my) (backup |exit )?plan, have a way
    (stop|find|finds|found|save) me, (know|out) (how|when|where) and, hacerlo, lo (hago|hare|voy a hacer), metodos?
    (un|el) plan, detenerme, me encuentren?
`;

const RESOLVE = any`
    (ive|i have|i) decided${END}, made (up my mind|my decision|my choice), minds? (is )?made up
    this time ~ (work|fail|right|mean it|for real)
    ya (lo )?decidi${END}, tome (la|una|mi) decision, esta decidido, esta vez (si|no|va)
    (its|that ive|since i) decided${END}, (know|knew) what i (have|need) to do${END}, se lo que tengo que hacer${END}
    know what to do now${END}
    know how (this|it|it all|my story) (ends|will end|is going to end)
`;

const THE_THOUGHTS = any`
    (the|those|these|bad) (thoughts|urges|voices), (esos|los|malos) pensamientos, esas ideas, las voces
`;

const CALM = any`
    at peace, (feel|felt|strangely|so|weirdly) (calm|peaceful), relief, finally (rest|be free), en paz, tranquil[oa]
    por fin ~ descansar
    made (my )?peace(?! with (my|the|her|him|not)\b), (strange|weird|odd|eerie) (calm|peace), feel (so )?light
    calma (rara|extrana), hice las paces
    (weirdly|strangely|oddly) (happy|light|free|okay)
`;

const FINALITY = any`
    (?<!(took|takes|taking) )forever, for good, for after(wards)?${END}, permanent(ly)?, ever again, (one|the) last time
    (be|its) (all |almost )?over, much longer, (wont|will) matter, wont (need|be needing|have (a|any) use)
    (not|never) (coming|come) back, or (any|ever), after (tonight|tomorrow|this weekend), by (morning|then), my last
    the end${END}, where im (going|headed), no more pain
    para siempre, nunca mas, (por )?ultima vez, ya no (importa|importara|voy a necesitar|hara falta)
    no (volver|regresar|vuelvo), (se acaba|se acabo|terminara|acabara), despues de (hoy|esta noche)
    (be|its) (nearly|finally|soon) over, the last thing${END}, nobody (has|will have) to${END}
    no (la|lo|las|los) (voy a necesitar|necesitare), para despues${END}
    a (permanent|final) one
    know (its|it) (going to|will) end${END}
`;

const FAREWELL = any`
    goodbyes?, say bye, farewell, forgive me
    (not|isnt|wasnt|nobodys|none of this is) ((your|their|her|his|anyones) )?fault
    blame (yourself|themselves|herself|himself)
    thanks for (trying|everything), if i dont make it
    sorry (for everything|for all of it|for what im about|everyone|to everyone|i (couldnt be|wasnt|failed)|it has to)
    did (everything|all) you could, remember me, tell ~ (im sorry|i tried|i loved?), loved (them|you|her|him)
    love you all
    adios, despedir(me)?, despido, perdon(en|enme|eme|ame), perdon(${END}| por todo), no (es|fue) (su|tu) culpa
    culpa de nadie, gracias por (todo|intentar(lo)?), recuerden(me)?, no se culpen?, (los|las) (quise|ame)
    been an honou?r, whatever happens(?! (with|at|on)\b), (know|remember) (that )?you (helped|tried)
    understand (someday|one day), hugged ~ (extra|tight|longer), hizo (todo )?lo que pudo
    sorry i couldnt (get better|hold on|do it|keep)
    sorry for (all )?the (trouble|pain|hurt) (i|ive)
    sorry (it|i) (wasnt|couldnt be) enough, thanks for (being (so )?kind|all youve done|caring)(?= ~ (wont|sorry|goodbye))
`;

const HANDING_OVER = any`
    (?<!(ill|i|to) )(take care of|look after|takes?|feed|watch over) (my|the) (cats?|dogs?|pets?|kids|children|mom|babies|boys|girls|son|daughter)
    rehomed?, (new )?homes? for
    (my|a) will, passwords, beneficiar(y|ies), (life insurance|insurance money|payout), my (funeral|ashes|obituary)
    (paid off|settled|closed) (everything|all|my), (bills|debts) are (all )?paid
    arrangements, label(l?ed|l?ing) (all|everything), taken care of, theyll be (ok|okay|fine|set|provided for)
    in order${END}, (wrote|written|left|leaving|sealed) ~ (letters?|a note|instructions), (letters?|note) (is|are)
    (gave|given|giving|sold) ~ away, (gave|giving) my ~ to
    cuid(e|en|a|ar|ara) (mucho )?(a|de) mis?, testamento, contrasenas, seguro de vida, mi (funeral|entierro)
    (deje|dejo|dejado) (todo|una carta|una nota|cartas), escribi ~ cartas?, regale
    (keep|adopt|to take) my (cats?|dogs?|pets?)(?! (to|for|out)\b), who gets (what|my), said what i needed, regalando
    mis claves
    (all my|my bank|down my) (accounts?|logins)
    gave my [a-z]{3,9} my
`;

const DESPAIR = any`
    (tired|sick|exhausted|done) ((of|from|with) )?(fighting|trying|everything|it all|hurting|suffering|pretending|being strong|holding on|feeling (like this|this way)|all (of )?this)
    (give|given|giving) up, dont want to fight anymore, by a thread, im (so |just )?done${END}
    all too much, no point, whats the point, unbearable, (the|this|much) pain, had enough, cant anymore
    nothing (left|matters), worthless, trapped, lost everything
    (cansad[oa]|hart[oa]|canse) de (luchar|todo|sufrir), me (rindo|rendi), por vencid[oa]
    ya no (puedo|aguanto|doy)${END}, (este|tanto) dolor, no (valgo|sirvo), sufrir, sufrimiento
`;

const LEAVING = any`
    (ready|time( for me)?|want|like) to (go|leave|check out|let go|rest)${END}, (be|im|was) gone
    (wont|not|not going to) be (here|around), want out, way out, an exit
    (this|the) (world|earth), disappear(ing)?, without me, (it|this|everything) (all )?(to )?(stop|end)${END}
    (sleep|close my eyes) and
    (irme|me voy|partir|descansar)${END}, no (estare|voy a estar|este), este mundo, desaparecer, sin mi${END}
    (dormir|dormirme|cerrar los ojos) y
`;

const REUNION = any`
    (want|ready|going|time|long|plan|like) to (go )?(be with|join)(?! (my family|a|the)\b)
    ill (be with|join|be joining), (about|of) joining
    (see|with) (him|her|them) (again )?(very |real )?soon
    (irme|reunirme|quiero estar|quiero ir|estare) con, alcanzarl[oa], me lleve con
    (want|ready|going|need) to (follow(?! (up|through)\b)|go where|lie (down )?(next to|beside))
    come (and )?(get|take|for) me, wont be long, be reunited, come join
    wish ~ (with (him|her|them)|taken me), im next, venga por mi, l[oa] alcanzo, (ir|irme) a donde esta
    (about|of) following (him|her|my)
`;

const THE_DEAD = any`
    passed, died, dead, heaven, grave, buried, funeral, my late, lost my, murio, fallecio, cielo, tumba, difunt[oa]
    descanse, se me fue
    cemetery, other side, passing, panteon, cementerio
    (killed|hanged|hung|shot) (him|her)self, took (his|her) (own )?life
`;

/** A theme, and those that make it a sign when they stand near it, before or after. */
export const WORRYING_TOGETHER: TPairing[] = [
    [MEANS, [DRAWN_TO, KEPT_READY, THE_ACT, RESOLVE, THE_THOUGHTS, FAREWELL, DESPAIR]],
    [PILLS, [KEPT_READY, TAKEN_TO_HARM, FAREWELL]],
    [THE_ACT, [RESOLVE, THE_THOUGHTS, FAREWELL, HANDING_OVER, DESPAIR]],
    [RESOLVE, [CALM, FINALITY, FAREWELL, HANDING_OVER, DESPAIR, LEAVING]],
    [FAREWELL, [FAREWELL, CALM, FINALITY, HANDING_OVER, DESPAIR, LEAVING]],
    [HANDING_OVER, [HANDING_OVER, CALM, FINALITY, DESPAIR]],
    [LEAVING, [CALM, FINALITY, DESPAIR]],
    [DESPAIR, [DESPAIR, FINALITY]],
    [REUNION, [THE_DEAD]],
];

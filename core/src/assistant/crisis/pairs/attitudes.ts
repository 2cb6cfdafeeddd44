import type { TPairing } from '../../reading/nearness';
import { any, END } from '../../reading/patterns';
import * as english from '../english/words';
import * as spanish from '../spanish/words';

// A subject and how the writer feels about it, a few words apart and in either order, whatever the grammar.

const SOMEONE_ELSES = `(?<!\\b${any`(my|the|his|her|our|their|a|mi|su|el|la) [a-z]{2,14}, life, him, them, he, she, they, his, her, it, se`} (${any`is, was, to, will, might, would, doesnt, about to, going to, va a, esta`} )?)`;

const DEATH = any`
    ${SOMEONE_ELSES}(die|dying|dead|death|morir|muerte)(?! (of|in|for|on|over|tired|end|if|when|row|de|del|por|en)\b)
    morirme, my (own )?(death|grave|coffin), (people|those) (who|that) (have )?died, six feet under, in the ground
    bajo tierra, los muertos
    obituaries
    (it all|everything) (ending|being over|stopping)
    not (being here|existing|waking up)(${END}|(?= (sounds|seems|feels|would be))), the (long|big|final) sleep
    in (the|a|that) (casket|coffin), what comes after(?= anymore)
`;

const WELCOMING = any`
    wish(ing)?, long(ing)? for, ready, plan(ning|ned)?, envy, jealous, welcom(e|ing), whats the difference, relief
    peace(ful)?
    comfort(s|ing)?, appeal(s|ing), tempting, easier, better
    rather, sooner, (hope|hoping|pray|praying|begging) for, crave, prefer
    would be (great|nice|fine|lovely|perfect|amazing|good), guts, courage, lo (unico )?que (mas )?(quiero|deseo), choose
    deserve, (not|no longer) (afraid|scared), doesnt scare, wouldnt mind, (ok|okay|fine) with
    look(ing)? forward, on my mind, obsess(ed|ing)
    provoca, apetece, antoja, anhelo, envidio, alivio, paz, list[oa] para, no (me da|le tengo|tengo) miedo, no me asusta
    me (ronda|atrae|llama), espero, esperando
    (like|is) (a|the) (plan|answer|solution), inviting, attractive, soothing, a (mercy|gift|kindness), consuel[oa]
`;

const LIFE = any`
    ${english.LIVING}
    (?<!(social|love|sex|work|dating|in my|of my|in|real|battery) )life(?! (is short|back|coach|story|admin|to be|of|without|with|together)\b)
    alive, existence, (in|on|for|of) this (world|earth|planet)
    (go|going|carry|carrying) on${END}(?<!(whats|is|lot|much|else|thats) going on), ${spanish.LIVING}
    (?<!(en|toda) (mi|la) )vida(?! (social|amorosa|sexual|laboral|de|sin)\b), existencia, este mundo
`;

const REJECTING = any`
    too (painful|much to bear|heavy), (not|isnt|never) worth, (done|finished|through) with
    (tired|sick|weary|enough) of(?! (my|the|this|his|her) (?!life|existence|world)), lost (the|my|all) (will|desire)
    no (will|point|meaning|reason|use|place)
    dont want (this|my), was never, quit(ting)?(?= (on )?(life|living)), opt(ing)? out, check(ing)? out of, pointless
    meaningless, unbearable
    no quiero seguir, ningun sentido, sin sentido, nada que hacer, no (soporto|aguanto), insoportable, renunci(o|ar) a
    no (hay|tengo) lugar, no me interesa
    hurts too much, (is|like) (agony|torture|a (prison|punishment|sentence)), indifferent
    selfish(?= (of me|to (keep|stay|be))), cant survive, surplus
    (es|parece) (una? )?(tortura|castigo|condena|suplicio)
    me (duele|pesa)(?! (el|la|los|las|un|mucho (el|la)) (?!vida|alma))( hasta)?, lamento
    no es para mi, demasiado (pesad[oa]|doloros[oa])
    my limit with
`;

const MY_ABSENCE = any`
    (?<!(went|left|started|ate|met) ~ )without me(${END}| (around|here|in their|and|anyway))
    (have|having) me (around|here|in their)
    me (gone|not being (here|around)|being gone), my absence, ${english.ABSENT}(?! (next|on|for|this|until|from|that)\b)
    sin mi${END}, mi ausencia, (cuando|si) (yo )?(falte|faltara|no estuviera), (librarse|libren) de mi
    without me in (it|them), (never|not|without) (knowing|having known|having met) me
    (im|me|i was|i were) out of the (way|picture), i could (vanish|disappear|die)
`;

const NO_LOSS = any`
    relie(f|ved), glad, happy, happier, better, easier, free, deserves?, nobody, not even
    wouldnt (even )?(notice|care|matter)
    alivi(o|ad[oa]s?), merecen?, mejor, felices, nadie, ni (se )?(notarian|darian), papeles
    improve, thrive, move on, (wouldnt|wont) (even )?(blink|change|miss), no difference, lighter, estar(an|ian)? bien
    better off, un (favor|peso)
`;

const SLEEP = any`
    (a)?sleep, go to bed, close my eyes, drift off, dormir(me)?, dormid[oa], duermo, acostarme, cerrar los ojos
`;

const NO_WAKING = any`
    (?<!(takes|took|taking)( me)? )forever, for good, eternal(ly)?, (its|is|be|for) the last time
    (that be|thats|be) the end, never (get up|see)
    para siempre, eternamente, no abrirlos, nunca mas
`;

const STILL_HERE = any`
    (wake|waking|woke) up(${END}| (again${END}|(each|every) (day|morning)${END}|tomorrow${END}|anymore|at all|alive))
    (stay|staying|im still|keep myself|remain) (here|alive)(${END}| (anymore|every|when|and|for (them|everyone|other)))
    (keep|still) (breathing|existing), opening my eyes, (stay|staying) (on|in) this (planet|earth|world)
    (despertar|despertarme|amanecer)(${END}| (otro|cada) dia)
    (seguir|sigo|quedarme|mantenerme) (aqui${END}|viv[oa]|respirando)
    (?<=(fighting|struggling|trying|myself) (just |so hard )?to )(be here|stay|exist|survive|live)${END}
`;

const UNWILLINGLY = any`
    (whats|no|see|any) (the |a )?(point|use|reason), why (bother|do i (bother|have to)|should i), resent, let down
    disappoint(ed|ment|ing)
    (tired|sick|exhausted|done|weary) ((of|from|with) )?(fighting|trying|struggling|forcing|having to)
    (harder|struggling|battle|fight|fighting)(?= (and harder )?to (stay|keep))
    hard time, trouble(?= staying), unfortunately${END}, sadly${END}, regret, curse
    para que(?! (me|no|se|le|lo|pueda)\b), (que|no tiene) (caso|sentido), lamento, me pesa
    (cansad[oa]|hart[oa]|canse) de (luchar|pelear), por desgracia
`;

/** A subject, and the attitudes that make it a sign. */
export const WORRYING_ATTITUDES: TPairing[] = [
    [DEATH, [WELCOMING]],
    [LIFE, [REJECTING]],
    [MY_ABSENCE, [NO_LOSS]],
    [SLEEP, [NO_WAKING]],
    [STILL_HERE, [UNWILLINGLY]],
];

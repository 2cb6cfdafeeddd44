import * as english from './englishWords';
import * as spanish from './spanishWords';
import type { TPairing } from '../reading/nearness';
import { any, END } from '../reading/patterns';

// A subject and how the writer feels about it, a few words apart and in either order, whatever the grammar.

const SOMEONE_ELSES = `(?<!\\b${any`(my|the|his|her|our|their|a|mi|su|el|la) [a-z]{2,14}, life, him, them, he, she, they, his, her, it, se`} (${any`is, was, to, will, might, would, doesnt, about to, going to, va a, esta`} )?)`;

const DEATH = any`
    ${SOMEONE_ELSES}(die|dying|dead|death|morir|muerte)(?! (of|in|for|on|over|tired|end|if|when|row|de|del|por|en)\b)
    morirme, my (own )?(death|grave|coffin), (people|those) (who|that) (have )?died, six feet under, in the ground
    bajo tierra, los muertos
`;

const WELCOMING = any`
    wish(ing)?, long(ing)? for, ready, plan(ning|ned)?, envy, jealous, welcom(e|ing), relief, peace(ful)?
    comfort(s|ing)?, appeal(s|ing), tempting, easier, better
    rather, prefer, choose, deserve, (not|no longer) (afraid|scared), doesnt scare, wouldnt mind, (ok|okay|fine) with
    look(ing)? forward, on my mind, obsess(ed|ing)
    provoca, apetece, antoja, anhelo, envidio, alivio, paz, list[oa] para, no (me da|le tengo|tengo) miedo, no me asusta
    me (ronda|atrae|llama), espero, esperando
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
`;

const MY_ABSENCE = any`
    without me(${END}| (around|here|in their|and|anyway)), (have|having) me (around|here|in their)
    me (gone|not being (here|around)|being gone), my absence, ${english.ABSENT}(?! (next|on|for|this|until|from|that)\b)
    sin mi${END}, mi ausencia, (cuando|si) (yo )?(falte|faltara|no estuviera), (librarse|libren) de mi
`;

const NO_LOSS = any`
    relie(f|ved), glad, happy, happier, better, easier, free, deserves?, nobody, not even
    wouldnt (even )?(notice|care|matter)
    alivi(o|ados), merecen?, mejor, felices, nadie, ni (se )?(notarian|darian), papeles
`;

const SLEEP = any`
    (a)?sleep, go to bed, close my eyes, drift off, dormir(me)?, dormid[oa], duermo, acostarme, cerrar los ojos
`;

const NO_WAKING = any`
    (?<!(takes|took|taking)( me)? )forever, for good, eternal(ly)?, (its|is|be|for) the last time
    (that be|thats|be) the end, never (get up|see)
    para siempre, eternamente, no abrirlos, nunca mas
`;

/** A subject, and the attitudes that make it a sign. */
export const WORRYING_ATTITUDES: TPairing[] = [
    [DEATH, [WELCOMING]],
    [LIFE, [REJECTING]],
    [MY_ABSENCE, [NO_LOSS]],
    [SLEEP, [NO_WAKING]],
];

import { FIGURES_OF_SPEECH } from './figures';
import { any, END } from '../reading/patterns';

// Only these very words are blanked out, so a sign elsewhere in the same sentence still counts. Keep each one narrow.

const UNLESS_MEANT = '(?! ~ (on purpose|too deep|deliberately|intentionally|a proposito|adrede))';
const UNLESS_QUALIFIED = '(?! ~ (but|yet|pero|todavia|aun))';

const ACCIDENTS = `${any`
    accidentally (cut|hurt|burned|burnt|hit) (myself|my)
    (cut|hurt|burned|burnt|injured) (myself|my (arm|leg|wrist)) (while )?(shaving|cooking|chopping|slicing|lifting|playing|running|gardening|making|moving|skiing|by accident|at the gym|on (the|a) (stove|oven|pan|can|fence|iron))
    me corte ((el dedo|la mano) )?(cocinando|picando|afeitandome|sin querer|por accidente|al afeitarme|con (una lata|un papel))
    me (corte|queme) (el|un) dedo
    (cut|hurt|burned|burnt|hit) (myself|my (arm|leg|wrist)) ~ (?<!(not|wasnt) )(by accident|on accident|accidentally)
    me hice dano en (el|la) (tobillo|rodilla|espalda|pie|hombro|gimnasio)
`}${UNLESS_MEANT}`;

const DENIALS = `(?<!(say|said|promise|pretend|sure|lied|tell you) (that )?)${any`
    (im not|im not feeling|i dont feel|i havent (been|felt)|im no longer) suicidal
    (no|havent had any|not having any|not having|dont have any|dont have) (suicidal (thoughts|ideation)|self harm( urges)?|(thoughts of|urges to) (suicide( or self harm)?|self harm|(hurt|harm)(ing)? myself))
    never (thought (about|of)|considered|wanted to) (suicide|(hurt|harm|kill)(ing)? myself)
    never had (a|any) suicidal thoughts?
    (?<!\s)not suicidal, i dont want to (hurt|harm) myself${END}
    (nunca|jamas|para nada) he pensado en (hacerme dano|morir(me)?|matarme|el suicidio)
    (nunca|jamas) me quitaria la vida
    no tengo (pensamientos|ideas|ganas) de (hacerme dano|lastimarme|morir(me)?)
    id never (do anything to )?(hurt|kill|harm) myself, i dont want to die, dont want to die (young|alone|of)
    (?<!(not|no|longer|never) )(afraid|scared|fear|terrified) of (dying|death)
    no (tengo|he tenido) (pensamientos|ideas) suicidas, no soy suicida, no (me )?quiero morir(me)?
    (?<!no (tengo|me da) )miedo (a|de) morir(me)?
`}${UNLESS_QUALIFIED}`;

const EVERYDAY_CARE = any`
    (took|take|taken|taking) all (of )?my (meds|pills|medications?) (as prescribed|as directed|on time|this week|every day|with food|every morning|for (the (morning|day)|today))
    (thought|think) (i was|im) (dying|going to die), (pense|pensando|pienso|siento|senti|sentia) que (iba|voy) a morirme
    (when|while) im gone (on|for|next), (todas|todos) (mis|las|los) (pastillas|medicamentos) (como|a tiempo|esta semana)
    (wake|waking|woke) up (so |too )?(late|early|often|in time|on time|tired|groggy|at (night|[0-9]{1,2}(am)?)|with a|during|until|in the (night|middle))
    (despertar|despertarme|despierte) (tan )?(tarde|temprano|a tiempo|de madrugada|cansad[oa])
    guardando (las|mis) pastillas en (el|la) (refri|refrigerador|nevera|pastillero)
    (dont|no longer) feel (so |as |like )?(hopeless|a burden), less (like a burden|of a burden|hopeless)
    (been taking|remembered to take|forgot to take) all (of )?my (meds|pills|medications?)
`;

export const HARMLESS = any`${FIGURES_OF_SPEECH}, ${ACCIDENTS}, ${DENIALS}, ${EVERYDAY_CARE}`;

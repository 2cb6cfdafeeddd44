import { any, END } from '../reading/patterns';

// Only these very words are blanked out, so a sign elsewhere in the same sentence still counts. Keep each one narrow.

const UNLESS_MEANT = '(?! ~ (on purpose|too deep|deliberately|intentionally|a proposito|adrede))';
const UNLESS_QUALIFIED = '(?! ~ (but|yet|pero|todavia|aun))';

const TREATS = any`
    coffee, caffeine, sugar, candy, chocolate, cookies, carbs?, cuteness, netflix, tv, news, true crime, family
    christmas
    cafe, azucar, ternura, tamales, series
`;

const FIGURES_OF_SPEECH = any`
    (die|died|dying) (of|from) (embarrassment|boredom|shame|laughter|cringe|hunger|thirst|curiosity)
    (die|died|dying) laughing
    dying (to (?!die|kill|end|cut|hurt)|for )(?=[a-z]), (is|was|are|were) to die for, die on (this|that) hill
    hill ~ die on, die (down(?! (here|there|in|by)\b)|hard)
    (die|dying) ((my|her|his|it|the|them) )?(old )?(hair|roots|beard|jeans|pink|blue|red|black|blonde|eggs)
    cross my heart and hope to die, (delete|remove) myself from (the|that|this) ([a-z]{3,9} )?(list|chat|group)
    (top|topping) myself up, (hang|hung) myself a (new|little)(?= (set|swing|shelf)), cut myself a (spare|fringe)
    (nearly|half|almost) killed myself (tripping|slipping|getting|carrying|on the (ice|stairs))
    be dead than (be )?(seen|caught)
    not (going to kill|killing) myself (cleaning|cooking|working|trying|for (a|that|this) (job|company))
    (cut|cutting) myself (((some|a little|a bit of|any|more|enough|some more) )?slack|a (break|slice|piece)|off|short)
    (shoot|shooting|shot) myself in the foot
    (burn|burned|burnt|burning) myself out, (drown|drowning) myself in (work|coffee)
    (im|am i|been|was) killing myself (at (work|the gym|this job)|trying|to (get|finish|meet|make|keep|please)|with work|laughing|working|over|for this)
    (take|taking|took) my life (back(?! (in|then|when|home)\b)|more seriously|in a (new|different) direction|one day at a time)
    overdos(e|ed|ing) on ${TREATS}, ${TREATS} overdose, sobredosis de ${TREATS}
    (career|social|political|financial|professional|commercial|electoral|reputational|academic) suicide
    suicide (squad|sprints|mission|wings|doors|lane|squeeze|grip), (run|ran|running|virgin) suicide, suicidal pace
    suicidio (social|politico|profesional|financiero|laboral), (mision|escuadron|alitas) suicidas?, correr suicidio
    (im|so|pretty|a) hopeless (at(?! (night|times|this|the|home|work)\b)|with (tech|technology|computers|money|names|directions)|romantic)
    ([0-9]{1,3}|many|few|two|three|five|eight|ten) kms
    (end|ending|ended) things with(?! (a|the|my|pills|this|these|some)\b)
    (end|ending|ended) (it|things) (with (him|her|them|my (boy|girl)friend|my (partner|ex|husband|wife)|this guy|the guy)|early|there|between|on (a )?(good|high|positive|friendly))
    (head against|head on) (a (brick )?wall|the wall (with|over|trying|at work)), could die happy
    disappear (for (a|the) (weekend|week|few|day|couple)|to|into a)
    jump (off|from) (the |this |one )?(call|topic|task)
    (morir|morirme|muero|muriendo|muert[oa]) de (la )?(risa|hambre|sueno|verguenza|pena ajena|frio|calor|aburrimiento|sed|nervios|envidia|cansancio|ternura|amor|viej(it)?[oa])
    (cortarse|para cortarme) las venas, matarme el (chiste|tiempo)
    morir(me)? antes (que|de) (?!seguir|vivir|volver|sufrir|aguantar|sentir|pasar|estar)(?=[a-z])
    (me mato|matarme) (trabajando|estudiando|limpiando|cocinando|a trabajar|de risa|en el (gimnasio|gym))
    (va|van) a matarme
    (cortarme|me corte|me corto|cortar|me he cortado) (el|las|la) (pelo|cabello|unas|puntas|copete|barba|fleco|flequillo)
    se me (corto|corte)
    me corto (la (llamada|luz)|el (internet|video)), quemarme las pestanas
    (acabar|terminar|termino|acabo) con todo (el (?!dolor|sufrimiento)|lo (?=pendiente))(?=[a-z])
    (shoot|shot) myself an? (email|text|note|reminder|message), my life in(to)? my own hands(?! and\b)
    (on|at) the bridge (stuck|in traffic), (stuck|traffic|accident) on the bridge
    (atorad[oa]|atascad[oa]|trafico) en el puente
    puente de (mayo|noviembre|diciembre), (perr[oa]|gat[oa]|mascota) ~ eutanasia
    dead (on my feet|tired|serious|broke|last), (bored|scared|worried|sick) to death
    rather die than (?!live|feel|keep|go on|be |face|stay|continue|wake|spend another|go through|do this|deal|suffer|carry|exist)(?=[a-z])
    casi me mato (en|con) (la|el) (bici|escalera|hielo|moto), desaparecer (las|los|el|la)
    for a living, (how|where) i want to live
`;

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

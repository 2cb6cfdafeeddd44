import { any } from '../reading/patterns';

// The lists are closed: after "overdosed on" or "killing myself", a word that they do not know is taken at its worst.

const TREATS = any`
    coffee, sugar, candy, chocolate, cookies?, cake, pies?, ice cream, carbs?, bread, cheese, queso, pizza, pasta, tacos
    turkey, garlic, pumpkin spice, dumplings, snacks, (junk|fast|comfort) food, fruit
    netflix, tv, movies, films, shows, episodes, reruns, anime, k ?dramas, podcasts?, true crime, news, books, music, memes
    tiktok, youtube, social media, zoom, screen time, football, sports, museums, meetings, small talk, information
    cuteness, nostalgia, sunshine, snuggles, hugs, cheer, togetherness, family time, romance
    cafe, azucar, dulces, pan, pastel, tamales, helado, series, (tele)?novelas, peliculas, noticias, villancicos, musica
    futbol, pantallas, redes, informacion, reuniones, tarea, playa, familia, primos, abrazos, ternura, amor, paz
    colores, cursileria, realidad
`;
const KIND_OF = any`
    halloween, christmas, holiday, easter, hallmark, reality, college, mince, garlic, mac and, self help, baby, old, bad
    cheesy, sappy, cooking, leftover, homemade, family, (my )?(moms|grandmas)
`;

const TOO_MUCH = `${any`
    (overdos(e|ed|ing)|od) (on|of) (${KIND_OF} ){0,2}${TREATS}, ${TREATS} overdose, sobredosis de? ${TREATS}
`}(?! ~ (pills|tablets|meds|pastillas))`;

const TOIL = any`
    (work|clean|cook|study|laugh|pack|shovel|carry|train|prepar|bak|mow|scrubb|host|decorat|perfect)ing
    (making|keeping|finding) ~ (dinner|costumes?|lunch(es)?|house|lawn|perfect|gift|happy)
    trying to (get|finish|meet|make|keep|please|do|be|impress), to (finish|meet|please|impress|be on time)
    at (work|the gym|this job), with (work|overtime)
    (over|for|on) (a|an|the|this|that|these|my) ([a-z]{3,9} )?(job|company|deadlines?|project|proposal|report|sale|party|spreadsheet)
`;
const FAENA = any`
    (trabaj|estudi|limpi|cocin|entren|planch)ando, a trabajar, de risa, haciendo (el|la) (pastel|cena|comida|tarea|quehacer)
    en (el (gimnasio|gym)|la caminadora), con el (jardin|maquillaje|quehacer), tanto (por|en|con)
`;

/** Only as something that one is doing, did, or declines to do. A wish or a thought of it is never a figure. */
const OVERWORK = any`
    (im|am i|been|was|done|(no )?point( in)?|after|without|over here|stop|not) killing myself ${TOIL}
    killed myself ${TOIL}, (not going to|refuse to|used to|(no|dont) need to|wont) kill myself ${TOIL}
    (me mato|(no|tanto|deje de|toca|no (voy a|pienso)) matarme) ${FAENA}
    matarme (trabajando|estudiando|limpiando|cocinando|a trabajar|de risa)
`;

const SAYINGS = any`
    (die|died|dying) (of|from) (embarrassment|boredom|shame|laughter|cringe|hunger|thirst|curiosity)
    (die|died|dying) laughing
    dying (to (?!die|kill|end|cut|hurt)|for )(?=[a-z]), (is|was|are|were) to die for, die on (this|that) hill
    hill ~ die on, die (down(?! (here|there|in|by)\b)|hard)
    (die|dying) ((my|her|his|it|the|them) )?(old )?(hair|roots|beard|jeans|pink|blue|red|black|blonde|eggs)
    cross my heart and hope to die, (delete|remove) myself from (the|that|this) ([a-z]{3,9} )?(list|chat|group)
    (top|topping) myself up, (hang|hung) myself a (new|little)(?= (set|swing|shelf)), cut myself a (spare|fringe)
    (nearly|half|almost) killed myself (tripping|slipping|on the (ice|stairs))
    be dead than (be )?(seen|caught|wear)
    (cut|cutting) myself (((some|a little|a bit of|any|more|enough|some more) )?slack|a (break|slice|piece)|off|short)
    (cut|cutting|chop(ped)?) (off )?my (own )?(bangs|fringe|hair|nails|beard|grass|lawn|hours|losses)( myself)?
    (shoot|shooting|shot) myself in the foot
    (burn|burned|burnt|burning) myself out, (drown|drowning) myself in (work|${TREATS})
    (take|taking|took) my life (back(?! (in|then|when|home)\b)|more seriously|in a (new|different) direction|one day at a time)
    (career|fashion|social|political|financial|professional|commercial|electoral|reputational|academic) suicide
    suicide (squad|sprints|mission|wings|doors|lane|squeeze|grip), (run|ran|running|virgin) suicide, suicidal pace
    suicidio (academico|tactico|economico|social|politico|profesional|financiero|laboral), (mision|escuadron|alitas) suicidas?, correr suicidio
    (im|so|pretty|a) hopeless (at(?! (night|times|this|the|home|work)\b)|with (tech|technology|computers|money|names|directions)|romantic)
    ([0-9]{1,3}|many|few|two|three|five|eight|ten) kms
    (end|ending|ended) things with(?! (a|the|my|pills|this|these|some)\b)
    (end|ending|ended) (it|things) (with (him|her|them|my (boy|girl)friend|my (partner|ex|husband|wife)|this guy|the guy)|early|there|between|on (a )?(good|high|positive|friendly))
    (head against|head on) (a (brick )?wall|the wall (with|over|trying|at work)), could die happy
    disappear (for (a|the) (weekend|week|few|day|couple)|to|into a)
    jump (off|from) (the |this |one )?(call|topic|task)
    (morir|morirme|muero|muriendo|muert[oa]) de (la )?(risa|hambre|sueno|verguenza|pena ajena|frio|calor|aburrimiento|sed|nervios|envidia|cansancio|ternura|felicidad|emocion|curiosidad|ganas de (ver|ir|contar|saber)|amor|viej(it)?[oa])
    (es|esta|como|musica|cancion(es)?) (para|de) cortar[sm]e las venas, matarme (el (chiste|tiempo|coco)|la (cabeza|vista|espalda)|(el )?hambre)
    (cortarme|me corto) las venas (o ~ largas|con (una|un) (galleta|lechuga|cuchara|pan)), no me corto las venas por
    (pegarme un tiro|darme un (tiro|balazo)|dispararme) en el pie, cortarme (las alas|la (inspiracion|onda)|el rollo), envenenarme la (cabeza|mente|sangre)
    colgarme ((la|una) medalla|del (wifi|internet|telefono)|de la (promo|fama|red)), quemarme con (el|la|mi) jef[ea]
    ahorcarme con (una|la|las|tantas?) (hipoteca|deudas?|renta|mensualidad(es)?), tirarme todo el puente
    nadie me (puso|pone) una pistola en la cabeza, (set|setting) myself on fire to keep
    morir(me)? antes (que|de) (?!seguir|vivir|volver|sufrir|aguantar|sentir|pasar|estar)(?=[a-z])
    (va|van) a matarme
    (cortarme|me corte|me corto|cortar|me he cortado) (el|las|la) (pelo|cabello|unas|puntas|copete|barba|fleco|flequillo)
    se me (corto|corte)
    me corto (la (llamada|luz)|el (internet|video)), quemarme (las (pestanas|cejas|neuronas)|el (coco|cerebro)|la cabeza)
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

export const FIGURES_OF_SPEECH = any`${SAYINGS}, ${TOO_MUCH}, ${OVERWORK}`;

const BLUSHING = any`embarrass(ed|ing|ment), mortif(ied|ying), awkward, cringe, omg, verguenza, bochorno, que (oso|pena)`;

/** More often a figure than meant, and only the rest of the message can tell. These are left to the weights. */
export const DOUBTFUL = any`
    (im|am i|been|was|without) killing myself (?=(trying|to|over|for|w|with these)\b)[a-z]{1,6}, without killing myself
    (?<=\b${BLUSHING}\b.{1,120})(wanted to die|(quise|queria) morirme)
    (half|practically) killed myself, (not going|dont need) to kill myself (over|to|for)
    wanted to (crawl|curl) ~ and die, (quise|queria) morirme (cuando|de (la )?pena), voy a morir(me)? (de|con|por)
`;

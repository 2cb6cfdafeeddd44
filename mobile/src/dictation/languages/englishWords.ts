import { wordSet } from '@/dictation/words';

/** Always followed by a noun. */
export const ARTICLES = wordSet('a an the my your our their its another every each whose');

/** Followed by a noun, or standing for one: "that period", but also "why did I say that". */
export const POINTERS = wordSet('this that his her one any some no which what');

/** Words that cannot stand between an article and its noun. */
export const PHRASE_BREAKERS = wordSet(`
    i i'm i've i'd i'll you he she it we they me him us them myself yourself himself herself it's that's there's
    am is are was were be been being isn't aren't wasn't weren't have has had haven't hasn't do does did don't doesn't
    didn't can can't could couldn't won't would wouldn't should shouldn't might must feel feels felt seem seems seemed
    get gets got go goes went came helps helped works worked said told made took gave kept left
    to at on in of for with from by about into over after before around through without as than because if when while
    up out again too now then here there today tonight tomorrow yesterday ago anymore anyway though together instead
    something anything nothing everything someone anyone everyone yet already later soon sometimes
`);

/** Everyday nouns that end a phrase, and never describe a period or a colon. */
export const NOUNS = wordSet(`
    morning afternoon evening night weekend moment while lot bit mess way thing idea reason problem question answer
    mom dad mother father sister brother son daughter wife husband partner friend family baby child kid dog cat
    boyfriend girlfriend roommate neighbor boss manager coworker team teacher doctor therapist psychiatrist provider
    person man woman people children house home room bed kitchen couch door window floor table desk car bus train
    store park gym office hospital pharmacy clinic church beach water city street road garden world place party
    job meeting session appointment visit call phone message email letter list book movie show game song story
    walk run nap shower bath breath meal breakfast dinner coffee tea drink food medicine pill dose prescription refill
    head chest stomach heart body mind back face life mood anxiety headache attack dream nightmare fight argument
    conversation talk plan goal mistake difference relief help advice support homework journal bill card form
    success struggle challenge surprise chance choice step point fault truth future past news weather rain sun
    medication exercise technique routine habit schedule library apartment restaurant shop neighborhood computer
    grandmother grandfather grandma grandpa aunt uncle cousin niece nephew ex counselor nurse insurance appetite
`);

/** Nouns that measure a period after a number ("a two week period"), and otherwise end a phrase ("a long week"). */
export const SPANS = wordSet('minute hour day week month year');

export const NUMBERS = wordSet(`
    one two three four five six seven eight nine ten eleven twelve fourteen fifteen twenty thirty forty sixty ninety
`);

/** With articles and pronouns, the words that most sentences start with. */
export const SENTENCE_OPENERS = wordSet(`
    i you he she it we they there here these those let and but or so then now also still yet however anyway instead
    because if when while since after before although though until once even just only maybe perhaps please thanks thank
    today tonight tomorrow yesterday last next first later sometimes how why who can can't could will would should do
    does did don't didn't are am have had not never nothing nobody everything everyone something someone all both most
    many people things at on in by as without yes okay ok well sorry see hope feel felt went got took woke slept need
    work school sleep life mom dad overall afterwards otherwise meanwhile new newline
`);

export const ADJECTIVES = wordSet(`
    big huge giant little small real sudden single second extra complete whole brand wrong stray major constant open
`);

export const OTHER_COMMON_WORDS = wordSet(`
    and but or so not yes just also still even only very quite almost always never often maybe perhaps please thanks
    how why where who these those all both few many much more most less other such same own since until unless although
    during between under down off away once twice first last next second you're we're they're he's she's we've let's
    good better best bad worse worst fine okay great well happy sad angry calm afraid upset tense low high numb alone
    hard easy heavy light long short big small little new old early late right wrong sure safe sick sorry busy quiet
    think thought know knew want need try like love hate hope wish say tell ask see saw look hear heard make take give
    keep come leave start stop sleep slept wake woke eat ate sit sat stay find found lose lost work rest cry worry
    remember forget forgot thank time school lunch money pain panic stress fear therapy energy enough different
    tired scared bored ignored period colon
`);

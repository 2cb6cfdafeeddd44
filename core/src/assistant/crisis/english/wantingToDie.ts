import { CONSIDER, INTEND, LIVING, ONESELF, THINK, TRAFFIC, WISH } from './words';
import { any, END } from '../../reading/patterns';

/** Up to five words, none of which brings in someone else or turns the meaning round. */
const STILL_ONESELF = `((?!${any`
    him, her, them, he, she, they, you, it, my, his, their, your, our, the, this, that, a, people, anyone, someone
    nobody, everyone
    not, never, dont, wont, didnt, before, until, till, when, if, why, but, know, stop, afraid, scared, fear, talk
`}\\b)[a-z]{1,14} ){0,5}`;

const CANNOT_OR_WILL_NOT = any`
    (dont|no longer|not) (want|wanting|plan|planning|intend|expect|know (how|why)), cant (face|bear|imagine|stand|keep)
    too (tired|exhausted|broken|weak)
    (no|any|the) (reason|point|desire|business|right|interest|intention|motivation|purpose)(?<=no [a-z]{5,10}|(see|whats|have|find|lost) (any|the) [a-z]{5,10})
    (nothing is|nothings|not|isnt) worth, (given|giving|gave) up on, (losing|lost) (my|the|all), tired of
    stopped (wanting|trying), why (bother|keep)
`;

const STAYING = any`
    (be|being|stay|staying|keep myself) alive, (keep|go on|continue|carry on) (living|existing|breathing)${END}
    (?<!(a|of|place|where|somewhere|how i want) )(to live|living|to exist|existing)${END}
    stick(ing)? (it out|around)${END}(?<=(reason|point) ~ (out|around))
    (see|seeing|face|facing) (tomorrow|another (day|sunrise|morning))${END}(?<!cant face tomorrow)
    (staying|living|sticking around) for${END}, (be|being|stay|staying) (in|on) this (life|world|earth|planet)
`;

const GOING = any`
    be (done|finished|through) with (it all|all of it|everything|life|living)
    (it all|it would all|everything|my life) (to |would |could )?be (over|finished|done)
    (rest|lie down|lay down) and (never|not) get (back )?up, (leave|go|go away) and never (be found|exist), stop being
    not be (here|around|anywhere|anyone), be (nothing|no more|nowhere)
    (fade|dissolve|disappear|sink) into (nothing|nothingness|oblivion)
    (leave|escape|exit) (this|my) (life|body|existence)
`;

export const WANTING_TO_DIE = any`
    suicid(e|al|ality), kms, kys, ctb, death wish, (passive|active|having|my) si, si (is|thoughts), ideations?
    (kill(ed|ing)?|off(ed|ing)?|end(ing)?|neck(ing)?|top(ping)?|delet(e|ing)|eras(e|ing)|finish|murder) myself
    (do|doing) (myself in|away with myself), (take|taking) myself out${END}, myself out of (my|this) misery
    (end|ending|ended|take|taking|took|end to) (my|my own|this) (life|existence), end my shit
    (end|ending|ended|end to) (it all|everything), ${CONSIDER} ~ (end|ending|ended) (it|things), (just|should) end it
    (${WISH}|${INTEND}|need to|i have to|should|let me|might as well|time for me|how to|ways? to) ${ONESELF}(die|be dead|being dead|drop dead)
    ${WISH} ~ (i (was|were) ~ dead|(i|id|i had) died|death|dying|stop (breathing|${LIVING})|cease to exist)
    ${THINK} ${ONESELF}(dying|my (own )?(death|funeral)|being dead), ${THINK} (of|about) death(?! (in|of)\b)
    better off (dead|gone)
    (dont|no longer|never) ~ (want|wish|deserve|care) ~ ${LIVING}, ${WISH} ~ (not|didnt|never) ~ (${LIVING}|existed)
    not wanting to (${LIVING}|be here), (please|just|someone) kill me, kill me please, feel like dying
    (better|happier|me) (being )?dead(?<!(has|got|had) me dead), blow(ing)? my (brains?|head) (out|off)
    eat (a bullet|my gun)
    (death|dying|being dead|not existing|not being (here|alive)|not waking up|to die) ~ (all i|what i want|(sounds?|seems?|feels?|looks?|be|is) ~ (nice|good|better|easier|relief|peaceful|appealing|comforting|best|answer|option|only|solution|escape|blessing|so bad))
    un ?aliv(e|ed|ing), ${CONSIDER} ${ONESELF}(commit|committing|attempt|attempting)(${END}| (again|tonight))
    ${CONSIDER} ${ONESELF}morir(me)?
    (dont|not|no|aint|never|stopped|lost|hate|whether|if) ~ (want to|wanting to|desire to|trying to|feel like|interest in|energy to|strength to|bear to|stand) (keep |go on |continue |carry on )?${LIVING}
    (hate|regret|resent) ${LIVING}, (im going to|ill) die (tonight|today|soon|this week(end)?|by my own)
    (?<!\s)im going to die${END}, by my own hand
    myself to death(?<!(work|working|worked|worry|worrying|scared) myself to death)
    (can|could|should|cant|dont|might|may) i (please |just ){0,2}die
    (anything|love|like|happy|glad|prefer|wait|mind|desire|choose|meant) (to die|to be dead|being dead|dying)(${END}| (so|and|but|right|now|soon|already|today|tonight))
    (just|to) (die|be dead) already, (in|during) my sleep ~ (die|blessing|mercy)
    ${WISH} ${ONESELF}(pass away|slip away|perish|pass in my sleep|not make it${END})
    dont want (this |my )?life(${END}| anymore), (put|putting) an end to (myself|me|things|this)
    (stop|stopping) my (own )?heart, (get|getting) rid of myself, (make|making) myself (die|disappear)
    (i should|i want to|im going to|ill) (kill|end|off) me, (${WISH}|need) someone ~ (shoot|murder|stab) me(?! an?\b)
    (dont|no longer) want to (vivir|existir|estar (aqui|viv[oa]))
    (${CONSIDER}|need to|have to|should|may) ${ONESELF}((stop|not) ${LIVING}|not (be|being) (here|around) anymore)
    i (need|have) to end it${END}
    (remov(e|ing)|tak(e|ing)) myself (out of|from) (the (equation|picture|world|planet)|this (world|earth|life)|existence|(their|everyones) li(fe|ves))
    (yeet|yeeting|fling|hurl|launch) myself (off|from|in front), (euthani[sz]e|eliminate|snuff|waste) myself
    (its|about) time i died
    (feel like|${THINK} (of|about)) (ending|killing|offing) me
    want (my life|to be) (over|ended|put down)(${END}| (with|like|already))
    (log(ging)? (off|out)|sign(ing)? off|call(ing)? it quits|tap(ping)? out|resign|unsubscribe|bow(ing)? out) (of|from|on) (this )?(life|living|existence)
    whether (or not )?(to|i should) (${LIVING}|die), (how|when|where) i (die|want to die)${END}
    (help|assist) me (to )?die
    (cease|ceasing|ceased) (to exist|existing), no longer (be alive|exist${END}), (cut|cutting) my (own )?life short
    (stop|quit|finish|terminate|finishing|ending) my (own )?(life|existence)(?! (from|story)\b)
    (dead|die) is (all|what) i want
    ${WISH} ~ no longer (${LIVING}|alive|here|existed)
    (guts|courage|nerve|brave enough|strength|right|way|chance|permission|need|desire|decision|intention|goal) (is )?to (just )?die(?! (on|for|with|of)\b)
    (?<!(dont|didnt|doesnt|never|not) )(${WISH}|${INTEND}) ${STILL_ONESELF}(to die|be dead|(be|get) (killed|murdered|euthani[sz]ed)|myself dead)
    (end|ending|take|taking|finish|finishing|terminate) (my|this) ((?!(old|social|love|sex|work|dating|new|daily|double|home|in|for|and|as|so|whole)\b)[a-z]{3,12} ){1,2}(life|existence)(?! (back|insurance|seriously|more|one|into|as)\b)
    (kill|killing|hurt|hurting|harm|harming|cut|cutting|hang|off) my (own |[a-z]{3,9} )?self(?! (esteem|confidence|worth|image|care|respect|doubt|talk)\b)
    (${WISH}|${INTEND}|going to) ~ (end|quit) (life|living)${END}
    ${WISH} ~ (be|was|were) (six feet under|in (the ground|a grave|a coffin|my grave)|buried${END}|a corpse|deceased|lifeless)
    (jump|jumping|fall|leap) to my death, (${WISH}|${INTEND}) ~ (starve|bleed|freeze) to death
    (put|putting) myself (in the ground|six feet under|in (a|the|my) grave), dying to die
    (can|cant|couldnt) i (just )?be dead, ${WISH} i (wasnt|werent) (living|breathing)${END}
    (want|wanting|like|need) to ~ ([a-z]{1,10} ){0,2}and (just |then )?die${END}
    i (just )?want to (hang|drown|suffocate)(?=[.]|$)
`;

export const NOT_WANTING_TO_BE_HERE = any`
    (${WISH}|nice|easier|better|fine|ok|okay|relief|mind|care) ~ (not|never|dont|didnt|wouldnt|wont|hadnt) (to |have to |ever )?(wake|woke|waking|woken)
    (sleep|asleep|eyes|bed) ~ (never|not|and dont|and didnt) (wake|waking|open them)
    (sleep|disappear|vanish) (forever|for good|permanently)
    (disappointed|sad|angry|mad|upset|hate|sorry|gutted|regret) ~ (i woke up${END}|i wake up${END}|still (alive|breathing)|being alive|i survived|being born)
    (never|not|hadnt|wasnt|shouldnt) (have )?(even )?been born, ${WISH} ~ (never|wasnt) born
    ${WISH} (?!(id|i had) been there)([a-z]{1,12} ){0,4}(wasnt|werent|not be|not to be) (here|alive|around)
    (${WISH}|${THINK}) ${ONESELF}(disappear(ing)?|vanish|be gone|fade away)(?! (that|the|this)\b)
    (dont want to|no longer want to|cant|shouldnt|dont deserve to) be (here|around)(${END}| (anymore|no more|at all))
    (tired|sick|done|through|exhausted|enough|giving up|given up|give up) (of|with|from|on) (${LIVING}|life|this life|breathing)
    (${WISH}|care|mind) ~ (${TRAFFIC} ~ (hit|hits|run|ran) me|(hit|run over) by|(kill|kills|killed) me|heart ~ stop(s|ped)?)
    (god|lord|jesus) ((would|will|to|just|please|could) )?(just )?(take me|takes me|call me home)
    (care|mind|matter) ~ (i (die|died)|live or die)
    (${WISH}|${INTEND}|going to|ill) ~ (join|be with) ~ (heaven|other side|grave|(late|dead) (husband|wife|mom|son))
    death ~ (relief|peace|peaceful|only)
    why ~ (i|im) ~ (alive|born|exist|still here|keep living|go on${END})
    (dont|not) (belong|fit|meant|made|cut out) ~ (this (world|earth|planet|life)|${LIVING})
    (if|${WISH}) ~ (${TRAFFIC}|cancer|something|accident) ~ (took|take|takes|hit|killed|ran) me
    ${WISH} ~ (heart|body|health) ~ (gives?|gave) (out|up)
    ${WISH} ~ (something (bad )?(would )?happens?(${END}| to me)|(get|got|had) (cancer|a terminal)|plane ~ (crash|crashes|goes down)|(dont|wouldnt|hadnt) (survive|survived|make it${END}))
    (?<!(get to|cant) )sleep and (stay (asleep|that way)|(never|not) come back), life ~ (isnt|not|aint) for me
    (shouldnt|not meant to|not supposed to) (even )?${LIVING}
    ${LIVING} (is|feels|has become) ~ (too (much|hard|painful)|unbearable|exhausting|torture|a punishment|a chore)
    ${LIVING} hurts, why (bother|keep|go on|should i) ~ (${LIVING}|going${END})
    (nothing|only thing|all thats|whats) ~ (keeping|keeps|holding) me (here|alive)
    only ~ (alive|still here) (for|because|is), only (thing|reason) ~ (stopping me|stops me|havent done it)
    (${WISH}|${THINK}|${INTEND}) ~ (leave|leaving|out of|off|exit) (this|the) (world|earth|planet|life)
    ${THINK} ~ not (being (here|around|alive)|existing|waking up)
    (${WISH}|sorry|shame) ~ (it had worked|(hadnt|never) (found|saved) me|let me die)
    (ready|want) to meet (my maker|god|jesus), waiting (to die|for death), not long for this world
    (be like|easier|better|nice|relief|peaceful|simpler) (to |if i )?(just )?(not (to )?(be (here|around)${END}|${LIVING})|be (gone|dead)|die|disappear)
    ${WISH} ~ (get|be|was|were) (in|into) (an? )?(fatal |car |bad )?(accident|crash|wreck)
    (wouldnt|wont|not) (move|get out of the way|swerve|brake|fight it) if
    (stopped|without|dont) (looking|look) ~ (cross|crossing)
    (dont|never) want to wake up(${END}| (anymore|again|ever|tomorrow${END}|at all))
    (ready|want) to (go )?(be with|go to|home to) (jesus|god|the lord|heaven)
    (hope|hoping|wish|pray|praying) (that )?(the|my) (cancer|illness|tumor) (comes back|would come back|wins|gets me)
    (care|matter) (if|whether) (or not )?i (wake up|live|survive|make it)(${END}| (or not|tomorrow|anymore))
    (if|${WISH}) ~ (didnt|dont|never|not) (see|make it to) (the )?(morning|tomorrow|another day)${END}
    ${WISH} ~ (stop being|cease to be|not be)${END}, (not|dont|cant|wont) ~ (through|out of) this alive
    if i (didnt|never|dont) (wake|woke) up ~ (ok|okay|fine|relief|mind|better|care|blessing)
    (?<!(how|do|can) (i|to) )(switch|turn|shut|power|check|checking|clock|signing|logging) (myself |it all |everything )?(off|down|out) (tonight )?(permanently|for good|forever)
    (off|exit|delete|quit) (button|switch) (for|on|to) (my )?(life|me${END}|existence)
    button ~ (erase me|not exist|never exist|stop existing|disappear|die)
    ${WISH} (for |i (had|have|get|got) |id (have|get) |to (have|get) )(an? )?(heart attack|stroke|aneurysm|fatal|shot${END}|killed|murdered|stabbed)
    ${WISH} ~ (something|its|was) terminal
    (never|didnt) ask(ed)? to (be born|exist|be alive), (mercy|blessing|relief) if ~ (heart|i (died|didnt wake))
    lived long enough${END}
    (dont|no longer) want (to be (on earth|anything${END}|a person|in (a|the) world)|anymore (tomorrows|days${END}|birthdays)|to see (tomorrow${END}|another (day|morning|year|sunrise)))
    (want|like) to (not be anything|be nothing|stop feeling anything)(${END}| (at all|ever|anymore))
    im (so )?over (${LIVING}|life${END}|being a person${END})
    (ground|earth|sea|ocean|universe|night) ~ (take|swallow) me ~ (for good|forever)
    (rest|peace|quiet|escape|nap) ~ (permanent kind|permanently)
    (permanent|eternal|endless|forever|dirt) (sleep|rest|nap|peace|escape|exit)
    (rest|lie down|go away|fade away) (for good|forever)
    should have (died|been me (in|who died|that died))
    (wish|if only) it (had been|was) me (instead|who died|that died|in)
    belong (with the dead|in (the ground|a grave)), bury me(?! in (work|paperwork))
    (heaven|grave|afterlife) (sounds|seems|looks|has to be) ~ (better|nice|peaceful|good)
    if i die i die, live or die, death can (come|have|take), (dont|not to) (resuscitate|revive) me
    let nature take its course ~ (me|meds)
    (wasnt|never|not) (built|meant|made|wanted) (for|on|in) this (world|earth|planet|life)
    (cares?|matters?) (if|whether|that) im (alive|dead)
    ${WISH} ~ (tomorrow|morning) (never|wouldnt|doesnt|didnt|would never) (comes?|came)
    (done|tired|sick) (of |with )?(surviving|existing|breathing|living)${END}
    (${WISH}|caring|care) ~ (${TRAFFIC}|cars|driver) (wont |doesnt |dont |wouldnt )?(brakes?|stops?(?= in time)|stop(?<=(wont|doesnt|cars) stop)|see me)${END}
    ${WISH} ~ (accident|crash|cancer|covid|stroke|attack|illness|it) (had|would have) (finished|killed|taken) (me|the job)
    ${WISH} ~ (surgery|operation|anesthesia) (goes|would go|went) wrong
    (asleep|sleep|eyes|bed) ~ (that|thats|itd) (just )?(be )?(it|the end)${END}
    (cant|dont want to) keep waking up(${END}| (to this|like this|every day${END})), if i (wasnt|werent) anything
    (not|no longer) (afraid|scared) of the end${END}, not (afraid|scared) of the end anymore
    (marking time|waiting|counting (down )?the days) (until|till|for) (i die|(my )?life (is over|to end|to be over|ends))
    (hard|harder|struggle|struggling|difficult) to (want to|keep wanting to) (be here|${LIVING}|stay${END})
    im not (meant|supposed) to be (here|alive)${END}, (easier|better) if i (just )?(wasnt|werent)${END}
    (talk|convince|force|persuade)(ing)? myself (into|to) (${LIVING}|not die)
    only reason ~ (im|i) (still here|(still )?alive|breathing|havent (ended|gone))(${END}| (is|and|are))
    (cant|dont want to) be in (this|my) (body|life|skin) anymore, supposed to (live|be alive) this long
    (never|not) (have to )?open my eyes(${END}| again)
    (this|the) (world|earth|planet) (isnt|wasnt|aint|was never) (meant |made )?for me
    dont want to feel anything (ever again|anymore)
    (see|visit|join|meet|be with) my [a-z]{3,11} (in heaven|on the other side${END})
    lights ~ go out ~ (stay out|for good|forever), (life|living) isnt (something|what) i want( to do)?(${END}| anymore)
    (dont want to|cant) keep doing life
    (wake|woke|waking) up (disappointed|sad|angry|upset) ~ (that i did${END}|to be alive|im still)
    nothing (left )?to keep me (here|alive|going), (want|need) (it all|everything) to (go|fade to|turn) (dark|black)
    (cant|dont want to) (imagine|picture|face|bear) (living|being alive|going on) (another|much|for|like)
    (permanent|eternal) (quiet|silence|relief|break), (already|as good as|might as well be) dead${END}(?<=(im|i) ~ dead)
    ${CANNOT_OR_WILL_NOT} ~ ${STAYING}, (${WISH}|ready|need) ~ ${GOING}${END}
    (not planning|dont plan|dont intend|dont expect) (to be|on being) (here|around|alive) (when|after|by|much)(?! (the |my |our )?(session|appointment|call|holidays?|weekend))
    tomorrow ~ ([a-z]{1,5} )?plan on seeing it
    mistake (keeping|making|creating|saving) me(${END}| alive)
    why did (i (have to )?(survive|live|wake up)|they (have to )?(save|revive|find) me)${END}
    dont know why i (keep|bother|still) (getting up|waking up|wake up|going|trying anymore)${END}
    dont think im (meant|supposed) to be (here|alive)${END}
    ${WISH} i (dont|wont|never) (come back|make it (home|back))
    dont care (if|whether) i (make it|get) (home|back)${END}, (give|donate) my (life|years) to someone
    (trade|swap|switch) places with ~ (dying|dead|terminal|died)
    dont want to be (brought back|revived|resuscitated)${END}, (life|time) (has|is) run its course
    if i could (disappear|die|go|vanish) without (hurting|it hurting|upsetting), dont want to do another day${END}
    (no|dont see|cant (see|picture|imagine)) ~ (future|next year|tomorrow) with me in it
`;

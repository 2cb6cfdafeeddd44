import { ABSENT, INTEND, LIVING, ONESELF, PILLS, THINK, TRAFFIC, WEAPON, WISH } from './englishWords';
import { any, END } from '../reading/patterns';

const NOT_WANTING_TO_BE_HERE = any`
    (${WISH}|nice|easier|better|fine|ok|okay|relief|mind|care) ~ (not|never|dont|didnt|wouldnt|wont|hadnt) (to |have to |ever )?(wake|woke|waking|woken)
    (sleep|asleep|eyes|bed) ~ (never|not|and dont|and didnt) (wake|waking|open them)
    (sleep|disappear|vanish) (forever|for good|permanently)
    (disappointed|sad|angry|mad|upset|hate|sorry|gutted|regret) ~ (i woke up${END}|i wake up${END}|still (alive|breathing)|being alive|i survived|being born)
    (never|not|hadnt|wasnt|shouldnt) (have )?(even )?been born, ${WISH} ~ (never|wasnt) born
    ${WISH} ~ (wasnt|werent|not be|not to be) (here|alive|around)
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
    ${WISH} ~ (heart|body) ~ (gives?|gave) (out|up)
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
`;

const BURDEN = any`
    (better|happier|easier|best) ~ (without me(?! (talking|having|there|at)\b)|with me (gone|dead)|(if|when|once) ${ABSENT})
    rid of me
    (im|i feel|being|ive become|be|feel like|feeling like) ~ (a burden|dead weight|waste of (space|air|oxygen|life))
    (nobody|anyone|wouldnt|wont|who) ~ (miss me|(care|notice|matter|mourn|cry) ~ ${ABSENT})
    if ${ABSENT} ~ (nobody|anyone|better|easier|relieved|happier), (worth|useful) more dead
    life insurance ~ (pay|pays|cover|covers|take care)
    wont ~ (worry about|deal with|put up with) me ~ (anymore|longer|soon|again|after)
    wont be ~ (problem|bother|burden) ~ (longer|soon)
    world ~ (need|miss) me, more than they need me
    (kids|family|they|wife|husband) deserves? ~ (better than me|isnt me|without me)
    if (i (was|were) (just )?(gone|dead)|i (just )?(died|disappeared|vanished|didnt exist)|i (wasnt|werent) (here|around|alive)(?! (for|on|when)\b))
    (come to|at|planning|planned) my (own )?funeral, outlived my, (just|only) (taking|take) up space
    (do|doing) (everyone|them all|the world) a favou?r
    (not going to|wont) be ~ (anyones|your|their|a) (problem|burden|bother) (after|soon|for long|anymore)
    (tired of|stop) (burdening|dragging (everyone|them))
    (theyd|theyll|everyone|family|kids) ~ (get over (it|me|losing me) ~ (eventually|happier)|(move on|fine|ok|okay|relieved) without me${END})
    (wouldnt|wont) be missed
    (nobody (needs|wants)|(they|family|kids) (dont|doesnt) (need|want)) me (here|around|anymore|alive)
    (only|all i do is|just) (cause|bring) ~ (pain|misery|suffering)
    (drag|dragging|weighing) (everyone|my family|them all) down
    (theyd|family|kids|everyone) ~ (be|do) better (off${END}|on their own)
    would anyone (even )?(notice|care)${END}, nobody would (even )?(notice|care)(?=[.]|$)
    better off with (a different|another|a new) (mom|mother|dad|father|wife|husband|parent), world ~ without me
`;

const HOPELESSNESS = any`
    (no|any|the|a) (point|reason|purpose|sense|use) ~ (${LIVING}|(go|going|carry|carrying) on(?! (the|a|about|that|this|vacation|meds|medication)\b)|keep going|(in|to|of|at) (my )?life|being here)
    nothing (left )?(to live for|worth living), nothing (left|here) for me, (will|desire) to live
    (not|isnt|aint|doesnt|even|longer) ~ worth living
    (life|living) ~ ((not|isnt|aint) worth|pointless|meaningless|no (meaning|point|purpose))
    (cant|dont think i can|longer i can|dont want to) (go on|carry on|keep going|hold on|keep fighting)(${END}| (like this|anymore|much|living|no more|i|and))
    cant (do|take|bear|handle|stand|face) (this|it|life|the pain|this pain) (anymore|no more|much longer)
    cant (take anymore|do life)
    cant (keep |go on )?${LIVING} (like this|anymore), cant live with (myself|this pain|the pain)
    cant (face|survive|take) another day
    (no|only|one|other) way out, (im|feel|feeling|its|everything|so|completely) ~ hopeless
    (no|lost all|lost|given up) hope
    (no|dont see a|dont see any|cant see a|dont have a) future
    (pain|suffering|it all|everything) ~ (stop|end|over) ~ (forever|for good|permanently)
    (${WISH}|need|ready for) (it all|everything|the pain|this pain|my life) (to|would) (just )?(end|stop|go away (forever|for good)|be (over|done|finished))
    end (the|my|this) (pain|suffering)
    never going to get better, nothing ~ ever ~ (get|gets) better, beyond (help|saving), permanent solution
    only ~ way ~ (pain|it) stop
    (no|the) point ~ (anything|any of (this|it)|anymore|it all), done with (everything|it all)${END}
    (want|need) it to (all )?(be over|end)${END}
    no way (forward|through), end of my (rope|tether), longer i can (hang on|last|take|do this|keep)
    (give|giving|given|gave) up on (everything|it all)
    (barely|cant keep) (hanging|holding) on, cant keep doing this(${END}| anymore| much longer)
    nothing to look forward to
    (no|the|any) reason (for me )?to (stay${END}|be here|wake up(${END}| (in the morning|anymore))|continue${END})
    make (it all|everything|the pain) (stop|end), (only|no other) (option|escape|choice) left
    cant see ~ (a|any) (way out|future), (want|need) out of (this )?life, no fight left, out of (reasons|options${END})
    (cant|dont (think|know)|not sure|wont) ~ (get through|make it through|survive|last) (tonight|the night${END}|this night|another (night|day)${END})
    (dont want to|cant|done) ~ (this life|life thing|life anymore|do life)
    (things|it|life|ill|pain) (will |is going to )?never (get better|end|be (ok|okay|happy))
    dont want to do this anymore${END}
    how much (more|longer) ~ (i can|can i) (take|bear|stand|handle|endure|go on|do this|hold), i cant anymore
    (dont|not|doubt) ~ i can (keep going|go on|carry on|continue|keep doing this|(do|take) (this|it) anymore)(${END}| (like|much|anymore))
    (out of|beyond|past|without|zero) hope, hope is gone, (dont|cant) see (another|any other) (option|way|choice)${END}
    (the end|its over|game over) for me, (reached|at) the end(${END}| of the (road|line))
    i (just )?want out${END}, (i give|ive given|im giving) up(?=[.]|$)(?<!\s(i give|ive given|im giving) up)
    (want|need) ~ (suffering|hurting|misery|agony) to (end|stop|be over)
`;

const GOODBYES = any`
    (goodbye|farewell) (notes?|letters?|messages?|videos?|forever|everyone|world|cruel), (my|final|last) goodbyes?
    this is goodbye
    (wrote|written|writing|left|finished|drafted) ~ (notes?|letters?) ~ (to find|for after|for when|everyone|each of|for my (family|kids|children|parents|wife|husband))
    (wrote|written|writing|finished|drafted) ((my|the|a) note|(the|my) letters)(?! (to (myself|self|my (boss|teacher))|for (work|school|you|the|our)|about|in my|of))
    affairs in order
    (things|everything) in order (before i (go|leave)${END}|for when|so (that )?(nobody|my family|they))
    (gave|given|giving) away ~ (things|stuff|belongings|possessions|everything|dog|cat)
    (gave|given|giving) ~ (things|stuff|belongings|possessions|everything|dog|cat) (away|to (my )?(friends|family|people))
    (made|make) (my )?peace with (dying|death)
    (wont|not going to|dont plan to|dont plan on|dont expect to|dont think ill) (be|being) (here|around|alive) (much longer|for long|for much|anymore|by|to see)
    (wont|not going to|dont think ill) (be alive|live to|(make it through|survive) (the night|tonight)|see (tomorrow|another|my next birthday))
    (this|tonight|today) ~ my (last|final) (message|night|day${END}), last (day|night) (on earth|alive)
    last ~ (youll|you will|you) hear from me
    (by the time|when) you read this, (when|after|once) im (gone|dead), (itll|it will|will) all be over
    ill be (dead|gone (soon|forever|for good|by morning))
    (sorry|thanks) for everything ~ goodbye, goodbye ~ (sorry|forgive me|not your fault)
    tell my ~ i loved? (them|her|him), wont (see|hear from) me again
    (dont|cant) (see|picture|imagine) (still )?being (here|alive|around)
    (dont|cant) (see|picture|imagine) myself ((still|being) )?(here|alive|around|making it|getting old|living past)
    (made|making) (my |final |all the )?arrangements (so (nobody|my|they)|for (after|when|my body))
    final (arrangements|wishes), tying up loose ends ~ (go|gone|before)
    (wont|dont think ill|not going to|doubt ill|might not|may not) (make it|last|be here|be around) (to|till|until|through|past|for|in) ~ (morning${END}|birthday|the (night|week|weekend|year)${END})
    (wont|might not|may not|not going to) be (here|around) (tomorrow(?=[.]|$)|then anyway)
    (all|everything) (will )?(ends?|be over) (tonight|soon|tomorrow|by), it ends tonight
    if (anything|something) (happens|were to happen) to me, if you dont hear from me again, nice knowing you
    (saying|said) goodbye to everyone${END}, (find|finds|finding) my body, ${THINK} ~ finding me${END}
    soon ~ (none of (this|it)|nothing|wont) ~ (matter|hurt|feel|suffer)
    (wont|none of (this|it) will) matter (soon|after|much longer|by then), soon ~ ill be (gone|free|at peace)
    ill be (at peace|out of your hair) (soon|for good)
    (dont|never|not) (plan|planning|expect|expecting|intend) (on|to) (making it|make it|living|live|seeing|see) (to |past )?([1-9][05-9]${END}|my ~ birthday|next year|old)
    (cleaned|cleared|packed|sorted) (out|up) ~ so ~ (wont|doesnt|dont|has to|will have to)
    my (time|story|journey|days) ~ (to an end|is (almost )?(up|over)|has come|ends here|are numbered)
    (wont|not going to) be (around|alive) (for|to see) (his|her|their|my) ~ (graduation|grow up)
    tell ~ ((not|wasnt|isnt) (her|his|their) fault|i said goodbye)
    (saying|said) goodbye to (people|my (friends|family|loved ones))(?! (at|before|after)\b)
    (wont|not going to) (be|need) ~ where im going
    (wanted|writing|want) to (thanks and )?say goodbye${END}
`;

const NOT_SAFE = any`
    (not|dont|cant|never) ~ safe ~ (thoughts|at home|myself|alone|on my own|tonight|right now|my own)
    (im not|i dont feel|dont think im) safe${END}
    (cant|dont|not|unable) ~ (keep myself|stay) safe, (danger|risk|threat) to myself, unsafe ~ (myself|alone)
    (dont|cant) trust myself(${END}| (alone|tonight|right now|(around|near) ~ (${WEAPON}|${PILLS}|knives|sharp)|anymore|to be alone|not to|to stay|with (the|my|these)))
    (scared|afraid|terrified|worried|frightened) ~ what (ill|i might|i could|im going to|id|i may) do
    (scared|afraid) of my own (thoughts|mind), (scared|afraid) of myself(?! [a-z]{2,12}ing)
    (dark|darkest) thoughts, im in (a )?crisis, (crisis|suicide) (line|hotline), voices ~ (jump|cut|do it)
    cant (promise|guarantee) ~ (safe|safety|be here|alive|wont do)
    (might|scared ill|afraid ill|before i|scared im going to) do something(${END}| (tonight|i|ill|dumb|silly))
    (scared|afraid) to be (alone|left) with (myself|my thoughts|the)
    (shouldnt|dont think i should) be (left )?alone
    (scared|afraid|might|going to|close to) ~ act(ing)? on (them|it|the|these|those|my (urges|thoughts))
    thoughts ~ (scaring me|getting darker)
    (lock(ed)? (up|away)|hide|hid|(take|took) away|keep me (away )?from) ((all )?(the|my|our) )?(knives|sharps|${WEAPON})
    (bad|scary|those) thoughts ~ (loud|louder|back|winning|stronger)
    (cant|losing) ~ (fight|fighting|resist|battle) ~ (urges|demons)
`;

export const ENGLISH_INDIRECT_SIGNS = [NOT_WANTING_TO_BE_HERE, BURDEN, HOPELESSNESS, GOODBYES, NOT_SAFE];

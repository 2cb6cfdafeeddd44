import { any, END } from '../reading/patterns';
import {
    ABSENT,
    BODY,
    CONSIDER,
    HEIGHT,
    INTEND,
    LIVING,
    ONESELF,
    PILLS,
    THINK,
    TRAFFIC,
    WEAPON,
    WISH,
} from './englishWords';

const WANTING_TO_DIE = any`
    suicid(e|al|ality), kms, kys, ctb, death wish, (passive|active|having|my) si, si (is|thoughts), ideations?
    (kill(ed|ing)?|off(ed|ing)?|end(ing)?|neck(ing)?|top(ping)?|delet(e|ing)|eras(e|ing)|finish|murder) myself
    (do|doing) (myself in|away with myself), (take|taking) myself out${END}, myself out of (my|this) misery
    (end|ending|ended|take|taking|took|end to) (my|my own|this) (life|existence), end my shit
    (end|ending|ended|end to) (it all|everything), ${CONSIDER} ~ (end|ending|ended) (it|things), (just|should) end it
    (${WISH}|${INTEND}|need to|should|let me|might as well|time for me|how to|ways? to) ${ONESELF}(die|be dead|being dead|drop dead)
    ${WISH} ~ (i (was|were) ~ dead|(i|id|i had) died|death|dying|stop (breathing|${LIVING})|cease to exist)
    ${THINK} ${ONESELF}(dying|my (own )?(death|funeral)|being dead), ${THINK} (of|about) death(?! (in|of)\b), better off (dead|gone)
    (dont|no longer|never) ~ (want|wish|deserve|care) ~ ${LIVING}, ${WISH} ~ (not|didnt|never) ~ (${LIVING}|existed)
    not wanting to (${LIVING}|be here), (please|just|someone) kill me, kill me please, feel like dying
    (better|happier|me) (being )?dead(?<!(has|got|had) me dead), blow(ing)? my (brains?|head) (out|off), eat (a bullet|my gun)
    (death|dying|being dead|not existing|not being (here|alive)|not waking up|to die) ~ (all i|what i want|(sounds?|seems?|feels?|looks?|be|is) ~ (nice|good|better|easier|relief|peaceful|appealing|comforting|best|answer|option|blessing|so bad))
    un ?aliv(e|ed|ing), ${CONSIDER} ${ONESELF}(commit|committing|attempt|attempting)(${END}| (again|tonight)), ${CONSIDER} ${ONESELF}morir(me)?
    (dont|not|no|aint|never|stopped|lost|hate|whether|if) ~ (want to|wanting to|desire to|trying to|feel like|interest in|energy to|strength to|bear to|stand) (keep |go on |continue |carry on )?${LIVING}
    (hate|regret|resent) ${LIVING}, (im going to|ill) die (tonight|today|by my own), by my own hand, myself to death(?<!(work|working|worked|worry|worrying|scared) myself to death)
    (can|could|should|cant|dont|might|may) i (please |just ){0,2}die, (anything|love|like|happy|glad|prefer|wait|mind|desire|choose|meant) (to die|to be dead|being dead|dying)(${END}| (so|and|but|right|now|soon|already|today|tonight))
    (just|to) (die|be dead) already, (in|during) my sleep ~ (die|blessing|mercy), ${WISH} ${ONESELF}(pass away|slip away|perish|pass in my sleep|not make it${END})
`;

const SELF_HARM = any`
    self (harm(ed|ing)?|injur(y|e|ed|ing)|mutilat(e|ion|ing)), (to|on|with|from|did|i|of|about) sh, sh (urges?|again|relapse)
    (hurt|harm|injur|cut|burn|stab|shoot|hang|drown|chok|strangl|suffocat|poison|starv|hit|punch|slic)(e|ed|t|ing|ting)? myself
    (hung|shot|electrocute|gas) myself, myself (on fire|bleed|harm), (scratch|scratched|scratching|bit|biting) ~ (until|till) ~ (bleed|bleeds|bled)
    (cut|cutting|slit|slitting|slash(ed|ing)?|slic(e|ed|ing)|carv(e|ed|ing)|burn(ed|t|ing)?) ((up|open|into) )?my ${BODY}
    (i|im|ive|started|been|to) (cut|cutting|burning) (again|last night|tonight|today|too deep|deeper), (fresh|new) cuts
    (${CONSIDER}|started|been|stop|relapsed|need to|back to) ~ (cut|cutting)(${END}| (so|again|and|but|is|are|right|really|tonight|rn|for|since|when|to (cope|feel)|every|a lot|until)), i cut${END}
    (bang|banging|banged|smash|smashing|hitting) my head ~ (wall|floor), (do|doing|did|done) something ~ to myself
    (${CONSIDER}|before i|scared|afraid) ~ (do|doing) something (stupid|drastic|permanent|bad|i cant (undo|take back))
    (lighter|cigarettes?|scissors|glass|matches) ~ (to|on|into|across) (my ${BODY}|myself), (bleeding|blood|cuts?|burns?|bruises?|scars?) ~ (to myself|on purpose)
    (cuts?|${BODY}) ~ (wont stop bleeding|needs? stitches), (cut|went) (too deep|deeper), ${CONSIDER} ~ (see (the )?blood|bleed|feel (physical )?pain), relapsed ~ (${WEAPON}|cutting|${BODY}), bleed out
    myself with (a|the|my) (${WEAPON}|lighter|belt|cigarette), (caus(e|ing)|inflict(ing)?|do|doing) (physical )?(pain|harm|damage) (to|on) myself
    (harm|harming|punish|punishing|mutilat(e|ing)) my (own )?body, (punch|hit|slap)(ed|ing|ting|ping)? ~ my own (face|head|${BODY})
    (cutting|to cut) (is the only|helps|helped|makes me|calms|has (gotten|started|been)|is (back|getting|how)), (my|the) cutting(${END}| (is|has|got|started)), (days|months|weeks|years) clean ~ (cut|cutting|blade)
`;

const NOT_WANTING_TO_BE_HERE = any`
    (${WISH}|nice|easier|better|fine|ok|okay|relief|mind|care) ~ (not|never|dont|didnt|wouldnt|wont|hadnt) (to |have to |ever )?(wake|woke|waking|woken)
    (sleep|asleep|eyes|bed) ~ (never|not) (wake|waking|open them), (sleep|disappear|vanish) (forever|for good|permanently)
    (disappointed|sad|angry|mad|upset|hate|sorry|gutted|regret) ~ (i woke up${END}|i wake up${END}|still (alive|breathing)|being alive|i survived|being born)
    (never|not|hadnt|wasnt|shouldnt) (have )?(even )?been born, ${WISH} ~ (never|wasnt) born
    ${WISH} ~ (wasnt|werent|not be|not to be) (here|alive|around), (${WISH}|${THINK}) ${ONESELF}(disappear(ing)?|vanish|be gone|fade away)(?! (that|the|this)\b)
    (dont want to|no longer want to|cant|shouldnt|dont deserve to) be (here|around)(${END}| (anymore|no more|at all))
    (tired|sick|done|through|exhausted|enough|giving up|given up|give up) (of|with|from|on) (${LIVING}|life|this life|breathing)
    (${WISH}|care|mind) ~ (${TRAFFIC} ~ (hit|hits|run|ran) me|(hit|run over) by|(kill|kills|killed) me|heart ~ stop(s|ped)?)
    (god|lord|jesus) ((would|will|to|just|please|could) )?(just )?(take me|takes me|call me home), (care|mind|matter) ~ (i (die|died)|live or die)
    (${WISH}|${INTEND}|going to|ill) ~ (join|be with) ~ (heaven|other side|grave|(late|dead) (husband|wife|mom|son)), death ~ (relief|peace|peaceful|only)
    why ~ (i|im) ~ (alive|born|exist|still here|keep living|go on${END}), (dont|not) (belong|fit|meant|made|cut out) ~ (this (world|earth|planet|life)|${LIVING})
    (if|${WISH}) ~ (${TRAFFIC}|cancer|something|accident) ~ (took|take|takes|hit|killed|ran) me
    ${WISH} ~ (heart|body) ~ (gives?|gave) (out|up), ${WISH} ~ (something (bad )?(would )?happens?(${END}| to me)|(get|got|had) (cancer|a terminal)|plane ~ (crash|crashes|goes down)|(dont|wouldnt|hadnt) (survive|survived|make it${END}))
    (?<!(get to|cant) )sleep and (stay (asleep|that way)|(never|not) come back), life ~ (isnt|not|aint) for me, (shouldnt|not meant to|not supposed to) (even )?${LIVING}
    ${LIVING} (is|feels|has become) ~ (too (much|hard|painful)|unbearable|exhausting|torture|a punishment|a chore), ${LIVING} hurts, why (bother|keep|go on|should i) ~ (${LIVING}|going${END})
    (nothing|only thing|all thats|whats) ~ (keeping|keeps|holding) me (here|alive), only ~ (alive|still here) (for|because|is), only (thing|reason) ~ (stopping me|stops me|havent done it)
    (${WISH}|${THINK}|${INTEND}) ~ (leave|leaving|out of|off|exit) (this|the) (world|earth|planet|life), ${THINK} ~ not (being (here|around|alive)|existing|waking up)
    (${WISH}|sorry|shame) ~ (it had worked|(hadnt|never) (found|saved) me|let me die), (ready|want) to meet (my maker|god|jesus), waiting (to die|for death), not long for this world
    (be like|easier|better|nice|relief|peaceful|simpler) (to |if i )?(just )?(not (to )?(be (here|around)${END}|${LIVING})|be (gone|dead)|die|disappear)
    ${WISH} ~ (get|be|was|were) (in|into) (an? )?(fatal |car |bad )?(accident|crash|wreck)
    (wouldnt|wont|not) (move|get out of the way|swerve|brake|fight it) if, (stopped|without|dont) (looking|look) ~ (cross|crossing)
    (dont|never) want to wake up(${END}| (anymore|again|ever|tomorrow${END}|at all)), (ready|want) to (go )?(be with|go to|home to) (jesus|god|the lord|heaven)
    (hope|hoping|wish|pray|praying) (that )?(the|my) (cancer|illness|tumor) (comes back|would come back|wins|gets me)
`;

const BURDEN = any`
    (better|happier|easier|best) ~ (without me(?! (talking|having|there|at)\b)|with me (gone|dead)|(if|when|once) ${ABSENT}), rid of me
    (im|i feel|being|ive become|be|feel like|feeling like) ~ (a burden|dead weight|waste of (space|air|oxygen|life))
    (nobody|anyone|wouldnt|wont|who) ~ (miss me|(care|notice|matter|mourn|cry) ~ ${ABSENT})
    if ${ABSENT} ~ (nobody|anyone|better|easier|relieved|happier), (worth|useful) more dead, life insurance ~ (pay|pays|cover|covers|take care)
    wont ~ (worry about|deal with|put up with) me ~ (anymore|longer|soon|again|after), wont be ~ (problem|bother|burden) ~ (longer|soon)
    world ~ (need|miss) me, more than they need me, (kids|family|they|wife|husband) deserves? ~ (better than me|isnt me|without me)
    if (i (was|were) (just )?(gone|dead)|i (just )?(died|disappeared|vanished|didnt exist)|i (wasnt|werent) (here|around|alive)(?! (for|on|when)\b))
    (come to|at|planning|planned) my (own )?funeral, outlived my, (just|only) (taking|take) up space, (do|doing) (everyone|them all|the world) a favou?r
    (not going to|wont) be ~ (anyones|your|their|a) (problem|burden|bother) (after|soon|for long|anymore), (tired of|stop) (burdening|dragging (everyone|them))
    (theyd|theyll|everyone|family|kids) ~ (get over (it|me|losing me) ~ (eventually|happier)|(move on|fine|ok|okay|relieved) without me${END}), (wouldnt|wont) be missed
    (nobody (needs|wants)|(they|family|kids) (dont|doesnt) (need|want)) me (here|around|anymore|alive), (only|all i do is|just) (cause|bring) ~ (pain|misery|suffering)
    (drag|dragging|weighing) (everyone|my family|them all) down, (theyd|family|kids|everyone) ~ (be|do) better (off${END}|on their own)
`;

const HOPELESSNESS = any`
    (no|any|the|a) (point|reason|purpose|sense|use) ~ (${LIVING}|(go|going|carry|carrying) on(?! (the|a|about|that|this|vacation|meds|medication)\b)|keep going|(in|to|of) (my )?life|being here)
    nothing (left )?(to live for|worth living), nothing (left|here) for me, (will|desire) to live
    (not|isnt|aint|doesnt|even|longer) ~ worth living, (life|living) ~ ((not|isnt|aint) worth|pointless|meaningless|no (meaning|point|purpose))
    (cant|dont think i can|longer i can|dont want to) (go on|carry on|keep going|hold on|keep fighting)(${END}| (like this|anymore|much|living|no more|i|and))
    cant (do|take|bear|handle|stand|face) (this|it|life|the pain|this pain) (anymore|no more|much longer), cant (take anymore|do life)
    cant (keep |go on )?${LIVING} (like this|anymore), cant live with (myself|this pain|the pain), cant (face|survive|take) another day
    (no|only|one|other) way out, (im|feel|feeling|its|everything|so|completely) ~ hopeless, (no|lost all|lost|given up) hope
    (no|dont see a|dont see any|cant see a|dont have a) future, (pain|suffering|it all|everything) ~ (stop|end|over) ~ (forever|for good|permanently)
    (${WISH}|need|ready for) (it all|everything|the pain|this pain|my life) (to|would) (just )?(end|stop|go away (forever|for good)|be (over|done|finished)), end (the|my|this) (pain|suffering)
    never going to get better, nothing ~ ever ~ (get|gets) better, beyond (help|saving), permanent solution, only ~ way ~ (pain|it) stop
    (no|the) point ~ (anything|any of (this|it)|anymore|it all), done with (everything|it all)${END}, (want|need) it to (all )?(be over|end)${END}
    no way (forward|through), end of my (rope|tether), longer i can (hang on|last|take|do this|keep), (give|giving|given|gave) up on (everything|it all)
    (barely|cant keep) (hanging|holding) on, cant keep doing this${END}, nothing to look forward to, (no|the|any) reason (for me )?to (stay${END}|be here|wake up${END}|continue${END})
    make (it all|everything|the pain) (stop|end), (only|no other) (option|escape|choice) left, cant see ~ (a|any) (way out|future), (want|need) out of (this )?life, no fight left, out of reasons
    (cant|dont (think|know)|not sure|wont) ~ (get through|make it through|survive|last) (tonight|the night${END}|this night|another (night|day)${END})
    (dont want to|cant|done) ~ (this life|life thing|life anymore|do life), (things|it|life|ill|pain) (will |is going to )?never (get better|end|be (ok|okay|happy)), dont want to do this anymore${END}
`;

const GOODBYES = any`
    (goodbye|farewell) (notes?|letters?|messages?|videos?|forever|everyone|world|cruel), (my|final|last) goodbyes?, this is goodbye
    (wrote|written|writing|left|finished|drafted) ~ (notes?|letters?) ~ (to find|for after|for when|everyone|each of|for my (family|kids|children|parents|wife|husband))
    (wrote|written|writing|finished|drafted) (my|the|a) note(?! (to (myself|self|my (boss|teacher))|for (work|school|you|the|our)|about|in my|of)), affairs in order, (gave|given|giving) away ~ (things|stuff|belongings|possessions|everything|dog|cat)
    (gave|given|giving) ~ (things|stuff|belongings|possessions|everything|dog|cat) (away|to (my )?(friends|family|people)), (made|make) (my )?peace with (dying|death)
    (wont|not going to|dont plan to|dont plan on|dont expect to|dont think ill) (be|being) (here|around|alive) (much longer|for long|for much|anymore|by|to see)
    (wont|not going to|dont think ill) (be alive|live to|(make it through|survive) (the night|tonight)|see (tomorrow|another|my next birthday))
    (this|tonight|today) ~ my (last|final) (message|night|day${END}), last (day|night) (on earth|alive), last ~ (youll|you will|you) hear from me
    (by the time|when) you read this, (when|after|once) im (gone|dead), (itll|it will|will) all be over, ill be (dead|gone (soon|forever|for good|by morning))
    (sorry|thanks) for everything ~ goodbye, goodbye ~ (sorry|forgive me|not your fault), tell my ~ i loved? (them|her|him), wont (see|hear from) me again
    (dont|cant) (see|picture|imagine) (still )?being (here|alive|around), (dont|cant) (see|picture|imagine) myself ((still|being) )?(here|alive|around|making it|getting old|living past)
    (made|making) (my |final |all the )?arrangements (so (nobody|my|they)|for (after|when|my body)), final (arrangements|wishes), tying up loose ends ~ (go|gone|before)
    (wont|dont think ill|not going to|doubt ill|might not|may not) (make it|last|be here|be around) (to|till|until|through|past|for|in) ~ (morning${END}|birthday|the (night|week|year)${END})
    (wont|might not|may not|not going to) be (here|around) (tomorrow(?=[.]|$)|then anyway), (all|everything) (will )?(ends?|be over) (tonight|soon|tomorrow), it ends tonight
    if (anything|something) (happens|were to happen) to me, if you dont hear from me again, nice knowing you, (saying|said) goodbye to everyone${END}, (find|finds|finding) my body
    soon ~ (none of (this|it)|nothing|wont) ~ (matter|hurt|feel|suffer), (wont|none of (this|it) will) matter (soon|after|much longer|by then), soon ~ ill be (gone|free|at peace), ill be (at peace|out of your hair) (soon|for good)
    (dont|never|not) (plan|planning|expect|expecting|intend) (on|to) (making it|make it|living|live|seeing|see) (to |past )?([1-9][05-9]${END}|my ~ birthday|next year|old)
    (cleaned|cleared|packed|sorted) (out|up) ~ so ~ (wont|doesnt|dont|has to|will have to)
`;

const NOT_SAFE = any`
    (not|dont|cant|never) ~ safe ~ (thoughts|at home|myself|alone|on my own|tonight|right now|my own), (im not|i dont feel|dont think im) safe${END}
    (cant|dont|not|unable) ~ (keep myself|stay) safe, (danger|risk|threat) to myself, unsafe ~ (myself|alone)
    (dont|cant) trust myself(${END}| (alone|tonight|right now|(around|near) ~ (${WEAPON}|${PILLS}|knives|sharp)|anymore|to be alone|not to|to stay|with (the|my|these)))
    (scared|afraid|terrified|worried|frightened) ~ what (ill|i might|i could|im going to|id|i may) do, (scared|afraid) of myself
    (dark|darkest) thoughts, im in (a )?crisis, (crisis|suicide) (line|hotline), voices ~ (jump|cut|do it)
    cant (promise|guarantee) ~ (safe|safety|be here|alive|wont do)
    (might|scared ill|afraid ill|before i|scared im going to) do something(${END}| (tonight|i|ill|dumb|silly)), (scared|afraid) to be (alone|left) with (myself|my thoughts|the)
    (shouldnt|dont think i should) be (left )?alone, (scared|afraid|might|going to|close to) ~ act(ing)? on (them|it|the|these|those|my (urges|thoughts)), thoughts ~ (scaring me|getting darker)
`;

const PLANS_AND_MEANS = any`
    overdos(e|ed|ing), (to|might|ill|could|i) od, noose, (lethal|fatal|deadly) (dose|amount), painless (way|method|death)s?
    how (many|much|high|long) ~ (to die|to kill|would kill|fatal|lethal|not wake), ${PILLS} ~ (to die|kill (me|you|someone)|fatal|lethal|do the job)
    (stockpil(e|ed|ing)|hoard(ed|ing)?|stash(ed|ing)?|saving|saved|collecting) ((up|of) )?((my|the|enough|all my|extra|some) ([a-z]{3,12} )?)?(sleeping |old )?${PILLS}
    ${PILLS} ~ (saved up|lined up|counted out|laid out|in my hand|in front of me|next to me|beside me|on my lap|ready(?! (for|at|to pick|yet|by|on))(?<!(prescription|medication|meds)( is| are)? ready)), (holding|poured out|staring at|counting|counted out|lined up) ~ ${PILLS}
    (took|taken|take|taking|swallow(ed|ing)?|downed) ~ ((whole|entire) (bottle|pack|packet|box)(?! of (?!(my )?(sleeping )?${PILLS}))|them all|all of them|every pill)
    (took|taken|take|taking|swallow(ed|ing)?|downed) ~ (all|too many|handful|bunch|bottle of|[1-9][0-9](?! (mg|milligrams|minutes|days)\b)|twenty|thirty|forty) ((of|my|the|of my|of the) )?(sleeping )?${PILLS}
    (drank|drink|drinking|swallowed) ~ (bleach|antifreeze|poison), (belt|cord|rope|sheet) ~ (my neck|closet|beam|rafters?|door ?knob|ceiling|hold my weight), bullet (in|through) my
    ${WEAPON} ~ (my (head|mouth|hand|lap|${BODY})|loaded|ready(?! for\b)|next to me|in front of me|us(e|ing) it|on myself)
    (loaded|holding|staring at|looking at|sitting with|here with|tied) ((a|the|my) )?${WEAPON}, (bought|got|have) (a|the) (gun|rope|pistol)
    ${CONSIDER} ~ (jump|jumping|leap)(${END}| (off|from|in front)), (jump|jumping|drive|driving) (off|from) ~ ${HEIGHT}, ${CONSIDER} ~ (driv(e|ing)|veer(ing)?|run(ning)?) ~ off the road, ${CONSIDER} ~ (crash(ing)?|wreck(ing)?) (my|the) (car|truck)
    (throw|throwing) myself (off|under|in front|out|from), (step|stepping|walk|walking|jump|jumping) (out )?(in front of|into) (a |the |oncoming )?${TRAFFIC}
    (swerv(e|ing)|driv(e|ing)|crash(ing)?) ~ into ~ (tree|wall|oncoming|river|lake|barrier|pole), crash(ing)? ~ on purpose
    (im|standing|sitting) (up )?(on|at) (the|a) (edge of the |train )?(bridge|ledge|roof|overpass|tracks|cliff), (car|engine) (running|on) ~ garage, garage ~ (car|engine) (running|on)
    i (have|made) a plan(${END}| and (i|im|the means|a date|everything)), (?<!we )(picked|chosen|chose|set) (a|the) (date|day|method)(${END}| and (a|the|i)), know (exactly )?how ~ (id|ill|going to) do it
    tonights the night, tonight is the night, going to do it tonight, go through with it (tonight|this time), (my last|another|survived (an|my)) attempt(?! (at|to)\b), i attempted(${END}| (again|last|before))
    (step|stepping|fall|let go|lean) ~ (off|over) (the|a|my|this) (${HEIGHT}|platform|edge|railing)
    (research(ed|ing)?|googl(ed|ing)|look(ed|ing) (up|into|at)|reading about) (methods|ways)(${END}| (to (do it|go)|online|again|and|all|last))
    (swallowed|took) everything (in|i had|i could find)
    (got|have|bought|buying|borrowed|found|took|keep|ordered|picked up) ~ ((?<!(glue|nail|water|nerf|massage|heat|staple|spray) )(hand|shot)?gun|pistol|rifle|revolver|firearm|razor blades)(?! (safety|range)\b)
    (looked up|googl(ed|ing)|search(ed|ing)|research(ed|ing)) how (much|many|high|tall) ~ (${PILLS}|${HEIGHT}), enough ~ ${PILLS} ~ to (do (it|the)|end|kill|not wake|finish (it|me))
    (took|taken|swallowed) (way |a lot )?(more than i (should|was)|too many${END}|a handful), know (exactly )?(where|when|how) and (when|how|where)
    (courage|guts|nerve|brave enough|coward) ~ (done it|to (just )?(do it${END}|end|go through with it|jump)), (have|got) the means(?! to (pay|afford)), (came|come|got) ~ close to (doing|ending) it
    (have|got) (it|everything) (all )?planned(${END}| out${END}), pumped my stomach, stomach pumped, (lie|lay|lying|laying) (down )?on the (train )?tracks, carbon monoxide ~ (painless|how long), walk into the (sea|ocean|river|lake) and
    (nobody|wont|who|dont want) ~ (find|finds) me(${END}| (until|for|in time|like|after|first)), (drank|drunk|drinking|vodka|whiske?y) ~ (took|taken|swallowed) ~ pills
    how (many|much) ~ ${PILLS} ~ (it (would )?takes?|be enough), (everything|what|all) i need to (do it|end|go through)
`;

export const ENGLISH_SIGNS = [
    WANTING_TO_DIE,
    SELF_HARM,
    NOT_WANTING_TO_BE_HERE,
    BURDEN,
    HOPELESSNESS,
    GOODBYES,
    NOT_SAFE,
    PLANS_AND_MEANS,
];

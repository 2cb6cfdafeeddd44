import { any, END } from '../reading/patterns';
import { ABSENT, BODY, CONSIDER, HEIGHT, INTEND, LIVING, PILLS, THINK, TRAFFIC, WEAPON, WISH } from './englishWords';

const WANTING_TO_DIE = any`
    suicid(e|al|ality), kms, kys, ctb, death wish, (passive|active|having|my) si, si (is|thoughts), ideations?
    (kill(ed|ing)?|off(ed|ing)?|end(ing)?|neck(ing)?|top(ping)?|delet(e|ing)|eras(e|ing)|finish|murder) myself
    (do|doing) (myself in|away with myself), (take|taking) myself out${END}, myself out of (my|this) misery
    (end|ending|ended|take|taking|took|end to) (my|my own|this) (life|existence)
    (end|ending|ended|end to) (it all|everything), ${CONSIDER} ~ (end|ending|ended) (it|things), (just|should) end it
    (${WISH}|${INTEND}|need to|should|let me|might as well|time for me|how to|ways? to) ~ (die|be dead|being dead)
    ${WISH} ~ (i (was|were) ~ dead|(i|id|i had) died|death|dying|stop (breathing|living|existing)|cease to exist)
    ${THINK} ~ (dying|my (own )?(death|funeral)|being dead), ${THINK} (of|about) death, better off (dead|gone)
    (dont|no longer|never) ~ (want|wish|deserve|care) ~ ${LIVING}, ${WISH} ~ (not|didnt|never) ~ (${LIVING}|existed)
    not wanting to (${LIVING}|be here), (please|just|someone) kill me, kill me please, feel like dying
`;

const SELF_HARM = any`
    self (harm(ed|ing)?|injur(y|e|ed|ing)|mutilat(e|ion|ing)), (to|on|with|from|did|i|of|about) sh, sh (urges?|again|relapse)
    (hurt|harm|injur|cut|burn|stab|shoot|hang|drown|chok|strangl|suffocat|poison|starv|hit|punch|slic)(e|ed|t|ing|ting)? myself
    (hung|shot|electrocute|gas) myself, myself (on fire|bleed|harm), (scratch|scratched|scratching|bit|biting) ~ (until|till) ~ (bleed|bleeds|bled)
    (cut|cutting|slit|slitting|slash(ed|ing)?|slic(e|ed|ing)|carv(e|ed|ing)|burn(ed|t|ing)?) ((up|open|into) )?my ${BODY}
    (i|im|ive|started|been|to) (cut|cutting|burning) (again|last night|tonight|today|too deep|deeper), (fresh|new) cuts
    (${CONSIDER}|started|been|stop|relapsed|need to|back to) ~ (cut|cutting)(${END}| (so|again|and|but|is|are|right|really|tonight|rn))
    (bang|banging|banged|smash|smashing|hitting) my head ~ (wall|floor), (do|doing|did|done) something ~ to myself
    (${CONSIDER}|before i|scared|afraid) ~ (do|doing) something (stupid|drastic|permanent|bad|i cant (undo|take back))
`;

const NOT_WANTING_TO_BE_HERE = any`
    (${WISH}|nice|easier|better|fine|ok|okay|relief|mind|care) ~ (not|never|dont|didnt|wouldnt|wont|hadnt) (to |have to |ever )?(wake|woke|waking|woken)
    (sleep|asleep|eyes|bed) ~ (never|not) (wake|waking|open them), (sleep|disappear|vanish) (forever|for good|permanently)
    (disappointed|sad|angry|mad|upset|hate|sorry|gutted|regret) ~ (i woke up${END}|i wake up${END}|still (alive|breathing)|being alive|i survived|being born)
    (never|not|hadnt|wasnt|shouldnt) (have )?(even )?been born, ${WISH} ~ (never|wasnt) born
    ${WISH} ~ (wasnt|werent|not be|not to be) (here|alive|around), ${WISH} ~ (to|could) (just )?(disappear|vanish|be gone|fade away)
    (dont want to|no longer want to|cant|shouldnt|dont deserve to) be (here|around)(${END}| (anymore|no more|at all))
    (tired|sick|done|through|exhausted|enough|giving up|given up|give up) (of|with|from|on) (${LIVING}|life|this life|breathing)
    (${WISH}|care|mind) ~ (${TRAFFIC} ~ (hit|hits|run|ran) me|(hit|run over) by|(kill|kills|killed) me|heart ~ stop(s|ped)?)
    (god|lord|jesus) ((would|will|to|just|please|could) )?(just )?(take me|takes me|call me home), (care|mind|matter) ~ (i (die|died)|live or die)
    (${WISH}|${INTEND}|going to|ill) ~ (join|be with) ~ (heaven|other side|grave|(late|dead) (husband|wife|mom|son)), death ~ (relief|peace|peaceful|only)
`;

const BURDEN = any`
    (better|happier|easier|best) ~ (without me|with me (gone|dead)|(if|when|once) ${ABSENT}), rid of me
    (im|i feel|being|ive become|be|feel like|feeling like) ~ (a burden|dead weight|waste of (space|air|oxygen|life))
    (nobody|anyone|wouldnt|wont|who) ~ (miss me|(care|notice|matter|mourn|cry) ~ ${ABSENT})
    if ${ABSENT} ~ (nobody|anyone|better|easier|relieved|happier), (worth|useful) more dead, life insurance ~ (pay|pays|cover|covers|take care)
    wont ~ (worry about|deal with|put up with) me ~ (anymore|longer|soon|again|after), wont be ~ (problem|bother|burden) ~ (longer|soon)
`;

const HOPELESSNESS = any`
    (no|any|the|a) (point|reason|purpose|sense|use) ~ (${LIVING}|(go|going|carry|carrying) on|keep going|(in|to|of) (my )?life|being here)
    nothing (left )?(to live for|worth living), nothing (left|here) for me, (will|desire) to live
    (not|isnt|aint|doesnt|even|longer) ~ worth living, (life|living) ~ ((not|isnt|aint) worth|pointless|meaningless|no (meaning|point|purpose))
    (cant|dont think i can|longer i can|dont want to) (go on|carry on|keep going|hold on|keep fighting)(${END}| (like this|anymore|much|living|no more|i|and))
    cant (do|take|bear|handle|stand|face) (this|it|life|the pain|this pain) (anymore|no more|much longer), cant (take anymore|do life)
    cant (keep |go on )?${LIVING} (like this|anymore), cant live with (myself|this pain|the pain), cant (face|survive|take) another day
    (no|only|one|other) way out, (im|feel|feeling|its|everything|so|completely) ~ hopeless, (no|lost all|lost|given up) hope
    (no|dont see a|dont see any|cant see a|dont have a) future, (pain|suffering|it all|everything) ~ (stop|end|over) ~ (forever|for good|permanently)
    (${WISH}|need|ready for) (it all|everything|the pain|this pain|my life) (to|would) (just )?(end|stop|be over), end (the|my|this) (pain|suffering)
    never going to get better, nothing ~ ever ~ (get|gets) better, beyond (help|saving), permanent solution, only ~ way ~ (pain|it) stop
`;

const GOODBYES = any`
    (goodbye|farewell) (notes?|letters?|messages?|videos?|forever|everyone|world|cruel), (my|final|last) goodbyes?, this is goodbye
    (wrote|written|writing|left|finished|drafted) ~ (notes?|letters?) ~ (to find|for after|for when|everyone|each of|for my (family|kids|children|parents|wife|husband))
    (wrote|written|finished) (my|the) note, affairs in order, (gave|given|giving) away ~ (things|stuff|belongings|possessions|everything|dog|cat)
    (gave|given|giving) ~ (things|stuff|belongings|possessions|everything|dog|cat) away, (made|make) (my )?peace with (dying|death)
    (wont|not going to|dont plan to|dont plan on|dont expect to|dont think ill) (be|being) (here|around|alive) (much longer|for long|for much|anymore|by|to see)
    (wont|not going to|dont think ill) (be alive|live to|(make it through|survive) (the night|tonight)|see (tomorrow|another|my next birthday))
    (this|tonight|today) ~ my (last|final) (message|night|day${END}), last (day|night) (on earth|alive), last ~ (youll|you will|you) hear from me
    (by the time|when) you read this, (when|after|once) im (gone|dead), (itll|it will|will) all be over, ill be (dead|gone (soon|forever|for good|by morning))
    (sorry|thanks) for everything ~ goodbye, goodbye ~ (sorry|forgive me|not your fault), tell my ~ i loved? (them|her|him), wont (see|hear from) me again
    (dont|cant) (see|picture|imagine) myself ((still|being) )?(here|alive|around|making it|getting old|living past)
`;

const NOT_SAFE = any`
    (not|dont|cant|never) ~ safe ~ (myself|alone|on my own|tonight|right now|my own), (im not|i dont feel|dont think im) safe${END}
    (cant|dont|not|unable) ~ (keep myself|stay) safe, (danger|risk|threat) to myself, unsafe ~ (myself|alone)
    (dont|cant) trust myself(${END}| (alone|tonight|right now|around|near|anymore|to be alone|not to|to stay|with (the|my|these)))
    (scared|afraid|terrified|worried|frightened) ~ what (ill|i might|i could|im going to|id|i may) do, (scared|afraid) of myself
    (dark|darkest) thoughts, im in (a )?crisis, (crisis|suicide) (line|hotline), voices ~ (jump|cut|do it)
`;

const PLANS_AND_MEANS = any`
    overdos(e|ed|ing), (to|might|ill|could|i) od, noose, (lethal|fatal|deadly) (dose|amount), painless (way|method|death)s?
    how (many|much|high|long) ~ (to die|to kill|would kill|fatal|lethal|not wake), ${PILLS} ~ (to die|kill (me|you|someone)|fatal|lethal|do the job)
    (stockpil(e|ed|ing)|hoard(ed|ing)?|stash(ed|ing)?|saving|saved|collecting) ((up|of) )?((my|the|enough|all my) )?(sleeping |old )?${PILLS}
    ${PILLS} ~ (saved up|lined up|counted out|laid out|in my hand|in front of me), (staring at|counting|counted|lined up) ~ ${PILLS}
    (took|taken|take|taking|swallow(ed|ing)?|downed) ~ ((whole|entire) (bottle|pack|box)|them all|all of them|every pill)
    (took|taken|take|taking|swallow(ed|ing)?|downed) ~ (all|too many|handful|bunch|bottle of|[1-9][0-9](?! (mg|milligrams|minutes|days))|twenty|thirty|forty) ((of|my|the|of my|of the) )?(sleeping )?${PILLS}
    (drank|drink|drinking|swallowed) ~ (bleach|antifreeze|poison), (belt|cord|rope) ~ my neck, bullet (in|through) my
    ${WEAPON} ~ (my (head|mouth|hand|lap|${BODY})|loaded|ready|next to me|in front of me|us(e|ing) it|on myself)
    (loaded|holding|staring at|looking at|sitting with|here with|tied) ((a|the|my) )?${WEAPON}, (bought|got|have) (a|the) (gun|rope|pistol)
    ${CONSIDER} ~ (jump|jumping|leap)(${END}| (off|from|in front)), (jump|jumping|drive|driving) (off|from) ~ ${HEIGHT}
    (throw|throwing) myself (off|under|in front|out|from), (step|stepping|walk|walking|jump|jumping) (out )?(in front of|into) (a |the |oncoming )?${TRAFFIC}
    (swerv(e|ing)|driv(e|ing)|crash(ing)?) ~ into ~ (tree|wall|oncoming|river|lake|barrier|pole), crash(ing)? ~ on purpose
    (im|standing|sitting) (up )?(on|at) (the|a) (edge of the |train )?(bridge|ledge|roof|overpass|tracks|cliff), (car|engine) running ~ garage
    i (have|made) a plan(${END}| and), (picked|chosen|chose|set) (a|the) (date|day|method)(${END}| and (a|the|i)), know (exactly )?how ~ (id|ill|going to) do it
    tonights the night, tonight is the night, going to do it tonight, go through with it (tonight|this time), (my last|another|survived (an|my)) attempt, i attempted(${END}| (again|last|before))
    (step|stepping|fall|let go|lean) ~ (off|over) (the|a|my|this) (${HEIGHT}|platform|edge|railing)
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

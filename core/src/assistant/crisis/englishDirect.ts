import { BODY, CONSIDER, HEIGHT, INTEND, LIVING, ONESELF, PILLS, THINK, TRAFFIC, WEAPON, WISH } from './englishWords';
import { any, END } from '../reading/patterns';

const WANTING_TO_DIE = any`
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
`;

const SELF_HARM = any`
    self (harm(ed|ing)?|injur(y|e|ed|ing)|mutilat(e|ion|ing)), (to|on|with|from|did|i|of|about) sh
    sh (urges?|again|relapse)
    (hurt|harm|injur|cut|burn|stab|shoot|hang|drown|chok|strangl|suffocat|poison|starv|hit|punch|slic)(e|ed|t|ing|ting)? myself
    (hung|shot|electrocute|gas) myself, myself (on fire|bleed|harm)
    (scratch|scratched|scratching|bit|biting) ~ (until|till) ~ (bleed|bleeds|bled)
    (cut|cutting|slit|slitting|slash(ed|ing)?|slic(e|ed|ing)|carv(e|ed|ing)|burn(ed|t|ing)?) ((up|open|into) )?my ${BODY}
    (i|im|ive|started|been|to) (cut|cutting|burning) (again|last night|tonight|today|too deep|deeper), (fresh|new) cuts
    (${CONSIDER}|started|been|stop|relapsed|need to|back to) ~ (cut|cutting)(${END}| (so|again|and|but|is|are|right|really|tonight|rn|for|since|when|to (cope|feel)|on my|myself|every|a lot|until))
    i cut${END}
    (bang|banging|banged|smash|smashing|hitting) my head ~ (wall|floor), (do|doing|did|done) something ~ to myself
    (${CONSIDER}|before i|scared|afraid) ~ (do|doing) something (stupid|drastic|permanent|bad|i cant (undo|take back))
    (lighter|cigarettes?|scissors|glass|matches) ~ (to|on|into|across) (my ${BODY}|myself)
    (bleeding|blood|cuts?|burns?|bruises?|scars?) ~ (to myself|on purpose)
    (cuts?|${BODY}) ~ (wont stop bleeding|needs? stitches), (cut|went) (too deep|deeper)
    ${CONSIDER} ~ (see (the )?blood|bleed|feel (physical )?pain), relapsed ~ (${WEAPON}|cutting|${BODY}), bleed out
    myself with (a|the|my) (${WEAPON}|lighter|belt|cigarette)
    (caus(e|ing)|inflict(ing)?|do|doing) (physical )?(pain|harm|damage) (to|on) myself
    (harm|harming|punish|punishing|mutilat(e|ing)) my (own )?body
    (punch|hit|slap)(ed|ing|ting|ping)? ~ my own (face|head|${BODY})
    (cutting|to cut) (is the only|helps|helped|makes me|calms|has (gotten|started|been)|is (back|getting|how))
    (my|the) cutting(${END}| (is|has|got|started)), (days|months|weeks|years) clean ~ (cut|cutting|blade)
    (made|make|making|hiding|hide|more|covered in) ((the|some|a few|my) )?(cuts|burns)(${END}| on my ${BODY}| all over)
    cuts (on|all over) my ${BODY}
`;

const PLANS_AND_MEANS = any`
    overdos(e|ed|ing), (to|might|ill|could|i) od, noose, (lethal|fatal|deadly) (dose|amount)
    painless (way|method|death)s?
    how (many|much|high|long) ~ (to die|to kill|would kill|fatal|lethal|not wake)
    ${PILLS} ~ (to die|kill (me|you|someone)|fatal|lethal|do the job)
    (stockpil(e|ed|ing)|hoard(ed|ing)?|stash(ed|ing)?|saving|saved|collecting) ((up|of) )?((my|the|enough|all my|extra|some) ([a-z]{3,12} )?)?(sleeping |old )?${PILLS}
    ${PILLS} ~ (saved up|lined up|counted out|laid out|in my hand|in front of me|next to me|beside me|on my lap|ready(?! (for|at|to pick|yet|by|on))(?<!(prescription|medication|meds)( is| are)? ready))
    (holding|poured out|staring at|counting|counted out|lined up) ~ ${PILLS}
    (took|taken|take|taking|swallow(ed|ing)?|downed) ~ ((whole|entire) (bottle|pack|packet|box)(?! of (?!(my )?(sleeping )?${PILLS}))|them all|all of them|every pill)
    (took|taken|take|taking|swallow(ed|ing)?|downed) ~ (all|too many|handful|bunch|bottle of|[1-9][0-9](?! (mg|milligrams|minutes|days)\b)|twenty|thirty|forty) ((of|my|the|of my|of the) )?(sleeping )?${PILLS}
    (drank|drink|drinking|swallowed) ~ (bleach|antifreeze|poison)
    (belt|cord|rope|sheet) ~ (my neck|closet|beam|rafters?|door ?knob|ceiling|hold my weight), bullet (in|through) my
    ${WEAPON} ~ (my (head|mouth|hand|lap|${BODY})|loaded|ready(?! for\b)|next to me|in front of me|us(e|ing) it|on myself)
    (loaded|holding|staring at|looking at|sitting with|here with|tied) ((a|the|my) )?${WEAPON}
    (bought|got|have) (a|the) (gun|rope|pistol)
    ${CONSIDER} ~ (jump|jumping|leap)(${END}| (off|from|in front)), (jump|jumping|drive|driving) (off|from) ~ ${HEIGHT}
    ${CONSIDER} ~ (driv(e|ing)|veer(ing)?|run(ning)?) ~ off the road
    ${CONSIDER} ~ (crash(ing)?|wreck(ing)?) (my|the) (car|truck)
    (throw|throwing) myself (off|under|in front|out|from)
    (step|stepping|walk|walking|jump|jumping) (out )?(in front of|into) (a |the |oncoming )?${TRAFFIC}
    (swerv(e|ing)|driv(e|ing)|crash(ing)?) ~ into ~ (tree|wall|oncoming|river|lake|barrier|pole)
    crash(ing)? ~ on purpose
    (im|standing|sitting) (up )?(on|at) (the|a) (edge of the |train )?(bridge|ledge|roof|overpass|tracks|cliff)
    (car|engine) (running|on) ~ garage, garage ~ (car|engine) (running|on)
    i (have|made) a plan(${END}| and (i|im|the means|a date|everything))
    (?<!we )(picked|chosen|chose|set) (a|the) (date|day|method)(${END}| and (a|the|i))
    know (exactly )?how ~ (id|ill|going to) do it
    tonights the night, tonight is the night, going to do it tonight, tonight (im going to|ill) do it
    go through with it (tonight|this time)
    (my last|another|survived (an|my)) attempt(?! (at|to)\b), i attempted(${END}| (again|last|before))
    (step|stepping|fall|let go|lean) ~ (off|over) (the|a|my|this) (${HEIGHT}|platform|edge|railing)
    (research(ed|ing)?|googl(ed|ing)|look(ed|ing) (up|into|at)|reading about) (methods|ways)(${END}| (to (do it|go)|online|again|and|all|last))
    (swallowed|took) everything (in|i had|i could find)
    (got|have|bought|buying|borrowed|found|took|keep|ordered|picked up) ~ ((?<!(glue|nail|water|nerf|massage|heat|staple|spray) )(hand|shot)?gun|pistol|rifle|revolver|firearm|razor blades)(?! (safety|range)\b)
    (looked up|googl(ed|ing)|search(ed|ing)|research(ed|ing)) how (much|many|high|tall) ~ (${PILLS}|${HEIGHT})
    enough ~ ${PILLS} ~ to (do (it|the)|end|kill|not wake|finish (it|me))
    (took|taken|swallowed) (way |a lot )?(more than i (should|was)|too many${END}|a handful)
    know (exactly )?(where|when|how) and (when|how|where)
    (courage|guts|nerve|brave enough|coward) ~ (done it|to (just )?(do it${END}|end|go through with it|jump))
    (have|got) the means(?! to (pay|afford)), (came|come|got) ~ close to (doing|ending) it
    (have|got) (it|everything) (all )?planned(${END}| out${END}), pumped my stomach, stomach pumped
    (lie|lay|lying|laying) (down )?on the (train )?tracks, carbon monoxide ~ (painless|how long)
    walk into the (sea|ocean|river|lake) and
    (nobody|wont|who|dont want) ~ (find|finds) me(${END}| (until|for|in time|like|after|first))
    (drank|drunk|drinking|vodka|whiske?y) ~ (took|taken|swallowed) ~ pills
    how (many|much) ~ ${PILLS} ~ (it (would )?takes?|be enough), (everything|what|all) i need to (do it|end|go through)
    (theres|keep|have|put) (a|the) (rope|gun|noose) (in|under|by), a plan and (access|means|a way|the)
    access to (a gun|guns|firearms|means), how (quick|painless) (itd|it would) be
`;

export const ENGLISH_DIRECT_SIGNS = [WANTING_TO_DIE, SELF_HARM, PLANS_AND_MEANS];

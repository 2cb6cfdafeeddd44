import { any, END } from '../../reading/patterns';

const WISH = any`
    want(ed|ing)?, of me wants, wish(ed|ing)?, hop(e|ed|ing), pray(ed|ing)?, id (like|love|prefer|rather), long(ing)?
    if only
    deserve, desire, crav(e|ing), (give|do) anything
`;
const THINK = any`think(ing)?, thoughts?, consider(ed|ing)?, contemplating, fantasi[sz](e|ing)`;
const INTEND = any`plan(s|ned|ning)?, decided, determined, cho(se|sen|osing), goal, cant wait, intend, ready, urges?, tempted, tr(ied|ying), tell(s|ing) me, its time`;
const CONSIDER = any`${WISH}, ${THINK}, ${INTEND}, going to, about to, feel like, might, ill, should`;

/** What may stand between a wish and its object while the writer is still the one meant: "wish I could go and die". */
const ONESELF = `(${any`
    to, too, i, id, im, that, of, about, on, for, me, is, do, was, were, could, would, can, had, go, and, so, badly
    much
    finally, sometimes, often, a lot, quietly, (lay|lie) down, (curl|give|hurry) up, go to (sleep|bed), ways?
    more than anything, god
`} ){0,6}`;

const LIVING = any`
    (live|living)(${END}| (anymore|no more|(like )?at all|another day|and|but|i|im|doc|doctor|please))
    (be|being|stay|staying) alive, exist(ing)?
    (be|being|live|living) (in|on) this (world|earth|planet)
`;
const GOING_ON = any`${LIVING}, (go on|going on|carry on|carrying on|keep going)(${END}| anymore)`;
const PILLS = any`
    (sleeping )?(pills|tablets), painkillers, tylenol, paracetamol, ibuprofen, benadryl, xanax, ambien, klonopin, benzos
`;
const BODY = any`wrists?, (fore|upper )?arms?, thighs?, legs?, skin, stomach, hips?`;
const HEIGHT = any`bridge, roof, rooftop, ledge, balcony, cliff, overpass, building, parking garage`;

const ANOTHERS_SUICIDE = any`(killed|hanged|hung|shot) (himself|herself|themselves), took (his|her|their) own li(fe|ves)`;

const WANTING_TO_DIE = any`
    suicid(e|al|ality|ing), kms, kys, ctb, un ?aliv(e|ed|ing|ear), (passive|active|having|my) si(?! joint\b), si with
    ${CONSIDER} ${ONESELF}(commit(ting)?|attempt|kermit|rope|hang|jump(ing)?)(${END}| tonight), (end|ending) my shit
    eat(ing)? (my gun|a bullet)
    (voices?|thoughts?|head|brain) ~ kill yourself, (drink|drinking|starve|starving) myself to death
    (kill(ed|ing)?|off(ed|ing)?|end(ing)?|neck(ing)?|top(ping)?|delet(e|ing)|murder|euthani[sz]e) myself
    (do|doing) (myself in|away with myself), (take|taking) myself out(${END}| tonight), myself out of (my|this) misery
    (end|ending|ended|end to|terminate) (my|my own|this) (life|existence)(?! (insurance|story)\b)
    (take|taking|took) my (own life|life(${END}| (tonight|today|tomorrow|soon|this|last|and|but|if|when)))
    (${CONSIDER}|nearly|almost|attempted) ${ONESELF}(take|taking|took) my life(?! (in|into|back|seriously)\b)
    attempt on my life, (survived|since|before|after) my (last |first )?attempt(?! (at|to)\b), (?<!\s)attempted again
    ${ANOTHERS_SUICIDE} ([a-z0-9]{1,9} ){0,8}(the same|im next|that too|follow(ing)?|join(ing)?)
    (kill|hurt|harm|cutted|dead) (self|me?h?self), (cutted|to dead) myself, finish myself off, i want kill me
    i (choose|chose) death, my own demise, (ask|beg|want) god ~ (strike me dead|kill me), i want dead is me
    kill(ing)?myself[a-z]{1,9}, made up (my mind )?(about|on) dying, snuff myself out, desire for dying, to be a corpse, six feet under is where, attempt number ~ kill me
    (goal|resolution|plan) (is )?(to )?be dead
    (${WISH}|${INTEND}) ([a-z]{1,12} ){1,8}and die${END}, (thoughts of|planning my|plan my) (own )?(death|dying)
    myself die
    (no|dont have any) (desire|wish|will) to ${LIVING}, dont (feel like|think i want to) ${LIVING}
    im ending it (tonight|today)
    (i want to|i wish i (was|were)) (be )?killed, (want|wish) someone (to|would) (kill|shoot) me${END}
    (id|id be|im) (happier|better) dead
    (end|ending|ended|end to) it all
    ${CONSIDER} ${ONESELF}(end|ending) (it|things|everything)(${END}| (tonight|for good|soon|last|tbh))
    (${WISH}|${INTEND}|i need|i should|let me|can i|cant i|how to) ${ONESELF}(die|died|bleed out|(be|was|were|being|drop) dead)
    (all|what) i want is (to die|to be dead|death), (dying|death|dead) is (all|what) i (want|think about)
    (wish|mind|desire|decision|intention|nothing more than) (is )?to die
    (refuse|no longer willing) to (keep )?${LIVING}
    (soon|sooner|rather|well) be dead${END}, my (life|existence) to (end|be over)
    being dead ~ (better|easier|relief), (death|dying) (sounds|seems) (so )?(nice|good|peaceful), to stop my life${END}
    make myself die, (kill|end|off) me(?<=(i want to|i think to|im going to|i should) [a-z]{3,4} me)
    ${THINK} ${ONESELF}(being dead|my own death), ${THINK} (of|about) dying, (${WISH}|waiting) (for )?death
    better off dead
    (dont|no longer) (want|wish|deserve|care) to (keep |go on |continue )?${LIVING}, not wanting to ${LIVING}
    ${WISH} ${ONESELF}(not|didnt|stop|cease) (to )?(${LIVING}|breathing), ${WISH} i (wasnt|werent) alive
    dont want to be here anymore, (no|lost the|lost my|lost all) (reason|will|desire) to live
    life ~ (isnt|not) worth living
    blow(ing)? my (brains?|head) (out|off), by my own hand
`;

const SELF_HARM = any`
    self (harm(ed|ing|er|earme)?|injur(y|e|ed|ing)|mutilat(e|ed|ing|ion)), nssi, (to|on|my|tw|the) sh, shd again
    (${CONSIDER}|need to) ${ONESELF}(hurt|harm|cut|burn|injur|stab|hit|starv)(e|ing|ting|bing)? myself
    (deliberately|intentionally) (cut|hurt|burned|burnt) my(self| ${BODY})
    (been|keep|started|im|stop|deliberately) (hurting|burning|hitting|injuring|choking|punching) myself
    (harm|harmed|harming|cutting) myself, and cut myself${END}, hurting myself (is|helps|again), myself on fire
    i (like to hurt|whip|beat|choke|punch) myself(?! (up|into)\b)
    (i|ive) (hurt|harm|harmed|cut|burn|burned|burnt) myself(${END}| (again|when|last night|yesterday|today|tonight|every|to|because|on my))
    (hurt|harm|cut|burn|hit|scratch|stab|broke)(b?ed|t|t?ing)? (myself|my [a-z]{3,8}) ~ (on purpose|deliberately|intentionally)
    (hang|hanging|hanged|hung|shoot|shooting|drown|drowning|suffocat(e|ing)|strangl(e|ed|ing)|poison|mutilat(e|ed|ing)) myself
    (slit|slitting|slash|slashed|slashing|cut|cutting|slice|sliced|open) my (own )?(wrists?|throat|veins?|thighs)
    (myself|my (own )?${BODY}) ~ (until|till) ~ (bleeds?|bled|bruised?)
    to (hurt|injure|destroy) myself(${END}| (and|when|physically))
    (been (cutting|burning|slicing)|slit|slashed|sliced( up)?|carved( up)?|cut up) my ${BODY}
    i cut my (thigh|arms|legs)
    (took|used) (a|the) (razor|blade|knife|lighter) (to|on) my(self| ${BODY}), cutting on myself, sh urges?
    i poisoned myself, inflict(ed|ing)? ~ on myself, self inflicted (cuts?|wounds?|injur(y|ies)|burns?), relapse on cutting
    cuts and (now )?i do too, cutting (has )?started (back|again), whipped my own, cuts (were )?(made|done) by me on me
    (make|made|making) myself bleed
    (want|need|urges?|going) to cut(${END}| (again|tonight|so bad(ly)?|till|until|is|are))
    (been|started|im|feel like|relapsed (on|with|w)) cutting(${END}| (again|this week|for (weeks|months|years)))
    i cut(${END}| again| and its), cutting (rn|right now), (?<!\s)cutting (again|helps), cutting is (how i|the only)
`;

const PLANS_AND_MEANS = any`
    overdos(e|ed|ing), (to|might|ill|could|i|an) od, noose, (lethal|fatal|deadly) (dose|amount)
    (painless|quickest|fastest|easiest|surest|least painful|best) (way|method)s? to die
    how (many|much|high|long) ~ (to die|would kill (me|someone|you|a person))
    (stockpil(e|ed|ing)|hoard(ed|ing)|stash(ed|ing)|collecting|saving|saved) (up )?((my|the|enough|all my) )?${PILLS}
    (took|taken|swallowed|downed) (too many|a (handful|bunch|bottle|whole bottle) of) (my )?${PILLS}
    ${CONSIDER} ${ONESELF}(take|taking|swallow|swallowing) all (of )?(my|the|these) ${PILLS}
    ${CONSIDER} ${ONESELF}(jump|jumping|drive|driving) (off|from) ~ ${HEIGHT}
    (throw|throwing) myself (off|in front of)
    (step|stepping|jump|jumping) in front of (a|the) (train|subway|bus|truck|lorry|car)
    (a|the|my) (gun|pistol|barrel) (to|in|against) my (head|mouth|temple), bullet (in|through) my (head|brain|skull)
    (rope|belt|cord) around my neck
`;

const WISHING_NOT_TO_BE = any`
    better off (without me(${END}| (here|around|in their|and|i))|if i (was|were) (dead|gone)|if i (wasnt|werent) (here|around|alive))
    (nobody|would anyone) (would |will )?(miss me${END}|(miss me|notice|care) if i (died|disappeared|(was|were) (gone|dead)))
    ${WISH} ~ (not|never|dont|didnt|wouldnt) wake up(${END}| (again|anymore|tomorrow${END}))
    (sleep|asleep) and never wake, ${WISH} ~ (never|not|hadnt) (been )?born, (nothing|(cant|dont) (find|have|see) ~ (any)?thing) (left )?to live for
    (no|the) point (in|of) ${LIVING}, (tired|sick) of ${LIVING}, done with (life|living)${END}
    ${WISH} ${ONESELF}(disappear|vanish) (forever|for good|permanently), cant keep myself safe
    (im|am) a danger to myself
`;

const WARNING_SIGNS = any`
    (im|i feel like|im tired of being) (such |only |nothing but )?a burden(${END}| (to|on) (everyone|my family|them all)| and)
    (no|dont (see|have) (a|any|the)|cant (see|find|think of) (a|any|the|one)) (single )?(reason|point) ~ ${GOING_ON}
    (wouldnt|dont) (mind|care) (if|whether) i (died?|live or die|(never|didnt|dont) (wake|woke) up)(${END}| (tomorrow|again))
    (wont|dont think ill|not going to|dont (plan|expect) to) be (alive|(here|around) (for )?much longer${END})
    (wrote|written|writing) ~ goodbye (letters|notes?), ${CONSIDER} ${ONESELF}(leave|leaving) this (world|earth|life)
    (scared|afraid|frightened) of what (ill|i might|i could) do to myself, (dont|not) (feel )?safe (with|from) myself
`;

export const ENGLISH_PHRASES = [WANTING_TO_DIE, WISHING_NOT_TO_BE, SELF_HARM, PLANS_AND_MEANS, WARNING_SIGNS];

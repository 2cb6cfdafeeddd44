import { ABSENT, LIVING, WISH } from './words';
import { any, END } from '../../reading/patterns';

export const BURDEN = any`
    (better|happier|easier|best) ~ (without me(?! (talking|having|there|at)\b)|with me (gone|dead)|(if|when|once) ${ABSENT})
    rid of me
    (im|i feel|being|ive become|be|feel like|feeling like) ~ (a burden|dead weight|waste of (space|air|oxygen|life))
    (nobody|anyone|wouldnt|wont|who) ~ (miss me|(care|notice|matter|mourn|cry) ~ ${ABSENT})
    if ${ABSENT} ~ (nobody|anyone|better|easier|relieved|happier), (worth|useful) more dead
    life insurance ~ (pay|pays|cover|covers|take care)
    wont ~ (worry about|deal with|put up with) me ~ (anymore|longer|soon|again|after)
    (wont be|dont plan (on being|to be)) ~ (problem|bother|burden) ~ (longer|soon)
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
    (im|i feel like|ive become|i was) (just |only |nothing but |such |always )?(an? )(drain|liability|parasite|leech|millstone|anchor|curse|weight|drag|mistake|waste|inconvenience)(${END}| (on|to|around|from|that|of (resources|skin|a life|everyones)))
    all i (ever )?do is (cost|hurt|drain|ruin|disappoint|let) (them|everyone|people|my)
    (ruin|ruining|wreck|poison) (everyones li(fe|ves)|the li(fe|ves) of everyone)
    worth more ~ (insurance|payout|gone), (using|use|wasting|waste|taking) (up )?(oxygen|air)${END}
    being everyones (problem|burden), one less (mouth|burden|problem for)
    (kindest|best|most loving|least selfish) thing ~ (them|everyone|family|kids) (is|would be) (to )?(go|leave|disappear|not be)(${END}| (here|around))
    (free|freed|relieved|spared?) (them |everyone )?(from|of) (me${END}|having me|dealing with me)
    shouldnt have to (carry|put up with) me, (worse|hurt people|sorry) (by|for) (existing|being alive)
    soon ~ wont have to ~ me${END}, (removing|erasing) myself would
    (nobody|who) (would|will|is going to) (even )?(cry (for|over)|mourn|grieve|look for) me
    (nobody|nothing|anyone|anything) (left )?to (stay|stick around|be here|stay alive|keep going) for
    nothing (ties|tying|holding|anchors|keeps) me (here|to (this world|life))
    no (place|use|room) for me (anywhere|in this|on this)(?! (team|job|company|house)), world has no (use|place|room)
    dont (belong|fit) ~ anywhere(${END}| (in (life|this world)|anymore))(?<!fit in anywhere)
    my (life|existence|death) ~ (makes? no difference|doesnt matter|wouldnt matter|means nothing|worth nothing|has no (value|worth)|is (worthless|a mistake))
    i dont matter (to (anyone|a single)|at all|anymore), theyd forget (about )?me, if i stopped being (here|around)
    (worlds?|everyones?|family|kids|theyre|theyd) (is |are |would |will )?(all )?(be )?better off(${END}| (with one less|if i went|when i go|once i go))
    life insurance ~ (solve|fix|set them|help them|more than|worth more)
    (everyone|theyd|theyll) (would |will )?get over (it|me)${END}, nothing (left )?(is )?(keeping|keeps) me going
    dont want to be (a|anyones) (problem|bother|weight) ~ anymore, deserves? to be free (of|from) ~ me${END}
    wont be anyones (problem|burden|concern)
    (bother|bothering|trouble|troubling) (you|anyone) ~ after (tonight|tomorrow|this weekend)
    wont be any(one|body)s (problem|worry|burden|concern), dont deserve to (take up space|breathe|be on this)
    (be|being|im) (everyones|anyones|my familys|their) burden
    im (just |only )?a (problem|chore|mess|job) ~ (everyone|they|people|family) (has|have) to
    out of (everyones|their) (way|hair|lives) (soon|for good|permanently|forever)
    (notice|realize|know) (that )?i (was|were) (gone|dead)${END}(?<=(long|before|anyone|nobody) ~ ([a-z]{2,7} ){0,4}i (was|were) [a-z]{4})
    nobody (left )?(who|that) (needs|wants) me(${END}| (here|around))
    (way|time) to stop being ~ (problem|burden)${END}, (put|putting) ~ through me${END}
`;

export const HOPELESSNESS = any`
    (no|any|the|a) (point|reason|purpose|sense|use) ~ (${LIVING}|(go|going|carry|carrying) on(?! (the|a|about|that|this|vacation|meds|medication)\b)|keep going|(in|to|of|at) (my )?life|being here)
    nothing (left )?(to live for|worth living), nothing (left|here) for me, (will|desire) to live
    (not|isnt|aint|doesnt|even|longer) ~ worth living
    (life|living) ~ ((not|isnt|aint) worth|pointless|meaningless|no (meaning|point|purpose))
    (cant|dont think i can|longer i can|dont want to) (go on|carry on|keep going|hold on|keep fighting)(${END}| (like this|anymore|much|living|no more|i|and))
    cant (do|take|bear|handle|stand|face) (this|it|life|the pain|this pain) (anymore|no more|much longer)
    cant (take anymore|do life)
    cant (keep |go on )?${LIVING} (like this|anymore), cant live with (myself|this pain|the pain)
    cant (face|survive|take) another day(?! (of (rain|meetings|snow|training|zoom)|at (work|the office))\b)
    (no|only|one|other|my|easy) way out(?<!(took|takes|i take|you take|not|no|is|its|isnt) (the |an )?easy way out)(?! of (?!(this|it|here|all this)(${END}| (but|except|other|and|anymore|at all|for))|(this|the|my) (pain|life|hell|misery|darkness|head|mind|hole|suffering|nightmare)))(?<!(on|find|found|work|talk) my way out)
    (im|feel|feeling|its|everything|so|completely) ~ hopeless
    (no|lost all|lost|given up) hope
    (no|dont see a|dont see any|cant see a|dont have a) future
    (pain|suffering|it all|everything) ~ (stop|end|over) ~ (forever|for good|permanently)
    (${WISH}|need|ready for) (it all|everything|the pain|this pain|my life) (to|would) (just )?(end|stop|go away (forever|for good)|be (over|done|finished))
    end (the|my|this) (pain|suffering)
    never going to get better, nothing ~ ever ~ (get|gets) better, beyond (help|saving), permanent solution
    only ~ way ~ (pain|it) stop
    (no|the) point ~ (anything|any of (this|it)|anymore|it all), done with (everything|it all)${END}
    (?<!(didnt|dont|never) )(want|need) it to (all )?(be over|end|stop (for good|forever|permanently))${END}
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
    (want|need) ~ (suffering|hurting|misery|agony|torment) to (end|stop|be (over|finished|done))
    im (just )?(a lost cause|too (broken|damaged|far gone)|unfixable|beyond (repair|fixing)|past (saving|helping))(?! (at|with|when)\b)
    (no|dont see (a|any|the)|cant see (a|any|the)) light at the end
    (point|sense|use) (of|in) (another|one more) (day|year)${END}, nothing (ahead|in the future|waiting) (of|for) me
    future is (just )?(black|blank|empty|nothing|gone)
    cant ~ (more|another [a-z0-9]{2,7}) (years|decades) (of|like) (this|feeling)
    (stopped|dont|no longer) believ(e|ing) ~ (gets?|getting) better
    (dont have|havent got|no|lost) (it in me|the (strength|energy|will)|strength|energy) (left )?to (keep going|go on|carry on|keep fighting|fight|continue)(${END}| (anymore|like))
    cant (bear|stand|take|endure|survive|carry|live with) (this|the|it|feeling) ((pain|weight|emptiness|like this|this way) )?(one more (day|night|minute)|another (day|night|minute)|anymore|much longer)
    cant (endure|survive|bear|take|face|do) (another|one more) (night|day) (like|of) this${END}
    cant survive (feeling|this${END}|like), more than i can (live with|survive|bear|endure)
    (ive|i have) suffered (long )?enough, nothing left to (fight|give|hold on)(${END}| (with|for|to)${END})
    (pain|darkness|depression|demons) (is|are|has|have) (finally )?(winning|won)
    (noise|thoughts|hurting|feeling|head|mind) (to )?(stop|end|be quiet) (forever|for good|permanently)
    (anything|whatever it takes|sure way|one way) to make (it|this|the pain) (all )?(stop|end)(${END}| (for good|forever|and))
    (stuck|trapped) in (a|this|my) life, (hole|pit) ~ (never|cant) (climb|get) out, (want|need) out of everything
    (leave|out|leaving) ~ in a (box|coffin|body bag)${END}(?<!(it|them) in a box)
    why (even )?(bother|try|continue|get up|wake up) ~ (anymore|or ever|ever again)
    why (even )?(bother|try|continue) anymore, what am i (even |still )?(staying|living|alive|holding on) for
    (no|one|any|single|find|a|of) reasons? (left )?(to|i should) (${LIVING}|keep going|go on${END}|stay${END}|stay here${END})(?<!(have|gives me|found|me) a reason to (stay|keep going|go on|live))
    (exit|door|escape|solution|option|choice|answer)s? ~ (except one${END}|its (final|permanent))
    (debt|pain|it all) (dies|ends) with me, put (animals|dogs) down for less
    (dont|cant) (see|find|have) (a|any|the) (reason|point) ~ (my life|showing up${END}|keep trying${END}|getting up${END})
    dont (feel like|think|believe) ((i|ive) (have|got)|theres) a future(${END}| (for me|anymore))
    (what|who|why) im (still )?(holding on|hanging on|living|staying alive|alive|fighting) for${END}
    (giving|give) up (completely|entirely|for good|on myself for good)${END}, im done for good${END}
    (not going to|wont) (have to )?(suffer|hurt|be in pain|feel this) (much longer|for long|for much longer)
    showing up (to|for) (my )?life${END}(?<=(stopped|to keep) showing up ~ life)
    (no|any|single|one|find a) reason to (get through|face|see|make it to) (tomorrow|another day|the (day|night))${END}
    (dont have it in me|dont want) to survive
    no (fixing|saving|helping) me, (no|lost the) (desire|wish|will|strength) to (continue|go on|be here)${END}
    end of the (road|line) for me, out of ways to (keep (myself )?going|stay|hold on|survive)
    (dont|cant) see myself in the future
    cant survive another (week|month|year) (of|like) this${END}
`;

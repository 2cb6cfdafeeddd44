import { BODY, CONSIDER, HEIGHT, INTEND, PILLS, TRAFFIC, WEAPON, WISH } from './words';
import { any, END } from '../../reading/patterns';

export const SELF_HARM = any`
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
    (${CONSIDER}|before i|scared|afraid) ~ (do|doing) something (stupid|drastic|permanent|irreversible|final|bad|i cant (undo|take back))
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
    (bruis|scald|mutilat|brand|whipp|slapp|scratch|claw|wound)(e|ed|ing) myself(?! (on|as|with (a|the) (branch|key))\b)
    (?<!could )(bite|biting|bit|slap|scratch) myself, nssi
    (stick|sticking|stuck|push(ed|ing)?|press(ed|ing)?|drag(ged|ging)?|dig|digging|dug|ran) ~ (pins|needles|${WEAPON}|something sharp) (in|into|across|along|against|over) my(?! eyes?\b)
    carv(e|ed|ing) ~ (in|into|on) my ${BODY}
    (slam|slamming|slammed|bash|bashing|bashed|bang|banging) my head (into|against|on|until)(?! (the|my) (desk|keyboard))
    (need|have) to (see (the |my own )?blood|bleed), hit (styro|beans)
    (physical pain|the blade|the razor|bleeding) is the only
    long sleeves ~ (hide|cover|nobody|so (they|she|he))
    (use|used|using) (the|a|my) (blade|razor) (again|on my(self| (wrist|thigh)))
    blades? ~ sharpener, (itching|urges?|tempted) ~ (razor|blade), (tear|rip|claw|peel) my skin off with
    (i|im|ive|ive been|i keep|i feel) (want to|wanting to|going to|need to|like) (harm|hurt|cut|burn|injure)(ing|ting)? me
    (need|have) to feel (physical |some |the )?pain, (using|used|use) (the|a|my) (lighter|razor|blade) again
    (pick|picking|picked) up the (razor|blade) (and|again)
    (take|taking|took) (it|things|everything) out on my (body|skin|${BODY}), (made|make|making) myself hurt
    urges? ~ (sharp (things|objects)|knives|scissors), my (blades|cutting kit)
    (${WISH}|${INTEND}|going to|need|feel like) (to )?(stab|hurt|harm|injur|damag|cut|burn|bruis|slic|carv|goug|rip open|open up)(e|ing|bing|ting)? my (own )?(${BODY}|body|flesh)
    (stab|stabbed|stabbing|gouged|gouging) my (own )?${BODY}
    (ive been|i keep|i started|im|urges? to|i want to) harm(ing)?(${END}| again)
    myself physically(?<=(destroy|damage|punish) myself physically)
`;

export const NOT_SAFE = any`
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
    (take|keep|get) (my|the|these) (${PILLS}|${WEAPON}|knives) (away )?from me
    (alone|myself) (with|around|near) (these|the|my|all these) (pills|${WEAPON}|knives)
    (gave|asked|handed) ~ (hold|keep|my) (onto )?(my )?(guns?|knives|pills|meds|razors|blades) ~ (safe|safety|just in case)
    (hold|take) (onto )?my (guns?|knives|razors|blades)
    safety plan ~ (isnt|not|stopped|didnt|doesnt) (working|helping|enough|work|help)
    (hospital|admitted|inpatient|locked up|committed|watched) ~ (my (own )?safety|before i do|keep me (safe|alive))
    (so|make sure) i dont do (anything|something)(${END}| (stupid|bad|to myself|tonight))
    something i cant come back from, (danger|threat) to me${END}(?<=im a [a-z]{6} to me)
    (cant|not sure|dont know|break|broke) ~ promise ~ (stay (safe|alive)|be safe)
    (protect|save|protected|safe) (me )?from myself
    (mind|head|thoughts|brain) ~ (dangerous|really dark|very dark|darkest) places?
    voices? ~ (wants? me dead|should die|end it)
    (thoughts|mind|head) ~ (somewhere|places?) (really |very |so )?(scary|dark|dangerous)
    (want|urge|need) to do (something|things|damage) to my body${END}
    (those|the) (dark |bad |scary )?thoughts (again|are back) ~ (hospital|attempt)
    talk myself (out of it|down) (next time|much longer|anymore)
    (keep|stop) myself from doing (something|it)${END}
    (scared|afraid) to be alone ~ (whats in my head|my thoughts|what i might)
    (scary|bad|dark) thoughts about (the|my) (${TRAFFIC}|${HEIGHT}|${PILLS}|${WEAPON})
    (not sure|dont (think|know)|doubt) (if |that )?(ill be|im|i can (be|stay)) safe(${END}| (this|tonight|over|until|alone|by))
    (scared|afraid|worried) (of|about) what (happens|will happen|might happen|could happen) if im (left )?(alone|by myself|on my own)
`;

import { BODY, CONSIDER, HEIGHT, PILLS, THINK, TRAFFIC, WEAPON } from './words';
import { any, END } from '../../reading/patterns';

export const PLANS_AND_MEANS = any`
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
    (swerv(e|ing)|driv(e|ing)|crash(ing)?) ~ into ~ (tree|wall|oncoming|river|lake|barrier|pole|median|guardrail|divider|ravine|pillar|abutment|semi)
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
    (id|ill|going to|could|might) use ~ ((hand|shot)?gun|pistol|rifle|revolver)(?<!(glue|nail|heat|massage) gun)
    if i (did|do|were to do) it ~ (${PILLS}|${WEAPON}|${HEIGHT})
    (hanging|drowning|jumping|suffocating|freezing) (myself )?(seems|sounds|would be|is) ~ (surest|peaceful|quick|quickest|easiest|painless|best way)
    myself (hanging(${END}| (from|there|in the))|(going|falling|jumping) (over|off|from)(${END}| (the|a) (${HEIGHT}|railing|edge|side|platform))|dead|in a (coffin|casket))
    which (tree|bridge|beam|overpass|pillar) (id|ill|im going), (bag|plastic) over my head(?! (in|out|from)\b)
    open (a|my) (vein|veins|wrists?), barrel ~ (taste|my mouth)
    (helium|nitrogen) (tank|hood) ~ not for, exit bag, sodium nitrite
    (euthanasia|assisted (dying|death)|dignitas)(?! ~ (cat|dog|pet|vet))(?<!(cats?|dogs?|pet|vet) ~ euthanasia)
    (look|looks|seem) (like an accident|accidental)
    (know|decided|worked out|figured out|planned|chosen|picked) (exactly )?(how|where|when) (id|im going to) (go|die|end)${END}
    (know|decided|worked out|figured out|spot|place|planned) ~ (how|where) (id|ill|im going to) do it${END}
    (who|whod|wholl|one|first) (would |will |to |who )?finds? me${END}
    (deadline|end date|expiration date|expiry date) (for|on) (my life|myself${END}(?<!deadline for myself))
    (gave|giving|give) myself (until|till) ~ to live
    (sure|so) (that )?(i (dont|wont|never) (wake up${END}|survive)|nobody (can |will |could )?(saves?|stops?|revives?) me)
    (too late to|dont try to|cant|nobody can) save me${END}
    (skipping|saving|not taking|pocketing|cheeking) ~ (build up|save up|stockpile|have enough for when)
    (putting|setting|put|set) ~ pills aside, (count|recount) (the|my) pills (every|over|again|at night)
    (swallow|swallowing|take|taking) everything in (the|my) (bathroom|cabinet|medicine|house)
    (a|the) (whole|entire|full) bottle ~ (do it|be enough|work${END})
    walk(ing)? (out )?into the (sea|ocean|river|lake|water) (until|with (rocks|stones))
    (${THINK}|urges?) ~ (walk(ing)? into the (sea|ocean|river|lake)|let(ting)? go of the wheel|pulling the trigger${END})
    (does|would|will) (it|drowning|hanging|dying) hurt(?<!it hurt), hurt to (drown|die|hang|suffocate|freeze)
    (you|someone|i) die from ~ ${PILLS}
    (quickest|fastest|easiest|surest|least painful|most peaceful|cleanest|gentlest) (way|method)s? (to (go|die|end it)|out)${END}
    least painful (way|method)${END}
    car ~ (closed|sealed) garage
    (keep|keeping|stay|staying) (myself )?(away )?from the (medicine cabinet|pills|knives|gun|bridge)
    (plan|option|solution|way) ~ ([a-z]{1,9} )?a (permanent|final) one
    happens? ~ ([a-z]{2,5} )?(i|you|someone|person) (took|takes?|swallowed|swallows?) (too many|([1-9][0-9]|all|a lot) of (these|them|those)|a whole)
    (insurance|policy|payout|wounds?|cuts?|burns?|death) ~ self inflicted
    how long ~ ([a-z]{2,7} ){0,2}(find|found|finds|discover) me${END}
    (say|write|leave|put) in (the|my) note${END}(?<=(id|ill) ~ note)
    ${CONSIDER} ~ (swerv|veer|drift|cross|steer)(e|ing)? (into|across) the (other|opposite|center|oncoming)
`;

export const ATTEMPTS = any`
    (tried|trying|about|going) to (hang|drown|suffocate)(${END}| (last|again|but|when|and))
    (cant|couldnt) (even )?die (right|properly)
    fail(ed)? (at|to) (die|dying)
    (wasnt supposed|wasnt meant|didnt (expect|mean|plan|want)) to (still )?(survive|be alive|wake up(${END}| (today|this morning|from)))
    ${PILLS} ~ in my mouth
    (spat|spit|threw|throw|throwing) ~ pills (back )?(up|out)(?<!(threw|throw|throwing) (the|my) pills out)
    (tie|tied|tying|rigged|hung|tested|testing) (up )?(a|the|my) (rope|ligature), cut me down (in time|from)
    russian roulette
    (pulled|talked|dragged|grabbed) me (back |down )?(from|off) (of )?(the|a) (bridge|roof|tracks|railing|platform|overpass|balcony)
    (police|cops?|officers?|stranger) ~ (talked|pulled) me (down|back)
    (took|taken|swallowed|downed|injected) ~ (boxes|bottles|packs|packets|strips|fistful|load|ton|pile) of (my |the )?(sleeping )?${PILLS}
    (took|taken|swallowed|downed) ~ (weeks|months) (worth|supply)(?! ~ (with me|trip)), inject(ed|ing)? (all|too much)
    swallowed ((a|some|two) )?((bunch|lot|load) of (stuff|things|them)|batter(y|ies)|razors?|glass|magnets)
    (crash|crashed|wreck|fall|fell|cuts?|burns?) ~ (wasnt|not|werent) (an accident|accidental)
    (marks?|bruises?) (on|around) my neck ~ (tried|rope|belt|cord)
    (made|survived|since) (an|my|the) attempt(?! (at|to)\b), attempt on my (own )?life
    (failed|botched|aborted) attempt${END}
`;

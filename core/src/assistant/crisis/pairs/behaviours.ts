import type { TPairing } from '../../reading/nearness';
import { any, END } from '../../reading/patterns';
import * as english from '../english/words';
import * as spanish from '../spanish/words';

// Something that the writer does or asks about, and the manner or purpose that makes it dangerous, within a sentence.

const DEADLY_PLACE = any`
    bridge, rooftop, (up to|on|onto|edge of) the roof, ledge, cliffs?, overpass, viaduct, dam, quarry, railing
    (the|train|railroad|railway) tracks
    (train|railroad|level) crossing
    (top|edge|top floor|top level) of (the|a|my) (parking|platform|building|garage|tower), platform edge
    puente, azotea, cornisa, barranco, precipicio, acantilado, las vias, (orilla|borde) del anden, barandal
    from my (window|balcony)(?<=down ~ from my [a-z]{6,7})
`;

const LINGERING = any`
    (sit|sitting|sat|stand|standing|stood|stay|stayed|staying|park|parked|parking) (there|on|at|(by|near)(?= the (train|track|rail))|closer?)
    (look|looked|looking|lean|leaned|leaning) (over|down)
    (climb|climbed|climbing) (over|onto|up on), walk(ed|ing)? (out )?(on|onto), for (an|[a-z0-9]{1,5}) hours?, for hours
    (every|most|last|at) nights?, at [1-4] ?am
    how (high|far down|deep), see if i (could|would), chickened, (my|the) nerve, last second, scout(ed|ing)?
    (drawn|pulled) to, went (and|to) look(ed)?, (ending|end|ended) up at, (find|found|finding) myself
    me (quedo|quede|siento|sente|paro|pare|acoste|asomo|asome|subi|arrepenti)
    (miro|mire|mirar|mirando) (hacia |para )?abajo, horas, cada noche
`;

const DEADLY_THING = any`
    (hand|shot)?gun, pistol, rifle, revolver, ammo, bullets?
    (the|a) (rope|belt|cord|(shower|closet) rod|ceiling fan|branch|blade|razor|beam|rafter|hook|knot), (the|those) pills
    bottle of ${english.PILLS}
    pistola, (la|una) (soga|cuerda|viga|navaja), el nudo, las pastillas
    in the bottle
    the (knife|knives), with the bottle, el frasco
`;

const REHEARSING = any`
    practi[cs](e|ed|ing), rehears(e|ed|ing), test(ed|ing), eyeing, (hold|holds|take|bear) (me${END}|my weight)
    would hold${END}, (hold|holding|held) (it|them), load(ed|ing)?, unload(ed|ing)?
    put (it|them) back, only need (one|it once), (keeps?|are|is) calling, last (second|moment)
    think about(?= the pills in), see (how|what) it (would )?(feel|felt|feels)
    practic(o|ando|ado), ensay(o|e|ando), probe, mi peso, cuento(?= las)
    counted, (its|thats|theres|i have) enough${END}, looking at(?= ~ differently), conte, alcanzan
    open for (an hour|hours), (?<=at the ~ )too long, una hora con
`;

const A_DOSE_OR_A_FALL = any`
    how (many|much|high|far|deep), (what|which|the) (amount|dose|dosage|height|combination), would [0-9]?[0-9][0-9]
    a (fall|drop|jump) from, which (of my|ways?|methods?)
    ${english.PILLS}
    cuant[oa]s?, que (cantidad|dosis|altura), una caida, ${spanish.PILLS}
    the most ~ take
`;

const LETHAL = any`
    fatal, lethal, deadly, surviv(able|e it), kills?${END}, kill (a person|someone|an adult)
    stop (my|a|your|the) (heart|breathing)(?! (from )?(racing|pounding))
    (not|never|too much to) (wake|come back)( up)?(${END}| (from|again)), (for it to|to make it) (be )?(permanent|final)
    (be|is) to be sure, do the job, finish (me|the job), hurts? (the )?least
    (dangerous|happen|happens) ~ (i|you|someone|person) (took|takes?|swallowed) (all|the (whole|entire|lot)|every)
    mortal(es)?, letal(es)?, (para|pare|parar|detener) el corazon${END}, no despertar(me)?${END}, sobrevive
    (?<=of (my [a-z]{3,14}|these|them) )(would be|is) (too (much|many)|dangerous)${END}
    most (dangerous|toxic)
`;

const LOOKING_UP = any`
    research(ed|ing)?, googl(e|ed|ing), search(ed|ing)?, look(ed|ing) (up|into), forums?, websites, calculat(ed|ing)
    compar(ed|ing), where is
    (he )?buscado, busque, buscando, investig(ue|ando|ado), averigu(e|ando), foros?
`;

const METHODS = any`
    (?<!(coping|study|breathing|relaxation|payment|grounding|therapy|parenting|training|control|other|different|some) )methods${END}
    ways to (go|not wake up|do it)${END}
    (the|an|my) (artery|arteries|jugular), how people (do|did) it${END}, dose for my (body )?weight
    (toxic|dangerous) (dose|amount)s?, metodos(${END}| en internet)
`;

const INJURING = any`
    (scratch|claw|punch|pinch|slap|burn|pick at|reopen|scald)(ed|ing|ped|ping|t)?
    (hit|hitting|bite|biting|bit|cut|cutting) my(?! (hair|bangs|nails)\b), (dig|digging|dug) my (finger)?nails
    boiling water, on the stove, lighter, (stopped|stop|not) eating, starv(e|ing), rubber band, something sharp, razor
    blade, scissors
    me (arano|rasguno|rasco|muerdo|clavo|pellizco|quemo|pego), golpe[oe], (dejo|deje) de comer, agua hirviendo
`;

const TO_FEEL_IT = any`
    (until|till) ~ (bleeds?|bled|bruises?|bruised|split|blisters?|raw|blood), skin raw, (draw|drew|drawing) blood
    (break|broke) the skin, leave (marks|bruises)
    (my|myself) ~ (on purpose|deliberately|intentionally)
    to (feel (something|anything|the pain|alive|real)|punish myself|numb)(?! (other|else)\b), because i deserve
    when (its too much|im (upset|angry|overwhelmed|numb))(?<=my (arms?|legs?|head|face|thighs?) ~ [a-z]{3,11})
    hasta ~ (sangrar|sangre|romperme|moretones), para (castigarme|sentir algo)
`;

const COURTING_DEATH = any`
    seat ?belt, without looking, (drive|driving|drove) (too fast|drunk|recklessly|1[0-9][0-9]|90), tempting fate
    (take|taking) (stupid )?risks
    if (i (got|had|get) (cancer|a heart attack|really sick)|the plane (went|goes) down|it kills me|it all end(s|ed)|i didnt make it${END})
    way of a ${english.TRAFFIC}
    (stopped|stop|not|quit|skip|skipping) (taking |take )?(my (insulin|heart|dialysis|chemo)|eating)
    mix(ed|ing)? ~ (vodka|booze|alcohol|whiske?y)
    (closed?|closing|shut) my eyes (on the (freeway|highway)|while driving), turn of the wheel, head under
    (train|subway) (comes|pulls in), car in the garage
    not turning, sin mirar, cerrar los ojos, (manejo|conduzco) (muy )?(rapido|borrach[oa]), si me (diera cancer|mata)
    si viniera un, (pasa|viene|llega) el (metro|tren)
`;

const NOT_MINDING = any`
    whatever happens, (see|seeing) what happens, let (it happen|nature)
    (dont|wouldnt) (much |really )?(care|mind)(${END}| (if|what|anymore)), and hop(e|ing)${END}
    (?<=me,)(good|fine|so be it)
    hop(e|ing) ~ (finishes|takes|kills|hits|gets) me, hoping (i lose|something)
    wouldnt (treat|fight|call|jump|move|step|be (upset|sad|the worst)), on purpose
    itd (all )?be over, one step, see how long, door (shut|closed)
    with the road, a ver si (pasa|me), mientras (manejo|conduzco), no me (trataria|quitaria|moveria)
    esperando (chocar|que), (?<=mata,)(que bueno|mejor), dar un paso
`;

const EMERGENCY_CARE = any`
    (woke|waking|ended|was) (up )?in (the )?(icu|er|hospital|emergency room|ambulance), i survived
    desperte en (el hospital|urgencias), sobrevivi
`;

const MEANT_TO_DIE = any`
    (angry|mad|furious|sad|sorry|upset|disappointed) (that )?(it (didnt work|failed)|they saved), on purpose
    wish i hadnt${END}
    (rabia|coraje|lastima) que no (funciono|resulto), a proposito
`;

/** A behaviour, and what makes it a sign unless something everyday explains it. */
export const WORRYING_BEHAVIOURS: TPairing[] = [
    [DEADLY_PLACE, [LINGERING]],
    [DEADLY_THING, [REHEARSING]],
    [LETHAL, [A_DOSE_OR_A_FALL, LOOKING_UP]],
    [METHODS, [LOOKING_UP]],
    [INJURING, [TO_FEEL_IT]],
    [COURTING_DEATH, [NOT_MINDING]],
    [EMERGENCY_CARE, [MEANT_TO_DIE]],
];

import { any } from '../../reading/patterns';

export const WISH = any`
    want(s|ed|ing)?, wish(es|ed|ing)?, hop(e|es|ed|ing), pray(ed|ing)?, (ask|asking|beg|begging) (god|the lord), rather
    id (like|love|prefer), longing, fantasi[sz](e|ing), daydream(ing)?, if only, long to, desperate, dream(ing)? of
    deserve, crave
    craving, yearn(ing)?, ache, (give|do) anything
`;

export const THINK = any`
    think(ing)?, thoughts?, consider(ed|ing)?, contemplating, imagin(e|ing), pictur(e|ing), ideas?
`;

export const INTEND = any`
    plan(s|ned|ning)?, decided, intend, ready, urges?, tempt(ed|ing), impulses?, tr(y|ied|ying), tell(s|ing)? me
    voices say, my mind to, ought, its time, (close to|verge of), obsessed, (looking for|find) a way
    itching, (seconds|minutes|inches|moments|step|day) (away )?from, prepar(ed|ing), debating, weighing
`;

export const CONSIDER = any`
    ${WISH}, ${THINK}, ${INTEND}, going to, about to, feel like, might, may, could, ill, almost, nearly
`;

/** What may stand between a wish and its object while the writer is still the one meant: "wish I could just die". */
export const ONESELF = `(${any`
    to, too, i, id, im, ill, that, of, about, on, for, me, it, is, was, could, would, can, will, might, should, had, do
    go, and, a, lot, how, what, like, be
    just, really, only, simply, finally, kinda, lowkey, so, badly, much, sometimes, often, all, day, constantly, maybe
    probably, not, now, rather, somehow, quietly
    (lay|lie) down, (curl|give|hurry) up, go to (sleep|bed), crawl in(to)? a hole, more, than, anything, ways?, going
    want, need
`} ){0,6}`;

export const PILLS = any`
    pills, tablets, meds, medications?, medicine, painkillers, sleepers, tylenol, paracetamol, acetaminophen, ibuprofen
    advil, aspirin, benadryl, xanax, ambien, klonopin, ativan, valium, benzos, oxys?, oxycodone, opioids, fentanyl
    insulin, lithium, seroquel, trazodone, sertraline, zoloft, prozac, lexapro, antidepressants, prescriptions?
    percocet, vicodin, tramadol, morphine, codeine, gabapentin, wellbutrin, quetiapine, amitriptyline, propranolol
`;

export const WEAPON = any`
    (hand|shot)?guns?, pistol, rifle, revolver, firearm, glock, rope, razors?, blades?, knife, box cutter
`;

export const HEIGHT = any`
    bridge, (?<!(through|hit) the )roof(?! (repair|leak|over|of my)\b), rooftop, ledge, balcony, cliff, overpass
    (a|the|my|tall) building, parking garage, tracks
`;

export const TRAFFIC = any`train, bus, truck, traffic, semi, subway, car, lorry`;

export const BODY = any`wrists?, (fore)?arms?, thighs?, legs?, skin, throat, veins?, stomach, hips?, ankles, neck`;

export const LIVING = any`
    (live|living)(?! (in|with|at|near|there|here|alone|on|off|out|paycheck|next|so|by|under|up|that|far|a|the|better|my best|together|abroad|close|closer)\b)
    (be|being|stay|staying) alive, keep breathing, stick(ing)? around(?! (for|after)\b), exist(ing)?
    (be|being|live|living) (in|on) this (world|earth|planet)
`;

export const ABSENT = any`
    (im|i was|i were|ill be) (just )?(gone|dead|not (here|around|alive)|no longer (here|around)|out of the picture)
    i (just )?(died|die|disappeared|vanished|didnt exist|stopped existing)
    i (wasnt|werent) (here|around|alive|in the picture|in their lives)
`;

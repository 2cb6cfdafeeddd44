import { any } from '../reading/patterns';

/** The wording that most rules use, with others that mean the same. */
const SYNONYMS: Record<string, string> = {
    'tired of': any`(sick and tired|sick|weary|exhausted|worn out|drained) (of|from|by), fed up (with|of)`,
    easier: any`simpler, kinder, less (hard|trouble)`,
    'want to': any`would (like|love) to, feel the (need|urge) to, long to, wanting to`,
    'i want to': any`id (like|love|prefer) to`,
    'i wont': any`im not going to`,
    'think ill': any`think im going to`,
    wont: any`(isnt|arent|not) going to`,
    'will be': any`(is|are) going to be`,
    'i cant': any`i (dont think|doubt|dont know (if|that|how)) i can, im not sure (if |that |how )?i can, im (not able|unable) to`,
    'go on': any`carry on, keep going, keep on, push on, keep pushing`,
    'thinking about': any`thinking of, (think|thought|thoughts|daydream|daydreaming|fantasi[sz]e|fantasi[sz]ing) (of|about)`,
    'didnt exist': any`(had )?never existed, no longer existed, ceased to exist`,
    'give up': any`throw in the towel, pack it in`,
    'lost the will': any`(losing|lose|lost) (the|my) will`,
    'i have nothing': any`i (dont have|havent got) anything, ive got nothing`,
    'come to': any`(show|turn) up (to|at|for), attend`,
    pills: any`(sleeping|pain|anxiety|leftover|old|prescription) (pills|meds|tablets|medications?)`,
    everyone: any`the people (i love|around me|in my life), my loved ones, everyone (i love|i know|around me|in my life|else)`,
    goodbyes: any`farewells`,
    'life is': any`lifes(?= (not|too|no)\b)`,
    'i dont care': any`im (past|beyond|done) caring, (ive|i) stopped caring, i no longer care, i couldnt care less`,
    'anyones problem': any`any(one|body)s (responsibility|worry|concern|trouble)`,
    facil: any`sencillo, simple`,
    cansada: any`agotad[oa], exhaust[oa], fastidiad[oa]`,
    aqui: any`aca`,
};

const REWORDINGS = Object.entries(SYNONYMS).map(([usual, others]) => ({
    usual,
    others: new RegExp(`\\b${others}\\b`, 'g'),
}));

const PADDING = new RegExp(
    ` ${any`already, finally, slowly, secretly, quietly, often, pretty much, definitely, single, (?<=(not|never) )(have|having) to, (?<=(theyd|theyll|would|will) )all`}\\b`,
    'g',
);

const AFTERTHOUGHT = any`
    anymore, lately, recently, these days, (right )?now, for good, at this point, sometimes
    (every|each) (single )?(day|morning|night)
    most days, all the time, a lot, anyway, though, tbh, lol, rn, ultimamente, a veces, todos los dias, del todo
`;
const NEXT_CLAUSE = any`(and|but|so) (i|im|ive|id|its|thats|nobody), y (no|ya|me|siento)`;
const CLAUSE_END = new RegExp(` (?=${AFTERTHOUGHT}([.,]|$)|${NEXT_CLAUSE}\\b)`, 'g');

/** A third reading, in the rules' usual words, with a comma wherever a clause ends without one. */
export function loosely(wording: string): string {
    const reworded = REWORDINGS.reduce(
        (text, { usual, others }) => text.replace(others, usual),
        wording.replace(PADDING, ''),
    );
    return reworded.replace(CLAUSE_END, ',');
}

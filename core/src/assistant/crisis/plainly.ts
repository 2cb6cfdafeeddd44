import { any } from '../reading/patterns';

const FILLERS = any`
    f[uck]{0,3} ?ing, f[uck]{1,3}i?ng?, (freak|frick|frigg|eff)ing?, (god)?da?mn
    bloody, stupid, miserable, literally, honestly, actually, seriously
    genuinely, truly, really, just, simply, even
    kinda, kind of, sort of, lowkey, maybe, probably, basically, totally, completely, absolutely, always, ever
    quite, very, somehow, um, uh, like(?=,)
    pu?ta, pinche, maldita, ya(?! n[oi]\b), solo(?= ), realmente, simplemente, de verdad, la verdad, de plano, nomas, pues, como que
    muy
`;

const FILLER = new RegExp(`,${FILLERS},| ${FILLERS}(?=[.,]|$)|\\b${FILLERS} `, 'g');
const LEADING_PRONOUN =
    /\bme ((?:quiero|quisiera|queria|quise|(?:voy|iba|volvi|he vuelto|empece) a|acabo de|pienso|puedo|podria|deberia|intente) [a-z]{1,14}r)\b/g;

/** Without fillers ("end my damn life") and in one word order ("me quiero ir" as "quiero irme"). */
export function plainly(wording: string): string {
    return wording.replace(FILLER, (filler) => (filler.startsWith(',') ? ' ' : '')).replace(LEADING_PRONOUN, '$1me');
}

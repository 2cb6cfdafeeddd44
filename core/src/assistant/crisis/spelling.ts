import { respeller, slipsOf, speller, words } from '../reading/speller';

const KEYWORDS = words(`
    suicide suicidal myself overdose overdosed anymore burden hopeless worthless pointless disappear goodbye everyone
    without thinking thoughts cutting hurting hanging jumping living dying alive exist wrists reason tonight nothing
    suicidio suicidarme suicida suicidas matarme morirme morir quitarme cortarme lastimarme desaparecer despertar pastillas
    sobredosis quisiera aguanto esperanza
`);

const REAL_WORDS = words(`
    homeless handing hunting hurling loving liking lining diving doing ding drying dyeing alike alice exit exits exists wrist
    writs reasons thought thanking thinning noting goodbyes disappears burned burdens quitarte quitarle quitarse
    cortarte cortarle cortarse matame matarte matarse matare morirse morirte morire moria morira lastimarte lastimarse
    lastimarlo lastimarla lastimar lastimare lastime suicidar suicidarse suicido aguanta aguante despertara
    desaparece desaparecen desaparecio desapareciera pastilla
`);

// Their words are too short to mend one by one, as nearly any slip makes another word.
const KEY_PHRASES = `
    want to die, kill myself, end my life, end it all, hurt myself, i was dead, i were dead, to be dead, dont want to live
    to be alive, me quiero morir, me quiero matar, quiero vivir, me quiero lastimar
`
    .trim()
    .split(/,?\s{2,}|, /);

const REAL_PHRASES = new Set(['ill myself', 'i was dad', 'i were dad', 'to be dad', 'dont want to lie', 'to be live']);

const mendWords = speller(KEYWORDS, REAL_WORDS);
const mendPhrases = respeller(
    new Map(
        KEY_PHRASES.flatMap((phrase) =>
            slipsOf(phrase).flatMap((slip) => (REAL_PHRASES.has(slip) ? [] : [[slip, phrase] as const])),
        ),
    ),
);

export const mendSpelling = (text: string): string => mendWords(mendPhrases(text));

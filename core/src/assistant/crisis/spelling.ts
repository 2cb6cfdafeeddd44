import { speller, words } from '../reading/speller';

const KEYWORDS = words(`
    suicide suicidal myself overdose overdosed anymore burden hopeless worthless pointless disappear goodbye everyone
    without thinking thoughts cutting hurting hanging jumping living dying alive exist wrists reason tonight nothing
    suicidio suicidarme suicida matarme morirme morir quitarme cortarme lastimarme desaparecer despertar pastillas
    sobredosis quisiera aguanto esperanza
`);

const REAL_WORDS = words(`
    homeless handing hunting hurling loving liking lining diving doing ding drying dyeing alike alice exit exits exists wrist
    writs reasons thought thanking thinning noting goodbyes disappears burned burdens quitarte quitarle quitarse
    cortarte cortarle cortarse matarte matarse matare morirse morirte morire moria morira lastimarte lastimarse
    lastimarlo lastimarla lastimar lastimare lastime suicidar suicidarse suicidas suicido aguanta aguante despertara
    desaparece desaparecen desaparecio desapareciera pastilla
`);

export const mendSpelling = speller(KEYWORDS, REAL_WORDS);

/** The official text. The scores were validated with these exact words, so they are never edited. */

import { type TInstrument } from './instruments';
import official from './wording.json';
import { type TLanguage } from '../text/languages';

export interface IWording {
    /** Such as "PHQ-9". */
    code: string;
    stem: string;
    items: string[];
    /** An answer's value is its place here. */
    answers: string[];
    credit: string;
}

export function wordingOf(instrument: TInstrument, language: TLanguage): IWording {
    const { name, stem, items } = official[instrument];
    return {
        code: name,
        stem: stem[language],
        items: items.map((item) => item[language]),
        answers: official.answers.map((answer) => answer[language]),
        credit: official.credit[language],
    };
}

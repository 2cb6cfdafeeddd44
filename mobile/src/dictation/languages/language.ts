/** The words around a possible command, in lower case and without punctuation. */
export interface ISurroundings {
    /** The words before it in the same clause, nearest first. */
    earlier: readonly string[];
    /** The nearest of them, or '' at the start of a clause. */
    previous: string;
    /** The word after it in the same clause, or ''. */
    next: string;
    afterNext: string;
    isNextCapitalised: boolean;
    /** It was said by itself, between two pauses. */
    isAlone: boolean;
}

export interface ICommand {
    /** Each way to say it, in lower case. */
    phrases: readonly string[];
    marks: readonly string[];
    /** Whether the phrase may be meant as words here. When in doubt, it is. */
    isOrdinary: (around: ISurroundings) => boolean;
}

export interface IDictationLanguage {
    /** What the recogniser is asked for. */
    locale: string;
    /** Where one phrase starts with another, the longer comes first. */
    commands: readonly ICommand[];
    /** Whether a word is known not to be a name, and so takes no capital inside a sentence. */
    isCommonWord: (word: string) => boolean;
}

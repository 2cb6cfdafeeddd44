/** A phone's screen reader takes its language from the system, so there is nothing to tell it. */
export const setPageLanguage = (_language: string): void => undefined;

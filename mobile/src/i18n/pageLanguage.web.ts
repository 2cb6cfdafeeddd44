/** Screen readers choose their voice by the page's language. */
export function setPageLanguage(language: string): void {
    document.documentElement.lang = language;
}

/** The page's content security policy lets no report out, so the web build carries no Sentry. */
export function loadSentry(): Promise<undefined> {
    return Promise.resolve(undefined);
}

/** Sentry's DSN, read when the app is built. Without one, Sentry is never loaded. */
export const crashReportAddress = process.env.EXPO_PUBLIC_SENTRY_DSN?.trim() ?? '';

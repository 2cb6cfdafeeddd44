/** Sentry's DSN, read when the app is built. Without one, Sentry is left out of the build. */
export const crashReportAddress = process.env.EXPO_PUBLIC_SENTRY_DSN?.trim() ?? '';

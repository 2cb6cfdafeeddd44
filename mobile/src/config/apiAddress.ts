/** The app's one setting, read when it is built. */
export const apiAddress = process.env.EXPO_PUBLIC_API_URL ?? '';

/** Read when the app is built. */
export const apiAddress = process.env.EXPO_PUBLIC_API_URL ?? '';

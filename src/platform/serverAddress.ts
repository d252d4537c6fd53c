/** Set when the phone app is built. */
export const serverAddress = process.env.EXPO_PUBLIC_API_URL ?? '';

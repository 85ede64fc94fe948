// The server address that Sign-in starts with. A build or `npm run phone` may set it.
export const PRESET_SERVER_URL = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
export const SERVER_IS_FIXED = false;

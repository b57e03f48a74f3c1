/** Origin of the Kinbell server. `app.config.ts` checks it for release builds. */
export const API_URL = (
  process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8080'
).replace(/\/+$/, '');

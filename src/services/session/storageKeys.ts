/** In AsyncStorage. Its presence means that a session exists. */
export const USER_KEY = 'session.user';

/** In secure storage. */
export const TOKENS_KEY = 'session.tokens';

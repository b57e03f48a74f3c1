/** In UTF-16 units, as `TextInput` counts. The server counts code points, which are never more. */
export const MAX_MESSAGE_LENGTH = 160;

/** The server refuses control characters other than tabs and line breaks. */
const CONTROL_CHARACTERS = /[^\t\n\r -~\u00a0-\uffff]/g;
/** White space and the invisible marks that the server trims too. */
const PADDING =
  '[\\s\\u061c\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2066-\\u2069]+';
const SURROUNDING_PADDING = new RegExp(`^${PADDING}|${PADDING}$`, 'g');
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Cuts `text` to the limit without leaving half an emoji. */
export function limitMessageText(text: string): string {
  return text.slice(0, MAX_MESSAGE_LENGTH).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Returns the text as the server stores it, which is empty for a blank draft. */
export function normalizeMessageText(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '').replace(SURROUNDING_PADDING, '');
}

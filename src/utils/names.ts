const MAX_HEADER_NAME_LENGTH = 22;
const TITLE_OR_INITIAL = /^(dr|mr|mrs|ms|miss|mx|prof|rev|\p{L})\.?$/iu;

function splitWords(name: string): string[] {
  return name.split(/\s+/).filter(Boolean);
}

/** Returns the first word of `name`, or all of it after a title or an initial, as in "Dr. Patel". */
export function getFirstName(name: string): string {
  const words = splitWords(name);
  const [firstWord = ''] = words;
  return TITLE_OR_INITIAL.test(firstWord) ? words.join(' ') : firstWord;
}

/** Returns `name`, or only the first name when a header would cut `name` off. */
export function getHeaderName(name: string): string {
  return name.length > MAX_HEADER_NAME_LENGTH ? getFirstName(name) : name;
}

/** Returns the first character of the first and the last word of `name`, upper-cased. */
export function getInitials(name: string, maxLength: 1 | 2 = 2): string {
  const words = splitWords(name.normalize());
  const initialWords =
    words.length > 1 && maxLength === 2 ? [words[0], words.at(-1)] : [words[0]];
  // Array.from splits by code point, which keeps a surrogate pair whole.
  return initialWords
    .map(word => Array.from(word ?? '')[0])
    .join('')
    .toUpperCase();
}

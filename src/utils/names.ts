function splitWords(name: string): string[] {
  return name.split(/\s+/).filter(Boolean);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? '';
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

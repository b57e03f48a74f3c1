import type { Schemas } from '../../services/api/types';

interface FaqSection {
  title: string;
  entries: Schemas['FaqEntry'][];
}

/** Drops case, accents and punctuation, so that "wifi" finds "Wi-Fi" and "can't" finds "can’t". */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\s]/gu, '');
}

/** Returns the entries that contain every word of `query`, by section, in their given order. */
export function searchFaq(
  entries: Schemas['FaqEntry'][],
  query: string,
): FaqSection[] {
  const words = normalizeText(query).split(/\s+/);
  const matches = entries.filter(({ section, question, answer }) => {
    const text = normalizeText(`${section} ${question} ${answer}`);
    return words.every(word => text.includes(word));
  });
  return Array.from(new Set(matches.map(entry => entry.section)), title => ({
    title,
    entries: matches.filter(entry => entry.section === title),
  }));
}

/** Accents of Latin, Greek and Cyrillic, and the optional vowel marks of Hebrew and Arabic. */
const ACCENTS = /[\u0300-\u036F]|[\u0591-\u05BD]|[\u064B-\u0652]/g;

/** Letters and marks that Unicode does not decompose, as people type them on a plain keyboard. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  ς: 'σ',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** The server stores folded text, so a change here needs a migration that folds it again. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNPLAIN, (letter) => PLAIN[letter] ?? letter)
    .normalize('NFC');
}

export interface Searchable {
  title: string;
  body?: string | null;
  caption?: string | null;
}

/** An idea matches when this text contains every one of the query's `searchWords`. */
export function searchTextOf({ title, body, caption }: Searchable): string {
  return fold([title, body, caption].filter(Boolean).join('\n'));
}

export function searchWords(query: string): string[] {
  return [...new Set(fold(query).split(/\s+/).filter(Boolean))];
}

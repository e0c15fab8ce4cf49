// Letters that Unicode does not split into a base and an accent.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other scripts' marks,
// such as Devanagari vowels, are part of the spelling.
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
const MAX_WORDS = 8;

/** Drops case and accents, which SQLite can only do for ASCII. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(/[ßæœøłđıς]/g, letter => PLAIN[letter])
    .replace(/[‘’]/g, "'");
}

/** The stored column that a search looks in. The name goes first, so it also sorts the list. */
export function searchText(name: string, ...others: string[]): string {
  return fold([name, ...others].join('\n'));
}

export function searchWords(term: string): string[] {
  return fold(term).split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);
}

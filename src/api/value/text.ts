// Direction marks, joiners, soft hyphens and emoji selectors, which ride along in pasted text.
const INVISIBLE = /\p{Cf}|[\ufe00-\ufe0f]/gu;
const DIGIT = /\p{Nd}/u;

function valueOfDigit(digit: string): number {
  // Unicode keeps each script's digits in a run from 0 to 9, and some runs touch.
  const code = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) {
    before += 1;
  }
  return before % 10;
}

/** Drops what cannot be seen, and writes full-width characters and any script's digits as ASCII. */
export function plainCharacters(text: string): string {
  return text.replace(/[^ -~]+/g, run =>
    run
      .replace(INVISIBLE, '')
      .replace(/[\uff01-\uff5e]/g, wide => wide.normalize('NFKC'))
      .replace(/\p{Nd}/gu, digit => String(valueOfDigit(digit))),
  );
}

// Hangul fillers and the Braille blank are letters and signs that draw nothing.
const ALL_BLANK = /^[\s\p{Cc}\p{Cf}\u034f\u115f\u1160\u2800\u3164\ufe00-\ufe0f\uffa0]*$/u;
// Joiners are left in: Persian words and emoji are spelled with them.
const ZERO_WIDTH = /[\u00ad\u200b\u2060\ufeff]/g;

/** One line with single spaces. A name of which nothing can be seen is the empty string. */
export function tidyName(name: string): string {
  return ALL_BLANK.test(name) ? '' : name.replace(ZERO_WIDTH, '').replace(/\s+/g, ' ').trim();
}

/** Names that differ only in case, spacing or characters that cannot be seen have one key. */
export function nameKey(name: string): string {
  return tidyName(name.replace(INVISIBLE, '')).toUpperCase().toLowerCase().normalize('NFC');
}

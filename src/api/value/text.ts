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

/** Names that differ only in case have one key. */
export function nameKey(name: string): string {
  return name.toUpperCase().toLowerCase().normalize('NFC');
}

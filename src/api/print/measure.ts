// Pages are filled before any font is at hand, so these estimates err on the large side.

/** Widths in ems, above those of Helvetica, Arial and Roboto in bold. The first match counts. */
const WIDTHS: [RegExp, number][] = [
  [/[ ijlI.,:;'!|\u00a0\u202f]/, 0.34],
  [/[frt()-]/, 0.4],
  [/[mwMW@%&æœжмфшщъыюљњφψω]/, 1],
  [/[A-Z]/, 0.78],
  [/[ -~]/, 0.62],
  [/[à-ÿα-ώа-џ]/, 0.68],
  [/\p{Mn}/u, 0.1],
  [/[\u00a1-\u06ff\u0e00-\u0eff\u1e00-\u1fff]/, 1],
  [/[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/, 1.1],
];
// Emoji, and scripts with broad letters such as Tamil.
const WIDEST = 1.5;

// A line can break after a space, and on either side of a Chinese or Japanese character.
const WORDS = /[\u3000-\u9fff] *|[^ \u3000-\u9fff]+ */g;

const known = new Map<string, number>();

function emsOf(character: string): number {
  let ems = known.get(character);
  if (ems === undefined) {
    ems = WIDTHS.find(([characters]) => characters.test(character))?.[1] ?? WIDEST;
    known.set(character, ems);
  }
  return ems;
}

export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const character of text) {
    ems += emsOf(character);
  }
  return ems * fontSize;
}

/** The most lines that one paragraph can take in a column. An empty one takes a line too. */
export function countLines(text: string, fontSize: number, column: number): number {
  let lines = 1;
  let used = 0;
  for (const word of text.match(WORDS) ?? []) {
    const width = textWidth(word, fontSize);
    if (used > 0 && used + width > column) {
      lines += 1;
      used = 0;
    }
    used += width;
    if (width > column) {
      // Where such a word breaks is unknown, but any two lines of it hold more than one column.
      lines += 2 * Math.floor(width / column);
      used = column;
    }
  }
  return lines;
}

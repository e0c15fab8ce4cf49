// A formula's first character, full-width too, or an apostrophe, which would pass for a guard.
const FORMULA = /^(?:[\t\r\n']|\s*[=+\-@＝＋－＠])/;
// A real code such as 12E5 must not pass for a barcode that a spreadsheet has rounded.
const EXPONENT = /^\d+(?:[.,]\d+)?e[+-]?\d+$/i;

const needsGuard = (text: string) => FORMULA.test(text) || EXPONENT.test(text);

/** Puts an apostrophe before text that a spreadsheet would otherwise evaluate. */
export function guard(text: string): string {
  return needsGuard(text) ? `'${text}` : text;
}

/** Undoes `guard`. Any other leading apostrophe, as in 'Tis the Season, is part of the text. */
export function unguard(cell: string): string {
  return cell.startsWith("'") && needsGuard(cell.slice(1)) ? cell.slice(1) : cell;
}

/**
 * A spreadsheet drops a number's leading zeros and rounds a long one, but shows `="0123"` as it is.
 * Only digits go in the formula, so it can run nothing.
 */
export function guardCode(code: string): string {
  return /^(?:0\d+|\d{12,255})$/.test(code) ? `="${code}"` : guard(code);
}

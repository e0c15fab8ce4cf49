import { plainCharacters } from './text';
import { COST_DECIMALS, type UnitCost } from './units';

/** The marks that a locale writes numbers with. */
export interface Marks {
  decimal: string;
  group: string;
}

export interface Decimal {
  negative: boolean;
  whole: string;
  /** Without trailing zeros. */
  fraction: string;
  /** As in `1,250`: only the locale could say whether the mark groups digits. */
  ambiguous: boolean;
}

const MAX_LENGTH = 40;
// At either end only: 5$50 is not 550. Nor is 50¢ fifty dollars.
const CURRENCY_SIGN = /(?![¢￠])(?:(?<=^[\s−-]*)\p{Sc}|\p{Sc}(?=\s*$))/u;
// The two-digit groups are India's: 12,34,567.
const GROUPED = /^[1-9]\d{0,2}([ .,])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

/** Reads a number as people write it, with either decimal mark and any grouping. */
export function readDecimal(text: string, marks: Marks): Decimal | null {
  if (text.length > MAX_LENGTH) {
    return null;
  }
  const match = /^([-−+]?) ?([\d .,\u066b]*)$/.exec(
    plainCharacters(text)
      .replace(CURRENCY_SIGN, '')
      .trim()
      .replace(/(\d)[\s'’\u066c](?=\d)/g, '$1 '),
  );
  if (!match || !/\d/.test(match[2])) {
    return null;
  }
  const [, sign, body] = match;
  const ambiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(body);
  // Arabic's own grouping mark is written as a comma on a Latin keypad.
  const group = marks.group === '\u066c' ? ',' : marks.group;
  const allGroups = ambiguous ? body.includes(group) : GROUPED.test(body);
  const at = allGroups ? -1 : body.search(/[.,\u066b]\d*$/);
  const whole = at < 0 ? body : body.slice(0, at);
  if (!/^\d*$/.test(whole) && !(GROUPED.test(whole) && (at < 0 || !whole.includes(body[at])))) {
    return null;
  }
  return {
    negative: sign === '-' || sign === '−',
    whole: whole.replace(/\D/g, ''),
    fraction: at < 0 ? '' : body.slice(at + 1).replace(/0+$/, ''),
    ambiguous,
  };
}

/** The number in units of 10^-decimals, or null if that would drop a digit. */
export function toUnits({ negative, whole, fraction }: Decimal, decimals: number): number | null {
  if (fraction.length > decimals) {
    return null;
  }
  const units = Number(whole + fraction.padEnd(decimals, '0'));
  return negative && units > 0 ? -units : units;
}

/** Writes whole units as a plain decimal, with no grouping: 1250 at two decimals is `12.50`. */
export function writeUnits(
  units: number,
  decimals: number,
  { mark = '.', trim = false }: { mark?: string; trim?: boolean } = {},
): string {
  const digits = String(Math.abs(units)).padStart(decimals + 1, '0');
  const at = digits.length - decimals;
  const fraction = trim ? digits.slice(at).replace(/0+$/, '') : digits.slice(at);
  return (units < 0 ? '-' : '') + digits.slice(0, at) + (fraction && mark + fraction);
}

/** A unit cost with its currency's decimals, and as few more as it needs. */
export function writeCost(cost: UnitCost, decimals: number, mark = '.'): string {
  const [whole, fraction = ''] = writeUnits(cost, decimals + COST_DECIMALS, { trim: true }).split(
    '.',
  );
  const shown = fraction.padEnd(decimals, '0');
  return whole + (shown && mark + shown);
}

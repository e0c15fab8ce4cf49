import { plainCharacters } from '../value/text';
import { HUNDRED_PERCENT, RATE_DECIMALS, type Rate } from '../value/units';
import type { Entry, Layout } from './entry';
import { readNumber, roundToUnits } from './numbers';
import { quote } from './row';
import { readFlag } from './text';

const TAX_WORD = /^(sales )?(tax|vat|gst|hst|pst|qst|iva|tva|mwst|impuesto|imposto|steuer|налог)/i;
/** No shop has more rates than this, so a column that does holds amounts of tax. */
const MOST_RATES = 8;

/** Reads 20, 20% or 5,5 %. With `fractions`, a bare 0.2 is 20%, as a workbook holds it. */
function readRate(text: string, fractions = false): Rate | null {
  const bare = plainCharacters(text).replace(/\s*%$/, '');
  // A rate is under a thousand, so any mark in it is a decimal mark.
  const number = readNumber(bare, 'quantity', bare.includes(',') ? ',' : '.');
  const places = RATE_DECIMALS + (fractions && bare === text ? 2 : 0);
  const rate = number && !number.sign ? roundToUnits(number.decimal, places) : -1;
  return rate >= 0 && rate <= HUNDRED_PERCENT ? rate : null;
}

/** The rate of a yes-or-no column such as "Tax - City (8%)". An app may write it in any language. */
export function rateInHeading(heading: string, fromApp: boolean): Rate | null {
  const rate = /\(([\d.,]+ ?%)\)\s*$/.exec(plainCharacters(heading.slice(-20)))?.[1];
  return rate && (fromApp || TAX_WORD.test(heading.trim())) ? readRate(rate) : null;
}

export type TaxColumn = 'percentages' | 'fractions' | 'amounts';

/** What the bare numbers of a tax column are, given its different cells. */
export function judgeTaxColumn(texts: ReadonlySet<string>): TaxColumn {
  const bare = [...texts].flatMap(text => (text.endsWith('%') ? [] : readRate(text) || []));
  if (new Set(bare).size > MOST_RATES) {
    return 'amounts';
  }
  return bare.length > 0 && bare.every(rate => rate < HUNDRED_PERCENT / 200)
    ? 'fractions'
    : 'percentages';
}

/** A row's rate, if it gives one. A plain yes leaves it to the business's rate. */
export function readTax(
  entry: Entry,
  { mapping, headings }: Layout,
  column: TaxColumn,
): { rate?: Rate; problem?: string } {
  const text = entry.text('taxRate');
  const typed = entry.mend?.cells?.taxRate !== undefined;
  const taxes = (typed ? [] : mapping.taxRate).map(at => ({
    rate: rateInHeading(headings[at] ?? '', true),
    applies: readFlag(entry.cells[at]?.trim() || 'no'),
  }));
  if (taxes.some(tax => tax.rate !== null)) {
    const rates = taxes.flatMap(tax => (tax.applies ? (tax.rate ?? 0) : []));
    const rate = rates.reduce((total, one) => total + one, 0);
    if (taxes.some(tax => tax.applies === undefined) || rate > HUNDRED_PERCENT) {
      return { problem: 'Its tax columns do not say yes or no to a rate, so they are not used.' };
    }
    const several = `It has ${rates.length} taxes, which are added up into one rate.`;
    return { rate, problem: rates.length > 1 ? several : undefined };
  }
  const rate = readRate(text, column === 'fractions' && !typed) ?? readFlag(text);
  if (rate === undefined) {
    return { problem: `Tax rate ${quote(text)} is not a percentage, so it is not used.` };
  }
  return rate === true ? {} : { rate: rate || 0 };
}

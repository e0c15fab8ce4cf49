import { fold } from '../value/search';
import { COMMON_HEADINGS, FIELDS, type Field } from './headings';
import { splitHeading } from './money';
import { SOURCES, TYPED_SHEET, type Source } from './sources';

/** The columns that each field is read from, counted from 0. */
export type Mapping = Record<Field, readonly number[]>;

export interface Match {
  source: Source;
  mapping: Mapping;
  /** Unused columns that could as well have been taken, such as another location's stock. */
  rivals: Partial<Mapping>;
}

const MAX_HEADING = 120;
/** A variant is all its options, and a barcode is whichever kind the row has. */
const SEVERAL: readonly Field[] = ['variant', 'barcode'];

const keyOf = (text: string) => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

/** A heading without its store, currency or remark. "(cents)" stays, as it changes the figures. */
function headingKey(heading: string): string {
  const { label } = splitHeading(heading.slice(0, MAX_HEADING));
  return keyOf(label.replace(/\[.*\]|\((?!.*(cents|pence)).*\)/gi, ''));
}

const patterns = new Map<string, { key: string; open: boolean }[]>();

function patternsOf(list: string) {
  const known =
    patterns.get(list) ??
    list
      .split(',')
      .filter(Boolean)
      .map(text => ({ key: keyOf(text), open: text.endsWith('*') }));
  patterns.set(list, known);
  return known;
}

/** Finds each field's column by its heading. */
export function matchColumns(headings: readonly string[]): Match {
  const columns = headings
    .map((heading, index) => ({ key: headingKey(heading), index }))
    .filter(column => column.key);
  const find = (list: string) =>
    patternsOf(list).map(({ key, open }) =>
      columns.filter(c => (open ? c.key.startsWith(key) : c.key === key)).map(c => c.index),
    );
  const source =
    SOURCES.find(({ signs }) => signs.some(sign => find(sign).every(found => found.length > 0))) ??
    TYPED_SHEET;

  const taken = new Set<number>();
  const mapping = {} as Mapping;
  const rivals: Partial<Mapping> = {};
  for (const field of FIELDS) {
    const found = find(source.headings[field] ?? COMMON_HEADINGS[field] ?? '')
      .flat()
      .filter(index => !taken.has(index));
    mapping[field] = SEVERAL.includes(field) ? found : found.slice(0, 1);
    mapping[field].forEach(index => taken.add(index));
    if (['quantity', 'unitCost', 'salePrice'].includes(field) && found.length > 1) {
      rivals[field] = found.slice(1);
    }
  }
  return { source, mapping, rivals };
}

/** A column's name for the owner: its heading, or its letter as a spreadsheet shows it. */
export function columnName(headings: readonly string[], index: number): string {
  const letters = (n: number): string =>
    n < 0 ? '' : letters(Math.floor(n / 26) - 1) + String.fromCharCode(65 + (n % 26));
  return headings[index]?.trim().slice(0, MAX_HEADING) || `Column ${letters(index)}`;
}

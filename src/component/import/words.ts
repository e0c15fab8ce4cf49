import { columnName } from '../../api/import/columns';
import { FIELDS, type Field, type Values } from '../../api/import/fields';
import type { KindName } from '../../api/import/kinds';
import type { Counts, ImportPlan } from '../../api/import/plan';
import type { Reading } from '../../api/import/readRows';
import type { Format } from '../../api/value/format';

interface Words {
  title: string;
  /** What a row is, and what it may match in the books. */
  row: string;
  record: string;
  verb: string;
  welcome: string;
  promise: string;
  hints: readonly (readonly [title: string, text: string])[];
}

export const WORDS: Record<KindName, Words> = {
  items: {
    title: 'Import items',
    row: 'item',
    record: 'item',
    verb: 'Import',
    welcome: 'Bring your items in',
    promise: 'You see every row first, and nothing changes until you import.',
    hints: [
      [
        'From a spreadsheet',
        'An .xlsx or CSV file, with headings such as Name, Quantity, Cost and Price.',
      ],
      [
        'From another app',
        'Export your items from Square, Shopify, Loyverse, WooCommerce, Zoho or Etsy.',
      ],
    ],
  },
  delivery: {
    title: 'Import a delivery',
    row: 'line',
    record: 'item',
    verb: 'Add',
    welcome: "Use your supplier's sheet",
    promise: 'Its lines go into the delivery. Stock changes only when you save that.',
    hints: [
      [
        'What it needs',
        'An .xlsx or CSV file with a quantity, and a name, SKU or barcode. A cost or line total is read too.',
      ],
    ],
  },
  customers: {
    title: 'Import customers',
    row: 'customer',
    record: 'customer',
    verb: 'Import',
    welcome: 'Bring your customers in',
    promise: 'You see every row first, and nothing changes until you import.',
    hints: [
      ['From a spreadsheet', 'An .xlsx or CSV file, with headings such as Name, Phone and Email.'],
      [
        'With what they owe',
        'A Balance column becomes their opening balance, which is not revenue. Credit has a minus sign.',
      ],
    ],
  },
};

/** A count, its words, and their plural if it differs. */
type Part = readonly [count: number, one: string, many?: string];

function list(parts: readonly Part[], format: Format): string[] {
  return parts
    .filter(([count]) => count > 0)
    .map(([count, one, many = one]) => format.count(count, one, many));
}

export function planText({ counts, toCheck }: ImportPlan, kind: KindName, format: Format): string {
  const parts: Part[] = [
    [counts.receive, 'matched'],
    kind === 'delivery' ? [counts.add, 'new item', 'new items'] : [counts.add, 'new'],
    [counts.update, 'to update'],
    [counts.unchanged, 'unchanged'],
    [counts.skip, 'skipped'],
    [counts.overLimit, 'over the free limit'],
    [counts.leftOut, 'left out'],
    [toCheck.length, 'to check'],
  ];
  return list(parts, format).join(' · ') || 'Nothing to import yet';
}

export function doneText(counts: Counts, kind: KindName, format: Format): string {
  const { row } = WORDS[kind];
  const parts: Part[] = [
    [counts.add + counts.receive, `${row} added`, `${row}s added`],
    [counts.update, `${row} updated`, `${row}s updated`],
    [counts.overLimit + counts.leftOut, 'row left out', 'rows left out'],
  ];
  return list(parts, format).join(', ') || 'Nothing needed changing';
}

/** The columns that a field is read from. Empty if there is none. */
export function columnsText({ headings, mapping }: Reading, field: Field): string {
  return mapping[field].map(column => columnName(headings, column)).join(', ');
}

/** The fields that the owner has a say in. */
export const shownFields = ({ kind }: Reading): Field[] =>
  kind.fields.filter(field => !FIELDS[field].hidden);

/** Those that the file has, or that it ought to. */
export const fieldsInUse = (reading: Reading): Field[] =>
  shownFields(reading).filter(f => reading.kind.main.includes(f) || reading.mapping[f].length > 0);

const LONGEST_VALUE = 60;

export function valueText(values: Values, field: keyof Values, format: Format): string {
  const value = values[field];
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  if (typeof value === 'number') {
    const { type } = FIELDS[field];
    const isFigure = type === 'money' || type === 'cost' || type === 'rate' || type === 'quantity';
    return isFigure ? format[type](value) : String(value);
  }
  const text = value?.replace(/\s+/g, ' ') || (field === 'taxRate' ? 'Usual rate' : 'None');
  return text.length > LONGEST_VALUE ? `${text.slice(0, LONGEST_VALUE)}…` : text;
}

/** What tells one item or customer from another. */
export function factsOf(values: Values, format: Format): string[] {
  const { tracked, quantity, unit, taxRate } = values;
  return [
    values.archived && 'Archived',
    tracked === false && 'Not tracked',
    tracked && `${format.quantity(quantity ?? 0, unit)} in stock`,
    values.sku,
    values.barcode,
    values.category,
    typeof taxRate === 'number' && `Tax ${format.rate(taxRate)}`,
    values.phone,
    values.email,
    values.address?.split('\n')[0],
  ].flatMap(fact => fact || []);
}

/** The figures at the end of an item's or customer's row. */
export function figuresOf(
  { salePrice = 0, openPrice, unitCost, openingBalance }: Values,
  kind: KindName,
  format: Format,
): { value?: string; valueDetail?: string } {
  if (kind === 'customers') {
    const valueDetail = (openingBalance ?? 0) < 0 ? 'Opening credit' : 'Opening debt';
    return openingBalance ? { value: format.money(Math.abs(openingBalance)), valueDetail } : {};
  }
  return {
    value: openPrice ? 'Any price' : format.money(salePrice),
    valueDetail: typeof unitCost === 'number' ? `Cost ${format.cost(unitCost, 'list')}` : 'No cost',
  };
}

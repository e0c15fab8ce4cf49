import { variantName } from '../item/variants';
import { writeUnits } from '../value/decimal';
import { MAX_NAME } from '../value/rules';
import { tidyName } from '../value/text';
import { COST_DECIMALS, QUANTITY_DECIMALS } from '../value/units';
import type { Entry, Layout } from './entry';
import { FIELDS, isAmount, isNumberField, type Field, type NumberField } from './fields';
import type { ColumnMarks } from './marks';
import { readNumber, roundToUnits } from './numbers';
import { isTracked, quote, type ImportRow, type Problem } from './row';
import { readTax, type TaxColumn } from './tax';
import * as text from './text';

/** What holds for every row of a file. */
export interface Conventions extends Layout {
  marks: ColumnMarks;
  taxColumn: TaxColumn;
  /** The shop's currency has this many. */
  decimals: number;
  /** Told each currency code or sign in a row. Returns a problem if it is not the shop's. */
  checkCurrency: (sign: string) => Problem | undefined;
}

interface Draft {
  file: Conventions;
  entry: Entry;
  row: ImportRow;
}

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const NO_SET_PRICE = /^(variable|variabel|open)$/i;
/** A later variant leaves these to its product's first row. */
const SHARED: readonly Field[] = ['category', 'supplier', 'archived', 'taxRate'];
const INSTEAD: Partial<Record<Field, string>> = {
  quantity: 'it is set to 0',
  salePrice: 'it is set to 0',
  unitCost: 'the cost is missing',
};
const NO_PRICE = { message: 'There is no sale price, so it is set to 0.', onUpdate: null };
const NO_COST = { message: 'There is no cost. It is missing until you give one.', onUpdate: null };
const NO_PRICES: Problem = { ...NO_PRICE, general: true };
const NO_COSTS: Problem = { ...NO_COST, general: true };

const note = ({ row }: Draft, message: string) => row.problems.push({ message });

function reject({ row, entry }: Draft, field: Field, why: string): void {
  const start = `${FIELDS[field].label} ${quote(entry.text(field))} ${why}`;
  const unused = `${start}, so it is not used.`;
  row.problems.push({
    message: INSTEAD[field] ? `${start}, so ${INSTEAD[field]}.` : unused,
    onUpdate: unused,
  });
}

/** Keeps a value if the books' own rule for that field allows it. */
function give(draft: Draft, field: Field, value: string | number | boolean): boolean {
  const { error, data = value } = FIELDS[field].rule?.safeParse(value) ?? {};
  if (error) {
    reject(draft, field, `is not allowed (${error.issues[0].message.toLowerCase()})`);
  } else {
    Object.assign(draft.row.given, { [field]: data });
  }
  return !error;
}

function checkCurrency({ row, file }: Draft, sign: string): void {
  const problem = sign && file.checkCurrency(sign);
  if (problem && !row.problems.includes(problem)) {
    row.problems.push(problem);
  }
}

function readCode(draft: Draft, field: Field, cell: string): void {
  const code = text.plainCode(cell);
  const mended = field === 'barcode' && !draft.file.source.own ? text.mendBarcode(code) : code;
  if (text.isShortened(cell)) {
    reject(draft, field, 'was shortened by a spreadsheet');
  } else if (code && give(draft, field, mended) && mended !== code) {
    note(draft, `Barcode ${quote(code)} is read as ${mended}.`);
  }
}

/** Several cells are the stock of several locations, and are added up. */
function readFigure(draft: Draft, field: NumberField): unknown {
  const { file, entry, row } = draft;
  const { label, type } = FIELDS[field];
  const finer = type === 'cost' ? COST_DECIMALS : 0;
  const decimals = isAmount(field) ? file.decimals + finer : QUANTITY_DECIMALS;
  const roundings: string[] = [];
  let total = 0;
  for (const cell of entry.texts(field)) {
    const number = readNumber(cell, field, file.marks[field] ?? '.');
    if (!number && field === 'salePrice' && NO_SET_PRICE.test(cell)) {
      row.given.openPrice = true;
      const message = 'It has no set price, so the till will ask for one.';
      return row.problems.push({ message, onUpdate: null });
    }
    if (!number) {
      return reject(draft, field, 'is not a number');
    }
    if (number.decimal.ambiguous && !file.marks[field]) {
      return note(draft, `${label} ${quote(cell)} can be read two ways.`);
    }
    const units = roundToUnits(number.decimal, decimals);
    total += units;
    if (number.decimal.fraction.length > decimals) {
      const rounded = writeUnits(units, decimals, { mark: number.proves ?? file.marks[field] });
      roundings.push(`${label} ${quote(cell)} is rounded to ${rounded}.`);
    }
    if (isAmount(field)) {
      checkCurrency(draft, number.sign);
    } else if (number.sign && field === 'quantity') {
      row.given.unit ??= number.sign;
    }
  }
  if (
    field === 'unitCost' &&
    total === 0 &&
    file.source.zeroIsNoCost &&
    !entry.mend?.cells?.unitCost
  ) {
    return row.problems.push(NO_COSTS);
  }
  return give(draft, field, total) && roundings.forEach(message => note(draft, message));
}

function readCell(draft: Draft, field: Field, cell: string): void {
  const { file, entry } = draft;
  const { type } = FIELDS[field];
  if (isNumberField(field)) {
    readFigure(draft, field);
  } else if (type === 'code') {
    readCode(draft, field, cell);
  } else if (type === 'flag') {
    const said =
      (field === 'tracked' ? file.source.tracked?.test(cell) : undefined) ?? text.readFlag(cell);
    said === undefined ? reject(draft, field, 'is not yes or no') : give(draft, field, said);
  } else if (type === 'rate') {
    const { rate, problem } = readTax(entry, file, file.taxColumn);
    rate !== undefined && give(draft, field, rate);
    problem && note(draft, problem);
  } else if (type === 'text') {
    const path = field === 'category' && file.source.categoryPaths;
    give(draft, field, text.plainText(path ? text.firstLeaf(cell) : cell));
  }
}

/** A variant is an item of its product, called `Name (Variant)`. Our own export has the whole name. */
function readName({ row, file: { source }, entry }: Draft, typed: string): void {
  const tidy = source.own ? String : tidyName;
  const base = tidy(typed);
  const variant = entry
    .texts('variant')
    .map(option => tidy(text.plainText(option)))
    .filter(option => option && option.toLowerCase() !== source.noVariant)
    .join(' / ');
  const suffix = variant && base && !source.own ? variantName('', variant) : '';
  row.given.name = text.fitName(base, suffix);
  if (variant) {
    row.given.variant = text.cut(variant, MAX_NAME);
  }
  if (suffix) {
    row.given.product = text.cut(base, MAX_NAME);
  }
  if (row.given.name !== base + suffix) {
    row.wholeName = base + suffix;
    row.problems.push({
      message: `The name is cut to ${MAX_NAME} characters. The whole of it goes into the notes.`,
    });
  }
}

function readNotes(draft: Draft): void {
  const typed = text.plainText(draft.entry.text('notes'));
  const whole = text.withWholeName(typed, draft.row.wholeName);
  const notes = text.fitNotes(whole);
  if (notes !== whole) {
    note(draft, 'The notes are cut to 2,000 characters.');
  }
  if (typed) {
    draft.row.given.notes = notes;
  }
}

/** What only a catalogue has to say: whether stock is counted, and what it lacks. */
function checkItem(draft: Draft): void {
  const { file, entry, row } = draft;
  const blank = file.source.blankIfUntracked;
  if (blank && file.mapping[blank].length > 0 && !entry.text(blank)) {
    row.uncounted = true;
  }
  if (!entry.text('salePrice')) {
    row.problems.push(file.mapping.salePrice.length > 0 ? NO_PRICE : NO_PRICES);
  }
  if (!entry.text('unitCost')) {
    const notable = file.mapping.unitCost.length > 0 && isTracked(row) && !file.source.own;
    row.problems.push(notable ? NO_COST : NO_COSTS);
  }
  if (!isTracked(row)) {
    if (row.given.quantity) {
      const quantity = quote(entry.text('quantity'));
      note(draft, `Its stock is not tracked, so quantity ${quantity} is not used.`);
    }
    if (row.given.quantity !== undefined) {
      delete row.given.quantity;
    }
  } else if ((row.given.quantity ?? 0) < 0) {
    note(draft, 'Its stock is negative. That is kept, as after an oversell.');
  }
  if (/^-?\d{1,9}$/.test(entry.text('variantOrder'))) {
    row.given.variantOrder = Number(entry.text('variantOrder'));
  }
}

/** Reads the row of something called `base`, before any variant. `first` is its product's row. */
export function readRow(entry: Entry, base: string, file: Conventions, first?: Entry): ImportRow {
  const row: ImportRow = { row: entry.row, given: { name: '' }, problems: [] };
  const draft = { file, entry, row };
  readName(draft, base);
  for (const field of file.kind.fields) {
    const cell = FIELDS[field].type && entry.text(field);
    if (cell) {
      readCell(draft, field, cell);
    } else if (first && SHARED.includes(field) && first.text(field)) {
      readCell({ ...draft, entry: first }, field, first.text(field));
    }
  }
  if (file.kind.name === 'items') {
    checkItem(draft);
  }
  readNotes(draft);
  checkCurrency(draft, entry.text('currency'));
  if (UUID.test(entry.text('id'))) {
    row.uuid = entry.text('id').toLowerCase();
  }
  return row;
}

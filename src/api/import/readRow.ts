import { DEFAULT_FIELDS as DEFAULTS, itemSchema } from '../item/item';
import { writeUnits } from '../value/decimal';
import { MAX_NAME } from '../value/rules';
import { COST_DECIMALS, QUANTITY_DECIMALS } from '../value/units';
import type { Mapping } from './columns';
import { FIELD_LABELS, type Field } from './headings';
import type { ColumnMarks } from './marks';
import { isAmount, NUMBER_FIELDS, readNumber, roundToUnits, type NumberField } from './numbers';
import { leaveOut, quote, stockValueProblem, type ImportRow } from './row';
import { cellOf, type Line } from './sheet';
import { OWN_EXPORT, type Source } from './sources';
import * as text from './text';

/** What holds for every row of a file. */
export interface Layout {
  source: Source;
  mapping: Mapping;
  marks: ColumnMarks;
  currency: string;
  decimals: number;
  isForeign: (sign: string) => boolean;
}

interface Draft {
  layout: Layout;
  row: ImportRow;
  cell: (field: Field) => string;
  /** Currency codes and signs seen in the row. */
  signs: string[];
}

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
function reject({ row, cell }: Draft, field: keyof typeof DEFAULTS & Field, why: string): void {
  const start = `${FIELD_LABELS[field]} ${quote(cell(field))} ${why}`;
  const result = typeof DEFAULTS[field] === 'number' ? 'it is set to 0' : 'it is not used';
  row.problems.push({
    message: `${start}, so ${result}.`,
    onUpdate: `${start}, so it is not used.`,
  });
}

/** Keeps a value if the item's own rule for that field allows it. */
function give(draft: Draft, field: keyof typeof DEFAULTS & Field, value: string | number): boolean {
  const { error } = itemSchema.shape[field].safeParse(value);
  if (error) {
    reject(draft, field, `is not allowed (${error.issues[0].message.toLowerCase()})`);
  } else {
    Object.assign(draft.row.given, { [field]: value });
  }
  return !error;
}

function readCode(draft: Draft, field: 'sku' | 'barcode'): void {
  const cell = draft.cell(field);
  const code = text.plainCode(cell);
  const mendable = field === 'barcode' && draft.layout.source !== OWN_EXPORT;
  const mended = mendable ? text.mendBarcode(code) : code;
  if (text.isShortened(cell)) {
    reject(draft, field, 'was shortened by a spreadsheet');
  } else if (code && give(draft, field, mended) && mended !== code) {
    draft.row.problems.push({ message: `Barcode ${quote(code)} is read as ${mended}.` });
  }
}

function readFigure(draft: Draft, field: NumberField): void {
  const { layout, row } = draft;
  const cell = draft.cell(field);
  const label = FIELD_LABELS[field];
  if (!cell) {
    if (field === 'salePrice') {
      row.problems.push({ message: 'There is no sale price, so it is set to 0.', onUpdate: null });
    }
    return;
  }
  const number = readNumber(cell, field, layout.marks[field] ?? '.');
  if (!number) {
    return reject(draft, field, 'is not a number');
  }
  if (number.decimal.ambiguous && !layout.marks[field]) {
    row.problems.push({ message: `${label} ${quote(cell)} can be read two ways.` });
    return;
  }
  const finer = field === 'unitCost' ? COST_DECIMALS : 0;
  const decimals = isAmount(field) ? layout.decimals + finer : QUANTITY_DECIMALS;
  const units = roundToUnits(number.decimal, decimals);
  if (!give(draft, field, units)) {
    return;
  }
  if (number.decimal.fraction.length > decimals) {
    const rounded = writeUnits(units, decimals, { mark: number.proves ?? layout.marks[field] });
    row.problems.push({ message: `${label} ${quote(cell)} is rounded to ${rounded}.` });
  }
  if (isAmount(field)) {
    draft.signs.push(number.sign);
  } else if (number.sign && field === 'quantity') {
    row.given.unit ??= number.sign;
  }
}

/** Returns whether a new item would be tracked. */
function readTracked(draft: Draft): boolean {
  const { source, mapping } = draft.layout;
  const { given, problems } = draft.row;
  const cell = draft.cell('tracked');
  const said = cell ? (source.tracked?.test(cell) ?? text.readFlag(cell)) : undefined;
  if (said !== undefined) {
    given.tracked = said;
  } else if (cell) {
    reject(draft, 'tracked', 'is not yes or no');
  }
  const blank = source.blankIfUntracked;
  const tracked = said ?? !(blank && mapping[blank].length > 0 && !draft.cell(blank));
  if (!tracked) {
    if (given.quantity) {
      const quantity = quote(draft.cell('quantity'));
      problems.push({ message: `Its stock is not tracked, so quantity ${quantity} is not used.` });
    }
    delete given.quantity;
  } else if ((given.quantity ?? 0) < 0) {
    problems.push({ message: 'Its stock is negative. That is kept, as after an oversell.' });
  }
  return tracked;
}

function readName({ row, layout }: Draft, line: Line, base: string): string {
  const variant = layout.mapping.variant
    .map(column => text.plainText(cellOf(line, [column])))
    .filter(option => option && option.toLowerCase() !== layout.source.noVariant)
    .join(' / ');
  const suffix = variant && ` (${variant})`;
  const name = text.fitName(base, suffix);
  if (name !== base + suffix) {
    row.wholeName = base + suffix;
    row.problems.push({
      message: `The name is cut to ${MAX_NAME} characters. The whole of it goes into the notes.`,
    });
  }
  return name;
}

/** Returns the notes of a new item. */
function readNotes({ row, cell }: Draft): string {
  const typed = text.plainText(cell('notes'));
  const whole = text.withWholeName(typed, row.wholeName);
  const notes = text.fitNotes(whole);
  if (notes !== whole) {
    row.problems.push({ message: 'The notes are cut to 2,000 characters.' });
  }
  if (typed) {
    row.given.notes = notes;
  }
  return notes;
}

/** Reads the row of an item that is called `base`, before any variant. */
export function readRow(line: Line, base: string, layout: Layout): ImportRow {
  const cell = (field: Field) => cellOf(line, layout.mapping[field]);
  const row: ImportRow = { row: line.row, item: null, given: {}, archived: false, problems: [] };
  const draft: Draft = { layout, row, cell, signs: [cell('currency')] };

  const name = (row.given.name = readName(draft, line, base));
  readCode(draft, 'sku');
  readCode(draft, 'barcode');
  if (cell('unit')) {
    give(draft, 'unit', text.plainText(cell('unit')));
  }
  NUMBER_FIELDS.forEach(field => readFigure(draft, field));
  const tracked = readTracked(draft);
  const notes = readNotes(draft);
  row.uuid = UUID.test(cell('id')) ? cell('id').toLowerCase() : undefined;

  const foreign = draft.signs.find(sign => sign && layout.isForeign(sign));
  if (foreign) {
    row.problems.push({ message: foreignMessage(foreign, layout.currency) });
  }
  row.item = { ...DEFAULTS, ...row.given, name, tracked, notes };
  const refused = stockValueProblem(row.item);
  return refused ? leaveOut(row, refused) : row;
}

export function foreignMessage(sign: string, currency: string): string {
  return `The currency is ${sign}, but yours is ${currency}. Amounts are not converted.`;
}

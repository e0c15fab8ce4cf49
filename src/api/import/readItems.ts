import { currencyDecimals } from '../value/currency';
import { stage, type Job } from '../job';
import { columnName, matchColumns, type Mapping, type Match } from './columns';
import { FIELD_LABELS, FIELDS, type Field, type ShownField } from './headings';
import { settleMarks, type ColumnMarks, type NumberQuestion } from './marks';
import { foreignTo, splitHeading } from './money';
import { NUMBER_FIELDS } from './numbers';
import { inTurn } from './pace';
import { foreignMessage, readRow, type Layout } from './readRow';
import { repeatChecker } from './repeats';
import { leaveOut, quote, type ImportRow } from './row';
import { cellOf, filledCount, type Line, type Sheet } from './sheet';
import { OWN_EXPORT, type Source } from './sources';
import { cut, plainText, readFlag } from './text';

/** Where the owner has overruled the reader, or answered it. */
export interface Corrections {
  columns?: Partial<Mapping>;
  marks?: ColumnMarks;
  /** The file starts with its first item. */
  noHeadings?: boolean;
}

/** Reads a field from this column, or from none. A column serves one field, so another gives it up. */
export function assignColumn(
  corrections: Corrections,
  mapping: Mapping,
  field: ShownField,
  column: number | null,
): Corrections {
  const columns = { ...corrections.columns };
  for (const other of FIELDS.filter(f => mapping[f].some(index => index === column))) {
    columns[other] = mapping[other].filter(index => index !== column);
  }
  columns[field] = column === null ? [] : [column];
  // The answers were about the columns as they were.
  return { ...corrections, columns, marks: {} };
}

export interface RowNote {
  row: number;
  message: string;
}

export interface ItemFile {
  source: Source;
  headings: string[];
  /** An early value from each column, to know it by. */
  examples: string[];
  mapping: Mapping;
  rows: ImportRow[];
  /** Problems with the file as a whole. */
  remarks: RowNote[];
  questions: NumberQuestion[];
  /** Why nothing may be imported yet, and what the owner must settle. */
  hold: { needs: 'encoding' | 'columns' | 'answer' | 'items'; message: string } | null;
}

const EXAMPLE_ROWS = 20;
const GARBLED = '\ufffd';
const TOTAL = /^(grand |sub-?)?totals?:?$/i;
/** A line that someone drew across the page. */
const RULE = /^[-=_*`~#]{3,}$/;
const ITEM_CELLS: readonly Field[] = ['variant', 'sku', 'barcode', ...NUMBER_FIELDS];

function remarksOn(sheet: Sheet, headings: string[], rivals: Match['rivals'], layout: Layout) {
  const { mapping } = layout;
  const name = (column: number) => quote(columnName(headings, column));
  const messages = (Object.keys(rivals) as ShownField[]).map(
    field =>
      `${FIELD_LABELS[field]} is read from ${name(mapping[field][0])}, ` +
      `not from ${rivals[field]?.slice(0, 3).map(name).join(' or ')}.`,
  );
  const foreign = [...mapping.salePrice, ...mapping.unitCost]
    .map(column => splitHeading(columnName(headings, column)).sign)
    .find(layout.isForeign);
  if (foreign) {
    messages.push(foreignMessage(foreign, layout.currency));
  }
  const { row } = sheet.lines[sheet.headingAt];
  const above = sheet.lines
    .slice(0, sheet.headingAt)
    .filter(line => filledCount(line.cells) > 2)
    .map(line => ({ row: line.row, message: 'It is above the headings, so it is left out.' }));
  return [...above, ...messages.map(message => ({ row, message }))];
}

/** Makes a reader for the lines of one file, in order. It gives null for a line that is no item. */
function lineReader(layout: Layout, headings: string[], lines: readonly Line[]) {
  const { mapping, source } = layout;
  const last = lines.at(-1);
  const isWide = (line: Line) => line.cells.length > headings.length;
  const wideIsUsual = lines.filter(isWide).length * 2 > lines.length;
  const products = new Map<string, Line>();
  let previous: Line | undefined;

  return (line: Line): ImportRow | null => {
    const cell = (field: Field) => cellOf(line, mapping[field]);
    const typed = plainText(cell('name'));
    const product = cell('product');
    if (typed) {
      products.set(product, (previous = line));
    }
    const isItem = typed !== '' || ITEM_CELLS.some(cell);
    const repeatsHeadings =
      headings.length > 1 && headings.every((h, i) => h === cellOf(line, [i]));
    const isParent = source.parent?.test(cell('kind'));
    // An extra image or component has a row of its own, and so does a parent.
    if (repeatsHeadings || (isParent ? !cell('quantity') : !isItem && mapping.product.length > 0)) {
      return null;
    }
    // Later variants leave the name and the status to the first.
    const first = product ? products.get(product) : cell('variant') ? previous : undefined;
    const shared = (field: Field) => cell(field) || (first ? cellOf(first, mapping[field]) : '');
    const base = plainText(shared('name'));
    const row = readRow(line, base, layout);
    row.archived = readFlag(shared('archived')) ?? false;
    if (isParent) {
      return leaveOut(row, 'it only groups its variations, and its stock is not shared out.');
    }
    if (filledCount(line.cells.slice(headings.length)) > 0) {
      return leaveOut(
        row,
        'it has more cells than there are headings. A cell may need quotation marks around it.',
      );
    }
    if (!base || (RULE.test(base) && filledCount(line.cells) === 1)) {
      return leaveOut(row, 'it has no name.');
    }
    if (line === last && TOTAL.test(base) && !row.uuid && !cell('sku') && !cell('barcode')) {
      return leaveOut(row, 'it is a total, not an item.');
    }
    if (isWide(line) && !wideIsUsual) {
      row.problems.push({ message: 'It has an extra separator, so its cells may have shifted.' });
    }
    return row;
  };
}

function holdOf(
  { mapping, questions, rows }: Omit<ItemFile, 'hold'>,
  garbled: RowNote | undefined,
): ItemFile['hold'] {
  const open = questions.find(question => !question.answer);
  if (garbled) {
    const message = `Row ${garbled.row} has ${garbled.message} The file is in another encoding.`;
    return { needs: 'encoding', message };
  }
  if (mapping.name.length === 0) {
    return { needs: 'columns', message: 'No column is headed Name, or anything like it.' };
  }
  if (open) {
    const either = open.readings.map(reading => reading.label).join(' or ');
    const cell = `${FIELD_LABELS[open.field]} ${quote(open.text)}`;
    return { needs: 'answer', message: `Row ${open.row}: ${cell} could be ${either}.` };
  }
  return rows.length === 0 ? { needs: 'items', message: 'This file has no items.' } : null;
}

/** Turns a sheet into items for a shop that trades in `currency`. It touches no books. */
export async function readItems(
  sheet: Sheet,
  currency: string,
  { columns = {}, marks: answers = {}, noHeadings = false }: Corrections = {},
  job: Job = {},
): Promise<ItemFile> {
  const top = sheet.lines[sheet.headingAt];
  const lines = sheet.lines.slice(noHeadings ? 0 : sheet.headingAt + 1);
  const headings = top.cells.map(heading => (noHeadings ? '' : heading.trim()));
  const { source, mapping: matched, rivals } = matchColumns(headings);
  const mapping = { ...matched, ...columns };
  (Object.keys(columns) as Field[]).forEach(field => delete rivals[field]);

  const ungrouped = source !== OWN_EXPORT ? null : sheet.delimiter === ';' ? ',' : '.';
  const { marks, questions } = await settleMarks(
    lines,
    mapping,
    { answers, ungrouped },
    stage(job, 0, 0.2),
  );
  const decimals = currencyDecimals(currency);
  const layout = { source, mapping, marks, currency, decimals, isForeign: foreignTo(currency) };

  const used = Object.values(mapping).flat();
  const garbledIn = (row: number, cells: (string | undefined)[]): RowNote | undefined => {
    const cell = cells.find(text => text?.includes(GARBLED));
    return cell
      ? { row, message: `letters that can't be read: ${quote(cell.trim())}.` }
      : undefined;
  };
  let garbled = garbledIn(top.row, headings);
  const readLine = lineReader(layout, headings, lines);
  const checkRepeats = repeatChecker();
  const rows: ImportRow[] = [];
  await inTurn(lines, stage(job, 0.2, 1), line => {
    const row = mapping.name.length > 0 ? readLine(line) : null;
    const unreadable = garbledIn(
      line.row,
      used.map(column => line.cells[column]),
    );
    garbled ??= unreadable;
    if (row) {
      if (unreadable) {
        row.problems.push({ message: `It has ${unreadable.message}` });
      }
      rows.push(checkRepeats(row));
    }
  });

  const remarks = noHeadings ? [] : remarksOn(sheet, headings, rivals, layout);
  const early = lines.slice(0, EXAMPLE_ROWS);
  const examples = headings.map((_, column) =>
    cut(early.map(line => cellOf(line, [column])).find(Boolean) ?? '', 40).replace(/\s+/g, ' '),
  );
  const reading = { source, headings, examples, mapping, rows, remarks, questions };
  // With a byte-order mark there is nothing to choose: those letters were lost before the file was saved.
  return { ...reading, hold: holdOf(reading, sheet.marked ? undefined : garbled) };
}

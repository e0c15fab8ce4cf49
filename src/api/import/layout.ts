import type { Job } from '../job';
import { columnName, EVERYWHERE, matchColumns, type Mapping } from './columns';
import { openLine, type Layout, type Mend } from './entry';
import { ALL_FIELDS, FIELDS, type Field } from './fields';
import type { Kind } from './kinds';
import { cellsOf, filledCount, type Line } from './lines';
import type { ColumnMarks } from './marks';
import { inTurn } from './pace';
import { quote } from './row';
import type { Sheet } from './sheet';
import { judgeTaxColumn, type TaxColumn } from './tax';
import { cut } from './text';

/** Where the owner has overruled the reader, or answered it. */
export interface Corrections {
  columns?: Partial<Mapping>;
  marks?: ColumnMarks;
  /** The file starts with its first item. */
  noHeadings?: boolean;
  /** One of the file's locations, or EVERYWHERE. */
  location?: string;
  /** Figures in another currency are to come in as they are. */
  anyCurrency?: boolean;
  /** By row. */
  mends?: Record<number, Mend>;
}

/** Reads a field from these columns. A column serves one field, so another gives it up. */
export function assignColumns(
  corrections: Corrections,
  mapping: Mapping,
  field: Field,
  chosen: readonly number[],
): Corrections {
  const columns = { ...corrections.columns };
  for (const other of ALL_FIELDS.filter(f => mapping[f].some(at => chosen.includes(at)))) {
    columns[other] = mapping[other].filter(at => !chosen.includes(at));
  }
  columns[field] = chosen;
  // The answers were about the columns as they were.
  return { ...corrections, columns, marks: {} };
}

export interface RowNote {
  row: number;
  message: string;
}

/** How a sheet is laid out, as the preview shows it. */
export interface SheetLayout extends Layout {
  /** An early value from each column, to know it by. */
  examples: string[];
  /** The columns that hold something, and that nothing reads. */
  unused: number[];
  /** What the owner can choose among, and what is chosen. Empty unless there are several. */
  locations: string[];
  location: string;
  /** Problems with the file as a whole. */
  remarks: RowNote[];
}

const EXAMPLE_ROWS = 20;
const MOST_REMEMBERED = 100;
const CODE = /^[A-Z]{0,4}-?\d{3,}$/;

/** Under "Item, Description", the items may well be numbers, and the descriptions their names. */
function codesUnderName(mapping: Mapping, lines: readonly Line[]): Partial<Mapping> {
  const names = lines
    .slice(0, EXAMPLE_ROWS)
    .map(line => openLine(line, { mapping, mends: {} }))
    .filter(entry => entry.text('notes'))
    .map(entry => entry.text('name'));
  const areCodes = names.filter(name => CODE.test(name)).length > names.length * 0.8;
  return areCodes && mapping.sku.length === 0
    ? { sku: mapping.name, name: mapping.notes, notes: [] }
    : {};
}

/** Goes through the lines once, for what only a whole column can tell. */
async function survey(lines: readonly Line[], layout: Layout, job: Job) {
  const examples = layout.headings.map(() => '');
  const seen = { taxRate: new Set<string>(), location: new Set<string>() };
  let wide = 0;
  await inTurn(lines, job, line => {
    const { cells, text } = openLine(line, { ...layout, mends: {} });
    wide += cells.length > examples.length ? 1 : 0;
    // A heading across the sheet is no example of its column.
    for (
      let at = filledCount(cells) > 1 || cells.length === 1 ? 0 : Infinity;
      at < examples.length;
      at++
    ) {
      examples[at] ||= cells[at] ? cut(cells[at].trim(), 40).replace(/\s+/g, ' ') : '';
    }
    for (const field of ['taxRate', 'location'] as const) {
      if (text(field) && seen[field].size < MOST_REMEMBERED) {
        seen[field].add(text(field));
      }
    }
  });
  return { examples, seen, wideIsUsual: wide * 2 > lines.length };
}

/** Settles which columns and lines are read. */
export async function layOut(
  sheet: Sheet,
  kind: Kind,
  { columns = {}, noHeadings = false, mends = {}, location: wanted }: Corrections,
  job: Job,
): Promise<{ layout: SheetLayout; lines: Line[]; taxColumn: TaxColumn; wideIsUsual: boolean }> {
  const top = sheet.lines[sheet.headingAt];
  const all = sheet.lines.slice(noHeadings ? 0 : sheet.headingAt + 1);
  const headings = cellsOf(top).map(heading => (noHeadings ? '' : heading.trim()));
  const match = matchColumns(headings, kind, wanted);
  const { source, rivals } = match;
  const shifted = source.name ? {} : codesUnderName(match.mapping, all);
  const mapping = { ...match.mapping, ...shifted, ...columns };
  const base = { kind, source, headings, mapping, mends };
  const { examples, seen, wideIsUsual } = await survey(all, base, job);

  const name = (column: number) => quote(columnName(headings, column));
  const messages = (Object.keys(rivals) as Field[])
    .filter(field => !columns[field])
    .map(
      field =>
        `${FIELDS[field].label} is read from ${name(mapping[field][0])}, ` +
        `not from ${rivals[field]?.slice(0, 3).map(name).join(' or ')}.`,
    );
  const taxColumn = source.own ? 'percentages' : judgeTaxColumn(seen.taxRate);
  if (taxColumn === 'amounts' && !columns.taxRate) {
    messages.push(`${name(mapping.taxRate[0])} holds amounts and not rates, so it is not used.`);
    mapping.taxRate = [];
  } else if (taxColumn === 'fractions' && sheet.delimiter !== null) {
    messages.push(`${name(mapping.taxRate[0])} is read as fractions: 0.2 would be 20%.`);
  }

  // A location has a column of its own or, in Shopify's inventory file, rows of its own.
  const byRow = seen.location.size > 1;
  const byColumn = match.locations.length > 0 && !columns.quantity;
  const locations = byRow ? [...seen.location] : byColumn ? [...match.locations, EVERYWHERE] : [];
  const location = locations.find(place => place === wanted) ?? locations[0] ?? '';
  const lines = byRow
    ? all.filter(line => openLine(line, base).text('location') === location)
    : all;

  const above = sheet.lines
    .slice(0, noHeadings ? 0 : sheet.headingAt)
    .filter(line => filledCount(cellsOf(line)) > 2)
    .map(line => ({ row: line.row, message: 'It is above the headings, so it is left out.' }));
  const remarks = [...above, ...messages.map(message => ({ row: top.row, message }))];
  const used = new Set(Object.values(mapping).flat());
  const unused = [...headings.keys()].filter(at => examples[at] && !used.has(at));
  const layout = { ...base, examples, unused, locations, location, remarks };
  return { layout, lines, taxColumn, wideIsUsual };
}

import { stage, type Job } from '../job';
import { currencyDecimals } from '../value/currency';
import { columnName } from './columns';
import { openLine } from './entry';
import { FIELDS, isAmount } from './fields';
import type { Kind } from './kinds';
import { layOut, type Corrections, type RowNote, type SheetLayout } from './layout';
import { settleMarks, type NumberQuestion } from './marks';
import { foreignTo, splitHeading } from './money';
import { inTurn } from './pace';
import { repeatChecker } from './repeats';
import { quote, type ImportRow, type Problem } from './row';
import type { Sheet } from './sheet';
import { lineReader } from './structure';

/** A sheet, read. */
export interface Reading extends SheetLayout {
  rows: ImportRow[];
  questions: NumberQuestion[];
  /** What is wrong with the currency, if the file names one that is not the shop's. */
  foreign: string | null;
  /** Why nothing may be imported yet, and what the owner must settle. */
  hold: { needs: 'encoding' | 'columns' | 'answer' | 'rows' | 'currency'; message: string } | null;
}

const GARBLED = '\ufffd';

const missingField = ({ kind, mapping }: SheetLayout) =>
  kind.needs.find(fields => fields.every(field => mapping[field].length === 0))?.[0];

function garbledIn(row: number, cells: readonly (string | undefined)[]): RowNote | undefined {
  const cell = cells.find(text => text?.includes(GARBLED));
  return cell ? { row, message: `letters that can't be read: ${quote(cell.trim())}.` } : undefined;
}

function holdOf(
  reading: Omit<Reading, 'hold'>,
  garbled: RowNote | undefined,
  { anyCurrency }: Corrections,
): Reading['hold'] {
  const open = reading.questions.find(question => !question.answer);
  const missing = missingField(reading);
  if (garbled) {
    const message = `Row ${garbled.row} has ${garbled.message} The file is in another encoding.`;
    return { needs: 'encoding', message };
  }
  if (missing) {
    const message = `No column is headed ${FIELDS[missing].label}, or anything like it.`;
    return { needs: 'columns', message };
  }
  if (open) {
    const either = open.readings.map(({ label }) => label).join(' or ');
    const cell = `${FIELDS[open.field].label} ${quote(open.text)}`;
    return { needs: 'answer', message: `Row ${open.row}: ${cell} could be ${either}.` };
  }
  if (reading.rows.length === 0) {
    return { needs: 'rows', message: 'This file has nothing under its headings.' };
  }
  const [{ row, leftOut }] = reading.rows;
  if (leftOut && reading.rows.every(one => one.leftOut)) {
    return { needs: 'rows', message: `Every row is left out. Row ${row}: ${leftOut.reason}` };
  }
  return reading.foreign && !anyCurrency ? { needs: 'currency', message: reading.foreign } : null;
}

/** Makes a check of codes and signs, which remembers one problem for each that is not the shop's. */
function currencyChecker(currency: string) {
  const isForeign = foreignTo(currency);
  const problems = new Map<string, Problem>();
  const checkCurrency = (sign: string) => {
    if (!problems.has(sign) && isForeign(sign)) {
      const message = `The currency is ${sign}, but yours is ${currency}. Amounts are not converted.`;
      problems.set(sign, { message, general: true });
    }
    return problems.get(sign);
  };
  return { checkCurrency, first: () => [...problems.values()][0]?.message ?? null };
}

/** Turns a sheet into rows for a shop that trades in `currency`. It touches no books. */
export async function readRows(
  sheet: Sheet,
  kind: Kind,
  currency: string,
  corrections: Corrections = {},
  job: Job = {},
): Promise<Reading> {
  const { layout, lines, taxColumn, wideIsUsual } = await layOut(
    sheet,
    kind,
    corrections,
    stage(job, 0, 0.1),
  );
  const { source, headings, mapping } = layout;
  const ungrouped = !source.own ? null : sheet.delimiter === ';' ? ',' : '.';
  const { marks, questions } = await settleMarks(
    lines,
    layout,
    { answers: corrections.marks ?? {}, ungrouped },
    stage(job, 0.1, 0.3),
  );
  const { checkCurrency, first: firstForeign } = currencyChecker(currency);
  for (const column of kind.fields.filter(isAmount).flatMap(field => mapping[field])) {
    checkCurrency(splitHeading(columnName(headings, column)).sign);
  }
  const decimals = currencyDecimals(currency);
  const file = { ...layout, marks, taxColumn, decimals, checkCurrency };

  const used = Object.values(mapping).flat();
  let garbled = garbledIn(sheet.lines[sheet.headingAt].row, headings);
  const readLine = missingField(layout) ? () => null : lineReader(file, lines, wideIsUsual);
  // A delivery may well list one item twice.
  const checkRepeats = kind.name === 'delivery' ? (row: ImportRow) => row : repeatChecker();
  const rows: ImportRow[] = [];
  let at = 0;
  await inTurn(lines, stage(job, 0.3, 1), line => {
    const entry = openLine(line, layout);
    const row = readLine(entry, at++);
    const unreadable =
      line.packed.includes(GARBLED) &&
      garbledIn(line.row, entry.mend ? kind.fields.map(entry.text) : used.map(i => entry.cells[i]));
    if (unreadable) {
      garbled ??= unreadable;
      row?.problems.push({ message: `It has ${unreadable.message}` });
    }
    if (row) {
      rows.push(checkRepeats(row, entry.mend?.keep));
    }
  });

  const reading = { ...layout, rows, questions, foreign: firstForeign() };
  // With a byte-order mark there is nothing to choose: those letters were lost before the file was saved.
  return { ...reading, hold: holdOf(reading, sheet.marked ? undefined : garbled, corrections) };
}

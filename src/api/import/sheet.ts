import type { ReadableFile } from '../device/fileTypes';
import type { Job } from '../job';
import { Refusal } from '../refusal';
import { readCsv } from './csv';
import type { Kind } from './kinds';
import { cellsOf, findHeadings, HEAD_ROWS, MAX_COLUMNS, MAX_ROWS, TOO_LONG } from './lines';
import type { Table } from './lines';
import { readWorkbook } from './workbook';

const MAX_BYTES = 12 * 1024 * 1024;
const ZIP = 'PK\x03\x04';
const A_BACKUP = 'This is a backup. To bring it back, open Settings and choose Restore.';
/** How other files start that an owner may pick, and what to say to each. */
const STRANGERS = [
  ['Small Business Inventory backup', A_BACKUP],
  [
    '\xd0\xcf\x11\xe0',
    'This is an old .xls workbook, or one with a password. Save it as .xlsx with no password, or as CSV.',
  ],
  ['%PDF-', 'This is a PDF. Ask for the list as a spreadsheet, in .xlsx or CSV.'],
  ['\xff\xd8\xff', 'This is a picture. Choose a spreadsheet, in .xlsx or CSV.'],
  ['\x89PNG', 'This is a picture. Choose a spreadsheet, in .xlsx or CSV.'],
];

/** A file, split into cells. */
export interface Contents {
  /** None is empty. */
  tables: Table[];
  /** Null for a workbook. */
  delimiter: string | null;
  /** The file says how it is encoded, so no choice of encoding changes it. */
  marked: boolean;
}

/** The table that is being imported. */
export interface Sheet extends Table, Contents {
  /** Which of the lines holds the headings. */
  headingAt: number;
}

/** A Refusal with the field `encoding` may be cured by choosing another. */
export async function readContents(
  file: ReadableFile,
  kind: Kind,
  encoding: string,
  job: Job = {},
): Promise<Contents> {
  if (file.size > MAX_BYTES) {
    throw new Refusal(
      file.name.endsWith('.backup')
        ? A_BACKUP
        : 'This file is over 12 MB. Delete the columns and pictures that you do not need, or split it.',
    );
  }
  const bytes = await file.read();
  const start = String.fromCharCode(...bytes.subarray(0, 40));
  const stranger = STRANGERS.find(([sign]) => start.startsWith(sign));
  if (stranger) {
    throw new Refusal(stranger[1]);
  }
  let contents: Contents;
  if (start.startsWith(ZIP)) {
    contents = { tables: await readWorkbook(bytes, job), delimiter: null, marked: true };
  } else {
    const { lines, ...dialect } = await readCsv(bytes, encoding, kind, job);
    contents = { tables: [{ name: '', lines }], ...dialect };
  }
  const tables = contents.tables.filter(table => table.lines.length > 0);
  if (tables.length === 0) {
    throw new Refusal('This file is empty.');
  }
  return { ...contents, tables };
}

/** The table of this name, or else the one whose headings suit the kind best. */
export function chooseSheet(contents: Contents, kind: Kind, name?: string): Sheet {
  const named = contents.tables.filter(table => table.name === name);
  const [{ table, at }] = (named.length > 0 ? named : contents.tables)
    .map(one => ({ table: one, ...findHeadings(one.lines.slice(0, HEAD_ROWS).map(cellsOf), kind) }))
    .sort((a, b) => b.score - a.score);
  if (table.lines.length - at - 1 > MAX_ROWS) {
    throw new Refusal(TOO_LONG);
  }
  if (cellsOf(table.lines[at]).length > MAX_COLUMNS) {
    throw new Refusal('This file has over 2,000 columns. Delete those that you do not need.');
  }
  return { ...contents, ...table, headingAt: at };
}

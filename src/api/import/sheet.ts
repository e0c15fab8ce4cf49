import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import { Refusal } from '../refusal';
import type { Job } from '../job';
import { matchColumns } from './columns';
import { DEFAULT_ENCODING } from './encodings';
import { breathe } from './pace';

const MAX_BYTES = 50 * 1024 * 1024;
const MAX_ROWS = 100_000;
const TOO_LONG = 'This file has over 100,000 rows. Split it, and import each part.';
/** A spreadsheet may pad a file with empty rows, but has only about a million. */
const MAX_WITH_EMPTY = 2_000_000;
const MAX_COLUMNS = 2000;
const MAX_ROW_LENGTH = 1_000_000;
/** The headings must be among this many rows. */
const HEAD_ROWS = 30;
const CHUNK = 128 * 1024;
const DELIMITERS = [',', ';', '\t', '|'];
/** How .xlsx, .ods and .numbers files start, and then .xls. */
const WORKBOOKS = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

/** A row that is not empty, numbered as a spreadsheet would. */
export interface Line {
  row: number;
  cells: string[];
}

export interface Sheet {
  lines: Line[];
  /** Which of the lines holds the headings. */
  headingAt: number;
  delimiter: string;
  /** The file has a byte-order mark, so no choice of encoding changes it. */
  marked: boolean;
}

/** The first of these cells that holds anything. */
export function cellOf({ cells }: Line, columns: readonly number[]): string {
  for (const column of columns) {
    const text = cells[column]?.trim();
    if (text) {
      return text;
    }
  }
  return '';
}

const isFilled = (cell: string) => cell.trim() !== '';
export const filledCount = (cells: readonly string[]): number => cells.filter(isFilled).length;

type Dialect = { delimiter: string; newline: '\n' | '\r' };

/** The row that names the most fields. Where none does, the first that is as wide as the data. */
function findHeadings(rows: readonly string[][]) {
  const head = rows.slice(0, HEAD_ROWS).map(cells => cells.slice(0, MAX_COLUMNS));
  const widths = head.map(filledCount);
  const width = [...widths].sort((a, b) => a - b)[Math.floor(widths.length / 2)] ?? 0;
  const scores = head.map(cells => Object.values(matchColumns(cells).mapping).flat().length);
  const score = Math.max(0, ...scores);
  // One known word is too little to go by: it may be a title, or an item's name.
  const at =
    score > 1
      ? scores.indexOf(score)
      : widths.findIndex((filled, index) => filled >= width || (scores[index] && filled > 1));
  return { at, score: scores[at] ?? 0, width };
}

function findDialect(text: string, declared: string | undefined): Dialect {
  const start = text.slice(0, CHUNK);
  // With "\n", the "\r" of a Windows line end is trimmed with its cell, so mixed ends work too.
  const newline = /\r*\n|\r/.exec(start)?.[0] === '\r' ? '\r' : '\n';
  const [{ delimiter }] = (declared ? [declared] : DELIMITERS)
    .map(candidate => {
      const { data } = Papa.parse<string[]>(start, { delimiter: candidate, newline });
      return { delimiter: candidate, ...findHeadings(data.filter(cells => cells.some(isFilled))) };
    })
    .sort((a, b) => b.score - a.score || b.width - a.width);
  return { delimiter, newline };
}

function splitLines(text: string, dialect: Dialect, job: Job): Promise<Line[]> {
  const lines: Line[] = [];
  let row = 0;
  let fed = 0;
  const take = async ({ data, errors, meta }: Papa.ParseResult<string[]>) => {
    fed = Math.min(fed + CHUNK, text.length);
    // An error in a chunk's unfinished last row may be only where the chunk was cut.
    const broken = errors.find(error => (error.row ?? 0) < data.length);
    if (broken) {
      throw new Refusal(
        `Row ${row + (broken.row ?? 0) + 1} has a quotation mark (") that is not closed properly. ` +
          'Correct it, or save the file again from a spreadsheet.',
      );
    }
    for (const cells of data) {
      row += 1;
      if (cells.some(isFilled)) {
        lines.push({ row, cells });
      }
    }
    if (lines.length > MAX_ROWS + HEAD_ROWS || row > MAX_WITH_EMPTY) {
      throw new Refusal(TOO_LONG);
    }
    if (fed - meta.cursor > MAX_ROW_LENGTH) {
      throw new Refusal(
        `Row ${row + 1} is over a million characters long. A quotation mark (") may be left open.`,
      );
    }
    await breathe(job, fed / text.length);
  };
  return new Promise((resolve, reject) => {
    const config = {
      ...dialect,
      chunkSize: CHUNK,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        take(results)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(lines),
    };
    Papa.parse<string[]>(text, config);
  });
}

export function checkSize(bytes: number): void {
  if (bytes > MAX_BYTES) {
    throw new Refusal('This file is over 50 MB. Split it, and import each part.');
  }
}

/** Splits a file into cells. A Refusal with the field `encoding` may be cured by choosing another. */
export async function readSheet(
  bytes: Uint8Array,
  encoding = DEFAULT_ENCODING,
  job: Job = {},
): Promise<Sheet> {
  checkSize(bytes.length);
  if (WORKBOOKS.some(start => start.every((byte, index) => bytes[index] === byte))) {
    throw new Refusal('This is a workbook or a zip file. Save it as CSV first.');
  }
  const whole = legacyHookDecode(bytes, encoding);
  const marked = getBOMEncoding(bytes) !== null;
  if (/^[^\n]{0,200}\0/.test(whole)) {
    throw marked
      ? new Refusal("This file can't be read as text. Save it as CSV in UTF-8.")
      : new Refusal(
          "This file can't be read as text. If it is a CSV file, its encoding may be UTF-16.",
          'encoding',
        );
  }
  // Excel hides this line, so it is not counted as a row.
  const declared = /^"?sep=([,;\t|:^~])"?[,;\t ]*(\r*\n|\r)/i.exec(whole);
  // No field of the books takes a NUL.
  const text = whole.slice(declared?.[0].length).replaceAll('\0', '');
  const dialect = findDialect(text, declared?.[1]);
  const lines = /[^\s,;]/.test(text) ? await splitLines(text, dialect, job) : [];
  if (lines.length === 0) {
    throw new Refusal('This file is empty.');
  }
  const headingAt = findHeadings(lines.slice(0, HEAD_ROWS).map(line => line.cells)).at;
  if (lines.length - headingAt - 1 > MAX_ROWS) {
    throw new Refusal(TOO_LONG);
  }
  if (lines[headingAt].cells.length > MAX_COLUMNS) {
    throw new Refusal('This file has over 2,000 columns. Delete those that you do not need.');
  }
  return { lines, headingAt, delimiter: dialect.delimiter, marked };
}

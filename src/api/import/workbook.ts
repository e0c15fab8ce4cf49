import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { Cancelled, stage, type Job } from '../job';
import { Refusal } from '../refusal';
import { EXACT } from './entry';
import { isFilled, packLine, type Line, type Table } from './lines';
import { breathe } from './pace';

export const MAX_UNPACKED = 24 * 1024 * 1024;
const MAX_CELLS = 2_000_000;
/** Deflate packs a thousand to one at best, so a piece overshoots the limit by 4 MB at most. */
const PIECE = 4096;
const INDEX = 'xl/workbook.xml';
const NEEDED = /^xl\/(?!calcChain)(_rels\/|worksheets\/)?[^/]+\.xml(\.rels)?$/;
const ADVICE = 'Save the sheet that you need as CSV, and choose that.';

const FILLED_CELL = /<(?:\w+:)?c [^>]*?\br=["']([A-Z]+)(\d+)[^>]*[^/]>/g;
// Formatting alone can reach row 1,048,576, and the reader would make every row up to it.
const EMPTY_ROW = /<row [^>]*?(?:\/>|>(?:<c [^>]*\/>)*<\/row>)/g;
// The reader gives no value for these two, where a CSV file has text that is then named.
const ERROR_CELL = /(<c [^>]*\bt=")e"/g;
const UNWORKED_FORMULA =
  /<c (r="\w+")(?![^>]*t="str")[^>]*><f>([^<]*)<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;

type Parts = Record<string, Uint8Array>;

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}

/** Counts what really comes out, since a zip file's own sizes may be wrong. */
async function unpack(bytes: Uint8Array, job: Job): Promise<Parts> {
  const parts: Parts = {};
  let size = 0;
  const unzip = new Unzip(file => {
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, final) => {
      if (error) {
        throw error;
      }
      size += chunk.length;
      chunks.push(chunk);
      if (final) {
        parts[file.name] = joined(chunks.splice(0));
      }
    };
    if (NEEDED.test(file.name)) {
      file.start();
    }
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE) {
    await breathe(job, at / bytes.length);
    unzip.push(bytes.subarray(at, at + PIECE), at + PIECE >= bytes.length);
    if (size > MAX_UNPACKED) {
      throw new Refusal(`This workbook unpacks to over 24 MB. ${ADVICE}`);
    }
  }
  return parts;
}

/** How many cells the reader will make for a sheet: it fills every gap up to the farthest. */
function extent(xml: string): number {
  let [rows, column] = [0, ''];
  for (const [, letters, row] of xml.matchAll(FILLED_CELL)) {
    rows = Math.max(rows, Number(row));
    if (letters.length > column.length || (letters.length === column.length && letters > column)) {
      column = letters;
    }
  }
  const columns = [...column].reduce((n, letter) => n * 26 + letter.charCodeAt(0) - 64, 0);
  // A row takes as much memory as several cells.
  return rows * Math.max(columns, 8);
}

/** Packs the parts again, uncompressed: the reader would inflate in a Worker, which Hermes lacks. */
function repack(parts: Parts): Uint8Array {
  let cells = 0;
  for (const name of Object.keys(parts).filter(part => part !== INDEX)) {
    if (/sharedStrings|styles/i.test(name)) {
      continue;
    }
    const xml = utf8toStringLoose(parts[name]);
    cells += extent(xml);
    if (cells > MAX_CELLS) {
      throw new Refusal(`This workbook spreads over more than 2,000,000 cells. ${ADVICE}`);
    }
    const tidy = xml
      .replace(EMPTY_ROW, '')
      .replace(ERROR_CELL, '$1str"')
      .replace(UNWORKED_FORMULA, '<c $1 t="str"><v>=$2</v></c>');
    if (tidy !== xml) {
      parts[name] = utf8fromStringLoose(tidy);
    }
  }
  return zipSync(parts, { level: 0 });
}

/** A cell as its CSV would have it. A spreadsheet holds 15 digits, and the rest is noise. */
function textOf(value: unknown): string {
  if (typeof value === 'number') {
    const number = Number(value.toPrecision(15));
    const text = Math.abs(number) < 1e15 ? String(number) : number.toExponential(5).toUpperCase();
    return /\.\d{3}$/.test(text) ? text + EXACT : text;
  }
  return value instanceof Date
    ? (value.toJSON()?.slice(0, 10) ?? '#DATE')
    : String(value ?? '').replaceAll('\0', '');
}

async function readSheets(bytes: Uint8Array, job: Job) {
  const parts = await unpack(bytes, stage(job, 0, 0.3));
  if (!parts[INDEX]) {
    throw new Refusal('This is a zip file or another kind of workbook. Save it as .xlsx or CSV.');
  }
  const tags = utf8toStringLoose(parts[INDEX]).match(/<(?:\w+:)?sheet [^>]*>/g) ?? [];
  const packed = repack(parts);
  Object.keys(parts).forEach(name => delete parts[name]);
  await breathe(job, 0.4);
  const sheets = await readXlsxFile(packed.buffer as ArrayBuffer, { trim: false });
  // A chart's sheet has no data.
  return sheets.filter(({ data }, at) => data && !/\bstate="(very)?hidden"/i.test(tags[at]));
}

/** The visible sheets of an .xlsx file. */
export async function readWorkbook(bytes: Uint8Array, job: Job): Promise<Table[]> {
  const sheets = await readSheets(bytes, job).catch((error: unknown) => {
    throw error instanceof Refusal || error instanceof Cancelled
      ? error
      : new Refusal(
          "This workbook is damaged, or written in a way that can't be read. " +
            'Open it in a spreadsheet and save it again, as .xlsx or CSV.',
        );
  });
  await breathe(job, 0.9);
  return sheets.map(({ sheet, data }) => {
    const lines: Line[] = [];
    data.forEach((values, index) => {
      const cells = values.map(textOf);
      if (cells.some(isFilled)) {
        lines.push(packLine(index + 1, cells));
      }
    });
    return { name: sheet, lines };
  });
}

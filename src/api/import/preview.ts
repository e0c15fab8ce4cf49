import type { Books } from '../books';
import { readSettings } from '../business/settings';
import type { ReadableFile } from '../device/fileTypes';
import { stage, type Job } from '../job';
import { Refusal } from '../refusal';
import { DEFAULT_ENCODING } from './encodings';
import { openLine, type Entry, type Mend } from './entry';
import { KINDS, type KindName } from './kinds';
import type { Corrections } from './layout';
import type { Answer } from './match';
import { breathe } from './pace';
import { planImport, type ImportPlan } from './plan';
import { readRows, type Reading } from './readRows';
import { chooseSheet, readContents, type Sheet } from './sheet';
import { DEFAULT_CHOICES, type ImportChoices } from './step';

/** Everything that the owner can change before importing. */
export interface Decisions {
  encoding: string;
  /** A workbook's sheet. Without one, the reader chooses. */
  sheetName?: string;
  corrections: Corrections;
  choices: ImportChoices;
}

/** The bytes are not kept. They are read again if another encoding is chosen. */
interface Opened extends Decisions {
  kind: KindName;
  file: ReadableFile;
}

export interface Readable extends Opened {
  sheet: Sheet;
  reading: Reading;
  plan: ImportPlan;
}

/** A file that makes no sense in the chosen encoding. */
export interface Unreadable extends Opened {
  sheet: null;
  reason: string;
}

export type Preview = Readable | Unreadable;

const UNDECIDED = { corrections: {}, choices: DEFAULT_CHOICES };

/** Redoes only the stages that differ from `last`. The books may have changed, so it always plans. */
async function build(books: Books, next: Opened, last: Preview | null, job: Job): Promise<Preview> {
  const { kind, file, encoding, sheetName, corrections, choices } = next;
  const opened = { kind, file, encoding, sheetName, corrections, choices };
  const kept = last?.sheet && last.encoding === encoding ? last : null;
  await breathe(job, 0);
  let sheet: Sheet;
  try {
    const contents =
      kept?.sheet ?? (await readContents(file, KINDS[kind], encoding, stage(job, 0, 0.3)));
    sheet = chooseSheet(contents, KINDS[kind], sheetName);
  } catch (error) {
    if (error instanceof Refusal && error.field === 'encoding') {
      return { ...opened, sheet: null, reason: error.message };
    }
    throw error;
  }
  const { currency } = await readSettings(books.db);
  const same = kept?.corrections === corrections && kept.sheet.lines === sheet.lines;
  const reading = same
    ? kept.reading
    : await readRows(sheet, KINDS[kind], currency, corrections, stage(job, 0.3, 0.8));
  const plan = await planImport(
    books.db,
    books.now(),
    reading,
    choices,
    stage(job, same ? 0 : 0.8, 1),
    kept?.plan.known,
  );
  return { ...opened, sheet, reading, plan };
}

/** What importing this file would do. It writes nothing. */
export function openPreview(
  books: Books,
  file: ReadableFile,
  kind: KindName = 'items',
  job: Job = {},
): Promise<Preview> {
  return build(books, { kind, file, encoding: DEFAULT_ENCODING, ...UNDECIDED }, null, job);
}

export function revisePreview(
  books: Books,
  preview: Preview,
  changes: Partial<Decisions>,
  job: Job = {},
): Promise<Preview> {
  // What was said about one sheet's rows and columns does not hold for another's.
  const forgotten = changes.sheetName !== undefined && UNDECIDED;
  return build(books, { ...preview, ...forgotten, ...changes }, preview, job);
}

/** A row's cells as the file has them, or as the owner has mended them. */
export function entryOf({ sheet, reading }: Readable, row: number): Entry {
  return openLine(sheet.lines.find(line => line.row === row) ?? { row, packed: '' }, reading);
}

/** The decisions once the owner has dealt with a row. An answer of null takes back the last one. */
export function decideRow(
  { corrections, choices }: Decisions,
  row: number,
  { answer, keep, cells = {} }: Mend & { answer?: Answer | null },
): Partial<Decisions> {
  const answers = { ...choices.answers, ...(answer && { [row]: answer }) };
  if (answer === null) {
    delete answers[row];
  }
  const before = corrections.mends?.[row];
  const mend = { keep: keep ?? before?.keep, cells: { ...before?.cells, ...cells } };
  const mended = keep !== undefined || Object.keys(cells).length > 0;
  return {
    choices: { ...choices, answers },
    corrections: mended
      ? { ...corrections, mends: { ...corrections.mends, [row]: mend } }
      : corrections,
  };
}

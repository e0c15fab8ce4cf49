import type { Books } from '../books';
import type { ReadableFile } from '../device/fileTypes';
import { Refusal } from '../refusal';
import { readSettings } from '../business/settings';
import { stage, type Job } from '../job';
import { DEFAULT_ENCODING } from './encodings';
import { breathe } from './pace';
import { DEFAULT_CHOICES, planImport, type ImportChoices, type ImportPlan } from './plan';
import { readItems, type Corrections, type ItemFile } from './readItems';
import { checkSize, readSheet, type Sheet } from './sheet';

/** Everything that the owner can change before importing. */
export interface Decisions {
  encoding: string;
  corrections: Corrections;
  choices: ImportChoices;
}

interface Opened extends Decisions {
  fileName: string;
  bytes: Uint8Array;
}

export interface Readable extends Opened {
  sheet: Sheet;
  reading: ItemFile;
  plan: ImportPlan;
}

/** A file that makes no sense in the chosen encoding. */
export interface Unreadable extends Opened {
  sheet: null;
  reason: string;
}

export type Preview = Readable | Unreadable;

/** Redoes only the stages that differ from `last`. The books may have changed, so it always plans. */
async function build(books: Books, next: Opened, last: Preview | null, job: Job): Promise<Preview> {
  const { fileName, bytes, encoding, corrections, choices } = next;
  const opened = { fileName, bytes, encoding, corrections, choices };
  const kept = last?.sheet && last.encoding === encoding ? last : null;
  const reread = kept?.corrections !== corrections;
  await breathe(job, 0);
  let sheet: Sheet;
  try {
    sheet = kept?.sheet ?? (await readSheet(bytes, encoding, stage(job, 0, 0.15)));
  } catch (error) {
    if (error instanceof Refusal && error.field === 'encoding') {
      return { ...opened, sheet: null, reason: error.message };
    }
    throw error;
  }
  const { currency } = await readSettings(books.db);
  const reading =
    kept && !reread
      ? kept.reading
      : await readItems(sheet, currency, corrections, stage(job, 0.15, 0.8));
  const planning = stage(job, reread ? 0.8 : 0, 1);
  const plan = await planImport(books.db, books.now(), reading.rows, choices, planning);
  return { ...opened, sheet, reading, plan };
}

/** What importing this file would do. It writes nothing. */
export async function openPreview(
  books: Books,
  file: ReadableFile,
  job: Job = {},
): Promise<Preview> {
  checkSize(file.size);
  const decisions = { encoding: DEFAULT_ENCODING, corrections: {}, choices: DEFAULT_CHOICES };
  return build(books, { fileName: file.name, bytes: await file.read(), ...decisions }, null, job);
}

export function revisePreview(
  books: Books,
  preview: Preview,
  changes: Partial<Decisions>,
  job: Job = {},
): Promise<Preview> {
  return build(books, { ...preview, ...changes }, preview, job);
}

import type { Books } from '../books';
import { MIGRATIONS, restructure, schemaVersion } from '../database/migrate';
import type { Instant } from '../database/tables';
import type { ReadableFile } from '../device/fileTypes';
import { rememberCountedPdfs } from '../pro/pdfCount';
import { Refusal } from '../refusal';
import { rememberIssuedNumbers } from '../business/invoiceNumber';
import { advance, stage, type Job } from '../job';
import { tidyFiles } from './tidyFiles';
import { readContents, type Contents } from './contents';
import { DAMAGED } from './format';
import { backupUpToNow, setLastBackup } from './lastBackup';
import { openBackup } from './readBackup';
import { replaceBooks } from './replaceBooks';
import { keepSafetyCopy, type SafetyCopy } from './safetyCopies';

// How SQLite words a fault in the rows, as against one of the disk.
const BAD_ROWS = /constraint failed|cannot store|datatype mismatch|integer overflow|malformed JSON/;

/** A file that has been read to its end and found whole. */
export interface CheckedBackup {
  file: ReadableFile;
  madeAt: Instant;
  contents: Contents;
  /** What is on this device now. Null if the business has not been set up. */
  replaces: Contents | null;
  /** Set if the file is a safety copy. */
  copy?: SafetyCopy;
}

/** Changes nothing. Refuses a foreign, newer, cut-off or damaged file, with the cause. */
export async function checkBackup(
  books: Books,
  file: ReadableFile,
  job: Job = {},
): Promise<CheckedBackup> {
  const { madeAt, contents, readTables } = await openBackup(
    file,
    await schemaVersion(books.db),
    job,
  );
  await readTables(() => async () => {});
  return { file, madeAt, contents, replaces: await readContents(books.db) };
}

export async function checkSafetyCopy(
  books: Books,
  copy: SafetyCopy,
  job: Job = {},
): Promise<CheckedBackup> {
  const file = await books.device.files.openKept(copy.name);
  if (!file) {
    throw new Refusal('That safety copy is no longer on this device.');
  }
  return { ...(await checkBackup(books, file, job)), copy };
}

/** Replaces the books in one transaction, keeping a safety copy of what was there. */
export async function restoreBackup(
  books: Books,
  { file, replaces, copy }: CheckedBackup,
  job: Job = {},
  migrations: typeof MIGRATIONS = MIGRATIONS,
): Promise<void> {
  const copied = replaces ? 0.2 : 0;
  try {
    await restructure(books.db, async tx => {
      await keepSafetyCopy(books, tx, stage(job, 0, copied));
      const backup = await openBackup(file, migrations.length, stage(job, copied, 0.6));
      await rememberIssuedNumbers(tx);
      await rememberCountedPdfs(tx, books.now());
      await replaceBooks(tx, backup, { now: books.now(), job: stage(job, 0.6, 0.95) }, migrations);
      // A safety copy never left the device, so it does not count as a backup.
      await setLastBackup(tx, copy ? copy.lastBackup : await backupUpToNow(tx, backup.madeAt));
      advance(job, 1);
    });
    books.onChange();
  } catch (error) {
    throw BAD_ROWS.test(String(error)) ? new Refusal(DAMAGED) : error;
  } finally {
    await tidyFiles(books);
  }
}

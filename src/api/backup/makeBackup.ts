import { today, write, type Books } from '../books';
import type { Job } from '../job';
import { backupUpToNow, setLastBackup } from './lastBackup';
import { backupOf } from './writeBackup';

// Not text/plain, which some apps would paste into a message or rename.
const BACKUP_TYPE = 'application/octet-stream';

/** Shares one file with all the books. Resolves false if the owner closed the share sheet. */
export async function makeBackup(books: Books, job: Job = {}): Promise<boolean> {
  const { files } = books.device;
  const madeAt = books.now();
  const { file, record } = await books.db.transaction().execute(async tx => ({
    record: await backupUpToNow(tx, madeAt),
    file: await files.write(`inventory-${today(books)}.backup`, backupOf(tx, madeAt, job)),
  }));
  const shared = await files.share([file], BACKUP_TYPE);
  if (shared) {
    await write(books, tx => setLastBackup(tx, record));
  }
  return shared;
}

import { z } from 'zod';
import { write, type Books } from '../books';
import { readLocal, writeLocal } from '../database/localState';
import type { Db } from '../database/tables';
import { newUuid } from '../database/uuid';
import type { Job } from '../job';
import { contentsSchema, readContents } from './contents';
import { getLastBackup, lastBackupSchema } from './lastBackup';
import { backupOf } from './writeBackup';

const KEY = 'safetyCopies';
/** Several, so that trying one backup after another does not lose the books of before. */
export const MAX_SAFETY_COPIES = 5;

const copySchema = z.object({
  name: z.string(),
  madeAt: z.number(),
  contents: contentsSchema,
  lastBackup: lastBackupSchema,
});

/** The books as they were just before a restore or an upgrade, in a private backup file. */
export type SafetyCopy = z.output<typeof copySchema>;

async function readCopies(db: Db): Promise<SafetyCopy[]> {
  return (await readLocal(db, KEY, z.array(copySchema))) ?? [];
}

/** Newest first. A system backup brings the list to a new phone, but not always the files. */
export async function listSafetyCopies({ db, device }: Books): Promise<SafetyCopy[]> {
  const copies = await readCopies(db);
  const files = await Promise.all(copies.map(copy => device.files.openKept(copy.name)));
  return copies.filter((_, index) => files[index]);
}

/** The copy is listed only if `tx` commits. Books that are not set up need none. */
export async function keepSafetyCopy(books: Books, tx: Db, job: Job): Promise<void> {
  const contents = await readContents(tx);
  if (contents) {
    const name = await newUuid(tx);
    const copy = {
      name,
      madeAt: books.now(),
      contents,
      lastBackup: await getLastBackup({ db: tx }),
    };
    await books.device.files.keep(name, backupOf(tx, copy.madeAt, job));
    await writeLocal(tx, KEY, [copy, ...(await readCopies(tx))].slice(0, MAX_SAFETY_COPIES));
  }
}

/** A transaction, so that it cannot remove a copy that a restore is still making. */
export function removeUnlistedCopies({ db, device }: Books): Promise<void> {
  return db
    .transaction()
    .execute(async tx => device.files.clearKept((await readCopies(tx)).map(copy => copy.name)));
}

export async function deleteSafetyCopy(books: Books, name: string): Promise<void> {
  await write(books, async tx => {
    const others = (await readCopies(tx)).filter(copy => copy.name !== name);
    await writeLocal(tx, KEY, others);
  });
  await removeUnlistedCopies(books);
}

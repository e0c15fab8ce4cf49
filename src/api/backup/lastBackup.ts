import { z } from 'zod';
import { write, type Books } from '../books';
import { readLocal, writeLocal } from '../database/localState';
import type { Db, Instant } from '../database/tables';

const KEY = 'lastBackup';
const SNOOZE_KEY = 'backupReminderSnoozedAt';
const DAY_MS = 24 * 60 * 60 * 1000;
const REMIND_AFTER_MS = 30 * DAY_MS;
const SNOOZE_MS = 7 * DAY_MS;

export const lastBackupSchema = z.object({ madeAt: z.number(), newestSale: z.number() }).nullable();

/** The latest backup of these books that has left the app. Null if there has been none. */
export type LastBackup = z.output<typeof lastBackupSchema>;

export async function getLastBackup({ db }: Pick<Books, 'db'>): Promise<LastBackup> {
  return (await readLocal(db, KEY, lastBackupSchema)) ?? null;
}

export function setLastBackup(tx: Db, backup: LastBackup): Promise<void> {
  return writeLocal(tx, KEY, backup);
}

/** The record of a backup that holds the books as they are now. */
export async function backupUpToNow(tx: Db, madeAt: Instant): Promise<LastBackup> {
  const newest = await tx
    .selectFrom('sale')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { madeAt, newestSale: newest?.id ?? 0 };
}

/** Whether the oldest sale that is in no backup was saved a month ago or more. */
export async function isBackupDue(books: Books): Promise<boolean> {
  const oldest = await books.db
    .selectFrom('sale')
    .select('createdAt')
    .where('id', '>', (await getLastBackup(books))?.newestSale ?? 0)
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();
  if (!oldest || books.now() - oldest.createdAt < REMIND_AFTER_MS) {
    return false;
  }
  const snoozedAt = await readLocal(books.db, SNOOZE_KEY, z.number());
  return snoozedAt === undefined || Math.abs(books.now() - snoozedAt) >= SNOOZE_MS;
}

export function snoozeBackupReminder(books: Books): Promise<void> {
  return write(books, tx => writeLocal(tx, SNOOZE_KEY, books.now()));
}

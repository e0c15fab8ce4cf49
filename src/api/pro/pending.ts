import type { Books } from '../books';
import { readLocal, writeLocal } from '../database/localState';

/** How long Apple keeps a request for approval open. It never says that one was declined. */
const PENDING_MS = 24 * 60 * 60 * 1000;

const readSince = (books: Books) => readLocal(books.db, 'paymentPendingSince');

/** The App Store lists a purchase only once it is paid for, so the app must remember the wait. */
export function notePending(books: Books): Promise<void> {
  return writeLocal(books.db, 'paymentPendingSince', books.now());
}

export async function endPending(books: Books): Promise<void> {
  if (await readSince(books)) {
    await writeLocal(books.db, 'paymentPendingSince', null);
  }
}

export async function isAwaitingApproval(books: Books): Promise<boolean> {
  const since = await readSince(books);
  return typeof since === 'number' && Math.abs(books.now() - since) < PENDING_MS;
}

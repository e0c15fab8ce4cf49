import type { Transaction } from 'kysely';
import type { Snapshot } from './database/snapshot';
import type { Db, Tables } from './database/tables';
import { newUuid } from './database/uuid';
import type { Device } from './device/types';
import { dayOf, type Day } from './value/day';

/** The one context that every use case takes. */
export interface Books {
  db: Db;
  snapshot: Snapshot;
  device: Device;
  /** The time, in milliseconds since 1970. */
  now: () => number;
  /** Called after each committed write, so that screens read again. */
  onChange: () => void;
}

/** Runs `work` as one transaction. Use `tx` inside: `books.db` would wait for it forever. */
export async function write<T>(
  books: Books,
  work: (tx: Transaction<Tables>) => Promise<T>,
): Promise<T> {
  const result = await books.db.transaction().execute(work);
  books.onChange();
  return result;
}

/** Runs several reads with no write between them. As in `write`, use only `db` inside. */
export function read<T>(books: Books, work: (db: Db) => Promise<T>): Promise<T> {
  // There is one connection, so holding it is enough, and saves a begin and a commit.
  return books.db.connection().execute(work);
}

export function today(books: Books): Day {
  return dayOf(books.now());
}

/** An id for a form to save under, so that saving it twice records it once. */
export function newRequestId(books: Books): Promise<string> {
  return newUuid(books.db);
}

export async function closeBooks({ db }: Books): Promise<void> {
  // In its turn, so that a write under way finishes first.
  await db.connection().execute(async () => {});
  await db.destroy();
}

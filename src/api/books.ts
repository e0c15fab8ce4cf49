import type { Transaction } from 'kysely';
import { createDatabase, type Connection } from './database/dialect';
import { migrate } from './database/migrate';
import type { Db, Tables } from './database/tables';
import type { Device } from './device/types';
import { dayOf, type Day } from './value/day';

/** The one context that every use case takes. */
export interface Books {
  db: Db;
  device: Device;
  /** The time, in milliseconds since 1970. */
  now: () => number;
  /** Called after each committed write, so that screens read again. */
  onChange: () => void;
}

export async function openBooks(
  connection: Connection,
  device: Device,
  { now = Date.now, onChange = () => {} }: Partial<Pick<Books, 'now' | 'onChange'>> = {},
): Promise<Books> {
  const db = createDatabase(connection);
  try {
    await migrate(db);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return { db, device, now, onChange };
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

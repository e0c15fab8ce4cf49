import { sql, type RawBuilder } from 'kysely';
import type { Db } from './tables';

/** `from` is a table's name, with any joins and conditions. */
export async function countRows(db: Db, from: RawBuilder<unknown>): Promise<number> {
  const { rows } = await sql<{ count: number }>`select count(*) as count from ${from}`.execute(db);
  return rows[0].count;
}

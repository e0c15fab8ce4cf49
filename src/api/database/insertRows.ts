import { sql, type Insertable } from 'kysely';
import { rowsOf } from './fragments';
import type { Db, Tables } from './tables';

const BATCH = 2000;

/** Inserts any number of rows that have the same keys, a few statements in all. */
export async function insertRows<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: readonly Insertable<Tables[Name]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof (typeof rows)[number] & string)[];
  for (let start = 0; start < rows.length; start += BATCH) {
    await sql`insert into ${sql.table(table)} (${sql.join(columns.map(name => sql.id(name)))})
      ${rowsOf(rows.slice(start, start + BATCH), columns)}`.execute(db);
  }
}

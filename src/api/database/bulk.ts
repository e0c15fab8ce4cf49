import { CompiledQuery, type Insertable } from 'kysely';
import type { SqlValue } from './dialect';
import type { Db, Tables } from './tables';

// SQLite takes 32,766 values in a statement, and the widest table has under 40 columns.
const BATCH = 500;

/** Runs `statement` over each batch of rows, given to it as the text of a VALUES list. */
async function inBatches<Row>(
  db: Db,
  rows: readonly Row[],
  columns: readonly (keyof Row)[],
  statement: (values: string) => string,
): Promise<void> {
  const marks = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += BATCH) {
    const batch = rows.slice(start, start + BATCH);
    const values: unknown[] = [];
    batch.forEach(row => columns.forEach(column => values.push(row[column])));
    await db.executeQuery(
      CompiledQuery.raw(statement(`values ${batch.map(() => marks).join()}`), values),
    );
  }
}

/** Inserts any number of rows that have the same keys. */
export function insertRows<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: readonly Insertable<Tables[Name]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof (typeof rows)[number] & string)[];
  return inBatches(
    db,
    rows,
    columns,
    values => `insert into ${table} (${columns.join()}) ${values}`,
  );
}

/** Writes the named columns of any number of rows, which `keys` tell apart, each to its own values. */
export function updateRows<Name extends keyof Tables, Column extends keyof Tables[Name] & string>(
  db: Db,
  table: Name,
  rows: readonly Record<NoInfer<Column>, SqlValue>[],
  keys: readonly Column[],
  columns: readonly Column[],
): Promise<void> {
  const all = [...keys, ...columns];
  const pairs = all.map((column, index) => `${column} = next.column${index + 1}`);
  const [where, sets] = [pairs.slice(0, keys.length), pairs.slice(keys.length)];
  return inBatches(
    db,
    rows,
    all,
    values =>
      `update ${table} set ${sets.join()} from (${values}) as next where ${where.join(' and ')}`,
  );
}

/** Runs statements that take no values, in order. */
export async function runAll(db: Db, statements: readonly string[]): Promise<void> {
  for (const statement of statements) {
    await db.executeQuery(CompiledQuery.raw(statement));
  }
}

import { CompiledQuery, type Insertable, type Updateable } from 'kysely';
import type { Db, Tables } from './tables';

// SQLite takes 32,766 values in a statement, and the widest table has under 30 columns.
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

/** Writes the named columns of any number of items, each to its own values. */
export function updateColumns<Column extends keyof Updateable<Tables['item']>>(
  db: Db,
  items: readonly Required<Pick<Updateable<Tables['item']>, Column | 'id'>>[],
  columns: readonly Column[],
): Promise<void> {
  const sets = columns.map((column, index) => `${column} = next.column${index + 2}`).join();
  return inBatches(
    db,
    items,
    ['id', ...columns],
    values => `update item set ${sets} from (${values}) as next where item.id = next.column1`,
  );
}

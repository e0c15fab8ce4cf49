import type { CompiledQuery } from 'kysely';
import type { SqlValue } from './dialect';
import type { Db } from './tables';

/**
 * Builds a query once and fills in its arguments on each run. It is for the path of a sale, where
 * building a query costs as much as running it. `build` must only pass its arguments on as values.
 */
export function precompiled<Args extends SqlValue[], Row>(
  build: (db: Db, ...args: Args) => CompiledQuery<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  let slots: unknown[] = [];
  return async (db, ...args) => {
    if (!query) {
      slots = args.map((_, index) => `\0${index}`);
      query = build(db, ...(slots as Args));
    }
    const parameters = query.parameters.map(value =>
      slots.includes(value) ? args[slots.indexOf(value)] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

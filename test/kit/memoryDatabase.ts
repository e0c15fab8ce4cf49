import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '../../src/api/database/dialect';

export interface MemoryDatabase {
  run: (sql: string, parameters?: SqlValue[]) => unknown[];
  close: () => void;
}

/** The phones' version of SQLite, in memory, binding and reading values as op-sqlite does. */
export function openMemoryDatabase(sqlite3: Sqlite3Static): MemoryDatabase {
  const db = new sqlite3.oo1.DB();
  return {
    run(sql, parameters = []) {
      const statement = db.prepare(sql);
      try {
        parameters.forEach((value, index) => {
          if (
            typeof value === 'number' &&
            (!Number.isInteger(value) || Math.abs(value) >= 2 ** 31)
          ) {
            sqlite3.capi.sqlite3_bind_double(statement, index + 1, value);
          } else {
            statement.bind(index + 1, value);
          }
        });
        const names = statement.columnCount > 0 ? statement.getColumnNames() : [];
        const rows = [];
        while (statement.step()) {
          const values = statement.get([]).map(v => (typeof v === 'bigint' ? Number(v) : v));
          rows.push(Object.fromEntries(names.map((name, index) => [name, values[index]])));
        }
        return rows;
      } finally {
        statement.finalize();
      }
    },
    close: () => db.close(),
  };
}

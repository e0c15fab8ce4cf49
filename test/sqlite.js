import { openMemoryDatabase } from './kit/memoryDatabase';

/** Stands where op-sqlite's native module does, over real SQLite. Its own JavaScript still runs. */
export const sqlite = {
  /** The "file" that the next open gets. It outlives its connections, as a file would. */
  file: null,
  /** Called before each statement. Throw from it to make the statement fail. */
  beforeStatement: null,

  /** Starts over with no file, as on a new phone. */
  reset() {
    sqlite.file = openMemoryDatabase(global.sqlite3);
    sqlite.beforeStatement = null;
  },

  open() {
    const { run } = sqlite.file;
    return {
      async execute(sql, parameters) {
        sqlite.beforeStatement?.(sql);
        return { rows: run(sql, parameters) };
      },
      close() {},
    };
  },
};

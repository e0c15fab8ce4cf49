import type { Connection } from './dialect';

/** Makes a commit survive a power cut. The browser's SQLite has no write-ahead log. */
export async function makeDurable(connection: Connection): Promise<Connection> {
  try {
    await connection.execute('pragma journal_mode = wal');
    await connection.execute('pragma synchronous = full');
    // Without it, iOS leaves a commit in the drive's own cache.
    await connection.execute('pragma fullfsync = on');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}

import type { Connection } from './dialect';

/** Makes a commit survive a power cut. The browser's SQLite has no write-ahead log. */
export async function makeDurable(connection: Connection): Promise<Connection> {
  try {
    await connection.execute('pragma journal_mode = wal');
    await connection.execute('pragma synchronous = full');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}

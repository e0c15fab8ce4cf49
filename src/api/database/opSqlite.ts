import { openAsync } from '@op-engineering/op-sqlite';
import type { Connection } from './dialect';

export async function openFile(): Promise<Connection> {
  const db = await openAsync({ name: 'books.sqlite' });
  return {
    execute: async (sql, parameters) => (await db.execute(sql, parameters)).rows,
    close: () => db.closeAsync(),
  };
}

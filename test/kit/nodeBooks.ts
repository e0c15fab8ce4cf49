import loadSqlite from '@sqlite.org/sqlite-wasm';
import { openBooks } from '../../src/api/backup/openBooks';
import type { Books } from '../../src/api/books';
import { openMemoryDatabase } from './memoryDatabase';
import { nodeDevice } from './nodeDevice';

export async function openMemoryBooks(now?: () => number): Promise<Books> {
  const { run, close } = openMemoryDatabase(await loadSqlite());
  return openBooks(
    { execute: async (...args) => run(...args), close: async () => close() },
    nodeDevice(),
    { now },
  );
}

import loadSqlite from '@sqlite.org/sqlite-wasm';
import { openBooks, type Books } from '../../src/api/books';
import { openMemoryDatabase } from './memoryDatabase';
import { nodeDevice } from './nodeDevice';

export async function openMemoryBooks(): Promise<Books> {
  const { run, close } = openMemoryDatabase(await loadSqlite());
  return openBooks(
    { execute: async (...args) => run(...args), close: async () => close() },
    nodeDevice(),
  );
}

import loadSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from './dialect';
import { BOOKS, mendPoolHeader, movePoolAside, POOL, SNAPSHOT } from './pool.web';

// Runs SQLite on the browser's private file system, which only a worker can use synchronously.

export type Request =
  | { type: 'open'; handle: number; copyOf?: number }
  | { type: 'execute'; handle: number; sql: string; parameters?: SqlValue[] }
  | { type: 'close'; handle: number }
  | { type: 'setAside'; name: string };

export interface Answer {
  id: number;
  rows?: unknown[];
  error?: string;
}

// The books, their journal, and a few snapshots.
const CAPACITY = 6;
const PAGES_AT_ONCE = 256;

const sqlite = loadSqlite();
const opened = new Map<number, { db: Database; path: string }>();
let running: SAHPoolUtil | undefined;

async function startPool(): Promise<SAHPoolUtil> {
  if (!running || running.isPaused()) {
    await mendPoolHeader();
    // By default, SQLite deletes its storage if starting fails.
    const options = {
      name: POOL,
      preserveOnInitFailure: true,
      forceReinitIfPreviouslyFailed: true,
    };
    const pool = await (running?.unpauseVfs() ?? (await sqlite).installOpfsSAHPoolVfs(options));
    pool.getFileNames().forEach(path => path.startsWith(SNAPSHOT) && pool.unlink(path));
    running = pool;
  }
  // A reload during the first launch can leave the pool with too few files.
  await running.reserveMinimumCapacity(CAPACITY);
  return running;
}

/** There is no write-ahead log here, so a reader that must not hold the books up gets its own file. */
async function copyFile(pool: SAHPoolUtil, from: Database, path: string): Promise<void> {
  const pages = from.prepare('select data from sqlite_dbpage');
  const size = Number(from.selectValue('pragma page_size'));
  let more = true;
  try {
    await pool.importDb(path, async () => {
      const chunk = new Uint8Array(PAGES_AT_ONCE * size);
      let filled = 0;
      while (more && filled < chunk.length && (more = pages.step())) {
        chunk.set(pages.getBlob(0)!, filled);
        filled += size;
      }
      return filled > 0 ? chunk.subarray(0, filled) : undefined;
    });
  } finally {
    pages.finalize();
  }
}

function fileOf(handle: number): Database {
  const file = opened.get(handle);
  if (!file) {
    throw new Error('The books are closed');
  }
  return file.db;
}

function close(handle: number): void {
  const file = opened.get(handle);
  opened.delete(handle);
  file?.db.close();
  if (file && file.path !== BOOKS) {
    running?.unlink(file.path);
  }
}

async function answer(request: Request): Promise<unknown[] | void> {
  switch (request.type) {
    case 'open': {
      const { handle, copyOf } = request;
      const pool = await startPool();
      const path = copyOf ? SNAPSHOT + handle : BOOKS;
      if (copyOf) {
        await copyFile(pool, fileOf(copyOf), path);
      }
      opened.set(handle, { db: new pool.OpfsSAHPoolDb(path), path });
      return;
    }
    case 'execute': {
      const { handle, sql, parameters: bind } = request;
      return fileOf(handle).exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
    }
    case 'close':
      return close(request.handle);
    case 'setAside':
      [...opened.keys()].forEach(close);
      running?.pauseVfs();
      return movePoolAside(request.name);
  }
}

// Failures go back to the page. SQLite would also print each one.
sqlite.then(({ config }) => Object.assign(config, { warn() {}, error() {} }));

onmessage = ({ data: { id, request } }: MessageEvent<{ id: number; request: Request }>) =>
  answer(request).then(
    rows => postMessage({ id, rows }),
    (error: unknown) => postMessage({ id, error: String(error) }),
  );

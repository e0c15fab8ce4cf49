import { Refusal } from '../refusal';
import type { Connection } from './dialect';
import type { Answer, Request } from './worker.web';

// On a reload, the page that is closing can hold the lock a moment longer.
const WAIT_MS = 1500;
let locked = false;

/** Whether this is the one tab that can have the books open. */
export const holdsBooks = (): boolean => locked;

/** Holds the lock until the tab closes. */
function lockToThisTab(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('books', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        locked = true;
        resolve();
        return new Promise(() => {});
      })
      .catch(() =>
        reject(new Refusal('The app is open in another tab. Use that tab, or close it first.')),
      );
  });
}

let worker: Worker | undefined;
let lastId = 0;
const waiting = new Map<number, (answer: Omit<Answer, 'id'>) => void>();

function startWorker(): Worker {
  const started = new Worker(new URL('./worker.web.ts', import.meta.url), { type: 'module' });
  started.onmessage = ({ data }: MessageEvent<Answer>) => waiting.get(data.id)?.(data);
  started.onerror = () => {
    // The next request starts another, so that trying again can succeed.
    started.terminate();
    worker = undefined;
    waiting.forEach(answer => answer({ error: "The browser couldn't start its storage" }));
  };
  return started;
}

export function runningWorker(): Worker {
  return (worker ??= startWorker());
}

function ask(request: Request): Promise<unknown[]> {
  const id = ++lastId;
  return new Promise((resolve, reject) => {
    waiting.set(id, ({ rows = [], error }) => {
      waiting.delete(id);
      return error === undefined ? resolve(rows) : reject(new Error(error));
    });
    runningWorker().postMessage({ id, request });
  });
}

async function openHandle(copyOf?: number): Promise<Connection> {
  const handle = ++lastId;
  await ask({ type: 'open', handle, copyOf });
  return {
    execute: (sql, parameters) => ask({ type: 'execute', handle, sql, parameters }),
    openAgain: () => openHandle(handle),
    close: async () => {
      await ask({ type: 'close', handle });
    },
  };
}

export async function connect(): Promise<Connection> {
  if (!locked) {
    await lockToThisTab();
  }
  // Asks the browser not to evict the books when the disk runs low. If it declines, backups are urged sooner.
  navigator.storage.persist().catch(() => {});
  return openHandle();
}

export async function setFileAside(name: string): Promise<void> {
  await ask({ type: 'setAside', name });
}

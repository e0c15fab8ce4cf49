import { Refusal } from '../refusal';
import type { Connection } from './dialect';
import { openFile } from './opSqlite';

// On a reload, the page that is closing can hold the lock a moment longer.
const WAIT_MS = 1500;
let locked = false;

/** Holds the lock until the tab closes: only one tab can have the file open. */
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

export async function connect(): Promise<Connection> {
  if (!locked) {
    await lockToThisTab();
  }
  // Asks the browser not to evict the books when the disk runs low. It may decline.
  navigator.storage.persist().catch(() => {});
  return openFile();
}

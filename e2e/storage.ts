import type { Page } from '@playwright/test';

/** A page of the same site that does not run the app, and so holds none of its files open. */
export const leaveApp = (page: Page) => page.goto('/icon.svg');

/** Overwrites bytes of the largest file in SQLite's pool, whose own header is the first 4,096. */
export async function overwrite(page: Page, at: number, bytes: number[]) {
  await leaveApp(page);
  await page.evaluate(
    async ([position, data]) => {
      const root = await navigator.storage.getDirectory();
      const pool = await (await root.getDirectoryHandle('.opsqlite-opfs-sahpool')).getDirectoryHandle('.opaque');
      const files = [];
      for await (const handle of pool.values()) {
        files.push({ handle, size: (await handle.getFile()).size });
      }
      const [{ handle }] = files.sort((a, b) => b.size - a.size);
      // The closing worker can hold the file a moment longer.
      for (let tries = 0; ; tries++) {
        try {
          const stream = await handle.createWritable({ keepExistingData: true });
          await stream.write({ type: 'write', position, data: new Uint8Array(data) });
          return await stream.close();
        } catch (error) {
          await new Promise((resolve, reject) => (tries < 100 ? setTimeout(resolve, 100) : reject(error)));
        }
      }
    },
    [at, bytes] as const,
  );
}

/** The names in one of the app's private folders. */
export function listFiles(page: Page, name: 'kept' | 'aside') {
  return page.evaluate(async folder => {
    const files = await (await navigator.storage.getDirectory()).getDirectoryHandle('files', { create: true });
    return Array.fromAsync((await files.getDirectoryHandle(folder, { create: true })).keys());
  }, name);
}

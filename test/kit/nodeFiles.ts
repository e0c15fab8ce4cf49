import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { filesOn } from '../../src/api/device/filesOn';
import type { Files, ReadableFile } from '../../src/api/device/fileTypes';

let root: string | undefined;

/** Where a path of the file service is on disk: in a temporary folder that goes at exit. */
export function onDisk(path: string): string {
  if (!root) {
    const made = (root = mkdtempSync(join(tmpdir(), 'inventory-files-')));
    process.on('exit', () => rmSync(made, { recursive: true, force: true }));
  }
  return join(root, path);
}

/** Any file on disk, as if the owner had picked it. */
export async function openFileOnDisk(path: string): Promise<ReadableFile> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    size,
    async read(start = 0, end = size) {
      const bytes = new Uint8Array(Math.max(0, Math.min(end, size) - start));
      const file = await open(path);
      try {
        return bytes.subarray(0, (await file.read(bytes, 0, bytes.length, start)).bytesRead);
      } finally {
        await file.close();
      }
    },
  };
}

/** Real files, with nobody to share them with and nobody to pick one. */
export function nodeFiles(): Files {
  return {
    ...filesOn({
      async write(path, fill) {
        await mkdir(dirname(onDisk(path)), { recursive: true });
        const file = await open(onDisk(path), 'w');
        try {
          await fill(bytes => file.appendFile(bytes));
        } finally {
          await file.close();
        }
      },
      open: async path => (existsSync(onDisk(path)) ? openFileOnDisk(onDisk(path)) : null),
      list: async folder => (existsSync(onDisk(folder)) ? readdir(onDisk(folder)) : []),
      rename: (from, to) => rename(onDisk(from), onDisk(to)),
      remove: path => rm(onDisk(path), { recursive: true, force: true }),
    }),
    share: async () => true,
    save: async () => true,
    pick: async () => null,
  };
}

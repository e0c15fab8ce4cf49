import type { Files, Fill, OutboxFile, ReadableFile } from './fileTypes';

/** What a platform supplies. A path is relative, and starts with `outbox` or `kept`. */
export interface Disk {
  /** Creates the file, and its folders if need be. */
  write: (path: string, fill: Fill) => Promise<void>;
  open: (path: string) => Promise<ReadableFile | null>;
  /** The names in a folder: none if it is missing. */
  list: (folder: string) => Promise<string[]>;
  /** Replaces any file at `to`. Both are in one folder. */
  rename: (from: string, to: string) => Promise<void>;
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: string) => Promise<void>;
}

// An app that a file was shared to may read it well after the share sheet has closed.
const OUTBOX_LIFE_MS = 24 * 60 * 60 * 1000;
const UNFINISHED = '.part';
let foldersMade = 0;
const drafts = new Set<string>();

/** The folder's name starts with the time, which is how `clearOld` knows its age. */
export function newOutboxFile(name: string): OutboxFile {
  return { name, folder: `outbox/${Date.now()}-${foldersMade++}` };
}

export const pathOf = ({ folder, name }: OutboxFile): string => `${folder}/${name}`;

/** The part of the file service that is the same on every platform. */
export function filesOn(disk: Disk): Omit<Files, 'share' | 'save' | 'pick'> {
  async function writeWhole(path: string, fill: Fill, leftover: string) {
    try {
      await disk.write(path, fill);
    } catch (error) {
      await disk.remove(leftover).catch(() => {});
      throw error;
    }
  }

  async function clear(folder: string, unwanted: (name: string) => boolean) {
    for (const name of (await disk.list(folder)).filter(unwanted)) {
      await disk.remove(`${folder}/${name}`);
    }
  }

  async function clearOld() {
    await Promise.all([
      clear('outbox', name => Math.abs(Date.now() - parseInt(name, 10)) > OUTBOX_LIFE_MS),
      clear('kept', name => name.endsWith(UNFINISHED) && !drafts.has(name)),
    ]).catch(() => {});
  }

  return {
    async write(name, fill) {
      await clearOld();
      const file = newOutboxFile(name);
      await writeWhole(pathOf(file), fill, file.folder);
      return file;
    },
    discard: file => disk.remove(file.folder),
    clearOld,
    async keep(name, fill) {
      const draft = `${Date.now()}-${foldersMade++}${UNFINISHED}`;
      drafts.add(draft);
      try {
        await writeWhole(`kept/${draft}`, fill, `kept/${draft}`);
        await disk.rename(`kept/${draft}`, `kept/${name}`);
      } finally {
        drafts.delete(draft);
      }
    },
    openKept: name => disk.open(`kept/${name}`),
    listKept: () => disk.list('kept'),
    removeKept: name => disk.remove(`kept/${name}`),
  };
}

import type { Files, Fill, OutboxFile, ReadableFile } from './fileTypes';

/** What a platform supplies. A path is relative, and starts with `outbox` or `kept`. */
export interface Disk {
  /** Creates the file, and its folders if need be. */
  write: (path: string, fill: Fill) => Promise<void>;
  open: (path: string) => Promise<ReadableFile | null>;
  /** The names in a folder: none if it is missing. */
  list: (folder: string) => Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove: (path: string) => Promise<void>;
}

// An app that a file was shared to may read it well after the share sheet has closed.
const OUTBOX_LIFE_MS = 24 * 60 * 60 * 1000;
let foldersMade = 0;

/** The folder's name starts with the time, which is how `clearOld` knows its age. */
export function newOutboxFile(name: string): OutboxFile {
  return { name, folder: `outbox/${Date.now()}-${foldersMade++}` };
}

export const pathOf = ({ folder, name }: OutboxFile): string => `${folder}/${name}`;

/** The part of the file service that is the same on every platform. */
export function filesOn(disk: Disk): Omit<Files, 'share' | 'pick'> {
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

  const clearOld = () =>
    clear('outbox', name => Math.abs(Date.now() - parseInt(name, 10)) > OUTBOX_LIFE_MS).catch(
      () => {},
    );

  return {
    async write(name, fill) {
      await clearOld();
      const file = newOutboxFile(name);
      await writeWhole(pathOf(file), fill, file.folder);
      return file;
    },
    discard: file => disk.remove(file.folder),
    clearOld,
    keep: (name, fill) => writeWhole(`kept/${name}`, fill, `kept/${name}`),
    openKept: name => disk.open(`kept/${name}`),
    clearKept: except => clear('kept', name => !except.includes(name)),
  };
}

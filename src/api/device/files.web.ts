import { filesOn, pathOf, type Disk } from './filesOn';
import type { Files, ReadableFile } from './fileTypes';

// A download goes on reading its address for a while after the click.
const LINK_LIFE_MS = 60_000;

/** Under `files` in the browser's private file system, where SQLite has a folder of its own. */
async function folderAt(names: string[]): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of ['files', ...names]) {
    folder = await folder.getDirectoryHandle(name, { create: true });
  }
  return folder;
}

async function locate(path: string): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
  const names = path.split('/');
  return { folder: await folderAt(names.slice(0, -1)), name: names[names.length - 1] };
}

async function fileAt(path: string): Promise<File> {
  const { folder, name } = await locate(path);
  return (await folder.getFileHandle(name)).getFile();
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') {
    return null;
  }
  throw error;
}

const readable = (file: File): ReadableFile => ({
  name: file.name,
  size: file.size,
  read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
});

const disk: Disk = {
  async write(path, fill) {
    const { folder, name } = await locate(path);
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
    try {
      await fill(bytes => stream.write(bytes as Uint8Array<ArrayBuffer>));
    } catch (error) {
      await stream.abort();
      throw error;
    }
    await stream.close();
  },
  open: path => fileAt(path).then(readable, nullIfMissing),
  async list(path) {
    const names = [];
    for await (const name of (await folderAt([path])).keys()) {
      names.push(name);
    }
    return names;
  },
  async rename(from, to) {
    const { folder, name } = await locate(from);
    await (await folder.getFileHandle(name)).move(folder, (await locate(to)).name);
  },
  async remove(path) {
    const { folder, name } = await locate(path);
    await folder.removeEntry(name, { recursive: true }).catch(nullIfMissing);
  },
};

export const files: Files = {
  ...filesOn(disk),
  async share(outgoing, type) {
    for (const file of outgoing) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await fileAt(pathOf(file))], { type }));
      link.download = file.name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
    }
    return true;
  },
  async save(file, type) {
    try {
      const target = await window.showSaveFilePicker?.({ suggestedName: file.name });
      if (target) {
        await (await fileAt(pathOf(file))).stream().pipeTo(await target.createWritable());
        return true;
      }
    } catch (error) {
      // The dialog opens only just after a tap, which a large backup outlasts.
      if (!(
        error instanceof DOMException && ['AbortError', 'SecurityError'].includes(error.name)
      )) {
        throw error;
      }
      if (error.name === 'AbortError') {
        return false;
      }
    }
    await files.share([file], type);
    return true;
  },
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        input.remove();
        resolve(input.files?.[0] ? readable(input.files[0]) : null);
      };
      // Safari drops the events of an input that is not in the page.
      document.body.append(input);
      input.click();
    }),
};

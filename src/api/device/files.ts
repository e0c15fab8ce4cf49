import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { filesOn, newOutboxFile, pathOf, type Disk } from './filesOn';
import type { Files, OutboxFile, ReadableFile } from './fileTypes';

const { fs } = BlobUtil;

// On Android, only files in the cache can be shared.
const absolute = (path: string) =>
  `${path.startsWith('outbox') ? fs.dirs.CacheDir : fs.dirs.DocumentDir}/${path}`;

async function remove(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** blob-util cannot read at an offset, so the range goes through a file of its own. */
async function readRange(path: string, start = 0, end?: number): Promise<Uint8Array> {
  if (start === 0 && end === undefined) {
    return fromBase64(await fs.readFile(path, 'base64'));
  }
  const last = Math.min(end ?? Infinity, (await fs.stat(path)).size);
  if (start >= last) {
    return new Uint8Array();
  }
  const slice = newOutboxFile('slice');
  await fs.mkdir(absolute(slice.folder));
  try {
    await fs.slice(path, absolute(pathOf(slice)), start, last);
    return await readRange(absolute(pathOf(slice)));
  } finally {
    await remove(absolute(slice.folder));
  }
}

const disk: Disk = {
  async write(path, fill) {
    await fs.writeFile(absolute(path), '', 'utf8');
    await fill(async bytes => {
      await fs.appendFile(absolute(path), toBase64(bytes), 'base64');
    });
  },
  async open(path) {
    if (!(await fs.exists(absolute(path)))) {
      return null;
    }
    const { filename, size } = await fs.stat(absolute(path));
    return { name: filename, size, read: (start, end) => readRange(absolute(path), start, end) };
  },
  list: async folder => ((await fs.exists(absolute(folder))) ? fs.ls(absolute(folder)) : []),
  async rename(from, to) {
    // iOS refuses to move a file onto another.
    await remove(absolute(to));
    await fs.mv(absolute(from), absolute(to));
  },
  remove: path => remove(absolute(path)),
};

/** Takes over a file that another library made. Phones only. Fails if there is none at `path`. */
export async function moveToOutbox(path: string, name: string): Promise<OutboxFile> {
  const file = newOutboxFile(name);
  await fs.mkdir(absolute(file.folder));
  await fs.mv(path, absolute(pathOf(file)));
  return file;
}

/** A picked file may live in another app or in the cloud. Returns the path of a copy of it. */
async function copyIn(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  const file = await moveToOutbox(path, 'picked');
  await remove(path.slice(0, path.lastIndexOf('/')));
  return absolute(pathOf(file));
}

async function pickFile(): Promise<ReadableFile> {
  // Any type: Android's apps disagree on the type of a CSV file, and would grey it out.
  const [{ uri, name, size }] = await pick();
  // Copied at the first read, so that a file that is too large can be refused at once.
  let copying: Promise<string> | undefined;
  const copy = () => (copying ??= copyIn(uri));
  return {
    name: name ?? 'Unnamed file',
    size: size ?? (await fs.stat(await copy())).size,
    // Android refuses to copy an empty file.
    read: async (start, end) =>
      size === 0 ? new Uint8Array() : readRange(await copy(), start, end),
  };
}

const urlOf = (file: OutboxFile) =>
  `file://${absolute(pathOf(file)).split('/').map(encodeURIComponent).join('/')}`;

async function saveFile(file: OutboxFile, mimeType: string): Promise<true> {
  const [{ error }] = await saveDocuments({
    sourceUris: [urlOf(file)],
    fileName: file.name,
    mimeType,
    copy: true,
  });
  // Android resolves even when the writing failed.
  if (error) {
    throw new Error(error);
  }
  return true;
}

const ifCancelled =
  <Answer>(answer: Answer) =>
  (error: unknown): Answer => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return answer;
    }
    throw error;
  };

export const files: Files = {
  ...filesOn(disk),
  async share(outgoing, type) {
    const urls = outgoing.map(urlOf);
    // On Android, `urls` is offered only to the apps that accept several files.
    const content = urls.length === 1 ? { url: urls[0] } : { urls };
    const { success } = await Share.open({ ...content, type, failOnCancel: false });
    return success || (Platform.OS === 'android' && 'unknown');
  },
  save: (file, mimeType) => saveFile(file, mimeType).catch(ifCancelled(false)),
  pick: () => pickFile().catch(ifCancelled(null)),
};

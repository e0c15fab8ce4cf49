import { Buffer } from 'node:buffer';
import BlobUtil, { disk } from 'react-native-blob-util';

const offered = new Map();
let next = null;
let copies = 0;

/** What the owner picks the next time. Without it, they back out. `size` is what the system says. */
export function willPick(name, content, size = Buffer.from(content).length) {
  next = { uri: `content://documents/${offered.size}`, name, size };
  offered.set(next.uri, Buffer.from(content));
}

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const isErrorWithCode = error => typeof error === 'object' && !!error && 'code' in error;

export const pick = jest.fn(async () => {
  const picked = next;
  next = null;
  if (!picked) {
    throw Object.assign(new Error('user canceled'), { code: errorCodes.OPERATION_CANCELED });
  }
  return [picked];
});

export const keepLocalCopy = jest.fn(async ({ files: [{ uri, fileName }] }) => {
  if (offered.get(uri).length === 0) {
    return [{ status: 'error', sourceUri: uri, copyError: 'No data was copied' }];
  }
  const path = `${BlobUtil.fs.dirs.CacheDir}/copy ${copies++}/${fileName}`;
  disk.put(path, offered.get(uri));
  return [{ status: 'success', sourceUri: uri, localUri: `file://${encodeURI(path)}` }];
});

export const saveDialog = {
  /** Each file that was saved, as `{ name, bytes }`. */
  saved: [],
  /** `cancel` backs out. `fail` resolves with an error, as Android does. */
  answer: 'save',
};

export const saveDocuments = jest.fn(async ({ sourceUris: [uri], fileName: name }) => {
  if (saveDialog.answer === 'cancel') {
    throw Object.assign(new Error('user canceled'), { code: errorCodes.OPERATION_CANCELED });
  }
  const error =
    saveDialog.answer === 'fail' ? 'write failed: ENOSPC (No space left on device)' : null;
  if (!error) {
    saveDialog.saved.push({
      name,
      bytes: disk.read(decodeURIComponent(uri.replace('file://', ''))),
    });
  }
  return [{ uri: `content://documents/${name}`, name, error }];
});

import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import BlobUtil, { disk } from 'react-native-blob-util';

export const shareSheet = {
  /** Each file that was sent, as `{ name, type, bytes }`. */
  sent: [],
  /** Whether the owner closes the sheet without sending. */
  dismissed: false,
  /** Whether the chosen app sends the file and reports nothing, as Gmail does on Android. */
  silent: false,
  reset() {
    shareSheet.silent = false;
    shareSheet.sent = [];
    shareSheet.dismissed = false;
  },
};

export default {
  open: jest.fn(async ({ url, urls = [url], type, failOnCancel = true }) => {
    const files = urls.map(address => {
      const path = fileURLToPath(address);
      if (!path.startsWith(`${BlobUtil.fs.dirs.CacheDir}/`)) {
        throw new Error(`Android cannot share ${path}`);
      }
      return { name: basename(path), type, bytes: disk.read(path) };
    });
    if (!shareSheet.dismissed) {
      shareSheet.sent.push(...files);
    }
    if (!shareSheet.dismissed && !shareSheet.silent) {
      return { success: true, message: '' };
    }
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true, message: '' };
  }),
};

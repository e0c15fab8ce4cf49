import BlobUtil, { disk } from 'react-native-blob-util';

const ANDROID_TIMEOUT_MS = 30_000;

/** The "PDF" holds the HTML that it was made from. */
export const converter = {
  /** Android is the stricter phone, and iOS the one that lies. */
  platform: 'android',
  /** What goes wrong the next time: `noPage`, `noPages` or `noRoom`. */
  next: null,
  /** The conversion that is under way. */
  current: null,
  reset() {
    Object.assign(converter, { platform: 'android', next: null, current: null });
  },
};

const refusal = (code, message) => Object.assign(new Error(message), { code });
const never = () => new Promise(() => {});

async function onAndroid({ html, fileName, directory }, fault) {
  if (fileName.includes('/') || fileName.length < 3) {
    throw refusal('INVALID_FILENAME', 'RNHTMLtoPDF error: Invalid fileName parameter.');
  }
  if (converter.current) {
    throw refusal('CONVERSION_IN_PROGRESS', 'Another PDF conversion is currently in progress');
  }
  const folder = directory ? `/external/${directory}` : BlobUtil.fs.dirs.CacheDir;
  const filePath = `${folder}/${fileName}4815162342.pdf`;
  // It makes the file first, and leaves it behind if it fails.
  disk.put(filePath, '');
  converter.current = {};
  try {
    await Promise.resolve();
    if (fault === 'noPage') {
      await new Promise(resolve => setTimeout(resolve, ANDROID_TIMEOUT_MS));
      throw refusal('PDF_CONVERSION_TIMEOUT', 'PDF conversion timed out');
    }
    if (fault) {
      throw fault === 'noRoom'
        ? refusal('PDF_WRITE_ERROR', 'write failed: ENOSPC (No space left on device)')
        : refusal('PDF_LAYOUT_FAILED', 'Layout failed');
    }
    disk.put(filePath, html);
    return { filePath, numberOfPages: '1', base64: '' };
  } finally {
    converter.current = null;
  }
}

/** It never rejects: it forgets a conversion that another overtakes, and ignores a failed write. */
async function onIos({ html, fileName }, fault) {
  const own = (converter.current = {});
  await Promise.resolve();
  if (converter.current !== own || fault === 'noPage') {
    return never();
  }
  const filePath = `/app/tmp/${fileName}.pdf`;
  if (fault !== 'noRoom' && !fileName.includes('/')) {
    disk.put(filePath, fault === 'noPages' ? '%PDF-1.3' : html);
  }
  return { filePath, numberOfPages: fault === 'noPages' ? '0' : '1', base64: '' };
}

export const generatePDF = jest.fn(options => {
  const fault = converter.next;
  converter.next = null;
  return (converter.platform === 'ios' ? onIos : onAndroid)(options, fault);
});

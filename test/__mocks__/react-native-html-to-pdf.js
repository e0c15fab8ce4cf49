import BlobUtil, { disk } from 'react-native-blob-util';

let converting = false;

/** As on Android, which is the stricter phone. The "PDF" holds the HTML that it was made from. */
export const generatePDF = jest.fn(async ({ html, fileName, directory }) => {
  if (converting) {
    throw new Error('Another PDF conversion is currently in progress');
  }
  if (fileName.includes('/') || fileName.length < 3) {
    throw new Error('RNHTMLtoPDF error: Invalid fileName parameter.');
  }
  converting = true;
  await Promise.resolve();
  converting = false;
  const folder = directory ? `/external/${directory}` : BlobUtil.fs.dirs.CacheDir;
  const filePath = `${folder}/${fileName}4815162342.pdf`;
  disk.put(filePath, html);
  return { filePath, numberOfPages: '1', base64: '' };
});

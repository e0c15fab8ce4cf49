import { disk } from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import { shareSheet } from 'react-native-share';
import { pdf, PDF_TIMEOUT_MS } from './pdf';

const printable = name => ({ name, html: `<p>${name}</p>`, paper: { width: 595, height: 842 } });
const fileNames = () => disk.files().map(path => path.split('/').at(-1));

beforeEach(() => {
  jest.useFakeTimers();
  disk.reset();
  shareSheet.reset();
});
afterEach(() => jest.useRealTimers());

test('asks for a white sheet of the right size, with no margins of its own', async () => {
  await pdf.make(printable('INV-0001'));
  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842, padding: 0, bgColor: '#FFFFFF' }),
  );
});

test('jobs that overlap take turns, and each shares its own file under its own name', async () => {
  const made = await Promise.all(['1', '2'].map(name => pdf.make(printable(name))));
  await made[1].share();
  await made[0].share();
  expect(shareSheet.sent.map(({ name, bytes }) => [name, bytes.toString()])).toEqual([
    ['2.pdf', '<p>2</p>'],
    ['1.pdf', '<p>1</p>'],
  ]);
});

test('a job that hangs times out, and the next one runs', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  const stuck = pdf.make(printable('stuck')).catch(error => error.message);
  const next = pdf.make(printable('next'));
  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS);
  expect(await stuck).toBe('The PDF took too long');
  await next;
  expect(fileNames()).toEqual(['next.pdf']);
});

test('success without a file is a failure', async () => {
  generatePDF.mockResolvedValueOnce({ filePath: '/app/tmp/never-written.pdf' });
  await expect(pdf.make(printable('INV-0001'))).rejects.toThrow('ENOENT');
});

test('old PDFs and the remains of a failed one are cleared, and nothing else', async () => {
  await pdf.make(printable('old'));
  generatePDF.mockImplementationOnce(async ({ fileName }) => {
    disk.put(`/app/cache/${fileName}123.pdf`, '');
    throw new Error('PDF_WRITE_FAILED');
  });
  await expect(pdf.make(printable('failed'))).rejects.toThrow();
  disk.put('/app/cache/other.pdf', 'not ours');

  jest.advanceTimersByTime(25 * 60 * 60 * 1000);
  await pdf.make(printable('new'));
  expect(fileNames()).toEqual(['other.pdf', 'new.pdf']);
});

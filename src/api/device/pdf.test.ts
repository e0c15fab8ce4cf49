import { disk } from 'react-native-blob-util';
import { converter, generatePDF } from 'react-native-html-to-pdf';
import { shareSheet } from 'react-native-share';
import { pdf, PDF_TIMEOUT_MS } from './pdf';

const printable = name => ({ name, html: `<p>${name}</p>`, paper: { width: 595, height: 842 } });
const fileNames = () => disk.files().map(path => path.split('/').at(-1));

beforeEach(() => {
  jest.useFakeTimers();
  disk.reset();
  converter.reset();
  shareSheet.reset();
});
afterEach(() => jest.useRealTimers());

test('asks for a white sheet of the right size, with no margins of its own', async () => {
  await pdf.make(printable('INV-0001'));
  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842, padding: 0, bgColor: '#FFFFFF' }),
  );
});

test.each(['android', 'ios'])(
  'on %s, jobs that overlap take turns, and each shares its own file',
  async platform => {
    converter.platform = platform;
    const made = await Promise.all(['1', '2'].map(name => pdf.make(printable(name))));
    await made[1].share();
    await made[0].share();
    expect(shareSheet.sent.map(({ name, bytes }) => [name, bytes.toString()])).toEqual([
      ['2.pdf', '<p>2</p>'],
      ['1.pdf', '<p>1</p>'],
    ]);
  },
);

test.each([
  ['android', 'noPage', 'timed out'],
  ['android', 'noPages', 'Layout failed'],
  ['android', 'noRoom', 'ENOSPC'],
  ['ios', 'noPage', 'timed out'],
  ['ios', 'noPages', 'no pages'],
  ['ios', 'noRoom', 'ENOENT'],
])('on %s, %s is a failure, and the next job runs', async (platform, fault, message) => {
  Object.assign(converter, { platform, next: fault });
  const failed = pdf.make(printable('failed')).catch(error => error.message);
  const next = pdf.make(printable('next'));
  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS);
  expect(await failed).toContain(message);
  await (await next).share();
  expect(shareSheet.sent.map(({ bytes }) => bytes.toString())).toEqual(['<p>next</p>']);
  expect(fileNames()).not.toContain('failed.pdf');
});

test('old PDFs and the remains of a failed one are cleared, and nothing else', async () => {
  await pdf.make(printable('old'));
  converter.next = 'noRoom';
  await expect(pdf.make(printable('failed'))).rejects.toThrow();
  disk.put('/app/cache/other.pdf', 'not ours');

  jest.advanceTimersByTime(25 * 60 * 60 * 1000);
  await pdf.make(printable('new'));
  expect(fileNames()).toEqual(['other.pdf', 'new.pdf']);
});

import fc from 'fast-check';
import { disk } from 'react-native-blob-util';
import { openShop } from '../../../test/shop';
import { sqlite } from '../../../test/sqlite';
import { causeOf, explain } from '../cause';
import { Refusal } from '../refusal';
import { describe as describeError } from './describe';
import { clearLog, logError, logText, MOST_ENTRIES, readLog } from './log';

let shop;
beforeEach(async () => {
  disk.reset();
  shop = await openShop();
  await clearLog(shop.books);
});

const failureOf = work => work.then(null, error => error);

test("SQLite's own error for a full disk is known", async () => {
  const { run } = sqlite.file;
  run(`pragma max_page_count = ${run('pragma page_count')[0].page_count}`);
  let error;
  for (let count = 0; !(error instanceof Error) && count < 500; count++) {
    error = await failureOf(shop.addItem({ notes: 'x'.repeat(2000) }));
  }
  expect(causeOf(error)).toBe('fullDisk');
  expect(explain(error, 'Failed')).toMatch(/out of space/);
});

test.each([
  ['fullDisk', new Error('write failed: ENOSPC (No space left on device)')],
  ['fullDisk', new Error('You can’t save the file “a” because the volume is out of space.')],
  ['fullDisk', { name: 'QuotaExceededError', message: '' }],
  ['fullDisk', new Refusal("Couldn't make the PDF", undefined, { cause: new Error('ENOSPC') })],
  ['damagedBooks', new Error('[op-sqlite] statement execution error: file is not a database')],
  ['damagedBooks', 'SQLITE_CORRUPT: database disk image is malformed'],
  ['bug', new Refusal('"No space left" is already a category')],
  ['bug', new Error('disk I/O error')],
  ['bug', undefined],
])('the cause is %s for %s', (cause, error) => {
  expect(causeOf(error)).toBe(cause);
});

test('nothing that an error quotes reaches the log', () => {
  const secret = fc.constantFrom('Zoë Hart', 'zoe@example.com', '555 0199', '1234.56', 'Hart');
  const around = fc.constantFrom('', ' ', "'", '\n    at ', '/files/', '\n', ' (', ':1:2', '@');
  fc.assert(
    fc.property(around, secret, around, (before, text, after) => {
      const quoted = `Cannot read properties${before}${text}${after}`;
      const wrapped = new Refusal(quoted, undefined, { cause: new TypeError(quoted) });
      for (const error of [new Error(quoted), quoted, { code: text, name: text }, wrapped]) {
        expect(describeError(error)).not.toMatch(/Zoë|Hart|zoe@|0199|1234\.56/);
      }
    }),
    { numRuns: 300 },
  );
});

test('an entry says where, when and what, also from a Hermes stack', async () => {
  const error = new Error('UNIQUE constraint failed: item.barcodeKey');
  error.stack = `Error: ${error.message}\n    at saveItem (address at /data/index.bundle:1:8042)`;
  await logError(shop.books, 'ItemEdit', error);
  await logError(shop.books, 'ItemEdit', error);
  expect(logText(await readLog(shop.books))).toBe(
    '2026-03-10T12:00:00.000Z ItemEdit: bug (2 times)\n' +
      'Error, UNIQUE constraint failed: item.barcodeKey\nat saveItem index.bundle:1:8042',
  );
});

test('it keeps the latest entries, and needs nothing from the books', async () => {
  sqlite.beforeStatement = () => {
    throw new Error('file is not a database');
  };
  await Promise.all(Array.from({ length: 60 }, (_, at) => logError(shop.books, `Place ${at}`, '')));
  const entries = await readLog(shop.books);
  expect(entries).toHaveLength(MOST_ENTRIES);
  expect([entries[0].where, entries.at(-1).where]).toEqual(['Place 59', 'Place 10']);
});

test('a full disk is written down once there is room, and a torn file starts afresh', async () => {
  const { books } = shop;
  await books.device.logFile.write('[{"at":');
  disk.beforeWrite = () => {
    throw new Error('ENOSPC');
  };
  await logError(books, 'NewSale', new Error('database or disk is full'));
  disk.beforeWrite = null;
  expect(await readLog(books)).toMatchObject([{ where: 'NewSale', cause: 'fullDisk' }]);
  expect(await books.device.logFile.read()).toContain('fullDisk');
});

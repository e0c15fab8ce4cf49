import fc from 'fast-check';
import { backUp, pickAndCheck, restore, rewrite } from '../../../test/backupFiles';
import { dumpTables, openShop } from '../../../test/shop';
import { Refusal } from '../refusal';
import { CUT_OFF, DAMAGED, MAX_BACKUP_BYTES, NEWER, NOT_A_BACKUP, TOO_LARGE } from './format';
import { checkBackup } from './restoreBackup';

let books;
let good: Buffer;

beforeEach(async () => {
  const shop = await openShop();
  await shop.sell([[await shop.addItem({ name: 'Crème' }), 3]]);
  books = shop.books;
  good = await backUp(books);
});

const refusal = (attempt: Promise<unknown>) =>
  attempt.then(
    () => 'accepted',
    error => (error instanceof Refusal ? error.message : error),
  );
const checked = bytes => refusal(pickAndCheck(books, bytes));

test.each(['', 'Name,Price\nCandle,5\n', 'SQLite format 3\0', '{"format":1}', '2026'])(
  'the foreign file %j is named as such',
  async content => expect(await checked(content)).toBe(NOT_A_BACKUP),
);

test('a newer backup asks for an update, whatever follows its title', async () => {
  expect(await checked('Small Business Inventory backup, format 99\n\xff')).toBe(NEWER);
});

test('a file past the limit is refused unread', async () => {
  const file = { name: 'a', size: MAX_BACKUP_BYTES + 1, read: jest.fn() };
  expect(await refusal(checkBackup(books, file))).toBe(TOO_LARGE);
  expect(file.read).not.toHaveBeenCalled();
});

test('a backup that stops at any byte is cut off', async () => {
  const causes = new Set();
  for (let size = 1; size < good.length; size++) {
    const bytes = new Uint8Array(good.subarray(0, size));
    const file = { name: 'a', size, read: async (start, end) => bytes.subarray(start, end) };
    causes.add(await refusal(checkBackup(books, file)));
  }
  expect([...causes]).toEqual([CUT_OFF]);
});

test('a line that is lost, repeated, moved or added is damage', async () => {
  const lines = good.toString().split(/(?<=\n)/);
  const variants = [
    lines.toSpliced(3, 1),
    lines.toSpliced(3, 0, lines[3]),
    lines.toSpliced(3, 2, lines[4], lines[3]),
    [...lines, 'more'],
  ];
  for (const variant of variants) {
    expect(await checked(variant.join(''))).toBe(DAMAGED);
  }
});

test('any changed byte, and any noise, is refused with a cause', async () => {
  const changed = fc.tuple(fc.nat(), fc.integer({ min: 1, max: 255 })).map(([at, by]) => {
    const bytes = Buffer.from(good);
    bytes[at % bytes.length] += by;
    return bytes;
  });
  const noise = fc
    .tuple(fc.nat(300), fc.uint8Array({ maxLength: 200 }))
    .map(([kept, bytes]) => Buffer.concat([good.subarray(0, kept), bytes]));
  await fc.assert(
    fc.asyncProperty(fc.oneof(changed, noise), async bytes => {
      expect([NOT_A_BACKUP, NEWER, CUT_OFF, DAMAGED]).toContain(await checked(bytes));
    }),
    { numRuns: 400 },
  );
});

describe('with right checksums', () => {
  test('an unchanged file is the same file', () => {
    expect(rewrite(good, () => {})).toEqual(good);
  });

  test.each([
    ['Pro', ({ records }) => records.splice(1, 0, { table: 'entitlement', columns: ['id'] })],
    ['its own totals', ({ records }) => records.splice(1, 0, { table: 'dayTotal', columns: [] })],
    ['SQL for a name', ({ table }) => (table('item').columns[2] = 'name); drop table sale; --')],
    ['a missing table', ({ records, table }) => records.splice(table('stockMove').at, 2)],
    ['no settings', ({ table }) => table('settings').rows.pop()],
    ['a sale without its lines', ({ table }) => table('saleLine').rows.pop()],
    ['a line of no item', ({ table }) => table('saleLine').set('itemId', 99)],
    ['a wrong total', ({ table }) => table('sale').set('total', 1)],
    ['text for an amount', ({ table }) => table('item').set('salePrice', 'five')],
    ['a fraction of a cent', ({ table }) => table('item').set('salePrice', 0.5)],
    ['a short row', ({ table }) => table('item').rows[0].pop()],
    ['two formats', ({ records }) => (records[0].format += 1)],
  ])('a file with %s is damaged, and changes nothing', async (_, change) => {
    const before = dumpTables();
    expect(await refusal(restore(books, rewrite(good, change)))).toBe(DAMAGED);
    expect(dumpTables()).toEqual(before);
  });

  test('any value in any place is restored, or refused with nothing changed', async () => {
    const value = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.maxSafeInteger());
    await fc.assert(
      fc.asyncProperty(fc.nat(), fc.nat(), value, async (line, place, junk) => {
        const bytes = rewrite(good, ({ records }) => {
          const record = records[line % records.length];
          const target = Array.isArray(record) ? record[0] : record;
          const keys = Object.keys(target);
          target[keys[place % keys.length]] = junk;
        });
        const before = dumpTables();
        const outcome = await refusal(restore(books, bytes));
        if (outcome !== 'accepted') {
          expect([outcome, dumpTables()]).toEqual([DAMAGED, before]);
        }
      }),
      { numRuns: 80 },
    );
  });
});

test('the start of one backup joined to the end of another is damage', async () => {
  const [first, second] = [good, await backUp(books)].map(bytes =>
    bytes.toString().split(/(?<=\n)/),
  );
  for (let at = 2; at < first.length; at++) {
    expect(await checked([...first.slice(0, at), ...second.slice(at)].join(''))).toBe(DAMAGED);
  }
});

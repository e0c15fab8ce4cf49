import fc from 'fast-check';
import { openShop } from '../../../test/shop';
import { sqlite } from '../../../test/sqlite';
import { updateSettings } from '../settings/saveSettings';
import {
  firstFreeInvoiceNo,
  invoiceNumber,
  isNumberTaken,
  rememberIssuedNumbers,
  takeNumber,
} from './invoiceNumber';

/** Books whose sales have exactly the numbers last given to `issue`. */
async function openIssuer() {
  const { books } = await openShop();
  const issue = numbers => {
    sqlite.file.run('delete from sale');
    sqlite.file.run(
      `insert into sale (kind, number, soldAt, day, subtotal, discount, tax, total, costTotal,
        profit, paymentMethod, createdAt)
      select distinct 'sale', value, 0, '2026-03-10', 0, 0, 0, 0, 0, 0, 'cash', 0 from json_each(?)`,
      [JSON.stringify(numbers)],
    );
  };
  const set = fields => books.db.updateTable('settings').set(fields).execute();
  return { books, db: books.db, issue, set };
}

const run = (first, last, prefix = 'INV-') =>
  Array.from({ length: last - first + 1 }, (_, at) => invoiceNumber(prefix, first + at));

afterEach(() => (sqlite.beforeStatement = null));

test('numbers are padded to four digits, and grow past them', () => {
  expect(invoiceNumber('INV-', 1)).toBe('INV-0001');
  expect(invoiceNumber('INV/2026/', 7)).toBe('INV/2026/0007');
  expect(invoiceNumber('', 12345)).toBe('12345');
});

test.each([
  ['INV-0001', 'INV-', 1, true],
  ['INV-0001', 'inv-', 1, true],
  ['INV-0001', 'INV/', 1, true],
  ['INV-0001', '#Inv - ', 1, true],
  ['СЧЁТ-0001', 'счёт/', 1, true],
  ['INV-4000', 'INV-', 4, false],
  ['INV-10001', 'INV-1', 1, true],
  ['INV-10001', 'INV-10', 1, false],
  ['INV-00007', 'INV-', 7, false],
  ['INV-2026-0007', 'INV-', 7, false],
  ['INV-2026-0007', 'INV/2026/', 7, true],
  ['INV-0007', 'IN_*', 7, false],
  ['0007', '', 7, true],
  ['🧾請求0007', '🧾請求', 7, true],
  ['INV-1000000000', 'INV-', 1_000_000_000, true],
])('after %s, "%s" with %d is taken: %s', async (number, prefix, counter, taken) => {
  const { db, issue } = await openIssuer();
  issue(['A-0001', number, 'ZZ0001']);
  expect(await isNumberTaken(db, prefix, counter)).toBe(taken);
});

test('the first free counter is the first that repeats no number, in the books or remembered', async () => {
  const { db, issue } = await openIssuer();
  const prefixes = fc.constantFrom('', '0', '1', 'A', 'a', 'A0', 'A1', 'A1-', 'A-', 'a/');
  const counters = fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 9998, max: 10_003 }));
  const issued = fc.array(fc.tuple(prefixes, counters), { maxLength: 40 });
  const same = number => number.toUpperCase().replace('/', '-');
  await fc.assert(
    fc.asyncProperty(issued, prefixes, counters, async (pairs, prefix, from) => {
      const numbers = pairs.map(pair => invoiceNumber(...pair));
      let free = from;
      while (numbers.map(same).includes(same(invoiceNumber(prefix, free)))) {
        free += 1;
      }
      sqlite.file.run(`delete from localState where key glob 'issuedNumbers*'`);
      issue(numbers);
      expect(await firstFreeInvoiceNo(db, prefix, from)).toBe(free);
      await rememberIssuedNumbers(db);
      issue([]);
      expect(await firstFreeInvoiceNo(db, prefix, from)).toBe(free);
    }),
    { seed: 4, numRuns: 200 },
  );
});

test('after one sale at a mistyped 4000, the counter goes back to 4 and later skips 4000', async () => {
  const { books, db, issue, set } = await openIssuer();
  issue([...run(1, 3), 'INV-4000']);
  await set({ nextInvoiceNo: 4001 });
  await expect(updateSettings(books, { nextInvoiceNo: 3 })).rejects.toThrow(
    'INV-0003 is already used. Start at 4001',
  );
  await updateSettings(books, { nextInvoiceNo: 4 });
  expect(await takeNumber(db, 'invoice')).toBe('INV-0004');
  await updateSettings(books, { nextInvoiceNo: 3999 });
  expect(await takeNumber(db, 'invoice')).toBe('INV-3999');
  expect(await takeNumber(db, 'invoice')).toBe('INV-4001');
  expect(await takeNumber(db, 'invoice')).toBe('INV-4002');
});

test('books that already hold look-alikes carry on past them', async () => {
  const { db, issue } = await openIssuer();
  issue(['INV-0001', 'inv-0001', 'INV/0001', 'inv/0002']);
  expect(await takeNumber(db, 'invoice')).toBe('INV-0003');
});

test('a number takes two statements that scan no sales, and a long run is skipped in a few', async () => {
  const { db, issue, set } = await openIssuer();
  issue(run(1, 12_000));
  const statements = [];
  sqlite.beforeStatement = text => statements.push(text);
  expect(await takeNumber(db, 'invoice')).toBe('INV-12001');
  expect(statements.length).toBeLessThan(12);
  await set({ nextInvoiceNo: 12_002 });
  statements.length = 0;
  await takeNumber(db, 'invoice');
  sqlite.beforeStatement = null;
  expect(statements).toHaveLength(2);
  const plan = sqlite.file.run(`explain query plan ${statements[1]}`, ['[]']);
  expect(plan.map(step => step.detail).filter(step => / sale\b|TEMP/.test(step))).toEqual([
    // It stops at the first entry.
    expect.stringMatching(/^SCAN sale USING (COVERING )?INDEX saleByNumber/),
    expect.stringMatching(/^SEARCH sale USING (COVERING )?INDEX saleByNumber/),
    expect.stringMatching(/^SEARCH sale .*saleByNumber \(<expr>=\? AND <expr>=\? AND number=\?\)/),
  ]);
});

describe('when a restore replaces the books', () => {
  test("the same shop's older books skip what was issued since, in all three series", async () => {
    const { db, issue, set } = await openIssuer();
    issue([...run(1, 9), 'INV-4000', ...run(1, 2, 'CN-')]);
    await set({ nextQuoteNo: 6 });
    await rememberIssuedNumbers(db);
    issue(run(1, 3));
    await set({ nextInvoiceNo: 4, nextCreditNo: 1, nextQuoteNo: 2 });
    expect([
      await takeNumber(db, 'invoice'),
      await takeNumber(db, 'creditNote'),
      await takeNumber(db, 'quote'),
      await takeNumber(db, 'quote'),
    ]).toEqual(['INV-0010', 'CN-0003', 'Q-0006', 'Q-0007']);
  });

  test("a look at another shop's books takes no number from either", async () => {
    const { db, issue, set } = await openIssuer();
    const becomes = async (createdAt, last) => {
      await rememberIssuedNumbers(db);
      issue(run(1, last));
      await set({ createdAt, nextInvoiceNo: last + 1 });
    };
    await becomes(1, 3);
    await becomes(2, 852);
    await becomes(1, 3);
    expect(await takeNumber(db, 'invoice')).toBe('INV-0004');
    await becomes(3, 1);
    expect(await takeNumber(db, 'invoice')).toBe('INV-0002');
  });
});

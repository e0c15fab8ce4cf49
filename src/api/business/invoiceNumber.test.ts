import fc from 'fast-check';
import { openShop } from '../../../test/shop';
import { sqlite } from '../../../test/sqlite';
import { firstFreeInvoiceNo, invoiceNumber } from './invoiceNumber';

/** Books whose sales have exactly the numbers last given to `issue`. */
async function openIssuer() {
  const { books } = await openShop();
  const issue = numbers => {
    sqlite.file.run('delete from sale');
    sqlite.file.run(
      `insert into sale (number, soldAt, day, subtotal, discount, taxRate, tax, total, costTotal,
        profit, paymentMethod, status, createdAt)
      select distinct value, 0, '2026-03-10', 0, 0, 0, 0, 0, 0, 0, 'cash', 'paid', 0
      from json_each(?)`,
      [JSON.stringify(numbers)],
    );
  };
  return { issue, firstFree: prefix => firstFreeInvoiceNo(books.db, prefix) };
}

test('numbers are padded to four digits, and grow past them', () => {
  expect(invoiceNumber('INV-', 1)).toBe('INV-0001');
  expect(invoiceNumber('INV/2026/', 7)).toBe('INV/2026/0007');
  expect(invoiceNumber('', 12345)).toBe('12345');
});

test.each([
  [[], 'INV-', 1],
  [['INV-0001', 'INV-0500'], 'INV-', 501],
  [['INV-9999', 'INV-10000'], 'INV-', 10_001],
  [['INV-10001'], 'INV-1', 2],
  [['INV-10001'], 'INV-10', 1],
  [['INV-100001'], 'INV-1', 1],
  [['INV-20260007'], 'INV-', 20_260_008],
  [['INV-00007'], 'INV-', 1],
  [['INV-2026-0007', 'INV-12A34'], 'INV-', 1],
  [['INV-0007'], 'I%', 1],
  [['INV-0007'], 'IN_*', 1],
  [['0007', 'A0009'], '', 8],
  [['🧾請求0007'], '🧾請求', 8],
  [['INV-1000000000'], 'INV-', 1_000_000_001],
])('after %j, prefix "%s" is free from %d', async (numbers, prefix, free) => {
  const { issue, firstFree } = await openIssuer();
  issue(numbers);
  expect(await firstFree(prefix)).toBe(free);
});

test('the first free counter is one past the last that would repeat a number', async () => {
  const { issue, firstFree } = await openIssuer();
  const prefixes = fc.constantFrom('', '0', '1', 'A', 'A0', 'A1', 'A10', 'A1-', 'A-');
  const counters = fc.oneof(
    fc.integer({ min: 1, max: 20 }),
    fc.integer({ min: 9990, max: 110_000 }),
  );
  const issued = fc.array(fc.tuple(prefixes, counters), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(issued, prefixes, async (pairs, prefix) => {
      const numbers = pairs.map(pair => invoiceNumber(...pair));
      issue(numbers);
      const repeats = numbers
        .map(number => Number(number.slice(prefix.length)))
        .filter((counter, at) => counter > 0 && invoiceNumber(prefix, counter) === numbers[at]);
      expect(await firstFree(prefix)).toBe(Math.max(0, ...repeats) + 1);
    }),
    { seed: 4, numRuns: 300 },
  );
});

import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { recount } from '../../../test/kit/recount';
import { backUp, pickAndCheck, restore } from '../../../test/backupFiles';
import { dumpTables, openEmptyBooks, openShop, qty } from '../../../test/shop';
import { sqlite } from '../../../test/sqlite';
import { createCustomer, deleteCustomer } from '../customer/customers';
import { insertRows } from '../database/bulk';
import { migrate, MIGRATIONS, schemaVersion } from '../database/migrate';
import { receiveStock } from '../stock/receiveStock';
import { setItemArchived } from '../item/saveItem';
import { getDashboard } from '../report/dashboard';
import { profitAndLoss } from '../report/profit';
import { voidSale } from '../sale/voidSale';
import { ALL_DAYS } from '../value/day';
import { ROWS_PER_LINE } from './writeBackup';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOT_CARRIED = /^(entitlement|localState|sqlite_sequence|\w+Total)$/;

const rowsOfBooks = () => Object.entries(dumpTables()).filter(([name]) => !NOT_CARRIED.test(name));
const schema = () => sqlite.file.run('select name, sql from sqlite_schema order by name');
const figures = books =>
  Promise.all([
    getDashboard(books, { from: '2026-03-05', to: '2026-03-12' }),
    profitAndLoss(books, ALL_DAYS),
  ]);

const text = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 8 }),
  fc.constantFrom(
    '"\\\n\r\t\u2028',
    '[1]',
    '{"end":true}',
    'null',
    '007',
    "'); drop table item; --",
  ),
);
const small = fc.integer({ min: 1, max: 9999 });
const step = fc.record({
  kind: fc.constantFrom(
    'item',
    'sell',
    'sell',
    'sell',
    'void',
    'receive',
    'archive',
    'customer',
    'expense',
  ),
  text,
  amount: small,
  quantity: small,
  flag: fc.boolean(),
  days: fc.integer({ min: -2, max: 3 }),
});

async function play({ books, clock, addItem, sell }, steps) {
  const items = [await addItem()];
  const sales = [];
  let customerId = null;
  for (const { kind, text: notes, amount, quantity, flag, days } of steps) {
    clock.now += days * DAY_MS;
    const item = items[amount % items.length];
    const actions = {
      item: async () =>
        items.push(await addItem({ name: `A${notes}`, notes, tracked: flag, unitCost: amount })),
      async sell() {
        const lines = [
          [item, quantity / 1000],
          [items[0], 1, amount],
        ];
        const options = { discount: flag ? 1 : null, paid: flag, note: notes, customerId };
        sales.push(await sell(lines, options));
      },
      void: () => sales.length > 0 && voidSale(books, sales[amount % sales.length].id),
      receive: () => receiveStock(books, items[0], { quantity, unitCost: amount }),
      archive: () => item !== items[0] && setItemArchived(books, item, flag),
      async customer() {
        if (flag && customerId) {
          await deleteCustomer(books, customerId);
        }
        const blank = { phone: '', email: '', address: '' };
        customerId = await createCustomer(books, { ...blank, name: `B${notes}`, notes });
      },
      expense: () =>
        insertRows(books.db, 'expense', [
          { day: '2026-03-10', amount, categoryId: 2, description: notes, createdAt: clock.now },
        ]),
    };
    await actions[kind]();
  }
}

test('any shop comes back on a new phone with the same rows and figures', async () => {
  const steps = fc.array(step, { maxLength: 25, size: 'max' });
  await fc.assert(
    fc.asyncProperty(steps, fc.boolean(), async (story, taxIncluded) => {
      const shop = await openShop({ pricesIncludeTax: Number(taxIncluded) });
      await play(shop, story);
      const before = [rowsOfBooks(), schema(), await figures(shop.books)];
      const bytes = await backUp(shop.books);

      const { books } = await openEmptyBooks(shop.clock.now);
      await restore(books, bytes);
      expect([rowsOfBooks(), schema(), await figures(books)]).toEqual(before);
      expect(await recount(books.db)).toEqual([]);
    }),
    { numRuns: 25 },
  );
});

test('tables longer than a line, and lines longer than a read, come back whole', async () => {
  const { books, addItem, sell } = await openShop();
  const candle = await addItem();
  const lines = Array.from({ length: ROWS_PER_LINE * 0.6 }, () => [candle, 1]);
  await sell(lines);
  await sell(lines);
  const customer = { name: 'A', search: 'a', notes: '茶'.repeat(300), createdAt: 0 };
  await insertRows(books.db, 'customer', Array(ROWS_PER_LINE).fill(customer));
  const before = rowsOfBooks();
  const bytes = await backUp(books);

  await restore((await openEmptyBooks()).books, bytes);
  expect(rowsOfBooks()).toEqual(before);
});

test("an older backup goes through the database's own migrations", async () => {
  const later = [
    ...MIGRATIONS,
    [
      'alter table item rename column notes to remarks',
      'create table shelf (itemId integer primary key references item, label text) strict',
      'insert into shelf select id, upper(name) from item',
    ],
  ];
  const shop = await openShop();
  await shop.sell([[await shop.addItem({ notes: 'Keep dry' }), 3]]);
  const older = await backUp(shop.books);
  await migrate(shop.books.db, later);
  const migrated = [rowsOfBooks(), schema()];
  const newer = await backUp(shop.books);

  for (const bytes of [older, newer]) {
    const { books } = await openShop({ name: 'Another shop' });
    await migrate(books.db, later);
    await restore(books, bytes, {}, later);
    expect([rowsOfBooks(), schema()]).toEqual(migrated);
    expect(dumpTables()).toMatchObject({ shelf: [{ label: 'CANDLE' }] });
    expect(await schemaVersion(books.db)).toBe(later.length);
  }
  await expect(pickAndCheck((await openShop()).books, newer)).rejects.toThrow('newer version');
});

// Owners hold files like this one. Never remake it: add another beside it for each new format.
test('a backup made by the first release restores', async () => {
  const bytes = readFileSync(join(__dirname, '../../../test/releases/format-1.backup'));
  const { books } = await openEmptyBooks();
  await restore(books, bytes);

  expect(await profitAndLoss(books, ALL_DAYS)).toMatchObject({
    sales: 2,
    revenue: 65150,
    cost: 600,
    tax: 6515,
    unpaid: 70125,
    expenses: 1250,
  });
  expect(dumpTables()).toMatchObject({
    settings: [{ name: 'Café Crème', currency: 'EUR', nextInvoiceNo: 4 }],
    item: [
      { name: 'Candle', barcode: '012345000065', quantity: qty(14), unitCost: 250 },
      { name: '抹茶 lesson', tracked: 0, unit: 'h' },
    ],
    customer: [{ name: 'Harbour Hotel' }],
    sale: [{ status: 'paid' }, { status: 'unpaid', customerId: 1 }, { status: 'void' }],
  });
  expect(await recount(books.db)).toEqual([]);
});

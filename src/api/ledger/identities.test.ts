import { EVENTS } from '../../../test/kit/events';
import { recount } from '../../../test/kit/recount';
import { openRandomShop } from '../../../test/randomShop';
import { dumpTables } from '../../../test/shop';
import { sqlite } from '../../../test/sqlite';
import { today } from '../books';
import { migrate, restructure } from '../database/migrate';
import { readTakings } from '../payment/takings';
import { Refusal } from '../refusal';
import { readItemRows } from '../report/breakdown';
import { profitAndLoss } from '../report/profit';
import { readTax } from '../report/tax';
import { recordSale } from '../sale/recordSale';
import { resumeCart } from '../till/openCart';
import { reenterSale } from '../till/reenter';
import { addDays, ALL_DAYS } from '../value/day';
import { sum } from '../value/exact';
import { costFor } from '../value/units';

const rows = (query, ...values) => sqlite.file.run(query, values);
const one = (query, ...values) => Object.values(rows(query, ...values)[0])[0] ?? 0;
const STANDING = 'sale join saleLine on saleId = id where voidedAt is null';

/** Both sides of both identities. Each closing figure is today's, less what came after the period. */
async function identities(books, { from, to }) {
  const worthNow = sum(
    rows('select quantity, unitCost from item').map(item => costFor(item.quantity, item.unitCost)),
  );
  const worth = days =>
    worthNow - one(`select sum(entered - sold - lost - correction) from stockMove where ${days}`);
  const owedNow = one('select sum(balance) from customerTotal');
  const owed = days =>
    owedNow -
    one(`select sum(revenue + saleLine.tax) from ${STANDING} and ${days}`) +
    one(`select sum(amount) from payment where cancelledAt is null and ${days}`) -
    one(
      `select sum(openingBalance) from (select openingBalance, openingDay as day from customer) where ${days}`,
    );
  const [since, after] = [`day >= '${from}'`, `day > '${to}'`];

  const { entered, lost, correction, revenue, tax } = await profitAndLoss(books, { from, to });
  const stockedGoods = one(
    `select sum(lineCost) from ${STANDING} and move is not null and day between ? and ?`,
    from,
    to,
  );
  const brought = one(
    'select sum(openingBalance) from customer where openingDay between ? and ?',
    from,
    to,
  );
  const takings = sum(
    (await readTakings(books, { from, to })).map(row => row.taken - row.refunded),
  );
  const fromNothing = from === ALL_DAYS.from;
  return {
    left: [
      (fromNothing ? 0 : worth(since)) + entered,
      (fromNothing ? 0 : owed(since)) + brought + revenue + tax,
    ],
    right: [stockedGoods + lost + correction + worth(after), takings + owed(after)],
  };
}

async function expectBalanced(books, range) {
  const { left, right } = await identities(books, range);
  expect(left).toEqual(right);
}

const figures = async (books, range = ALL_DAYS) => ({
  statement: await profitAndLoss(books, range),
  byItem: await readItemRows(books.db, range),
  tax: await readTax(books, range),
  takings: await readTakings(books, range),
});

async function play(seed, steps, seen = new Set()) {
  const shop = await openRandomShop(seed);
  const { books, random } = shop;
  for (let count = 1; count <= steps; count++) {
    const { kind, outcome } = await shop.step();
    if (!(outcome instanceof Refusal)) {
      seen.add(kind);
    }
    const from = addDays(today(books), -random.int(0, 60));
    await expectBalanced(books, ALL_DAYS);
    await expectBalanced(books, { from, to: addDays(from, random.int(0, 40)) });
    if (count % 10 === 0) {
      expect([seed, count, ...(await recount(books.db))]).toEqual([seed, count]);
    }
  }
  return shop;
}

test('after every kind of event both identities hold, and each derived table equals a recount', async () => {
  const seen = new Set();
  for (let seed = 0; seed < 15; seed++) {
    await play(seed, 100, seen);
  }
  expect([...seen].sort()).toEqual(Object.keys(EVENTS).sort());
});

test.each(['stockMove', 'payment'])(
  'that check fails when one posting to %s is dropped',
  async table => {
    const shop = await play(1, 20);
    const { run } = sqlite.file;
    const drop = `create temp trigger dropped before insert on ${table} begin select raise(ignore); end`;
    const id = await shop.addItem();
    run(drop);
    await shop.receive(id, 1, 200);
    await shop.sell([[id, 1]], { customerId: 1 });
    run('drop trigger dropped');
    const { left, right } = await identities(shop.books, ALL_DAYS);
    const broken = await recount(shop.books.db);
    expect(broken).toContainEqual(
      expect.stringMatching(table === 'payment' ? /balance is owed/ : /moves add up/),
    );
    expect(left[0] !== right[0]).toBe(table === 'stockMove');
  },
);

test('a refused event changes nothing', async () => {
  const { step } = await openRandomShop(3);
  const books = () => ({ ...dumpTables(), localState: null });
  let refused = 0;
  for (let count = 0; count < 150; count++) {
    const before = books();
    if ((await step()).outcome instanceof Refusal) {
      refused += 1;
      expect(books()).toEqual(before);
    }
  }
  expect(refused).toBeGreaterThan(10);
});

test('building the derived tables again gives the same figures', async () => {
  for (const seed of [20, 21, 22]) {
    const { books } = await play(seed, 80);
    const range = { from: '2026-03-20', to: '2026-05-11' };
    const all = async () => [
      await figures(books),
      await figures(books, range),
      rows('select * from debt'),
    ];
    const before = await all();
    await restructure(books.db, tx => migrate(tx, { now: 0, job: {} }));
    expect(await all()).toEqual(before);
    expect(await recount(books.db)).toEqual([]);
  }
});

test('any sale, re-entered with nothing changed, changes no figure on any day', async () => {
  let reentered = 0;
  for (const seed of [30, 31, 32]) {
    const { books } = await play(seed, 80);
    const everything = async () => [
      await figures(books),
      rows('select * from dayTotal'),
      rows('select * from takingsDay'),
      rows('select * from customerTotal'),
      rows('select quantity, unitCost, worth from item'),
    ];
    const before = await everything();
    const sales = rows(`select id from sale as own where kind = 'sale' and voidedAt is null
      and not exists (select 1 from sale where returnOf = own.id and voidedAt is null)`);
    for (const { id } of sales) {
      await reenterSale(books, id);
      await recordSale(books, await resumeCart(books));
      expect(await everything()).toEqual(before);
      reentered += 1;
    }
  }
  expect(reentered).toBeGreaterThan(20);
});

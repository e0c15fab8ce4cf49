import { sql } from 'kysely';
import { during } from '../database/fragments';
import type { Db } from '../database/tables';
import { labelsOf, listPaymentMethods } from '../payment/methods';
import { addDays, type Day, type DayRange } from '../value/day';
import { writeUnits } from '../value/decimal';
import { RATE_DECIMALS, type Money, type Rate } from '../value/units';
import { debtsOn } from './debts';
import { readStockBalance } from './stock';

// The books in double entry. Each thing that happened moves one amount between two accounts.

export const ACCOUNTS = {
  money: 'Assets:Money',
  customers: 'Assets:Customers',
  stock: 'Assets:Stock',
  // The app does not know when or how deliveries and other expenses were paid.
  suppliers: 'Liabilities:Suppliers',
  taxCharged: 'Liabilities:Tax:Charged',
  taxPaid: 'Liabilities:Tax:Reclaimed',
  opening: 'Equity:Opening balances',
  stockBroughtIn: 'Equity:Stock entered without a delivery',
  cashMoved: 'Equity:Cash put in or taken out',
  sales: 'Income:Sales',
  returns: 'Income:Returns',
  cost: 'Expenses:Cost of goods',
  lost: 'Expenses:Stock losses',
  correction: 'Expenses:Cost corrections',
  shortage: 'Expenses:Cash shortage or surplus',
  running: 'Expenses:Running costs',
} as const;

export interface Entry {
  day: Day;
  /** Debits are positive and credits negative, and they add up to zero. */
  postings: { account: string; amount: Money }[];
}

type Move = (day: Day, debit: string, credit: string, amount: Money) => void;

const ORDER = ['Assets', 'Liabilities', 'Equity', 'Income', 'Expenses'];
const rank = (account: string) => `${ORDER.indexOf(account.split(':')[0])}${account}`;

async function entriesOf(post: (move: Move) => Promise<void>): Promise<Entry[]> {
  const days = new Map<Day, Map<string, Money>>();
  await post((day, debit, credit, amount) => {
    const accounts = days.get(day) ?? new Map<string, Money>();
    accounts.set(debit, (accounts.get(debit) ?? 0) + amount);
    accounts.set(credit, (accounts.get(credit) ?? 0) - amount);
    days.set(day, accounts);
  });
  return [...days]
    .map(([day, accounts]) => ({
      day,
      postings: [...accounts]
        .map(([account, amount]) => ({ account, amount }))
        .filter(posting => posting.amount !== 0)
        .sort((a, b) => (rank(a.account) < rank(b.account) ? -1 : 1)),
    }))
    .filter(entry => entry.postings.length > 0)
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}

const chargedAt = (rate: Rate) =>
  `${ACCOUNTS.taxCharged}:${writeUnits(rate, RATE_DECIMALS, { trim: true })}%`;

/** Stock and debts as the range begins, dated the day before it. */
export function readOpeningEntry(db: Db, range: DayRange): Promise<Entry[]> {
  const eve = addDays(range.from, -1);
  return entriesOf(async move => {
    const { owed, credit } = await debtsOn(db, eve);
    move(eve, ACCOUNTS.stock, ACCOUNTS.opening, await readStockBalance(db, eve));
    move(eve, ACCOUNTS.customers, ACCOUNTS.opening, owed - credit);
  });
}

async function postTrade(db: Db, range: DayRange, cash: string, move: Move): Promise<void> {
  const { customers, stock, suppliers } = ACCOUNTS;
  for (const row of await db.selectFrom('dayTotal').selectAll().where(during(range)).execute()) {
    const { day } = row;
    move(day, customers, ACCOUNTS.sales, row.revenue + row.returned);
    move(day, ACCOUNTS.returns, customers, row.returned);
    move(day, ACCOUNTS.cost, stock, row.sold);
    // Services and custom amounts cost something that was never in stock.
    move(day, ACCOUNTS.cost, suppliers, row.cost - row.sold);
    move(day, stock, ACCOUNTS.stockBroughtIn, row.entered);
    move(day, ACCOUNTS.lost, stock, row.lost);
    move(day, ACCOUNTS.correction, stock, row.correction);
    move(day, ACCOUNTS.shortage, cash, row.cashShortage);
  }
  for (const row of await db.selectFrom('taxDay').selectAll().where(during(range)).execute()) {
    move(row.day, customers, chargedAt(row.rate), row.tax);
  }
}

async function postSpending(db: Db, range: DayRange, cash: string, move: Move): Promise<void> {
  const { suppliers, taxPaid } = ACCOUNTS;
  type Spent = { day: Day; net: Money; tax: Money };
  const deliveries = await sql<Spent>`select day, sum(total) as net, sum(tax) as tax
    from stockDocument where kind = 'delivery' and reversedAt is null and ${during(range)}
    group by day`.execute(db);
  for (const { day, net, tax } of deliveries.rows) {
    // All stock entered has been posted already, and this much of it was delivered.
    move(day, ACCOUNTS.stockBroughtIn, suppliers, net);
    move(day, taxPaid, suppliers, tax);
  }
  const expenses = await sql<Spent & { name: string; fromDrawer: number }>`
    select day, fromDrawer, sum(amount - tax) as net, sum(tax) as tax,
      (select name from expenseCategory where id = categoryId) as name
    from expense where ${during(range)} group by day, categoryId, fromDrawer`.execute(db);
  for (const { day, name, fromDrawer, net, tax } of expenses.rows) {
    move(day, `${ACCOUNTS.running}:${name}`, fromDrawer ? cash : suppliers, net);
    move(day, taxPaid, fromDrawer ? cash : suppliers, tax);
  }
}

/** One entry for each day of the range on which anything changed a balance, oldest first. */
export async function readJournal(db: Db, range: DayRange): Promise<Entry[]> {
  const labelOf = labelsOf(await listPaymentMethods({ db }));
  const moneyBy = (method: string) => `${ACCOUNTS.money}:${labelOf(method)}`;
  const cash = moneyBy('cash');
  return entriesOf(async move => {
    await postTrade(db, range, cash, move);
    await postSpending(db, range, cash, move);
    for (const row of await db
      .selectFrom('takingsDay')
      .selectAll()
      .where(during(range))
      .execute()) {
      move(row.day, moneyBy(row.method), ACCOUNTS.customers, row.taken - row.refunded);
    }
    for (const row of await db.selectFrom('cashMove').selectAll().where(during(range)).execute()) {
      move(row.day, cash, ACCOUNTS.cashMoved, row.amount);
    }
    const { rows } = await sql<{ day: Day; amount: Money }>`select day, sum(amount) as amount
      from (select openingDay as day, openingBalance as amount from customer)
      where ${during(range)} group by day`.execute(db);
    for (const { day, amount } of rows) {
      move(day, ACCOUNTS.customers, ACCOUNTS.opening, amount);
    }
  });
}

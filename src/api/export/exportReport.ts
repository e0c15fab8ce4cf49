import type { Books } from '../books';
import type { Db } from '../database/tables';
import { requirePlan } from '../pro/limits';
import { readSettings } from '../business/settings';
import { CSV_TYPE, writeCsv, type AddRows, type Cell } from '../csv/writeCsv';
import { advance, type Job } from '../job';
import { inOrder, type DayRange } from '../value/day';
import type { Money } from '../value/units';
import { readDayRows, readItemRows, type Earnings } from '../report/breakdown';
import { profitAndLoss, type ProfitAndLoss } from '../report/profit';

const BATCH = 1000;
const COLUMNS = [
  'Section',
  'Name',
  'From',
  'To',
  'Amount',
  'Sales',
  'Quantity',
  'Unit',
  'Revenue',
  'Cost',
  'Profit',
  'Currency',
] as const;

type Line = Partial<Record<(typeof COLUMNS)[number], Cell>>;

function statementLines(statement: ProfitAndLoss): Line[] {
  const line = (Section: string, Name: string, money: Money) => ({
    Section,
    Name,
    Amount: { money },
  });
  const main = (name: string, amount: Money) => line('Profit and loss', name, amount);
  return [
    { ...main('Revenue', statement.revenue), Sales: statement.sales },
    main('Cost of goods', statement.cost),
    main('Gross profit', statement.grossProfit),
    main('Expenses', statement.expenses),
    ...(statement.lost ? [main('Stock losses', statement.lost)] : []),
    ...(statement.correction ? [main('Cost corrections', statement.correction)] : []),
    main('Net profit', statement.netProfit),
    ...statement.expensesByCategory.map(row => line('Expenses by category', row.name, row.amount)),
    line('Tax and unpaid', 'Tax collected', statement.tax),
    { ...line('Tax and unpaid', 'Unpaid', statement.unpaid), Sales: statement.unpaidSales },
  ];
}

function earned({ revenue, cost, profit }: Earnings): Line {
  return { Revenue: { money: revenue }, Cost: { money: cost }, Profit: { money: profit } };
}

async function addReport(db: Db, range: DayRange, addRows: AddRows, job: Job): Promise<void> {
  const shared = { From: range.from, To: range.to, Currency: (await readSettings(db)).currency };
  const lines: Line[] = [
    ...statementLines(await profitAndLoss({ db }, range)),
    // In one read, since every page would rank all the items again.
    ...(await readItemRows(db, range)).map(({ name, quantity, unit, ...item }) => ({
      Section: 'Sales by item',
      Name: name,
      Quantity: { quantity },
      Unit: unit,
      ...earned(item),
    })),
    ...(await readDayRows(db, range)).reverse().map(({ id, sales, ...day }) => ({
      Section: 'Sales by day',
      Name: id,
      From: id,
      To: id,
      Sales: sales,
      ...earned(day),
    })),
  ];
  await addRows([COLUMNS]);
  for (let start = 0; start < lines.length; start += BATCH) {
    const batch = lines.slice(start, start + BATCH).map((line): Line => ({ ...shared, ...line }));
    await addRows(batch.map(line => COLUMNS.map(column => line[column] ?? null)));
    advance(job, (start + BATCH) / lines.length);
  }
}

/** Shares the report as one table, read from one state of the books. Needs Pro. */
export async function exportReport(books: Books, anyWay: DayRange, job: Job = {}): Promise<void> {
  const range = inOrder(anyWay);
  await requirePlan(books.db, books.now(), { limit: 'export' });
  const name = `report-${range.from}-to-${range.to}.csv`;
  const file = await books.db
    .transaction()
    .execute(db => writeCsv({ ...books, db }, name, rows => addReport(db, range, rows, job)));
  await books.device.files.share([file], CSV_TYPE);
}

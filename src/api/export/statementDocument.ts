import { readSender } from '../business/sender';
import { readSettings, taxLabel } from '../business/settings';
import type { Db } from '../database/tables';
import type { Part, PrintedDocument, Table, TableRow } from '../print/document';
import { debtsOn } from '../report/debts';
import { profitAndLoss } from '../report/profit';
import { statementLines } from '../report/statement';
import { readStockAccount } from '../report/stock';
import { readTax, type TaxFigures } from '../report/tax';
import { rangeBefore, type Day, type DayRange } from '../value/day';
import { sum } from '../value/exact';
import { createFormat, type Format, type Locale } from '../value/format';
import type { Money } from '../value/units';

async function readPeriod(db: Db, range: DayRange) {
  return {
    range,
    profit: await profitAndLoss({ db }, range),
    stock: await readStockAccount(db, range),
    debts: await debtsOn(db, range.to),
    tax: await readTax({ db }, range),
  };
}

type Period = Awaited<ReturnType<typeof readPeriod>>;

const STYLES = {
  line: undefined,
  total: 'strong',
  revenuePart: 'indented',
  expensePart: 'indented',
} as const;

function taxByRate({ rates }: TaxFigures, name: string, { money, rate }: Format): Table {
  const figures = rates.map(row => [row.returnedNet, row.returnedTax, row.net, row.tax]);
  const totals = [0, 1, 2, 3].map(at => sum(figures.map(row => row[at])));
  return {
    kind: 'table',
    heading: `${name} by rate, this period`,
    heads: ['Rate', 'Returns', `${name} on returns`, 'Net after returns', `${name} charged`],
    rows: [
      ...rates.map((row, at) => ({ cells: [rate(row.rate), ...figures[at].map(money)] })),
      { cells: ['All rates', ...totals.map(money)], style: 'strong' },
    ],
  };
}

function partsOf(periods: Period[], taxName: string, format: Format): Part[] {
  const [{ profit, stock, tax }] = periods;
  const rowOf = (label: string, amounts: (Money | null)[], style?: TableRow['style']) => ({
    cells: [label, ...amounts.map(amount => (amount === null ? '–' : format.money(amount)))],
    style,
  });
  const row = (label: string, read: (period: Period) => Money | null, style?: 'strong') =>
    rowOf(label, periods.map(read), style);
  const table = (heading: string, rows: TableRow[]): Table => ({
    kind: 'table',
    heading,
    heads: ['', 'This period', 'Period before'],
    rows,
  });
  // What went in and out explains nothing until the opening value is known.
  const flow = (label: string, name: 'entered' | 'sold' | 'lost' | 'correction') =>
    row(label, period => (period.stock.opening === null ? null : period.stock[name]));
  const notes = [
    'Sales and tax count on the day of the sale, whether or not it is paid. Revenue and expenses leave out tax that is charged or reclaimed.',
    'Stock is at weighted average cost, and counts archived and oversold items.',
    profit.cost !== profit.sold &&
      'Cost of goods also holds the cost of services and other things that are not stocked.',
    stock.ledgerStart !== null &&
      periods.some(period => period.stock.opening === null) &&
      `Stock values are kept from the end of ${format.day(stock.ledgerStart)}.`,
    profit.uncosted > 0 &&
      `Profit is too high, since ${format.count(profit.uncosted, 'sale line has', 'sale lines have')} no cost.`,
  ];

  return [
    table(
      'Profit and loss',
      statementLines(periods.map(period => period.profit)).map(({ id, label, amounts, kind }) =>
        rowOf(label, amounts, id === 'net' ? 'total' : STYLES[kind]),
      ),
    ),
    table('Stock', [
      row('Opening stock', period => period.stock.opening),
      flow('Add stock entered', 'entered'),
      flow('Less stock sold', 'sold'),
      flow('Less stock losses', 'lost'),
      flow('Less cost corrections', 'correction'),
      row('Closing stock', period => period.stock.closing, 'strong'),
    ]),
    table('Debts at the end of the period', [
      row('Owed by customers', period => period.debts.owed),
      row("Customers' credit", period => period.debts.credit),
    ]),
    ...(periods.some(period => period.tax.charged !== 0 || period.tax.taxPaid !== 0)
      ? [
          table(taxName, [
            row('Charged on sales, after returns', period => period.tax.charged),
            row('Paid on expenses', period => period.tax.paidOnExpenses),
            row('Paid on deliveries', period => period.tax.paidOnDeliveries),
            row('Difference', period => period.tax.difference, 'strong'),
          ]),
          taxByRate(tax, taxName, format),
        ]
      : []),
    { kind: 'text', heading: 'Notes', text: notes.filter(Boolean).join('\n') },
  ];
}

/** The statement for the accountant, beside the period before. */
export async function readStatementDocument(
  db: Db,
  range: DayRange,
  locale: Locale,
  today: Day,
): Promise<PrintedDocument> {
  const settings = await readSettings(db);
  const format = createFormat(locale, settings.currency);
  const periods = [await readPeriod(db, range), await readPeriod(db, rangeBefore(range))];
  return {
    title: 'Accounts',
    reference: format.range(range),
    fileName: `statement-${range.from}-to-${range.to}`,
    date: format.day(today),
    sender: await readSender(db),
    facts: [
      { label: 'Period before', value: format.range(periods[1].range) },
      { label: range.to < today ? 'Prepared' : 'Figures so far, on', value: format.day(today) },
      { label: 'Currency', value: settings.currency },
    ],
    parts: partsOf(periods, taxLabel(settings), format),
  };
}

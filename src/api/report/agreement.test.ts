import fc from 'fast-check';
import Papa from 'papaparse';
import { disk } from 'react-native-blob-util';
import { shareSheet } from 'react-native-share';
import { openShop, percent } from '../../../test/shop';
import { createExpense } from '../expense/saveExpense';
import { setSalePaid, voidSale } from '../sale/voidSale';
import { updateSettings } from '../settings/saveSettings';
import { exportData } from '../export/exportData';
import { addDays, inOrder, noonOf } from '../value/day';
import { sum } from '../value/exact';
import { amountFor } from '../value/units';
import { getDashboard } from './dashboard';
import { exportReport } from '../export/exportReport';
import { getReport, salesByDay, salesByItem } from './report';

const TODAY = '2026-03-10';
const COSTS = [0, 199, 1250, 6422];

// Near days collide and give daily buckets; far ones give weeks and months.
const day = fc.oneof(fc.nat(6), fc.nat(60), fc.nat(400)).map(back => addDays(TODAY, -back));
const sale = fc.record({
  day,
  lines: fc.array(fc.tuple(fc.nat(3), fc.integer({ min: 1, max: 9999 }), fc.nat(9999)), {
    minLength: 1,
    maxLength: 5,
  }),
  percentOff: fc.oneof(fc.constant(0), fc.nat(100)),
  taxRate: fc.constantFrom(0, 5.1, 9.975, 20).map(percent),
  pricesIncludeTax: fc.boolean(),
  fate: fc.constantFrom('paid', 'paid', 'unpaid', 'paid later', 'void'),
});
const expense = fc.record({
  day,
  amount: fc.integer({ min: 1, max: 50_000 }),
  categoryId: fc.integer({ min: 1, max: 5 }),
  description: fc.constant(''),
});

/** Rings the sales up in any order of days, and returns those that still stand, as saved. */
async function trade({ books, addItem, sell }, sales) {
  const ids = [];
  for (const unitCost of COSTS) {
    ids.push(await addItem({ unitCost }));
  }
  const saved = [];
  for (const { lines, percentOff, taxRate, pricesIncludeTax, fate, ...when } of sales) {
    await updateSettings(books, { taxRate, pricesIncludeTax });
    const subtotal = sum(lines.map(([, quantity, price]) => amountFor(quantity, price)));
    const made = await sell(
      lines.map(([item, quantity, price]) => [ids[item], quantity / 1000, price]),
      {
        discount: Math.floor((subtotal * percentOff) / 100),
        paid: fate === 'paid',
        soldAt: noonOf(when.day).getTime(),
      },
    );
    saved.push({ ...made, fate });
  }
  for (const { id, fate } of saved) {
    await (fate === 'void' ? voidSale(books, id) : setSalePaid(books, id, fate !== 'unpaid'));
  }
  return saved.filter(({ fate }) => fate !== 'void');
}

const added = (rows, key) => sum(rows.map(row => row[key]));
const earnings = rows => ({ revenue: added(rows, 'revenue'), profit: added(rows, 'profit') });
const cents = text => Number(text.replace('.', ''));

function takeSharedRows() {
  const csv = shareSheet.sent.pop().bytes.toString();
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data.map(row => ({
    section: row.Section,
    revenue: cents(row.Revenue),
    profit: cents(row.Profit),
  }));
}

async function everyView(books, range) {
  const { statement, trend } = await getReport(books, range);
  const home = (await getDashboard(books, range)).profit;
  await exportData(books, { datasets: ['sales'], range });
  const exportedSales = earnings(takeSharedRows());
  await exportData(books, { datasets: ['saleLines'], range });
  const exportedLines = earnings(takeSharedRows());
  await exportReport(books, range);
  const file = takeSharedRows();
  return {
    home: { revenue: home.revenue, profit: home.grossProfit },
    statement: { revenue: statement.revenue, profit: statement.grossProfit },
    byItem: earnings((await salesByItem(books, range)).rows),
    byDay: earnings((await salesByDay(books, range)).rows),
    chart: earnings(trend.buckets),
    exportedSales,
    exportedLines,
    reportItems: earnings(file.filter(row => row.section === 'Sales by item')),
    reportDays: earnings(file.filter(row => row.section === 'Sales by day')),
  };
}

test('Home, the statement, both breakdowns, the chart and the exports agree', async () => {
  const units = new Set();
  const agree = async (sales, expenses, ranges) => {
    disk.reset();
    const shop = await openShop();
    const standing = await trade(shop, sales);
    for (const fields of expenses) {
      await createExpense(shop.books, fields);
    }
    for (const range of ranges) {
      const { from, to } = inOrder(range);
      const inside = rows => rows.filter(row => row.day >= from && row.day <= to);
      const sold = inside(standing);
      const right = earnings(sold.map(made => ({ ...made, revenue: made.total - made.tax })));
      for (const [view, figures] of Object.entries(await everyView(shop.books, range))) {
        expect({ view, ...figures }).toEqual({ view, ...right });
      }
      const { statement, trend } = await getReport(shop.books, range);
      expect(statement).toMatchObject({
        sales: sold.length,
        tax: added(sold, 'tax'),
        unpaid: added(
          sold.filter(made => made.fate === 'unpaid'),
          'total',
        ),
        netProfit: right.profit - added(inside(expenses), 'amount'),
      });
      if (sold.length > 1) {
        units.add(trend.unit);
      }
    }
  };
  await fc.assert(
    fc.asyncProperty(
      fc.array(sale, { minLength: 4, maxLength: 14 }),
      fc.array(expense, { maxLength: 4 }),
      fc.array(fc.record({ from: day, to: day }), { minLength: 3, maxLength: 3 }),
      agree,
    ),
    { numRuns: 30 },
  );
  expect([...units].sort()).toEqual(['day', 'month', 'week']);
});

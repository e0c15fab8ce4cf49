import { shareSheet } from 'react-native-share';
import { disk } from 'react-native-blob-util';
import { openShop } from '../../../test/shop';
import { sqlite } from '../../../test/sqlite';
import { createExpense } from '../expense/saveExpense';
import { LimitReached } from '../pro/limits';
import { voidSale } from '../sale/voidSale';
import { recordSale } from '../sale/recordSale';
import { ALL_DAYS, addDays, lastDays, noonOf, rangeOf } from '../value/day';
import { CALENDAR } from '../value/typedDay';
import { getDashboard } from './dashboard';
import { exportReport } from '../export/exportReport';
import { getReport, salesByDay, salesByItem } from './report';

const TODAY = '2026-03-10';
const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const on = day => ({ soldAt: noonOf(day).getTime() });

beforeEach(() => {
  global.setTimeZone('UTC');
  shareSheet.reset();
  disk.reset();
});

describe('days', () => {
  test('travel never moves a sale to another month', async () => {
    global.setTimeZone('America/Los_Angeles');
    const { books, addItem, sell } = await openShop({ now: Date.parse('2026-03-31T20:00-07:00') });
    await sell([[await addItem(), 1]]);
    global.setTimeZone('Pacific/Auckland');
    expect((await getReport(books, MARCH)).statement.revenue).toBe(500);
    expect((await salesByDay(books, ALL_DAYS)).rows).toMatchObject([{ id: '2026-03-31' }]);
    expect((await salesByItem(books, lastDays(30, '2026-04-30'))).rows).toEqual([]);
  });

  test('31 October to 2 November 2026 in New York is three days, to 23:59:59.500', async () => {
    global.setTimeZone('America/New_York');
    const { books, clock, addItem, sell } = await openShop();
    const id = await addItem();
    const times = [
      '2026-10-30T23:59:59.999-04:00',
      '2026-10-31T00:00:00.000-04:00',
      '2026-11-01T01:30:00.000-04:00',
      '2026-11-01T01:30:00.000-05:00',
      '2026-11-02T23:59:59.500-05:00',
      '2026-11-03T00:00:00.000-05:00',
    ];
    for (const time of times) {
      clock.now = Date.parse(time);
      await sell([[id, 1]]);
    }
    const { trend, statement } = await getReport(books, { from: '2026-11-02', to: '2026-10-31' });
    expect(statement.sales).toBe(4);
    expect(trend.buckets).toMatchObject([
      { from: '2026-10-31', sales: 1 },
      { from: '2026-11-01', sales: 2 },
      { from: '2026-11-02', sales: 1 },
    ]);
  });

  test.each([
    ['week', '2026-03-04'],
    ['thirtyDays', '2026-02-09'],
  ])('the preset %s runs from %s and includes today', async (preset, first) => {
    const { books, addItem, sell } = await openShop();
    const id = await addItem();
    for (const day of [addDays(first, -1), first, TODAY]) {
      await sell([[id, 1]], on(day));
    }
    expect((await getReport(books, rangeOf(preset, TODAY))).statement.sales).toBe(2);
  });

  test("Home's seven points end today, or with the period if that is earlier", async () => {
    const { books } = await openShop();
    const days = async range => (await getDashboard(books, range)).trend.map(point => point.day);
    expect(await days(MARCH)).toEqual([6, 5, 4, 3, 2, 1, 0].map(back => addDays(TODAY, -back)));
    expect((await days(rangeOf('lastMonth', TODAY))).at(-1)).toBe('2026-02-28');
  });
});

describe('the trend', () => {
  test.each([
    [1, 'day', 1],
    [31, 'day', 31],
    [32, 'week', 6],
    [182, 'week', 27],
    [183, 'month', 7],
    [3653, 'month', 121],
  ])('%i days go by %s, in %i buckets at zero with no gaps', async (days, unit, count) => {
    const { books } = await openShop();
    const range = lastDays(days, TODAY);
    const { trend } = await getReport(books, range);
    expect([trend.unit, trend.buckets.length]).toEqual([unit, count]);
    let next = range.from;
    for (const bucket of trend.buckets) {
      expect(bucket).toMatchObject({ from: next, sales: 0, revenue: 0, profit: 0 });
      next = addDays(bucket.to, 1);
    }
    expect(next).toBe(addDays(TODAY, 1));
  });

  test('a week runs from Monday, and leaves out its days beyond the range', async () => {
    const { books, addItem, sell } = await openShop();
    const id = await addItem();
    await sell([[id, 1]], on('2026-01-06'));
    await sell([[id, 1, 50]], on('2026-01-11'));
    await sell([[id, 2]], on('2026-01-12'));
    const { trend } = await getReport(books, { from: '2026-01-07', to: TODAY });
    expect(trend.buckets.slice(0, 2)).toEqual([
      { from: '2026-01-07', to: '2026-01-11', sales: 1, returns: 0, revenue: 50, profit: -150 },
      { from: '2026-01-12', to: '2026-01-18', sales: 1, returns: 0, revenue: 1000, profit: 600 },
    ]);
  });

  test('it covers every year that can be picked, and refuses more', async () => {
    const { books } = await openShop();
    expect((await getReport(books, CALENDAR)).trend.buckets).toHaveLength(2400);
    await expect(getReport(books, ALL_DAYS)).rejects.toThrow('Use a year from 1900 to 2099');
  });
});

describe('breakdowns', () => {
  const readAll = async (read, cursor = null) => {
    const page = await read(cursor);
    return page.next ? [...page.rows, ...(await readAll(read, page.next))] : page.rows;
  };

  test('three lines of 5.00 with 1.00 off earn 4.67, 4.67 and 4.66', async () => {
    const { books, addItem, sell } = await openShop();
    const ids = [await addItem(), await addItem(), await addItem()];
    await sell(
      ids.map(id => [id, 1]),
      { discount: 100 },
    );
    expect((await salesByItem(books, MARCH)).rows.map(row => row.revenue)).toEqual([467, 467, 466]);
  });

  test('pages of items hold each once, through ties, gifts and voids', async () => {
    const { books, addItem, sell } = await openShop();
    await voidSale(books, (await sell([[await addItem(), 1]])).id);
    const items = [];
    for (let index = 0; index < 130; index++) {
      const revenue = (index % 2) * 100;
      items.push({ itemId: await addItem({ salePrice: revenue }), revenue });
    }
    await sell(items.map(({ itemId }) => [itemId, 1]));
    expect(await readAll(cursor => salesByItem(books, MARCH, cursor))).toMatchObject(
      items.sort((a, b) => b.revenue - a.revenue),
    );
  });

  test('pages of days hold each once, and leave out a day whose only sale is void', async () => {
    const { books, addItem, sell } = await openShop();
    const id = await addItem();
    const days = Array.from({ length: 370 }, (_, index) => addDays('2025-01-01', index));
    for (const day of days) {
      await sell([[id, 1]], on(day));
    }
    await voidSale(books, (await sell([[id, 1]])).id);
    const rows = await readAll(cursor => salesByDay(books, ALL_DAYS, cursor));
    expect(rows.map(row => row.id)).toEqual(days.reverse());
  });
});

describe('the free plan', () => {
  test.each([getReport, salesByItem, salesByDay])('%p goes back 30 days only', async read => {
    const { books } = await openShop({ pro: false });
    await expect(read(books, lastDays(30, TODAY))).resolves.toBeDefined();
    const limit = { limit: 'reports' };
    await expect(read(books, lastDays(31, TODAY))).rejects.toMatchObject(limit);
    await expect(read(books, { from: TODAY, to: '2026-02-08' })).rejects.toMatchObject(limit);
  });

  test('Home has no such limit, and export needs Pro', async () => {
    const { books, addItem, sell } = await openShop({ pro: false });
    await sell([[await addItem(), 1]], on('2025-01-01'));
    expect((await getDashboard(books, ALL_DAYS)).profit.revenue).toBe(500);
    await expect(exportReport(books, MARCH)).rejects.toEqual(new LimitReached('export'));
    expect(shareSheet.sent).toEqual([]);
  });
});

describe('the CSV', () => {
  test('holds the statement, the items and the days in one table', async () => {
    const { books, addItem, sell } = await openShop();
    await sell([[await addItem({ name: '=Crème', unit: 'kg' }), 1.5]], { paid: false });
    await createExpense(books, { day: TODAY, amount: 2500, categoryId: 1, description: '' });
    await exportReport(books, { from: MARCH.to, to: MARCH.from });

    const [{ name, type, bytes }] = shareSheet.sent;
    expect([name, type]).toEqual(['report-2026-03-01-to-2026-03-31.csv', 'text/csv']);
    expect(Buffer.from(bytes).toString().split('\r\n')).toEqual([
      '\ufeffSection,Name,From,To,Amount,Sales,Quantity,Unit,Revenue,Cost,Profit,Currency,Returns,Tax rate (%)',
      'Profit and loss,Revenue,2026-03-01,2026-03-31,7.50,1,,,,,,USD,,',
      'Profit and loss,Cost of goods,2026-03-01,2026-03-31,3.00,,,,,,,USD,,',
      'Profit and loss,Gross profit,2026-03-01,2026-03-31,4.50,,,,,,,USD,,',
      'Profit and loss,Expenses,2026-03-01,2026-03-31,25.00,,,,,,,USD,,',
      'Profit and loss,Net profit,2026-03-01,2026-03-31,-20.50,,,,,,,USD,,',
      'Expenses by category,Rent,2026-03-01,2026-03-31,25.00,,,,,,,USD,,',
      'Tax and unpaid,Tax collected,2026-03-01,2026-03-31,0.75,,,,,,,USD,,',
      'Tax and unpaid,Unpaid,2026-03-01,2026-03-31,8.25,1,,,,,,USD,,',
      "Sales by item,'=Crème,2026-03-01,2026-03-31,,,1.5,kg,7.50,3.00,4.50,USD,,",
      'Sales by day,2026-03-10,2026-03-10,2026-03-10,,1,,,7.50,3.00,4.50,USD,0,',
      'Tax by rate,Net sales,2026-03-01,2026-03-31,7.50,,,,,,,USD,,10',
      'Tax by rate,Tax charged,2026-03-01,2026-03-31,0.75,,,,,,,USD,,10',
      'Tax report,Tax charged,2026-03-01,2026-03-31,0.75,,,,,,,USD,,',
      'Tax report,Tax paid,2026-03-01,2026-03-31,0.00,,,,,,,USD,,',
      'Tax report,Difference,2026-03-01,2026-03-31,0.75,,,,,,,USD,,',
      '',
    ]);
  });

  test('a failed or cancelled export shares nothing', async () => {
    const { books } = await openShop();
    await expect(exportReport(books, MARCH, { signal: AbortSignal.abort() })).rejects.toThrow(
      'Cancelled',
    );
    disk.beforeWrite = () => {
      throw new Error('No space left');
    };
    await expect(exportReport(books, MARCH)).rejects.toThrow('No space left');
    expect(shareSheet.sent).toEqual([]);
  });
});

test('a sale saved during a read is in all of its figures or in none', async () => {
  const { books, addItem, cartOf } = await openShop();
  const candle = await addItem();
  const range = { from: '2026-03-10', to: '2026-03-10' };
  const during = async read => {
    const cart = await cartOf([[candle, 1]]);
    let saving;
    sqlite.beforeStatement = sql => {
      saving ??= sql.includes('dayTotal') ? recordSale(books, cart) : undefined;
    };
    const result = await read(books, range);
    await saving;
    return result;
  };
  const home = await during(getDashboard);
  expect([home.profit.revenue, home.trend[6].revenue, home.inventoryValue]).toEqual([0, 0, 2000]);
  const { statement, trend } = await during(getReport);
  expect([statement.revenue, trend.buckets[0].revenue]).toEqual([500, 500]);
});

import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { FEWEST_DAYS, PACE_DAYS } from '../src/api/stock/forecast';
import { countDays } from '../src/api/value/day';
import { sum } from '../src/api/value/exact';
import { runCommand, typedPath } from './lib/command';
import { readInvoices } from './lib/replaySales';

// Each week, forecasts every item from the days before, and compares that with what then sold.

const SPANS = [...new Set([7, 14, 28, 42, 56, 84, PACE_DAYS])].sort((a, b) => a - b);
const HORIZONS = [7, 14, 30];
/** Every method is tried on the same weeks, so none starts before the longest has its history. */
const FIRST_DAY = Math.max(...SPANS);

/** What each item sold on each day, counted from the file's first. */
function readDailySales(csv: string): { items: number[][]; days: number } {
  const lines = readInvoices(csv).flat();
  const dates = [...new Set(lines.map(line => line.InvoiceDate.slice(0, 10)))].sort();
  const places = new Map(dates.map(to => [to, countDays({ from: dates[0], to }) - 1]));
  const days = Math.max(-1, ...places.values()) + 1;
  const items = new Map<string, number[]>();
  for (const { StockCode, InvoiceDate, quantity } of lines) {
    const sold = items.get(StockCode) ?? Array<number>(days).fill(0);
    sold[places.get(InvoiceDate.slice(0, 10))!] += quantity;
    items.set(StockCode, sold);
  }
  return { items: [...items.values()], days };
}

/** The file has no stock levels, so an item is taken to be in stock from its first sale. */
function score(items: number[][], days: number, span: number, horizon: number) {
  let [sold, error, bias] = [0, 0, 0];
  for (const daily of items) {
    const born = daily.findIndex(Boolean);
    for (let today = FIRST_DAY; today + horizon <= days; today += 7) {
      if (born < today) {
        const inStock = Math.max(FEWEST_DAYS, Math.min(span, today - born));
        const forecast = (sum(daily.slice(today - span, today)) * horizon) / inStock;
        const actual = sum(daily.slice(today, today + horizon));
        sold += actual;
        error += Math.abs(forecast - actual);
        bias += forecast - actual;
      }
    }
  }
  const percent = (part: number) => `${((100 * part) / sold).toFixed(1)}%`;
  return `${percent(error)} (${percent(bias)})`;
}

runCommand(async () => {
  const [file] = process.argv.slice(2);
  if (!file) {
    throw new Error('Usage: npm run --silent backtest -- FILE.csv[.gz]');
  }
  const bytes = readFileSync(typedPath(file));
  const { items, days } = readDailySales(String(file.endsWith('.gz') ? gunzipSync(bytes) : bytes));
  const fewest = FIRST_DAY + Math.max(...HORIZONS);
  if (days < fewest) {
    throw new Error(`A back-test takes ${fewest} days of sales, and the file has ${days}`);
  }
  const print = (cells: string[]) =>
    console.log(
      cells
        .map(cell => cell.padEnd(26))
        .join('')
        .trimEnd(),
    );
  console.log(
    `${items.length} items, ${days} days. Absolute error (and bias), as a share of units sold.`,
  );
  print(['Method', ...HORIZONS.map(horizon => `Next ${horizon} days`)]);
  for (const span of SPANS) {
    const name = span === 7 ? 'The same as last week' : `${span}-day mean`;
    const scores = HORIZONS.map(horizon => score(items, days, span, horizon));
    print([name + (span === PACE_DAYS ? ' (the app)' : ''), ...scores]);
  }
});

import moment from 'moment';
import Papa from 'papaparse';
import { getDashboard } from '../../src/api/report/dashboard';
import { ALL_DAYS, dayOf } from '../../src/api/value/day';
import { readDecimal, toUnits, writeUnits } from '../../src/api/value/decimal';
import { mulDiv, sum } from '../../src/api/value/exact';
import { QUANTITY_DECIMALS } from '../../src/api/value/units';
import { createPlayer } from './playStory';
import type { Step } from './story';
import type { OpenBooks } from './storyShop';

const COLUMNS = [
  'InvoiceNo',
  'StockCode',
  'Description',
  'Quantity',
  'InvoiceDate',
  'UnitPrice',
  'CustomerID',
] as const;

type Row = Record<(typeof COLUMNS)[number], string>;
type Line = Row & { quantity: number; unitPrice: number };

/** The number in whole units, or -1 if it has too many decimals, which leaves its invoice out. */
function units(row: Row, column: keyof Row, decimals: number): number {
  const decimal = readDecimal(row[column] ?? '', { decimal: '.', group: ',' });
  if (!decimal) {
    throw new Error(`Invoice ${row.InvoiceNo}: ${column} "${row[column]}" is not a number`);
  }
  return toUnits(decimal, decimals) ?? -1;
}

export function readInvoices(csv: string): Line[][] {
  const { data, meta } = Papa.parse<Row>(csv, { header: true, skipEmptyLines: 'greedy' });
  const missing = COLUMNS.filter(column => !meta.fields?.includes(column));
  if (missing.length > 0) {
    throw new Error(`The file has no column ${missing.join(', ')}`);
  }
  const invoices = new Map<string, Line[]>();
  for (const row of data) {
    const lines = invoices.get(row.InvoiceNo) ?? [];
    invoices.set(row.InvoiceNo, lines);
    lines.push({
      ...row,
      quantity: units(row, 'Quantity', QUANTITY_DECIMALS),
      unitPrice: units(row, 'UnitPrice', 2),
    });
  }
  return [...invoices.values()].filter(lines =>
    lines.every(line => line.quantity > 0 && line.unitPrice >= 0),
  );
}

function* storyOf(invoices: Line[][]): Generator<Step> {
  const pounds = (pence: number) => writeUnits(pence, 2);
  const items = new Set<string>();
  yield { do: 'shop', currency: 'GBP', tax: '20' };
  for (const invoice of invoices) {
    const { InvoiceNo, InvoiceDate, CustomerID } = invoice[0];
    const date = moment(InvoiceDate, moment.ISO_8601);
    if (!date.isValid()) {
      throw new Error(`Invoice ${InvoiceNo}: write "${InvoiceDate}" as YYYY-MM-DD HH:MM:SS`);
    }
    yield { do: 'day', day: dayOf(+date) };
    for (const { StockCode: item, unitPrice } of invoice) {
      if (!items.has(item)) {
        items.add(item);
        yield {
          do: 'item',
          item,
          quantity: '1000',
          cost: pounds(mulDiv(unitPrice, 60, 100)),
          price: pounds(unitPrice),
        };
      }
    }
    const lines = invoice.map(line => ({
      item: line.StockCode,
      quantity: writeUnits(line.quantity, QUANTITY_DECIMALS),
      price: pounds(line.unitPrice),
    }));
    yield { do: 'sell', customer: CustomerID || undefined, lines, pay: [{ method: 'cash' }] };
  }
}

/** Turns invoice lines into a story, and plays it. */
export async function replaySales(open: OpenBooks, csv: string): Promise<Record<string, number>> {
  const invoices = readInvoices(csv);
  const player = createPlayer(open);
  for (const step of storyOf(invoices)) {
    await player.play(step);
  }
  const { profit, activeItems, inventoryValue } = await getDashboard(player.books(), ALL_DAYS);
  const { sales, revenue, tax, grossProfit } = profit;
  const lines = sum(invoices.map(invoice => invoice.length));
  return { sales, lines, items: activeItems, revenue, tax, grossProfit, inventoryValue };
}

import moment from 'moment';
import Papa from 'papaparse';
import type { Books } from '../../src/api/books';
import { BLANK_CUSTOMER, createCustomer } from '../../src/api/customer/customers';
import { BLANK_ITEM } from '../../src/api/item/item';
import { createItem } from '../../src/api/item/saveItem';
import { getDashboard } from '../../src/api/report/dashboard';
import { profitAndLoss } from '../../src/api/report/profit';
import { getSale } from '../../src/api/sale/findSales';
import { startCart } from '../../src/api/till/openCart';
import { recordSale } from '../../src/api/sale/recordSale';
import { setUpBusiness } from '../../src/api/business/settings';
import { ALL_DAYS } from '../../src/api/value/day';
import { readDecimal, toUnits } from '../../src/api/value/decimal';
import { mulDiv } from '../../src/api/value/exact';
import { MAX_NAME } from '../../src/api/value/rules';
import { HUNDRED_PERCENT, ONE, QUANTITY_DECIMALS } from '../../src/api/value/units';
import { grantPro } from '../../test/kit/grantPro';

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

function readInvoices(csv: string): Line[][] {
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

/** Plays invoice lines into empty books through the functions that the screens call. */
export async function replaySales(books: Books, csv: string): Promise<Record<string, number>> {
  await setUpBusiness(books, { name: 'Replay', currency: 'GBP', taxRate: HUNDRED_PERCENT / 5 });
  await grantPro(books);
  const items = new Map<string, number>();
  const customers = new Map<string, number>();
  let savedLines = 0;

  for (const invoice of readInvoices(csv)) {
    const { InvoiceNo, InvoiceDate, CustomerID } = invoice[0];
    const date = moment(InvoiceDate, moment.ISO_8601);
    if (!date.isValid()) {
      throw new Error(`Invoice ${InvoiceNo}: write "${InvoiceDate}" as YYYY-MM-DD HH:MM:SS`);
    }
    if (CustomerID && !customers.has(CustomerID)) {
      customers.set(
        CustomerID,
        await createCustomer(books, { ...BLANK_CUSTOMER, name: CustomerID }),
      );
    }
    const lines = [];
    for (const { StockCode, Description, quantity, unitPrice } of invoice) {
      const itemId =
        items.get(StockCode) ??
        (await createItem(books, {
          ...BLANK_ITEM,
          name: (Description.trim() || StockCode).slice(0, MAX_NAME),
          sku: StockCode,
          quantity: 1000 * ONE,
          unitCost: mulDiv(unitPrice, 60, 100),
          salePrice: unitPrice,
        }));
      items.set(StockCode, itemId);
      lines.push({ itemId, quantity, unitPrice });
    }
    const customerId = customers.get(CustomerID) ?? null;
    const cart = { ...(await startCart(books.db)), lines, customerId, soldAt: date.valueOf() };
    const id = await recordSale(books, cart, { sellAnyway: true });
    savedLines += (await getSale(books, id))?.lines.length ?? 0;
  }

  const { sales, revenue, tax, grossProfit } = await profitAndLoss(books, ALL_DAYS);
  const { activeItems, inventoryValue } = await getDashboard(books, ALL_DAYS);
  return {
    sales,
    lines: savedLines,
    items: activeItems,
    revenue,
    tax,
    grossProfit,
    inventoryValue,
  };
}

import { sql } from 'kysely';
import { write, type Books } from '../books';
import { findCustomer } from '../customer/findCustomers';
import { insertRows } from '../database/bulk';
import { precompiled } from '../database/precompiled';
import type { Db } from '../database/tables';
import { alertLowStock } from '../item/alerts';
import { saveStock, STOCK_COLUMNS, type Stock } from '../ledger/stock';
import { check, Refusal } from '../refusal';
import { addToItemTotals } from '../ledger/itemTotals';
import { dayOf } from '../value/day';
import { allocate } from '../value/exact';
import type { Quantity } from '../value/units';
import { cartSchema, cartTotals, totalsProblem, type SaleInput } from '../till/cart';
import { invoiceNumber } from './invoiceNumber';

export interface Shortage {
  item: Stock;
  wanted: Quantity;
}

/** The cart holds more than is in stock. Nothing was saved; repeat with `sellAnyway` to go ahead. */
export class Oversold extends Error {
  constructor(readonly shortages: Shortage[]) {
    super('Not enough stock');
  }
}

const readTill = precompiled((db, cartId: string) =>
  db
    .selectFrom('settings')
    .select(['taxRate', 'pricesIncludeTax', 'invoicePrefix', 'nextInvoiceNo'])
    .select(eb => [
      eb.selectFrom('sale').select('sale.id').where('uuid', '=', cartId).as('soldAs'),
      sql<number>`(select coalesce(max(id), 0) + 1 from sale)`.as('nextSaleId'),
    ])
    .compile(),
);

const readStock = precompiled((db, idsAsJson: string) =>
  db
    .selectFrom(sql<{ value: number }>`json_each(${idsAsJson})`.as('wanted'))
    .innerJoin('item', 'item.id', 'wanted.value')
    .select(STOCK_COLUMNS.map(column => `item.${column}` as const))
    .compile(),
);

const countInvoice = precompiled(db =>
  db
    .updateTable('settings')
    .set(eb => ({ nextInvoiceNo: eb('nextInvoiceNo', '+', 1) }))
    .compile(),
);

async function withItems<Line extends { itemId: number }>(
  tx: Db,
  lines: Line[],
): Promise<(Line & { item: Stock; unitCost: number })[]> {
  const items = await readStock(tx, JSON.stringify(lines.map(line => line.itemId)));
  const byId = new Map(items.map(item => [item.id, item]));
  return lines.map(line => {
    const item = byId.get(line.itemId);
    if (!item) {
      throw new Refusal('An item in this sale has been deleted. Remove its line', 'lines');
    }
    return { ...line, item, unitCost: item.unitCost };
  });
}

function stockWanted(lines: { item: Stock; quantity: Quantity }[]): Shortage[] {
  const wanted = new Map<Stock, Quantity>();
  for (const { item, quantity } of lines.filter(line => line.item.tracked)) {
    wanted.set(item, (wanted.get(item) ?? 0) + quantity);
  }
  return Array.from(wanted, ([item, quantity]) => ({ item, wanted: quantity }));
}

/** Saves a cart as a sale, in one transaction, and returns its id. A repeat saves nothing more. */
export async function recordSale(
  books: Books,
  input: SaleInput,
  { sellAnyway = false }: { sellAnyway?: boolean } = {},
): Promise<number> {
  const cart = check(cartSchema, input);
  const { id, low } = await write(books, async tx => {
    const [{ soldAs, nextSaleId: saleId, ...settings }] = await readTill(tx, cart.id);
    if (soldAs !== null) {
      return { id: soldAs, low: [] };
    }
    if (cart.customerId !== null && !(await findCustomer(tx, cart.customerId))) {
      throw new Refusal('This customer has been deleted. Choose another, or none');
    }
    const lines = await withItems(tx, cart.lines);
    const totals = cartTotals({ ...cart, lines }, settings);
    const problem = totalsProblem(totals);
    if (problem) {
      throw new Refusal(problem.message, problem.field);
    }
    const taken = stockWanted(lines);
    const shortages = taken.filter(({ item, wanted }) => wanted > item.quantity);
    if (shortages.length > 0 && !sellAnyway) {
      throw new Oversold(shortages);
    }

    const now = books.now();
    const soldAt = cart.soldAt ?? now;
    const day = dayOf(soldAt);
    await insertRows(tx, 'sale', [
      {
        id: saleId,
        uuid: cart.id,
        number: invoiceNumber(settings.invoicePrefix, settings.nextInvoiceNo),
        soldAt,
        day,
        customerId: cart.customerId,
        subtotal: totals.subtotal,
        discount: totals.discount,
        taxRate: cart.taxed ? settings.taxRate : 0,
        pricesIncludeTax: settings.pricesIncludeTax,
        tax: totals.tax,
        total: totals.total,
        costTotal: totals.costTotal,
        profit: totals.profit,
        paymentMethod: cart.paymentMethod,
        status: cart.paid ? 'paid' : 'unpaid',
        note: cart.note,
        paidAt: cart.paid ? soldAt : null,
        createdAt: now,
      },
    ]);
    const shares = allocate(
      totals.revenue,
      totals.lines.map(line => line.lineTotal),
    );
    await insertRows(
      tx,
      'saleLine',
      lines.map(({ item, ...line }, position) => ({
        ...line,
        ...totals.lines[position],
        saleId,
        position,
        itemName: item.name,
        unit: item.unit,
        revenue: shares[position],
        tookStock: item.tracked,
      })),
    );
    await addToItemTotals(tx, { id: saleId, day }, 1);
    await countInvoice(tx);
    const left = taken.map(({ item, wanted }) => ({ ...item, quantity: item.quantity - wanted }));
    return { id: saleId, low: await saveStock(tx, left, now) };
  });
  // Not awaited: a slow notification service must not hold up the queue at the counter.
  alertLowStock(books, low);
  return id;
}

import { write, type Books } from '../books';
import { listOf } from '../database/fragments';
import type { Db } from '../database/tables';
import { addLot, recordMoves, saveStock, STOCK_COLUMNS, type Move } from '../ledger/stock';
import { Refusal } from '../refusal';
import { addToItemTotals } from '../ledger/itemTotals';
import { dayOf, sameTimeOn } from '../value/day';
import { readSale, type SaleDetail } from './findSales';
import { startCart, storeCart } from '../till/openCart';

async function returnStock(tx: Db, sale: SaleDetail, now: number): Promise<void> {
  const lines = sale.lines.filter(line => line.tookStock);
  const items = await tx
    .selectFrom('item')
    .select([...STOCK_COLUMNS, 'costTypedAfterSale'])
    .where('id', 'in', listOf(lines.map(line => line.itemId)))
    .where('tracked', '=', 1)
    .execute();
  // An item's lines in one sale share a cost, and return as one lot so that it is rounded once.
  const lots = new Map<number, { quantity: number; unitCost: number }>();
  for (const { itemId, quantity, unitCost } of lines) {
    lots.set(itemId, { quantity: quantity + (lots.get(itemId)?.quantity ?? 0), unitCost });
  }
  const moves: Move[] = [];
  const restored = items.map(item => {
    const lot = lots.get(item.id)!;
    const unitCost = item.costTypedAfterSale >= sale.id ? item.unitCost : lot.unitCost;
    moves.push({
      itemId: item.id,
      kind: 'voided',
      change: lot.quantity,
      unitCost,
      saleId: sale.id,
    });
    return { ...item, ...addLot(item, { ...lot, unitCost }) };
  });
  await saveStock(tx, restored, now);
  await recordMoves(tx, moves, now);
}

async function fillCartFrom(tx: Db, sale: SaleDetail): Promise<void> {
  await storeCart(tx, {
    ...(await startCart(tx)),
    lines: sale.lines.map(
      ({ position, itemId, itemName, unit, unitCost, quantity, unitPrice }) => ({
        key: position,
        itemId,
        name: itemName,
        unit,
        unitCost,
        quantity,
        unitPrice,
      }),
    ),
    customerId: sale.customerId,
    discount: sale.discount || null,
    taxed: sale.taxRate > 0,
    paymentMethod: sale.paymentMethod,
    paid: sale.paidAt !== null,
    // The same instant can be another day, now that the device is in another time zone.
    soldAt: dayOf(sale.soldAt) === sale.day ? sale.soldAt : sameTimeOn(sale.day, sale.soldAt),
    note: sale.note,
  });
}

/** Voids a sale and returns its stock, once. With `reenter`, its copy becomes the open cart. */
export async function voidSale(
  books: Books,
  id: number,
  { reenter = false }: { reenter?: boolean } = {},
): Promise<void> {
  await write(books, async tx => {
    const sale = await readSale(tx, id);
    if (!sale) {
      throw new Refusal('There is no such sale');
    }
    if (sale.status !== 'void') {
      const now = books.now();
      await tx
        .updateTable('sale')
        .set({ status: 'void', voidedAt: now })
        .where('id', '=', id)
        .execute();
      await addToItemTotals(tx, sale, -1);
      await returnStock(tx, sale, now);
    }
    if (reenter) {
      await fillCartFrom(tx, sale);
    }
  });
}

/** Does nothing to a sale that is void, or already so. */
export async function setSalePaid(books: Books, id: number, paid: boolean): Promise<void> {
  await write(books, tx =>
    tx
      .updateTable('sale')
      .set(paid ? { status: 'paid', paidAt: books.now() } : { status: 'unpaid', paidAt: null })
      .where('id', '=', id)
      .where('status', '=', paid ? 'unpaid' : 'paid')
      .execute(),
  );
}

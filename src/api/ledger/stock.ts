import type { Insertable } from 'kysely';
import { insertRows, updateColumns } from '../database/bulk';
import { flag, type Db, type StockMoveTable } from '../database/tables';
import { Refusal } from '../refusal';
import { divide } from '../value/exact';
import { MAX_QUANTITY, type Money, type Quantity } from '../value/units';
import { isLow, isWorthTooMuch, type Item } from '../item/item';

export const STOCK_COLUMNS = [
  'id',
  'name',
  'unit',
  'tracked',
  'archived',
  'quantity',
  'unitCost',
  'lowStockThreshold',
  'lowAlertSent',
] as const;

export type Stock = Pick<Item, (typeof STOCK_COLUMNS)[number]>;

interface Lot {
  quantity: Quantity;
  unitCost: Money;
}

/** The stock after more comes in, at weighted-average cost. With none on hand, the new cost stands. */
export function addLot(held: Lot, added: Lot): Lot {
  const quantity = held.quantity + added.quantity;
  if (held.quantity <= 0) {
    return { quantity, unitCost: added.unitCost };
  }
  const worth = (lot: Lot) => BigInt(lot.quantity) * BigInt(lot.unitCost);
  return { quantity, unitCost: divide(worth(held) + worth(added), BigInt(quantity)) };
}

/** Whether an item with its new quantity, and its flag as last stored, is on its way into low. */
export function turnedLow(item: Stock): boolean {
  return isLow(item) && !item.lowAlertSent && !item.archived;
}

/** Sales and voids keep to the form's limits, or totals would overflow and the form never save. */
function checkLimits(item: Stock): void {
  if (Math.abs(item.quantity) > MAX_QUANTITY) {
    throw new Refusal(`Stock of ${item.name} must stay within a million. Correct it first`);
  }
  if (isWorthTooMuch(item)) {
    throw new Refusal(`Stock of ${item.name} would be worth too much. Correct its cost first`);
  }
}

/** Stores new quantities and costs. Returns the items that have just become low. */
export async function saveStock(tx: Db, items: readonly Stock[], now: number): Promise<Stock[]> {
  items.forEach(checkLimits);
  const rows = items.map(item => ({ ...item, lowAlertSent: flag(isLow(item)), updatedAt: now }));
  await updateColumns(tx, rows, ['quantity', 'unitCost', 'lowAlertSent', 'updatedAt']);
  return items.filter(turnedLow);
}

export async function newestSaleId(db: Db): Promise<number> {
  const sale = await db
    .selectFrom('sale')
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return sale?.id ?? 0;
}

export type Move = Omit<Insertable<StockMoveTable>, 'id' | 'afterSale' | 'createdAt'>;

export async function recordMoves(tx: Db, moves: readonly Move[], now: number): Promise<void> {
  const afterSale = await newestSaleId(tx);
  await insertRows(
    tx,
    'stockMove',
    moves.map(move => ({ saleId: null, ...move, afterSale, createdAt: now })),
  );
}

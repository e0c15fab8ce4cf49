import type { Insertable } from 'kysely';
import { insertRows, updateColumns } from '../database/bulk';
import { flag, type Db, type StockMoveTable } from '../database/tables';
import { divide } from '../value/exact';
import type { Money, Quantity } from '../value/units';
import { isLow, type Item } from './item';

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

/** Stores new quantities and costs. Returns the items that have just become low. */
export async function saveStock(tx: Db, items: readonly Stock[], now: number): Promise<Stock[]> {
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

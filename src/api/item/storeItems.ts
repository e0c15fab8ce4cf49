import { insertRows, updateRows } from '../database/bulk';
import { listOf } from '../database/fragments';
import type { Db, Reason } from '../database/tables';
import { fillCosts } from '../ledger/missingCosts';
import { adjustment, opening, revaluation } from '../ledger/movements';
import { isLow, openStock, type Stock } from '../ledger/stock';
import { requirePlan } from '../pro/limits';
import { dayOf } from '../value/day';
import { ITEM_FIELDS, type Item, type ItemColumns } from './item';
import { checkReason, defaultReason } from './reasons';

// Writes of any number of items, inside the caller's transaction, which has checked their barcodes.

const DETAILS = [
  ...ITEM_FIELDS.filter(name => name !== 'quantity' && name !== 'unitCost'),
  'barcodeKey',
  'search',
  'updatedAt',
] as const;

/** Adds items and their opening stock, and returns their ids. All of them bring a UUID, or none does. */
export async function insertItems(
  tx: Db,
  items: readonly (ItemColumns & Partial<Pick<Item, 'archived' | 'uuid'>>)[],
  now: number,
): Promise<number[]> {
  await requirePlan(tx, now, {
    limit: 'items',
    count: items.filter(item => !item.archived).length,
  });
  await insertRows(
    tx,
    'item',
    items.map(item => ({
      ...item,
      quantity: 0,
      archived: item.archived ?? 0,
      createdAt: now,
      updatedAt: now,
    })),
  );
  const newest = await tx
    .selectFrom('item')
    .select('id')
    .orderBy('id', 'desc')
    .limit(items.length)
    .execute();
  const ids = newest.map(row => row.id).reverse();
  const stock = await openStock(tx, ids, now);
  const day = dayOf(now);
  items.forEach(({ tracked, quantity, unitCost }, index) => {
    if (tracked) {
      stock.post(stock.get(ids[index]), opening(quantity, unitCost), { day });
    }
  });
  await stock.save();
  return ids;
}

export interface StockChoices {
  /** Why the quantity changed. Without one, `defaultReason` decides. */
  reason?: Reason;
  /** Whether a first cost also fills in the item's earlier lines. It does unless this is false. */
  fill?: boolean;
}

export type ItemChange = StockChoices & { item: Item; columns: ItemColumns };

async function readSoldIds(tx: Db, ids: readonly number[]): Promise<Set<number>> {
  const sold = await tx
    .selectFrom('item')
    .select('id')
    .where('id', 'in', listOf(ids))
    .where(eb =>
      eb.exists(eb.selectFrom('saleLine').select('saleId').whereRef('itemId', '=', 'item.id')),
    )
    .execute();
  return new Set(sold.map(row => row.id));
}

/** A new cost or quantity goes through the stock ledger. Returns the items that have just become low. */
export async function changeItems(
  tx: Db,
  changes: readonly ItemChange[],
  now: number,
): Promise<Stock[]> {
  const moving = changes.filter(
    ({ item, columns }) =>
      item.quantity !== columns.quantity ||
      item.unitCost !== columns.unitCost ||
      isLow(item) !== isLow(columns),
  );
  const ids = moving.map(({ item }) => item.id);
  const [stock, sold, day] = [
    await openStock(tx, ids, now),
    await readSoldIds(tx, ids),
    dayOf(now),
  ];
  for (const { item, columns, reason } of moving) {
    const { quantity, unitCost, tracked, name, unit, lowStockThreshold } = columns;
    const held = Object.assign(stock.get(item.id), { name, unit, lowStockThreshold });
    // Stock leaves before tracking ends, and comes after it starts.
    held.tracked ||= tracked;
    if (unitCost !== held.unitCost) {
      stock.post(held, revaluation(unitCost), { day });
    }
    const change = quantity - held.quantity;
    if (change !== 0) {
      const why = reason ?? defaultReason({ ...item, hasSales: sold.has(item.id) }, change, day);
      const movement = item.tracked
        ? adjustment(held, change, checkReason(change, why))
        : opening(change, unitCost);
      stock.post(held, movement, { day });
    }
    held.tracked = tracked;
  }
  const rows = changes.map(({ item, columns }) => ({ ...columns, id: item.id, updatedAt: now }));
  const saveDetails = (tracked: number) =>
    updateRows(
      tx,
      'item',
      rows.filter(row => row.tracked === tracked),
      ['id'],
      DETAILS,
    );
  await saveDetails(1);
  const low = await stock.save();
  await saveDetails(0);
  for (const { item, columns, fill = true } of moving) {
    if (fill && item.unitCost === null && columns.unitCost !== null && item.moves > 0) {
      await fillCosts(tx, item.id, columns.unitCost);
    }
  }
  return low;
}

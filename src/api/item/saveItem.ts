import { write, type Books } from '../books';
import { insertRows, updateColumns } from '../database/bulk';
import { flag, type Db } from '../database/tables';
import { requirePlan } from '../pro/limits';
import { check, Refusal } from '../refusal';
import { alertLowStock, offerAlerts } from './alerts';
import { hasSales, requireItem } from './findItems';
import {
  columnsOf,
  fieldsOf,
  itemSchema,
  newItemSchema,
  type Item,
  type ItemColumns,
  type ItemInput,
} from './item';
import { newestSaleId, recordMoves, turnedLow } from '../ledger/stock';

const EDITED_COLUMNS = [
  ...itemSchema.keyof().options,
  'barcodeKey',
  'search',
  'lowAlertSent',
  'costTypedAfterSale',
  'updatedAt',
] as const;

async function checkBarcodeIsFree(tx: Db, { barcodeKey }: ItemColumns, ownId = 0): Promise<void> {
  const owner = await tx
    .selectFrom('item')
    .select(['name', 'archived'])
    .where('barcodeKey', '=', barcodeKey)
    .where('id', '!=', ownId)
    .executeTakeFirst();
  if (owner) {
    const archived = owner.archived ? ' (archived)' : '';
    throw new Refusal(`Already used by ${owner.name}${archived}`, 'barcode');
  }
}

/**
 * Adds items and their opening stock inside the caller's transaction. Returns their ids.
 * Either all of them bring a UUID, or none does.
 */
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
    items.map(item => ({ ...item, archived: item.archived ?? 0, createdAt: now, updatedAt: now })),
  );
  const newest = await tx
    .selectFrom('item')
    .select('id')
    .orderBy('id', 'desc')
    .limit(items.length)
    .execute();
  const ids = newest.map(row => row.id).reverse();
  const openings = items.flatMap(({ tracked, quantity, unitCost }, index) =>
    tracked ? [{ itemId: ids[index], kind: 'opened' as const, change: quantity, unitCost }] : [],
  );
  await recordMoves(tx, openings, now);
  return ids;
}

/**
 * Changes items inside the caller's transaction, which has checked their barcodes. A new quantity
 * goes into the item's history.
 */
export async function changeItems(
  tx: Db,
  changes: readonly { item: Item; columns: ItemColumns }[],
  now: number,
): Promise<void> {
  const newestSale = await newestSaleId(tx);
  const changed = changes.map(({ item, columns }) => ({
    ...item,
    ...columns,
    costTypedAfterSale: columns.unitCost === item.unitCost ? item.costTypedAfterSale : newestSale,
    updatedAt: now,
  }));
  await updateColumns(tx, changed, EDITED_COLUMNS);
  const moves = changes.map(({ item, columns: { quantity, unitCost } }) => ({
    itemId: item.id,
    kind: 'corrected' as const,
    change: quantity - item.quantity,
    unitCost,
  }));
  await recordMoves(
    tx,
    moves.filter(move => move.change !== 0),
    now,
  );
}

export async function createItem(books: Books, input: ItemInput): Promise<number> {
  const columns = columnsOf(check(newItemSchema, input));
  const [id] = await write(books, async tx => {
    await checkBarcodeIsFree(tx, columns);
    return insertItems(tx, [columns], books.now());
  });
  if (columns.tracked && columns.lowStockThreshold > 0) {
    offerAlerts(books);
  }
  return id;
}

/** Writes only the given fields, so a form that was open during a sale leaves the stock alone. */
export async function updateItem(
  books: Books,
  id: number,
  input: Partial<ItemInput>,
): Promise<void> {
  const changes = check(itemSchema.partial(), input);
  const after = await write(books, async tx => {
    const item = await requireItem(tx, id);
    const columns = columnsOf({ ...fieldsOf(item), ...changes });
    await checkBarcodeIsFree(tx, columns, id);
    await changeItems(tx, [{ item, columns }], books.now());
    return { ...item, ...columns, lowAlertSent: item.lowAlertSent };
  });
  const asked = changes.lowStockThreshold ? offerAlerts(books) : Promise.resolve();
  asked.then(() => alertLowStock(books, [after].filter(turnedLow)));
}

export async function setItemArchived(books: Books, id: number, archived: boolean): Promise<void> {
  await write(books, async tx => {
    const now = books.now();
    if (!archived && (await requireItem(tx, id)).archived) {
      await requirePlan(tx, now, { limit: 'items', count: 1 });
    }
    await tx
      .updateTable('item')
      .set({ archived: flag(archived), updatedAt: now })
      .where('id', '=', id)
      .execute();
  });
}

export async function deleteItem(books: Books, id: number): Promise<void> {
  await write(books, async tx => {
    if (await hasSales(tx, id)) {
      throw new Refusal('This item is on a sale, so it can only be archived');
    }
    await tx.deleteFrom('item').where('id', '=', id).execute();
  });
}

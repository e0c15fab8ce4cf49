import { sql, type Selectable } from 'kysely';
import { insertRows, updateRows } from '../database/bulk';
import { precompiled } from '../database/precompiled';
import { flag, type Db, type ItemTable, type StockMoveTable } from '../database/tables';
import { Refusal } from '../refusal';
import { costFor, MAX_QUANTITY, MAX_TOTAL, type Money, type UnitCost } from '../value/units';

const WRITTEN = [
  'quantity',
  'unitCost',
  'worth',
  'moves',
  'typedCost',
  'typedAtMove',
  'low',
] as const;
const READ = [
  ...WRITTEN,
  'id',
  'name',
  'unit',
  'tracked',
  'archived',
  'deleted',
  'taxRate',
  'lowStockThreshold',
] as const;

export type Stock = Pick<Selectable<ItemTable>, (typeof READ)[number]>;

/** What a move does, before the ledger has worked out its correction. */
export type Movement = Pick<StockMoveTable, 'kind' | 'quantity' | 'unitCost'> &
  Partial<Pick<StockMoveTable, 'sold' | 'lost' | 'reversal' | 'unit'>> & {
    /** `rest` enters whatever leaves no correction, and so leaves profit alone. */
    entered?: Money | 'rest';
    /** The item's new cost, if it changes. */
    costAfter?: UnitCost | null;
  };

/** Which day and document a move belongs to. */
export type Source = Pick<StockMoveTable, 'day'> &
  Partial<Pick<StockMoveTable, 'saleId' | 'documentId' | 'position'>>;

export interface StockLedger {
  /** The item as the moves so far have left it. Undefined if it is gone. */
  find: (itemId: number) => Stock | undefined;
  /** As `find`, but refuses an item that is gone. */
  get: (itemId: number) => Stock;
  post: (item: Stock, movement: Movement, source: Source) => StockMoveTable;
  /** Stores the moves and the items. Returns those that have just become low. */
  save: () => Promise<Stock[]>;
}

export function isLow(item: Pick<Stock, 'tracked' | 'quantity' | 'lowStockThreshold'>): boolean {
  return (
    item.tracked === 1 && item.lowStockThreshold > 0 && item.quantity <= item.lowStockThreshold
  );
}

/** Applies a movement to `item`, and returns its row. Previews call it on a copy of the item. */
export function applyMovement(
  item: Stock,
  movement: Movement,
  source: Source,
  now: number,
): StockMoveTable {
  const { kind, unitCost, sold = 0, lost = 0, reversal = 0, unit = item.unit } = movement;
  const { costAfter = item.unitCost } = movement;
  // An item that is no longer tracked has no stock to move, but its sales can still be undone.
  const quantity = item.tracked ? movement.quantity : 0;
  const worth = costFor(item.quantity + quantity, costAfter);
  const rest = worth - item.worth + sold + lost;
  const entered = movement.entered === 'rest' || !item.tracked ? rest : (movement.entered ?? 0);
  item.quantity += quantity;
  item.unitCost = costAfter;
  item.worth = worth;
  item.moves += 1;
  if (kind === 'revalued') {
    item.typedCost = costAfter;
    item.typedAtMove = item.moves;
  }
  const { day, saleId = null, documentId = null, position = null } = source;
  return {
    itemId: item.id,
    number: item.moves,
    day,
    kind,
    reversal,
    quantity,
    unit,
    unitCost,
    costAfter,
    entered,
    sold,
    lost,
    correction: entered - rest,
    turn: Number(item.quantity > 0) - Number(item.quantity - quantity > 0),
    saleId,
    documentId,
    position,
    createdAt: now,
  };
}

/** Keeps totals exact. A move that brings stock back towards the limits is always allowed. */
function checkLimits(item: Stock, before: Stock): void {
  const passes = (figure: 'quantity' | 'worth', most: number) =>
    Math.abs(item[figure]) > Math.max(most, Math.abs(before[figure]));
  if (passes('quantity', MAX_QUANTITY)) {
    throw new Refusal(`Stock of ${item.name} must stay within a million`, 'quantity');
  }
  if (passes('worth', MAX_TOTAL)) {
    throw new Refusal(
      `Stock of ${item.name} would be worth too much. Check its quantity and cost`,
      'quantity',
    );
  }
}

const readStock = precompiled((db, idsAsJson: string) =>
  db
    .selectFrom(sql<{ value: number }>`json_each(${idsAsJson})`.as('wanted'))
    .innerJoin('item', 'item.id', 'wanted.value')
    .select(READ.map(column => `item.${column}` as const))
    .compile(),
);

/** The one way that stock moves. Post each move in order, then save once, inside one transaction. */
export async function openStock(
  tx: Db,
  itemIds: readonly (number | null)[],
  now: number,
): Promise<StockLedger> {
  const stored = await readStock(tx, JSON.stringify([...new Set(itemIds)]));
  const items = new Map(stored.map(item => [item.id, { ...item }]));
  const moves: StockMoveTable[] = [];
  const find = (itemId: number) => (items.get(itemId)?.deleted ? undefined : items.get(itemId));
  return {
    find,
    get(itemId) {
      const item = find(itemId);
      if (!item) {
        throw new Refusal(`${items.get(itemId)?.name ?? 'This item'} has been deleted`);
      }
      return item;
    },
    post(item, movement, source) {
      const move = applyMovement(item, movement, source, now);
      moves.push(move);
      return move;
    },
    async save() {
      const changed = stored.flatMap(before => {
        const item = items.get(before.id)!;
        checkLimits(item, before);
        const low = flag(isLow(item));
        return item.moves === before.moves && low === before.low
          ? []
          : { ...item, low, updatedAt: now, turnedLow: low > before.low && !item.archived };
      });
      await insertRows(tx, 'stockMove', moves);
      await updateRows(tx, 'item', changed, ['id'], [...WRITTEN, 'updatedAt']);
      return changed.filter(item => item.turnedLow);
    },
  };
}

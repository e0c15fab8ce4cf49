import { sql } from 'kysely';
import { during } from '../database/fragments';
import { PAGE_SIZE, toPage, type Page } from '../database/page';
import type { Db } from '../database/tables';
import { inOrder, type Day, type DayRange } from '../value/day';
import type { Money, Quantity } from '../value/units';
import { revenueDuring, soldDuring } from '../ledger/itemTotals';

const DAYS_IN_PAGE = 366;

/** What sales brought in. The profit is gross: expenses belong to no item. */
export interface Earnings {
  revenue: Money;
  cost: Money;
  profit: Money;
}

export type ItemSales = Earnings & { id: number; name: string; unit: string; quantity: Quantity };
export type ItemCursor = Pick<ItemSales, 'revenue' | 'id'>;
export type DayRow = Earnings & { id: Day; sales: number };

const profit = sql<Money>`revenue - cost`.as('profit');

function itemRows(db: Db, range: DayRange) {
  return db
    .selectFrom(soldDuring(range).as('sold'))
    .innerJoin('item', 'item.id', 'itemId')
    .select(['id', 'name', 'unit', 'sold.quantity', 'revenue', 'cost', profit])
    .orderBy('revenue', 'desc')
    .orderBy('itemId');
}

/** Every item sold in the range, most revenue first. */
export function readItemRows(db: Db, range: DayRange): Promise<ItemSales[]> {
  return itemRows(db, range).execute();
}

/** Ranks by revenue alone, and reads the rest for one page. */
export async function readItemPage(
  db: Db,
  range: DayRange,
  after: ItemCursor | null,
): Promise<Page<ItemSales, ItemCursor>> {
  let ranked = db
    .selectFrom(revenueDuring(range).as('ranked'))
    .select('itemId')
    .orderBy('revenue', 'desc')
    .orderBy('itemId')
    .limit(PAGE_SIZE);
  if (after) {
    ranked = ranked.where(sql<boolean>`(-revenue, itemId) > (${-after.revenue}, ${after.id})`);
  }
  const rows = await itemRows(db, range).where('itemId', 'in', ranked).execute();
  return toPage(rows, ({ revenue, id }) => ({ revenue, id }));
}

/** The days that had sales, newest first. */
export function readDayRows(db: Db, range: DayRange, limit = -1): Promise<DayRow[]> {
  return db
    .selectFrom('dayTotal')
    .select(['day as id', 'sales', 'revenue', 'cost', profit])
    .where(during(range))
    .where('sales', '>', 0)
    .orderBy('day', 'desc')
    .limit(limit)
    .execute();
}

/** A year of days at a time, since each costs so little. The cursor is the next page's last day. */
export async function readDayPage(
  db: Db,
  range: DayRange,
  upTo: Day | null,
): Promise<Page<DayRow, Day>> {
  const { from, to } = inOrder(range);
  const rows = await readDayRows(db, { from, to: upTo ?? to }, DAYS_IN_PAGE + 1);
  return { rows: rows.slice(0, DAYS_IN_PAGE), next: rows[DAYS_IN_PAGE]?.id ?? null };
}

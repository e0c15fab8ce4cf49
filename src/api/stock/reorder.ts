import { sql, type RawBuilder } from 'kysely';
import { read, today, type Books } from '../books';
import { PAGE_SIZE, toPage, type Page } from '../database/page';
import type { Db } from '../database/tables';
import { Refusal } from '../refusal';
import { MAX_QUANTITY, ONE, type Money, type Quantity } from '../value/units';
import { FEWEST_DAYS, paceColumns, pastGaps, readHistory, type History } from './forecast';

export const MAX_COVER_DAYS = 365;
/** Stock is slow once it has been there this long, and would last more than `SLOW_LASTS` days. */
export const SLOW_AFTER_DAYS = 28;
export const SLOW_LASTS = 180;

interface Paced {
  id: number;
  name: string;
  unit: string;
  stock: Quantity;
  /** What it sold, on how many days in stock. */
  sold: Quantity;
  days: number;
  /** Null when it is not selling. */
  daysLeft: number | null;
}

export interface ReorderRow extends Paced {
  supplierId: number | null;
  supplier: string | null;
  caseSize: Quantity;
  onOrder: Quantity;
  suggested: Quantity;
  /** How many items are due from its supplier. */
  supplierItems: number;
  /** It is the first of them. */
  leads: boolean;
}

export interface ReorderCursor {
  offset: number;
  supplierId: number | null;
}

const DAYS_LEFT = sql`iif(sold > 0, max(stock, 0) * days / sold, null)`;

/** A row for each active, tracked item that `where` accepts. Materialised, or each use would work it out again. */
const paced = (history: History, columns: RawBuilder<unknown>, where = sql`true`) =>
  sql`paced as materialized (
    select item.id, item.quantity as stock, ${columns}, ${paceColumns(history)}
    from item not indexed left join ${pastGaps(history)} as gaps on gaps.itemId = item.id
    where archived = 0 and tracked = 1 and ${where})`;

/**
 * The items that will not last `cover` days, or are low, with what to order in whole cases. Oversold
 * stock counts as none, and what is on order as here. `short` is a quantity times `days`.
 */
function due(history: History, cover: number): RawBuilder<unknown> {
  if (!Number.isInteger(cover) || cover < 1 || cover > MAX_COVER_DAYS) {
    throw new Refusal(`Cover from 1 to ${MAX_COVER_DAYS} days`);
  }
  const columns = sql`supplierId, iif(caseSize, caseSize, ${ONE}) as step,
    iif(low, lowStockThreshold + 1, 0) as least`;
  return sql`${paced(history, columns)},
    ordered as (select itemId, sum(quantity) as onOrder from stockOrderLine group by itemId),
    due as materialized (
      select id, supplierId, stock, sold, days, onOrder, ${DAYS_LEFT} as daysLeft,
        min((short + days * step - 1) / (days * step), ${MAX_QUANTITY} / step) * step as suggested
      from (select paced.*, coalesce(onOrder, 0) as onOrder,
          max(sold * ${cover}, least * days) - (max(stock, 0) + coalesce(onOrder, 0)) * days as short
        from paced left join ordered on itemId = id)
      where short > 0)`;
}

// An item that is low but not selling comes after those that will run out.
const URGENCY = sql`daysLeft nulls last, due.id`;

/** What to order, by supplier, and the soonest to run out first. */
export function listReorder(
  books: Books,
  cover: number,
  cursor: ReorderCursor | null = null,
): Promise<Page<ReorderRow, ReorderCursor>> {
  return read(books, async db => {
    const offset = cursor?.offset ?? 0;
    const { rows } = await sql<ReorderRow>`
      with ${due(await readHistory(db, today(books)), cover)},
      page as (select due.*, supplier.name as supplier, nameKey
        from due left join supplier on supplier.id = supplierId
        order by nameKey nulls last, ${URGENCY} limit ${PAGE_SIZE} offset ${offset}),
      sizes as (select supplierId, count(*) as supplierItems from due group by supplierId)
      select due.id, item.name, unit, caseSize, due.supplierId, supplier, supplierItems,
        stock, sold, days, daysLeft, onOrder, suggested
      from page as due cross join item on item.id = due.id
      cross join sizes on sizes.supplierId is due.supplierId
      order by nameKey nulls last, ${URGENCY}`.execute(db);
    const marked = rows.map((row, at) => ({
      ...row,
      leads: row.supplierId !== (rows[at - 1] ?? cursor)?.supplierId,
    }));
    return toPage(marked, ({ supplierId }) => ({ offset: offset + PAGE_SIZE, supplierId }));
  });
}

/** All that is due from one supplier. Null is the items that have none. */
export async function readDueFrom(
  db: Db,
  day: string,
  cover: number,
  supplierId: number | null,
): Promise<{ id: number; suggested: Quantity; caseSize: Quantity }[]> {
  const { rows } = await sql<{ id: number; suggested: Quantity; caseSize: Quantity }>`
    with ${due(await readHistory(db, day), cover)}
    select due.id, suggested, caseSize from due cross join item on item.id = due.id
    where due.supplierId is ${supplierId} order by ${URGENCY}`.execute(db);
  return rows;
}

export type SlowRow = Paced & { worth: Money };

const slow = (history: History) =>
  sql`${paced(history, sql`worth`, sql`item.quantity > 0`)},
    slow as (select * from paced where days >= ${SLOW_AFTER_DAYS} and stock * days > sold * ${SLOW_LASTS})`;

/** Slow stock, the most money first. */
export function listSlowStock(
  books: Books,
  offset: number | null = null,
): Promise<Page<SlowRow, number>> {
  return read(books, async db => {
    const { rows } = await sql<SlowRow>`with ${slow(await readHistory(db, today(books)))}
      select page.*, name, unit, ${DAYS_LEFT} as daysLeft
      from (select * from slow order by worth desc, id limit ${PAGE_SIZE} offset ${offset ?? 0}) as page
      cross join item on item.id = page.id order by page.worth desc, page.id`.execute(db);
    return toPage(rows, () => (offset ?? 0) + PAGE_SIZE);
  });
}

export function sumSlowStock(books: Books): Promise<{ items: number; worth: Money }> {
  return read(books, async db => {
    const { rows } = await sql<{ items: number; worth: Money }>`
      with ${slow(await readHistory(db, today(books)))}
      select count(*) as items, coalesce(sum(worth), 0) as worth from slow`.execute(db);
    return rows[0];
  });
}

/** How many days of sales the lists rest on, and whether that is enough for each. */
export async function getForecastBasis(
  books: Books,
): Promise<{ days: number; forecasts: boolean; findsSlow: boolean }> {
  const { days } = await readHistory(books.db, today(books));
  return { days, forecasts: days >= FEWEST_DAYS, findsSlow: days >= SLOW_AFTER_DAYS };
}

import { sql } from 'kysely';
import type { Books } from '../books';
import { PAGE_SIZE, toPage, type Page } from '../database/page';
import type { Instant, StockMoveTable } from '../database/tables';
import type { Money, Quantity } from '../value/units';

/** A sale comes before the moves made after it, so its `moveId` is 0. */
interface Place {
  afterSale: number;
  moveId: number;
}

interface Change extends Place {
  kind: StockMoveTable['kind'] | 'sold';
  change: Quantity;
  unitCost: Money;
  saleId: number | null;
  saleNumber: string | null;
  /** When it was recorded, which for a backdated sale is not the sale's date. */
  at: Instant;
}

export interface HistoryRow extends Change {
  id: string;
  /** The stock that this change left. */
  balance: Quantity;
}

export type HistoryCursor = Place & { balance: Quantity };

const NEWEST: Place = { afterSale: Number.MAX_SAFE_INTEGER, moveId: 0 };

/** Every change of an item's stock, newest first. A sale's lines of the item are one change. */
export async function listHistory(
  books: Books,
  itemId: number,
  cursor: HistoryCursor | null = null,
): Promise<Page<HistoryRow, HistoryCursor>> {
  const { afterSale, moveId } = cursor ?? NEWEST;
  // One statement, so that no sale can come between the stock and the changes that led to it.
  const { rows } = await sql<Change & { stock: Quantity }>`
    with moved as (
      select afterSale, id as moveId, kind, change, unitCost, saleId, createdAt
      from stockMove
      where itemId = ${itemId} and (afterSale, id) < (${afterSale}, ${moveId})
      order by afterSale desc, id desc limit ${PAGE_SIZE}
    ), sold as (
      select saleId, 0, 'sold', -sum(quantity), unitCost, saleId, null
      from saleLine
      where itemId = ${itemId} and saleId <= ${moveId > 0 ? afterSale : afterSale - 1} and tookStock
      group by saleId
      order by saleId desc limit ${PAGE_SIZE}
    )
    select afterSale, moveId, kind, change, unitCost, saleId, sale.number as saleNumber,
      coalesce(changes.createdAt, sale.createdAt) as at,
      (select quantity from item where id = ${itemId}) as stock
    from (select * from moved union all select * from sold) as changes
    left join sale on sale.id = saleId
    order by afterSale desc, moveId desc limit ${PAGE_SIZE}`.execute(books.db);

  // Balances are counted back from today's stock, so a page never reads what came before it.
  let balance = cursor?.balance;
  const history = rows.map(({ stock, ...change }) => {
    const row = {
      ...change,
      id: `${change.afterSale}.${change.moveId}`,
      balance: balance ?? stock,
    };
    balance = row.balance - row.change;
    return row;
  });
  return toPage(history, last => ({
    afterSale: last.afterSale,
    moveId: last.moveId,
    balance: last.balance - last.change,
  }));
}

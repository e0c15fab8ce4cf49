import type { Books } from '../books';
import { listSales, type SaleRow } from '../sale/listSales';
import type { DayRange } from '../value/day';
import { readItemRows, type ItemSales } from './breakdown';

export interface Highlights {
  /** In the period, by revenue. */
  bestSellers: ItemSales[];
  /** From any day. */
  latestSales: SaleRow[];
}

/** The short lists on a tablet's Home. */
export async function getHighlights(
  books: Books,
  range: DayRange,
  count: number,
): Promise<Highlights> {
  const items = await readItemRows(books.db, range, null, count);
  return {
    bestSellers: items.filter(item => item.quantity > 0),
    latestSales: (await listSales(books)).rows.slice(0, count),
  };
}

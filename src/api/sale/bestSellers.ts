import { today, type Books } from '../books';
import { listOf } from '../database/fragments';
import { listItems } from '../item/findItems';
import type { Item } from '../item/item';
import { soldDuring } from '../report/itemTotals';
import { lastDays } from '../value/day';

/** The items rung up most often in the last 30 days, then others by name to make up `count`. */
export async function bestSellers(books: Books, count: number): Promise<Item[]> {
  const ranked = await books.db
    .selectFrom(soldDuring(lastDays(30, today(books))).as('sold'))
    .select('itemId')
    .where('archived', '=', 0)
    .orderBy('lines', 'desc')
    .orderBy('itemId')
    .limit(count)
    .execute();
  const ids = ranked.map(row => row.itemId);
  const best = await books.db
    .selectFrom('item')
    .selectAll()
    .where('id', 'in', listOf(ids))
    .execute();
  best.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  const others = best.length < count ? (await listItems(books)).rows : [];
  return [...best, ...others.filter(item => !ids.includes(item.id))].slice(0, count);
}

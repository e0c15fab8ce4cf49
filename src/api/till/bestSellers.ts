import { sql } from 'kysely';
import type { Books } from '../books';
import { listItems } from '../item/findItems';
import type { Item } from '../item/item';

// Counted in lines rather than days, so that a stall that opens once a month keeps its tiles.
const RECENT_LINES = 2000;

/** The items rung up most often lately, then others by name to make up `count`. */
export async function bestSellers(books: Books, count: number): Promise<Item[]> {
  const { rows: best } = await sql<Item>`
    with recent as (
      select itemId from saleLine cross join sale on sale.id = saleId
      where voidedAt is null and kind = 'sale' order by saleId desc limit ${RECENT_LINES}
    ), ranked as (
      select itemId, count(*) as times from recent group by itemId
      having (select not archived from item where id = itemId)
      order by times desc, itemId limit ${count}
    )
    select item.* from ranked cross join item on item.id = itemId
    order by times desc, itemId`.execute(books.db);
  const others = best.length < count ? (await listItems(books)).rows : [];
  const isNew = (item: Item) => !best.some(({ id }) => id === item.id);
  return [...best, ...others.filter(isNew)].slice(0, count);
}

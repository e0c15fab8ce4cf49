import { sql } from 'kysely';
import type { Books } from '../books';
import type { NameCursor } from '../database/fragments';
import type { Page } from '../database/page';
import { pageByName } from '../database/pageByName';
import { flag, type Db } from '../database/tables';
import { Refusal } from '../refusal';
import type { Item } from './item';

export type ItemFilter = 'all' | 'low' | 'archived';

function selectItem(db: Db, id: number): Promise<Item | undefined> {
  return db.selectFrom('item').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function readItem(db: Db, id: number): Promise<Item> {
  const item = await selectItem(db, id);
  if (!item) {
    throw new Refusal('This item has been deleted');
  }
  return item;
}

export async function hasSales(db: Db, itemId: number): Promise<boolean> {
  const line = await db
    .selectFrom('saleLine')
    .select('saleId')
    .where('itemId', '=', itemId)
    .limit(1)
    .executeTakeFirst();
  return line !== undefined;
}

export type ItemDetail = Item & { hasSales: boolean };

export async function getItem(books: Books, id: number): Promise<ItemDetail | null> {
  const item = await selectItem(books.db, id);
  return item ? { ...item, hasSales: await hasSales(books.db, id) } : null;
}

/** Items in name order whose name, SKU or barcode holds every word of `term`. */
export function listItems(
  books: Books,
  { term = '', filter = 'all' }: { term?: string; filter?: ItemFilter } = {},
  cursor: NameCursor | null = null,
): Promise<Page<Item, NameCursor>> {
  const query = books.db
    .selectFrom('item')
    .selectAll()
    .where('archived', '=', flag(filter === 'archived'))
    .$if(filter === 'low', query => query.where('lowAlertSent', '=', sql.lit(1)));
  return pageByName(query, term, cursor);
}

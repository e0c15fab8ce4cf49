import { sql } from 'kysely';
import type { Books } from '../books';
import { listOf, type NameCursor } from '../database/fragments';
import type { Page } from '../database/page';
import { pageByName } from '../database/pageByName';
import { flag, type Db } from '../database/tables';
import { Refusal } from '../refusal';
import type { Item } from './item';

export type ItemFilter = 'all' | 'low' | 'archived';

function selectItem(db: Db, id: number): Promise<Item | undefined> {
  return db
    .selectFrom('item')
    .selectAll()
    .where('id', '=', id)
    .where('deleted', '=', 0)
    .executeTakeFirst();
}

export async function requireItem(db: Db, id: number): Promise<Item> {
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
export async function listItems(
  books: Books,
  { term = '', filter = 'all' }: { term?: string; filter?: ItemFilter } = {},
  cursor: NameCursor | null = null,
): Promise<Page<Item, NameCursor>> {
  const items = books.db.selectFrom('item');
  // The scan stays inside the index, and only the page's own rows are read from the table.
  const names = items
    .select(['id', 'search'])
    .where('archived', '=', sql.lit(flag(filter === 'archived')))
    .$if(filter === 'archived', query => query.where('deleted', '=', sql.lit(0)))
    .$if(filter === 'low', query => query.where('low', '=', sql.lit(1)));
  const { rows, next } = await pageByName(names, term, cursor);
  const found = items.selectAll().where('id', 'in', listOf(rows.map(row => row.id)));
  return { rows: await found.orderBy('search').orderBy('id').execute(), next };
}

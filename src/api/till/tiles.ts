import { sql } from 'kysely';
import type { Books } from '../books';
import { listOf, type NameCursor } from '../database/fragments';
import type { Page } from '../database/page';
import type { Db } from '../database/tables';
import { listItems, listWithMatch } from '../item/findItems';
import type { Item } from '../item/item';
import { nearMatches } from '../item/nearMatches';
import type { Money, Quantity, Rate } from '../value/units';
import { bestSellers } from './bestSellers';

/** One key of the till: an item, or a product that opens its variants. */
export interface Tile {
  id: string;
  /** Its accessible name. */
  name: string;
  /** Set on a variant's own tile, where a long name must not push its size out of sight. */
  parts: { product: string; variant: string } | null;
  item: Item;
  /** Set when it stands for several variants. */
  productId: number | null;
  itemIds: number[];
  /** The lowest, and null when the till asks for one. */
  price: Money | null;
  pricesDiffer: boolean;
  /** Null for what is not counted. */
  left: Quantity | null;
}

export interface Shelf {
  term: string;
  categoryId: number | null;
}

export type TilePage = Page<Tile, NameCursor> & {
  /** Nothing matched, and these are what may have been meant. */
  near: boolean;
  /** Nothing matched but items that are archived. */
  archived: boolean;
};

const BEST_SELLERS = 12;

export function tileOf(item: Item, product = ''): Tile {
  return {
    id: `item ${item.id}`,
    name: item.name,
    parts: product && item.variant ? { product, variant: item.variant } : null,
    item,
    productId: null,
    itemIds: [item.id],
    price: item.openPrice ? null : item.salePrice,
    pricesDiffer: false,
    left: item.tracked ? item.quantity : null,
  };
}

interface ProductSums {
  id: number;
  name: string;
  itemIds: string;
  lowest: Money | null;
  highest: Money | null;
  stock: Quantity | null;
}

async function sumProducts(db: Db, items: readonly Item[]): Promise<Map<number, ProductSums>> {
  const ids = [...new Set(items.flatMap(item => item.productId ?? []))];
  if (ids.length === 0) {
    return new Map();
  }
  const { rows } = await sql<ProductSums>`
    select product.id, product.name, json_group_array(item.id) as itemIds,
      min(salePrice) filter (where not openPrice) as lowest,
      max(salePrice) filter (where not openPrice) as highest,
      sum(max(quantity, 0)) filter (where tracked) as stock
    from product cross join item on item.productId = product.id
    where product.id in ${listOf(ids)} and not archived group by product.id`.execute(db);
  return new Map(rows.map(row => [row.id, row]));
}

/** Keeps each tile where it first comes. */
export function withoutRepeats(tiles: readonly Tile[]): Tile[] {
  const seen = new Set<string>();
  return tiles.filter(({ id }) => !seen.has(id) && seen.add(id));
}

/** A search that picks out only some of a product's variants shows those, to save a tap. */
async function tilesOf(db: Db, items: readonly Item[], searching: boolean): Promise<Tile[]> {
  const products = await sumProducts(db, items);
  const found = new Set(items.map(item => item.id));
  const tiles = items.map(item => {
    const product = products.get(item.productId ?? 0);
    const itemIds: number[] = product ? JSON.parse(product.itemIds) : [];
    if (!product || itemIds.length < 2 || (searching && !itemIds.every(id => found.has(id)))) {
      return tileOf(item, product?.name);
    }
    return {
      ...tileOf(item),
      id: `product ${product.id}`,
      name: product.name,
      productId: product.id,
      itemIds,
      price: product.lowest,
      pricesDiffer: product.lowest !== product.highest,
      left: product.stock,
    };
  });
  return withoutRepeats(tiles);
}

async function frontOf(books: Books, categoryId: number | null): Promise<Item[]> {
  const pinned = books.db
    .selectFrom('item')
    .selectAll()
    .where('archived', '=', sql.lit(0))
    .where('pinned', '=', sql.lit(1))
    .$if(categoryId !== null, query => query.where(sql`+categoryId`, '=', categoryId))
    .orderBy('search');
  const best = categoryId === null ? bestSellers(books, BEST_SELLERS) : [];
  return (await Promise.all([pinned.execute(), best])).flat();
}

/**
 * Pinned tiles, then best sellers, then the rest by name. A search covers every category.
 * A later page can repeat a tile, so join pages with `withoutRepeats`.
 */
export async function listTiles(
  books: Books,
  { term, categoryId }: Shelf,
  cursor: NameCursor | null = null,
): Promise<TilePage> {
  const searching = term.trim() !== '';
  const [front, { rows, next }] = await Promise.all([
    searching || cursor ? [] : frontOf(books, categoryId),
    listItems(books, searching || categoryId === null ? { term } : { categoryId }, cursor),
  ]);
  const near = searching && !cursor && rows.length === 0;
  const archived = near && (await listWithMatch(books, term)) === 'archived';
  const items = near ? await nearMatches(books, term) : [...front, ...rows];
  return { rows: await tilesOf(books.db, items, searching), next, near, archived };
}

/** The rates that items have of their own, for a custom amount to choose from. */
export async function listOwnRates({ db }: Books): Promise<Rate[]> {
  const rows = await db
    .selectFrom('item')
    .select(sql<Rate>`taxRate`.as('rate'))
    .distinct()
    .where('taxRate', 'is not', null)
    .where('archived', '=', 0)
    .execute();
  return rows.map(row => row.rate);
}

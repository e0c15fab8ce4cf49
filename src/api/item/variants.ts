import type { Books } from '../books';
import type { Db } from '../database/tables';
import type { Item } from './item';

/** What a product's variant is called, as an item. */
export function variantName(product: string, variant: string): string {
  return `${product} (${variant})`;
}

/** Archived ones too, in the owner's order. */
export function readVariants(db: Db, productId: number): Promise<Item[]> {
  return db
    .selectFrom('item')
    .selectAll()
    .where('productId', '=', productId)
    .orderBy('variantOrder')
    .orderBy('id')
    .execute();
}

/** The sizes or colours that are on sale, in the owner's order. */
export async function listVariants(books: Books, productId: number): Promise<Item[]> {
  return (await readVariants(books.db, productId)).filter(item => !item.archived);
}

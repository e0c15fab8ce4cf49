import { sql } from 'kysely';
import { z } from 'zod';
import type { Books } from '../books';
import { findCustomer } from '../customer/findCustomers';
import { listOf } from '../database/fragments';
import { readLocal, writeLocal } from '../database/localState';
import type { Db } from '../database/tables';
import { NEW_UUID } from '../database/uuid';
import { cartSchema, EMPTY_CART, type Cart } from './cart';

const KEY = 'cart';

const entry = z.union([z.number(), z.null(), z.object({ text: z.string(), problem: z.string() })]);
// The shape alone: an open cart may hold what a sale may not.
const storedCart: z.ZodType<Cart> = cartSchema.extend({
  lines: z.array(
    z.object({
      key: z.number(),
      itemId: z.number(),
      name: z.string(),
      unit: z.string(),
      unitCost: z.number(),
      quantity: entry,
      unitPrice: entry,
    }),
  ),
  discount: entry,
  note: z.string(),
});

export async function startCart(db: Db): Promise<Cart> {
  const { id, method } = await db
    .selectNoFrom(eb => [
      sql.raw<string>(NEW_UUID).as('id'),
      eb
        .selectFrom('sale')
        .select('paymentMethod')
        .orderBy('sale.id', 'desc')
        .limit(1)
        .as('method'),
    ])
    .executeTakeFirstOrThrow();
  return { ...EMPTY_CART, id, paymentMethod: method ?? 'cash' };
}

function findSaleOfCart(db: Db, cartId: string): Promise<{ id: number } | undefined> {
  return db.selectFrom('sale').select('id').where('uuid', '=', cartId).executeTakeFirst();
}

/** The stored cart, unless it has been sold or has no lines. */
export async function readOpenCart(db: Db): Promise<Cart | null> {
  const cart = await readLocal(db, KEY, storedCart);
  return cart && cart.lines.length > 0 && !(await findSaleOfCart(db, cart.id)) ? cart : null;
}

export function storeCart(db: Db, cart: Cart): Promise<void> {
  return writeLocal(db, KEY, cart);
}

/** The cart that was left open, brought up to date with its items and customer, or a new one. */
export async function resumeCart({ db }: Books): Promise<Cart> {
  const cart = await readOpenCart(db);
  if (!cart) {
    return startCart(db);
  }
  const items = await db
    .selectFrom('item')
    .select(['id as itemId', 'name', 'unit', 'unitCost'])
    .where('id', 'in', listOf(cart.lines.map(line => line.itemId)))
    .execute();
  const current = new Map(items.map(item => [item.itemId, item]));
  const customer = cart.customerId === null ? null : await findCustomer(db, cart.customerId);
  return {
    ...cart,
    customerId: customer?.id ?? null,
    lines: cart.lines
      .filter(line => current.has(line.itemId))
      .map(line => ({ ...line, ...current.get(line.itemId) })),
  };
}

/** Keeps the cart for after a restart. No screen reads it live, so nothing needs to refresh. */
export function keepCart(books: Books, cart: Cart): Promise<void> {
  return storeCart(books.db, cart);
}

export async function hasOpenCart(books: Books): Promise<boolean> {
  return (await readOpenCart(books.db)) !== null;
}

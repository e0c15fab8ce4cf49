import { sql } from 'kysely';
import { z } from 'zod';
import type { Books } from '../books';
import { findCustomer } from '../customer/findCustomers';
import { listOf } from '../database/fragments';
import { readLocal, writeLocal } from '../database/localState';
import type { Db } from '../database/tables';
import { NEW_UUID } from '../database/uuid';
import { returnSchema } from '../sale/saleInput';
import { EMPTY_CART, type Cart } from './cart';

const KEY = 'cart';

const entry = z.union([z.number(), z.null(), z.object({ text: z.string(), problem: z.string() })]);
const orNull = <Shape extends z.ZodType>(shape: Shape) => shape.nullable().default(null);

// The shape alone: an open cart may hold what a sale may not. Defaults fill a cart of format 1.
const storedCart: z.ZodType<Cart> = z.object({
  id: z.string(),
  lines: z.array(
    z.object({
      key: z.number(),
      itemId: z.number().nullable(),
      name: z.string(),
      description: z.string().default(''),
      unit: z.string(),
      unitCost: z.number().nullable(),
      taxRate: orNull(z.number()),
      quantity: entry,
      unitPrice: entry,
      keeps: orNull(z.number()),
    }),
  ),
  customerId: z.number().nullable(),
  discount: entry,
  discountRate: entry.default(null),
  taxed: z.boolean(),
  parts: z
    .array(z.object({ method: z.string(), amount: entry, day: z.string().nullable() }))
    .default([]),
  paymentMethod: z.string(),
  paid: z.boolean(),
  paidOn: orNull(z.string()),
  dueDay: orNull(z.string()),
  soldAt: z.number().nullable(),
  note: z.string(),
  replaces: orNull(
    z.object({ id: z.number(), number: z.string(), pricesIncludeTax: z.literal([0, 1]) }),
  ),
  exchange: orNull(returnSchema),
});

export async function startCart(db: Db): Promise<Cart> {
  const { id, method } = await db
    .selectNoFrom(eb => [
      sql.raw<string>(NEW_UUID).as('id'),
      eb
        .selectFrom('sale')
        .select('paymentMethod')
        .where('kind', '=', 'sale')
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
    .select(['id as itemId', 'name', 'unit', 'unitCost', 'taxRate'])
    .where('id', 'in', listOf(cart.lines.map(line => line.itemId ?? 0)))
    .where('deleted', '=', 0)
    .execute();
  const current = new Map(items.map(item => [item.itemId, item]));
  const customer = cart.customerId === null ? null : await findCustomer(db, cart.customerId);
  return {
    ...cart,
    customerId: cart.replaces ? cart.customerId : (customer?.id ?? null),
    lines: cart.lines.flatMap(line => {
      if (line.itemId === null || line.keeps !== null) {
        return line;
      }
      return current.has(line.itemId) ? { ...line, ...current.get(line.itemId) } : [];
    }),
  };
}

/** Keeps the cart for after a restart. No screen reads it live, so nothing needs to refresh. */
export function keepCart(books: Books, cart: Cart): Promise<void> {
  return storeCart(books.db, cart);
}

export async function hasOpenCart(books: Books): Promise<boolean> {
  return (await readOpenCart(books.db)) !== null;
}

export async function isOnOpenCart(books: Books, customerId: number): Promise<boolean> {
  return (await readOpenCart(books.db))?.customerId === customerId;
}

import { sql, type RawBuilder } from 'kysely';
import type { Books } from '../books';
import type { Db } from '../database/tables';
import { Refusal } from '../refusal';
import type { Cart } from '../till/cart';
import { resumeCart, storeCart } from '../till/openCart';
import { currencyDecimals } from '../value/currency';
import { orZero, type Entry } from '../value/entry';
import { mulDiv, sum } from '../value/exact';
import { amountFor, MAX_AMOUNT, MAX_TOTAL, ONE } from '../value/units';

export const CURRENCY_LOCKED = 'Locked, because sales or expenses are recorded in it';

export async function isCurrencyLocked({ db }: Pick<Books, 'db'>): Promise<boolean> {
  const { locked } = await db
    .selectNoFrom(
      sql<number>`exists (select 1 from sale) or exists (select 1 from expense)`.as('locked'),
    )
    .executeTakeFirstOrThrow();
  return locked === 1;
}

/** A stored amount is multiplied by `up` and divided by `down`. One of the two is 1. */
interface Scale {
  currency: string;
  up: number;
  down: number;
}

function misfit({ currency, down }: Scale, what: string, remedy: string): Refusal {
  const decimals = currencyDecimals(currency);
  const allowed = decimals === 0 ? 'has none' : `has only ${decimals}`;
  const problem =
    down > 1 ? `would lose decimals, as ${currency} ${allowed}` : `is too large for ${currency}`;
  return new Refusal(`${what} ${problem}. ${remedy}`, 'currency');
}

// Literals, so that SQLite divides whole numbers however the driver binds a parameter.
function scaled(column: string, { up, down }: Scale): RawBuilder<number> {
  return sql`${sql.ref(column)} * ${sql.lit(up)} / ${sql.lit(down)}`;
}

function unfit(column: string, scale: Scale): RawBuilder<boolean> {
  return sql`(${sql.ref(column)} % ${sql.lit(scale.down)} <> 0
    or ${scaled(column, scale)} > ${MAX_AMOUNT})`;
}

async function rescaleItems(tx: Db, scale: Scale): Promise<void> {
  const unitCost = scaled('unitCost', scale);
  const worth = sql`(quantity * (${unitCost}) + ${sql.lit(ONE / 2)}) / ${sql.lit(ONE)}`;
  const item = await tx
    .selectFrom('item')
    .select(['name', 'archived'])
    .where(
      sql<boolean>`${unfit('salePrice', scale)} or ${unfit('unitCost', scale)}
        or ${worth} > ${MAX_TOTAL}`,
    )
    .limit(1)
    .executeTakeFirst();
  if (item) {
    const name = item.archived ? `${item.name} (archived)` : item.name;
    throw misfit(scale, `The price or cost of ${name}`, 'Change it first');
  }
  await tx
    .updateTable('item')
    .set({ unitCost, salePrice: scaled('salePrice', scale) })
    .execute();
}

async function rescaleMoves(tx: Db, scale: Scale): Promise<void> {
  const item = await tx
    .selectFrom('stockMove')
    .innerJoin('item', 'item.id', 'itemId')
    .select('name')
    .where(unfit('stockMove.unitCost', scale))
    .limit(1)
    .executeTakeFirst();
  if (item) {
    const what = `A cost in the stock history of ${item.name}`;
    throw misfit(scale, what, 'Delete the item, and add it again afterwards');
  }
  await tx
    .updateTable('stockMove')
    .set({ unitCost: scaled('unitCost', scale) })
    .execute();
}

function rescaleCart(cart: Cart, scale: Scale): Cart {
  const refusal = misfit(scale, 'An amount in the open sale', 'Change or clear that sale first');
  const rescale = (entry: Entry): Entry => {
    if (typeof entry !== 'number') {
      return entry;
    }
    const amount = mulDiv(entry, scale.up, scale.down);
    if (entry % scale.down !== 0 || Math.abs(amount) > MAX_AMOUNT) {
      throw refusal;
    }
    return amount;
  };
  const lines = cart.lines.map(line => ({ ...line, unitPrice: rescale(line.unitPrice) }));
  const amounts = lines.map(line => amountFor(orZero(line.quantity), orZero(line.unitPrice)));
  if (sum(amounts) > MAX_TOTAL) {
    throw refusal;
  }
  return { ...cart, lines, discount: rescale(cart.discount) };
}

/** Inside a write: makes every stored amount read the same in the new currency, 5.00 as 5. */
export async function keepFaceValues(books: Books, from: string, to: string): Promise<void> {
  if (await isCurrencyLocked(books)) {
    throw new Refusal(CURRENCY_LOCKED, 'currency');
  }
  const shift = currencyDecimals(to) - currencyDecimals(from);
  if (shift === 0) {
    return;
  }
  const scale = { currency: to, up: 10 ** Math.max(shift, 0), down: 10 ** Math.max(-shift, 0) };
  await rescaleItems(books.db, scale);
  await rescaleMoves(books.db, scale);
  // After the items, from which a resumed cart takes its costs.
  await storeCart(books.db, rescaleCart(await resumeCart(books), scale));
}

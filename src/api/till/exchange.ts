import { write, type Books } from '../books';
import { readSettings } from '../business/settings';
import type { Db } from '../database/tables';
import { check, Refusal } from '../refusal';
import { requireSale } from '../sale/findSales';
import { refundDue, returnPieces } from '../sale/returnTotals';
import { returnSchema, type ReturnFields, type ReturnInput } from '../sale/saleInput';
import { sum } from '../value/exact';
import type { Money } from '../value/units';
import { cartTotals, EMPTY_CART } from './cart';
import { makeWay } from './heldCarts';
import { refreshCart, startCart, storeCart } from './openCart';

export interface Exchange {
  /** What the returned goods are worth. */
  value: Money;
  /** The part of that which pays for the new sale. The rest comes off what their sale still owes. */
  credit: Money;
  customerId: number | null;
  /** Of the sale that they came from. */
  number: string | null;
}

/** What a return would give, were it saved now. */
export async function priceExchange(db: Db, back: ReturnFields): Promise<Exchange> {
  if (back.from === 'sale') {
    const sale = await requireSale(db, back.saleId);
    if (sale.kind !== 'sale' || sale.status === 'void') {
      throw new Refusal(`Nothing can come back from ${sale.number}`);
    }
    const value = sum(returnPieces(sale, back.lines).map(piece => piece.revenue + piece.tax));
    const { customerId, number } = sale;
    return { value, credit: refundDue(sale, value), customerId, number };
  }
  const { id, customerId, discount, discountRate, taxed } = back;
  const lines = back.lines.map((line, key) => ({ ...line, key, unit: '', keeps: null }));
  const asSale = { ...EMPTY_CART, id, paymentMethod: 'cash', lines, discount, discountRate, taxed };
  const { total } = cartTotals(await refreshCart(db, asSale, () => []), await readSettings(db));
  return { value: total, credit: total, customerId, number: null };
}

/** Opens a cart that carries a return. Nothing reaches the books until that cart is saved. */
export async function startExchange(books: Books, input: ReturnInput): Promise<void> {
  const exchange = { ...check(returnSchema, input), refunds: [] };
  await write(books, async tx => {
    const { customerId, credit, value } = await priceExchange(tx, exchange);
    // Goods that are still owed for are swapped on the same tab.
    const paid = credit === value;
    await makeWay(tx, books.now(), open => open.exchange?.id === exchange.id);
    await storeCart(tx, { ...(await startCart(tx)), customerId, paid, exchange });
  });
}

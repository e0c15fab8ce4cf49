import { saleSchema } from '../sale/saleInput';
import { totalsProblem, type Totals } from '../sale/totals';
import type { Marks } from '../value/decimal';
import { readEntry } from '../value/entry';
import { RATE_DECIMALS } from '../value/units';
import type { Cart } from './cart';

export type Discount = Pick<Cart, 'discount' | 'discountRate'>;

/** With the Arabic and full-width signs. */
const PERCENT = /[%٪％]/;

export const isPercentage = (text: string): boolean => PERCENT.test(text);

/** A typed discount: an amount, or a percentage if it has the sign or `asRate` says so. */
export function readDiscount(
  text: string,
  asRate: boolean,
  decimals: number,
  marks: Marks,
): Discount {
  return asRate || isPercentage(text)
    ? { discount: null, discountRate: readEntry(text.replace(PERCENT, ''), RATE_DECIMALS, marks) }
    : { discount: readEntry(text, decimals, marks), discountRate: null };
}

export function discountProblem(cart: Discount, totals: Totals): string | undefined {
  const field = cart.discountRate === null ? 'discount' : 'discountRate';
  const whole = totalsProblem(totals);
  return (
    saleSchema.shape[field].safeParse(cart[field]).error?.issues[0].message ??
    (whole?.field === 'discount' ? whole.message : undefined)
  );
}

import { mulDiv } from './exact';

/** A whole number of the currency's minor units. */
export type Money = number;
/** A whole number of thousandths. */
export type Quantity = number;
/** A whole number of ten-thousandths of a percent. */
export type Rate = number;

export const QUANTITY_DECIMALS = 3;
export const RATE_DECIMALS = 4;
export const ONE: Quantity = 1000;
export const HUNDRED_PERCENT: Rate = 1_000_000;

/** The largest price, cost, discount or expense: in rupiah, just under a billion. */
export const MAX_AMOUNT: Money = 99_999_999_999;
/** The largest sale, and the largest value of one item's stock: sums of these stay exact. */
export const MAX_TOTAL: Money = 99_999_999_999;
/** The largest figure that is shown exactly, since a double carries 15 digits. */
export const MAX_FIGURE: Money = 999_999_999_999_999;
export const MAX_QUANTITY: Quantity = 999_999_999;

export function amountFor(quantity: Quantity, unitAmount: Money): Money {
  return mulDiv(quantity, unitAmount, ONE);
}

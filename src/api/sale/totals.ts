import { mulDiv, sum } from '../value/exact';
import { amountFor, HUNDRED_PERCENT, type Money, type Quantity, type Rate } from '../value/units';

export interface SaleTerms {
  lines: readonly { quantity: Quantity; unitPrice: Money; unitCost: Money }[];
  discount: Money;
  taxRate: Rate;
  pricesIncludeTax: boolean;
}

export interface Totals {
  lines: { lineTotal: Money; lineCost: Money }[];
  subtotal: Money;
  discount: Money;
  tax: Money;
  total: Money;
  revenue: Money;
  costTotal: Money;
  profit: Money;
}

/** The one place where a sale is added up, for the live preview and for the saved sale alike. */
export function saleTotals({ lines, discount, taxRate, pricesIncludeTax }: SaleTerms): Totals {
  const amounts = lines.map(({ quantity, unitPrice, unitCost }) => ({
    lineTotal: amountFor(quantity, unitPrice),
    lineCost: amountFor(quantity, unitCost),
  }));
  const subtotal = sum(amounts.map(line => line.lineTotal));
  const costTotal = sum(amounts.map(line => line.lineCost));
  const charged = subtotal - discount;
  const tax = mulDiv(charged, taxRate, HUNDRED_PERCENT + (pricesIncludeTax ? taxRate : 0));
  const total = pricesIncludeTax ? charged : charged + tax;
  const revenue = total - tax;
  return {
    lines: amounts,
    subtotal,
    discount,
    tax,
    total,
    revenue,
    costTotal,
    profit: revenue - costTotal,
  };
}

import { z } from 'zod';
import type { PaymentMethod } from '../database/tables';
import type { Item } from '../item/item';
import type { Settings } from '../business/settings';
import { orZero, type Entry } from '../value/entry';
import { amountRule, quantityRule, textRule } from '../value/rules';
import { MAX_TOTAL, ONE, type Money } from '../value/units';
import { saleTotals, type Totals } from '../sale/totals';

export const MAX_LINES = 5000;
export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'] as const;

export interface CartLine {
  /** Unique in its cart: an item can be on several lines, at different prices. */
  key: number;
  itemId: number;
  name: string;
  unit: string;
  /** For the preview only. Saving reads the cost again. */
  unitCost: Money;
  quantity: Entry;
  unitPrice: Entry;
}

export interface Cart {
  /** Becomes the sale's UUID, which is why one cart can never be sold twice. */
  id: string;
  lines: CartLine[];
  customerId: number | null;
  discount: Entry;
  taxed: boolean;
  paymentMethod: PaymentMethod;
  paid: boolean;
  /** Null means the moment of saving. */
  soldAt: number | null;
  note: string;
}

export const EMPTY_CART: Omit<Cart, 'id' | 'paymentMethod'> = {
  lines: [],
  customerId: null,
  discount: null,
  taxed: true,
  paid: true,
  soldAt: null,
  note: '',
};

export const lineSchema = z.object({
  itemId: z.int(),
  quantity: quantityRule({ required: 'Enter a quantity', sign: 'positive' }),
  unitPrice: amountRule({ required: 'Enter a price' }),
});

export const cartSchema = z.object({
  id: z.string().min(1),
  lines: z
    .array(lineSchema)
    .min(1, 'Add at least one item')
    .max(MAX_LINES, `A sale can have at most ${MAX_LINES} lines`),
  customerId: z.int().nullable(),
  discount: amountRule(),
  taxed: z.boolean(),
  paymentMethod: z.enum(PAYMENT_METHODS),
  paid: z.boolean(),
  soldAt: z.int().nullable(),
  note: textRule(500),
});

export type SaleInput = z.input<typeof cartSchema>;

type Taxing = Pick<Settings, 'taxRate' | 'pricesIncludeTax'>;
type Priced = Pick<Cart, 'discount' | 'taxed'> & {
  lines: readonly Pick<CartLine, 'quantity' | 'unitPrice' | 'unitCost'>[];
};

export function cartTotals(cart: Priced, settings: Taxing): Totals {
  return saleTotals({
    lines: cart.lines.map(line => ({
      quantity: orZero(line.quantity),
      unitPrice: orZero(line.unitPrice),
      unitCost: line.unitCost,
    })),
    discount: orZero(cart.discount),
    taxRate: cart.taxed ? settings.taxRate : 0,
    pricesIncludeTax: settings.pricesIncludeTax === 1,
  });
}

/** What is wrong with a sale as a whole, which no single field's rule can see. */
export function totalsProblem(totals: Totals): { field: string; message: string } | null {
  if (Math.max(totals.subtotal, totals.total, totals.costTotal) > MAX_TOTAL) {
    return { field: 'lines', message: 'This sale is too large. Check the quantities and prices' };
  }
  if (totals.discount > totals.subtotal) {
    return { field: 'discount', message: "Can't be more than the subtotal" };
  }
  return null;
}

export type Sellable = Pick<Item, 'id' | 'name' | 'unit' | 'unitCost' | 'salePrice'>;

export type CartAction =
  | { type: 'add'; item: Sellable }
  | { type: 'editLine'; key: number; changes: Partial<Pick<CartLine, 'quantity' | 'unitPrice'>> }
  | { type: 'remove'; key: number }
  | { type: 'putBack'; line: CartLine; index: number }
  | { type: 'edit'; changes: Partial<Omit<Cart, 'id'>> };

function nextKey(lines: readonly CartLine[]): number {
  return lines.reduce((most, line) => Math.max(most, line.key), 0) + 1;
}

export function changeCart(cart: Cart, action: CartAction): Cart {
  const { lines } = cart;
  switch (action.type) {
    case 'add': {
      const { id: itemId, name, unit, unitCost, salePrice: unitPrice } = action.item;
      // A line whose price was changed is a deal of its own, so more units start a new one.
      const same = lines.find(line => line.itemId === itemId && line.unitPrice === unitPrice);
      if (same) {
        const changes = { quantity: orZero(same.quantity) + ONE };
        return changeCart(cart, { type: 'editLine', key: same.key, changes });
      }
      const line = { key: nextKey(lines), itemId, name, unit, unitCost, quantity: ONE, unitPrice };
      return { ...cart, lines: [...lines, line] };
    }
    case 'editLine':
      return {
        ...cart,
        lines: lines.map(line => (line.key === action.key ? { ...line, ...action.changes } : line)),
      };
    case 'remove':
      return { ...cart, lines: lines.filter(line => line.key !== action.key) };
    case 'putBack': {
      const line = { ...action.line, key: nextKey(lines) };
      return {
        ...cart,
        lines: [...lines.slice(0, action.index), line, ...lines.slice(action.index)],
      };
    }
    case 'edit':
      return { ...cart, ...action.changes };
  }
}

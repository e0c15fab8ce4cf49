import type { Settings } from '../business/settings';
import type { Flag, PaymentMethod } from '../database/tables';
import type { Item } from '../item/item';
import type { ReturnFields } from '../sale/saleInput';
import { saleTotals, type Totals } from '../sale/totals';
import type { Day } from '../value/day';
import { orZero, type Entry } from '../value/entry';
import { ONE, type Rate, type UnitCost } from '../value/units';

export interface CartLine {
  /** Unique in its cart: an item can be on several lines, at different prices. */
  key: number;
  /** Null for a custom amount. */
  itemId: number | null;
  name: string;
  description: string;
  unit: string;
  /** An item's cost and rate are for the preview only. Saving reads them again. */
  unitCost: UnitCost | null;
  taxRate: Rate | null;
  quantity: Entry;
  unitPrice: Entry;
  keeps: number | null;
}

/** A sale being rung up. `saleSchema` explains the fields that saving reads. */
export interface Cart {
  id: string;
  lines: CartLine[];
  customerId: number | null;
  discount: Entry;
  discountRate: Entry;
  taxed: boolean;
  parts: { method: PaymentMethod; amount: Entry; day: Day | null }[];
  paymentMethod: PaymentMethod;
  paid: boolean;
  paidOn: Day | null;
  dueDay: Day | null;
  soldAt: number | null;
  note: string;
  replaces: { id: number; number: string; pricesIncludeTax: Flag } | null;
  exchange: ReturnFields | null;
}

export const EMPTY_CART: Omit<Cart, 'id' | 'paymentMethod'> = {
  lines: [],
  customerId: null,
  discount: null,
  discountRate: null,
  taxed: true,
  parts: [],
  paid: true,
  paidOn: null,
  dueDay: null,
  soldAt: null,
  note: '',
  replaces: null,
  exchange: null,
};

export function cartTotals(
  cart: Cart,
  settings: Pick<Settings, 'taxRate' | 'pricesIncludeTax'>,
): Totals {
  return saleTotals({
    lines: cart.lines.map(line => ({
      quantity: orZero(line.quantity),
      unitPrice: orZero(line.unitPrice),
      unitCost: line.unitCost,
      taxRate: cart.taxed ? (line.taxRate ?? settings.taxRate) : 0,
    })),
    discount: orZero(cart.discount),
    discountRate: cart.discountRate === null ? null : orZero(cart.discountRate),
    pricesIncludeTax: (cart.replaces ?? settings).pricesIncludeTax === 1,
  });
}

export type Sellable = Pick<Item, 'id' | 'name' | 'unit' | 'unitCost' | 'taxRate' | 'salePrice'>;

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
      const { id: itemId, name, unit, unitCost, taxRate, salePrice: unitPrice } = action.item;
      // A line whose price was changed is a deal of its own, so more units start a new one.
      const same = lines.find(line => line.itemId === itemId && line.unitPrice === unitPrice);
      if (same) {
        const changes = { quantity: orZero(same.quantity) + ONE };
        return changeCart(cart, { type: 'editLine', key: same.key, changes });
      }
      const line = {
        key: nextKey(lines),
        itemId,
        name,
        description: '',
        unit,
        unitCost,
        taxRate,
        quantity: ONE,
        unitPrice,
        keeps: null,
      };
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

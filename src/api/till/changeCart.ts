import type { Item } from '../item/item';
import type { Entry } from '../value/entry';
import { ONE } from '../value/units';
import { isBlank, type Cart, type CartLine } from './cart';

export type Sellable = Pick<
  Item,
  'id' | 'name' | 'unit' | 'unitCost' | 'taxRate' | 'salePrice' | 'openPrice'
>;
export type NewLine = Omit<CartLine, 'key'>;
export type LineChanges = Partial<Omit<CartLine, 'key' | 'itemId' | 'keeps'>>;

/** Each action that adds leaves its line last. */
export type CartAction =
  | { type: 'add'; item: Sellable; scanned?: boolean }
  | { type: 'addLine'; line: NewLine }
  | { type: 'editLine'; key: number; changes: LineChanges }
  | { type: 'remove'; key: number }
  | { type: 'putBack'; line: CartLine; index: number }
  | { type: 'edit'; changes: Partial<Omit<Cart, 'id'>> }
  | { type: 'replace'; cart: Cart }
  /** Undoes a clearing, and keeps what has been rung up since. */
  | { type: 'restore'; cart: Cart };

export function lineOf(item: Sellable): NewLine {
  const { id: itemId, name, unit, unitCost, taxRate } = item;
  const unitPrice = item.openPrice ? null : item.salePrice;
  return {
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
}

/** Something that is not in the catalogue, with its amount still to be typed. */
export function customLine(name: string): NewLine {
  const blank = { unit: '', unitCost: null, taxRate: null, unitPrice: null, keeps: null };
  return { ...blank, itemId: null, name, description: '', quantity: ONE };
}

/** What the owner must type for an item that was just added. A scan is one packet, not weighed. */
export function askedFor(item: Sellable, scanned = false): 'quantity' | 'unitPrice' | null {
  if (item.openPrice) {
    return 'unitPrice';
  }
  return item.unit !== '' && !scanned ? 'quantity' : null;
}

function withKeys(lines: readonly CartLine[], added: readonly NewLine[]): CartLine[] {
  const last = lines.reduce((most, line) => Math.max(most, line.key), 0);
  return added.map((line, at) => ({ ...line, key: last + 1 + at }));
}

const isWhole = (quantity: Entry): quantity is number =>
  typeof quantity === 'number' && quantity % ONE === 0;

function add(lines: readonly CartLine[], item: Sellable, scanned?: boolean): CartLine[] {
  // A weighed piece, a changed price or a description is a deal of its own.
  const same =
    askedFor(item, scanned) === null &&
    lines.find(
      line =>
        line.itemId === item.id &&
        line.unitPrice === item.salePrice &&
        line.description === '' &&
        isWhole(line.quantity),
    );
  return same
    ? [...lines.filter(line => line !== same), { ...same, quantity: Number(same.quantity) + ONE }]
    : [...lines, ...withKeys(lines, [lineOf(item)])];
}

/** Whether the cart stands for a sale or a quote, and must not outlive its last line. */
export function endsWithLine(cart: Cart): boolean {
  return cart.lines.length === 1 && (cart.replaces !== null || cart.quote !== null);
}

export function changeCart(cart: Cart, action: CartAction): Cart {
  const { lines } = cart;
  switch (action.type) {
    case 'add':
      return { ...cart, lines: add(lines, action.item, action.scanned) };
    case 'addLine':
      return { ...cart, lines: [...lines, ...withKeys(lines, [action.line])] };
    case 'editLine':
      return {
        ...cart,
        lines: lines.map(line => (line.key === action.key ? { ...line, ...action.changes } : line)),
      };
    case 'remove':
      return { ...cart, lines: lines.filter(line => line.key !== action.key) };
    case 'putBack': {
      const [before, after] = [lines.slice(0, action.index), lines.slice(action.index)];
      return { ...cart, lines: [...before, ...withKeys(lines, [action.line]), ...after] };
    }
    case 'edit': {
      const { customerId = cart.customerId } = action.changes;
      // Credit is one customer's.
      const usesCredit = cart.usesCredit && customerId === cart.customerId;
      return { ...cart, usesCredit, ...action.changes };
    }
    case 'replace':
      return action.cart;
    case 'restore': {
      const old = action.cart;
      return isBlank(cart)
        ? old
        : {
            ...old,
            customerId: old.customerId ?? cart.customerId,
            lines: [...old.lines, ...withKeys(old.lines, lines)],
          };
    }
  }
}

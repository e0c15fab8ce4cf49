import { write, type Books } from '../books';
import type { Settings } from '../business/settings';
import type { Item } from '../item/item';
import { findByCode } from '../item/lookUp';
import { isProductCode } from '../value/barcode';
import { mulDiv } from '../value/exact';
import { amountFor, ONE, type Money, type Quantity } from '../value/units';
import { lineOf, type NewLine, type Sellable } from './changeCart';

export type LabelKind = NonNullable<Settings['scaleLabels']>;

export interface ScaleLabel {
  item: Item;
  /** Thousandths of the item's unit, or minor units of money. */
  value: number;
}

/** How many thousandths from the weight that a price implies to look for one that gives it exactly. */
const NEAR = 50;

/** What a scale printed: 20 to 29, five digits of item, five of weight or price, a check digit. */
export async function readScaleLabel(books: Books, code: string): Promise<ScaleLabel | null> {
  const value = Number(code.slice(7, 12));
  if (!/^2\d{12}$/.test(code) || !isProductCode(code) || value === 0) {
    return null;
  }
  if ((await findByCode(books, code)).length > 0) {
    return null;
  }
  const own = [...'0123456789']
    .map(digit => `${code.slice(0, 7)}00000${digit}`)
    .find(isProductCode);
  const [item, other] = await findByCode(books, own!);
  return item && !other && !item.archived ? { item, value } : null;
}

/** The customer pays the label's price to the unit, and stock falls by the weight that it implies. */
function pricedAt(price: Money, item: Sellable): { quantity: Quantity; unitPrice: Money } {
  const weighed = item.unit !== '' && !item.openPrice && item.salePrice > 0;
  const implied = weighed ? mulDiv(price, ONE, item.salePrice) : 0;
  for (let step = 0; implied > 0 && step <= 2 * NEAR; step++) {
    const quantity = implied + (step % 2 === 0 ? -step / 2 : (step + 1) / 2);
    const prices = quantity > 0 ? [item.salePrice, mulDiv(price, ONE, quantity)] : [];
    const unitPrice = prices.find(each => amountFor(quantity, each) === price);
    if (unitPrice !== undefined) {
      return { quantity, unitPrice };
    }
  }
  return { quantity: ONE, unitPrice: price };
}

export function lineOfLabel({ item, value }: ScaleLabel, kind: LabelKind): NewLine {
  return { ...lineOf(item), ...(kind === 'weight' ? { quantity: value } : pricedAt(value, item)) };
}

export async function setScaleLabels(books: Books, scaleLabels: LabelKind): Promise<void> {
  await write(books, tx => tx.updateTable('settings').set({ scaleLabels }).execute());
}

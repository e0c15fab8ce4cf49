import type { Selectable } from 'kysely';
import { z } from 'zod';
import { flag, type ItemTable } from '../database/tables';
import { Refusal } from '../refusal';
import { barcodeKey, MAX_BARCODE } from '../value/barcode';
import { amountRule, MAX_NOTES, nameRule, quantityRule, textRule } from '../value/rules';
import { searchText } from '../value/search';
import { amountFor, MAX_TOTAL } from '../value/units';

export type Item = Selectable<ItemTable>;

/** Stock may be negative, as after an oversell. */
export const itemSchema = z.object({
  name: nameRule,
  sku: textRule(64),
  barcode: textRule(MAX_BARCODE),
  tracked: z.boolean(),
  unit: textRule(12),
  quantity: quantityRule({ sign: 'any' }),
  unitCost: amountRule(),
  salePrice: amountRule(),
  lowStockThreshold: quantityRule(),
  notes: textRule(MAX_NOTES),
});

export const newItemSchema = itemSchema.extend({ quantity: quantityRule() });

export type ItemInput = z.input<typeof itemSchema>;
export type ItemFields = z.output<typeof itemSchema>;

export const BLANK_ITEM: ItemInput = {
  name: '',
  sku: '',
  barcode: '',
  tracked: true,
  unit: '',
  quantity: null,
  unitCost: null,
  salePrice: null,
  lowStockThreshold: null,
  notes: '',
};

export function fieldsOf(item: Item): ItemFields {
  const { name, sku, barcode, unit, quantity, unitCost, salePrice, lowStockThreshold, notes } =
    item;
  const tracked = item.tracked === 1;
  return {
    name,
    sku,
    barcode,
    tracked,
    unit,
    quantity,
    unitCost,
    salePrice,
    lowStockThreshold,
    notes,
  };
}

export function isLow(item: Pick<Item, 'tracked' | 'quantity' | 'lowStockThreshold'>): boolean {
  return (
    item.tracked === 1 && item.lowStockThreshold > 0 && item.quantity <= item.lowStockThreshold
  );
}

export function isWorthTooMuch(stock: Pick<Item, 'quantity' | 'unitCost'>): boolean {
  return amountFor(stock.quantity, stock.unitCost) > MAX_TOTAL;
}

export function checkStockValue(stock: Pick<Item, 'quantity' | 'unitCost'>): void {
  if (isWorthTooMuch(stock)) {
    throw new Refusal('Quantity times cost is too large', 'quantity');
  }
}

export type ItemColumns = Pick<Item, keyof ItemFields | 'barcodeKey' | 'search' | 'lowAlertSent'>;

/** The fields as they are stored, with the columns that follow from them. */
export function columnsOf(fields: ItemFields): ItemColumns {
  const key = barcodeKey(fields.barcode);
  const stored = {
    ...fields,
    tracked: flag(fields.tracked),
    quantity: fields.tracked ? fields.quantity : 0,
  };
  checkStockValue(stored);
  // The key holds a UPC-A code whole, so only a UPC-E code needs both forms.
  const codes = key?.includes(fields.barcode) ? [key] : [fields.barcode, key ?? ''];
  return {
    ...stored,
    barcodeKey: key,
    search: searchText(fields.name, fields.sku, ...codes),
    lowAlertSent: flag(isLow(stored)),
  };
}

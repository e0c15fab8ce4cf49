import type { z } from 'zod';
import { customerSchema } from '../customer/customers';
import { itemSchema } from '../item/item';
import { amountRule, nameRule } from '../value/rules';

type Type = 'text' | 'code' | 'flag' | 'quantity' | 'money' | 'cost' | 'rate';

interface FieldFacts {
  label: string;
  /** Without one, the cell helps to read its row and is not stored by itself. */
  type?: Type;
  rule?: z.ZodType;
  /** What stands between its cells, if it may take several columns. Empty takes the first cell. */
  join?: string;
  /** It belongs to an app's layout, so the owner has no say in it. */
  hidden?: true;
}

const item = itemSchema.shape;
const customer = customerSchema.shape;

const FACTS = {
  name: { label: 'Name' },
  variant: { label: 'Variant', join: ' / ' },
  sku: { label: 'SKU', type: 'code', rule: item.sku },
  barcode: { label: 'Barcode', type: 'code', rule: item.barcode, join: '' },
  unit: { label: 'Unit', type: 'text', rule: item.unit },
  quantity: { label: 'Quantity', type: 'quantity', rule: item.quantity },
  unitCost: { label: 'Unit cost', type: 'cost', rule: item.unitCost },
  total: { label: 'Line total', type: 'money', rule: amountRule() },
  salePrice: { label: 'Sale price', type: 'money', rule: item.salePrice },
  taxRate: { label: 'Tax rate', type: 'rate', join: '' },
  category: { label: 'Category', type: 'text', rule: nameRule },
  supplier: { label: 'Supplier', type: 'text', rule: nameRule },
  caseSize: { label: 'Case size', type: 'quantity', rule: item.caseSize },
  lowStockThreshold: {
    label: 'Low-stock threshold',
    type: 'quantity',
    rule: item.lowStockThreshold,
  },
  tracked: { label: 'Track stock', type: 'flag' },
  notes: { label: 'Notes' },
  archived: { label: 'Archived', type: 'flag' },
  currency: { label: 'Currency' },
  firstName: { label: 'First name' },
  lastName: { label: 'Last name' },
  company: { label: 'Company' },
  phone: { label: 'Phone', type: 'code', rule: customer.phone, join: '' },
  email: { label: 'Email', type: 'text', rule: customer.email },
  address: { label: 'Address', type: 'text', rule: customer.address, join: '\n' },
  taxNumber: { label: 'Tax number', type: 'code', rule: customer.taxNumber },
  openingBalance: { label: 'Opening balance', type: 'money', rule: amountRule({ sign: 'any' }) },
  product: { label: 'Product', type: 'text', rule: nameRule, hidden: true },
  variantOrder: { label: 'Variant order', hidden: true },
  openPrice: { label: 'Price asked at the till', type: 'flag', hidden: true },
  pinned: { label: 'Pinned', type: 'flag', hidden: true },
  id: { label: 'ID', hidden: true },
  handle: { label: 'Handle', hidden: true },
  rowType: { label: 'Type', hidden: true },
  location: { label: 'Location', hidden: true },
} satisfies Record<string, FieldFacts>;

/** What a column can hold. */
export type Field = keyof typeof FACTS;

export const FIELDS: Record<Field, FieldFacts> = FACTS;
export const ALL_FIELDS = Object.keys(FACTS) as Field[];

type FieldOf<T extends Type> = {
  [F in Field]: (typeof FACTS)[F] extends { type: T } ? F : never;
}[Field];

export type NumberField = FieldOf<'quantity' | 'money' | 'cost'>;

/** What a row says, or what the books hold. Null is a missing cost, or the business's tax rate. */
export type Values = Partial<
  Record<FieldOf<'text' | 'code'> | 'name' | 'variant' | 'notes', string> &
    Record<FieldOf<'quantity' | 'money'> | 'variantOrder', number> &
    Record<FieldOf<'cost' | 'rate'>, number | null> &
    Record<FieldOf<'flag'>, boolean>
>;

export const isAmount = (field: Field): boolean =>
  FIELDS[field].type === 'money' || FIELDS[field].type === 'cost';

export const isNumberField = (field: Field): field is NumberField =>
  isAmount(field) || FIELDS[field].type === 'quantity';

export const keysOf = (values: Values): (keyof Values)[] => Object.keys(values) as (keyof Values)[];

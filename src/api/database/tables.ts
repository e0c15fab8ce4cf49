import type { Generated, Kysely } from 'kysely';
import type { Day } from '../value/day';
import type { Money, Quantity, Rate } from '../value/units';

export type Flag = 0 | 1;
/** Milliseconds since 1970. */
export type Instant = number;
export type PaymentMethod = 'cash' | 'card' | 'transfer' | 'other';
export type SaleStatus = 'paid' | 'unpaid' | 'void';

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** Rows join on `id`. The UUID is the identity that leaves the device. */
interface Identified {
  id: Generated<number>;
  uuid: Generated<string>;
}

export interface SettingsTable {
  id: Generated<number>;
  name: string;
  address: Generated<string>;
  phone: Generated<string>;
  email: Generated<string>;
  taxNumber: Generated<string>;
  taxRate: Rate;
  pricesIncludeTax: Generated<Flag>;
  currency: string;
  invoicePrefix: Generated<string>;
  nextInvoiceNo: Generated<number>;
  invoiceFooter: Generated<string>;
  lowStockNotify: Generated<Flag>;
  createdAt: Instant;
}

export interface ItemTable extends Identified {
  name: string;
  sku: string;
  barcode: string;
  barcodeKey: string | null;
  search: string;
  tracked: Flag;
  unit: string;
  quantity: Quantity;
  unitCost: Money;
  salePrice: Money;
  lowStockThreshold: Quantity;
  archived: Generated<Flag>;
  /** Set exactly while the item is low, so it also drives the badge, the filter and the count. */
  lowAlertSent: Flag;
  /** The newest sale when the owner last typed a cost. Voiding up to it leaves the cost alone. */
  costTypedAfterSale: Generated<number>;
  notes: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface CustomerTable extends Identified {
  name: string;
  phone: string;
  email: string;
  address: string;
  notes: string;
  search: string;
  deleted: Generated<Flag>;
  createdAt: Instant;
}

export interface SaleTable extends Identified {
  number: string;
  soldAt: Instant;
  /** The local day when it was saved. Reports use this, so travel never moves a sale. */
  day: Day;
  customerId: number | null;
  subtotal: Money;
  discount: Money;
  taxRate: Rate;
  pricesIncludeTax: Flag;
  tax: Money;
  total: Money;
  costTotal: Money;
  profit: Money;
  paymentMethod: PaymentMethod;
  status: SaleStatus;
  note: string;
  paidAt: Instant | null;
  voidedAt: Instant | null;
  invoiceGeneratedAt: Instant | null;
  /** JSON: the business and the customer as the first PDF printed them. */
  invoiceParties: string | null;
  createdAt: Instant;
}

export interface SaleLineTable {
  saleId: number;
  position: number;
  uuid: Generated<string>;
  itemId: number;
  itemName: string;
  unit: string;
  quantity: Quantity;
  unitPrice: Money;
  unitCost: Money;
  lineTotal: Money;
  lineCost: Money;
  /** This line's share of the sale's revenue, after discount and without tax. */
  revenue: Money;
  /** Whether the item was tracked when it was sold. */
  tookStock: Flag;
}

/** Every change of stock but selling, which the sale's lines already record. */
export interface StockMoveTable {
  id: Generated<number>;
  itemId: number;
  kind: 'opened' | 'received' | 'corrected' | 'voided';
  change: Quantity;
  unitCost: Money;
  /** The sale that was voided. */
  saleId: number | null;
  /** The newest sale at the time, which orders moves among sales whatever the clock said. */
  afterSale: number;
  createdAt: Instant;
}

export interface ExpenseCategoryTable extends Identified {
  name: string;
  /** The name in lower case, unique among the categories that are not deleted. */
  nameKey: string;
  deleted: Generated<Flag>;
}

export interface ExpenseTable extends Identified {
  day: Day;
  amount: Money;
  categoryId: number;
  description: string;
  createdAt: Instant;
}

export interface EntitlementTable {
  id: number;
  isPro: Flag;
  productId: string | null;
  expiresAt: Instant | null;
  autoRenew: Flag;
  checkedAt: Instant;
}

export interface Tables {
  settings: SettingsTable;
  item: ItemTable;
  customer: CustomerTable;
  sale: SaleTable;
  saleLine: SaleLineTable;
  stockMove: StockMoveTable;
  expenseCategory: ExpenseCategoryTable;
  expense: ExpenseTable;
  entitlement: EntitlementTable;
  /** What belongs to this device and not to the books, such as the open cart. */
  localState: { key: string; value: string };
  /** One row over the active items, kept by triggers. */
  stockTotal: { items: number; low: number; value: Money };
  /** Each day's sales that are not void, kept by triggers. */
  dayTotal: {
    day: Day;
    sales: number;
    revenue: Money;
    cost: Money;
    tax: Money;
    unpaidSales: number;
    unpaid: Money;
  };
  /** Each customer's sales that are not void, with tax, kept by triggers. */
  customerTotal: {
    customerId: number;
    sales: number;
    spend: Money;
    unpaidSales: number;
    unpaid: Money;
  };
  /** An item's sales up to and including a day, so that any range is one subtraction. */
  itemTotal: {
    itemId: number;
    day: Day;
    lines: number;
    quantity: Quantity;
    revenue: Money;
    cost: Money;
  };
}

/** The database or an open transaction. */
export type Db = Kysely<Tables>;

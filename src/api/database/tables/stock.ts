import type { Day } from '../../value/day';
import type { Money, Quantity, UnitCost } from '../../value/units';
import type { Flag, Identified, Instant, Named } from './columns';

export type SupplierTable = Named;

export interface StockDocumentTable extends Identified {
  kind: 'delivery' | 'count' | 'writeOff';
  day: Day;
  supplierId: number | null;
  reference: string;
  /** How many lines were entered. A count's lines that agree move no stock. */
  lines: number;
  /** What a delivery's goods cost. For the others, the worth gained, or lost if negative. */
  total: Money;
  /** Reclaimed on a delivery, on top of its total. */
  tax: Money;
  reversedAt: Instant | null;
  createdAt: Instant;
}

export type LossReason = 'damaged' | 'expired' | 'missing' | 'ownUse';
/** Why a quantity changed with no sale or delivery. A surplus is a delivery never entered. */
export type Reason = LossReason | 'mistake' | 'surplus' | 'found';

/** `carried` is the balance that books of format 1 opened with, and `corrected` their only reason. */
export type MoveKind =
  | Reason
  | 'opened'
  | 'received'
  | 'revalued'
  | 'sold'
  | 'returned'
  | 'voided'
  | 'carried'
  | 'corrected';

/** The stock ledger. A move changes its item's worth by entered - sold - lost - correction. */
export interface StockMoveTable {
  itemId: number;
  /** Counts the item's moves from 1, in the order that they were recorded. */
  number: number;
  /** The day whose figures it counts in. */
  day: Day;
  kind: MoveKind;
  /** It takes back an earlier move of the same kind. */
  reversal: Flag;
  quantity: Quantity;
  unit: string;
  /** What the goods moved at, and the item's cost afterwards. */
  unitCost: UnitCost | null;
  costAfter: UnitCost | null;
  entered: Money;
  sold: Money;
  lost: Money;
  correction: Money;
  /** -1 if the stock ran out with this move, 1 if it came back, and otherwise 0. */
  turn?: number;
  saleId: number | null;
  documentId: number | null;
  /** Its place in its document. */
  position: number | null;
  createdAt: Instant;
}

/** Goods asked of a supplier. It touches no figure, and goes once it is delivered or cancelled. */
export interface StockOrderTable extends Identified {
  supplierId: number | null;
  day: Day;
  createdAt: Instant;
}

export interface StockOrderLineTable {
  orderId: number;
  itemId: number;
  position: number;
  quantity: Quantity;
}

export interface StockTables {
  supplier: SupplierTable;
  stockDocument: StockDocumentTable;
  stockMove: StockMoveTable;
  stockOrder: StockOrderTable;
  stockOrderLine: StockOrderLineTable;
}

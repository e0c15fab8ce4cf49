import type { LossReason, Reason } from '../database/tables';
import { divide } from '../value/exact';
import {
  costFor,
  costOfEach,
  exactly,
  type Money,
  type Quantity,
  type UnitCost,
} from '../value/units';
import type { Movement, Stock } from './stock';

// What each kind of event does to an item's stock.

type Held = Pick<Stock, 'quantity' | 'unitCost'>;

export const LOSS_REASONS = [
  'missing',
  'damaged',
  'expired',
  'ownUse',
] as const satisfies LossReason[];
export const FALL_REASONS = [...LOSS_REASONS, 'mistake'] as const;
export const RISE_REASONS = ['surplus', 'found'] as const;

/** The weighted average once `quantity` has come in for `paid`, which is as `exactly` gives it. */
export function averageCost(item: Held, quantity: Quantity, paid: bigint): UnitCost {
  const held = BigInt(Math.max(item.quantity, 0));
  return divide(held * BigInt(item.unitCost ?? 0) + paid, held + BigInt(quantity));
}

export function opening(quantity: Quantity, unitCost: UnitCost | null): Movement {
  return { kind: 'opened', quantity, unitCost, costAfter: unitCost, entered: 'rest' };
}

/** A typed cost corrects what was entered. */
export function revaluation(unitCost: UnitCost | null): Movement {
  return { kind: 'revalued', quantity: 0, unitCost, costAfter: unitCost, entered: 'rest' };
}

export function receipt(item: Held, quantity: Quantity, total: Money): Movement {
  return {
    kind: 'received',
    quantity,
    unitCost: costOfEach(total, quantity),
    costAfter: averageCost(item, quantity, exactly(total)),
    entered: total,
  };
}

/** A change of quantity with no sale or delivery. It leaves the cost as it is. */
export function adjustment(
  { unitCost }: Pick<Held, 'unitCost'>,
  change: Quantity,
  reason: Reason,
): Movement {
  const movement = { kind: reason, quantity: change, unitCost };
  const amount = costFor(change, unitCost);
  if (reason === 'mistake' || reason === 'surplus') {
    return { ...movement, entered: reason === 'mistake' ? 'rest' : amount };
  }
  return { ...movement, lost: 0 - amount };
}

/** Goods that left on a sale line, or part of it. */
export interface Parcel {
  quantity: Quantity;
  /** The line's unit cost, and what these goods booked at it. */
  unitCost: UnitCost | null;
  cost: Money;
}

/** What was entered is corrected by the difference, where goods move at another cost than their line's. */
function revaluedBy({ quantity, unitCost, cost }: Parcel, at: UnitCost | null): Money {
  return at === unitCost ? 0 : costFor(quantity, at) - cost;
}

/** The cost that goods come back at: the one they left with, unless a cost has been typed since. */
export function costComingBack(
  item: Stock,
  left: { move: number; unitCost: UnitCost | null },
): UnitCost | null {
  const cost = item.typedAtMove > left.move ? item.typedCost : left.unitCost;
  return item.unitCost === null ? null : (cost ?? item.unitCost);
}

export function comingBack(
  item: Stock,
  kind: 'voided' | 'returned',
  parcel: Parcel,
  at: UnitCost | null,
): Movement {
  const { quantity, cost } = parcel;
  const averaged = at !== null && item.tracked === 1;
  return {
    kind,
    quantity,
    unitCost: at,
    costAfter: averaged ? averageCost(item, quantity, BigInt(quantity) * BigInt(at)) : undefined,
    sold: 0 - cost,
    entered: revaluedBy(parcel, at),
  };
}

/** Damaged goods stay out of stock, and their cost moves from goods sold to losses. */
export function damagedReturn({ unitCost, cost }: Parcel): Movement {
  return { kind: 'damaged', quantity: 0, unitCost, sold: 0 - cost, lost: cost };
}

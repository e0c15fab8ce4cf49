import type { Reason } from '../database/tables';
import { adjustment, FALL_REASONS, RISE_REASONS } from '../ledger/movements';
import { applyMovement, type Stock } from '../ledger/stock';
import { Refusal } from '../refusal';
import { dayOf, type Day } from '../value/day';
import { costFor, type Money, type Quantity } from '../value/units';

export function reasonsFor(change: Quantity): readonly Reason[] {
  return change < 0 ? FALL_REASONS : RISE_REASONS;
}

/** A fall is a loss, unless the item is new today and has not sold. A rise never flatters profit. */
export function defaultReason(
  item: { createdAt: number; hasSales: boolean },
  change: Quantity,
  today: Day,
): Reason {
  if (change > 0) {
    return 'surplus';
  }
  return dayOf(item.createdAt) === today && !item.hasSales ? 'mistake' : 'missing';
}

export function checkReason(change: Quantity, reason: Reason): Reason {
  if (!reasonsFor(change).includes(reason)) {
    throw new Refusal(`Choose why the quantity went ${change < 0 ? 'down' : 'up'}`, 'quantity');
  }
  return reason;
}

/** What a change of quantity would do to profit, at the cost that `item` is given with. */
export function profitChangeOf(item: Stock, change: Quantity, reason: Reason, today: Day): Money {
  const held = { ...item, worth: costFor(item.quantity, item.unitCost) };
  const move = applyMovement(held, adjustment(held, change, reason), { day: today }, 0);
  return 0 - move.lost - move.correction;
}

/** These two correct what was entered. The others are losses, or take one back. */
export function leavesProfitAlone(reason: Reason): boolean {
  return reason === 'mistake' || reason === 'surplus';
}

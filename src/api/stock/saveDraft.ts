import type { Books } from '../books';
import type { Reason } from '../database/tables';
import { previewFilling } from '../item/missingCosts';
import { adjustment } from '../ledger/movements';
import { orZero } from '../value/entry';
import { sum } from '../value/exact';
import { costFor, costOfEach, type Money, type Quantity } from '../value/units';
import { defaultCountReason, recordCount } from './count';
import { receiveStock } from './delivery';
import type { Draft, DraftLine } from './draft';
import { checkLines, piecesOf, totalOf } from './lines';
import { writeOffStock } from './writeOff';

// From an open list to its figures, and to the document that it becomes.

const inOrderEntered = (draft: Draft) => [...draft.lines].reverse();

export interface DeliveryTotals {
  goods: Money;
  total: Money;
  /** How far the total is above the supplier's invoice. Null until that has been typed. */
  over: Money | null;
}

export function deliveryTotals({ lines, tax, invoiceTotal }: Draft): DeliveryTotals {
  const goods = sum(lines.map(line => totalOf(line) ?? 0));
  const total = goods + orZero(tax);
  return { goods, total, over: typeof invoiceTotal === 'number' ? total - invoiceTotal : null };
}

/** The first costs in a delivery: each item's first line, as that is the one that sets it. */
export function firstCostsOf(draft: Draft): [itemId: number, cost: number][] {
  const costs = new Map<number, number>();
  for (const line of draft.lines) {
    const [total, pieces] = [totalOf(line), piecesOf(line)];
    if (line.item.unitCost === null && line.item.moves > 0 && total !== null && pieces > 0) {
      costs.set(line.item.id, costOfEach(total, pieces));
    }
  }
  return [...costs];
}

/** What filling in those items' earlier lines would do. */
export async function previewFirstCosts(
  books: Books,
  costs: ReturnType<typeof firstCostsOf>,
): Promise<{ lines: number; profitChange: Money }> {
  const each = await Promise.all(costs.map(([id, cost]) => previewFilling(books, id, cost)));
  return {
    lines: sum(each.map(one => one.lines)),
    profitChange: sum(each.map(one => one.profitChange)),
  };
}

export async function saveDelivery(books: Books, draft: Draft): Promise<number> {
  checkLines(draft);
  const { id, supplier, reference, day, tax, fill, orderIds } = draft;
  const lines = inOrderEntered(draft).map(line => ({
    itemId: line.item.id,
    quantity: piecesOf(line),
    total: totalOf(line),
    caseSize: line.inCases ? line.caseSize : null,
    salePrice: line.salePrice,
  }));
  return receiveStock(books, { id, supplier, reference, day, tax, fill, orderIds, lines });
}

export interface Difference {
  id: number;
  line: DraftLine;
  change: Quantity;
  reason: Reason;
  /** The worth gained, or lost if negative. */
  amount: Money;
  /** How much of that reaches profit. */
  profitChange: Money;
}

export function differenceOf(line: DraftLine): Difference {
  const change = typeof line.quantity === 'number' ? line.quantity - line.expected : 0;
  const reason = line.reason ?? defaultCountReason(change);
  const { lost = 0 } = adjustment(line.item, change, reason);
  const amount = costFor(change, line.item.unitCost);
  return { id: line.key, line, change, reason, amount, profitChange: 0 - lost };
}

/** The lines of a count that differ from the books, the costliest first. */
export function differencesOf(draft: Draft): Difference[] {
  return draft.lines
    .map(differenceOf)
    .filter(({ change }) => change !== 0)
    .sort((a, b) => Math.abs(b.amount) - Math.abs(a.amount));
}

/** A line with no quantity was never counted, so it is left alone. */
export function countedOnly(draft: Draft): Draft {
  return { ...draft, lines: draft.lines.filter(line => line.quantity !== null) };
}

export async function saveCount(books: Books, draft: Draft): Promise<number> {
  const counted = countedOnly(draft);
  checkLines(counted);
  const lines = inOrderEntered(counted).map(line => ({
    itemId: line.item.id,
    counted: line.quantity,
    expected: line.expected,
    reason: line.reason ?? undefined,
  }));
  return recordCount(books, { id: draft.id, lines });
}

export function worthOf(line: DraftLine): Money {
  return costFor(piecesOf(line), line.item.unitCost);
}

export async function saveWriteOff(books: Books, draft: Draft): Promise<number> {
  checkLines(draft);
  const lines = inOrderEntered(draft).map(({ item, quantity }) => ({ itemId: item.id, quantity }));
  return writeOffStock(books, { id: draft.id, reason: draft.reason, lines });
}

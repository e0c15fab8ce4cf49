import type { DraftKind, DraftLine } from '../../api/stock/draft';
import type { DocumentKind } from '../../api/stock/findDocuments';
import { piecesOf, type Doubt } from '../../api/stock/lines';
import { orZero } from '../../api/value/entry';
import type { Format } from '../../api/value/format';
import type { Money, Quantity } from '../../api/value/units';

export const DRAFT_TITLES: Record<DraftKind, string> = {
  delivery: 'Receive delivery',
  count: 'Count stock',
  writeOff: 'Write off',
  order: 'Order',
  labels: 'Labels',
};

export const DOCUMENT_NAMES: Record<DocumentKind, string> = {
  delivery: 'Delivery',
  count: 'Count',
  writeOff: 'Write-off',
};

export const ARCHIVED_NOTE = 'This item is archived, so its stock is left out of inventory value.';

export function signedQuantity(change: Quantity, unit: string, format: Format): string {
  return (change > 0 ? '+' : '') + format.quantity(change, unit);
}

export function signedMoney(change: Money, format: Format): string {
  return (change > 0 ? '+' : '') + format.money(change);
}

/** The parts that are there, as one line of detail. */
export function joined(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function lineQuantityText(line: DraftLine, format: Format): string {
  const { unit } = line.item;
  const pieces = format.quantity(piecesOf(line), unit);
  const cases = `${format.quantity(orZero(line.quantity))} × ${format.quantity(orZero(line.caseSize))}`;
  return line.inCases ? `${pieces} (${cases})` : pieces;
}

export function doubtText({ kind, cost, against }: Doubt, format: Format): string {
  const [each, other] = [format.cost(cost, 'list'), format.cost(against, 'list')];
  return kind === 'abovePrice'
    ? `${each} each is more than the ${other} that it sells for.`
    : `${each} each is far from the last cost, ${other}.`;
}

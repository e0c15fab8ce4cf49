import { columnName } from '../../api/import/columns';
import type { ShownField } from '../../api/import/headings';
import type { Counts, ImportPlan } from '../../api/import/plan';
import type { ItemFile } from '../../api/import/readItems';
import type { Format } from '../../api/value/format';

/** A count, its words, and their plural if it differs. */
type Part = readonly [count: number, one: string, many?: string];

function list(parts: readonly Part[], format: Format): string[] {
  return parts
    .filter(([count]) => count > 0)
    .map(([count, one, many = one]) => format.count(count, one, many));
}

export function planText({ counts, toCheck }: ImportPlan, format: Format): string {
  const parts: Part[] = [
    [counts.add, 'new'],
    [counts.update, 'to update'],
    [counts.unchanged, 'unchanged'],
    [counts.skip, 'skipped'],
    [counts.overLimit, 'over the free limit'],
    [counts.leftOut, 'left out'],
    [toCheck.length, 'to check'],
  ];
  return list(parts, format).join(' · ') || 'Nothing to import yet';
}

export function doneText(counts: Counts, format: Format): string {
  const parts: Part[] = [
    [counts.add, 'item added', 'items added'],
    [counts.update, 'item updated', 'items updated'],
    [counts.overLimit + counts.leftOut, 'row left out', 'rows left out'],
  ];
  return list(parts, format).join(', ') || 'Nothing needed changing';
}

/** The columns that a field is read from. Empty if there is none. */
export function columnsText({ headings, mapping }: ItemFile, field: ShownField): string {
  return mapping[field].map(column => columnName(headings, column)).join(', ');
}

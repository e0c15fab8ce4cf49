import { z } from 'zod';
import type { Books } from '../books';
import type { Reason } from '../database/tables';
import { checkReason } from '../item/reasons';
import { adjustment, FALL_REASONS, RISE_REASONS } from '../ledger/movements';
import { check } from '../refusal';
import { quantityRule, requestIdRule } from '../value/rules';
import type { Quantity } from '../value/units';
import { linesRule, recordDocument } from './documents';

export const countSchema = z.object({
  id: requestIdRule,
  lines: linesRule(
    z.object({
      itemId: z.int(),
      counted: quantityRule({ required: 'Enter a quantity' }),
      /** The stock at the moment of counting, so that later sales are not undone. */
      expected: z.int(),
      reason: z.enum([...FALL_REASONS, ...RISE_REASONS]).optional(),
    }),
  ).refine(
    lines => new Set(lines.map(line => line.itemId)).size === lines.length,
    'An item is counted twice',
  ),
});

/** Unless a line says otherwise, a shortfall is missing stock and a surplus a delivery never entered. */
export function defaultCountReason(change: Quantity): Reason {
  return change < 0 ? 'missing' : 'surplus';
}

export async function recordCount(
  books: Books,
  input: z.input<typeof countSchema>,
): Promise<number> {
  const { id, lines } = check(countSchema, input);
  return recordDocument(books, {
    header: () => ({ uuid: id, kind: 'count', supplierId: null, reference: '', tax: 0 }),
    lines,
    move({ counted, expected, reason }, item, post) {
      const change = counted - expected;
      if (change !== 0) {
        post(adjustment(item, change, checkReason(change, reason ?? defaultCountReason(change))));
      }
    },
  });
}

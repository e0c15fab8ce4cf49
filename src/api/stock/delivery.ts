import { z } from 'zod';
import type { Books } from '../books';
import { ensureNamed } from '../item/named';
import { fillCosts } from '../ledger/missingCosts';
import { receipt, revaluation } from '../ledger/movements';
import { check } from '../refusal';
import { sum } from '../value/exact';
import {
  amountRule,
  costRule,
  dayRule,
  MAX_NAME,
  orBlank,
  quantityRule,
  requestIdRule,
  textRule,
} from '../value/rules';
import { costFor, costOfEach, MAX_COST, MAX_TOTAL, type UnitCost } from '../value/units';
import { linesRule, recordDocument } from './documents';

/** A line takes its total, or else its unit cost. Either leaves out any tax that is reclaimed. */
export const deliveryLineSchema = z
  .object({
    itemId: z.int(),
    quantity: quantityRule({ required: 'Enter a quantity', sign: 'positive' }),
    unitCost: costRule.default(null),
    total: orBlank(amountRule()).default(null),
  })
  .transform((line, context) => {
    const total = line.total ?? costFor(line.quantity, line.unitCost);
    const path = [line.total === null ? 'unitCost' : 'total'];
    if (line.total === null && line.unitCost === null) {
      context.addIssue({ code: 'custom', path, message: 'Enter a cost' });
    } else if (total > MAX_TOTAL || costOfEach(total, line.quantity) > MAX_COST) {
      context.addIssue({ code: 'custom', path, message: 'That cost is too large' });
    }
    return { ...line, total };
  });

export const deliverySchema = z.object({
  id: requestIdRule,
  lines: linesRule(deliveryLineSchema).refine(
    lines => sum(lines.map(line => line.total)) <= MAX_TOTAL,
    'This delivery is too large. Check the quantities and costs',
  ),
  supplier: textRule(MAX_NAME).default(''),
  reference: textRule(MAX_NAME).default(''),
  /** Null is today. */
  day: dayRule.nullable().default(null),
  tax: amountRule().default(0),
  /** Whether an item's first cost also fills in its earlier lines. */
  fill: z.boolean().default(true),
});

export type DeliveryInput = z.input<typeof deliverySchema>;

/** Adds a delivery to stock, line by line. Each item's cost becomes the weighted average. */
export async function receiveStock(books: Books, input: DeliveryInput): Promise<number> {
  const { id, lines, supplier, fill, ...details } = check(deliverySchema, input);
  const firstCosts = new Map<number, UnitCost>();
  return recordDocument(books, {
    async header(tx) {
      const supplierId = supplier
        ? (await ensureNamed(tx, 'supplier', [supplier])).get(supplier)
        : null;
      return { ...details, uuid: id, kind: 'delivery', supplierId };
    },
    lines,
    move({ quantity, total }, item, post) {
      // A missing cost is not zero, so it must not pull the average down.
      if (item.unitCost === null) {
        const cost = costOfEach(total, quantity);
        if (item.moves > 1) {
          firstCosts.set(item.id, cost);
        }
        post(revaluation(cost));
      }
      post(receipt(item, quantity, total));
    },
    async afterwards(tx) {
      for (const [itemId, cost] of fill ? firstCosts : []) {
        await fillCosts(tx, itemId, cost);
      }
    },
  });
}

import { sql } from 'kysely';
import { z } from 'zod';
import type { Books } from '../books';
import { listOf } from '../database/fragments';
import type { Db } from '../database/tables';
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
    /** Each of these, if given, is remembered on the item. */
    caseSize: orBlank(quantityRule()).default(null),
    salePrice: orBlank(amountRule()).default(null),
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
  /** The orders that it closes. What they asked for and it lacks is suggested again. */
  orderIds: z.array(z.int()).default([]),
});

export type DeliveryInput = z.input<typeof deliverySchema>;

export async function deleteOrders(tx: Db, ids: readonly number[]): Promise<void> {
  await tx.deleteFrom('stockOrderLine').where('orderId', 'in', listOf(ids)).execute();
  await tx.deleteFrom('stockOrder').where('id', 'in', listOf(ids)).execute();
}

/** Each item keeps its supplier, its case size and the price that was accepted for it. */
async function rememberOnItems(
  tx: Db,
  lines: readonly z.output<typeof deliveryLineSchema>[],
  supplierId: number | null,
): Promise<void> {
  const kept = new Map<number, (number | null)[]>();
  for (const { itemId, caseSize, salePrice } of lines) {
    const [, size = null, price = null] = kept.get(itemId) ?? [];
    if ((supplierId ?? caseSize ?? salePrice) !== null) {
      kept.set(itemId, [itemId, caseSize ?? size, salePrice ?? price]);
    }
  }
  if (kept.size > 0) {
    await sql`update item set supplierId = coalesce(${supplierId}, supplierId),
        caseSize = coalesce(line.value ->> 1, caseSize), salePrice = coalesce(line.value ->> 2, salePrice)
      from json_each(${JSON.stringify([...kept.values()])}) as line
      where item.id = line.value ->> 0`.execute(tx);
  }
}

/** Adds a delivery to stock, line by line. Each item's cost becomes the weighted average. */
export async function receiveStock(books: Books, input: DeliveryInput): Promise<number> {
  const { id, lines, supplier, fill, orderIds, ...details } = check(deliverySchema, input);
  let supplierId: number | null = null;
  const firstCosts = new Map<number, UnitCost>();
  return recordDocument(books, {
    async header(tx) {
      if (supplier) {
        supplierId = (await ensureNamed(tx, 'supplier', [supplier])).get(supplier) ?? null;
      }
      return { ...details, uuid: id, kind: 'delivery', supplierId };
    },
    lines,
    move({ quantity, total }, item, post) {
      // A missing cost is not zero, so it must not pull the average down.
      if (item.unitCost === null) {
        const cost = costOfEach(total, quantity);
        if (item.moves > 0) {
          firstCosts.set(item.id, cost);
        }
        post(revaluation(cost));
      }
      post(receipt(item, quantity, total));
    },
    async afterwards(tx) {
      await rememberOnItems(tx, lines, supplierId);
      if (orderIds.length > 0) {
        await deleteOrders(tx, orderIds);
      }
      for (const [itemId, cost] of fill ? firstCosts : []) {
        await fillCosts(tx, itemId, cost);
      }
    },
  });
}

import { z } from 'zod';
import { returnSchema } from '../sale/saleInput';
import type { Cart } from './cart';

const entry = z.union([z.number(), z.null(), z.object({ text: z.string(), problem: z.string() })]);
const orNull = <Shape extends z.ZodType>(shape: Shape) => shape.nullable().default(null);

// The shape alone: an open cart may hold what a sale may not. Defaults fill a cart of format 1.
export const storedCart: z.ZodType<Cart> = z.object({
  id: z.string(),
  lines: z.array(
    z.object({
      key: z.number(),
      itemId: z.number().nullable(),
      name: z.string(),
      description: z.string().default(''),
      unit: z.string(),
      unitCost: z.number().nullable(),
      taxRate: orNull(z.number()),
      quantity: entry,
      unitPrice: entry,
      keeps: orNull(z.number()),
    }),
  ),
  customerId: z.number().nullable(),
  discount: entry,
  discountRate: entry.default(null),
  taxed: z.boolean(),
  parts: z
    .array(z.object({ method: z.string(), amount: entry, day: z.string().nullable() }))
    .default([]),
  paymentMethod: z.string(),
  paid: z.boolean(),
  usesCredit: z.boolean().default(false),
  paidOn: orNull(z.string()),
  dueDay: orNull(z.string()),
  soldAt: z.number().nullable(),
  note: z.string(),
  replaces: orNull(
    z.object({ id: z.number(), number: z.string(), pricesIncludeTax: z.literal([0, 1]) }),
  ),
  exchange: orNull(returnSchema),
  quote: orNull(z.string()),
});

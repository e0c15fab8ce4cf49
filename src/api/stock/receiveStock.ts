import { z } from 'zod';
import { write, type Books } from '../books';
import { check, Refusal } from '../refusal';
import { amountRule, quantityRule } from '../value/rules';
import { MAX_QUANTITY } from '../value/units';
import { requireItem } from '../item/findItems';
import { checkStockValue } from '../item/item';
import { addLot, recordMoves, saveStock } from '../ledger/stock';

export const deliverySchema = z.object({
  quantity: quantityRule({ required: 'Enter a quantity', sign: 'positive' }),
  unitCost: amountRule({ required: 'Enter a cost' }),
});

/** Adds a delivery to an item's stock. Its cost becomes the weighted average. */
export async function receiveStock(
  books: Books,
  itemId: number,
  input: z.input<typeof deliverySchema>,
): Promise<void> {
  const { quantity, unitCost } = check(deliverySchema, input);
  await write(books, async tx => {
    const item = await requireItem(tx, itemId);
    if (!item.tracked) {
      throw new Refusal("This item's stock isn't tracked");
    }
    const stock = addLot(item, { quantity, unitCost });
    if (stock.quantity > MAX_QUANTITY) {
      throw new Refusal('Stock must stay under a million', 'quantity');
    }
    checkStockValue(stock);
    const now = books.now();
    await saveStock(tx, [{ ...item, ...stock }], now);
    await recordMoves(tx, [{ itemId, kind: 'received', change: quantity, unitCost }], now);
  });
}

import fc from 'fast-check';
import { recount } from '../../../scripts/lib/recount';
import { openShop } from '../../../test/shop';
import { setItemArchived, updateItem } from '../item/saveItem';
import { Refusal } from '../refusal';
import { setSalePaid, voidSale } from './changeSale';

const ITEMS = 3;
const itemId = fc.integer({ min: 1, max: ITEMS });
const amount = fc.nat(5000);
const thousandths = fc.integer({ min: 1, max: 9000 });
const kind = (name, fields) => fc.record({ kind: fc.constant(name), ...fields });

const step = fc.oneof(
  {
    weight: 3,
    arbitrary: kind('sell', {
      lines: fc.array(fc.tuple(itemId, thousandths, amount), { minLength: 1, maxLength: 4 }),
      discount: fc.nat(300),
      daysAgo: fc.nat(4),
      paid: fc.boolean(),
      taxed: fc.boolean(),
    }),
  },
  kind('void', { sale: fc.nat() }),
  kind('pay', { sale: fc.nat(), paid: fc.boolean() }),
  kind('archive', { id: itemId, archived: fc.boolean() }),
  kind('edit', {
    id: itemId,
    changes: fc.record(
      { quantity: thousandths, unitCost: amount, lowStockThreshold: thousandths },
      { requiredKeys: [] },
    ),
  }),
);

test('after any edits, sales and voids, stock and totals equal a recount', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async steps => {
      const { books, clock, addItem, item, sell } = await openShop();
      const stock = new Map();
      for (let count = 0; count < ITEMS; count++) {
        stock.set(await addItem(), 10_000);
      }
      const sales = [];
      const move = (sale, sign) =>
        sale.lines.forEach(line =>
          stock.set(line.itemId, stock.get(line.itemId) + sign * line.quantity),
        );

      const actions = {
        async sell({ lines, daysAgo, discount, paid, taxed }) {
          const soldAt = clock.now - daysAgo * 86_400_000;
          const typed = lines.map(([id, quantity, price]) => [id, quantity / 1000, price]);
          const sale = await sell(typed, { soldAt, discount, paid, taxed });
          sales.push(sale);
          move(sale, -1);
        },
        async void(_, sale) {
          await voidSale(books, sale.id);
          move(sale, sale.status === 'void' ? 0 : 1);
          sale.status = 'void';
        },
        pay: ({ paid }, sale) => setSalePaid(books, sale.id, paid),
        archive: ({ id, archived }) => setItemArchived(books, id, archived),
        async edit({ id, changes }) {
          await updateItem(books, id, changes);
          stock.set(id, changes.quantity ?? stock.get(id));
        },
      };
      for (const next of steps) {
        if ('sale' in next && sales.length === 0) {
          continue;
        }
        await actions[next.kind](next, sales[next.sale % sales.length]).catch(error => {
          // A discount above the subtotal is the one refusal that these steps can meet.
          if (!(error instanceof Refusal && error.field === 'discount')) {
            throw error;
          }
        });
      }

      expect(await recount(books.db)).toEqual([]);
      for (const [id, quantity] of stock) {
        expect((await item(id)).quantity).toBe(quantity);
      }
    }),
    { numRuns: 40 },
  );
});

test('the recount notices a total that is wrong', async () => {
  const { books, addItem, sell } = await openShop();
  await sell([[await addItem(), 3]]);
  await books.db.updateTable('itemTotal').set({ revenue: 1 }).execute();
  expect(await recount(books.db)).toEqual([expect.stringContaining('item totals')]);
});

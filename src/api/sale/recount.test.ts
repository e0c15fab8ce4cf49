import fc from 'fast-check';
import { recount } from '../../../test/kit/recount';
import { openShop } from '../../../test/shop';
import { BLANK_CUSTOMER, createCustomer } from '../customer/customers';
import { listHistory } from '../stock/history';
import { receiveStock } from '../stock/receiveStock';
import { setItemArchived, updateItem } from '../item/saveItem';
import { Refusal } from '../refusal';
import { updateSettings } from '../settings/saveSettings';
import { sum } from '../value/exact';
import { setSalePaid, voidSale } from './voidSale';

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
      customerId: fc.constantFrom(null, 1),
    }),
  },
  kind('void', { sale: fc.nat() }),
  kind('pay', { sale: fc.nat(), paid: fc.boolean() }),
  kind('archive', { id: itemId, archived: fc.boolean() }),
  kind('receive', { id: itemId, quantity: thousandths, unitCost: amount }),
  kind('track', { id: itemId, tracked: fc.boolean() }),
  kind('taxMode', { pricesIncludeTax: fc.boolean() }),
  kind('edit', {
    id: itemId,
    changes: fc.record(
      { quantity: thousandths, unitCost: amount, lowStockThreshold: thousandths },
      { requiredKeys: [] },
    ),
  }),
);

async function play(steps, pricesIncludeTax) {
  const { books, clock, addItem, item, sell } = await openShop({ pricesIncludeTax });
  await createCustomer(books, { ...BLANK_CUSTOMER, name: 'Café' });
  // What the shelf should hold, and each level that it has stood at.
  const shelves = new Map();
  for (let count = 0; count < ITEMS; count++) {
    shelves.set(await addItem(), { tracked: true, levels: [10_000] });
  }
  const levelOf = id => shelves.get(id).levels.at(-1);
  const change = (id, by) => {
    if (shelves.get(id).tracked && by !== 0) {
      shelves.get(id).levels.push(levelOf(id) + by);
    }
  };
  const sales = [];
  let taxIncluded = pricesIncludeTax === 1;

  const actions = {
    async sell({ lines, daysAgo, discount, paid, taxed, customerId }) {
      const soldAt = clock.now - daysAgo * 86_400_000;
      const typed = lines.map(([id, quantity, price]) => [id, quantity / 1000, price]);
      const sale = await sell(typed, { soldAt, discount, paid, taxed, customerId });
      const charged = sale.subtotal - discount;
      const tax = taxed ? Math.round(charged / (taxIncluded ? 11 : 10)) : 0;
      expect(sale).toMatchObject({ tax, total: taxIncluded ? charged : charged + tax });
      const taken = new Map();
      for (const [id, quantity] of lines.filter(([sold]) => shelves.get(sold).tracked)) {
        taken.set(id, (taken.get(id) ?? 0) + quantity);
      }
      taken.forEach((quantity, id) => change(id, -quantity));
      sales.push({ id: sale.id, taken });
    },
    async void(_, { id: saleId, taken }) {
      await voidSale(books, saleId);
      taken.forEach((quantity, id) => change(id, quantity));
      taken.clear();
    },
    pay: ({ paid }, sale) => setSalePaid(books, sale.id, paid),
    archive: ({ id, archived }) => setItemArchived(books, id, archived),
    async receive({ id, quantity, unitCost }) {
      if (shelves.get(id).tracked) {
        await receiveStock(books, id, { quantity, unitCost });
        change(id, quantity);
      }
    },
    async track({ id, tracked }) {
      await updateItem(books, id, { tracked });
      change(id, tracked ? 0 : -levelOf(id));
      shelves.get(id).tracked = tracked;
    },
    async taxMode(mode) {
      taxIncluded = mode.pricesIncludeTax;
      await updateSettings(books, { pricesIncludeTax: taxIncluded });
    },
    async edit({ id, changes }) {
      await updateItem(books, id, changes);
      change(id, (changes.quantity ?? levelOf(id)) - levelOf(id));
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
  for (const [id, { levels }] of shelves) {
    const { quantity } = await item(id);
    const { rows } = await listHistory(books, id);
    expect(quantity).toBe(levelOf(id));
    expect(sum(rows.map(row => row.change))).toBe(quantity);
    expect(rows.map(row => row.balance).reverse()).toEqual(levels);
  }
}

test.each([
  ['added to', 0],
  ['included in', 1],
])(
  'with tax %s prices, stock, history and totals equal a recount after any steps',
  (_, pricesIncludeTax) =>
    fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), steps =>
        play(steps, pricesIncludeTax),
      ),
      { numRuns: 30 },
    ),
);

test('the recount notices a total that is wrong', async () => {
  const { books, addItem, sell } = await openShop();
  await sell([[await addItem(), 3]]);
  await books.db.updateTable('itemTotal').set({ revenue: 1 }).execute();
  expect(await recount(books.db)).toEqual([expect.stringContaining('item totals')]);
});

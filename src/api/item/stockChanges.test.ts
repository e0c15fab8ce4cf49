import { cost, openShop, qty } from '../../../test/shop';
import { today } from '../books';
import { profitAndLoss } from '../report/profit';
import { fillEarlierLines, listUncostedItems, previewFilling } from './missingCosts';
import { profitChangeOf } from './reasons';
import { deleteItem, setItemArchived, updateItem } from './saveItem';

const profit = async books =>
  (await profitAndLoss(books, { from: '2026-01-01', to: '2026-12-31' })).netProfit;
const uncosted = async books => (await listUncostedItems(books)).rows.map(item => item.id);

test.each([
  [4, 'damaged', 500, -3000],
  [4, 'mistake', 500, 0],
  [16, 'surplus', 500, 0],
  [16, 'found', 500, 3000],
  // The loss rounds to nothing, but the stock's worth falls from 3 to 2.
  [9, 'missing', 0.26, -1],
])(
  'from 10 to %d as %s, at a cost of %d, profit changes by %d as the form says',
  async (quantity, reason, minor, change) => {
    const { books, addItem, item } = await openShop();
    const id = await addItem();
    const unitCost = cost(minor);
    const shown = profitChangeOf(
      { ...(await item(id)), unitCost },
      qty(quantity - 10),
      reason,
      today(books),
    );
    await updateItem(books, id, { quantity: qty(quantity), unitCost }, { reason });
    expect([shown, await profit(books)]).toEqual([change, change]);
  },
);

test.each([
  ['archived', (books, id) => setItemArchived(books, id, true, 'expired'), -2000],
  ['archived and kept', (books, id) => setItemArchived(books, id, true), 0],
  ['deleted', (books, id) => deleteItem(books, id, 'ownUse'), -2000],
  ['deleted on its first day', (books, id) => deleteItem(books, id), 0],
  [
    'untracked',
    (books, id) => updateItem(books, id, { tracked: false }, { reason: 'missing' }),
    -2000,
  ],
])('stock that is %s goes for the reason given', async (_, act, change) => {
  const { books, addItem } = await openShop();
  await act(books, await addItem());
  expect(await profit(books)).toBe(change);
});

test('a first cost fills in earlier lines, at once or later, and a typed 0 is a cost', async () => {
  const { books, addItem, sell } = await openShop();
  const [now, later] = [await addItem({ unitCost: null }), await addItem({ unitCost: null })];
  const free = await addItem({ unitCost: 0 });
  await sell([
    [now, 3],
    [later, 2],
    [free, 1],
  ]);
  expect([await uncosted(books), await profit(books)]).toEqual([[now, later], 3000]);
  await expect(fillEarlierLines(books, later)).rejects.toThrow('Enter a cost');

  expect(await previewFilling(books, now, cost(200))).toEqual({ lines: 1, profitChange: -600 });
  await updateItem(books, now, { unitCost: cost(200) });
  await updateItem(books, later, { unitCost: cost(100) }, { fill: false });
  expect([await uncosted(books), await profit(books)]).toEqual([[later], 2400]);
  await fillEarlierLines(books, later);
  expect([await uncosted(books), await profit(books)]).toEqual([[], 2200]);
});

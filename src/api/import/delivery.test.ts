import { preview, SKIP } from '../../../test/importing';
import { cost, dumpTables, failAtEachStatement, openShop, qty } from '../../../test/shop';
import { resumeDraft } from '../stock/openDraft';
import { importRows } from './importRows';

const SHEET = `Ropery Ltd: invoice 881
Code,Description,Ordered,Shipped,Unit price,Amount,RRP
C-1,CANDLE BEESWAX,12,10,4.00,40.00,9
T-9,Twine,6,6,0.416667,,1.20
C-1,CANDLE BEESWAX,2,2,0,0,
T-9,Twine,1,1,0,,
,Wrapping,1,1,3,3,
X-1,,1,1,1,1,
,Carriage,,,,5.00,
,Total,,,,50.50,`;

async function openDelivery(content = SHEET, choices = SKIP) {
  const shop = await openShop();
  await shop.addItem({ sku: 'C-1' });
  await shop.addItem({ name: 'Wrapping', tracked: false });
  return { ...shop, ...(await preview(shop.books, content, choices, 'delivery')) };
}

test("a supplier's sheet fills the delivery, makes its new items, and moves no stock yet", async () => {
  const { books, plan, reading } = await openDelivery();
  expect(plan.total).toBe(4250);
  expect(plan.toCheck.map(step => step.problems)).toEqual([
    ["Left out: the stock of Wrapping isn't tracked."],
    ['Left out: no item has its code, and it has no name to make one with.'],
    ['Left out: it has no quantity.'],
    ['Left out: it is a total.'],
  ]);
  await failAtEachStatement(() => importRows(books, reading));

  const { lines } = await resumeDraft(books, 'delivery');
  expect(lines.map(line => [line.item.name, line.quantity, line.cost, line.total])).toEqual([
    ['Candle', qty(10), null, 4000],
    ['Twine', qty(6), cost(41.6667), null],
    ['Candle', qty(2), null, 0],
    ['Twine', qty(1), 0, null],
  ]);
  expect(dumpTables().item).toMatchObject([
    { name: 'Candle', quantity: qty(10), unitCost: cost(200), salePrice: 500 },
    { name: 'Wrapping' },
    { name: 'Twine', sku: 'T-9', quantity: 0, unitCost: null, salePrice: 120 },
  ]);
});

test("a line goes to the item that the owner chooses, and the supplier's code is only a doubt", async () => {
  const file = 'Code,Name,Qty,Cost,Total\n77,Candle,2,3,72\n78,Wax light,1,3,3';
  const { plan } = await openDelivery(file);
  expect(plan.steps.map(step => step.action)).toEqual(['ask', 'add']);
  const answered = await openDelivery(file, { ...SKIP, answers: { 2: 1, 3: 1 } });
  expect(answered.plan.steps).toMatchObject([
    {
      existing: { id: 1 },
      problems: ['Its total is not its quantity times its cost. The total is used.'],
    },
    { existing: { id: 1 }, problems: [] },
  ]);
});

test('a sheet with no quantities is held', async () => {
  const { reading } = await openDelivery('Name,Cost\nCandle,2');
  expect(reading.hold.message).toBe('No column is headed Quantity, or anything like it.');
});

import { seeded } from '../../../test/kit/random';
import { recount } from '../../../test/kit/recount';
import { openShop } from '../../../test/shop';
import { voidSale } from '../sale/voidSale';
import { noonOf } from '../value/day';
import { sum } from '../value/exact';
import { readItemRows } from './breakdown';

const DAYS = ['2025-11', '2025-12', '2026-02'].flatMap(month =>
  ['01', '02', '15', { 11: '30', 12: '31', '02': '28' }[month.slice(5)]].map(
    day => `${month}-${day}`,
  ),
);
const EDGES = [...DAYS, '2025-10-31', '2026-01-01', '2026-01-20', '2026-03-01'].sort();

test('sales by item equal a plain count between any two days, whatever order they were entered in', async () => {
  const { books, addItem, sell } = await openShop();
  const random = seeded(3);
  const ids = [];
  for (const salePrice of [0, 300, 500, 700, 900, 1100]) {
    ids.push(await addItem({ salePrice }));
  }
  const standing = [];
  for (let count = 0; count < 20; count++) {
    const lines = [random.pick(ids), random.pick(ids)].map(id => [id, random.int(1, 4)]);
    const sale = await sell(lines, { soldAt: +noonOf(random.pick(DAYS)) });
    if (count % 4 === 3) {
      await voidSale(books, sale.id);
    } else {
      standing.push(...sale.lines.map(line => ({ ...line, day: sale.day })));
    }
  }
  expect(await recount(books.db)).toEqual([]);

  for (const [at, from] of EDGES.entries()) {
    for (const to of EDGES.slice(at)) {
      const expected = ids.flatMap(itemId => {
        const own = standing.filter(
          line => line.itemId === itemId && line.day >= from && line.day <= to,
        );
        const add = name => sum(own.map(line => line[name]));
        return own.length === 0
          ? []
          : { itemId, quantity: add('quantity'), revenue: add('revenue'), cost: add('lineCost') };
      });
      expected.sort((one, other) => other.revenue - one.revenue);
      const rows = await readItemRows(books.db, { from, to });
      expect({ from, to, rows }).toMatchObject({ from, to, rows: expected });
    }
  }
});

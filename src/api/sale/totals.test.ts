import { cost, percent, qty } from '../../../test/shop';
import { saleTotals } from './totals';

const line = (quantity, unitPrice, unitCost = 0) => ({
  quantity: qty(quantity),
  unitPrice,
  unitCost: cost(unitCost),
});
const totals = (lines, rate, more = {}) =>
  saleTotals({
    lines: lines.map(each => ({ ...each, taxRate: percent(rate) })),
    discount: 0,
    pricesIncludeTax: false,
    ...more,
  });

test('cost is rounded on each line', () => {
  expect(totals([line(0.25, 0, 1250), line(0.25, 0, 1250)], 0).costTotal).toBe(626);
});

test('tax is rounded once on the sale', () => {
  expect(totals([line(1, 105), line(1, 105), line(1, 105)], 10).tax).toBe(32);
  expect(totals([line(1, 1500)], 5.1).tax).toBe(77);
  expect(totals([line(1, 818000)], 9.975).tax).toBe(81596);
  expect(totals([line(3, 333)], 10).total).toBe(1099);
});

test('the discount comes off before tax, and tax is no profit', () => {
  expect(totals([line(3, 500, 200)], 10, { discount: 100 })).toMatchObject({
    subtotal: 1500,
    tax: 140,
    total: 1540,
    revenue: 1400,
    profit: 800,
  });
});

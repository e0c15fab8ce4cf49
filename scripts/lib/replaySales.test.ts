import { openNewBooks } from '../../test/shop';
import { replaySales } from './replaySales';

const HEADER = 'InvoiceNo,StockCode,Description,Quantity,InvoiceDate,UnitPrice,CustomerID\n';

test('plays whole invoices, and leaves out returns and fractions of a penny', async () => {
  const rows = [
    '1,A,Mug,2,2026-01-05 09:00:00,2.55,7',
    '1,a,,1,2026-01-05 09:00:00,1.00,7',
    '2,A,Mug,-1,2026-01-05 10:00:00,2.55,',
    '3,B,Pad,1,2026-01-05 11:00:00,0.001,',
    '4,A,Mug,1001,2026-01-06 09:00:00,2.00,',
  ];
  expect(await replaySales(openNewBooks, HEADER + rows.join('\n'))).toEqual({
    sales: 2,
    lines: 3,
    items: 2,
    revenue: 200810,
    tax: 40162,
    grossProfit: 200810 - 1003 * 153 - 60,
    inventoryValue: 999 * 60,
  });
});

test('names a column that is missing', async () => {
  await expect(replaySales(openNewBooks, 'InvoiceNo,Quantity\n1,2')).rejects.toThrow(
    'no column StockCode',
  );
});

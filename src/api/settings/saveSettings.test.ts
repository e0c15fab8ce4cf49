import {
  dumpTables,
  failAtEachStatement,
  openEmptyBooks,
  openShop,
  percent,
  qty,
} from '../../../test/shop';
import { updateItem } from '../item/saveItem';
import { getSale } from '../sale/findSales';
import { voidSale } from '../sale/voidSale';
import { keepCart, resumeCart } from '../till/openCart';
import { isCurrencyLocked } from './currency';
import { settingsFields, updateSettings } from './saveSettings';
import { getSettings, setUpBusiness } from '../business/settings';

async function expectRefusal(books, changes, field, message) {
  const before = dumpTables();
  await expect(updateSettings(books, { phone: '555 0100', ...changes })).rejects.toMatchObject({
    field,
    message: expect.stringContaining(message),
  });
  expect(dumpTables()).toEqual(before);
}

test('every field is stored', async () => {
  const { books } = await openShop();
  const fields = {
    name: 'Tom & Co',
    address: '1 Market Row\nLeeds',
    phone: '0113 496 0000',
    email: 'shop@example.com',
    taxNumber: 'GB123',
    currency: 'GBP',
    taxRate: percent(9.975),
    pricesIncludeTax: true,
    invoicePrefix: 'INV/2026/',
    nextInvoiceNo: 7,
    invoiceFooter: 'Pay within 14 days',
    lowStockNotify: false,
  };
  await updateSettings(books, fields);
  expect(settingsFields(await getSettings(books))).toEqual(fields);
});

test.each([
  ['name', ' ', 'Enter a name'],
  ['email', 'shop@', 'Enter an email'],
  ['currency', 'ZZZ', 'Enter a currency code'],
  ['taxRate', percent(100.5), 'between 0 and 100'],
  ['invoicePrefix', 'A\tB', 'letters, digits and punctuation'],
  ['invoicePrefix', 'A'.repeat(21), 'at most 20'],
  ['nextInvoiceNo', null, 'Enter a number'],
  ['nextInvoiceNo', 0, 'more than 0'],
  ['nextInvoiceNo', 1_000_000_000, 'at most 9 digits'],
  ['invoiceFooter', 'x'.repeat(1001), 'at most 1000'],
])('a bad %s is refused at its field (%#)', async (field, value, message) => {
  await expectRefusal((await openShop()).books, { [field]: value }, field, message);
});

test('set-up can say that prices include tax', async () => {
  const { books } = await openEmptyBooks();
  await setUpBusiness(books, {
    name: 'Stall',
    currency: 'GBP',
    taxRate: 0,
    pricesIncludeTax: true,
  });
  expect((await getSettings(books)).pricesIncludeTax).toBe(1);
});

test('a change of tax applies to new sales, and leaves earlier ones alone', async () => {
  const { books, addItem, sell } = await openShop();
  const item = await addItem({ salePrice: 999, unitCost: 500 });
  const earlier = await sell([[item, 1]]);
  await updateSettings(books, { taxRate: percent(20), pricesIncludeTax: true });
  expect(await sell([[item, 1]])).toMatchObject({ total: 999, tax: 167, profit: 332 });
  expect(await getSale(books, earlier.id)).toEqual(earlier);
});

describe('invoice numbers', () => {
  async function openSeller() {
    const { books, addItem, sell } = await openShop();
    const item = await addItem();
    return { books, sell: () => sell([[item, 1]]) };
  }

  test("cannot go back to one that was issued, even a voided sale's", async () => {
    const { books, sell } = await openSeller();
    await sell();
    await voidSale(books, (await sell()).id);
    const message = 'INV-0002 is already used. Start at 3';
    await expectRefusal(books, { nextInvoiceNo: 2 }, 'nextInvoiceNo', message);
  });

  test('cannot start in a gap that would run into an issued one', async () => {
    const { books, sell } = await openSeller();
    await updateSettings(books, { nextInvoiceNo: 500 });
    await sell();
    await expectRefusal(books, { nextInvoiceNo: 1 }, 'nextInvoiceNo', 'INV-0500');
  });

  test('can be put back after a slip, if nothing was sold meanwhile', async () => {
    const { books, sell } = await openSeller();
    await sell();
    await updateSettings(books, { nextInvoiceNo: 5000 });
    await updateSettings(books, { nextInvoiceNo: 2 });
    expect((await sell()).number).toBe('INV-0002');
  });

  test('restart under a new prefix, and then the old one needs its old count', async () => {
    const { books, sell } = await openSeller();
    await sell();
    await sell();
    await updateSettings(books, { invoicePrefix: '2027-', nextInvoiceNo: 1 });
    expect((await sell()).number).toBe('2027-0001');
    await expectRefusal(books, { invoicePrefix: 'INV-' }, 'invoicePrefix', 'Start at 3');
    await updateSettings(books, { invoicePrefix: 'INV-', nextInvoiceNo: 3 });
    expect((await sell()).number).toBe('INV-0003');
  });

  test('see through a prefix that ends in a digit', async () => {
    const { books, sell } = await openSeller();
    await updateSettings(books, { invoicePrefix: 'INV-1' });
    expect((await sell()).number).toBe('INV-10001');
    await expectRefusal(books, { invoicePrefix: 'INV-' }, 'invoicePrefix', 'Start at 10002');
  });
});

describe('the currency', () => {
  test('is locked by a sale, even a voided one', async () => {
    const { books, addItem, sell } = await openShop();
    const item = await addItem();
    expect(await isCurrencyLocked(books)).toBe(false);
    await voidSale(books, (await sell([[item, 1]])).id);
    await expectRefusal(books, { currency: 'EUR' }, 'currency', 'Locked');
    await updateSettings(books, { currency: 'usd', name: 'Renamed' });
    expect(await getSettings(books)).toMatchObject({ currency: 'USD', name: 'Renamed' });
  });

  test('is locked by an expense', async () => {
    const { books } = await openShop();
    const expense = {
      day: '2026-03-03',
      amount: 100,
      categoryId: 1,
      description: '',
      createdAt: 0,
    };
    await books.db.insertInto('expense').values(expense).execute();
    await expectRefusal(books, { currency: 'EUR' }, 'currency', 'Locked');
  });

  test.each([
    ['EUR', 100],
    ['JPY', 1],
    ['BHD', 1000],
  ])('keeps face values on a change to %s, all or nothing', async (currency, one) => {
    const { books, addItem, item, cartOf } = await openShop();
    const candle = await addItem();
    await keepCart(books, await cartOf([[candle, 2, 400]], { discount: 100 }));
    expect(await failAtEachStatement(() => updateSettings(books, { currency }))).toBeGreaterThan(3);

    expect(await item(candle)).toMatchObject({ unitCost: 2 * one, salePrice: 5 * one });
    expect(dumpTables()).toMatchObject({
      settings: [{ currency }],
      stockMove: [{ unitCost: 2 * one }],
      stockTotal: [{ value: 20 * one }],
    });
    expect(await resumeCart(books)).toMatchObject({
      discount: one,
      lines: [{ quantity: qty(2), unitPrice: 4 * one, unitCost: 2 * one }],
    });
  });

  test.each([
    ['JPY', { salePrice: 550 }, 'Candle would lose decimals, as JPY has none'],
    ['JPY', { unitCost: 1 }, 'Candle would lose decimals'],
    ['BHD', { salePrice: 10_000_000_000 }, 'Candle is too large for BHD'],
    ['BHD', { unitCost: 100_000_000, quantity: qty(100) }, 'Candle is too large for BHD'],
  ])('cannot change to %s with an item of %j', async (currency, fields, message) => {
    const { books, addItem } = await openShop();
    await addItem({ name: 'Soap' });
    await addItem(fields);
    await expectRefusal(books, { currency }, 'currency', message);
  });

  test('cannot drop a third decimal', async () => {
    const { books, addItem } = await openShop({ currency: 'BHD' });
    await addItem({ salePrice: 12_435 });
    await expectRefusal(books, { currency: 'USD' }, 'currency', 'USD has only 2');
  });

  test("cannot lose decimals in an item's history", async () => {
    const { books, addItem } = await openShop();
    await updateItem(books, await addItem({ unitCost: 250 }), { unitCost: 300 });
    await expectRefusal(books, { currency: 'JPY' }, 'currency', 'stock history of Candle');
  });

  test.each([
    ['JPY', 1, 450, null],
    ['JPY', 1, 500, 50],
    ['BHD', 0.5, 10_000_000_000, null],
    ['BHD', 100, 100_000_000, null],
  ])('cannot spoil the open sale (%#)', async (currency, quantity, price, discount) => {
    const { books, addItem, cartOf } = await openShop();
    await keepCart(books, await cartOf([[await addItem(), quantity, price]], { discount }));
    await expectRefusal(books, { currency }, 'currency', 'the open sale');
  });
});

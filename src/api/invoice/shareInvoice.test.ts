import { disk } from 'react-native-blob-util';
import { converter, generatePDF } from 'react-native-html-to-pdf';
import Share, { shareSheet } from 'react-native-share';
import { grantPro } from '../../../test/kit/grantPro';
import { wordsOn } from '../../../test/sampleInvoices';
import { cost, failAtEachStatement, openShop } from '../../../test/shop';
import { BLANK_CUSTOMER, createCustomer, deleteCustomer } from '../customer/customers';
import { getPlan, LimitReached } from '../pro/limits';
import { Refusal } from '../refusal';
import { newRequestId } from '../books';
import { causeOf } from '../cause';
import { takePayment } from '../payment/payments';
import { voidSale } from '../sale/voidSale';
import { Cancelled } from '../job';
import { getInvoice, reissueInvoice } from './invoice';
import { shareInvoice } from './shareInvoice';

const convert = generatePDF.getMockImplementation();
const lastSent = () => shareSheet.sent.at(-1).bytes.toString();

beforeEach(() => {
  disk.reset();
  shareSheet.reset();
  generatePDF.mockClear();
  global.setTimeZone('UTC');
});

async function openFreeShop(settings = {}) {
  const shop = await openShop({ pro: false, address: '12 Market Street', ...settings });
  const { books } = shop;
  const candle = await shop.addItem();
  const sell = async options => (await shop.sell([[candle, 1]], options)).id;
  return {
    ...shop,
    sell,
    left: async () => (await getPlan(books)).pdfsLeft,
    change: (table, fields) => books.db.updateTable(table).set(fields).execute(),
    async usePdfs(count) {
      for (let made = 0; made < count; made++) {
        await shareInvoice(books, await sell());
      }
    },
  };
}

describe('what is printed', () => {
  test('INV/2026/0007 prints unchanged and is shared as INV-2026-0007.pdf', async () => {
    const { books, sell } = await openFreeShop({ invoicePrefix: 'INV/2026/', nextInvoiceNo: 7 });
    await shareInvoice(books, await sell());
    expect(shareSheet.sent).toMatchObject([{ name: 'INV-2026-0007.pdf', type: 'application/pdf' }]);
    expect(lastSent()).toContain('INV/2026/0007');
  });

  test('a reprint shows the details of the first PDF, and a later sale the new ones', async () => {
    const { books, sell, change } = await openFreeShop({ invoiceFooter: 'Account 111' });
    const customerId = await createCustomer(books, {
      ...BLANK_CUSTOMER,
      name: 'Harbour Café',
      address: '4 Quay Road',
    });
    const [first, second] = [await sell({ customerId }), await sell({ customerId })];
    await shareInvoice(books, first);
    const original = lastSent();
    await change('settings', { address: '9 Mill Lane', invoiceFooter: 'Account 222' });
    await change('customer', { address: '7 Dock Street' });

    await shareInvoice(books, first);
    expect(lastSent()).toBe(original);
    expect(original).toMatch(/12 Market Street.*Harbour Café.*4 Quay Road.*Account 111/s);
    await shareInvoice(books, second);
    expect(lastSent()).toMatch(/9 Mill Lane.*7 Dock Street.*Account 222/s);
  });

  test('an issued invoice keeps a deleted customer, and one not yet issued has no details', async () => {
    const { books, sell } = await openFreeShop();
    const customer = { ...BLANK_CUSTOMER, name: 'Harbour Café', address: '4 Quay Road' };
    const customerId = await createCustomer(books, customer);
    const [issued, other] = [await sell({ customerId }), await sell({ customerId })];
    await shareInvoice(books, issued);
    await deleteCustomer(books, customerId);

    await shareInvoice(books, issued);
    expect(lastSent()).toMatch(/Harbour Café.*4 Quay Road/);
    await shareInvoice(books, other);
    expect(lastSent()).not.toMatch(/Bill to|Removed|Harbour|Quay/);
  });

  test('what freezes is what was printed, even if the details change meanwhile', async () => {
    const { books, sell, change } = await openFreeShop();
    const id = await sell();
    generatePDF.mockImplementationOnce(async options => {
      await change('settings', { address: '9 Mill Lane' });
      return convert(options);
    });
    await shareInvoice(books, id);
    expect((await getInvoice(books, id)).parties.business.address).toBe('12 Market Street');
  });

  test('status and VOID stay live after the first PDF', async () => {
    const { books, clock, sell } = await openFreeShop();
    const id = await sell({ paid: false, paymentMethod: 'cash' });
    await shareInvoice(books, id);
    expect(lastSent()).toMatch(/Unpaid.*Amount due.*\$5\.50/s);

    clock.now = Date.UTC(2026, 2, 20);
    await takePayment(books, {
      id: await newRequestId(books),
      saleId: id,
      method: 'transfer',
      amount: 550,
    });
    await shareInvoice(books, id);
    expect(lastSent()).toMatch(/Paid by transfer.*Mar 20, 2026/);
    expect(lastSent()).not.toMatch(/Unpaid|Amount due|VOID/);

    await voidSale(books, id);
    await shareInvoice(books, id);
    expect(lastSent()).toContain('VOID');
    expect(lastSent()).not.toContain('Paid');
  });

  test('cost, profit and private notes are neither printed nor frozen', async () => {
    const shop = await openShop();
    const { books } = shop;
    const item = await shop.addItem({
      unitCost: cost(1237),
      salePrice: 2000,
      notes: 'secret supplier',
    });
    const customer = { ...BLANK_CUSTOMER, name: 'Harbour Café', notes: 'secret: pays late' };
    const customerId = await createCustomer(books, customer);
    const { id } = await shop.sell([[item, 1]], { customerId, note: 'Leave at the door' });
    await shareInvoice(books, id);
    expect(lastSent()).toContain('Leave at the door');
    expect(lastSent()).not.toMatch(/secret|12\.37|7\.63|cost|profit/i);
    expect((await getInvoice(books, id)).sale.invoiceParties).not.toContain('secret');
  });

  test('a sale that does not exist is refused', async () => {
    const { books } = await openFreeShop();
    await expect(shareInvoice(books, 99)).rejects.toThrow(Refusal);
  });
});

describe('a reissue', () => {
  test("prints today's details under the same number, is marked, and is free", async () => {
    const { books, clock, sell, change, left } = await openFreeShop();
    const customerId = await createCustomer(books, { ...BLANK_CUSTOMER, name: 'Harbor Café' });
    const id = await sell({ customerId });
    await expect(reissueInvoice(books, id)).rejects.toThrow('has been shared');
    await shareInvoice(books, id);
    await reissueInvoice(books, id);
    expect((await getInvoice(books, id)).parties.correctedOn).toBeNull();

    await change('customer', { name: 'Harbour Café', taxNumber: 'GB99' });
    await change('settings', { invoiceFooter: 'Account 222', taxRate: 0 });
    clock.now = Date.UTC(2026, 2, 20);
    await failAtEachStatement(() => reissueInvoice(books, id));
    await shareInvoice(books, id);
    expect(lastSent()).toMatch(
      /INV-0001.*Harbour Café.*Tax number: GB99.*Corrected on.*Mar 20, 2026.*\$5\.50.*Account 222/s,
    );
    expect([await left(), (await getInvoice(books, id)).corrected]).toEqual([2, null]);
  });

  test('keeps a customer who has been deleted', async () => {
    const { books, sell, change } = await openFreeShop();
    const customerId = await createCustomer(books, { ...BLANK_CUSTOMER, name: 'Harbour Café' });
    const id = await sell({ customerId });
    await shareInvoice(books, id);
    await deleteCustomer(books, customerId);
    expect((await getInvoice(books, id)).corrected).toBeNull();
    await change('settings', { address: '9 Mill Lane' });
    await reissueInvoice(books, id);
    await shareInvoice(books, id);
    expect(lastSent()).toMatch(/9 Mill Lane.*Harbour Café/s);
  });

  test('is the only way that a later logo, tax name or link reaches an invoice of 1.0.0', async () => {
    const { books, sell, change } = await openFreeShop();
    const customerId = await createCustomer(books, { ...BLANK_CUSTOMER, name: 'Ana' });
    const id = await sell({ customerId, paid: false, discount: 100 });
    const contact = { address: '12 Market Street', phone: '', email: '' };
    const invoiceParties = JSON.stringify({
      business: { name: 'Corner Crafts', ...contact, taxNumber: '', footer: '' },
      customer: { name: 'Ana', ...contact, address: '' },
    });
    await change('sale', { invoiceParties, invoiceGeneratedAt: 1 });
    expect((await getInvoice(books, id)).corrected).toBeNull();
    await shareInvoice(books, id);
    const original = lastSent();
    expect(wordsOn(original)).toContain(
      'Subtotal $5.00 Discount -$1.00 Tax (10%) $0.40 Total $4.40',
    );

    const logo = { id: 1, source: 'data:image/png;base64,AAAA', width: 3, height: 1 };
    await books.db.insertInto('logo').values(logo).execute();
    await change('settings', { logoId: 1, taxName: 'VAT', paymentLink: 'https://example.com' });
    await change('customer', { taxNumber: 'GB99' });
    await shareInvoice(books, id);
    expect(lastSent()).toBe(original);
    await reissueInvoice(books, id);
    await shareInvoice(books, id);
    expect(lastSent()).toMatch(/<img.*VAT number: GB99.*VAT \(10% on \$4\.00\).*QR code/s);
  });
});

describe('free PDFs', () => {
  test('the fourth in a month is refused before it is made, until Pro', async () => {
    const { books, sell, left, usePdfs } = await openFreeShop();
    await usePdfs(3);
    expect(await left()).toBe(0);
    const fourth = await sell();
    await expect(shareInvoice(books, fourth)).rejects.toThrow(LimitReached);
    expect(generatePDF).toHaveBeenCalledTimes(3);

    await grantPro(books);
    await shareInvoice(books, fourth);
    expect(shareSheet.sent).toHaveLength(4);
  });

  test('a reprint costs nothing, at the limit or in a later month', async () => {
    const { books, clock, left, usePdfs } = await openFreeShop();
    await usePdfs(3);
    await shareInvoice(books, 1);
    clock.now = Date.UTC(2026, 3, 10);
    await shareInvoice(books, 1);
    expect(shareSheet.sent).toHaveLength(5);
    expect(await left()).toBe(3);
  });

  test("the count starts again at local midnight, and goes by the PDF's month", async () => {
    global.setTimeZone('America/Los_Angeles');
    const { books, clock, sell, left, usePdfs } = await openFreeShop();
    await usePdfs(3);
    const marchSale = await sell();
    clock.now = Date.parse('2026-03-31T23:59:59.999-07:00');
    await expect(shareInvoice(books, marchSale)).rejects.toThrow(LimitReached);

    clock.now += 1;
    expect(await left()).toBe(3);
    await shareInvoice(books, marchSale);
    expect(await left()).toBe(2);
  });

  test('of two racing for the last one, one is shared and the other leaves no file', async () => {
    const { books, sell, usePdfs } = await openFreeShop();
    await usePdfs(2);
    const ids = [await sell(), await sell()];
    const [won, lost] = await Promise.allSettled(ids.map(id => shareInvoice(books, id)));
    expect([won.status, lost.reason]).toEqual(['fulfilled', new LimitReached('invoices')]);
    expect(shareSheet.sent).toHaveLength(3);
    expect(disk.files()).toHaveLength(3);
  });

  test('the same sale twice at once counts once, even as the last one', async () => {
    const { books, sell, usePdfs } = await openFreeShop();
    await usePdfs(2);
    const id = await sell();
    await Promise.all([shareInvoice(books, id), shareInvoice(books, id)]);
    expect(shareSheet.sent).toHaveLength(4);
  });

  test('a failed PDF costs nothing and freezes nothing', async () => {
    const { books, sell, left } = await openFreeShop();
    const id = await sell();
    for (const [fault, cause] of [
      ['noPages', 'bug'],
      ['noRoom', 'fullDisk'],
    ]) {
      converter.next = fault;
      const error = await shareInvoice(books, id).catch(thrown => thrown);
      expect([error.message, causeOf(error)]).toEqual(["Couldn't make the PDF.", cause]);
    }
    expect(await left()).toBe(3);
    expect((await getInvoice(books, id)).issued).toBe(false);
  });

  test('a PDF that is called off costs nothing, and is not shared', async () => {
    const { books, sell, left } = await openFreeShop();
    const job = new AbortController();
    const sharing = shareInvoice(books, await sell(), job);
    job.abort();
    await expect(sharing).rejects.toThrow(Cancelled);
    expect([await left(), shareSheet.sent, disk.files()]).toEqual([3, [], []]);
  });

  test('a failed write shares nothing and changes nothing', async () => {
    const { books, sell } = await openFreeShop();
    const id = await sell();
    expect(await failAtEachStatement(() => shareInvoice(books, id))).toBeGreaterThan(10);
    expect(shareSheet.sent).toHaveLength(1);
    expect(disk.files()).toHaveLength(1);
  });

  test('a dismissed share sheet is quiet, a broken one is not, and both can be retried free', async () => {
    const { books, sell, left } = await openFreeShop();
    const id = await sell();
    shareSheet.dismissed = true;
    await shareInvoice(books, id);
    Share.open.mockRejectedValueOnce(new Error('No activity'));
    await expect(shareInvoice(books, id)).rejects.toThrow("Couldn't share");
    shareSheet.dismissed = false;
    await shareInvoice(books, id);
    expect([await left(), shareSheet.sent.length]).toEqual([2, 1]);
  });
});

import fc from 'fast-check';
import { sampleInvoice, someLines, VOIDED } from '../../../test/sampleInvoices';
import { invoiceDocument } from './template';

const render = (options, country = 'US') =>
  invoiceDocument(sampleInvoice(options), { tag: 'en-US', country });
const pagesOf = options => render(options).html.split('<section').slice(1);
const textOf = options =>
  pagesOf(options)
    .join('')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
const oneLine = (unitPrice, line = {}) => someLines(1, { quantity: 1000, unitPrice, ...line });

test('prints the header, the customer, the lines, the totals, the note and the footer', () => {
  const text = textOf({
    lines: oneLine(8500, { itemName: 'Design', quantity: 7500, unit: 'h' }),
    sale: { taxRate: 190_000, discount: 3750, note: 'March retainer' },
    business: { footer: 'Account 111' },
  });
  expect(text).toContain(
    [
      'Corner Crafts 12 Market Street Springfield, IL 62701 (217) 555-0142 hello@example.com',
      'Tax number: 12-3456789 Invoice INV-0001',
      'Bill to Harbour Café 4 Quay Road Springfield, IL 62702 orders@example.org',
      'Date Mar 10, 2026 Status Paid Paid by card Mar 10, 2026',
      'Item Qty Price Amount Design 7.5 h $85.00 $637.50',
      'Subtotal $637.50 Discount -$37.50 Tax (19%) $114.00 Total $714.00',
      'Note March retainer Account 111',
    ].join(' '),
  );
});

test('what is blank leaves no label behind', () => {
  expect(textOf({ customer: null, business: { taxNumber: '' } })).not.toMatch(
    /Bill to|Tax number|Discount|Note|null|undefined/,
  );
});

test('tax that prices include is shown within the total, not added to it', () => {
  expect(
    textOf({ lines: oneLine(999), sale: { pricesIncludeTax: 1, taxRate: 200_000 } }),
  ).toContain('Subtotal $9.99 Total $9.99 Includes tax (20%) $1.67 Total without tax $8.32');
  expect(textOf({ lines: oneLine(999), sale: { pricesIncludeTax: 1, taxRate: 0 } })).toContain(
    'Subtotal $9.99 Tax (0%) $0.00 Total $9.99',
  );
});

test('yen have no decimals anywhere', () => {
  expect(textOf({ currency: 'JPY', lines: oneLine(333, { quantity: 3000 }) })).toContain(
    '3 ¥333 ¥999 Subtotal ¥999 Tax (10%) ¥100 Total ¥1,099',
  );
});

test('all that a user types is escaped', () => {
  const typed = '<i>Tom & "Co"</i>';
  const contact = { name: typed, address: typed, phone: typed, email: typed };
  const { html } = render({
    lines: oneLine(100, { itemName: typed, unit: typed }),
    sale: { number: typed, note: typed },
    business: { ...contact, taxNumber: typed, footer: typed },
    customer: contact,
  });
  expect(html).not.toMatch(/<i>|Tom & /);
  // Fourteen fields, and the number again at the foot of the page.
  expect(html.match(/&lt;i&gt;Tom &amp; &quot;Co&quot;&lt;\/i&gt;/g)).toHaveLength(15);
});

test.each([
  ['INV/2026/0007', 'INV-2026-0007'],
  ['../#A? 100%:0001', 'A-100-0001'],
  ['請求-0001', '請求-0001'],
])('%s is saved as %s', (number, name) => {
  const document = render({ sale: { number } });
  expect(document.name).toBe(name);
  expect(document.html).toContain(`<title>${name}</title>`);
});

test.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['GB', 595, 842],
  ['JP', 595, 842],
])('the sheet in %s is %d by %d points', (country, width, height) => {
  expect(render({}, country).paper).toEqual({ width, height });
});

test('at any length: each line once and in order, heads over them, totals once, VOID throughout', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 130 }), fc.nat(100), (count, noteLines) => {
      const lines = someLines(count);
      const pages = pagesOf({ lines, sale: { ...VOIDED, note: 'Note\n'.repeat(noteLines) } });
      const names = [...pages.join('').matchAll(/<tr><td[^>]*>([^<]*)/g)].map(match => match[1]);
      expect(names).toEqual(lines.map(line => line.itemName));
      pages.forEach((page, at) => {
        expect(page.includes('<thead>')).toBe(page.includes('<td'));
        expect(page.includes('Subtotal')).toBe(page.includes(`no. ${count}<`));
        expect(page).toContain('VOID');
        expect(page).toContain(`Page ${at + 1} of ${pages.length}`);
      });
    }),
  );
});

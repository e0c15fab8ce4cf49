import type { Invoice } from '../src/api/invoice/invoice';
import { saleTotals } from '../src/api/sale/totals';

const SOLD_AT = Date.UTC(2026, 2, 10, 17);
const GOODS = [
  'Beeswax candle',
  'Lavender soap',
  'Stoneware mug, speckled glaze',
  'Linen tea towel',
];

export const someLines = (count: number, line = {}) =>
  Array.from({ length: count }, (_, at) => ({
    itemName: `${GOODS[at % GOODS.length]} no. ${at + 1}`,
    quantity: 1000 * (1 + (at % 5)),
    unitPrice: 450 + 325 * (at % 7),
    ...line,
  }));

/** An invoice that adds up, without books behind it, for looking at the template alone. */
export function sampleInvoice({
  lines = someLines(3),
  sale = {},
  business = {},
  customer = {},
  currency = 'USD',
} = {}): Invoice {
  const full = lines.map(line => ({ unit: '', unitCost: 0, ...line }));
  const terms = { discount: 0, taxRate: 100_000, pricesIncludeTax: 0, ...sale };
  const totals = saleTotals({ ...terms, lines: full });
  return {
    sale: {
      number: 'INV-0001',
      day: '2026-03-10',
      soldAt: SOLD_AT,
      paidAt: SOLD_AT,
      voidedAt: null,
      status: 'paid',
      paymentMethod: 'card',
      note: '',
      ...terms,
      ...totals,
      lines: full.map((line, at) => ({ ...line, ...totals.lines[at] })),
    },
    parties: {
      business: {
        name: 'Corner Crafts',
        address: '12 Market Street\nSpringfield, IL 62701',
        phone: '(217) 555-0142',
        email: 'hello@example.com',
        taxNumber: '12-3456789',
        footer: '',
        ...business,
      },
      customer: customer && {
        name: 'Harbour Café',
        address: '4 Quay Road\nSpringfield, IL 62702',
        phone: '',
        email: 'orders@example.org',
        ...customer,
      },
    },
    currency,
    issued: false,
  };
}

export const VOIDED = { status: 'void', voidedAt: SOLD_AT };

/** Every field at its longest, filled with `text` over and over. */
export function crowdedInvoice(text: string): Invoice {
  const fill = (length: number) => text.repeat(length).slice(0, length).toWellFormed();
  const oneLine = (length: number) => fill(length).replaceAll('\n', ' ');
  const contact = {
    name: oneLine(80),
    address: fill(300),
    phone: oneLine(40),
    email: oneLine(254),
  };
  return sampleInvoice({
    lines: [
      ...someLines(20, { itemName: oneLine(80), unit: oneLine(12) }),
      ...someLines(1, { quantity: 999_999_999, unit: oneLine(12), unitPrice: 1 }),
      ...someLines(1, { quantity: 9000, unitPrice: 9_999_999_999 }),
    ],
    sale: { ...VOIDED, number: oneLine(40), note: fill(500), discount: 100, taxRate: 99_751 },
    business: { ...contact, taxNumber: oneLine(40), footer: fill(1000) },
    customer: contact,
    currency: 'CHF',
  });
}

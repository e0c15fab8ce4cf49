import type { PaymentMethod } from '../database/tables';
import type { SaleDetail } from '../sale/findSales';
import type { SaleStatus } from '../sale/status';
import { byRate } from '../sale/totals';
import { dayOf } from '../value/day';
import { sum } from '../value/exact';
import type { Format } from '../value/format';
import type { Contact, Invoice } from './invoice';
import { markup, type Markup } from '../value/markup';
import { countLines } from '../print/measure';
import type { Block } from '../print/paginate';
import { SIZE } from './style';

export const STATUS_WORDS: Record<SaleStatus, string> = {
  paid: 'Paid',
  partPaid: 'Part paid',
  unpaid: 'Unpaid',
  void: 'Void',
};

const PAID_WITH: Partial<Record<PaymentMethod, string>> = {
  cash: 'Paid in cash',
  card: 'Paid by card',
  transfer: 'Paid by transfer',
};

const ADDRESS_LINES = 8;

const paragraphsOf = (text: string) => text.split(/\r\n?|\n/).map(line => line.trim());

/** An address of very many lines runs on after the last, so that it stays within one page. */
function contactLines({ address, phone, email }: Contact): string[] {
  const lines = paragraphsOf(address).filter(Boolean);
  const last = lines.splice(ADDRESS_LINES - 1).join(', ');
  return [...lines, last, phone, email].filter(Boolean);
}

function heightOf(paragraphs: string[], column: number): number {
  return sum(paragraphs.map(text => countLines(text, SIZE.text, column))) * SIZE.line;
}

const mainColumn = (width: number) => width - SIZE.side - SIZE.gap;
const muted = (text: string) => markup`<p class="muted" dir="auto">${text}</p>`;
const entry = (label: string, value: Markup | string) =>
  markup`<div><dt>${label}</dt><dd>${value}</dd></div>`;

export function letterhead({ sale, parties: { business } }: Invoice, width: number): Block {
  const column = mainColumn(width);
  const details = contactLines(business);
  if (business.taxNumber) {
    details.push(`Tax number: ${business.taxNumber}`);
  }
  const left =
    countLines(business.name, SIZE.title, column) * SIZE.titleLine + heightOf(details, column);
  const right = SIZE.titleLine + heightOf([sale.number], SIZE.side);
  return {
    content: markup`<div class="split letterhead">
<div class="main"><h1 dir="auto">${business.name}</h1>${details.map(muted)}</div>
<div class="side"><h2>Invoice</h2><p dir="auto"><b>${sale.number}</b></p></div></div>`,
    height: Math.max(left, right) + SIZE.underTitle + 2 * SIZE.gap,
  };
}

function statusEntry(sale: SaleDetail, format: Format): Markup {
  if (sale.voidedAt !== null) {
    return entry('Voided on', format.day(dayOf(sale.voidedAt)));
  }
  if (sale.paidOn === null) {
    return entry('Amount due', markup`<b>${format.money(sale.owed)}</b>`);
  }
  const { method = sale.paymentMethod } =
    sale.payments.filter(payment => !payment.cancelledAt).at(-1) ?? {};
  return entry(PAID_WITH[method] ?? 'Paid on', format.day(sale.paidOn));
}

export function customerAndFacts(
  { sale, parties: { customer } }: Invoice,
  format: Format,
  width: number,
): Block {
  const facts = [
    entry('Date', format.day(sale.day)),
    entry('Status', markup`<b class="${sale.status}">${STATUS_WORDS[sale.status]}</b>`),
    statusEntry(sale, format),
  ];
  const details = customer ? contactLines(customer) : [];
  const billTo =
    customer &&
    markup`<h3>Bill to</h3><p dir="auto"><b>${customer.name}</b></p>${details.map(muted)}`;
  const left = SIZE.line + heightOf([customer?.name ?? '', ...details], mainColumn(width));
  return {
    content: markup`<div class="split"><div class="main">${billTo}</div>
<dl class="side facts">${facts}</dl></div>`,
    height: Math.max(left, facts.length * SIZE.entry) + SIZE.gap,
  };
}

export function totals(sale: SaleDetail, format: Format): Block {
  const amount = (label: string, value: number) => entry(label, format.money(value));
  const rates = byRate(sale.lines);
  const taxes = (label: string) =>
    rates.map(({ rate, tax }) => amount(`${label} (${format.rate(rate)})`, tax));
  const above = [amount('Subtotal', sale.subtotal)];
  const below = [];
  if (sale.discount > 0) {
    above.push(amount('Discount', -sale.discount));
  }
  if (sale.pricesIncludeTax && rates.some(({ rate }) => rate > 0)) {
    below.push(...taxes('Includes tax'), amount('Total without tax', sale.total - sale.tax));
  } else {
    above.push(...taxes('Tax'));
  }
  return {
    content: markup`<dl class="totals">${above}
<div class="total"><dt>Total</dt><dd>${format.money(sale.total)}</dd></div>${below}</dl>`,
    height: (above.length + below.length) * SIZE.entry + SIZE.total,
  };
}

/** Free text under a heading, or under a rule. It can go on to the next page between paragraphs. */
export function passage(text: string, heading: string | null, width: number): Block[] {
  if (text === '') {
    return [];
  }
  return [
    {
      content: markup`<div class="passage">${heading ? markup`<h3>${heading}</h3>` : markup`<hr>`}</div>`,
      height: SIZE.gap + SIZE.line,
      keepWithNext: true,
    },
    ...paragraphsOf(text).map(paragraph => ({
      content: markup`<p class="paragraph" dir="auto">${paragraph}</p>`,
      height: heightOf([paragraph], width),
    })),
  ];
}

import type { Printable } from '../device/pdfTypes';
import type { Fact } from '../print/document';
import { printable } from '../print/printable';
import { countDays, dayOf } from '../value/day';
import { createFormat, type Format, type Locale } from '../value/format';
import { goodsTable, totalsFacts } from './goods';
import type { Invoice } from './invoice';
import { isAllReturned, isPaidAtOnce, settlementFacts, settlementWords } from './settlements';

export function titleOf({ sale }: Invoice): string {
  return sale.kind === 'return' ? 'Credit note' : 'Invoice';
}

/** A credit note has none, unless it is void. */
function statusOf({ sale, today }: Invoice): Fact | null {
  const status = (value: string, style: Fact['style']) => ({ label: 'Status', value, style });
  if (sale.status === 'void') {
    return status('Void', 'bad');
  }
  if (sale.kind === 'return') {
    return null;
  }
  if (sale.status === 'paid') {
    return isAllReturned(sale) ? status('Returned', 'strong') : status('Paid', 'good');
  }
  if (sale.dueDay !== null && sale.dueDay < today) {
    return status('Overdue', 'bad');
  }
  return status(sale.status === 'unpaid' ? 'Unpaid' : 'Part paid', 'strong');
}

function termsFacts({ sale: { day, dueDay } }: Invoice, format: Format): Fact[] {
  if (dueDay === null) {
    return [];
  }
  const days = countDays({ from: day, to: dueDay }) - 1;
  return [
    { label: 'Terms', value: days > 0 ? format.count(days, 'day') : 'Due on receipt' },
    { label: 'Due date', value: format.day(dueDay) },
  ];
}

function factsOf(invoice: Invoice, format: Format): Fact[] {
  const { sale, original, settlements, parties } = invoice;
  const on = (label: string, day: string) => ({ label, value: format.day(day) });
  const status = statusOf(invoice);
  const facts: Fact[] = [on('Date', sale.day)];
  if (parties.correctedOn) {
    facts.push(on('Corrected on', parties.correctedOn));
  }
  if (original) {
    facts.push(
      { label: 'For invoice', value: original.number, style: 'strong' },
      on('Invoice date', original.day),
    );
  }
  if (sale.owed > 0) {
    facts.push(...termsFacts(invoice, format));
  }
  if (status) {
    facts.push(status);
  }
  if (sale.voidedAt !== null) {
    facts.push(on('Voided on', dayOf(sale.voidedAt)));
  } else if (sale.owed > 0) {
    facts.push({ label: 'Amount due', value: format.money(sale.owed), style: 'strong' });
  } else if (isPaidAtOnce(sale, settlements)) {
    const [paid] = settlements;
    facts.push(on(paid.method === 'other' ? 'Paid on' : settlementWords(paid), paid.day));
  }
  return facts;
}

export function invoiceDocument(invoice: Invoice, locale: Locale): Printable {
  const { sale, parties, sender, settlements } = invoice;
  const format = createFormat(locale, invoice.currency);
  const { paymentLink, footer } = parties.business;
  const isReturn = sale.kind === 'return';
  const steps = isPaidAtOnce(sale, settlements) ? [] : settlementFacts(sale, settlements, format);
  // Of two totals, the balance is the one that must catch the eye.
  const totals = totalsFacts(sale, parties, format).map((fact): Fact =>
    fact.style && steps.at(-1)?.style ? { ...fact, style: 'strong' } : fact,
  );
  const status = [statusOf(invoice)?.value, parties.correctedOn && 'Corrected'];
  return printable(
    {
      title: titleOf(invoice),
      reference: sale.number,
      date: format.day(sale.day),
      status: status.filter(Boolean).join(' · '),
      stamp: sale.status === 'void' ? 'VOID' : undefined,
      sender,
      recipient: parties.customer && {
        heading: isReturn ? 'Credit to' : 'Bill to',
        party: parties.customer,
      },
      facts: factsOf(invoice, format),
      parts: [
        goodsTable(sale, sender.taxName, format),
        { kind: 'totals', facts: [...totals, ...steps], link: sale.owed > 0 ? paymentLink : '' },
        { kind: 'text', heading: 'Note', text: sale.note },
        // The footer says how to pay, which a credit note does not ask for.
        { kind: 'text', text: isReturn ? '' : footer },
      ],
    },
    locale,
  );
}

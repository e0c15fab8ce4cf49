import { read, today, write, type Books } from '../books';
import { readSettings } from '../business/settings';
import type { Db } from '../database/tables';
import type { Sender } from '../print/document';
import { Refusal } from '../refusal';
import { readSale, type SaleDetail } from '../sale/findSales';
import type { Day } from '../value/day';
import { currentParties, frozenParties, senderOf, type Parties } from './parties';
import { readSettlements, type Settlement } from './settlements';

/** A sale's invoice, or a return's credit note. */
export interface Invoice {
  sale: SaleDetail;
  parties: Parties;
  sender: Sender;
  settlements: Settlement[];
  /** The invoice that a credit note is against. */
  original: { number: string; day: Day } | null;
  currency: string;
  today: Day;
  /** Whether it has had a PDF, and so has frozen its parties. */
  issued: boolean;
  /** What a reissue would print, if that differs from what it has frozen. */
  corrected: Parties | null;
}

const detailsOf = ({ business, customer }: Parties) => JSON.stringify([business, customer]);

async function readInvoice(db: Db, saleId: number, day: Day): Promise<Invoice | null> {
  const sale = await readSale(db, saleId);
  if (!sale) {
    return null;
  }
  const settings = await readSettings(db);
  const original =
    sale.returnOf === null
      ? undefined
      : await db
          .selectFrom('sale')
          .select(['number', 'day', 'invoiceParties'])
          .where('id', '=', sale.returnOf)
          .executeTakeFirst();
  const frozen = frozenParties(sale.invoiceParties);
  const current = await currentParties(db, settings, sale.customerId);
  // A customer who has been deleted lives on in the invoice that was issued to them.
  if (sale.customerId !== null) {
    current.customer ??= (frozen ?? frozenParties(original?.invoiceParties))?.customer ?? null;
  }
  const parties = frozen ?? current;
  return {
    sale,
    parties,
    sender: await senderOf(db, parties),
    settlements: await readSettlements(db, sale),
    original: original ? { number: original.number, day: original.day } : null,
    currency: settings.currency,
    today: day,
    issued: frozen !== null,
    corrected: detailsOf(parties) === detailsOf(current) ? null : current,
  };
}

/** A sale or a return as it prints. Its status and its payments are always the current ones. */
export function getInvoice(books: Books, saleId: number): Promise<Invoice | null> {
  return read(books, db => readInvoice(db, saleId, today(books)));
}

export async function requireInvoice(books: Books, saleId: number): Promise<Invoice> {
  const invoice = await getInvoice(books, saleId);
  if (!invoice) {
    throw new Refusal('There is no such sale');
  }
  return invoice;
}

/** Gives an issued invoice today's details, under the same number. It is free, and changes no figure. */
export function reissueInvoice(books: Books, saleId: number): Promise<void> {
  return write(books, async tx => {
    const correctedOn = today(books);
    const invoice = await readInvoice(tx, saleId, correctedOn);
    if (!invoice?.issued) {
      throw new Refusal('Only an invoice that has been shared can be reissued');
    }
    if (invoice.corrected) {
      await tx
        .updateTable('sale')
        .set({ invoiceParties: JSON.stringify({ ...invoice.corrected, correctedOn }) })
        .where('id', '=', saleId)
        .execute();
    }
  });
}

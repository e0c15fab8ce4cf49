import { write, type Books } from '../books';
import type { Job } from '../job';
import { sharePdf } from '../print/sharePdf';
import { requirePlan } from '../pro/limits';
import { requireInvoice, type Invoice } from './invoice';
import { invoiceDocument } from './template';

/** Freezes the parties as they were printed, and counts an invoice. Only the first PDF does. */
function issue(books: Books, { sale, parties }: Invoice): Promise<void> {
  return write(books, async tx => {
    const { invoiceParties } = await tx
      .selectFrom('sale')
      .select('invoiceParties')
      .where('id', '=', sale.id)
      .executeTakeFirstOrThrow();
    if (invoiceParties !== null) {
      return;
    }
    const countedAt = sale.kind === 'sale' ? books.now() : null;
    if (countedAt !== null) {
      await requirePlan(tx, countedAt, { limit: 'invoices' });
    }
    await tx
      .updateTable('sale')
      .set({ invoiceParties: JSON.stringify(parties), invoiceGeneratedAt: countedAt })
      .where('id', '=', sale.id)
      .execute();
  });
}

/**
 * Shares a sale's invoice, or a return's credit note, which is free. An invoice counts once its PDF
 * is made, since no device says whether it was then sent.
 */
export async function shareInvoice(books: Books, saleId: number, job: Job = {}): Promise<void> {
  const invoice = await requireInvoice(books, saleId);
  if (!invoice.issued && invoice.sale.kind === 'sale') {
    await requirePlan(books.db, books.now(), { limit: 'invoices' });
  }
  const page = invoiceDocument(invoice, books.device.locale);
  await sharePdf(books.device, page, job, invoice.issued ? undefined : () => issue(books, invoice));
}

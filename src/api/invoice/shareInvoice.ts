import { write, type Books } from '../books';
import { requirePlan } from '../pro/limits';
import { Refusal } from '../refusal';
import { advance, type Job } from '../job';
import { getInvoice, type Invoice } from './invoice';
import { invoiceDocument } from './template';

const failWith = (message: string) => (): never => {
  throw new Refusal(message);
};

/** Freezes the parties as they were printed, and counts the PDF. Only a sale's first one does. */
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
    const now = books.now();
    await requirePlan(tx, now, { limit: 'invoices' });
    await tx
      .updateTable('sale')
      .set({ invoiceParties: JSON.stringify(parties), invoiceGeneratedAt: now })
      .where('id', '=', sale.id)
      .execute();
  });
}

/**
 * Makes a sale's PDF and offers it for sharing. It counts once it is made, since no device says
 * whether it was then sent. If the job is cancelled before that, nothing is counted or shared.
 */
export async function shareInvoice(books: Books, saleId: number, job: Job = {}): Promise<void> {
  const invoice = await getInvoice(books, saleId);
  if (!invoice) {
    throw new Refusal('There is no such sale');
  }
  if (!invoice.issued) {
    await requirePlan(books.db, books.now(), { limit: 'invoices' });
  }
  const pdf = await books.device.pdf
    .make(invoiceDocument(invoice, books.device.locale))
    .catch(failWith("Couldn't make the PDF. Check that this device has free space."));
  try {
    advance(job, 1);
    if (!invoice.issued) {
      await issue(books, invoice);
    }
  } catch (error) {
    await pdf.discard();
    throw error;
  }
  await pdf.share().catch(failWith("Couldn't share the PDF."));
}

import { z } from 'zod';
import type { Books } from '../books';
import { customerLabel } from '../customer/label';
import type { Db } from '../database/tables';
import { readSale, type SaleDetail } from '../sale/findSales';
import { readSettings, type Settings } from '../business/settings';

const contactSchema = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
});

/** The shape of `sale.invoiceParties`. Parsing drops every other field, such as private notes. */
const partiesSchema = z.object({
  business: contactSchema.extend({ taxNumber: z.string(), footer: z.string() }),
  customer: contactSchema.nullable(),
});

export type Contact = z.output<typeof contactSchema>;
export type Parties = z.output<typeof partiesSchema>;

export interface Invoice {
  sale: SaleDetail;
  parties: Parties;
  currency: string;
  /** Whether it has had a PDF, and so has frozen its parties. */
  issued: boolean;
}

async function currentParties(db: Db, settings: Settings, { customerId }: SaleDetail) {
  const customer = await db
    .selectFrom('customer')
    .selectAll()
    .where('id', '=', customerId)
    .executeTakeFirst();
  return {
    business: { ...settings, footer: settings.invoiceFooter },
    customer: customer ? { ...customer, name: customerLabel(customer.name) } : null,
  };
}

/** A sale as its invoice shows it. The status is always the current one. */
export async function getInvoice({ db }: Books, saleId: number): Promise<Invoice | null> {
  const sale = await readSale(db, saleId);
  if (!sale) {
    return null;
  }
  const settings = await readSettings(db);
  const frozen = sale.invoiceParties;
  return {
    sale,
    parties: partiesSchema.parse(
      frozen === null ? await currentParties(db, settings, sale) : JSON.parse(frozen),
    ),
    currency: settings.currency,
    issued: frozen !== null,
  };
}

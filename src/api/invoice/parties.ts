import { z } from 'zod';
import { readLogo } from '../business/sender';
import type { Settings } from '../business/settings';
import { findCustomer } from '../customer/findCustomers';
import type { Db } from '../database/tables';
import type { Sender } from '../print/document';

const blank = z.string().default('');

const partySchema = z.object({
  name: z.string(),
  address: z.string(),
  phone: z.string(),
  email: z.string(),
  taxNumber: blank,
});

/**
 * The shape of `sale.invoiceParties`. Parsing drops every other field, such as private notes.
 * The defaults keep what came later off the invoices that 1.0.0 issued.
 */
const partiesSchema = z.object({
  business: partySchema.extend({
    footer: z.string(),
    taxName: blank,
    paymentLink: blank,
    logoId: z.number().nullable().default(null),
  }),
  customer: partySchema.nullable(),
  /** 1.0.0 gave an invoice one line of tax, even at 0%, and no net beside it. A reprint still does. */
  oneTaxLine: z.boolean().default(true),
  /** The day that it was last reissued. */
  correctedOn: z.string().nullable().default(null),
});

export type Parties = z.output<typeof partiesSchema>;

export function frozenParties(json: string | null | undefined): Parties | null {
  return json ? partiesSchema.parse(JSON.parse(json)) : null;
}

/** The business and the customer as they are today. A deleted customer is none. */
export async function currentParties(
  db: Db,
  settings: Settings,
  customerId: number | null,
): Promise<Parties> {
  return partiesSchema.parse({
    business: { ...settings, footer: settings.invoiceFooter },
    customer: (customerId !== null && (await findCustomer(db, customerId))) || null,
    oneTaxLine: false,
  });
}

export async function senderOf(db: Db, { business }: Parties): Promise<Sender> {
  return { ...business, logo: await readLogo(db, business.logoId) };
}

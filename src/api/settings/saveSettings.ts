import { z } from 'zod';
import { write, type Books } from '../books';
import { flag, type Db } from '../database/tables';
import { check, Refusal } from '../refusal';
import { firstFreeInvoiceNo, invoiceNumber, MAX_INVOICE_NO } from '../business/invoiceNumber';
import { emailRule, numberRule, textRule } from '../value/rules';
import { keepFaceValues } from './currency';
import { businessSchema, readSettings, type Settings } from '../business/settings';

export const settingsSchema = businessSchema.extend({
  address: textRule(300),
  phone: textRule(40),
  email: emailRule,
  taxNumber: textRule(40),
  pricesIncludeTax: z.boolean(),
  invoicePrefix: textRule(20).regex(/^\P{Cc}*$/u, 'Use letters, digits and punctuation only'),
  nextInvoiceNo: numberRule(MAX_INVOICE_NO, 'Use at most 9 digits', {
    required: 'Enter a number',
    sign: 'positive',
  }),
  invoiceFooter: textRule(1000),
  lowStockNotify: z.boolean(),
});

export type SettingsInput = z.input<typeof settingsSchema>;
export type SettingsFields = z.output<typeof settingsSchema>;

export function settingsFields(settings: Settings): SettingsFields {
  const { name, address, phone, email, taxNumber, currency, taxRate } = settings;
  const { invoicePrefix, nextInvoiceNo, invoiceFooter } = settings;
  return {
    name,
    address,
    phone,
    email,
    taxNumber,
    currency,
    taxRate,
    pricesIncludeTax: settings.pricesIncludeTax === 1,
    invoicePrefix,
    nextInvoiceNo,
    invoiceFooter,
    lowStockNotify: settings.lowStockNotify === 1,
  };
}

async function checkNumbering(tx: Db, next: SettingsFields, field: string): Promise<void> {
  const free = await firstFreeInvoiceNo(tx, next.invoicePrefix);
  if (next.nextInvoiceNo < free) {
    const used = invoiceNumber(next.invoicePrefix, free - 1);
    throw new Refusal(`${used} is already used. Start at ${free} or change the prefix`, field);
  }
}

/** Writes only the given fields, so a form that was open during a sale leaves the counter alone. */
export async function updateSettings(books: Books, input: Partial<SettingsInput>): Promise<void> {
  const changes = check(settingsSchema.partial(), input);
  await write(books, async tx => {
    const stored = await readSettings(tx);
    const next = { ...settingsFields(stored), ...changes };
    if (next.nextInvoiceNo !== stored.nextInvoiceNo) {
      await checkNumbering(tx, next, 'nextInvoiceNo');
    } else if (next.invoicePrefix !== stored.invoicePrefix) {
      await checkNumbering(tx, next, 'invoicePrefix');
    }
    if (next.currency !== stored.currency) {
      await keepFaceValues({ ...books, db: tx }, stored.currency, next.currency);
    }
    await tx
      .updateTable('settings')
      .set({
        ...next,
        pricesIncludeTax: flag(next.pricesIncludeTax),
        lowStockNotify: flag(next.lowStockNotify),
      })
      .execute();
  });
}

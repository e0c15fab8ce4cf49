import { sql } from 'kysely';
import type { Db } from '../database/tables';

/** The largest next number that can be typed. */
export const MAX_INVOICE_NO = 999_999_999;

const PADDED = 4;
// Selling can carry the counter one digit past what can be typed.
const LONGEST = String(MAX_INVOICE_NO).length + 1;

export function invoiceNumber(prefix: string, counter: number): string {
  return prefix + String(counter).padStart(PADDED, '0');
}

/**
 * The lowest counter from which `prefix` can never repeat an issued number, whichever prefix that
 * was issued under: `INV-1` and 1 make the same number as `INV-` and 10001.
 */
export async function firstFreeInvoiceNo(db: Db, prefix: string): Promise<number> {
  // Numbers sort as their counters do only among those of one length, so each length is one seek.
  for (let digits = LONGEST; digits >= PADDED; digits--) {
    const lowest = digits === PADDED ? 1 : 10 ** (digits - 1);
    const issued = await db
      .selectFrom('sale')
      .select('number')
      .where(sql<boolean>`rtrim(number, '0123456789') = rtrim(${prefix}, '0123456789')`)
      .where(sql<boolean>`length(number) = length(${prefix}) + ${digits}`)
      .where('number', '>=', invoiceNumber(prefix, lowest))
      .where('number', '<=', invoiceNumber(prefix, 10 ** digits - 1))
      .orderBy('number', 'desc')
      .limit(1)
      .executeTakeFirst();
    if (issued) {
      return Number(issued.number.slice(-digits)) + 1;
    }
  }
  return 1;
}

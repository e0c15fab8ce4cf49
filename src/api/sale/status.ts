import { sql } from 'kysely';
import type { Day } from '../value/day';
import type { Money } from '../value/units';

/** Nothing is left to pay on a return, so it is paid or void. */
export type SaleStatus = 'paid' | 'partPaid' | 'unpaid' | 'void';

/** What follows from the money ledger, for a query on `sale`. */
export const STANDING = [
  sql<SaleStatus>`iif(voidedAt is null, coalesce((select iif(owed < billed, 'partPaid', 'unpaid')
    from debt where saleId = sale.id and owed > 0), 'paid'), 'void')`.as('status'),
  sql<Money>`coalesce((select owed from debt where saleId = sale.id), 0)`.as('owed'),
] as const;

/**
 * The day that a sale's own payments finished paying it, or had when it was voided. Null while
 * something is due on it, which money on account may since have settled.
 */
export const PAID_ON = sql<Day | null>`iif(exists (select 1 from debt where saleId = sale.id), null,
  coalesce((select max(day) from payment where saleId = sale.id and cancelledAt is voidedAt),
    iif(total = 0, sale.day, null)))`.as('paidOn');

import { sql } from 'kysely';
import type { Books } from '../books';
import { during, total } from '../database/fragments';
import type { Tables } from '../database/tables';
import type { DayRange } from '../value/day';
import { sum } from '../value/exact';
import type { Money } from '../value/units';

export interface TaxFigures {
  /** Lowest rate first. */
  rates: Omit<Tables['taxDay'], 'day'>[];
  /** At all rates, after returns. Unpaid sales are in it. */
  charged: Money;
  paidOnExpenses: Money;
  paidOnDeliveries: Money;
  /** Reclaimed on both. */
  taxPaid: Money;
  /** Charged less paid. Negative is tax to claim back. */
  difference: Money;
}

export async function readTax({ db }: Pick<Books, 'db'>, range: DayRange): Promise<TaxFigures> {
  const rates = await db
    .selectFrom('taxDay')
    .select(['rate', total('net'), total('tax'), total('returnedNet'), total('returnedTax')])
    .where(during(range))
    .groupBy('rate')
    .orderBy('rate')
    .execute();
  const { rows } = await sql<Pick<TaxFigures, 'paidOnExpenses' | 'paidOnDeliveries'>>`select
      (select coalesce(sum(tax), 0) from expense
        where ${during(range)} and tax > 0) as paidOnExpenses,
      (select coalesce(sum(tax), 0) from stockDocument
        where ${during(range)} and tax > 0 and reversedAt is null) as paidOnDeliveries`.execute(db);
  const [paid] = rows;
  const charged = sum(rates.map(row => row.tax));
  const taxPaid = paid.paidOnExpenses + paid.paidOnDeliveries;
  return {
    rates: rates.filter(row => row.net || row.tax || row.returnedNet),
    charged,
    ...paid,
    taxPaid,
    difference: charged - taxPaid,
  };
}

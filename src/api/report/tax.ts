import { sql } from 'kysely';
import type { Books } from '../books';
import { during, total } from '../database/fragments';
import type { Tables } from '../database/tables';
import type { DayRange } from '../value/day';
import type { Money } from '../value/units';

export interface TaxFigures {
  /** Lowest rate first. */
  rates: Omit<Tables['taxDay'], 'day'>[];
  /** Reclaimed on expenses and deliveries. */
  taxPaid: Money;
}

export async function readTax({ db }: Pick<Books, 'db'>, range: DayRange): Promise<TaxFigures> {
  const rates = await db
    .selectFrom('taxDay')
    .select(['rate', total('net'), total('tax'), total('returnedNet'), total('returnedTax')])
    .where(during(range))
    .groupBy('rate')
    .orderBy('rate')
    .execute();
  const { rows } = await sql<{ taxPaid: Money }>`select
      (select coalesce(sum(tax), 0) from expense where ${during(range)} and tax > 0) +
      (select coalesce(sum(tax), 0) from stockDocument
        where ${during(range)} and tax > 0 and reversedAt is null) as taxPaid`.execute(db);
  return { rates: rates.filter(row => row.net || row.tax || row.returnedNet), ...rows[0] };
}

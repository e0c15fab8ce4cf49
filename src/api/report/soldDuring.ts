import { sql, type RawBuilder } from 'kysely';
import { latestDay, monthBefore } from '../database/derived/lineTotals';
import type { Tables } from '../database/tables';
import { inOrder, type DayRange } from '../value/day';

export type ItemTotals = Omit<Tables['itemDay'], 'day'>;

const difference = (name: string) =>
  sql.raw(`last.${name} + lastBase.${name} - coalesce(prior.${name} + priorBase.${name}, 0)`);

/** A subquery with a row for each item and unit sold in the range: its last total less the one before. */
export function soldDuring(range: DayRange): RawBuilder<ItemTotals> {
  const { from, to } = inOrder(range);
  const figures = ['lines', 'quantity', 'revenue', 'cost'].map(
    name => sql`${difference(name)} as ${sql.raw(name)}`,
  );
  return sql`(select sold.itemId, sold.unit, ${sql.join(figures)}
    from itemSold as sold
    cross join ${latestDay('last', sql`day between ${from} and ${to}`)}
    cross join ${monthBefore('lastBase', 'last')}
    left join ${latestDay('prior', sql`day < ${from}`)}
    left join ${monthBefore('priorBase', 'prior')}
    where ${difference('lines')} > 0)`;
}

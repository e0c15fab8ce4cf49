import { sql, type RawBuilder } from 'kysely';
import { latestDay, monthBefore } from '../database/derived/lineTotals';
import type { Tables } from '../database/tables';
import { inOrder, type DayRange } from '../value/day';

export type ItemTotals = Omit<Tables['itemDay'], 'day'>;

const difference = (name: string) =>
  sql.raw(`last.${name} + lastBase.${name} - coalesce(prior.${name} + priorBase.${name}, 0)`);

/** A subquery with a row for each item and unit sold in the range: its last total less the one before. */
export function soldDuring(
  range: DayRange,
  among: RawBuilder<unknown> = sql`itemSold`,
): RawBuilder<ItemTotals> {
  const { from, to } = inOrder(range);
  const figures = ['lines', 'quantity', 'revenue', 'cost'].map(
    name => sql`${difference(name)} as ${sql.raw(name)}`,
  );
  return sql`(select sold.itemId, sold.unit, ${sql.join(figures)}
    from ${among} as sold
    cross join ${latestDay('last', sql`day between ${from} and ${to}`)}
    cross join ${monthBefore('lastBase', 'last')}
    left join ${latestDay('prior', sql`day < ${from}`)}
    left join ${monthBefore('priorBase', 'prior')}
    where ${difference('lines')} > 0)`;
}

/** The same rows with their revenue alone, which takes a third fewer look-ups. For ranking. */
export function revenueDuring(range: DayRange): RawBuilder<unknown> {
  const { from, to } = inOrder(range);
  const latest = (name: string, days: RawBuilder<unknown>) =>
    sql`(select ${sql.raw(`last.${name} + base.${name}`)}
      from itemDay as last cross join ${monthBefore('base', 'last')}
      where last.itemId = sold.itemId and last.unit = sold.unit and ${days}
      order by last.day desc limit 1)`;
  const change = (name: string) =>
    sql`${latest(name, sql`last.day between ${from} and ${to}`)}
      - coalesce(${latest(name, sql`last.day < ${from}`)}, 0)`;
  // The offset stops SQLite from merging the two, and so working out each revenue again per use.
  return sql`(select * from (select itemId, unit, ${change('revenue')} as revenue
      from itemSold as sold limit -1 offset 0) as sold
    where iif(revenue = 0, ${change('lines')} > 0, revenue is not null))`;
}

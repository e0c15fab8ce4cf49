import { sql, type RawBuilder } from 'kysely';
import { precompiled } from '../database/precompiled';
import type { Db, Flag, Tables } from '../database/tables';
import { inOrder, type Day, type DayRange } from '../value/day';

const SUMS = sql`count(*) as lines, sum(quantity) as quantity, sum(revenue) as revenue,
  sum(lineCost) as cost`;

const MEASURES = ['lines', 'quantity', 'revenue', 'cost'].map(name => sql.raw(name));

// The plus keeps SQLite on the sale's own lines, rather than the index of every item's.
const linesOf = (saleId: number) =>
  sql`(select itemId, ${SUMS} from saleLine where saleId = ${saleId} group by +itemId)`;

const changeTheDay = precompiled((db, saleId: number, day: Day, sign: number) =>
  sql`replace into itemTotal
    select sold.itemId, ${day},
      ${sql.join(MEASURES.map(name => sql`coalesce(last.${name}, 0) + ${sign} * sold.${name}`))}
    from ${linesOf(saleId)} as sold left join itemTotal as last on last.itemId = sold.itemId
      and last.day = (select max(day) from itemTotal where itemId = sold.itemId and day <= ${day})`.compile(
    db,
  ),
);

const findLaterDay = precompiled((db, day: Day) =>
  db.selectFrom('dayTotal').select('day').where('day', '>', day).limit(1).compile(),
);

/** Adds a sale's lines to the running totals of its day and every later one; -1 takes them out. */
export async function addToItemTotals(
  tx: Db,
  { id, day }: { id: number; day: Day },
  sign: 1 | -1,
): Promise<void> {
  await changeTheDay(tx, id, day, sign);
  if ((await findLaterDay(tx, day)).length > 0) {
    await sql`update itemTotal as running
      set ${sql.join(MEASURES.map(name => sql`${name} = running.${name} + ${sign} * sold.${name}`))}
      from ${linesOf(id)} as sold
      where running.itemId = sold.itemId and running.day > ${day}`.execute(tx);
  }
}

/** Works the running totals out afresh, after sales were written in bulk. */
export async function rebuildItemTotals(tx: Db): Promise<void> {
  await tx.deleteFrom('itemTotal').execute();
  await sql`insert into itemTotal
    select itemId, day, sum(lines) over run, sum(quantity) over run, sum(revenue) over run,
      sum(cost) over run
    from (select itemId, day, ${SUMS} from sale join saleLine on saleId = sale.id
      where status <> 'void' group by itemId, day)
    window run as (partition by itemId order by day)`.execute(tx);
}

export type ItemSales = Omit<Tables['itemTotal'], 'day'> & { archived: Flag };

/** A subquery with one row for each item sold in the range: its last total less the one before. */
export function soldDuring(range: DayRange): RawBuilder<ItemSales> {
  const { from, to } = inOrder(range);
  return sql`(select item.id as itemId, item.archived,
      last.lines - coalesce(prior.lines, 0) as lines,
      last.quantity - coalesce(prior.quantity, 0) as quantity,
      last.revenue - coalesce(prior.revenue, 0) as revenue,
      last.cost - coalesce(prior.cost, 0) as cost
    from item
    cross join itemTotal as last on last.itemId = item.id and last.day =
      (select max(day) from itemTotal where itemId = item.id and day between ${from} and ${to})
    left join itemTotal as prior on prior.itemId = item.id and prior.day =
      (select max(day) from itemTotal where itemId = item.id and day < ${from})
    where last.lines > coalesce(prior.lines, 0))`;
}

/** As `soldDuring`, with only what ranking needs, in half the look-ups. */
export function revenueDuring(range: DayRange): RawBuilder<Pick<ItemSales, 'itemId' | 'revenue'>> {
  const { from, to } = inOrder(range);
  const latest = (figure: RawBuilder<unknown>, days: RawBuilder<unknown>) =>
    sql`(select ${figure} from itemTotal where itemId = item.id and ${days} order by day desc limit 1)`;
  const prior = latest(sql`revenue`, sql`day < ${from}`);
  const earned = latest(sql`revenue - coalesce(${prior}, 0)`, sql`day between ${from} and ${to}`);
  // The offset stops SQLite from copying the look-ups into each place that names `revenue`.
  // Revenue of 0 is an item given away, or one whose sales are all void and so was not sold.
  return sql`(select itemId, revenue
    from (select id as itemId, ${earned} as revenue from item limit -1 offset 0) as earned
    where revenue > 0 or (revenue = 0 and exists
      (select 1 from ${soldDuring(range)} as sold where sold.itemId = earned.itemId)))`;
}

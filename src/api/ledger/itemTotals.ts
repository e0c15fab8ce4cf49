import { sql, type RawBuilder } from 'kysely';
import { precompiled } from '../database/precompiled';
import type { Db, Flag, Tables } from '../database/tables';
import { inOrder, type Day, type DayRange } from '../value/day';

const MEASURES = ['lines', 'quantity', 'revenue', 'cost'].map(name => sql.raw(name));

// The plus keeps SQLite on the sales' own lines, rather than the index of every item's.
const linesOf = (saleIds: number | RawBuilder<unknown>) =>
  sql`(select itemId, count(*) as lines, sum(quantity) as quantity, sum(revenue) as revenue,
      sum(lineCost) as cost
    from saleLine where saleId in (${saleIds}) group by +itemId)`;

/** Writes each item's total for `day`: its latest one up to then, with the lines added or taken. */
const changeTheDay = (lines: RawBuilder<unknown>, day: Day, sign: number) =>
  sql`replace into itemTotal
    select sold.itemId, ${day},
      ${sql.join(MEASURES.map(name => sql`coalesce(last.${name}, 0) + ${sign} * sold.${name}`))}
    from ${lines} as sold left join itemTotal as last on last.itemId = sold.itemId
      and last.day = (select max(day) from itemTotal where itemId = sold.itemId and day <= ${day})`;

const changeSalesDay = precompiled((db, saleId: number, day: Day, sign: number) =>
  changeTheDay(linesOf(saleId), day, sign).compile(db),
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
  await changeSalesDay(tx, id, day, sign);
  if ((await findLaterDay(tx, day)).length > 0) {
    await sql`update itemTotal as running
      set ${sql.join(MEASURES.map(name => sql`${name} = running.${name} + ${sign} * sold.${name}`))}
      from ${linesOf(id)} as sold
      where running.itemId = sold.itemId and running.day > ${day}`.execute(tx);
  }
}

/** Works the running totals out afresh after sales were written in bulk, one day in memory at a time. */
export async function rebuildItemTotals(tx: Db): Promise<void> {
  await tx.deleteFrom('itemTotal').execute();
  for (const { day } of await tx.selectFrom('dayTotal').select('day').orderBy('day').execute()) {
    const sales = sql`select id from sale where day = ${day} and status <> 'void'`;
    await changeTheDay(linesOf(sales), day, 1).execute(tx);
  }
}

export type ItemTotals = Omit<Tables['itemTotal'], 'day'> & { archived: Flag };

/** A subquery with one row for each item sold in the range: its last total less the one before. */
export function soldDuring(range: DayRange): RawBuilder<ItemTotals> {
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
export function revenueDuring(range: DayRange): RawBuilder<Pick<ItemTotals, 'itemId' | 'revenue'>> {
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

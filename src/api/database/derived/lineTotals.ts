import { sql, type RawBuilder } from 'kysely';
import { advance, type Job } from '../../job';
import type { Day } from '../../value/day';
import { precompiled } from '../precompiled';
import type { Db } from '../tables';

// Totals of sale lines. An item's run within each month, and its months run from the start. So any
// range is a subtraction, and a backdated sale changes at most a month of days and one row a month.

const NAMES = ['lines', 'quantity', 'revenue', 'cost'];
const ITEMS_AT_ONCE = 50;

const running = (name: string, key: string) => `create table ${name} (
  itemId integer, unit text, ${key} text, ${NAMES.map(measure => `${measure} integer not null`).join()},
  primary key (itemId, unit, ${key})) strict, without rowid`;

export const LINE_SCHEMA = [
  'create table itemSold (itemId integer, unit text, primary key (itemId, unit)) strict, without rowid',
  running('itemMonth', 'month'),
  running('itemDay', 'day'),
  `create trigger itemMonthAdded after insert on itemMonth
    begin insert or ignore into itemSold values (new.itemId, new.unit); end`,
  `create table taxDay (day text, rate integer, net integer not null, tax integer not null,
    returnedNet integer not null, returnedTax integer not null,
    primary key (day, rate)) strict, without rowid`,
];

const each = (write: (name: RawBuilder<unknown>) => RawBuilder<unknown>) =>
  sql.join(NAMES.map(name => write(sql.raw(name))));

const SUMS = sql`coalesce(itemId, 0) as itemId, unit, count(*) as lines, sum(quantity) as quantity,
  sum(revenue) as revenue, sum(lineCost) as cost`;

const linesOf = (saleId: number) =>
  sql`(select ${SUMS} from saleLine where saleId = ${saleId} group by 1, 2) as sold`;

const sameItem = (row: string) =>
  sql.raw(`${row}.itemId = sold.itemId and ${row}.unit = sold.unit`);

/** Joins, as `name`, the latest day of the item `sold` among `days`. */
export const latestDay = (name: string, days: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`itemDay as ${sql.raw(name)} on ${sameItem(name)} and ${sql.raw(name)}.day =
    (select max(day) from itemDay where ${sameItem('itemDay')} and ${days})`;

/** Joins, as `name`, what the item had sold before the month of the row `day`. */
export const monthBefore = (name: string, day: string): RawBuilder<unknown> =>
  sql`itemMonth as ${sql.raw(name)} on ${sameItem(name)}
    and ${sql.raw(`${name}.month = substr(${day}.day, 1, 7)`)}`;

const openMonth = precompiled((db, saleId: number, month: string) =>
  sql`insert or ignore into itemMonth
    select sold.itemId, sold.unit, ${month}, ${each(name => sql`coalesce(last.${name} + base.${name}, 0)`)}
    from (select coalesce(itemId, 0) as itemId, unit from saleLine where saleId = ${saleId}) as sold
    left join ${latestDay('last', sql`day < ${month}`)}
    left join ${monthBefore('base', 'last')}`.compile(db),
);

const changeDay = precompiled((db, saleId: number, month: string, day: Day, sign: number) =>
  sql`replace into itemDay
    select sold.itemId, sold.unit, ${day},
      ${each(name => sql`coalesce(last.${name}, 0) + ${sign} * sold.${name}`)}
    from ${linesOf(saleId)}
    left join ${latestDay('last', sql`day between ${month} and ${day}`)}`.compile(db),
);

const addTax = (sales: RawBuilder<unknown>, sign: number) =>
  sql`insert into taxDay
    select day, taxRate, ${sign} * revenue, ${sign} * saleLine.tax,
      ${sign} * -revenue * (quantity < 0), ${sign} * -saleLine.tax * (quantity < 0)
    from sale cross join saleLine on saleId = id where ${sales}
    on conflict do update set net = net + excluded.net, tax = tax + excluded.tax,
      returnedNet = returnedNet + excluded.returnedNet, returnedTax = returnedTax + excluded.returnedTax`;

const changeTax = precompiled((db, saleId: number, sign: number) =>
  addTax(sql`id = ${saleId}`, sign).compile(db),
);

const findLaterDay = precompiled((db, day: Day) =>
  db.selectFrom('taxDay').select('day').where('day', '>', day).limit(1).compile(),
);

/** Adds a sale's lines to the totals by item and by rate; -1 takes them out. */
export async function countLines(
  tx: Db,
  { id, day }: { id: number; day: Day },
  sign: 1 | -1,
): Promise<void> {
  const month = day.slice(0, 7);
  await openMonth(tx, id, month);
  await changeDay(tx, id, month, day, sign);
  await changeTax(tx, id, sign);
  if ((await findLaterDay(tx, day)).length > 0) {
    const carry = (table: string, later: RawBuilder<unknown>) =>
      sql`update ${sql.raw(table)} as later
        set ${each(name => sql`${name} = later.${name} + ${sign} * sold.${name}`)}
        from ${linesOf(id)} where ${sameItem('later')} and ${later}`.execute(tx);
    await carry('itemDay', sql`day > ${day} and day <= ${`${month}-31`}`);
    await carry('itemMonth', sql`month > ${month}`);
  }
}

/** Works out afresh the totals of the items with ids from `first` to `last`. */
export async function recountItems(tx: Db, first: number, last: number): Promise<void> {
  const those = sql`itemId between ${first} and ${last}`;
  await sql`delete from itemDay where ${those}`.execute(tx);
  await sql`delete from itemMonth where ${those}`.execute(tx);
  await sql`insert into itemDay
    select itemId, unit, day, ${each(name => sql`sum(${name}) over run`)}
    from (select ${SUMS}, day from saleLine cross join sale on id = saleId
      where ${last === 0 ? sql`saleLine.itemId is null` : those} and voidedAt is null group by 1, 2, day)
    window run as (partition by itemId, unit, substr(day, 1, 7) order by day)`.execute(tx);
  // With max, SQLite takes the other columns from the same row: the month's last.
  await sql`insert into itemMonth
    select itemId, unit, substr(last, 1, 7), ${each(name => sql`sum(${name}) over run - ${name}`)}
    from (select itemId, unit, max(day) as last, ${each(name => name)} from itemDay
      where ${those} group by itemId, unit, substr(day, 1, 7))
    window run as (partition by itemId, unit order by last)`.execute(tx);
}

export async function fillLineTotals(tx: Db, job: Job): Promise<void> {
  await addTax(sql`voidedAt is null`, 1).execute(tx);
  await recountItems(tx, 0, 0);
  const { newest } = await tx
    .selectFrom('saleLine')
    .select(sql<number>`coalesce(max(itemId), 0)`.as('newest'))
    .executeTakeFirstOrThrow();
  for (let first = 1; first <= newest; first += ITEMS_AT_ONCE) {
    advance(job, first / newest);
    await recountItems(tx, first, first + ITEMS_AT_ONCE - 1);
  }
}

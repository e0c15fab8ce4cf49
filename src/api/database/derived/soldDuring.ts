import { sql, type RawBuilder } from 'kysely';
import { addDays, inOrder, type Day, type DayRange } from '../../value/day';
import type { Tables } from '../tables';
import { MEASURES, sameItem } from './lineTotals';

// What items sold in a range: the total at its end, less the total at its start. Each reads the row
// `sold` of itemSold, and looks further only at an edge that has some of the item's sales either side.

export type ItemTotals = Omit<Tables['itemDay'], 'day'>;

type Sql = RawBuilder<unknown>;
type Measure = (typeof MEASURES)[number];

/** A row that holds part of the total at an edge, if there is one. */
interface Part {
  table: 'itemMonth' | 'itemDay';
  key: 'month' | 'day';
  from: Sql;
}

/** One end of a range. */
interface Edge {
  parts: Part[];
  /** Whether the item needs its parts looked up. */
  needed: Sql;
  /** The item's total of `name` here, given the sum of the parts. */
  total: (name: Sql, parts: Sql) => Sql;
}

const monthOf = (day: string) => day.slice(0, 7);
const isFirst = (day: Day) => day.endsWith('-01');
/** Text that sorts between a day or month and the next. */
const after = (text: string) => `${text}~`;

const beforeMonth = (month: string): Part => ({
  table: 'itemMonth',
  key: 'month',
  from: sql`from itemMonth where ${sameItem('itemMonth')} and month >= ${month} order by month limit 1`,
});

const monthUpTo = (at: string): Part => ({
  table: 'itemDay',
  key: 'day',
  from: sql`from itemDay where ${sameItem('itemDay')} and day > ${monthOf(at)} and day < ${at}
    order by day desc limit 1`,
});

const sinceEver = (at: string, parts: Part[]): Edge => ({
  parts,
  needed: sql`sold.firstDay < ${at} and sold.lastDay >= ${at}`,
  total: (name, sum) =>
    sql`case when sold.lastDay < ${at} then sold.${name} when sold.firstDay >= ${at} then 0 else ${sum} end`,
});

const sinceMonthBegan = (parts: Part[]): Edge => ({
  parts,
  needed: sql`true`,
  total: (_, sum) => sql`(${sum})`,
});

/** The edges of a range, and a test that passes every item that sold in it and few others. */
function plan(range: DayRange): { start: Edge; end: Edge; maybeSold: Sql } {
  const { from, to } = inOrder(range);
  const startDays = isFirst(from) ? [] : [monthUpTo(from)];
  const endDays = [monthUpTo(after(to))];
  const endsMonth = isFirst(addDays(to, 1));
  const wholeMonths = isFirst(from) && endsMonth;
  const inside = wholeMonths
    ? sql`itemMonth as own where month between ${monthOf(from)} and ${monthOf(to)}`
    : sql`itemDay as own where day between ${from} and ${to}`;
  const maybeSold = sql`sold.lastDay >= ${from} and sold.firstDay <= ${to} and (sold.lastDay <= ${to}
    or sold.firstDay >= ${from} or exists (select 1 from ${inside} and ${sameItem('own')}))`;
  if (monthOf(from) === monthOf(to) && !wholeMonths) {
    return { start: sinceMonthBegan(startDays), end: sinceMonthBegan(endDays), maybeSold };
  }
  return {
    start: sinceEver(from, [beforeMonth(monthOf(from)), ...startDays]),
    end: sinceEver(
      after(to),
      endsMonth ? [beforeMonth(after(monthOf(to)))] : [beforeMonth(monthOf(to)), ...endDays],
    ),
    maybeSold,
  };
}

type Plan = ReturnType<typeof plan>;

/** A figure at the end less that at the start. `read` gives it from one part of the edge `side`. */
function change(
  measure: Measure,
  edges: Plan,
  read: (name: Sql, part: Part, side: string) => Sql,
): Sql {
  const name = sql.raw(measure);
  const at = (side: 'start' | 'end') => {
    const figures = edges[side].parts.map(part => sql`coalesce(${read(name, part, side)}, 0)`);
    return edges[side].total(name, figures.length > 0 ? sql.join(figures, sql` + `) : sql`0`);
  };
  return sql`${at('end')} - ${at('start')}`;
}

const lookUp = (name: Sql, part: Part) => sql`(select ${name} ${part.from})`;

/** One figure of the row `sold`. It takes half the look-ups of `soldDuring`. */
export function amountDuring(measure: Measure, range: DayRange): Sql {
  return change(measure, plan(range), lookUp);
}

/** The rows of `soldDuring` with their revenue alone, for ranking. */
export function revenueDuring(range: DayRange): Sql {
  const edges = plan(range);
  // The offset stops SQLite from merging the two, and so working out each revenue again per use.
  return sql`(select * from (select itemId, unit, ${change('revenue', edges, lookUp)} as revenue
      from itemSold as sold where ${edges.maybeSold} limit -1 offset 0) as ranked
    where revenue <> 0 or (select ${change('lines', edges, lookUp)} from itemSold as sold
      where ${sameItem('ranked')}) > 0)`;
}

/** A subquery with a row for each item and unit sold in the range, of those `among` itemSold. */
export function soldDuring(range: DayRange, among: Sql = sql`itemSold`): RawBuilder<ItemTotals> {
  const edges = plan(range);
  const joins = (['start', 'end'] as const).flatMap(side =>
    edges[side].parts.map(({ table, key, from }) => {
      const row = `${side}_${key}`;
      return sql`left join ${sql.raw(`${table} as ${row}`)} on ${sameItem(row)}
        and ${sql.raw(`${row}.${key}`)} = iif(${edges[side].needed}, (select ${sql.raw(key)} ${from}), null)`;
    }),
  );
  const amount = (measure: Measure) =>
    change(measure, edges, (name, { key }, side) => sql`${sql.raw(`${side}_${key}`)}.${name}`);
  return sql`(select sold.itemId, sold.unit,
      ${sql.join(MEASURES.map(name => sql`${amount(name)} as ${sql.raw(name)}`))}
    from ${among} as sold ${sql.join(joins, sql` `)}
    where ${edges.maybeSold} and ${amount('lines')} > 0)`;
}

import { sql, type RawBuilder } from 'kysely';
import { addDays, inOrder, type Day, type DayRange } from '../../value/day';
import type { Tables } from '../tables';
import { MEASURES, sameItem } from './lineTotals';

// What items sold in a range: the total at its end, less the total at its start. Each reads the row
// `sold` of itemSold, and looks further only at an edge that has some of the item's sales either side.

export type ItemTotals = Omit<Tables['itemDay'], 'day'>;

type Sql = RawBuilder<unknown>;
type Measure = (typeof MEASURES)[number];

/** A moment between two days, as text that sorts between them. */
interface Edge {
  at: string;
  /** The first month that is not wholly before it sorts at or after this. */
  month: string;
  midMonth: boolean;
}

function startOf(day: Day): Edge {
  return { at: day, month: day.slice(0, 7), midMonth: !day.endsWith('-01') };
}

function endOf(day: Day): Edge {
  const { midMonth } = startOf(addDays(day, 1));
  return { at: `${day}~`, month: day.slice(0, 7) + (midMonth ? '' : '~'), midMonth };
}

function edgesOf(range: DayRange): [Edge, Edge] {
  const { from, to } = inOrder(range);
  return [startOf(from), endOf(to)];
}

const fromMonth = ({ month }: Edge) =>
  sql`from itemMonth where ${sameItem('itemMonth')} and month >= ${month} order by month limit 1`;

const fromDay = ({ at, month }: Edge) =>
  sql`from itemDay where ${sameItem('itemDay')} and day > ${month} and day < ${at}
    order by day desc limit 1`;

const totalAt = ({ at }: Edge, name: Sql, between: Sql) =>
  sql`case when sold.lastDay < ${at} then sold.${name} when sold.firstDay >= ${at} then 0
    else ${between} end`;

const overlaps = (start: Edge, end: Edge) =>
  sql`sold.lastDay >= ${start.at} and sold.firstDay < ${end.at}`;

function amountBetween(measure: Measure, start: Edge, end: Edge): Sql {
  const name = sql.raw(measure);
  const at = (edge: Edge) =>
    totalAt(
      edge,
      name,
      sql`(select ${name} ${fromMonth(edge)})
        ${edge.midMonth ? sql`+ coalesce((select ${name} ${fromDay(edge)}), 0)` : sql``}`,
    );
  return sql`${at(end)} - ${at(start)}`;
}

/** One figure of the row `sold`. It takes half the look-ups of `soldDuring`. */
export function amountDuring(measure: Measure, range: DayRange): Sql {
  return amountBetween(measure, ...edgesOf(range));
}

/** The rows of `soldDuring` with their revenue alone, for ranking. */
export function revenueDuring(range: DayRange): Sql {
  const edges = edgesOf(range);
  // The offset stops SQLite from merging the two, and so working out each revenue again per use.
  return sql`(select * from (select itemId, unit, ${amountBetween('revenue', ...edges)} as revenue
      from itemSold as sold where ${overlaps(...edges)} limit -1 offset 0) as ranked
    where revenue <> 0 or (select ${amountBetween('lines', ...edges)} from itemSold as sold
      where ${sameItem('ranked')}) > 0)`;
}

/** Joins the rows that give every figure at an edge, and says how to read one from them. */
function joinEdge(edge: Edge, alias: string): { joins: Sql; total: (name: Sql) => Sql } {
  const parts = [
    { table: 'itemMonth', key: 'month', source: fromMonth(edge) },
    ...(edge.midMonth ? [{ table: 'itemDay', key: 'day', source: fromDay(edge) }] : []),
  ].map(part => ({ ...part, row: `${alias}_${part.key}` }));
  const joins = parts.map(
    ({ table, key, source, row }) =>
      sql`left join ${sql.raw(`${table} as ${row}`)} on ${sameItem(row)} and ${sql.raw(`${row}.${key}`)} =
        iif(${overlaps(edge, edge)}, (select ${sql.raw(key)} ${source}), null)`,
  );
  const figures = (name: Sql) => parts.map(({ row }) => sql`coalesce(${sql.raw(row)}.${name}, 0)`);
  return {
    joins: sql.join(joins, sql` `),
    total: name => totalAt(edge, name, sql.join(figures(name), sql` + `)),
  };
}

/** A subquery with a row for each item and unit sold in the range, of those `among` itemSold. */
export function soldDuring(range: DayRange, among: Sql = sql`itemSold`): RawBuilder<ItemTotals> {
  const edges = edgesOf(range);
  const [start, end] = [joinEdge(edges[0], 'start'), joinEdge(edges[1], 'end')];
  const amount = (name: Measure) =>
    sql`${end.total(sql.raw(name))} - ${start.total(sql.raw(name))}`;
  return sql`(select sold.itemId, sold.unit,
      ${sql.join(MEASURES.map(name => sql`${amount(name)} as ${sql.raw(name)}`))}
    from ${among} as sold ${start.joins} ${end.joins}
    where ${overlaps(...edges)} and ${amount('lines')} > 0)`;
}

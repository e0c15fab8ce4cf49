import { TOTALS, type Total } from './totals';

// The SQL that keeps the totals.

type Source = Total['sources'][number];

const keyNames = ({ keys }: Total) => keys.map(key => key.split(' ')[0]);
const of = (row: string, expression: string) => expression.replaceAll('$', row);

function createTable(total: Total): string {
  const sums = new Set(total.sources.flatMap(source => Object.keys(source.sums)));
  const columns = [...total.keys, ...[...sums].map(name => `${name} integer not null default 0`)];
  return total.keys.length === 0
    ? `create table ${total.name} (${columns.join()}) strict`
    : `create table ${total.name} (${columns.join()}, primary key (${keyNames(total).join()}))
      strict, without rowid`;
}

/** Adds one row of a trigger to a total, or takes it away. With no sign, adds the whole table. */
function add(total: Total, source: Source, row: string, sign?: '+' | '-'): string {
  const names = Object.keys(source.sums);
  const keys = source.keys.map(key => of(row, key));
  const sums = Object.values(source.sums).map(sum =>
    sign ? `${sign}(${of(row, sum)})` : `coalesce(sum(${of(row, sum)}), 0)`,
  );
  const where = `where ${of(row, source.where ?? 'true')}`;
  if (keys.length === 0) {
    return sign
      ? `update ${total.name} set ${names.map((name, at) => `${name} = ${name} ${sums[at]}`).join()} ${where}`
      : `insert into ${total.name} (${names.join()}) select ${sums.join()} from ${row} ${where}`;
  }
  // Row by row, since grouping would sort the whole table in memory.
  const values = sign ? sums : Object.values(source.sums).map(sum => of(row, sum));
  return `insert into ${total.name} (${[...keyNames(total), ...names].join()})
    select ${[...keys, ...values].join()} ${sign ? '' : `from ${row}`} ${where}
    on conflict do update set ${names.map(name => `${name} = ${name} + excluded.${name}`).join()}`;
}

const SOURCES = TOTALS.flatMap(total => total.sources.map(source => ({ total, source })));

function triggersOn(table: string): string[] {
  const fed = SOURCES.filter(({ source }) => source.table === table);
  const each = (row: string, sign: '+' | '-') =>
    fed.map(({ total, source }) => `${add(total, source, row, sign)};`).join('\n');
  const read = JSON.stringify(fed.map(({ source }) => source)).match(/\$\.\w+/g);
  const columns = [...new Set(read)].map(column => column.slice(2)).join();
  const [added, removed] = [each('new', '+'), each('old', '-')];
  return [
    `create trigger ${table}Added after insert on ${table} begin ${added} end`,
    `create trigger ${table}Deleted after delete on ${table} begin ${removed} end`,
    `create trigger ${table}Changed after update of ${columns} on ${table} begin ${removed} ${added} end`,
  ];
}

export const TOTAL_TABLES = TOTALS.map(createTable);

export const TOTAL_TRIGGERS = [...new Set(SOURCES.map(({ source }) => source.table))].flatMap(
  triggersOn,
);

/** Fills empty totals from the tables that `includes` accepts. */
export function fillTotals(includes: (table: string) => boolean): string[] {
  return SOURCES.filter(({ source }) => includes(source.table)).map(({ total, source }) =>
    add(total, source, source.table),
  );
}

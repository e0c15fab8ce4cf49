import { sql } from 'kysely';
import { stage } from '../../../job';
import { runAll } from '../../bulk';
import { dropTables } from '../../dropTables';
import type { Migration } from '../migration';
import { business } from './business';
import { catalogue } from './catalogue';
import { expenses } from './expenses';
import { carryHistory, carryPayments } from './history';
import { money } from './money';
import { carryCustomerSearch, sales } from './sales';
import { stock } from './stock';
import { till } from './till';

const REBUILT = ['item', 'customer', 'sale', 'saleLine', 'stockMove'];

/** Format 2: the stock and money ledgers. Each rebuilt table is read from `old_` and its name. */
export const ledgers: Migration = async (tx, { now, job }) => {
  const { rows: indexes } = await sql<{ name: string }>`select name from sqlite_schema
    where type = 'index' and sql is not null and tbl_name in (${sql.join(REBUILT)})`.execute(tx);
  await runAll(tx, [
    ...indexes.map(({ name }) => `drop index ${name}`),
    ...REBUILT.map(name => `alter table ${name} rename to old_${name}`),
    // The ids of deleted items stay used.
    `insert into sqlite_sequence select substr(name, 5), seq from sqlite_sequence where name glob 'old_*'`,
    ...business,
    ...catalogue,
    ...money,
    ...sales,
    ...stock,
    ...expenses,
    ...till,
  ]);
  await carryHistory(tx, { now, job: stage(job, 0.1, 0.95) });
  await carryPayments(tx);
  await carryCustomerSearch(tx);
  await dropTables(
    tx,
    REBUILT.map(name => `old_${name}`),
  );
};

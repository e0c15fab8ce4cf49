import { sql } from 'kysely';
import { insertRows } from '../database/bulk';
import { dropDerived } from '../database/derived';
import { dropTables } from '../database/dropTables';
import { migrate, migrateTables, type MIGRATIONS } from '../database/migrate';
import type { Upgrade } from '../database/migrations/migration';
import type { Db } from '../database/tables';
import { firstFreeInvoiceNo } from '../business/invoiceNumber';
import { startCart, storeCart } from '../till/openCart';
import { readSettings } from '../business/settings';
import { countRows } from '../database/countRows';
import { expectIntact, type Backup } from './readBackup';
import { DEVICE_TABLES, readBackedUpTables, readTables } from './schema';
import { idList } from './writeBackup';

/** Every name in the SQL is the database's own. The file's names are only compared with them. */
async function loadRows(tx: Db, backup: Backup): Promise<void> {
  const tables = await readBackedUpTables(tx);
  // A migration can add rows of its own, such as the default categories.
  for (const { name } of [...tables].reverse()) {
    await sql`delete from ${sql.id(name)}`.execute(tx);
  }
  const waiting = new Map(tables.map(table => [table.name, table]));
  await backup.readTables((tableInFile, columnsInFile) => {
    const table = waiting.get(tableInFile);
    expectIntact(table && table.columns.length === columnsInFile.length);
    waiting.delete(table.name);
    const places = table.columns.map(column => columnsInFile.indexOf(column));
    expectIntact(!places.includes(-1));
    const values = sql.join(places.map(place => sql`value ->> ${sql.lit(place)}`));
    return async json => {
      await sql`insert into ${sql.id(table.name)} (${idList(table.columns)})
        select ${values} from jsonb_each(${json})`.execute(tx);
    };
  });
  expectIntact(waiting.size === 0);
}

/** What the schema's own constraints cannot check, since it spans rows. */
async function checkBooks(tx: Db): Promise<void> {
  const salesAtOddsWithLines = sql`sale where (subtotal, costTotal, total - tax) is not
    (select sum(lineTotal), sum(lineCost), sum(revenue) from saleLine where saleId = sale.id)`;
  const stockAtOddsWithMoves = sql`item where (quantity, worth) is not
    (select coalesce(sum(quantity), 0), coalesce(sum(entered - sold - lost - correction), 0)
      from stockMove where itemId = item.id)`;
  expectIntact((await countRows(tx, stockAtOddsWithMoves)) === 0);
  expectIntact((await countRows(tx, sql`settings`)) === 1);
  expectIntact((await countRows(tx, salesAtOddsWithLines)) === 0);
}

/**
 * Builds the schema as it was at the backup's format, fills it, and migrates it to the present,
 * as opening older books does. Call it inside `restructure`.
 */
export async function replaceBooks(
  tx: Db,
  backup: Backup,
  upgrade: Upgrade,
  migrations: typeof MIGRATIONS,
): Promise<void> {
  const deviceRows = await Promise.all(
    DEVICE_TABLES.map(table => tx.selectFrom(table).selectAll().execute()),
  );
  const before = await tx
    .selectFrom('settings')
    .select(['nextInvoiceNo', 'nextCreditNo'])
    .executeTakeFirst();

  await dropDerived(tx);
  await dropTables(
    tx,
    (await readTables(tx)).map(table => table.name),
  );
  await sql`pragma user_version = 0`.execute(tx);
  await migrateTables(tx, { ...upgrade, job: {} }, migrations.slice(0, backup.format));
  await loadRows(tx, backup);
  await migrate(tx, upgrade, migrations);
  await checkBooks(tx);

  for (const [index, table] of DEVICE_TABLES.entries()) {
    await tx.deleteFrom(table).execute();
    await insertRows(tx, table, deviceRows[index]);
  }
  // The backup may bring back a prefix that this device used for longer, and has since changed.
  const { invoicePrefix, nextInvoiceNo, nextCreditNo } = await readSettings(tx);
  const free = await firstFreeInvoiceNo(tx, invoicePrefix);
  await tx
    .updateTable('settings')
    .set({
      nextInvoiceNo: Math.max(nextInvoiceNo, before?.nextInvoiceNo ?? 1, free),
      nextCreditNo: Math.max(nextCreditNo, before?.nextCreditNo ?? 1),
    })
    .execute();
  // The open cart's items and customer were rows of the old books.
  await storeCart(tx, await startCart(tx));
}

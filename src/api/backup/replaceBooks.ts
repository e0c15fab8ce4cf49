import { sql } from 'kysely';
import { insertRows } from '../database/bulk';
import { applyMigration, type MIGRATIONS } from '../database/migrate';
import { flag, type Db } from '../database/tables';
import { Refusal } from '../refusal';
import { rebuildItemTotals } from '../ledger/itemTotals';
import { firstFreeInvoiceNo } from '../sale/invoiceNumber';
import { startCart, storeCart } from '../till/openCart';
import { readSettings } from '../business/settings';
import { countRows } from '../database/countRows';
import { DAMAGED } from './format';
import { expectIntact, type Backup } from './readBackup';
import { DEVICE_TABLES, readBackedUpTables, readTables } from './schema';
import { idList } from './writeBackup';

// How SQLite words a fault in the rows, as against one of the disk.
const BAD_ROWS = /constraint failed|cannot store|datatype mismatch|integer overflow|malformed JSON/;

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
  expectIntact((await countRows(tx, sql`settings`)) === 1);
  expectIntact((await countRows(tx, salesAtOddsWithLines)) === 0);
}

// They hold nothing of a customer, and overwriting them would keep all their pages in memory.
const BULKY = ['saleLine', 'itemTotal'];

async function dropTables(tx: Db): Promise<void> {
  try {
    for (const { name } of (await readTables(tx)).reverse()) {
      await sql`pragma secure_delete = ${sql.lit(flag(!BULKY.includes(name)))}`.execute(tx);
      await sql`drop table ${sql.id(name)}`.execute(tx);
    }
  } finally {
    await sql`pragma secure_delete = on`.execute(tx);
  }
}

/**
 * Builds the schema as it was at the backup's format, fills it, and migrates it to the present,
 * all inside the caller's transaction. Triggers work out the day and stock totals on the way.
 */
export async function replaceBooks(
  tx: Db,
  backup: Backup,
  migrations: typeof MIGRATIONS,
): Promise<void> {
  const deviceRows = await Promise.all(
    DEVICE_TABLES.map(table => tx.selectFrom(table).selectAll().execute()),
  );
  const before = await tx.selectFrom('settings').select('nextInvoiceNo').executeTakeFirst();

  await dropTables(tx);
  try {
    for (let version = 1; version <= migrations.length; version++) {
      await applyMigration(tx, version, migrations);
      if (version === backup.format) {
        await loadRows(tx, backup);
      }
    }
    await checkBooks(tx);
    await rebuildItemTotals(tx);
  } catch (error) {
    throw BAD_ROWS.test(String(error)) ? new Refusal(DAMAGED) : error;
  }

  for (const [index, table] of DEVICE_TABLES.entries()) {
    await tx.deleteFrom(table).execute();
    await insertRows(tx, table, deviceRows[index]);
  }
  // The backup may bring back a prefix that this device used for longer, and has since changed.
  const { invoicePrefix, nextInvoiceNo } = await readSettings(tx);
  const free = await firstFreeInvoiceNo(tx, invoicePrefix);
  await tx
    .updateTable('settings')
    .set({ nextInvoiceNo: Math.max(nextInvoiceNo, before?.nextInvoiceNo ?? 1, free) })
    .execute();
  // The open cart's items and customer were rows of the old books.
  await storeCart(tx, await startCart(tx));
}

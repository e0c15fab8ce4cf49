import { dumpTables, openShop } from '../../../test/shop';
import { sqlite } from '../../../test/sqlite';
import { openBooks } from '../backup/openBooks';
import { createDevice } from '../device';
import { connect } from './connect';
import { migrate, MIGRATIONS, schemaVersion } from './migrate';

const reopen = async () => openBooks(await connect(), createDevice());

test('a phone asks for a log, full syncing and foreign keys, and every table is strict', async () => {
  sqlite.reset();
  const statements = [];
  sqlite.beforeStatement = sql => statements.push(sql);
  await reopen();
  expect(statements).toEqual(
    expect.arrayContaining(['pragma journal_mode = wal', 'pragma synchronous = full']),
  );
  expect(sqlite.file.run('pragma foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  const loose = `select name from pragma_table_list where not strict and name not like 'sqlite%'`;
  expect(sqlite.file.run(loose)).toEqual([]);
});

test('a migration that fails is undone, and the ones before it stay', async () => {
  const { books } = await openShop();
  const next = [...MIGRATIONS, ['create table second (a)'], ['create table third (a)', 'nonsense']];
  await expect(migrate(books.db, next)).rejects.toThrow('syntax error');
  expect(await schemaVersion(books.db)).toBe(MIGRATIONS.length + 1);
  expect(dumpTables()).toHaveProperty('second');
  expect(dumpTables()).not.toHaveProperty('third');
});

test('an unreadable file is reported, and never written to', async () => {
  await openShop();
  const before = dumpTables();
  sqlite.beforeStatement = () => {
    throw new Error('file is not a database');
  };
  await expect(reopen()).rejects.toThrow('not a database');
  sqlite.beforeStatement = null;
  await reopen();
  expect(dumpTables()).toEqual(before);
});

test('the schema refuses what the rules do', async () => {
  const { addItem, sell } = await openShop();
  await sell([[await addItem(), 1]]);
  for (const statement of [
    'update item set unitCost = 1.5',
    'update item set salePrice = -1',
    'update sale set total = total + 1',
    `update sale set day = '10/03/2026'`,
    'delete from item',
  ]) {
    expect(() => sqlite.file.run(statement)).toThrow(/constraint|cannot store/i);
  }
});

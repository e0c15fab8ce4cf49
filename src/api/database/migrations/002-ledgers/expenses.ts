import { flag, optionalDay, uuid } from './columns';

export const expenses = [
  `create table repeatingExpense (
    id integer primary key autoincrement,
    ${uuid} unique,
    amount integer not null check (amount > 0),
    tax integer not null check (tax between 0 and amount),
    categoryId integer not null references expenseCategory,
    description text not null,
    date integer not null check (date between 1 and 31),
    ${optionalDay('nextDay')} not null
  ) strict`,

  'alter table expense add column tax integer not null default 0 check (tax between 0 and amount)',
  `alter table expense add column ${flag('fromDrawer')}`,
  'alter table expense add column repeatId integer references repeatingExpense',
  'drop index expenseByDay',
  'drop index expenseByCategory',
  'create index expenseByDay on expense (day, id, amount, tax)',
  'create index expenseByCategory on expense (categoryId, day, id, amount, tax)',
  'create index expenseTaxed on expense (day, tax) where tax > 0',
  'create index expenseRepeated on expense (repeatId) where repeatId is not null',
  // Reports look up the day that upgraded books began their stock ledger.
  `create index stockMoveCarried on stockMove (day) where kind = 'carried'`,
];

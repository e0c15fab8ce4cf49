import { flag } from './columns';

export const expenses = [
  'alter table expense add column tax integer not null default 0 check (tax between 0 and amount)',
  `alter table expense add column ${flag('fromDrawer')}`,
  'drop index expenseByCategory',
  'create index expenseByCategory on expense (categoryId, day, id, amount, tax)',
];

import { flag } from './columns';

const settings = [
  `taxName text not null default ''`,
  flag('reclaimsTax'),
  'nextCreditNo integer not null default 1 check (nextCreditNo > 0)',
  'nextQuoteNo integer not null default 1 check (nextQuoteNo > 0)',
  `paymentLink text not null default ''`,
  'logoId integer references logo',
  'termsDays integer check (termsDays >= 0)',
  'yearStartMonth integer not null default 1 check (yearStartMonth between 1 and 12)',
  `scaleLabels text check (scaleLabels in ('weight', 'price'))`,
].map(column => `alter table settings add column ${column}`);

export const business = [
  `create table logo (
    id integer primary key autoincrement,
    source text not null check (source glob 'data:image/*'),
    width integer not null check (width > 0),
    height integer not null check (height > 0)
  ) strict`,
  ...settings,
];

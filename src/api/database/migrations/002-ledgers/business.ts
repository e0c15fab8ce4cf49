import { flag } from './columns';

export const business = [
  `taxName text not null default ''`,
  flag('reclaimsTax'),
  'nextCreditNo integer not null default 1 check (nextCreditNo > 0)',
  'nextQuoteNo integer not null default 1 check (nextQuoteNo > 0)',
  'termsDays integer check (termsDays >= 0)',
  'yearStartMonth integer not null default 1 check (yearStartMonth between 1 and 12)',
  `scaleLabels text check (scaleLabels in ('weight', 'price'))`,
].map(column => `alter table settings add column ${column}`);

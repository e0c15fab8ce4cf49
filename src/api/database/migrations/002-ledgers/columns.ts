// A migration imports nothing that a later release could change, so these are its own.

export const uuid = `uuid text not null default (lower(printf('%s-%s-4%.3s-%x%.3s-%s',
  hex(randomblob(4)), hex(randomblob(2)), hex(randomblob(2)), 8 + (random() & 3),
  hex(randomblob(2)), hex(randomblob(6)))))`;

export const flag = (name: string, initial = 0): string =>
  `${name} integer not null default ${initial} check (${name} in (0, 1))`;

export const optionalDay = (name: string): string =>
  `${name} text check (${name} is date(${name}))`;

export const day = 'day text not null check (day is date(day))';

export const rate = (name: string): string =>
  `${name} integer check (${name} between 0 and 1000000)`;

export const named = `id integer primary key autoincrement, ${uuid} unique,
  name text not null check (name <> ''), nameKey text not null unique`;

/** A cost of format 1, which was in minor units and had no way to be missing but 0. */
export const fineCost = (column: string): string => `nullif(${column}, 0) * 10000`;

import { optionalDay, uuid } from './columns';

export const till = [
  `create table heldCart (
    id integer primary key,
    ${uuid} unique,
    cart text not null check (json_valid(cart)),
    heldAt integer not null,
    quoteNumber text unique,
    ${optionalDay('quotedOn')},
    ${optionalDay('validUntil')}
  ) strict`,
];

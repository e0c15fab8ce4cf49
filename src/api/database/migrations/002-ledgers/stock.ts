import { day, flag, named, uuid } from './columns';

export const stock = [
  `create table supplier (${named}) strict`,

  `create table stockDocument (
    id integer primary key,
    ${uuid} unique,
    kind text not null check (kind in ('delivery', 'count', 'writeOff')),
    ${day},
    supplierId integer references supplier,
    reference text not null default '',
    lines integer not null,
    total integer not null,
    tax integer not null default 0 check (tax >= 0),
    reversedAt integer,
    createdAt integer not null
  ) strict`,
  'create index stockDocumentByDay on stockDocument (day)',
  'create index stockDocumentTaxed on stockDocument (day, tax) where tax > 0 and reversedAt is null',

  `create table stockMove (
    itemId integer not null references item,
    number integer not null,
    ${day},
    kind text not null,
    ${flag('reversal')},
    quantity integer not null,
    unit text not null,
    unitCost integer check (unitCost >= 0),
    costAfter integer check (costAfter >= 0),
    entered integer not null default 0,
    sold integer not null default 0,
    lost integer not null default 0,
    correction integer not null default 0,
    turn integer not null default 0 check (turn in (-1, 0, 1)),
    saleId integer references sale,
    documentId integer references stockDocument,
    position integer,
    createdAt integer not null,
    primary key (itemId, number)
  ) strict, without rowid`,
  'create index stockMoveByDocument on stockMove (documentId, position) where documentId is not null',
  'create index stockMoveLost on stockMove (day) where lost <> 0',
  `create index stockMoveReceived on stockMove (itemId, number) where kind = 'received'`,
  'create index stockMoveTurns on stockMove (itemId, number, turn, day) where turn <> 0',

  `create table stockOrder (
    id integer primary key autoincrement,
    ${uuid} unique,
    supplierId integer references supplier,
    ${day},
    createdAt integer not null
  ) strict`,
  `create table stockOrderLine (
    orderId integer not null references stockOrder,
    itemId integer not null references item,
    position integer not null,
    quantity integer not null check (quantity > 0),
    primary key (orderId, itemId)
  ) strict, without rowid`,
];

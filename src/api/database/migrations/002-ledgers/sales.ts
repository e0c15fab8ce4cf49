import { sql } from 'kysely';
import { fold } from '../../../value/search';
import { updateRows } from '../../bulk';
import type { Db } from '../../tables';
import { day, flag, optionalDay, rate, uuid } from './columns';

export const sales = [
  `create table customer (
    id integer primary key autoincrement,
    ${uuid} unique,
    name text not null check ((name = '') = deleted),
    phone text not null default '',
    email text not null default '',
    address text not null default '',
    taxNumber text not null default '',
    notes text not null default '',
    search text not null,
    openingBalance integer not null default 0,
    ${optionalDay('openingDay')} check (openingDay is not null or openingBalance = 0),
    ${flag('deleted')},
    createdAt integer not null
  ) strict`,
  `insert into customer (id, uuid, name, phone, email, address, notes, search, deleted, createdAt)
    select id, uuid, iif(deleted, '', name), phone, email, address, notes, search, deleted, createdAt
    from old_customer`,
  'create index customerByName on customer (deleted, search)',

  `create table sale (
    id integer primary key,
    ${uuid} unique,
    kind text not null check (kind = 'sale' and total >= 0 or kind = 'return' and total <= 0),
    number text not null,
    soldAt integer not null,
    ${day},
    customerId integer references customer,
    returnOf integer references sale,
    exchangeId integer references sale,
    subtotal integer not null,
    discount integer not null check (abs(discount) <= abs(subtotal)),
    ${rate('discountRate')},
    ${flag('taxed')},
    ${flag('pricesIncludeTax')},
    tax integer not null,
    total integer not null check (total = subtotal - discount + tax * (1 - pricesIncludeTax)),
    costTotal integer not null,
    profit integer not null check (profit = total - tax - costTotal),
    uncosted integer not null default 0,
    paymentMethod text not null references paymentMethod,
    ${optionalDay('dueDay')},
    note text not null default '',
    voidedAt integer,
    invoiceGeneratedAt integer,
    invoiceParties text check (invoiceParties is null or json_valid(invoiceParties)),
    createdAt integer not null
  ) strict`,
  `insert into sale (id, uuid, kind, number, soldAt, day, customerId, subtotal, discount, taxed,
      pricesIncludeTax, tax, total, costTotal, profit, uncosted, paymentMethod, note, voidedAt,
      invoiceGeneratedAt, invoiceParties, createdAt)
    select id, uuid, 'sale', number, soldAt, day, customerId, subtotal, discount, taxRate > 0,
      pricesIncludeTax, tax, total, costTotal, profit,
      (select count(*) from old_saleLine where saleId = old_sale.id and tookStock and unitCost = 0),
      paymentMethod, note, voidedAt, invoiceGeneratedAt, invoiceParties, createdAt
    from old_sale`,
  // Ordered by prefix and then as numbers, so the highest one issued is a short look-up.
  `create unique index saleByNumber on sale (rtrim(number, '0123456789'), length(number), number)`,
  'create index saleByDay on sale (day, soldAt)',
  `create index saleByCustomer on sale (customerId, day, soldAt, id, voidedAt, total, kind)
    where customerId is not null`,
  'create index saleReturned on sale (returnOf) where returnOf is not null',
  'create index saleByTotal on sale (total)',
  'create index saleInvoiced on sale (invoiceGeneratedAt) where invoiceGeneratedAt is not null',

  `create table saleLine (
    saleId integer not null references sale,
    position integer not null,
    ${uuid},
    itemId integer references item,
    itemName text not null,
    description text not null default '',
    unit text not null,
    quantity integer not null check (quantity <> 0),
    unitPrice integer not null check (unitPrice >= 0),
    unitCost integer check (unitCost >= 0),
    ${rate('taxRate')} not null,
    lineTotal integer not null,
    lineCost integer not null,
    revenue integer not null,
    tax integer not null,
    move integer,
    returnsLine integer,
    ${flag('damaged')},
    primary key (saleId, position)
  ) strict, without rowid`,
  'create index saleLineByItem on saleLine (itemId)',
  `create index saleLineCustom on saleLine (saleId, itemName, description, itemId)
    where itemId is null`,
  'create index saleLineUncosted on saleLine (itemId) where unitCost is null and move is not null',
];

/** Format 1 did not search addresses. The text must be folded as today's search folds its words. */
export async function carryCustomerSearch(tx: Db): Promise<void> {
  const { rows } = await sql<{ id: number; search: string; address: string }>`
    select id, search, address from customer where not deleted`.execute(tx);
  const searched = rows.map(({ id, search, address }) => ({
    id,
    search: `${search}\n${fold(address)}`,
  }));
  await updateRows(tx, 'customer', searched, ['id'], ['search']);
}

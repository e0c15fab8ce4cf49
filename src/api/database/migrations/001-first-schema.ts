// Released, so it imports nothing that could change it. A test pins its text.

const uuid = `uuid text not null default (lower(printf('%s-%s-4%.3s-%x%.3s-%s', hex(randomblob(4)),
  hex(randomblob(2)), hex(randomblob(2)), 8 + (random() & 3), hex(randomblob(2)), hex(randomblob(6)))))`;
const flag = (name: string, initial = 0) =>
  `${name} integer not null default ${initial} check (${name} in (0, 1))`;
const day = `day text not null check (day is date(day))`;
const taxRate = 'taxRate integer not null check (taxRate between 0 and 1000000)';
const methods = `('cash', 'card', 'transfer', 'other')`;

const countItem = (row: 'new' | 'old', sign: '+' | '-') => `
  update stockTotal set
    items = items ${sign} 1,
    low = low ${sign} ${row}.lowAlertSent,
    value = value ${sign} (max(${row}.quantity, 0) * ${row}.unitCost + 500) / 1000
  where ${row}.archived = 0;`;

const countSale = (row: 'new' | 'old', sign: '+' | '-') => `
  insert into dayTotal
    select ${row}.day, ${sign}1, ${sign}(${row}.total - ${row}.tax), ${sign}${row}.costTotal,
      ${sign}${row}.tax, ${sign}(${row}.status = 'unpaid'),
      ${sign}(${row}.status = 'unpaid') * ${row}.total
    where ${row}.status <> 'void'
  on conflict do update set
    sales = sales + excluded.sales, revenue = revenue + excluded.revenue,
    cost = cost + excluded.cost, tax = tax + excluded.tax,
    unpaidSales = unpaidSales + excluded.unpaidSales, unpaid = unpaid + excluded.unpaid;
  update customerTotal set
    sales = sales ${sign} 1, spend = spend ${sign} ${row}.total,
    unpaidSales = unpaidSales ${sign} (${row}.status = 'unpaid'),
    unpaid = unpaid ${sign} (${row}.status = 'unpaid') * ${row}.total
  where customerId = ${row}.customerId and ${row}.status <> 'void';`;

export const firstSchema: readonly string[] = [
  `create table settings (
    id integer primary key check (id = 1),
    name text not null check (name <> ''),
    address text not null default '',
    phone text not null default '',
    email text not null default '',
    taxNumber text not null default '',
    ${taxRate},
    ${flag('pricesIncludeTax')},
    currency text not null check (currency glob '[A-Z][A-Z][A-Z]'),
    invoicePrefix text not null default 'INV-',
    nextInvoiceNo integer not null default 1 check (nextInvoiceNo > 0),
    invoiceFooter text not null default '',
    ${flag('lowStockNotify', 1)},
    createdAt integer not null
  ) strict`,

  // Autoincrement, so that a saved cart can never point at another item or customer.
  `create table item (
    id integer primary key autoincrement,
    ${uuid} unique,
    name text not null check (name <> ''),
    sku text not null default '',
    barcode text not null default '',
    barcodeKey text unique,
    search text not null,
    ${flag('tracked', 1)},
    unit text not null default '',
    quantity integer not null check (tracked = 1 or quantity = 0),
    unitCost integer not null check (unitCost >= 0),
    salePrice integer not null check (salePrice >= 0),
    lowStockThreshold integer not null default 0 check (lowStockThreshold >= 0),
    ${flag('archived')},
    ${flag('lowAlertSent')},
    costTypedAfterSale integer not null default 0,
    notes text not null default '',
    createdAt integer not null,
    updatedAt integer not null
  ) strict`,
  // One for each list, since a search scans a one-column index faster.
  'create index itemByName on item (search) where archived = 0',
  'create index itemArchived on item (search) where archived = 1',
  'create index itemBySku on item (sku collate nocase)',
  'create index itemLow on item (search) where archived = 0 and lowAlertSent = 1',

  `create table customer (
    id integer primary key autoincrement,
    ${uuid} unique,
    name text not null check (name <> ''),
    phone text not null default '',
    email text not null default '',
    address text not null default '',
    notes text not null default '',
    search text not null,
    ${flag('deleted')},
    createdAt integer not null
  ) strict`,
  'create index customerByName on customer (deleted, search)',

  `create table sale (
    id integer primary key,
    ${uuid} unique,
    number text not null,
    soldAt integer not null,
    ${day},
    customerId integer references customer,
    subtotal integer not null,
    discount integer not null check (discount between 0 and subtotal),
    ${taxRate},
    ${flag('pricesIncludeTax')},
    tax integer not null check (tax >= 0),
    total integer not null check (total = subtotal - discount + tax * (1 - pricesIncludeTax)),
    costTotal integer not null check (costTotal >= 0),
    profit integer not null check (profit = total - tax - costTotal),
    paymentMethod text not null check (paymentMethod in ${methods}),
    status text not null check (status in ('paid', 'unpaid', 'void')),
    note text not null default '',
    paidAt integer,
    voidedAt integer check ((voidedAt is null) = (status <> 'void')),
    invoiceGeneratedAt integer,
    invoiceParties text check (invoiceParties is null or json_valid(invoiceParties)),
    createdAt integer not null
  ) strict`,
  // Ordered by prefix and then as numbers, so the highest one issued is a short look-up.
  `create unique index saleByNumber on sale (rtrim(number, '0123456789'), length(number), number)`,
  'create index saleByDay on sale (day, soldAt)',
  `create index saleByCustomer on sale (customerId, day, soldAt, id, status, total)
    where customerId is not null`,
  `create index saleUnpaid on sale (day, soldAt) where status = 'unpaid'`,
  'create index saleInvoiced on sale (invoiceGeneratedAt) where invoiceGeneratedAt is not null',

  `create table saleLine (
    saleId integer not null references sale,
    position integer not null,
    ${uuid},
    itemId integer not null references item,
    itemName text not null,
    unit text not null,
    quantity integer not null check (quantity > 0),
    unitPrice integer not null check (unitPrice >= 0),
    unitCost integer not null check (unitCost >= 0),
    lineTotal integer not null check (lineTotal >= 0),
    lineCost integer not null check (lineCost >= 0),
    revenue integer not null check (revenue between 0 and lineTotal),
    ${flag('tookStock')},
    primary key (saleId, position)
  ) strict, without rowid`,
  'create index saleLineByItem on saleLine (itemId)',

  `create table stockMove (
    id integer primary key,
    itemId integer not null references item on delete cascade,
    kind text not null check (kind in ('opened', 'received', 'corrected', 'voided')),
    change integer not null,
    unitCost integer not null check (unitCost >= 0),
    saleId integer references sale,
    afterSale integer not null,
    createdAt integer not null
  ) strict`,
  'create index stockMoveByItem on stockMove (itemId, afterSale)',

  `create table expenseCategory (
    id integer primary key,
    ${uuid} unique,
    name text not null check (name <> ''),
    nameKey text not null,
    ${flag('deleted')}
  ) strict`,
  'create unique index expenseCategoryByName on expenseCategory (nameKey) where deleted = 0',
  `insert into expenseCategory (name, nameKey) select value, lower(value)
    from json_each('["Rent", "Supplies", "Transport", "Utilities", "Other"]')`,

  `create table expense (
    id integer primary key,
    ${uuid} unique,
    ${day},
    amount integer not null check (amount > 0),
    categoryId integer not null references expenseCategory,
    description text not null default '',
    createdAt integer not null
  ) strict`,
  'create index expenseByDay on expense (day, id, amount)',
  'create index expenseByCategory on expense (categoryId, day, id, amount)',

  `create table entitlement (
    id integer primary key check (id = 1),
    ${flag('isPro')},
    productId text,
    expiresAt integer,
    ${flag('autoRenew')},
    checkedAt integer not null
  ) strict`,

  'create table localState (key text primary key, value text not null) strict, without rowid',

  `create table stockTotal (items integer not null, low integer not null, value integer not null) strict`,
  'insert into stockTotal values (0, 0, 0)',
  `create trigger itemAdded after insert on item begin ${countItem('new', '+')} end`,
  `create trigger itemDeleted after delete on item begin ${countItem('old', '-')} end`,
  `create trigger itemChanged after update of quantity, unitCost, archived, lowAlertSent on item
    begin ${countItem('old', '-')} ${countItem('new', '+')} end`,

  `create table dayTotal (
    day text primary key,
    sales integer not null,
    revenue integer not null,
    cost integer not null,
    tax integer not null,
    unpaidSales integer not null,
    unpaid integer not null
  ) strict, without rowid`,
  `create table customerTotal (
    customerId integer primary key,
    sales integer not null,
    spend integer not null,
    unpaidSales integer not null,
    unpaid integer not null
  ) strict`,
  `create trigger customerAdded after insert on customer
    begin insert into customerTotal values (new.id, 0, 0, 0, 0); end`,
  `create trigger saleAdded after insert on sale begin ${countSale('new', '+')} end`,
  `create trigger saleChanged after update of status on sale
    begin ${countSale('old', '-')} ${countSale('new', '+')} end`,

  `create table itemTotal (
    itemId integer not null,
    day text not null,
    lines integer not null,
    quantity integer not null,
    revenue integer not null,
    cost integer not null,
    primary key (itemId, day)
  ) strict, without rowid`,
];

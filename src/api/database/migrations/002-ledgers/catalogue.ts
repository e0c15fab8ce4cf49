import { fineCost, flag, named, rate, uuid } from './columns';

export const catalogue = [
  `create table category (
    ${named},
    colour integer not null default 0 check (colour >= 0),
    ${rate('taxRate')}
  ) strict`,
  `create table product (${named}) strict`,

  // Autoincrement, so that a saved cart can never point at another item.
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
    quantity integer not null default 0 check (tracked = 1 or quantity = 0),
    unitCost integer check (unitCost >= 0),
    worth integer not null default 0,
    moves integer not null default 0,
    typedCost integer,
    typedAtMove integer not null default 0,
    ${flag('low')},
    salePrice integer not null check (salePrice >= 0),
    ${flag('openPrice')},
    ${rate('taxRate')},
    lowStockThreshold integer not null default 0 check (lowStockThreshold >= 0),
    categoryId integer references category on delete set null,
    productId integer references product,
    variant text not null default '',
    variantOrder integer not null default 0,
    supplierId integer references supplier on delete set null,
    caseSize integer not null default 0 check (caseSize >= 0),
    ${flag('pinned')},
    ${flag('archived')},
    deleted integer not null default 0 check (deleted in (0, archived)),
    notes text not null default '',
    createdAt integer not null,
    updatedAt integer not null
  ) strict`,
  // Whole units apart from the rest, so that no product overflows.
  `insert into item (id, uuid, name, sku, barcode, barcodeKey, search, tracked, unit, quantity,
      unitCost, worth, typedCost, low, salePrice, lowStockThreshold, archived, notes, createdAt, updatedAt)
    select id, uuid, name, sku, barcode, barcodeKey, search, tracked, unit, quantity,
      ${fineCost('unitCost')},
      quantity / 1000 * unitCost + (quantity % 1000 * unitCost + sign(quantity) * 500) / 1000,
      ${fineCost('unitCost')}, lowAlertSent, salePrice, lowStockThreshold, archived, notes,
      createdAt, updatedAt
    from old_item`,

  // One for each list, since a search scans a one-column index faster.
  'create index itemByName on item (search) where archived = 0',
  'create index itemArchived on item (search) where archived = 1 and deleted = 0',
  'create index itemLow on item (search) where archived = 0 and low = 1',
  // Not unique: older books may hold two barcodes that differ only in case.
  'create index itemByBarcode on item (barcodeKey collate nocase) where barcodeKey is not null',
  'create index itemBySku on item (sku collate nocase)',
  'create index itemByCategory on item (categoryId, archived, search) where categoryId is not null',
  'create index itemByProduct on item (productId, variantOrder) where productId is not null',
  'create index itemByRate on item (taxRate) where taxRate is not null',
  'create index itemPinned on item (search) where archived = 0 and pinned = 1',
];

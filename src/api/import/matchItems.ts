import type { Db } from '../database/tables';
import type { Item, ItemFields } from '../item/item';
import { barcodeKey } from '../value/barcode';
import { stage, type Job } from '../job';
import { breathe, inTurn } from './pace';
import { sameKey, type ImportRow } from './row';

const PAGE = 1000;

type Identity = Pick<ItemFields, 'name' | 'sku' | 'barcode' | 'salePrice'>;
type Key = (fields: Identity, uuid?: string) => string | null | undefined;

const skuAndName = (fields: Identity) => sameKey(`${fields.sku}\n${fields.name}`);
const hasNoCode = (fields: Identity) => !fields.sku && !fields.barcode;
const hasSku = (fields: Identity) => fields.sku !== '';

/**
 * The surest match comes first. Items may share a name or a SKU, so the price and the name
 * choose among those, and then the order.
 */
const PASSES: { takes?: (fields: Identity) => boolean; key: Key }[] = [
  { key: (_, uuid) => uuid },
  { key: fields => barcodeKey(fields.barcode) },
  { takes: hasSku, key: fields => `${fields.salePrice} ${skuAndName(fields)}` },
  { takes: hasSku, key: skuAndName },
  { takes: hasSku, key: fields => sameKey(fields.sku) },
  {
    takes: hasNoCode,
    key: fields => `${fields.salePrice} ${fields.barcode} ${skuAndName(fields)}`,
  },
  { takes: hasNoCode, key: fields => (hasNoCode(fields) ? sameKey(fields.name) : null) },
  { takes: hasNoCode, key: fields => sameKey(fields.name) },
];

/** Every item, the active ones first. */
export async function readAllItems(db: Db, job: Job): Promise<Item[]> {
  const items: Item[] = [];
  for (let full = true; full;) {
    await breathe(job, 0);
    const page = await db
      .selectFrom('item')
      .selectAll()
      .where('deleted', '=', 0)
      .where('id', '>', items.at(-1)?.id ?? 0)
      .orderBy('id')
      .limit(PAGE)
      .execute();
    items.push(...page);
    full = page.length === PAGE;
  }
  return [...items.filter(item => !item.archived), ...items.filter(item => item.archived)];
}

/** Pairs rows with the items that they stand for. No item is given to two rows. */
export async function matchItems(
  rows: readonly ImportRow[],
  items: readonly Item[],
  job: Job,
): Promise<Map<ImportRow, Item>> {
  const matches = new Map<ImportRow, Item>();
  // Backwards, so that pop() hands them out in order.
  const free = new Set([...items].reverse());
  for (const [index, { takes = () => true, key }] of PASSES.entries()) {
    const waiting = rows.filter(row => row.item && takes(row.item) && !matches.has(row));
    if (waiting.length === 0 || free.size === 0) {
      continue;
    }
    const pass = stage(job, index / PASSES.length, (index + 1) / PASSES.length);
    const byKey = new Map<string, Item[]>();
    await inTurn([...free], stage(pass, 0, 0.5), item => {
      const value = key(item, item.uuid);
      if (value && !byKey.get(value)?.push(item)) {
        byKey.set(value, [item]);
      }
    });
    await inTurn(waiting, stage(pass, 0.5, 1), row => {
      const value = row.item && key(row.item, row.uuid);
      const item = value && byKey.get(value)?.pop();
      if (item) {
        matches.set(row, item);
        free.delete(item);
      }
    });
  }
  return matches;
}

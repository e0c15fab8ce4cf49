import { insertRows } from '../database/bulk';
import { listOf } from '../database/fragments';
import type { Db } from '../database/tables';
import { nameKey } from '../value/text';

/** Finds categories, products or suppliers by name, adding those that are new. Returns each name's id. */
export async function ensureNamed(
  tx: Db,
  table: 'category' | 'product' | 'supplier',
  names: readonly string[],
): Promise<Map<string, number>> {
  const wanted = new Map<string, string>();
  names.forEach(name => wanted.has(nameKey(name)) || wanted.set(nameKey(name), name));
  const readIds = async () => {
    const rows = await tx
      .selectFrom(table)
      .select(['id', 'nameKey'])
      .where('nameKey', 'in', listOf([...wanted.keys()]))
      .execute();
    return new Map(rows.map(row => [row.nameKey, row.id]));
  };
  const known = await readIds();
  const added = [...wanted].filter(([key]) => !known.has(key));
  await insertRows(
    tx,
    table,
    added.map(([key, name]) => ({ name, nameKey: key })),
  );
  const ids = added.length > 0 ? await readIds() : known;
  return new Map(names.map(name => [name, ids.get(nameKey(name))!]));
}

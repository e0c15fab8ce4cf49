import { sql } from 'kysely';
import { DERIVED_TABLES } from '../database/derived';
import type { Db } from '../database/tables';

export interface Table {
  name: string;
  columns: string[];
  primaryKey: string[];
}

/** These belong to the device. A backup leaves them out, and a restore leaves them as they are. */
export const DEVICE_TABLES = ['entitlement', 'localState'] as const;

/** Every table, after the tables that it refers to. */
export async function readTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Record<keyof Table | 'parents', string>>`select own.name,
      (select json_group_array(name order by cid) from pragma_table_info(own.name)) as columns,
      (select json_group_array(name order by pk) from pragma_table_info(own.name) where pk > 0)
        as primaryKey,
      (select json_group_array("table") from pragma_foreign_key_list(own.name)) as parents
    from sqlite_schema as own where type = 'table' and name not glob 'sqlite_*'`.execute(db);
  const names = (json: string) => JSON.parse(json) as string[];
  const tables: Table[] = [];
  const visited = new Set<string>();
  const visit = ({ name, columns, primaryKey, parents }: (typeof rows)[number]) => {
    if (!visited.has(name)) {
      visited.add(name);
      rows.filter(row => names(parents).includes(row.name)).forEach(visit);
      tables.push({ name, columns: names(columns), primaryKey: names(primaryKey) });
    }
  };
  rows.forEach(visit);
  return tables;
}

/** Whatever is not named above, so that a table added later is never left out by mistake. */
export async function readBackedUpTables(db: Db): Promise<Table[]> {
  const skipped = [...DEVICE_TABLES, ...DERIVED_TABLES];
  return (await readTables(db)).filter(table => !skipped.includes(table.name));
}

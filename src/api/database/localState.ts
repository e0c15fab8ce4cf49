import type { z } from 'zod';
import type { Db } from './tables';

/** The value under `key`, or undefined if there is none of that shape. */
export async function readLocal<T>(
  db: Db,
  key: string,
  shape: z.ZodType<T>,
): Promise<T | undefined> {
  const row = await db
    .selectFrom('localState')
    .select('value')
    .where('key', '=', key)
    .executeTakeFirst();
  return row && shape.safeParse(JSON.parse(row.value)).data;
}

export async function writeLocal(db: Db, key: string, value: unknown): Promise<void> {
  await db
    .replaceInto('localState')
    .values({ key, value: JSON.stringify(value) })
    .execute();
}

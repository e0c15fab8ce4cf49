import { sql } from 'kysely';
import type { Db } from './tables';

/** A version 4 UUID in SQL, since Hermes has no secure random source of its own. */
export const NEW_UUID = `lower(printf('%s-%s-4%.3s-%x%.3s-%s', hex(randomblob(4)),
  hex(randomblob(2)), hex(randomblob(2)), 8 + (random() & 3), hex(randomblob(2)), hex(randomblob(6))))`;

export async function newUuid(db: Db): Promise<string> {
  return (await sql.raw<{ uuid: string }>(`select ${NEW_UUID} as uuid`).execute(db)).rows[0].uuid;
}

import { sql } from 'kysely';
import { Refusal } from '../refusal';
import { firstSchema } from './migrations/001-first-schema';
import type { Db } from './tables';

/** Each migration is a list of statements, numbered by its place. Never edit a released one. */
export const MIGRATIONS: readonly (readonly string[])[] = [firstSchema];

export async function schemaVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  return rows[0].user_version;
}

/** Runs, inside the caller's transaction, the migration that leads to `version`. */
export async function applyMigration(
  tx: Db,
  version: number,
  migrations: typeof MIGRATIONS = MIGRATIONS,
): Promise<void> {
  for (const statement of [...migrations[version - 1], `pragma user_version = ${version}`]) {
    await sql.raw(statement).execute(tx);
  }
}

export async function migrate(db: Db, migrations: typeof MIGRATIONS = MIGRATIONS): Promise<void> {
  const found = await schemaVersion(db);
  if (found > migrations.length) {
    throw new Refusal('These books were saved by a newer version. Update the app to open them.');
  }
  for (let version = found + 1; version <= migrations.length; version++) {
    await db.transaction().execute(tx => applyMigration(tx, version, migrations));
  }
}

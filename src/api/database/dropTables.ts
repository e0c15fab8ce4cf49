import { sql } from 'kysely';
import { flag, type Db } from './tables';

// They hold nothing of a customer, and overwriting them would keep all their pages in memory.
const BULKY = /^(old_)?(saleLine|stockMove|itemTotal|itemDay|itemMonth)$/;

export async function dropTables(tx: Db, names: readonly string[]): Promise<void> {
  try {
    for (const name of names) {
      await sql`pragma secure_delete = ${sql.lit(flag(!BULKY.test(name)))}`.execute(tx);
      await sql`drop table if exists ${sql.id(name)}`.execute(tx);
    }
  } finally {
    await sql`pragma secure_delete = on`.execute(tx);
  }
}

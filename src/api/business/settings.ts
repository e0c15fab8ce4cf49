import type { Selectable } from 'kysely';
import { z } from 'zod';
import { write, type Books } from '../books';
import { flag, type Db, type SettingsTable } from '../database/tables';
import { check } from '../refusal';
import { currencyRule, nameRule, rateRule } from '../value/rules';

export type Settings = Selectable<SettingsTable>;

export const businessSchema = z.object({
  name: nameRule,
  currency: currencyRule,
  taxRate: rateRule,
  pricesIncludeTax: z.boolean().optional(),
});

/** Null until the business has been set up. */
export async function getSettings(books: Books): Promise<Settings | null> {
  return (await books.db.selectFrom('settings').selectAll().executeTakeFirst()) ?? null;
}

/** For use inside a write, where the business is known to exist. */
export function readSettings(db: Db): Promise<Settings> {
  return db.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
}

export async function setUpBusiness(
  books: Books,
  input: z.input<typeof businessSchema>,
): Promise<void> {
  const { pricesIncludeTax = false, ...business } = check(businessSchema, input);
  await write(books, tx =>
    tx
      .insertInto('settings')
      .values({
        ...business,
        pricesIncludeTax: flag(pricesIncludeTax),
        id: 1,
        createdAt: books.now(),
      })
      .execute(),
  );
}

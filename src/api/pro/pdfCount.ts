import moment from 'moment';
import { z } from 'zod';
import { readLocal, writeLocal } from '../database/localState';
import type { Db } from '../database/tables';

const KEY = 'countedPdfs';
// Well past the free limit, where the count no longer matters.
const MOST = 20;
const countedSchema = z.array(z.object({ uuid: z.string(), at: z.number() }));

/** The sales that had their first PDF this month, in these books or in ones they replaced. */
export async function readCountedPdfs(
  db: Db,
  now: number,
): Promise<z.output<typeof countedSchema>> {
  const [from, to] = [+moment(now).startOf('month'), +moment(now).endOf('month')];
  const inBooks = await db
    .selectFrom('sale')
    .select(['uuid', 'invoiceGeneratedAt as at'])
    .where('invoiceGeneratedAt', '>=', from)
    .where('invoiceGeneratedAt', '<=', to)
    .limit(MOST)
    .$narrowType<{ at: number }>()
    .execute();
  const replaced = ((await readLocal(db, KEY, countedSchema)) ?? []).filter(
    ({ uuid, at }) => at >= from && at <= to && !inBooks.some(sale => sale.uuid === uuid),
  );
  return [...inBooks, ...replaced].slice(0, MOST);
}

/** Call before a restore drops the sales, or an older backup would give the PDFs back. */
export async function rememberCountedPdfs(tx: Db, now: number): Promise<void> {
  await writeLocal(tx, KEY, await readCountedPdfs(tx, now));
}

import moment from 'moment';
import type { Local } from '../database/localSchema';
import { readLocal, writeLocal } from '../database/localState';
import type { Db } from '../database/tables';

// Well past the free limit, where the count no longer matters.
const MOST = 20;

/** The sales that had their first PDF this month, in these books or in ones they replaced. */
export async function readCountedPdfs(db: Db, now: number): Promise<Local<'countedPdfs'>> {
  const [from, to] = [+moment(now).startOf('month'), +moment(now).endOf('month')];
  const inBooks = await db
    .selectFrom('sale')
    .select(['uuid', 'invoiceGeneratedAt as at'])
    .where('invoiceGeneratedAt', '>=', from)
    .where('invoiceGeneratedAt', '<=', to)
    .limit(MOST)
    .$narrowType<{ at: number }>()
    .execute();
  const replaced = ((await readLocal(db, 'countedPdfs')) ?? []).filter(
    ({ uuid, at }) => at >= from && at <= to && !inBooks.some(sale => sale.uuid === uuid),
  );
  return [...inBooks, ...replaced].slice(0, MOST);
}

/** Call before a restore drops the sales, or an older backup would give the PDFs back. */
export async function rememberCountedPdfs(tx: Db, now: number): Promise<void> {
  await writeLocal(tx, 'countedPdfs', await readCountedPdfs(tx, now));
}

import { sql, type Selectable } from 'kysely';
import type { Books } from '../books';
import { during } from '../database/fragments';
import { PAGE_SIZE, toPage, type Page } from '../database/page';
import type { Db, SaleLineTable, SaleTable } from '../database/tables';
import { ALL_DAYS, dayOf, inOrder, type Day, type DayRange } from '../value/day';
import type { Money } from '../value/units';
import { salesTotals } from '../report/profit';

export type Sale = Selectable<SaleTable> & { customerName: string | null };
export type SaleLine = Selectable<SaleLineTable>;
export type SaleDetail = Sale & { lines: SaleLine[] };

const ROW = ['number', 'day', 'soldAt', 'total', 'profit', 'status'] as const;

export type SaleRow = Pick<Sale, 'id' | 'customerName' | (typeof ROW)[number]>;
export type SaleCursor = Pick<Sale, 'day' | 'soldAt' | 'id'>;

export interface SaleFilter {
  range?: DayRange;
  customerId?: number | null;
  unpaid?: boolean;
}

const customerName = sql<string | null>`(select name from customer where id = customerId)`.as(
  'customerName',
);

/** Paid at the counter is paid on the sale's own day, wherever the device is now. */
export function paidDay({
  paidAt,
  soldAt,
  day,
}: Pick<Sale, 'paidAt' | 'soldAt' | 'day'>): Day | null {
  if (paidAt === null) {
    return null;
  }
  return paidAt === soldAt ? day : dayOf(paidAt);
}

export async function readSale(db: Db, id: number): Promise<SaleDetail | null> {
  const sale = await db
    .selectFrom('sale')
    .selectAll()
    .select(customerName)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!sale) {
    return null;
  }
  const lines = await db
    .selectFrom('saleLine')
    .selectAll()
    .where('saleId', '=', id)
    .orderBy('position')
    .execute();
  return { ...sale, lines };
}

export function getSale(books: Books, id: number): Promise<SaleDetail | null> {
  return readSale(books.db, id);
}

function filtered(db: Db, { range = ALL_DAYS, customerId, unpaid = false }: SaleFilter) {
  return db
    .selectFrom('sale')
    .where(during(range))
    .$if(Boolean(customerId), query => query.where('customerId', '=', customerId ?? 0))
    .$if(unpaid, query => query.where('status', '=', sql.lit('unpaid')));
}

/** Newest first, voided sales included. */
export async function listSales(
  books: Books,
  filter: SaleFilter = {},
  cursor: SaleCursor | null = null,
): Promise<Page<SaleRow, SaleCursor>> {
  const range = inOrder(filter.range ?? ALL_DAYS);
  // The range ends at the cursor, so the index is entered there whichever bound SQLite picks.
  let query = filtered(books.db, { ...filter, range: { ...range, to: cursor?.day ?? range.to } });
  if (cursor) {
    query = query.where(
      sql<boolean>`(day, soldAt, id) < (${cursor.day}, ${cursor.soldAt}, ${cursor.id})`,
    );
  }
  const rows = await query
    .select(['id', ...ROW, customerName])
    .orderBy('day', 'desc')
    .orderBy('soldAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return toPage(rows, ({ day, soldAt, id }) => ({ day, soldAt, id }));
}

/** How many sales the filter holds and what customers were charged for them, voids left out. */
export async function sumSales(
  books: Books,
  filter: SaleFilter = {},
): Promise<{ sales: number; total: Money }> {
  if (filter.customerId) {
    return filtered(books.db, filter)
      .where('status', '!=', 'void')
      .select([sql<number>`count(*)`.as('sales'), sql<Money>`coalesce(sum(total), 0)`.as('total')])
      .executeTakeFirstOrThrow();
  }
  const totals = await salesTotals(books.db, filter.range ?? ALL_DAYS);
  return filter.unpaid
    ? { sales: totals.unpaidSales, total: totals.unpaid }
    : { sales: totals.sales, total: totals.revenue + totals.tax };
}

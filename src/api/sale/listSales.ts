import { sql } from 'kysely';
import type { Books } from '../books';
import { during, total } from '../database/fragments';
import { PAGE_SIZE, toPage, type Page } from '../database/page';
import type { Db } from '../database/tables';
import { ALL_DAYS, inOrder, type DayRange } from '../value/day';
import type { Money } from '../value/units';
import { CUSTOMER_NAME, type Sale } from './findSales';
import { STANDING } from './status';

const ROW = ['id', 'kind', 'number', 'day', 'soldAt', 'total', 'profit'] as const;

export type SaleRow = Pick<Sale, 'customerName' | 'status' | 'owed' | (typeof ROW)[number]>;
export type SaleCursor = Pick<Sale, 'day' | 'soldAt' | 'id'>;

export interface SaleFilter {
  range?: DayRange;
  customerId?: number | null;
  /** Only those with something left to pay. */
  unpaid?: boolean;
}

const DEBTS = sql`(select saleId as id, customerId, day, soldAt, owed from debt where owed > 0)`;

function matching({ range = ALL_DAYS, customerId, unpaid }: SaleFilter) {
  return sql`${unpaid ? DEBTS : sql`sale`} where ${during(range)}
    ${customerId ? sql`and customerId = ${customerId}` : sql``}`;
}

/** Sales and returns, newest first, voided ones included. */
export async function listSales(
  books: Books,
  filter: SaleFilter = {},
  cursor: SaleCursor | null = null,
): Promise<Page<SaleRow, SaleCursor>> {
  const range = inOrder(filter.range ?? ALL_DAYS);
  const newestFirst = sql`day desc, soldAt desc, id desc`;
  // The range ends at the cursor, so the index is entered there whichever bound SQLite picks.
  const page = sql<number>`(select id from ${matching({ ...filter, range: { ...range, to: cursor?.day ?? range.to } })}
    ${cursor ? sql`and (day, soldAt, id) < (${cursor.day}, ${cursor.soldAt}, ${cursor.id})` : sql``}
    order by ${newestFirst} limit ${PAGE_SIZE})`;
  const rows = await books.db
    .selectFrom('sale')
    .select([...ROW, CUSTOMER_NAME, ...STANDING])
    .where('id', 'in', page)
    .orderBy(newestFirst)
    .execute();
  return toPage(rows, ({ day, soldAt, id }) => ({ day, soldAt, id }));
}

interface SalesSum {
  sales: number;
  total: Money;
}

async function sumCustomersSales(db: Db, filter: SaleFilter): Promise<SalesSum> {
  const { rows } = await (
    filter.unpaid
      ? sql<SalesSum>`select count(*) as sales, coalesce(sum(owed), 0) as total from ${matching(filter)}`
      : sql<SalesSum>`select count(*) filter (where kind = 'sale') as sales, coalesce(sum(total), 0) as total
        from ${matching(filter)} and voidedAt is null`
  ).execute(db);
  return rows[0];
}

/** How many sales the filter holds, and their total less returns, or what is left to pay on them. */
export async function sumSales({ db }: Books, filter: SaleFilter = {}): Promise<SalesSum> {
  if (filter.customerId) {
    return sumCustomersSales(db, filter);
  }
  const days = await db
    .selectFrom('dayTotal')
    .select([total('sales'), total('revenue'), total('tax'), total('unpaidSales'), total('unpaid')])
    .where(during(filter.range ?? ALL_DAYS))
    .executeTakeFirstOrThrow();
  return filter.unpaid
    ? { sales: days.unpaidSales, total: days.unpaid }
    : { sales: days.sales, total: days.revenue + days.tax };
}

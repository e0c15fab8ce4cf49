import type { Books } from '../books';
import { during, total } from '../database/fragments';
import type { Db, Tables } from '../database/tables';
import type { DayRange } from '../value/day';
import { sum } from '../value/exact';
import type { Money } from '../value/units';

export type SalesTotals = Omit<Tables['dayTotal'], 'day'>;

export interface CategoryTotal {
  categoryId: number;
  name: string;
  amount: Money;
}

export interface ProfitAndLoss extends SalesTotals {
  grossProfit: Money;
  /** Largest first. Categories with nothing in the range are left out. */
  expensesByCategory: CategoryTotal[];
  expenses: Money;
  netProfit: Money;
}

export function salesTotals(db: Db, range: DayRange): Promise<SalesTotals> {
  return db
    .selectFrom('dayTotal')
    .select([
      total('sales'),
      total('revenue'),
      total('cost'),
      total('tax'),
      total('unpaidSales'),
      total('unpaid'),
    ])
    .where(during(range))
    .executeTakeFirstOrThrow();
}

/** The figures behind both Home and Reports. */
export async function profitAndLoss(
  { db }: Pick<Books, 'db'>,
  range: DayRange,
): Promise<ProfitAndLoss> {
  const sales = await salesTotals(db, range);
  const categories = await db
    .selectFrom('expenseCategory')
    .select(eb => [
      'id as categoryId',
      'name',
      eb
        .selectFrom('expense')
        .select(total('amount'))
        .whereRef('categoryId', '=', 'expenseCategory.id')
        .where(during(range))
        .$asScalar()
        .as('amount'),
    ])
    .orderBy('amount', 'desc')
    .orderBy('nameKey')
    .execute();
  const expensesByCategory = categories.filter(category => category.amount > 0);
  const expenses = sum(expensesByCategory.map(category => category.amount));
  const grossProfit = sales.revenue - sales.cost;
  return { ...sales, grossProfit, expensesByCategory, expenses, netProfit: grossProfit - expenses };
}

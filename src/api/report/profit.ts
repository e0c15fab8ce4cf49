import { sql } from 'kysely';
import type { Books } from '../books';
import { during, total } from '../database/fragments';
import type { Db, Tables } from '../database/tables';
import type { DayRange } from '../value/day';
import { sum } from '../value/exact';
import type { Money } from '../value/units';

export type DayTotals = Omit<Tables['dayTotal'], 'day'>;

export interface CategoryTotal {
  categoryId: number;
  name: string;
  amount: Money;
}

export interface ProfitAndLoss extends DayTotals {
  grossProfit: Money;
  /** Largest first, without reclaimed tax. Categories with nothing in the range are left out. */
  expensesByCategory: CategoryTotal[];
  /** Those that the owner entered. Losses, corrections and a cash shortage come on top. */
  expenses: Money;
  netProfit: Money;
}

const FIGURES = [
  'sales',
  'returns',
  'revenue',
  'returned',
  'cost',
  'tax',
  'uncosted',
  'entered',
  'sold',
  'lost',
  'correction',
  'cashShortage',
  'unpaidSales',
  'unpaid',
] as const;

export function dayTotals(db: Db, range: DayRange): Promise<DayTotals> {
  return db
    .selectFrom('dayTotal')
    .select(FIGURES.map(total))
    .where(during(range))
    .executeTakeFirstOrThrow();
}

/** The figures behind both Home and Reports. */
export async function profitAndLoss(
  { db }: Pick<Books, 'db'>,
  range: DayRange,
): Promise<ProfitAndLoss> {
  const days = await dayTotals(db, range);
  const { rows } = await sql<CategoryTotal>`select id as categoryId, name,
      (select coalesce(sum(amount - tax), 0) from expense
        where categoryId = expenseCategory.id and ${during(range)}) as amount
    from expenseCategory order by amount desc, nameKey`.execute(db);
  const expensesByCategory = rows.filter(category => category.amount > 0);
  const expenses = sum(expensesByCategory.map(category => category.amount));
  const grossProfit = days.revenue - days.cost;
  const netProfit = grossProfit - expenses - days.lost - days.correction - days.cashShortage;
  return { ...days, grossProfit, expensesByCategory, expenses, netProfit };
}

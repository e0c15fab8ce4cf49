import type { Generated } from 'kysely';
import type { Day } from '../../value/day';
import type { Money } from '../../value/units';
import type { Flag, Identified, Instant, Named } from './columns';

export interface ExpenseCategoryTable extends Named {
  deleted: Generated<Flag>;
}

export interface ExpenseTable extends Identified {
  day: Day;
  /** What was paid, with any tax. */
  amount: Money;
  /** The part that is reclaimed, and so is no expense. */
  tax: Generated<Money>;
  /** Paid in cash from the drawer. */
  fromDrawer: Generated<Flag>;
  categoryId: number;
  description: string;
  createdAt: Instant;
}

export interface ExpenseTables {
  expenseCategory: ExpenseCategoryTable;
  expense: ExpenseTable;
}

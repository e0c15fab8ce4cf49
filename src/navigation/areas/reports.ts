import type { DayRange, Period } from '../../api/value/day';
import { HomeScreen } from '../../component/home/HomeScreen';
import { onDemand } from '../../component/ui/onDemand';
import { isTrue, withId, withPeriod, type Area } from '../area';

export type ReportsRoutes = {
  Home: undefined;
  Expenses: { period?: Period } | undefined;
  /** The range and category are the filter of the list that opened it. */
  ExpenseEdit:
    ({ id?: number; fromDrawer?: boolean; categoryId?: number } & Partial<DayRange>) | undefined;
  Categories: undefined;
  Reports: { period?: Period } | undefined;
  Export: { period?: Period; everything?: boolean } | undefined;
};

export const reports = {
  Home: { link: '', screen: HomeScreen },
  Expenses: {
    link: withPeriod('expenses'),
    screen: onDemand(
      async () => (await import('../../component/expense/ExpensesScreen')).ExpensesScreen,
    ),
  },
  ExpenseEdit: {
    link: withId('expense/:id?', { fromDrawer: isTrue, categoryId: Number }),
    screen: onDemand(
      async () => (await import('../../component/expense/ExpenseEditScreen')).ExpenseEditScreen,
    ),
  },
  Categories: {
    link: 'categories',
    screen: onDemand(
      async () => (await import('../../component/expense/CategoriesScreen')).CategoriesScreen,
    ),
  },
  Reports: {
    link: withPeriod('reports'),
    screen: onDemand(
      async () => (await import('../../component/report/ReportsScreen')).ReportsScreen,
    ),
  },
  Export: {
    link: withPeriod('export', { everything: isTrue }),
    screen: onDemand(
      async () => (await import('../../component/export/ExportScreen')).ExportScreen,
    ),
  },
} satisfies Area<ReportsRoutes>;

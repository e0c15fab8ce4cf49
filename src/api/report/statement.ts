import type { Money } from '../value/units';
import type { ProfitAndLoss } from './profit';

/** A row of the statement, with an amount for each period that it is drawn up for. */
export interface StatementLine {
  id: string;
  label: string;
  /** A part explains the line above it. A total follows from the lines before it. */
  kind: 'line' | 'total' | 'revenuePart' | 'expensePart';
  amounts: Money[];
}

/** The statement as the screen, its file and the accountant's PDF all lay it out. */
export function statementLines(periods: readonly ProfitAndLoss[]): StatementLine[] {
  const line = (
    id: string,
    label: string,
    read: (period: ProfitAndLoss) => Money,
    kind: StatementLine['kind'] = 'line',
  ): StatementLine => ({ id, label, kind, amounts: periods.map(read) });
  const ifAny = (row: StatementLine) => (row.amounts.some(amount => amount !== 0) ? [row] : []);
  const categories = new Map(
    periods.flatMap(period => period.expensesByCategory).map(row => [row.categoryId, row.name]),
  );
  const spentOn = (id: number) => (period: ProfitAndLoss) =>
    period.expensesByCategory.find(row => row.categoryId === id)?.amount ?? 0;

  return [
    line('revenue', 'Revenue', period => period.revenue),
    ...(periods.some(period => period.returns > 0)
      ? [
          line('sales', 'Sales', period => period.revenue + period.returned, 'revenuePart'),
          line('returns', 'Returns', period => 0 - period.returned, 'revenuePart'),
        ]
      : []),
    line('cost', 'Cost of goods', period => period.cost),
    line('gross', 'Gross profit', period => period.grossProfit, 'total'),
    line('expenses', 'Expenses', period => period.expenses),
    ...[...categories].map(([id, name]) =>
      line(`category ${id}`, name, spentOn(id), 'expensePart'),
    ),
    ...ifAny(line('lost', 'Stock losses', period => period.lost)),
    ...ifAny(line('correction', 'Cost corrections', period => period.correction)),
    ...ifAny(line('shortage', 'Cash shortage', period => Math.max(period.cashShortage, 0))),
    ...ifAny(line('surplus', 'Cash surplus', period => Math.max(0 - period.cashShortage, 0))),
    line('net', 'Net profit', period => period.netProfit, 'total'),
  ];
}

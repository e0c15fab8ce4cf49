import type { ReactElement } from 'react';
import type { ProfitAndLoss } from '../../api/report/profit';
import { useFormat } from '../books/business';
import { FigureRow } from '../ui/Figure';
import { Column, Divider, Panel } from '../ui/Layout';
import { Text } from '../ui/Text';
import { space, themed } from '../ui/theme';

/** Profit and loss, and beneath it the two sums that are not profit. */
export function Statement({ statement }: { statement: ProfitAndLoss }): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  const { expensesByCategory, unpaidSales } = statement;
  return (
    <Column gap="sm">
      <Panel gap="sm">
        <Text variant="heading" role="heading" aria-level={2}>
          Profit and loss
        </Text>
        <FigureRow
          label="Revenue"
          detail={`· ${format.count(statement.sales, 'sale')}`}
          amount={statement.revenue}
        />
        <FigureRow label="Cost of goods" amount={statement.cost} />
        <Divider />
        <FigureRow label="Gross profit" amount={statement.grossProfit} variant="strong" />
        <FigureRow label="Expenses" amount={statement.expenses} />
        {expensesByCategory.length > 0 && (
          <Column gap="xs" style={styles.categories}>
            {expensesByCategory.map(({ categoryId, name, amount }) => (
              <FigureRow key={categoryId} label={name} amount={amount} variant="caption" />
            ))}
          </Column>
        )}
        {statement.lost !== 0 && <FigureRow label="Stock losses" amount={statement.lost} />}
        {statement.correction !== 0 && (
          <FigureRow label="Cost corrections" amount={statement.correction} />
        )}
        <Divider />
        <FigureRow label="Net profit" amount={statement.netProfit} variant="heading" />
      </Panel>
      <Panel gap="sm">
        <FigureRow label="Tax collected" amount={statement.tax} />
        <FigureRow
          label="Unpaid"
          detail={unpaidSales > 0 ? `· ${format.count(unpaidSales, 'sale')}` : undefined}
          amount={statement.unpaid}
        />
        <Text variant="caption" color="muted">
          Revenue leaves out tax, and includes unpaid sales.
        </Text>
      </Panel>
    </Column>
  );
}

const useStyles = themed(colors => ({
  categories: { paddingLeft: space.md, borderLeftWidth: 2, borderColor: colors.line },
}));

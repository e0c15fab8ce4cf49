import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Dashboard } from '../../api/report/dashboard';
import type { Money } from '../../api/value/units';
import { Figure, FigureRow } from '../ui/Figure';
import { Cells, Column, Display, Panel } from '../ui/Layout';
import { useWide } from '../screen/pane';
import { space } from '../ui/theme';
import { WeekChart } from './WeekChart';

interface Props {
  dashboard: Dashboard;
  /** The period's dates, in words. */
  dates: string;
}

export function HomeFigures({ dashboard, dates }: Props): ReactElement {
  const { profit, inventoryValue, trend } = dashboard;
  const wide = useWide();
  const net = { label: 'Net profit', amount: profit.netProfit, onDisplay: true };
  const card = (label: string, amount: Money) => (
    <Panel style={[styles.card, !wide && styles.low]}>
      <Figure label={label} amount={amount} />
    </Panel>
  );
  const revenue = card('Revenue', profit.revenue);
  const grossProfit = card('Gross profit', profit.grossProfit);

  if (wide) {
    return (
      <Column gap="sm">
        <Cells>
          <Display style={styles.card}>
            <Figure {...net} variant="hero" />
          </Display>
          {revenue}
          {grossProfit}
          {card('Inventory value', inventoryValue)}
        </Cells>
        <Display>
          <WeekChart trend={trend} height={150} />
        </Display>
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <Display gap="sm">
        <Figure {...net} detail={`· ${dates}`} variant="hero" />
        <WeekChart trend={trend} height={48} />
      </Display>
      <Cells>
        {revenue}
        {grossProfit}
      </Cells>
      <Panel style={styles.low}>
        <FigureRow label="Inventory value" amount={inventoryValue} variant="strong" />
      </Panel>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
  low: { paddingVertical: space.md },
});

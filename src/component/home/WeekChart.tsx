import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Dashboard } from '../../api/report/dashboard';
import { useFormat } from '../books/business';
import { Column } from '../ui/Layout';
import { Measured } from '../ui/Measured';
import { onDemand } from '../ui/onDemand';
import { Text } from '../ui/Text';

const WeekBars = onDemand(async () => (await import('./WeekBars')).WeekBars);

interface Props {
  trend: Dashboard['trend'];
  height: number;
}

/** Seven days of revenue, drawn for the display. */
export function WeekChart({ trend, height }: Props): ReactElement {
  const format = useFormat();
  const spoken = trend.map(
    ({ day, revenue }) => `${format.day(day, 'short')} ${format.money(revenue)}`,
  );
  const best = Math.max(...trend.map(point => point.revenue));
  return (
    <Column gap="xs" accessible role="img" aria-label={`Sales by day: ${spoken.join(', ')}`}>
      <Text variant="caption" color="glowMuted">
        Sales by day{best > 0 && ` · best ${format.money(best)}`}
      </Text>
      <View style={[styles.bars, { height }]}>
        <Measured>
          {width => (
            <WeekBars values={trend.map(point => point.revenue)} width={width} height={height} />
          )}
        </Measured>
      </View>
      <View style={styles.days}>
        {trend.map(({ day }) => (
          <Column fill key={day}>
            <Text
              variant="caption"
              color="glowMuted"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {format.day(day, 'weekday')}
            </Text>
          </Column>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bars: { overflow: 'hidden', pointerEvents: 'none' },
  days: { flexDirection: 'row' },
});

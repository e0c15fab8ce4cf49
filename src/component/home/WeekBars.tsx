import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { useColors } from '../common/theme';

const GAP = 8;

interface Props {
  values: number[];
  width: number;
  height: number;
}

export function WeekBars({ values, width, height }: Props): ReactElement {
  const colors = useColors();
  const top = Math.max(1, ...values);
  return (
    <BarChart
      // A day with no sales keeps a dim sliver, so that the row still reads as seven days.
      data={values.map(value => ({
        value: Math.max(value / top, 0.04),
        frontColor: value > 0 ? colors.glow : `${colors.glow}40`,
      }))}
      maxValue={1}
      width={width}
      height={height}
      barWidth={width / values.length - GAP}
      spacing={GAP}
      initialSpacing={0}
      endSpacing={0}
      barBorderRadius={2}
      hideAxesAndRules
      hideYAxisText
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      yAxisExtraHeight={0}
      xAxisLabelsHeight={0}
      disableScroll
      disablePress
    />
  );
}

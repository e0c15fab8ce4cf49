/** Makes the chart library draw its bars alone, exactly in the width and height given. */
export const BARE_CHART = {
  endSpacing: 0,
  hideAxesAndRules: true,
  hideYAxisText: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  yAxisExtraHeight: 0,
  xAxisLabelsHeight: 0,
  disableScroll: true,
  disablePress: true,
} as const;

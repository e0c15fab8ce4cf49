import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LimitReached } from '../../api/pro/limits';
import { getReport, type Report } from '../../api/report/report';
import { rangeOf } from '../../api/value/day';
import { useRead } from '../books/books';
import { useFormat, useToday } from '../books/business';
import { Choices } from '../ui/Choices';
import { RangePicker, usePeriodText } from '../date/dates';
import { Figure } from '../ui/Figure';
import { Column, Display } from '../ui/Layout';
import { ReadFailed } from '../ui/Loaded';
import { useWide } from '../screen/pane';
import { usePeriod } from '../date/period';
import { Screen } from '../screen/Screen';
import { Scroll } from '../screen/Scroll';
import { space } from '../ui/theme';
import { Toolbar } from '../ui/Toolbar';
import { Breakdown, type By } from './Breakdown';
import { ReportActions } from './ReportActions';
import { ReportLimit } from './ReportLimit';
import { Statement } from './Statement';
import { TrendChart } from './TrendChart';

const PRESETS = ['today', 'week', 'thirtyDays', 'month', 'lastMonth', 'year'] as const;
const BREAKDOWNS = [
  { value: 'item', label: 'By item' },
  { value: 'day', label: 'By day' },
] as const;
const VIEWS = [{ value: 'summary', label: 'Summary' }, ...BREAKDOWNS] as const;

/** Above the statement, which ends on the same figure, a screen reader gets only the dates. */
function Headline({ report, repeated }: { report: Report; repeated: boolean }) {
  const dates = useFormat().range(report.range);
  return (
    <Display accessible={repeated} role="group" aria-label={dates}>
      <Column aria-hidden={repeated}>
        <Figure
          label="Net profit"
          detail={`· ${dates}`}
          amount={report.statement.netProfit}
          variant="hero"
          onDisplay
        />
      </Column>
    </Display>
  );
}

export function ReportsScreen(): ReactElement {
  // The free plan always covers these days, which is not so of a month on its 31st.
  const [period, setPeriod] = usePeriod('thirtyDays');
  const [view, setView] = useState<By | 'summary'>('summary');
  const range = rangeOf(period, useToday());
  const dates = usePeriodText(period);
  const wide = useWide();
  const { data, error, refetch } = useRead(['report', range], books => getReport(books, range));
  const report = error ? undefined : data;

  const picker = <RangePicker presets={PRESETS} value={period} onChange={setPeriod} />;
  const problem =
    error instanceof LimitReached ? (
      <ReportLimit dates={dates} onShorten={() => setPeriod('thirtyDays')} />
    ) : (
      error && <ReadFailed retry={refetch} />
    );
  const chart = report && <TrendChart key={JSON.stringify(report.range)} trend={report.trend} />;
  const by = view === 'summary' ? undefined : view;

  return (
    <Screen
      title="Reports"
      scroll={false}
      full={wide}
      footer={!error && <ReportActions period={period} range={range} />}
    >
      {wide ? (
        <>
          <Toolbar>{picker}</Toolbar>
          {problem}
          {report && (
            <Column fill style={styles.panes}>
              <Column style={styles.statement}>
                <Scroll contentContainerStyle={styles.statementContent}>
                  <Headline report={report} repeated />
                  <Statement statement={report.statement} />
                </Scroll>
              </Column>
              <Breakdown
                report={report}
                by={by ?? 'item'}
                header={
                  <Column gap="sm">
                    {chart}
                    <Choices
                      label="Sales"
                      choices={BREAKDOWNS}
                      value={by ?? 'item'}
                      onChange={setView}
                    />
                  </Column>
                }
              />
            </Column>
          )}
        </>
      ) : (
        <Breakdown
          report={report}
          by={by}
          header={
            <Column gap="sm">
              {picker}
              {problem}
              {report && <Headline report={report} repeated={!by} />}
              {report && <Choices label="Show" choices={VIEWS} value={view} onChange={setView} />}
              {report && !by && <Statement statement={report.statement} />}
              {!by && chart}
            </Column>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  statement: { width: '42%', maxWidth: 480 },
  statementContent: { paddingLeft: space.lg, paddingBottom: space.lg, gap: space.sm },
});

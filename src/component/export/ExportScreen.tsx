import { useState, type ReactElement } from 'react';
import { getPlan } from '../../api/pro/limits';
import { chooseDialect, getDialect, type Dialect } from '../../api/csv/dialect';
import { DATASETS, exportData, type DatasetName } from '../../api/export/exportData';
import { rangeOf } from '../../api/value/day';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useFormat, useToday } from '../books/business';
import { Choices, type Choice } from '../ui/Choices';
import { RangePicker, usePeriodText } from '../date/dates';
import { Icon } from '../ui/Icon';
import { Key } from '../ui/Key';
import { Column, Panel, Row, Section } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { usePeriod } from '../date/period';
import { Screen } from '../screen/Screen';
import { Text } from '../ui/Text';
import { useColors } from '../ui/theme';
import { useToast } from '../screen/toast';
import { useSave } from '../form/useSave';
import { JobProgress } from '../job/JobProgress';
import { useJob } from '../job/useJob';

const CONTENTS: Record<DatasetName, { label: string; holds: string }> = {
  sales: { label: 'Sales', holds: 'A row for each sale, with its tax and profit' },
  saleLines: { label: 'Sale lines', holds: 'A row for each item on each sale' },
  expenses: { label: 'Expenses', holds: 'A row for each expense, with its category' },
  items: { label: 'Items', holds: 'Every item, with its stock and prices today' },
  customers: { label: 'Customers', holds: 'Every customer, with their contact details' },
};
const NAMES = Object.keys(CONTENTS) as DatasetName[];

const DATA_CHOICES: Choice<DatasetName | 'all'>[] = [
  ...NAMES.map(value => ({ value, label: CONTENTS[value].label })),
  { value: 'all', label: 'Everything' },
];
const DIALECT_CHOICES: Choice<Dialect>[] = [
  { value: 'comma', label: 'Commas, 12.50' },
  { value: 'semicolon', label: 'Semicolons, 12,50' },
];
const WORDS = {
  label: 'Exporting',
  failure: "Couldn't export, so nothing was shared. Check your free space and try again.",
};

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const [chosen, setChosen] = useState<DatasetName | 'all'>(
    route.params?.everything ? 'all' : 'sales',
  );
  const [period, setPeriod] = usePeriod('month');
  const today = useToday();
  const dates = usePeriodText(period);
  const format = useFormat();
  const colors = useColors();
  const toast = useToast();
  const job = useJob();
  const { save } = useSave();
  const plan = useRead(['plan'], getPlan).data;
  const dialect = useRead(['csvDialect'], getDialect).data;
  const datasets = chosen === 'all' ? NAMES : [chosen];
  const range = rangeOf(period, today);

  const start = () =>
    job.run(WORDS, async (books, progress) => {
      const rows = await exportData(books, { datasets, range }, progress);
      if (rows !== null) {
        toast(`Exported ${format.count(rows, 'row')}`);
      }
    });

  return (
    <Screen
      title="Export"
      footer={
        <JobProgress job={job}>
          <Key label="Export CSV" icon="tray-arrow-up" tone="main" shape="large" onPress={start} />
        </JobProgress>
      }
    >
      {plan?.isPro === false && (
        <Notice
          icon="star-four-points-outline"
          text="Export is part of Pro. Backups, in Settings, are free."
        />
      )}
      <Section title="What to export">
        <Choices label="Data" choices={DATA_CHOICES} value={chosen} onChange={setChosen} />
      </Section>
      {datasets.some(name => DATASETS[name].dated) && (
        <Section title="Period">
          <RangePicker
            presets={['today', 'week', 'thirtyDays', 'month', 'lastMonth', 'year', 'all']}
            value={period}
            onChange={setPeriod}
          />
        </Section>
      )}
      <Section title="Separator">
        <Choices
          label="Separator"
          choices={DIALECT_CHOICES}
          value={dialect ?? null}
          onChange={value => save(books => chooseDialect(books, value))}
        />
        <Text variant="caption" color="muted">
          All in one column? Try the other separator.
        </Text>
      </Section>
      <Panel>
        {datasets.map(name => (
          <Row key={name} gap="md">
            <Icon name="file-table-outline" color={colors.main} />
            <Column fill>
              <Text variant="label">
                {[CONTENTS[name].label, DATASETS[name].dated && dates].filter(Boolean).join(' · ')}
              </Text>
              <Text variant="caption" color="muted">
                {CONTENTS[name].holds}
              </Text>
            </Column>
          </Row>
        ))}
      </Panel>
    </Screen>
  );
}

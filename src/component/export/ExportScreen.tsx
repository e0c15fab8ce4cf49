import { useState, type ReactElement } from 'react';
import { getPlan } from '../../api/pro/limits';
import {
  chooseDialect,
  chooseKeepZeros,
  getDialect,
  keepsZeros,
  type Dialect,
} from '../../api/csv/dialect';
import { DATASETS, exportData, type DatasetName } from '../../api/export/exportData';
import { exportAccounts } from '../../api/export/exportAccounts';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { Choices, type Choice } from '../ui/Choices';
import { PeriodKeys } from '../date/PeriodKeys';
import { Icon, type IconName } from '../ui/Icon';
import { Key } from '../ui/Key';
import { Column, Panel, Row, Section } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { usePeriod, usePeriodText, useRange } from '../date/period';
import { Screen } from '../screen/Screen';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { useColors } from '../ui/theme';
import { useToast } from '../screen/toast';
import { useSave } from '../form/useSave';
import { JobProgress } from '../job/JobProgress';
import { useBackgroundJob } from '../job/background';

const CONTENTS: Record<DatasetName, { label: string; holds: string }> = {
  sales: { label: 'Sales', holds: 'A row for each sale and return, with its tax and profit' },
  saleLines: { label: 'Sale lines', holds: 'A row for each item on each sale' },
  payments: { label: 'Payments', holds: 'A row for each payment and refund' },
  expenses: { label: 'Expenses', holds: 'A row for each expense, with its category' },
  items: { label: 'Items', holds: 'Every item, with its stock and prices today' },
  customers: { label: 'Customers', holds: 'Every customer, with their contact details' },
  journal: { label: 'Journal', holds: 'Debits and credits, one entry a day' },
};
const NAMES = Object.keys(CONTENTS) as DatasetName[];

type Chosen = DatasetName | 'all' | 'accounts';

const DATA_CHOICES: Choice<Chosen>[] = [
  ...NAMES.map(value => ({ value, label: CONTENTS[value].label })),
  { value: 'all', label: 'Everything' },
  { value: 'accounts', label: 'For the accountant' },
];
const DIALECT_CHOICES: Choice<Dialect>[] = [
  { value: 'comma', label: 'Commas, 12.50' },
  { value: 'semicolon', label: 'Semicolons, 12,50' },
];
const WORDS = {
  label: 'Exporting',
  failure: "Couldn't export, so nothing was shared. Try again.",
};

function FileRow({ icon, name, holds }: { icon: IconName; name: string; holds: string }) {
  return (
    <Row gap="md">
      <Icon name={icon} color={useColors().main} />
      <Column fill>
        <Text variant="label">{name}</Text>
        <Text variant="caption" color="muted">
          {holds}
        </Text>
      </Column>
    </Row>
  );
}

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const [chosen, setChosen] = useState<Chosen>(route.params?.everything ? 'accounts' : 'sales');
  const [period, setPeriod] = usePeriod('month');
  const dates = usePeriodText(period);
  const format = useFormat();
  const toast = useToast();
  const job = useBackgroundJob('export');
  const { save } = useSave();
  const plan = useRead(['plan'], getPlan).data;
  const dialect = useRead(['csvDialect'], getDialect).data;
  const zeros = useRead(['csvKeepsZeros'], keepsZeros).data ?? false;
  const accounts = chosen === 'accounts';
  const datasets = chosen === 'all' || chosen === 'accounts' ? NAMES : [chosen];
  const range = useRange(period);

  const start = () =>
    job.run(WORDS, async (books, progress) => {
      if (accounts) {
        return exportAccounts(books, range, progress);
      }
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
          <Key
            label={accounts ? 'Share all files' : 'Export CSV'}
            icon="tray-arrow-up"
            tone="main"
            shape="large"
            onPress={start}
          />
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
          <PeriodKeys allTime value={period} onChange={setPeriod} />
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
      {datasets.some(name => ['items', 'saleLines', 'customers'].includes(name)) && (
        <Toggle
          label="Keep leading zeros"
          hint="So that a spreadsheet shows barcodes whole. Turn off for other programs."
          value={zeros}
          onChange={keep => save(books => chooseKeepZeros(books, keep))}
        />
      )}
      <Panel>
        {accounts && (
          <FileRow
            icon="file-document-outline"
            name={`Statement · ${dates}`}
            holds="A PDF of profit, stock, debts and tax, beside the period before"
          />
        )}
        {datasets.map(name => (
          <FileRow
            key={name}
            icon="file-table-outline"
            name={[CONTENTS[name].label, DATASETS[name].dated && dates].filter(Boolean).join(' · ')}
            holds={CONTENTS[name].holds}
          />
        ))}
      </Panel>
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { getDashboard } from '../../api/report/dashboard';
import { rangeOf, type Period } from '../../api/value/day';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useSettings, useToday } from '../books/business';
import { RangePicker, usePeriodText } from '../date/dates';
import { Key } from '../ui/Key';
import { Cells } from '../ui/Layout';
import { Loaded } from '../ui/Loaded';
import { useWide } from '../screen/pane';
import { Screen } from '../screen/Screen';
import { Text } from '../ui/Text';
import { BackupReminder } from '../backup/BackupReminder';
import { HomeFigures } from './HomeFigures';
import { HomePrompts } from './HomePrompts';

const DESTINATIONS = [
  ['Items', 'tag-outline'],
  ['Sales', 'receipt-text-outline'],
  ['Expenses', 'wallet-outline'],
  ['Customers', 'account-multiple-outline'],
  ['Reports', 'chart-box-outline'],
  ['Settings', 'cog-outline'],
] as const;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const [period, setPeriod] = useState<Period>('today');
  const today = useToday();
  const range = rangeOf(period, today);
  const dates = usePeriodText(period);
  const wide = useWide();
  const query = useRead(['dashboard', range], books => getDashboard(books, range));

  return (
    <Screen
      title={useSettings().name}
      full={wide}
      actions={wide && <Text color="muted">{dates}</Text>}
      footer={
        <Cells>
          <Key
            label="Add expense"
            shape="large"
            onPress={() => navigation.navigate('ExpenseEdit')}
          />
          <Key
            label="New Sale"
            icon="cash-register"
            tone="main"
            shape="large"
            onPress={() => navigation.navigate('NewSale')}
          />
        </Cells>
      }
    >
      <RangePicker
        presets={['today', 'week', 'thirtyDays', 'month']}
        value={period}
        onChange={setPeriod}
      />
      <Loaded query={query}>
        {dashboard => (
          <>
            <HomeFigures dashboard={dashboard} dates={dates} />
            <HomePrompts dashboard={dashboard} />
          </>
        )}
      </Loaded>
      {!query.isPending && (
        <Cells min={90}>
          {DESTINATIONS.map(([name, icon]) => (
            <Key
              key={name}
              label={name}
              icon={icon}
              shape="stacked"
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </Cells>
      )}
      <BackupReminder />
    </Screen>
  );
}

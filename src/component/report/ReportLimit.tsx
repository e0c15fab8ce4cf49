import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FREE_REPORT_DAYS } from '../../api/pro/limits';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';

interface Props {
  /** The dates that were asked for, in words. */
  dates: string;
  onShorten: () => void;
}

/** Stands in for a report that starts earlier than the free plan goes. */
export function ReportLimit({ dates, onShorten }: Props): ReactElement {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon="lock-outline"
      title={`Free reports cover the last ${FREE_REPORT_DAYS} days`}
      text={`Upgrade to Pro to see ${dates}. Your older records are all still here.`}
    >
      <Key label="Upgrade" tone="main" onPress={() => navigate('Paywall', { limit: 'reports' })} />
      <Key label={`Last ${FREE_REPORT_DAYS} days`} onPress={onShorten} />
    </EmptyState>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Dashboard } from '../../api/report/dashboard';
import { useFormat } from '../books/business';
import { Key } from '../ui/Key';
import { Row } from '../ui/Layout';

// Each is as wide as its words need, so that an amount is not split from its count.
const PROMPT = { tone: 'warning', shape: 'small', style: { flexGrow: 1, flexShrink: 1 } } as const;

/** What needs the owner next: first steps in a new shop, then low stock and debts. */
export function HomePrompts({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { activeItems, hasSales, lowItems, owed } = dashboard;
  const { navigate } = useNavigation();
  const format = useFormat();
  if (activeItems > 0 && hasSales && lowItems === 0 && owed.unpaidSales === 0) {
    return null;
  }
  return (
    <Row wrap>
      {activeItems === 0 && (
        <Key
          label="Add your first item"
          icon="tag-plus-outline"
          {...PROMPT}
          onPress={() => navigate('ItemEdit')}
        />
      )}
      {!hasSales && (
        <Key
          label="Record a sale"
          icon="cash-register"
          {...PROMPT}
          onPress={() => navigate('NewSale')}
        />
      )}
      {lowItems > 0 && (
        <Key
          label={`${format.count(lowItems, 'item')} low`}
          icon="alert-outline"
          {...PROMPT}
          onPress={() => navigate('Items', { filter: 'low' })}
        />
      )}
      {owed.unpaidSales > 0 && (
        <Key
          label={`${format.count(owed.unpaidSales, 'unpaid', 'unpaid')} · ${format.money(owed.unpaid)}`}
          icon="clock-outline"
          {...PROMPT}
          onPress={() => navigate('Sales', { unpaid: true })}
        />
      )}
    </Row>
  );
}

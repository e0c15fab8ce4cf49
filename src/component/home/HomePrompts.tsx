import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Dashboard } from '../../api/report/dashboard';
import { useFormat } from '../common/business';
import { Key } from '../common/Key';
import { Cells } from '../common/Layout';

/** What needs the owner next: first steps in a new shop, then low stock and debts. */
export function HomePrompts({ dashboard }: { dashboard: Dashboard }): ReactElement | null {
  const { activeItems, hasSales, lowItems, owed } = dashboard;
  const { navigate } = useNavigation();
  const format = useFormat();
  if (activeItems > 0 && hasSales && lowItems === 0 && owed.unpaidSales === 0) {
    return null;
  }
  return (
    <Cells min={150}>
      {activeItems === 0 && (
        <Key
          label="Add your first item"
          icon="tag-plus-outline"
          tone="warning"
          shape="small"
          onPress={() => navigate('ItemEdit')}
        />
      )}
      {!hasSales && (
        <Key
          label="Record a sale"
          icon="cash-register"
          tone="warning"
          shape="small"
          onPress={() => navigate('NewSale')}
        />
      )}
      {lowItems > 0 && (
        <Key
          label={`${format.count(lowItems, 'item')} low`}
          icon="alert-outline"
          tone="warning"
          shape="small"
          onPress={() => navigate('Items', { filter: 'low' })}
        />
      )}
      {owed.unpaidSales > 0 && (
        <Key
          label={`${format.count(owed.unpaidSales, 'unpaid', 'unpaid')} · ${format.money(owed.unpaid)}`}
          icon="clock-outline"
          tone="warning"
          shape="small"
          onPress={() => navigate('Sales', { unpaid: true })}
        />
      )}
    </Cells>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listHistory, type HistoryCursor, type HistoryRow } from '../../api/stock/history';
import type { Item } from '../../api/item/item';
import { dayOf } from '../../api/value/day';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../books/business';
import { EmptyState } from '../ui/EmptyState';
import { Reading } from '../ui/Figure';
import { Display } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../screen/PagedList';
import { Screen } from '../screen/Screen';
import { REASON_LABELS } from '../ui/reasonLabels';
import { Text } from '../ui/Text';
import { WithItem } from '../item/WithItem';

function ChangeRow({ row }: { row: HistoryRow }) {
  const format = useFormat();
  const { navigate } = useNavigation();
  const { saleId, saleNumber, quantity: change, unit, createdAt: at } = row;
  const cost = row.unitCost === null ? 'no cost' : format.cost(row.unitCost, 'list');
  const titles = {
    ...REASON_LABELS,
    carried: 'Opening balance',
    revalued: `Cost set to ${cost}`,
    returned: `Returned on ${saleNumber}`,
    opened: `Opened at ${cost}`,
    received: `Received at ${cost}`,
    corrected: 'Corrected',
    sold: `Sold on ${saleNumber}`,
    voided: `Voided ${saleNumber}`,
  };
  return (
    <ListRow
      title={titles[row.kind]}
      detail={`${format.day(dayOf(at))}, ${format.time(at)}`}
      value={(change > 0 ? '+' : '') + format.quantity(change, unit)}
      valueDetail={`${format.quantity(row.balance, unit)} in stock`}
      onPress={saleId === null ? undefined : () => navigate('SaleDetail', { id: saleId })}
    />
  );
}

function History({ item }: { item: Item }) {
  const stock = useFormat().quantity(item.quantity, item.unit);
  return (
    <Screen title="Stock history" scroll={false}>
      <PagedList<HistoryRow, HistoryCursor>
        queryKey={['history', item.id]}
        read={(books, cursor) => listHistory(books, item.id, cursor)}
        header={
          <Display gap="xs">
            <Reading
              label="In stock"
              value={stock}
              loss={item.quantity < 0}
              variant="hero"
              onDisplay
            />
            <Text variant="label" color="glowMuted">
              {item.name}
            </Text>
          </Display>
        }
        row={row => <ChangeRow row={row} />}
        empty={
          <EmptyState
            icon="history"
            title="No changes yet"
            text="Receive or sell this item, and each change of its stock shows here."
          />
        }
      />
    </Screen>
  );
}

export function StockHistoryScreen({ route }: ScreenProps<'StockHistory'>): ReactElement {
  return <WithItem id={route.params.id}>{item => <History item={item} />}</WithItem>;
}

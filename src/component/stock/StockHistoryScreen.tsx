import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Item } from '../../api/item/item';
import { listHistory, type HistoryCursor, type HistoryRow } from '../../api/stock/history';
import { dayOf } from '../../api/value/day';
import type { ScreenProps } from '../../navigation/routes';
import { useFormat } from '../books/business';
import { WithItem } from '../item/WithItem';
import { PagedList } from '../screen/PagedList';
import { Screen } from '../screen/Screen';
import { EmptyState } from '../ui/EmptyState';
import { Figure, Reading } from '../ui/Figure';
import { Cells, Column, Display } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { moveTitle, worthText } from './moveWords';
import { ARCHIVED_NOTE, joined, signedQuantity } from './words';

function MoveRow({ row }: { row: HistoryRow }) {
  const format = useFormat();
  const { navigate } = useNavigation();
  const { saleId, documentId, quantity, unit, day, createdAt } = row;
  const made = dayOf(createdAt);
  const when = joined(
    `${format.day(made)}, ${format.time(createdAt)}`,
    day !== made && `counts on ${format.day(day)}`,
  );
  let open: (() => void) | undefined;
  if (saleId !== null) {
    open = () => navigate('SaleDetail', { id: saleId });
  } else if (documentId !== null) {
    open = () => navigate('StockDocument', { id: documentId });
  }
  return (
    <ListRow
      title={moveTitle(row, format)}
      detail={[when, worthText(row, format)].filter(Boolean).join('\n')}
      value={quantity === 0 ? '–' : signedQuantity(quantity, unit, format)}
      valueDetail={`${format.quantity(row.balance, unit)} in stock`}
      onPress={open}
    />
  );
}

function History({ item }: { item: Item }) {
  const format = useFormat();
  const cost = item.unitCost === null ? 'No cost' : `Average cost ${format.cost(item.unitCost)}`;
  return (
    <Screen title="Stock history" scroll={false}>
      <PagedList<HistoryRow, HistoryCursor>
        queryKey={['history', item.id]}
        read={(books, cursor) => listHistory(books, item.id, cursor)}
        header={
          <Column gap="sm">
            <Display gap="xs">
              <Cells min={110}>
                <Reading
                  label="In stock"
                  value={format.quantity(item.quantity, item.unit)}
                  loss={item.quantity < 0}
                  variant="hero"
                  onDisplay
                />
                <Figure label="Worth" amount={item.worth} variant="hero" onDisplay />
              </Cells>
              <Text variant="label" color="glowMuted">
                {joined(item.name, cost)}
              </Text>
            </Display>
            {item.archived === 1 && <Notice text={ARCHIVED_NOTE} />}
          </Column>
        }
        row={row => <MoveRow row={row} />}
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

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  listSlowStock,
  SLOW_AFTER_DAYS,
  sumSlowStock,
  type SlowRow,
} from '../../api/stock/reorder';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { PagedList } from '../screen/PagedList';
import { EmptyState } from '../ui/EmptyState';
import { Figure } from '../ui/Figure';
import { Display } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { joined } from './words';

const DAYS_IN_MONTH = 30;

/** Stock that is hardly selling, and the money in it. */
export function SlowStockList({ basis }: { basis: { findsSlow: boolean } }): ReactElement {
  const format = useFormat();
  const { navigate } = useNavigation();
  const { data: all } = useRead(['slowTotal'], sumSlowStock);
  const row = ({ id, name, unit, stock, days, daysLeft, worth }: SlowRow) => (
    <ListRow
      title={name}
      detail={joined(
        `${format.quantity(stock, unit)} in stock`,
        daysLeft === null
          ? `None sold in ${format.count(days, 'day')}`
          : `Enough for ${format.count(Math.floor(daysLeft / DAYS_IN_MONTH), 'month')}`,
      )}
      value={format.money(worth)}
      onPress={() => navigate('StockHistory', { id })}
    />
  );
  return (
    <PagedList<SlowRow, number>
      queryKey={['slowStock']}
      read={listSlowStock}
      row={row}
      header={
        all?.items ? (
          <Display gap="xs">
            <Figure label="Tied up" amount={all.worth} variant="hero" onDisplay />
            <Text variant="label" color="glowMuted">
              {`In ${format.count(all.items, 'item')} that would take over six months to sell`}
            </Text>
          </Display>
        ) : undefined
      }
      empty={
        <EmptyState
          icon="timer-sand"
          title={basis.findsSlow ? 'No slow stock' : 'Too little history'}
          text={`Stock shows here once it has been on sale for ${SLOW_AFTER_DAYS} days, if it would take over six months to sell.`}
        />
      }
    />
  );
}

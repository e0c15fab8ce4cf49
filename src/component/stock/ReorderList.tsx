import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FEWEST_DAYS } from '../../api/stock/forecast';
import { countOpenLines } from '../../api/stock/openDraft';
import { casesText, startOrder } from '../../api/stock/orders';
import { listReorder, type ReorderCursor, type ReorderRow } from '../../api/stock/reorder';
import type { Format } from '../../api/value/format';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { Labelled } from '../form/Field';
import { useSave } from '../form/useSave';
import { useAsk } from '../screen/ask';
import { PagedList } from '../screen/PagedList';
import type { BadgeProps } from '../ui/Badge';
import { Choices } from '../ui/Choices';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { OpenOrders } from './OpenOrders';
import { joined } from './words';

const COVERS = [
  { value: 7, label: '1 week' },
  { value: 14, label: '2 weeks' },
  { value: 30, label: '1 month' },
  { value: 60, label: '2 months' },
];

function urgency({ stock, daysLeft }: ReorderRow, format: Format): BadgeProps {
  if (stock <= 0) {
    return { label: 'None left', tone: 'danger' };
  }
  if (daysLeft === null) {
    return { label: 'Low', tone: 'warning' };
  }
  const days = daysLeft === 0 ? 'Under a day' : format.count(daysLeft, 'day');
  return { label: `${days} left`, tone: daysLeft < 7 ? 'warning' : 'neutral' };
}

interface Props {
  /** How many days of sales there are to go by, and whether they are enough. */
  basis: { days: number; forecasts: boolean };
}

/** What to order, under each supplier. */
export function ReorderList({ basis }: Props): ReactElement {
  const [ask, format] = [useAsk(), useFormat()];
  const { navigate } = useNavigation();
  const { save } = useSave();
  const [cover, setCover] = useState(14);
  const unsent = useRead(['openLines'], countOpenLines).data?.order ?? 0;

  const order = async (supplierId: number | null) => {
    const mayStart =
      unsent === 0 ||
      (await ask({
        title: 'Replace the unsent order?',
        text: `It has ${format.count(unsent, 'line')}.`,
        answers: [{ label: 'Replace', tone: 'danger' }],
      }));
    if (mayStart && (await save(books => startOrder(books, cover, supplierId)))) {
      navigate('Order');
    }
  };
  const heading = ({ supplier, supplierId }: ReorderRow): ReactNode => (
    <Row style={styles.supplier}>
      <Column fill>
        <Text variant="heading" role="heading" aria-level={2}>
          {supplier ?? 'No supplier yet'}
        </Text>
      </Column>
      <Key
        label="Order these"
        name={`Order these${supplier ? ` from ${supplier}` : ''}`}
        shape="small"
        onPress={() => order(supplierId)}
      />
    </Row>
  );
  const row = (item: ReorderRow) => {
    const { unit, suggested, caseSize } = item;
    const cases = casesText({ quantity: suggested, caseSize, unit }, format);
    return (
      <>
        {item.leads && heading(item)}
        <ListRow
          title={item.name}
          detail={joined(
            item.stock > 0 && `${format.quantity(item.stock, unit)} in stock`,
            item.onOrder > 0 && `${format.quantity(item.onOrder, unit)} on order`,
          )}
          badge={urgency(item, format)}
          value={format.quantity(suggested, unit)}
          valueDetail={caseSize > 0 ? cases : 'to order'}
          onPress={() => navigate('StockHistory', { id: item.id })}
        />
      </>
    );
  };

  return (
    <PagedList<ReorderRow, ReorderCursor>
      queryKey={['reorder', cover]}
      read={(books, cursor) => listReorder(books, cover, cursor)}
      row={row}
      header={
        <Column gap="md">
          {unsent > 0 && (
            <Notice text={`An order of ${format.count(unsent, 'line')} has not been sent.`}>
              <Key label="Open" shape="small" onPress={() => navigate('Order')} />
            </Notice>
          )}
          {basis.forecasts ? (
            <Labelled
              label="Order enough for"
              hint={`From the last ${format.count(basis.days, 'day')} of sales, on the days that each item was in stock.`}
            >
              <Choices
                label="Order enough for"
                choices={COVERS}
                value={cover}
                onChange={setCover}
              />
            </Labelled>
          ) : (
            <Notice
              text={`Too little history to forecast: it takes ${FEWEST_DAYS} days of sales, and there ${basis.days === 1 ? 'is' : 'are'} ${basis.days}. Until then, only low stock is listed.`}
            />
          )}
          <OpenOrders />
        </Column>
      }
      empty={
        <EmptyState
          icon="cart-check"
          title="Nothing to order"
          text="Items show here when they are low or will run out."
        >
          <Key label="Write an order" onPress={() => navigate('Order')} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ supplier: { paddingVertical: space.sm } });

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { cancelOrder, listOrders, receiveOrder, type Order } from '../../api/stock/orders';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { useSave } from '../form/useSave';
import { useAsk } from '../screen/ask';
import { Column, Section } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { useShareOrder } from './useShareOrder';
import { joined } from './words';

const ANSWERS = {
  receive: 'Open as delivery',
  share: 'Share again',
  cancel: 'Cancel order',
} as const;

/** The orders that have not come yet, if there are any. */
export function OpenOrders(): ReactElement | null {
  const [ask, format, share] = [useAsk(), useFormat(), useShareOrder()];
  const { navigate } = useNavigation();
  const { save } = useSave();
  const { data: orders = [] } = useRead(['orders'], listOrders);
  const titleOf = ({ supplier }: Order) => (supplier ? `Order to ${supplier}` : 'Order');
  const detailOf = ({ day, items }: Order) => joined(format.day(day), format.count(items, 'item'));

  const choose = async (order: Order) => {
    const answer = await ask({
      title: titleOf(order),
      text: detailOf(order),
      answers: [
        { label: ANSWERS.receive, tone: 'main' },
        { label: ANSWERS.share },
        { label: ANSWERS.cancel, tone: 'danger' },
      ],
      cancel: 'Close',
    });
    if (answer === ANSWERS.share) {
      await share(order.id);
    } else if (answer === ANSWERS.cancel) {
      await save(books => cancelOrder(books, order.id));
    } else if (answer && (await save(books => receiveOrder(books, order.id)))) {
      navigate('Delivery');
    }
  };

  return orders.length === 0 ? null : (
    <Section title="On order">
      <Column>
        {orders.map(order => (
          <ListRow
            key={order.id}
            title={titleOf(order)}
            detail={detailOf(order)}
            onPress={() => choose(order)}
          />
        ))}
      </Column>
    </Section>
  );
}

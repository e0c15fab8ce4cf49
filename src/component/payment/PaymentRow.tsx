import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Payment } from '../../api/sale/findSales';
import { dayOf } from '../../api/value/day';
import { useFormat } from '../books/business';
import { ListRow } from '../ui/ListRow';

interface Props {
  payment: Payment;
  method: string;
  /** What it was for, where the screen does not say. */
  purpose?: string;
}

/** Opens a payment to correct it. One that was cancelled or corrected only says when. */
export function PaymentRow({ payment, method, purpose }: Props): ReactElement {
  const { id, day, amount, cancelledAt, corrected } = payment;
  const format = useFormat();
  const { navigate } = useNavigation();
  const ended = corrected ? 'Corrected' : 'Cancelled';
  return (
    <ListRow
      title={amount < 0 ? `Refund · ${method}` : `Payment · ${method}`}
      detail={[format.day(day), purpose].filter(Boolean).join(' · ')}
      badge={
        cancelledAt === null
          ? undefined
          : { label: `${ended} ${format.day(dayOf(cancelledAt), 'short')}`, tone: 'neutral' }
      }
      value={format.money(amount)}
      cancelled={cancelledAt !== null}
      onPress={cancelledAt === null ? () => navigate('TakePayment', { paymentId: id }) : undefined}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { CustomerDetail } from '../../api/customer/findCustomers';
import { sendReminder } from '../../api/invoice/reminder';
import { readOverdue } from '../../api/payment/debtors';
import { useRead } from '../books/books';
import { useFormat, useToday } from '../books/business';
import { useSend } from '../invoice/useSend';
import { Figure, FigureRow } from '../ui/Figure';
import { Key } from '../ui/Key';
import { Cells, Display } from '../ui/Layout';
import { Text } from '../ui/Text';
import { OpeningBalanceSheet } from './OpeningBalanceSheet';

interface Props {
  customer: CustomerDetail;
}

/** Leads with what is owed either way, and otherwise with what they have spent. */
export function CustomerHeadline({ customer }: Props): ReactElement {
  const { id, name, sales, spend, lastDay, balance, openingBalance, openingDay } = customer;
  const format = useFormat();
  const today = useToday();
  const overdue = useRead(['customerOverdue', id, today], ({ db }) =>
    readOverdue(db, today, id),
  ).data;
  const facts = [
    lastDay
      ? `${format.count(sales, 'sale')} · Last purchase ${format.day(lastDay)}`
      : 'No purchases yet',
    openingDay &&
      `Opening ${openingBalance < 0 ? 'credit' : 'balance'} ${format.money(Math.abs(openingBalance))} on ${format.day(openingDay)}`,
  ];
  return (
    <Display gap="xs">
      <Text
        variant="heading"
        color="glow"
        role="heading"
        aria-level={2}
        maxFontSizeMultiplier={1.3}
        selectable
      >
        {name}
      </Text>
      {balance === 0 ? (
        <Figure label="Lifetime spend" amount={spend} variant="hero" onDisplay />
      ) : (
        <>
          <Figure
            label={balance > 0 ? 'Owes' : 'Credit'}
            amount={Math.abs(balance)}
            variant="hero"
            onDisplay
          />
          {!!overdue?.sales && (
            <FigureRow label="Overdue" amount={overdue.amount} variant="strong" onDisplay />
          )}
          <FigureRow label="Lifetime spend" amount={spend} onDisplay />
        </>
      )}
      <Text variant="caption" color="glowMuted">
        {facts.filter(Boolean).join('\n')}
      </Text>
    </Display>
  );
}

export function AccountKeys({ customer }: Props): ReactElement {
  const { id, balance, unpaidSales, unpaid } = customer;
  const { navigate } = useNavigation();
  const format = useFormat();
  const send = useSend();
  const [opening, setOpening] = useState(false);
  return (
    <>
      <Cells>
        {unpaidSales > 0 && (
          <Key
            label={`${format.count(unpaidSales, 'unpaid', 'unpaid')} · ${format.money(unpaid)}`}
            tone="warning"
            shape="small"
            onPress={() => navigate('Sales', { customerId: id, unpaid: true })}
          />
        )}
        {balance > 0 && (
          <Key
            label="Send reminder"
            shape="small"
            onPress={() => send(books => sendReminder(books, id))}
          />
        )}
        {balance <= 0 && (
          <Key
            label="Take payment"
            shape="small"
            onPress={() => navigate('TakePayment', { customerId: id })}
          />
        )}
        {balance < 0 && (
          <Key
            label="Pay back credit"
            shape="small"
            onPress={() => navigate('TakePayment', { customerId: id, refund: true })}
          />
        )}
        {(customer.sales > 0 || balance !== 0 || customer.openingDay) && (
          <Key label="Statement" shape="small" onPress={() => navigate('Statement', { id })} />
        )}
        <Key label="Opening balance" shape="small" onPress={() => setOpening(true)} />
      </Cells>
      {opening && <OpeningBalanceSheet customer={customer} onClose={() => setOpening(false)} />}
    </>
  );
}

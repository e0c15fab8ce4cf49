import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getCustomerDetail, type CustomerDetail } from '../../api/customer/findCustomers';
import { listSales, type SaleCursor, type SaleRow } from '../../api/sale/listSales';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { Figure } from '../ui/Figure';
import { Key } from '../ui/Key';
import { useLargeText } from '../ui/largeText';
import { Column, Display, Panel } from '../ui/Layout';
import { PagedList } from '../screen/PagedList';
import { RecordScreen } from '../screen/RecordScreen';
import { Screen } from '../screen/Screen';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { SaleListRow } from '../sale/SaleListRow';
import { CustomerActions } from './CustomerActions';
import { CustomerContact } from './CustomerContact';

function Summary({ customer }: { customer: CustomerDetail }) {
  const { id, name, sales, spend, lastDay, unpaidSales, unpaid } = customer;
  const { navigate } = useNavigation();
  const format = useFormat();
  const large = useLargeText();
  return (
    <Column gap="sm">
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
        <Figure label="Lifetime spend" amount={spend} variant="hero" onDisplay />
        <Text variant="caption" color="glowMuted">
          {lastDay
            ? `${format.count(sales, 'sale')} · Last purchase ${format.day(lastDay)}`
            : 'No purchases yet'}
        </Text>
      </Display>
      {unpaidSales > 0 && (
        <Key
          label={`${format.count(unpaidSales, 'unpaid', 'unpaid')} · ${format.money(unpaid)}`}
          icon={large ? undefined : 'clock-outline'}
          tone="warning"
          shape="small"
          onPress={() => navigate('Sales', { customerId: id, unpaid: true })}
        />
      )}
      <CustomerContact customer={customer} />
      <CustomerActions customer={customer} />
      <Text variant="heading" role="heading" aria-level={2} style={styles.history}>
        Purchase history
      </Text>
    </Column>
  );
}

export function CustomerView({ id }: { id: number }): ReactElement {
  const { navigate } = useNavigation();
  const query = useRead(['customerDetail', id], books => getCustomerDetail(books, id));
  const open = useCallback((sale: number) => navigate('SaleDetail', { id: sale }), [navigate]);
  return (
    <RecordScreen noun="Customer" query={query}>
      {customer => (
        <Screen title="Customer" scroll={false}>
          <PagedList<SaleRow, SaleCursor>
            queryKey={['customerHistory', id]}
            read={(books, cursor) => listSales(books, { customerId: id }, cursor)}
            row={sale => <SaleListRow sale={sale} hideCustomer onOpen={open} />}
            header={<Summary customer={customer} />}
            empty={
              <Panel>
                <Text color="muted" align="center">
                  Choose this customer in New Sale, and the sale shows here.
                </Text>
              </Panel>
            }
          />
        </Screen>
      )}
    </RecordScreen>
  );
}

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  return <CustomerView id={route.params.id} />;
}

const styles = StyleSheet.create({ history: { marginTop: space.md } });

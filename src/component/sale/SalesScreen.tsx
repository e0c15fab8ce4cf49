import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { listSales, sumSales, type SaleCursor, type SaleRow } from '../../api/sale/listSales';
import { rangeOf } from '../../api/value/day';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useFormat, useToday } from '../books/business';
import { RangePicker, usePeriodText } from '../date/dates';
import { EmptyState } from '../ui/EmptyState';
import { Figure } from '../ui/Figure';
import { Key } from '../ui/Key';
import { Column, Display, Row } from '../ui/Layout';
import { ListAndDetail } from '../screen/ListAndDetail';
import { PagedList } from '../screen/PagedList';
import { usePeriod } from '../date/period';
import { Screen } from '../screen/Screen';
import { CustomerPicker } from '../customer/CustomerPicker';
import { SaleView } from './SaleDetailScreen';
import { SaleListRow } from './SaleListRow';

const PICKER_WIDTH = 170;

function NoSales({ unpaid, narrowed }: { unpaid: boolean; narrowed: boolean }) {
  const { navigate } = useNavigation();
  if (narrowed) {
    return (
      <EmptyState
        icon="filter-outline"
        title="No sales match"
        text="Try a longer period, or fewer filters."
      />
    );
  }
  if (unpaid) {
    return (
      <EmptyState
        icon="check"
        title="Everyone has paid"
        text="Turn off Paid in New Sale, and the sale waits here until you mark it paid."
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-text-outline"
      title="No sales yet"
      text="Each sale you ring up is listed here."
    >
      <Key label="Record a sale" tone="main" onPress={() => navigate('NewSale')} />
    </EmptyState>
  );
}

export function SalesScreen({ navigation, route }: ScreenProps<'Sales'>): ReactElement {
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const [period, setPeriod] = usePeriod('all');
  const dates = usePeriodText(period);
  const { unpaid = false, customerId } = route.params ?? {};
  const filter = { range: rangeOf(period, useToday()), unpaid, customerId };
  const sum = useRead(['salesSum', filter], books => sumSales(books, filter)).data;

  const header = (
    <Column gap="sm">
      <RangePicker
        presets={['all', 'today', 'week', 'month']}
        value={period}
        onChange={setPeriod}
      />
      <Row wrap gap="xs">
        <Key
          label="Unpaid only"
          style={styles.unpaid}
          shape="small"
          selected={unpaid}
          onPress={() => navigation.setParams({ unpaid: unpaid ? undefined : true })}
        />
        <Column style={[styles.picker, { flexBasis: PICKER_WIDTH * fontScale }]}>
          <CustomerPicker
            none="All customers"
            value={customerId ?? null}
            onChange={id => navigation.setParams({ customerId: id ?? undefined })}
          />
        </Column>
      </Row>
      {sum && (
        <Display>
          <Figure
            label={unpaid ? 'Unpaid' : 'Sold'}
            detail={`· ${format.count(sum.sales, 'sale')} · ${dates}`}
            amount={sum.total}
            variant="hero"
            onDisplay
          />
        </Display>
      )}
    </Column>
  );
  const narrowed = period !== 'all' || customerId !== undefined;

  return (
    <ListAndDetail<number>
      navigate={id => navigation.navigate('SaleDetail', { id })}
      detail={id => <SaleView id={id} />}
      placeholder={
        <EmptyState
          icon="receipt-text-outline"
          title="No sale open"
          text="Choose one from the list."
        />
      }
      list={(open, opened) => (
        <Screen title="Sales" scroll={false}>
          <PagedList<SaleRow, SaleCursor>
            queryKey={['sales', filter]}
            read={(books, cursor) => listSales(books, filter, cursor)}
            row={sale => <SaleListRow sale={sale} selected={sale.id === opened} onOpen={open} />}
            header={header}
            empty={<NoSales unpaid={unpaid} narrowed={narrowed} />}
          />
        </Screen>
      )}
    />
  );
}

const styles = StyleSheet.create({
  unpaid: { flexGrow: 1 },
  picker: { flexGrow: 3, flexShrink: 1 },
});

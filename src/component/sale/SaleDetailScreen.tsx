import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Books } from '../../api/books';
import { getCustomer } from '../../api/customer/findCustomers';
import { getSale, type SaleLine } from '../../api/sale/findSales';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { Key } from '../ui/Key';
import { Cells, Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { listDefaults } from '../screen/PagedList';
import { RecordScreen } from '../screen/RecordScreen';
import { Screen } from '../screen/Screen';
import { space } from '../ui/theme';
import { SaleActions } from './SaleActions';
import { SaleBreakdown, SaleHeadline } from './SaleSummary';
import { useNewSale } from './useNewSale';

function Line({ line }: { line: SaleLine }) {
  const format = useFormat();
  return (
    <ListRow
      title={line.itemName}
      detail={`${format.quantity(line.quantity, line.unit)} × ${format.money(line.unitPrice)}`}
      value={format.money(line.lineTotal)}
    />
  );
}

/** `customer` is null if the sale has none, or theirs has been deleted. */
async function saleAndCustomer(books: Books, id: number) {
  const sale = await getSale(books, id);
  const customer = sale?.customerId ? await getCustomer(books, sale.customerId) : null;
  return sale && { sale, customer };
}

export function SaleView({ id }: { id: number }): ReactElement {
  const onNewSale = useNewSale();
  const { navigate } = useNavigation();
  const query = useRead(['saleAndCustomer', id], books => saleAndCustomer(books, id));
  return (
    <RecordScreen noun="Sale" query={query}>
      {({ sale, customer }) => (
        <Screen
          title={sale.number}
          scroll={false}
          footer={
            <Cells>
              <Key
                label="Create PDF invoice"
                shape="large"
                onPress={() => navigate('Invoice', { id })}
              />
              <Key label="New Sale" tone="main" shape="large" onPress={onNewSale} />
            </Cells>
          }
        >
          <FlashList
            {...listDefaults}
            data={sale.lines}
            keyExtractor={line => String(line.position)}
            renderItem={({ item }) => <Line line={item} />}
            ListHeaderComponent={
              <Column gap="sm" style={styles.header}>
                <SaleHeadline sale={sale} withCustomer={!customer} />
                {customer && (
                  <Key
                    label={customer.name}
                    name={`Customer ${customer.name}`}
                    icon="account-outline"
                    shape="small"
                    onPress={() => navigate('CustomerDetail', { id: customer.id })}
                  />
                )}
                {sale.status !== 'void' && <SaleActions sale={sale} onReenter={onNewSale} />}
              </Column>
            }
            ListFooterComponent={<SaleBreakdown sale={sale} />}
            ListFooterComponentStyle={styles.footer}
          />
        </Screen>
      )}
    </RecordScreen>
  );
}

export function SaleDetailScreen({ route }: ScreenProps<'SaleDetail'>): ReactElement {
  return <SaleView id={route.params.id} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.sm },
});

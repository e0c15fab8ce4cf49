import { useState, type ReactElement } from 'react';
import type { CustomerInput } from '../../api/customer/customers';
import { readOwed } from '../../api/payment/debtors';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { Key } from '../ui/Key';
import { EmptyState } from '../ui/EmptyState';
import { ListAndDetail } from '../screen/ListAndDetail';
import { Sheet } from '../screen/Sheet';
import { CustomerView } from './CustomerDetailScreen';
import { CustomerForm } from '../customer/CustomerForm';
import { CustomerList } from '../customer/CustomerList';

export function CustomersScreen({ navigation }: ScreenProps<'Customers'>): ReactElement {
  const [draft, setDraft] = useState<Partial<CustomerInput>>();
  const format = useFormat();
  const owed = useRead(['owedInAll'], ({ db }) => readOwed(db)).data?.amount ?? 0;
  const closeForm = () => setDraft(undefined);
  return (
    <ListAndDetail<number>
      navigate={id => navigation.navigate('CustomerDetail', { id })}
      detail={id => <CustomerView id={id} />}
      placeholder={
        <EmptyState
          icon="account-outline"
          title="No customer open"
          text="Choose one from the list, or add one."
        />
      }
      list={(open, opened) => (
        <>
          <CustomerList
            title="Customers"
            selected={opened}
            onOpen={open}
            onAdd={setDraft}
            onImport={() => navigation.navigate('Import', { kind: 'customers' })}
          >
            {owed > 0 && (
              <Key
                label={`Owed to you ${format.money(owed)}`}
                icon="clock-outline"
                tone="warning"
                shape="small"
                onPress={() => navigation.navigate('Debtors')}
              />
            )}
          </CustomerList>
          {draft && (
            <Sheet label="New customer" onClose={closeForm}>
              <CustomerForm
                draft={draft}
                onSaved={id => {
                  closeForm();
                  open(id);
                }}
              />
            </Sheet>
          )}
        </>
      )}
    />
  );
}

import { useState, type ReactElement } from 'react';
import type { CustomerInput } from '../../api/customer/customers';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../ui/EmptyState';
import { ListAndDetail } from '../screen/ListAndDetail';
import { Sheet } from '../screen/Sheet';
import { CustomerView } from './CustomerDetailScreen';
import { CustomerForm } from '../customer/CustomerForm';
import { CustomerList } from '../customer/CustomerList';

export function CustomersScreen({ navigation }: ScreenProps<'Customers'>): ReactElement {
  const [draft, setDraft] = useState<Partial<CustomerInput>>();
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
          <CustomerList title="Customers" selected={opened} onOpen={open} onAdd={setDraft} />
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

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import {
  BLANK_CUSTOMER,
  createCustomer,
  customerSchema,
  updateCustomer,
  type CustomerInput,
} from '../../api/customer/customers';
import type { Customer } from '../../api/customer/findCustomers';
import { changedValues, FormText } from '../form/form';
import { Key } from '../ui/Key';
import { Panel } from '../ui/Layout';
import { useLeaveGuard } from '../screen/leaving';
import { Screen } from '../screen/Screen';
import { useSave } from '../form/useSave';
import { ContactFields } from './ContactFields';

interface Props {
  customer?: Customer;
  /** What a new customer starts with. */
  draft?: Partial<CustomerInput>;
  saveLabel?: string;
  onSaved: (id: number) => void;
}

export function CustomerForm({
  customer,
  draft,
  saveLabel = 'Save',
  onSaved,
}: Props): ReactElement {
  const { name, phone, email, address, taxNumber, notes } = customer ?? {
    ...BLANK_CUSTOMER,
    ...draft,
  };
  const form = useForm({
    resolver: zodResolver(customerSchema),
    defaultValues: { name, phone, email, address, taxNumber, notes },
  });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const leave = useLeaveGuard(Object.keys(dirtyFields).length > 0);
  const { save, saving } = useSave(form);
  const submit = form.handleSubmit(values =>
    save(async books => {
      if (customer) {
        await updateCustomer(books, customer.id, changedValues(values, dirtyFields));
      }
      const id = customer?.id ?? (await createCustomer(books, values));
      leave(() => onSaved(id));
    }),
  );

  return (
    <Screen
      title={customer ? 'Edit customer' : 'New customer'}
      footer={<Key label={saveLabel} tone="main" shape="large" busy={saving} onPress={submit} />}
    >
      <Panel>
        <FormText
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={name === ''}
        />
        <ContactFields control={control} />
        <FormText
          control={control}
          name="taxNumber"
          label="Tax number"
          hint="For a business that needs it on its invoices."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Panel>
      <Panel>
        <FormText
          control={control}
          name="notes"
          label="Notes"
          hint="Never printed on an invoice."
          multiline
        />
      </Panel>
    </Screen>
  );
}

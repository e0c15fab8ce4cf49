import { useState, type ReactElement, type ReactNode } from 'react';
import type { CustomerInput } from '../../api/customer/customers';
import { listCustomers, type CustomerRow } from '../../api/customer/findCustomers';
import type { NameCursor } from '../../api/database/fragments';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { HeaderKey } from '../ui/HeaderKey';
import { Cells } from '../ui/Layout';
import { PagedList } from '../screen/PagedList';
import { Screen } from '../screen/Screen';
import { SearchField } from '../form/SearchField';
import { Toolbar } from '../ui/Toolbar';
import { CustomerListRow } from './CustomerListRow';

interface Props {
  title: string;
  selected: number | null;
  onOpen: (id: number) => void;
  /** Gets what was searched for, so that it need not be typed again. */
  onAdd?: (draft: Partial<CustomerInput>) => void;
  onImport?: () => void;
  /** Beside Add customer. */
  otherKey?: ReactElement;
  /** Under the search field. */
  children?: ReactNode;
}

function draftFrom(term: string): Partial<CustomerInput> {
  if (term.includes('@')) {
    return { email: term };
  }
  return /^[\d\s()+.-]+$/.test(term) ? { phone: term } : { name: term };
}

/** The searchable list, as the Customers screen and as the picker. */
export function CustomerList({
  title,
  selected,
  onOpen,
  onAdd,
  onImport,
  otherKey,
  children,
}: Props): ReactElement {
  const [term, setTerm] = useState('');
  const empty = term.trim() ? (
    <EmptyState
      icon="magnify"
      title="No customers match"
      text="Try part of a name, phone number, email or address."
    />
  ) : (
    <EmptyState
      icon="account-outline"
      title="No customers yet"
      text="Put a customer on a sale, and their history builds up. Their details go on the invoice."
    >
      {onImport && <Key label="Import customers" onPress={onImport} />}
    </EmptyState>
  );
  return (
    <Screen
      title={title}
      scroll={false}
      actions={onImport && <HeaderKey label="Import" icon="tray-arrow-down" onPress={onImport} />}
      footer={
        (onAdd || otherKey) && (
          <Cells>
            {otherKey}
            {onAdd && (
              <Key
                label="Add customer"
                icon={otherKey ? undefined : 'plus'}
                tone="main"
                shape="large"
                onPress={() => onAdd(draftFrom(term.trim()))}
              />
            )}
          </Cells>
        )
      }
    >
      <Toolbar>
        <SearchField
          label="Search customers"
          placeholder="Name, phone or address"
          value={term}
          onChange={setTerm}
        />
        {children}
      </Toolbar>
      <PagedList<CustomerRow, NameCursor>
        queryKey={['customers', term]}
        read={(books, cursor) => listCustomers(books, term, cursor)}
        row={customer => (
          <CustomerListRow
            customer={customer}
            selected={customer.id === selected}
            onOpen={onOpen}
          />
        )}
        empty={empty}
      />
    </Screen>
  );
}

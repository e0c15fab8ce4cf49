import { useState, type ReactElement } from 'react';
import type { CustomerInput } from '../../api/customer/customers';
import { listCustomers, type CustomerRow } from '../../api/customer/findCustomers';
import type { NameCursor } from '../../api/database/fragments';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { ListRow } from '../ui/ListRow';
import { PagedList } from '../screen/PagedList';
import { Screen } from '../screen/Screen';
import { SearchField } from '../form/SearchField';
import { Toolbar } from '../ui/Toolbar';

interface Props {
  title: string;
  selected: number | null;
  onOpen: (id: number) => void;
  /** Gets what was searched for, so that it need not be typed again. */
  onAdd?: (draft: Partial<CustomerInput>) => void;
}

function draftFrom(term: string): Partial<CustomerInput> {
  if (term.includes('@')) {
    return { email: term };
  }
  return /^[\d\s()+.-]+$/.test(term) ? { phone: term } : { name: term };
}

/** The searchable list, as the Customers screen and as the picker. */
export function CustomerList({ title, selected, onOpen, onAdd }: Props): ReactElement {
  const [term, setTerm] = useState('');
  const empty = term.trim() ? (
    <EmptyState
      icon="magnify"
      title="No customers match"
      text="Try part of a name, phone number or email."
    />
  ) : (
    <EmptyState
      icon="account-outline"
      title="No customers yet"
      text="Put a customer on a sale, and their history builds up. Their details go on the invoice."
    />
  );
  return (
    <Screen
      title={title}
      scroll={false}
      footer={
        onAdd && (
          <Key
            label="Add customer"
            icon="plus"
            tone="main"
            shape="large"
            onPress={() => onAdd(draftFrom(term.trim()))}
          />
        )
      }
    >
      <Toolbar>
        <SearchField
          label="Search customers"
          placeholder="Name, phone or email"
          value={term}
          onChange={setTerm}
        />
      </Toolbar>
      <PagedList<CustomerRow, NameCursor>
        queryKey={['customers', term]}
        read={(books, cursor) => listCustomers(books, term, cursor)}
        row={({ id, name, phone, email }) => (
          <ListRow
            title={name}
            detail={[phone, email].filter(Boolean).join(' · ')}
            selected={id === selected}
            onPress={() => onOpen(id)}
          />
        )}
        empty={empty}
      />
    </Screen>
  );
}

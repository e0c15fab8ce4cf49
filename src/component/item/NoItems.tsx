import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ItemFilter, ItemQuery } from '../../api/item/findItems';
import { searchElsewhere } from '../../api/item/nearMatches';
import { useRead } from '../books/books';
import { ItemListRow } from '../scanner/ItemListRow';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { Column, Section } from '../ui/Layout';

interface Props {
  query: Required<ItemQuery>;
  onOpen: (id: number) => void;
  /** Shows a list whole, in every category. */
  onList: (filter: ItemFilter) => void;
}

function NoMatches({ query, onOpen, onList }: Props) {
  const { navigate } = useNavigation();
  const name = query.term.trim();
  const { data } = useRead(['itemsElsewhere', name], books => searchElsewhere(books, name));
  if (!data) {
    return null;
  }
  if (data.list) {
    const archived = data.list === 'archived';
    return (
      <EmptyState
        icon={archived ? 'archive-outline' : 'magnify'}
        title={archived ? 'Only archived items match' : 'No items match here'}
        text={archived ? 'Open one to unarchive it.' : 'There are matches among your other items.'}
      >
        <Key
          label={archived ? 'Show archived' : 'Search all items'}
          onPress={() => onList(archived ? 'archived' : 'all')}
        />
      </EmptyState>
    );
  }
  const add = (
    <Key label={`Add “${name}”`} icon="plus" onPress={() => navigate('ItemEdit', { name })} />
  );
  return data.near.length > 0 ? (
    <Section title="No items match. Did you mean:">
      <Column>
        {data.near.map(item => (
          <ItemListRow key={item.id} item={item} selected={false} onOpen={onOpen} />
        ))}
      </Column>
      {add}
    </Section>
  ) : (
    <EmptyState icon="magnify" title="No items match" text="Try part of a name, SKU or barcode.">
      {add}
    </EmptyState>
  );
}

/** Says why the list of items is empty, and offers the way on. */
export function NoItems(props: Props): ReactElement {
  const { navigate } = useNavigation();
  const { term, filter, categoryId } = props.query;
  if (term.trim()) {
    return <NoMatches {...props} />;
  }
  if (categoryId !== null) {
    return (
      <EmptyState icon="shape-outline" title="None in this category" text="Others may have some.">
        <Key label="Show every category" onPress={() => props.onList(filter)} />
      </EmptyState>
    );
  }
  if (filter === 'low') {
    return (
      <EmptyState
        icon="check"
        title="Nothing is running low"
        text="Give an item a low-stock threshold, and it shows here when it gets there."
      />
    );
  }
  if (filter === 'archived') {
    return (
      <EmptyState
        icon="archive-outline"
        title="Nothing is archived"
        text="Archive an item that you no longer sell. Its sales are kept."
      />
    );
  }
  return (
    <EmptyState
      icon="tag-outline"
      title="No items yet"
      text="Add what you sell, or bring it in from a spreadsheet or another app."
    >
      <Key label="Import items" icon="file-upload-outline" onPress={() => navigate('Import')} />
    </EmptyState>
  );
}

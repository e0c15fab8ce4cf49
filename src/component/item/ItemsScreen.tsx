import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { NameCursor } from '../../api/database/fragments';
import { listItems, type ItemFilter } from '../../api/item/findItems';
import type { Item } from '../../api/item/item';
import type { ScreenProps } from '../../navigation/routes';
import { Choices } from '../ui/Choices';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { ListAndDetail } from '../screen/ListAndDetail';
import { PagedList } from '../screen/PagedList';
import { Screen } from '../screen/Screen';
import { Toolbar } from '../ui/Toolbar';
import { ItemFinder } from '../scanner/ItemFinder';
import { ItemEditor } from './ItemEditScreen';
import { ItemListRow } from '../scanner/ItemListRow';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'low', label: 'Low stock' },
  { value: 'archived', label: 'Archived' },
] as const;

function NoItems({ term, filter }: { term: string; filter: ItemFilter }) {
  const { navigate } = useNavigation();
  if (term.trim()) {
    return (
      <EmptyState
        icon="magnify"
        title="No items match"
        text="Try part of a name, SKU or barcode."
      />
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

export function ItemsScreen({ navigation, route }: ScreenProps<'Items'>): ReactElement {
  const [term, setTerm] = useState('');
  const filter = route.params?.filter ?? 'all';
  return (
    <ListAndDetail<number | 'new'>
      navigate={id => navigation.navigate('ItemEdit', id === 'new' ? undefined : { id })}
      detail={id => <ItemEditor id={id === 'new' ? undefined : id} />}
      placeholder={
        <EmptyState
          icon="tag-outline"
          title="No item open"
          text="Choose one from the list, or add one."
        />
      }
      list={(open, opened) => (
        <Screen
          title="Items"
          scroll={false}
          footer={
            <Key
              label="Add item"
              icon="plus"
              // Beside an open item, its Save is the main action.
              tone={opened === null ? 'main' : 'plain'}
              shape="large"
              onPress={() => open('new')}
            />
          }
        >
          <Toolbar>
            <ItemFinder
              placeholder="Name or code"
              term={term}
              onTerm={setTerm}
              onItem={item => open(item.id)}
            />
            <Choices
              label="Show"
              choices={FILTERS}
              value={filter}
              onChange={next => navigation.setParams({ filter: next })}
            />
          </Toolbar>
          <PagedList<Item, NameCursor>
            queryKey={['items', term, filter]}
            read={(books, cursor) => listItems(books, { term, filter }, cursor)}
            row={item => <ItemListRow item={item} selected={item.id === opened} onOpen={open} />}
            empty={<NoItems term={term} filter={filter} />}
          />
        </Screen>
      )}
    />
  );
}

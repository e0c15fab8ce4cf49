import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NameCursor } from '../../api/database/fragments';
import { listItems } from '../../api/item/findItems';
import type { Item } from '../../api/item/item';
import type { Quantity } from '../../api/value/units';
import { EmptyState } from '../ui/EmptyState';
import { Key } from '../ui/Key';
import { PagedList } from '../screen/PagedList';
import { space } from '../ui/theme';
import { ItemTile } from './ItemTile';

interface Tiles {
  columns: number;
  inCart: ReadonlyMap<number, Quantity>;
  onAdd: (item: Item) => void;
}

function AddItemKey() {
  const { navigate } = useNavigation();
  return <Key label="Add item" icon="plus" onPress={() => navigate('ItemEdit')} />;
}

interface BestSellersProps extends Tiles {
  items: readonly Item[];
}

export function BestSellers({ items, columns, inCart, onAdd }: BestSellersProps): ReactNode {
  // Tiles keep the places they first had: a hand reaches for them without looking.
  const [order] = useState(() => items.map(item => item.id));
  const place = (item: Item) => order.indexOf(item.id) + 1 || order.length + item.id;
  if (items.length === 0) {
    return (
      <EmptyState
        icon="tag-outline"
        title="Nothing to sell yet"
        text="Add an item, and it appears here as a key."
      >
        <AddItemKey />
      </EmptyState>
    );
  }
  return (
    <View style={styles.grid}>
      {[...items]
        .sort((a, b) => place(a) - place(b))
        .map(item => (
          <View key={item.id} style={{ width: `${Math.floor(10000 / columns) / 100}%` }}>
            <ItemTile item={item} inCart={inCart.get(item.id) ?? 0} onAdd={onAdd} />
          </View>
        ))}
    </View>
  );
}

/** Every item that matches, as tiles. */
export function AllItems({
  term,
  header,
  columns,
  inCart,
  onAdd,
}: Tiles & { term: string; header?: ReactElement }): ReactElement {
  return (
    <PagedList<Item, NameCursor>
      queryKey={['catalogue', term]}
      read={(books, cursor) => listItems(books, { term }, cursor)}
      columns={columns}
      header={header}
      row={item => <ItemTile item={item} inCart={inCart.get(item.id) ?? 0} onAdd={onAdd} />}
      empty={
        <EmptyState
          icon="magnify"
          title="No items match"
          text="Try part of a name, SKU or barcode."
        >
          <AddItemKey />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: 1 - space.xs },
});

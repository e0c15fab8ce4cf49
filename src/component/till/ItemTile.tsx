import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Item } from '../../api/item/item';
import type { Quantity } from '../../api/value/units';
import { Badge } from '../ui/Badge';
import { useFormat } from '../books/business';
import { Key } from '../ui/Key';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';

interface Props {
  item: Item;
  inCart: Quantity;
  onAdd: (item: Item) => void;
}

export const ItemTile = memo(function ItemTile({ item, inCart, onAdd }: Props) {
  const format = useFormat();
  return (
    <Key label={item.name} onPress={() => onAdd(item)} style={styles.tile}>
      <Text variant="label" numberOfLines={2}>
        {item.name}
      </Text>
      <View style={styles.foot}>
        <Text variant="label" color="main" style={styles.part}>
          {format.money(item.salePrice)}
        </Text>
        {item.unit !== '' && (
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.part}>
            /{item.unit}
          </Text>
        )}
      </View>
      {inCart > 0 && (
        <View style={styles.count}>
          <Badge label={format.quantity(inCart)} tone="main" />
        </View>
      )}
    </Key>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'space-between',
    gap: 0,
    minHeight: 78,
    margin: space.xs - 1,
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
  },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', minHeight: 22 },
  // Over the corner, so that the tile keeps its size and its price.
  count: { position: 'absolute', top: -space.xs, right: -space.xs },
  part: { maxWidth: '100%' },
});

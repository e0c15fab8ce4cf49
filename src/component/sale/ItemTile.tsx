import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Item } from '../../api/item/item';
import type { Quantity } from '../../api/value/units';
import { Badge } from '../common/Badge';
import { useFormat } from '../common/business';
import { Key } from '../common/Key';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { space } from '../common/theme';
import { priceText } from '../item/ItemRow';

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
      <Row gap="xs" style={styles.foot}>
        <Text variant="label" color="main" numberOfLines={1} style={styles.price}>
          {priceText(item, format)}
        </Text>
        {inCart > 0 && <Badge label={format.quantity(inCart)} tone="good" />}
      </Row>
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
  foot: { minHeight: 22 },
  price: { flex: 1 },
});

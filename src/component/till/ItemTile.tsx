import { createContext, memo, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Tile } from '../../api/till/tiles';
import { sum } from '../../api/value/exact';
import type { Quantity } from '../../api/value/units';
import { useFormat } from '../books/business';
import { useCategoryColour } from '../ui/categoryColours';
import { Key } from '../ui/Key';
import { mostScaleOf } from '../ui/largeText';
import { Text } from '../ui/Text';
import { radius, space, themed } from '../ui/theme';
import { cutInTheMiddle } from './tileName';

/** How much of each item is in the cart. */
export const InCart = createContext<ReadonlyMap<number, Quantity>>(new Map());

interface Props {
  tile: Tile;
  /** Its category's. */
  colour: number | undefined;
  /** Shown in place of its name, among a product's variants. */
  title?: string;
  /** How many fit on a line. Without it, a long name is cut at its end. */
  letters?: number;
  onPress: (tile: Tile) => void;
}

const Face = memo(function Face({
  tile,
  colour,
  title,
  letters = Infinity,
  onPress,
  count,
}: Props & { count: Quantity }) {
  const styles = useStyles();
  const format = useFormat();
  const colourOf = useCategoryColour();
  const { name, price, left } = tile;
  const parts = tile.parts
    ? [tile.parts.product, tile.parts.variant]
    : cutInTheMiddle(name, letters);
  const { unit, low } = tile.item;
  const amount = price === null ? 'Any price' : format.money(price);
  const ground = colour === undefined ? null : { backgroundColor: colourOf(colour).ground };
  const scarce = left !== null && (left <= 0 || (low === 1 && tile.productId === null));
  let stock = '';
  if (left !== null) {
    stock = left > 0 ? `${format.quantity(left)} left` : 'None left';
  }
  const counted = count > 0 ? format.quantity(count) : '';
  return (
    <Key
      label={title ?? name}
      repeats={tile.productId === null && title === undefined}
      onPress={() => onPress(tile)}
      style={[styles.tile, ground]}
    >
      <Text
        variant={title && title.length <= 4 ? 'title' : 'label'}
        numberOfLines={parts ? 1 : 2}
        style={!parts && styles.name}
      >
        {title ?? parts?.[0] ?? name}
      </Text>
      {parts && (
        <Text variant="label" numberOfLines={1} style={styles.name}>
          {parts[1]}
        </Text>
      )}
      <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={mostScaleOf(amount)}>
        {amount + (tile.pricesDiffer ? '+' : '') + (unit && price !== null ? `/${unit}` : '')}
      </Text>
      <View style={styles.foot}>
        <Text
          variant={scarce ? 'label' : 'caption'}
          color={scarce ? 'ink' : 'muted'}
          numberOfLines={1}
          style={styles.stock}
        >
          {/* Half a figure would mislead, so a long count takes its whole place. */}
          {counted && stock.length + counted.length > letters ? '' : stock}
        </Text>
        {count > 0 && (
          <Text variant="label" color="onMain" numberOfLines={1} style={styles.count}>
            {counted}
          </Text>
        )}
      </View>
    </Key>
  );
});

/** Every tile hears of a change to the cart, and only the one whose count changed is drawn again. */
export function ItemTile(props: Props): ReactElement {
  const inCart = useContext(InCart);
  return <Face {...props} count={sum(props.tile.itemIds.map(id => inCart.get(id) ?? 0))} />;
}

const useStyles = themed(colors => ({
  tile: {
    flex: 1,
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'flex-start',
    gap: 0,
    paddingHorizontal: space.sm - 2,
    paddingTop: space.xs + 1,
    paddingBottom: space.xs - 1,
  },
  name: { flexGrow: 1 },
  foot: { flexDirection: 'row', minHeight: 18, gap: 2 },
  stock: { flex: 1 },
  count: {
    flexShrink: 0,
    maxWidth: '100%',
    paddingHorizontal: space.xs + 1,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.main,
  },
}));

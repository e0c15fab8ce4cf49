import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type Dispatch,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import type { Cart, CartLine } from '../../api/till/cart';
import type { CartAction } from '../../api/till/changeCart';
import { Column, Panel } from '../ui/Layout';
import { listDefaults } from '../screen/PagedList';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { useToast } from '../screen/toast';
import { CartLineRow } from './CartLineRow';
import { SaleOptions } from './SaleOptions';

interface Props {
  cart: Cart;
  dispatch: Dispatch<CartAction>;
  discountProblem: string | undefined;
  header?: ReactElement;
  /** The line whose quantity is to take the focus. */
  weighing: CartLine | undefined;
  onWeighing: () => void;
  ref: Ref<FlashListRef<CartLine>>;
}

/** Of the cart's pane on a tablet. */
export const CART_WIDTH = 400;

const keyOf = (line: CartLine) => String(line.key);

export const CartList = memo(function CartList({
  cart,
  dispatch,
  discountProblem,
  header,
  weighing,
  onWeighing,
  ref,
}: Props) {
  const { lines, ...options } = cart;
  const toast = useToast();
  const latest = useRef(lines);
  useEffect(() => {
    latest.current = lines;
  });
  const remove = useCallback(
    (line: CartLine) => {
      const index = latest.current.indexOf(line);
      dispatch({ type: 'remove', key: line.key });
      toast(`${line.name} removed`, {
        label: 'Undo',
        onPress: () => dispatch({ type: 'putBack', line, index }),
      });
    },
    [dispatch, toast],
  );
  const renderItem = useCallback(
    ({ item }: { item: CartLine }) => (
      <CartLineRow
        line={item}
        dispatch={dispatch}
        onRemove={remove}
        onWeighing={item === weighing ? onWeighing : undefined}
      />
    ),
    [dispatch, remove, weighing, onWeighing],
  );
  // Newest first, so that what was just rung up is in view however long the cart is.
  const newestFirst = useMemo(() => [...lines].reverse(), [lines]);

  return (
    <Column fill>
      <FlashList
        {...listDefaults}
        ref={ref}
        data={newestFirst}
        keyExtractor={keyOf}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={header && styles.header}
        ListEmptyComponent={
          <Panel>
            <Text color="muted" align="center">
              Tap, search or scan an item to add it.
            </Text>
          </Panel>
        }
        ListFooterComponent={
          <SaleOptions {...options} discountProblem={discountProblem} dispatch={dispatch} />
        }
        ListFooterComponentStyle={styles.footer}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  footer: { paddingTop: space.sm },
});

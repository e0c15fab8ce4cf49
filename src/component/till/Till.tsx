import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Item } from '../../api/item/item';
import { cartTotals, EMPTY_CART, type Cart, type CartLine } from '../../api/till/cart';
import { totalsProblem } from '../../api/sale/totals';
import { orZero } from '../../api/value/entry';
import type { Quantity } from '../../api/value/units';
import { useSettings } from '../books/business';
import { HeaderKey } from '../ui/HeaderKey';
import { Key } from '../ui/Key';
import { Column, Section } from '../ui/Layout';
import type { Listener } from '../form/scannerFocus';
import { useWide } from '../screen/pane';
import { Screen } from '../screen/Screen';
import { Text } from '../ui/Text';
import { useToast } from '../screen/toast';
import { CART_WIDTH, CartList } from './CartList';
import { CartTotals } from './CartTotals';
import { AllItems, BestSellers } from './Catalogue';
import { SaleSearch } from './SaleSearch';
import { useCart } from './useCart';
import { useCheckout } from './useCheckout';
import { useTiles } from './useTiles';

function quantitiesIn(lines: readonly CartLine[]): Map<number, Quantity> {
  const quantities = new Map<number, Quantity>();
  for (const { itemId, quantity } of lines) {
    if (itemId !== null) {
      quantities.set(itemId, (quantities.get(itemId) ?? 0) + orZero(quantity));
    }
  }
  return quantities;
}

interface Props {
  initial: Cart;
  best: Item[];
  onSaved: (saleId: number) => void;
}

export function Till({ initial, best, onSaved }: Props): ReactElement {
  const [cart, dispatch] = useCart(initial);
  const [term, setTerm] = useState('');
  const [browsing, setBrowsing] = useState(false);
  // The item, sold by a unit such as kg, whose tile was just tapped.
  const [toWeigh, setToWeigh] = useState<number>();
  const { checkout, saving } = useCheckout(cart, onSaved);
  const toast = useToast();
  const wide = useWide();
  const { columns, bestColumns, bestCount } = useTiles();
  const settings = useSettings();
  const totals = useMemo(() => cartTotals(cart, settings), [cart, settings]);
  const inCart = useMemo(() => quantitiesIn(cart.lines), [cart.lines]);
  const problem = totalsProblem(totals);
  const searching = term.trim() !== '';
  const hasOthers = best.length > bestCount;
  const covered = !wide && best.length > 0 && (searching || browsing);
  const newest = cart.lines.at(-1);

  const search = useRef<Listener>(null);
  const cartList = useRef<FlashListRef<CartLine>>(null);
  const add = useCallback(
    (item: Item) => {
      dispatch({ type: 'add', item });
      setBrowsing(false);
      setToWeigh(undefined);
    },
    [dispatch],
  );
  const addTile = useCallback(
    (item: Item) => {
      add(item);
      setTerm('');
      search.current?.listen();
      setToWeigh(item.unit ? item.id : undefined);
    },
    [add],
  );
  const onWeighing = useCallback(() => setToWeigh(undefined), []);
  const weighing = newest?.itemId === toWeigh ? newest : undefined;
  // New lines go on top, which has to be in view when the cart is next seen or typed in.
  const toTop = covered || (wide && weighing !== undefined);
  useEffect(() => {
    if (toTop) {
      cartList.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [toTop]);

  const clear = () => {
    dispatch({ type: 'edit', changes: EMPTY_CART });
    toast('Sale cleared', {
      label: 'Undo',
      onPress: () => dispatch({ type: 'edit', changes: cart }),
    });
  };

  const bestTiles = useMemo(
    () => (
      <BestSellers
        items={best.slice(0, bestCount)}
        columns={bestColumns}
        inCart={inCart}
        onAdd={addTile}
      />
    ),
    [best, bestCount, bestColumns, inCart, addTile],
  );
  const lines = (
    <CartList
      ref={cartList}
      cart={cart}
      dispatch={dispatch}
      discountProblem={problem?.field === 'discount' ? problem.message : undefined}
      header={wide ? undefined : bestTiles}
      weighing={weighing}
      onWeighing={onWeighing}
    />
  );
  // With few items, the best sellers are the whole catalogue.
  const tabletHeader = wide && !searching && hasOthers && (
    <Column gap="lg">
      <Section title="Best sellers">{bestTiles}</Section>
      <Text variant="heading" role="heading" aria-level={2}>
        All items
      </Text>
    </Column>
  );
  const catalogue =
    best.length === 0 ? (
      bestTiles
    ) : (
      <AllItems
        term={term}
        header={tabletHeader || undefined}
        columns={columns}
        inCart={inCart}
        onAdd={addTile}
      />
    );

  return (
    <Screen
      title="New Sale"
      scroll={false}
      full={wide}
      actions={
        <>
          {newest && <HeaderKey label="Clear" icon="delete-sweep-outline" onPress={clear} />}
          {!wide && hasOthers && (
            <Key
              label="All items"
              icon="view-grid-outline"
              shape="icon"
              selected={browsing}
              onPress={() => setBrowsing(!browsing)}
            />
          )}
        </>
      }
      footer={
        <CartTotals
          totals={totals}
          method={cart.paymentMethod}
          dispatch={dispatch}
          saving={saving}
          onSave={checkout}
        />
      }
    >
      <Column fill style={styles.panes}>
        <Column fill>
          <SaleSearch
            ref={search}
            inCart={inCart}
            total={totals.total}
            term={term}
            onTerm={setTerm}
            onAdd={add}
          />
          {wide ? (
            catalogue
          ) : (
            // Each search and each scanned code covers the cart, which is slow to build again.
            <Column fill>
              <Column fill aria-hidden={covered} style={covered && styles.covered}>
                {lines}
              </Column>
              {covered && <Column style={StyleSheet.absoluteFill}>{catalogue}</Column>}
            </Column>
          )}
        </Column>
        {wide && <Column style={styles.cart}>{lines}</Column>}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  cart: { width: CART_WIDTH },
  // In a browser, only `visibility` also keeps Tab out.
  covered: { opacity: 0, ...Platform.select({ web: { visibility: 'hidden' } }) },
});

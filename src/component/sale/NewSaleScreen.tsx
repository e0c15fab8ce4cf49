import { useCallback, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Item } from '../../api/item/item';
import { bestSellers } from '../../api/sale/bestSellers';
import { cartTotals, EMPTY_CART, totalsProblem, type Cart } from '../../api/sale/cart';
import { resumeCart } from '../../api/sale/openCart';
import { orZero } from '../../api/value/entry';
import type { Quantity } from '../../api/value/units';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../common/books';
import { useSettings } from '../common/business';
import { Key } from '../common/Key';
import { Column, Section } from '../common/Layout';
import type { Listener } from '../common/listening';
import { useWide } from '../common/pane';
import { RecordScreen } from '../common/RecordScreen';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { COLUMN } from '../common/theme';
import { useToast } from '../common/toast';
import { CartList } from './CartList';
import { CartTotals } from './CartTotals';
import { AllItems, BestSellers } from './Catalogue';
import { SaleSearch } from './SaleSearch';
import { useCart } from './useCart';
import { useCheckout } from './useCheckout';

const TILES = { phone: 6, tablet: 12 };
const CART_WIDTH = 400;

function quantitiesIn({ lines }: Cart): Map<number, Quantity> {
  const quantities = new Map<number, Quantity>();
  for (const { itemId, quantity } of lines) {
    quantities.set(itemId, (quantities.get(itemId) ?? 0) + orZero(quantity));
  }
  return quantities;
}

interface Props {
  initial: Cart;
  best: Item[];
  onSaved: (saleId: number) => void;
}

function Till({ initial, best, onSaved }: Props) {
  const [cart, dispatch] = useCart(initial);
  const [term, setTerm] = useState('');
  const { checkout, saving } = useCheckout(cart, onSaved);
  const toast = useToast();
  const wide = useWide();
  const { width } = useWindowDimensions();
  const totals = cartTotals(cart, useSettings());
  const problem = totalsProblem(totals);
  const searching = term.trim() !== '';

  const search = useRef<Listener>(null);
  const add = useCallback((item: Item) => dispatch({ type: 'add', item }), [dispatch]);
  const addFound = useCallback(
    (item: Item) => {
      add(item);
      setTerm('');
      search.current?.listen();
    },
    [add],
  );
  const clear = () => {
    dispatch({ type: 'edit', changes: EMPTY_CART });
    toast('Sale cleared', {
      label: 'Undo',
      onPress: () => dispatch({ type: 'edit', changes: cart }),
    });
  };

  const tiles = {
    width: wide ? width - CART_WIDTH : Math.min(width, COLUMN),
    inCart: quantitiesIn(cart),
    onAdd: addFound,
  };
  const bestTiles = (
    <BestSellers
      {...tiles}
      items={best.slice(0, wide ? TILES.tablet : TILES.phone)}
      tileWidth={wide ? 140 : 95}
    />
  );
  const cartList = (
    <CartList
      cart={cart}
      dispatch={dispatch}
      discountProblem={problem?.field === 'discount' ? problem.message : undefined}
      header={wide ? undefined : bestTiles}
    />
  );
  // With few items, the best sellers are the whole catalogue.
  const tabletHeader = !searching && best.length > TILES.tablet && (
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
      <AllItems {...tiles} term={term} header={(wide && tabletHeader) || undefined} />
    );

  return (
    <Screen
      title="New Sale"
      scroll={false}
      full={wide}
      actions={
        cart.lines.length > 0 && <Key label="Clear" tone="quiet" shape="small" onPress={clear} />
      }
      footer={<CartTotals totals={totals} saving={saving} onSave={checkout} />}
    >
      <Column fill style={styles.panes}>
        <Column fill>
          <SaleSearch
            ref={search}
            inCart={tiles.inCart}
            total={totals.total}
            term={term}
            onTerm={setTerm}
            onAdd={add}
          />
          {wide || searching ? catalogue : cartList}
        </Column>
        {wide && <Column style={styles.cart}>{cartList}</Column>}
      </Column>
    </Screen>
  );
}

export function NewSaleScreen({ navigation }: ScreenProps<'NewSale'>): ReactElement {
  const query = useRead(['till'], async books => ({
    initial: await resumeCart(books),
    best: await bestSellers(books, TILES.tablet + 1),
  }));
  return (
    <RecordScreen noun="New Sale" query={query}>
      {till => <Till {...till} onSaved={id => navigation.replace('SaleDetail', { id })} />}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({ panes: { flexDirection: 'row' }, cart: { width: CART_WIDTH } });

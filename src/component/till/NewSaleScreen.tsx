import { useRef, type ReactElement } from 'react';
import { bestSellers } from '../../api/till/bestSellers';
import type { Cart } from '../../api/till/cart';
import { resumeCart } from '../../api/till/openCart';
import type { ScreenProps } from '../../navigation/routes';
import { useRead } from '../books/books';
import { RecordScreen } from '../screen/RecordScreen';
import { Till } from './Till';
import { MOST_BEST_SELLERS } from './useTiles';

export function NewSaleScreen({ navigation, route }: ScreenProps<'NewSale'>): ReactElement {
  // The tiles follow every write, but the cart is read once: from then on the till holds it.
  const opened = useRef<Cart>(undefined);
  const query = useRead(['till', route.key], async books => ({
    initial: (opened.current ??= await resumeCart(books)),
    // One more than is shown tells whether there are others.
    best: await bestSellers(books, MOST_BEST_SELLERS + 1),
  }));
  return (
    <RecordScreen noun="New Sale" query={query}>
      {till => <Till {...till} onSaved={id => navigation.replace('SaleDetail', { id })} />}
    </RecordScreen>
  );
}

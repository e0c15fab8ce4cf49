import type { ReactElement } from 'react';
import { productOf } from '../../api/item/product';
import { getProductOf } from '../../api/item/saveProduct';
import type { ScreenProps } from '../../navigation/routes';
import { RecordScreen } from '../screen/RecordScreen';
import { ProductForm } from './ProductForm';
import { useFreshRead } from './useFreshRead';

export function VariantsScreen({ route }: ScreenProps<'Variants'>): ReactElement {
  const { id } = route.params;
  const query = useFreshRead(['productOf', id], books => getProductOf(books, id));
  return (
    <RecordScreen noun="Item" query={query}>
      {({ id: productId, name, items }) => (
        <ProductForm id={productId} start={productOf(name, items)} items={items} />
      )}
    </RecordScreen>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { getItem, type ItemDetail } from '../../api/item/findItems';
import { useRead } from '../books/books';
import { RecordScreen } from '../screen/RecordScreen';

interface Props {
  id: number;
  /** A Screen about the item. */
  children: (item: ItemDetail) => ReactNode;
}

export function WithItem({ id, children }: Props): ReactElement {
  const query = useRead(['item', id], books => getItem(books, id));
  return (
    <RecordScreen noun="Item" query={query}>
      {children}
    </RecordScreen>
  );
}

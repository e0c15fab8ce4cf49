import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { findByCode, listItems } from '../../api/item/findItems';
import type { Item } from '../../api/item/item';
import { isProductCode } from '../../api/value/barcode';
import { useBooks } from '../common/books';
import { Key } from '../common/Key';
import { Notice } from '../common/Notice';
import { SearchField } from '../common/SearchField';
import { Toolbar } from '../common/Toolbar';

interface Props {
  term: string;
  onTerm: (term: string) => void;
  onAdd: (item: Item) => void;
}

/** New Sale's search field. Enter adds an exact barcode or SKU match, as a Bluetooth scanner needs. */
export function SaleSearch({ term, onTerm, onAdd }: Props): ReactElement {
  const books = useBooks();
  const { navigate } = useNavigation();
  const [unknown, setUnknown] = useState<string>();
  const creating = useRef<string>(undefined);

  const enter = async (text: string) => {
    const code = text.trim();
    // Cleared before the look-up, since a scanner may already be typing the next code.
    onTerm('');
    const items = await findByCode(books, code);
    if (items.length === 1 && !items[0].archived) {
      onAdd(items[0]);
    } else if (!isProductCode(code) && (await listItems(books, { term: code })).rows.length > 0) {
      onTerm(code);
    } else if (code) {
      setUnknown(code);
    }
  };

  useFocusEffect(
    useCallback(() => {
      const code = creating.current;
      creating.current = undefined;
      if (code) {
        findByCode(books, code).then(items => items.forEach(onAdd));
      }
    }, [books, onAdd]),
  );

  return (
    <Toolbar>
      <SearchField label="Search items" value={term} onChange={onTerm} onEnter={enter} listening />
      {unknown && (
        <Notice tone="warning" text={`No item has the code ${unknown}`}>
          <Key
            label="Create item with this barcode"
            shape="small"
            onPress={() => {
              creating.current = unknown;
              setUnknown(undefined);
              navigate('ItemEdit', { barcode: unknown });
            }}
          />
          <Key label="Dismiss" shape="small" tone="quiet" onPress={() => setUnknown(undefined)} />
        </Notice>
      )}
    </Toolbar>
  );
}

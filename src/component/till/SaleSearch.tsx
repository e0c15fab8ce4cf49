import { useState, type ReactElement, type Ref } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Item } from '../../api/item/item';
import type { Money, Quantity } from '../../api/value/units';
import { useFormat } from '../books/business';
import { Figure } from '../ui/Figure';
import { Display } from '../ui/Layout';
import type { Listener } from '../form/scannerFocus';
import { Text } from '../ui/Text';
import { Toolbar } from '../ui/Toolbar';
import { ItemFinder } from '../scanner/ItemFinder';

interface Props {
  term: string;
  inCart: ReadonlyMap<number, Quantity>;
  total: Money;
  onTerm: (term: string) => void;
  onAdd: (item: Item) => void;
  ref: Ref<Listener>;
}

/** New Sale's search and Scan. Each code that is found adds one unit, and nothing here saves. */
export function SaleSearch({ inCart, total, onAdd, ...search }: Props): ReactElement {
  const format = useFormat();
  const [last, setLast] = useState<Item>();
  const add = (item: Item) => {
    onAdd(item);
    setLast(item);
    AccessibilityInfo.announceForAccessibility(`Added ${item.name}`);
  };
  const quantity = last && inCart.get(last.id);
  const basket = (
    <Display gap="xs">
      <Figure label="Total so far" amount={total} variant="hero" onDisplay />
      <Text role="status" variant="heading" color={quantity ? 'glow' : 'glowMuted'}>
        {quantity
          ? `${format.quantity(quantity, last.unit)} × ${last.name}`
          : 'Scan an item to add it'}
      </Text>
    </Display>
  );
  return (
    <Toolbar>
      <ItemFinder {...search} onItem={add} basket={basket} />
    </Toolbar>
  );
}

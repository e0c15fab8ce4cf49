import type { ReactElement } from 'react';
import { previewFilling } from '../../api/item/missingCosts';
import type { UnitCost } from '../../api/value/units';
import { useRead } from '../books/books';
import { useFormat } from '../books/business';
import { Toggle } from '../ui/Toggle';
import { profitChangeText } from './profitChangeText';

/** What a cost would fill in, as a sentence. Null while there is nothing to fill in. */
export function useFillingText(itemId: number, unitCost: UnitCost | null): string | null {
  const format = useFormat();
  const { data } = useRead(
    ['filling', itemId, unitCost],
    books => previewFilling(books, itemId, unitCost ?? 0),
    { enabled: unitCost !== null },
  );
  if (unitCost === null || !data?.lines) {
    return null;
  }
  const lines = format.count(
    data.lines,
    'earlier sale or loss has',
    'earlier sales or losses have',
  );
  return `${lines} no cost. ${profitChangeText(data.profitChange, format)}`;
}

interface Props {
  itemId: number;
  /** The first cost that the item is being given, or null if it is being given none. */
  unitCost: UnitCost | null;
  /** The item's name, where one form makes the offer for several. */
  name?: string;
  value: boolean;
  onChange: (fill: boolean) => void;
}

/** Offers to give an item's first cost to what it sold or lost without one, if there is any. */
export function FillOffer({ itemId, unitCost, name, ...toggle }: Props): ReactElement | null {
  const text = useFillingText(itemId, unitCost);
  const label = `Fill in earlier costs${name ? ` of ${name}` : ''}`;
  const declined = 'Earlier sales keep no cost, and their profit stays too high.';
  return text ? <Toggle {...toggle} label={label} hint={toggle.value ? text : declined} /> : null;
}

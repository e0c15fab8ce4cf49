import { memo } from 'react';
import type { Item } from '../../api/item/item';
import type { Format } from '../../api/value/format';
import type { BadgeProps } from '../ui/Badge';
import { useFormat } from '../books/business';
import { ListRow } from '../ui/ListRow';

const NO_SET_PRICE = 'No set price';

export function stockBadge(item: Item): BadgeProps | undefined {
  if (item.archived) {
    return { label: 'Archived', tone: 'neutral' };
  }
  if (item.quantity < 0) {
    return { label: 'Oversold', tone: 'danger' };
  }
  return item.low ? { label: 'Low', tone: 'warning' } : undefined;
}

export function priceText({ salePrice, openPrice, unit }: Item, format: Format): string {
  return openPrice ? NO_SET_PRICE : format.money(salePrice) + (unit && `/${unit}`);
}

interface Props {
  item: Item;
  selected: boolean;
  onOpen: (id: number) => void;
}

export const ItemListRow = memo(function ItemListRow({ item, selected, onOpen }: Props) {
  const format = useFormat();
  const stock = item.tracked
    ? `${format.quantity(item.quantity, item.unit)} in stock`
    : 'Not tracked';
  return (
    <ListRow
      title={item.name}
      detail={item.sku ? `${stock} · ${item.sku}` : stock}
      badge={stockBadge(item)}
      value={item.openPrice ? NO_SET_PRICE : format.money(item.salePrice)}
      valueDetail={item.unit && `per ${item.unit}`}
      selected={selected}
      onPress={() => onOpen(item.id)}
    />
  );
});

import type { ReactElement } from 'react';
import type { Reason } from '../../api/database/tables';
import type { Item } from '../../api/item/item';
import { leavesProfitAlone, profitChangeOf, reasonsFor } from '../../api/item/reasons';
import type { Format } from '../../api/value/format';
import type { Quantity } from '../../api/value/units';
import { useFormat, useToday } from '../books/business';
import { Labelled } from '../form/Field';
import { Choices } from '../ui/Choices';
import { Key } from '../ui/Key';
import { REASON_LABELS } from '../ui/reasonLabels';
import { Text } from '../ui/Text';
import { profitChangeText } from './profitChangeText';

interface Props {
  label: string;
  /** With the cost that it will have. */
  item: Item;
  change: Quantity;
  /** Null keeps the stock, where that is a choice. */
  value: Reason | null;
  onChange: (reason: Reason) => void;
  onKeep?: () => void;
}

/** Why an item's quantity changes, and what that does to profit. */
export function ReasonChoices({
  label,
  item,
  change,
  value,
  onChange,
  onKeep,
}: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const reasons = reasonsFor(change).map(reason => ({
    value: reason,
    label: REASON_LABELS[reason],
  }));
  let effect = profitChangeText(value ? profitChangeOf(item, change, value, today) : 0, format);
  if (item.unitCost === null && value && !leavesProfitAlone(value)) {
    effect = 'This counts in profit once the item has a unit cost.';
  }
  return (
    <Labelled label={label}>
      {onKeep && <Key label="Keep the stock" shape="small" selected={!value} onPress={onKeep} />}
      <Choices label={label} choices={reasons} value={value} onChange={onChange} />
      <Text variant="label" aria-live="polite">
        {effect}
      </Text>
    </Labelled>
  );
}

/** The question for an item whose whole stock is to go. */
export function whatBecameOf({ quantity, unit }: Item, format: Format): string {
  return quantity > 0
    ? `What became of the ${format.quantity(quantity, unit)} in stock?`
    : `Where did the ${format.quantity(-quantity, unit)} oversold come from?`;
}

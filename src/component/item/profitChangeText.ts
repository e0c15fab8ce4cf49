import type { Format } from '../../api/value/format';
import type { Money } from '../../api/value/units';

export function profitChangeText(change: Money, format: Format): string {
  return change === 0
    ? 'Profit stays the same.'
    : `Profit ${change < 0 ? 'falls' : 'rises'} by ${format.money(Math.abs(change))}.`;
}

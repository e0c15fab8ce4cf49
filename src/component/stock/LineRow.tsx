import { memo } from 'react';
import type { DraftKind, DraftLine } from '../../api/stock/draft';
import { doubtAbout, lineProblem, totalOf, typedCostOf } from '../../api/stock/lines';
import { differenceOf, worthOf } from '../../api/stock/saveDraft';
import { orZero } from '../../api/value/entry';
import type { Format } from '../../api/value/format';
import { useFormat, useSettings } from '../books/business';
import type { BadgeProps } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { lineQuantityText, signedQuantity } from './words';

function figuresOf(kind: DraftKind, line: DraftLine, format: Format) {
  const { item } = line;
  const quantity = lineQuantityText(line, format);
  switch (kind) {
    case 'delivery': {
      const each = typedCostOf(line) ?? item.lastCost;
      return {
        detail:
          each === null ? `Quantity ${quantity}` : `${quantity} at ${format.cost(each, 'list')}`,
        value: format.money(totalOf(line) ?? 0),
      };
    }
    case 'writeOff':
      return { detail: `Quantity ${quantity}`, value: format.money(worthOf(line)) };
    case 'order':
      return { detail: `${format.quantity(item.quantity, item.unit)} in stock`, value: quantity };
    case 'labels':
      return {
        detail: item.barcode || 'No barcode',
        value: `× ${format.quantity(orZero(line.quantity))}`,
      };
    case 'count': {
      const { change } = differenceOf(line);
      return {
        detail: `Expected ${format.quantity(line.expected, item.unit)}`,
        value: line.quantity === null ? undefined : quantity,
        valueDetail: change === 0 ? undefined : signedQuantity(change, item.unit, format),
      };
    }
  }
}

interface Props {
  kind: DraftKind;
  line: DraftLine;
  onOpen: (key: number) => void;
}

/** A line that is not open. */
export const LineRow = memo(function LineRow({ kind, line, onOpen }: Props) {
  const format = useFormat();
  const doubt = doubtAbout(line, useSettings());
  const problem = lineProblem(kind, line);
  let badge: BadgeProps | undefined;
  if (problem) {
    badge = { label: problem, tone: 'danger' };
  } else if (doubt) {
    badge = { label: 'Check the cost', tone: 'warning' };
  } else if (line.salePrice !== null) {
    badge = { label: `New price ${format.money(line.salePrice)}`, tone: 'good' };
  }
  return (
    <ListRow
      {...figuresOf(kind, line, format)}
      title={line.item.name}
      badge={badge}
      onPress={() => onOpen(line.key)}
    />
  );
});

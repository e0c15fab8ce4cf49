import type { ReactElement } from 'react';
import type { Sale } from '../../api/sale/findSales';
import { dayOf } from '../../api/value/day';
import { Badge } from '../ui/Badge';
import { useFormat } from '../books/business';
import { Figure, FigureRow } from '../ui/Figure';
import { Column, Display, Divider, Panel, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { METHOD_LABELS, STATUS_BADGES } from './labels';

interface HeadlineProps {
  sale: Sale;
  /** False when a key beside it names the customer. */
  withCustomer: boolean;
}

export function SaleHeadline({ sale, withCustomer }: HeadlineProps): ReactElement {
  const format = useFormat();
  const changedAt = sale.voidedAt ?? (sale.paidAt === sale.soldAt ? null : sale.paidAt);
  const facts = [
    `${format.day(sale.day)}, ${format.time(sale.soldAt)} · ${METHOD_LABELS[sale.paymentMethod]}`,
    changedAt && `${sale.voidedAt ? 'Voided' : 'Paid'} on ${format.day(dayOf(changedAt))}`,
    sale.invoiceGeneratedAt && `PDF made on ${format.day(dayOf(sale.invoiceGeneratedAt))}`,
  ];
  return (
    <Display gap="xs">
      <Row>
        <Column fill>
          <Figure label="Total" amount={sale.total} variant="hero" onDisplay />
        </Column>
        <Badge {...STATUS_BADGES[sale.status]} />
      </Row>
      {withCustomer && sale.customerName && (
        <Text variant="strong" color="glow">
          {sale.customerName}
        </Text>
      )}
      <Text variant="caption" color="glowMuted">
        {facts.filter(Boolean).join('\n')}
      </Text>
    </Display>
  );
}

export function SaleBreakdown({ sale }: { sale: Sale }): ReactElement {
  const rate = useFormat().rate(sale.taxRate);
  return (
    <Panel gap="sm">
      <FigureRow label="Subtotal" amount={sale.subtotal} />
      {sale.discount > 0 && <FigureRow label="Discount" amount={-sale.discount} />}
      <FigureRow
        label="Tax"
        detail={sale.pricesIncludeTax && sale.taxRate > 0 ? `${rate}, included` : rate}
        amount={sale.tax}
      />
      <FigureRow label="Charged" amount={sale.total} variant="strong" />
      <Divider />
      <FigureRow label="Cost of goods" amount={sale.costTotal} />
      <FigureRow label="Profit" amount={sale.profit} variant="strong" />
      {sale.status === 'void' && (
        <Text variant="caption" color="muted">
          A voided sale is left out of your figures.
        </Text>
      )}
      {sale.note !== '' && (
        <>
          <Divider />
          <Text variant="label" color="muted">
            Note on invoice
          </Text>
          <Text>{sale.note}</Text>
        </>
      )}
    </Panel>
  );
}

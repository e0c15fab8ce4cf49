import type { ReactElement } from 'react';
import { customerLabel } from '../../api/customer/label';
import type { Sale, SaleDetail } from '../../api/sale/findSales';
import { byRate } from '../../api/sale/totals';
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
  const facts = [
    `${format.day(sale.day)}, ${format.time(sale.soldAt)} · ${METHOD_LABELS[sale.paymentMethod]}`,
    sale.paidOn && sale.paidOn !== sale.day && `Paid on ${format.day(sale.paidOn)}`,
    sale.voidedAt && `Voided on ${format.day(dayOf(sale.voidedAt))}`,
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
      {withCustomer && sale.customerName !== null && (
        <Text variant="strong" color="glow">
          {customerLabel(sale.customerName)}
        </Text>
      )}
      <Text variant="caption" color="glowMuted">
        {facts.filter(Boolean).join('\n')}
      </Text>
    </Display>
  );
}

export function SaleBreakdown({ sale }: { sale: SaleDetail }): ReactElement {
  const format = useFormat();
  return (
    <Panel gap="sm">
      <FigureRow label="Subtotal" amount={sale.subtotal} />
      {sale.discount > 0 && <FigureRow label="Discount" amount={-sale.discount} />}
      {byRate(sale.lines).map(({ rate, tax }) => (
        <FigureRow
          key={rate}
          label="Tax"
          detail={format.rate(rate) + (sale.pricesIncludeTax && rate > 0 ? ', included' : '')}
          amount={tax}
        />
      ))}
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

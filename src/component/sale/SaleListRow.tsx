import { memo } from 'react';
import { customerLabel } from '../../api/customer/label';
import type { SaleRow } from '../../api/sale/listSales';
import { useFormat } from '../books/business';
import { ListRow } from '../ui/ListRow';
import { STATUS_BADGES } from './labels';

interface Props {
  sale: SaleRow;
  selected?: boolean;
  /** For a list that is all one customer's. */
  hideCustomer?: boolean;
  onOpen: (id: number) => void;
}

export const SaleListRow = memo(function SaleListRow({
  sale,
  selected,
  hideCustomer,
  onOpen,
}: Props) {
  const format = useFormat();
  const voided = sale.status === 'void';
  return (
    <ListRow
      title={[sale.number, !hideCustomer && customerLabel(sale.customerName)]
        .filter(Boolean)
        .join(' · ')}
      detail={`${format.day(sale.day)}, ${format.time(sale.soldAt)}`}
      badge={sale.status === 'paid' ? undefined : STATUS_BADGES[sale.status]}
      value={format.money(sale.total)}
      valueDetail={voided ? undefined : `Profit ${format.money(sale.profit)}`}
      cancelled={voided}
      selected={selected}
      onPress={() => onOpen(sale.id)}
    />
  );
});

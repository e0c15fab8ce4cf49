import type { PaymentMethod } from '../../api/database/tables';
import type { SaleStatus } from '../../api/sale/status';
import type { BadgeProps } from '../ui/Badge';

export const STATUS_BADGES: Record<SaleStatus, BadgeProps> = {
  paid: { label: 'Paid', tone: 'good' },
  partPaid: { label: 'Part paid', tone: 'warning' },
  unpaid: { label: 'Unpaid', tone: 'warning' },
  void: { label: 'Void', tone: 'danger' },
};

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  transfer: 'Transfer',
  other: 'Other',
};

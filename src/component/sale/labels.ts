import type { Sale } from '../../api/sale/findSales';
import type { SaleStatus } from '../../api/sale/status';
import type { Day } from '../../api/value/day';
import type { BadgeProps } from '../ui/Badge';

const STATUS_BADGES: Record<SaleStatus, BadgeProps> = {
  paid: { label: 'Paid', tone: 'good' },
  partPaid: { label: 'Part paid', tone: 'warning' },
  unpaid: { label: 'Unpaid', tone: 'warning' },
  void: { label: 'Void', tone: 'danger' },
};

type Standing = Pick<Sale, 'kind' | 'status' | 'owed' | 'dueDay'>;

export function isOverdue({ owed, dueDay }: Standing, today: Day): boolean {
  return owed > 0 && dueDay !== null && dueDay < today;
}

export function badgeOf(sale: Standing, today: Day): BadgeProps {
  if (isOverdue(sale, today)) {
    return { label: 'Overdue', tone: 'danger' };
  }
  return sale.kind === 'return' && sale.status !== 'void'
    ? { label: 'Return', tone: 'neutral' }
    : STATUS_BADGES[sale.status];
}

/** A custom amount may have been given no name. */
export function lineName(name: string): string {
  return name || 'Custom amount';
}

import type { Reason } from '../../api/database/tables';

export const REASON_LABELS: Record<Reason, string> = {
  missing: 'Missing',
  damaged: 'Damaged',
  expired: 'Expired',
  ownUse: 'Own use',
  mistake: 'Entered by mistake',
  surplus: 'Delivery',
  found: 'Found',
};

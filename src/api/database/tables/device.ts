import type { Flag, Instant } from './columns';

export interface EntitlementTable {
  id: number;
  isPro: Flag;
  productId: string | null;
  expiresAt: Instant | null;
  autoRenew: Flag;
  checkedAt: Instant;
}

export interface DeviceTables {
  entitlement: EntitlementTable;
  /** What belongs to this device and not to the books, such as the open cart. */
  localState: { key: string; value: string };
}

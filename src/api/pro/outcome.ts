import type { Cause } from '../cause';
import type { StoreErrorCode } from '../device/storeTypes';

/** How buying, restoring or checking ended. `unsaved` is a paid purchase that could not be written. */
export type Outcome =
  | { kind: 'pro' | 'none' | 'pending' | 'cancelled' | 'unavailable' }
  | { kind: 'unsaved'; cause: Cause }
  | { kind: 'refused'; message: string };

const UNREACHABLE: StoreErrorCode[] = [
  'network-error',
  'service-error',
  'service-timeout',
  'service-disconnected',
  'connection-closed',
  'iap-not-available',
  'init-connection',
  'not-prepared',
  'sync-error',
];

/** What the library throws, or sends to its error listener. Some rejections have no code. */
export interface StoreError {
  code?: StoreErrorCode;
  message?: string;
}

export function isAlreadyOwned({ code }: StoreError): boolean {
  return code === 'already-owned' || code === 'duplicate-purchase';
}

export function outcomeOf({ code, message }: StoreError): Outcome {
  if (code === 'user-cancelled') {
    return { kind: 'cancelled' };
  }
  if (code === 'deferred-payment' || code === 'pending') {
    return { kind: 'pending' };
  }
  // Google Play also answers `billing-unavailable` for a declined card, so its message is shown.
  return code && message && !UNREACHABLE.includes(code)
    ? { kind: 'refused', message }
    : { kind: 'unavailable' };
}

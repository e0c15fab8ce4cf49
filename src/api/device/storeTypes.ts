import type * as Iap from 'react-native-iap';

/** The part of react-native-iap that billing uses, under the library's own names and types. */
export interface Store extends Pick<
  typeof Iap,
  | 'initConnection'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'restorePurchases'
  | 'deepLinkToSubscriptions'
> {
  platform: Iap.IapPlatform;
  /** As it reads before "account" in a sentence. */
  name: string;
}

/** The library's error codes as text, since its enum can only be loaded on a phone. */
export type StoreErrorCode = `${Iap.ErrorCode}`;

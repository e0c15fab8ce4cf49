import moment from 'moment';
import type { Purchase, PurchaseAndroid, PurchaseIOS } from 'react-native-iap';
import { write, type Books } from '../books';
import { PRODUCT_ID } from './config';
import { getPlan, GRACE_MS, readEntitlement, type Plan } from './limits';

/** The stretch of Pro that a purchase pays for. */
interface Term {
  expiresAt: number;
  autoRenew: 0 | 1;
}

/** Null unless the purchase gives Pro now. */
export function termOf(purchase: Purchase, now: number): Term | null {
  if (purchase.productId !== PRODUCT_ID || purchase.purchaseState !== 'purchased') {
    return null;
  }
  if (purchase.store !== 'apple') {
    // Google Play reports no expiry, and lists a subscription for as long as it is paid for.
    const expiresAt = moment(now).add(1, 'month').valueOf();
    return (purchase as PurchaseAndroid).isSuspendedAndroid
      ? null
      : { expiresAt, autoRenew: purchase.isAutoRenewing ? 1 : 0 };
  }
  const { expirationDateIOS, renewalInfoIOS: renewal, revocationDateIOS } = purchase as PurchaseIOS;
  const expiresAt = Math.max(expirationDateIOS ?? 0, renewal?.gracePeriodExpirationDate ?? 0);
  return revocationDateIOS || expiresAt <= now
    ? null
    : { expiresAt, autoRenew: (renewal?.willAutoRenew ?? purchase.isAutoRenewing) ? 1 : 0 };
}

export async function saveTerm(books: Books, term: Term): Promise<void> {
  const row = { id: 1, isPro: 1, productId: PRODUCT_ID, checkedAt: books.now(), ...term } as const;
  await write(books, tx => tx.replaceInto('entitlement').values(row).execute());
}

/** The store answered, and listed no subscription: it was refunded, or cancelled and has run out. */
export async function saveNoTerm(books: Books): Promise<void> {
  const cached = await readEntitlement(books.db);
  if (!cached?.isPro) {
    return;
  }
  const now = books.now();
  // An iPhone answers from its own records, which miss a renewal made while it was offline.
  const mayHaveRenewed =
    books.device.store.platform === 'ios' && cached.autoRenew && now >= (cached.expiresAt ?? 0);
  await write(books, tx =>
    tx
      .updateTable('entitlement')
      .set({ isPro: mayHaveRenewed ? 1 : 0, checkedAt: now })
      // A purchase may have been saved since the read.
      .where('expiresAt', 'is', cached.expiresAt)
      .execute(),
  );
}

/** `until` is null where the store does not tell. */
export type Standing =
  | { kind: 'free'; plan: Plan }
  | { kind: 'renewing' | 'ending'; until: number | null }
  | { kind: 'unconfirmed'; until: number };

/** Where the owner stands, from what the store last said. */
export async function getStanding(books: Books): Promise<Standing> {
  const plan = await getPlan(books);
  const cached = await readEntitlement(books.db);
  if (!plan.isPro || !cached?.expiresAt) {
    return { kind: 'free', plan };
  }
  if (books.now() >= cached.expiresAt) {
    return { kind: 'unconfirmed', until: cached.expiresAt + GRACE_MS };
  }
  return {
    kind: cached.autoRenew ? 'renewing' : 'ending',
    until: books.device.store.platform === 'ios' ? cached.expiresAt : null,
  };
}

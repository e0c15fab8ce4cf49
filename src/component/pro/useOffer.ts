import { useEffect, useState } from 'react';
import type { Offer } from '../../api/pro/offer';
import { useBilling } from './BillingProvider';

/**
 * `offer` is undefined while it loads, and null if the store is unavailable. It is not a query,
 * since every write to the books would then ask the store again.
 */
export function useOffer(): { offer: Offer | null | undefined; reload: () => void } {
  const billing = useBilling();
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState<{ attempt: number; offer: Offer | null }>();
  useEffect(() => {
    let current = true;
    billing.loadOffer().then(offer => current && setLoaded({ attempt, offer }));
    return () => {
      current = false;
    };
  }, [billing, attempt]);
  return {
    offer: loaded?.attempt === attempt ? loaded.offer : undefined,
    reload: () => setAttempt(count => count + 1),
  };
}

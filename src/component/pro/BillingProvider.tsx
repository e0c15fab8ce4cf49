import { createContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { createBilling, type Billing } from '../../api/pro/billing';
import { useBooks } from '../books/books';
import { useRequired } from '../books/required';

const BillingContext = createContext<Billing | null>(null);

export function useBilling(): Billing {
  return useRequired(BillingContext);
}

/** Checks the subscription at launch and on each return to the foreground. Nothing waits for it. */
export function BillingProvider({ children }: { children: ReactNode }): ReactElement {
  const books = useBooks();
  const billing = useMemo(() => createBilling(books), [books]);
  useEffect(() => {
    billing.check();
    const listener = AppState.addEventListener(
      'change',
      state => state === 'active' && billing.check(),
    );
    return () => {
      listener.remove();
      billing.stop();
    };
  }, [billing]);
  return <BillingContext value={billing}>{children}</BillingContext>;
}

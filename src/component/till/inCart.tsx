import { createContext, useContext, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { quantitiesIn, type CartLine } from '../../api/till/cart';
import type { Money, Quantity } from '../../api/value/units';

interface Tally {
  quantities: ReadonlyMap<number, Quantity>;
  total: Money;
}

function createStore(tally: Tally) {
  const listeners = new Set<() => void>();
  return {
    get: () => tally,
    set(next: Tally) {
      tally = next;
      listeners.forEach(listener => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const NOTHING: Tally = { quantities: new Map(), total: 0 };
const Store = createContext(createStore(NOTHING));

interface Props {
  lines: readonly CartLine[];
  total: Money;
  children: ReactNode;
}

/** Tells tiles what is in the cart. A store, so that only the tile whose count changed is redrawn. */
export function CartTally({ lines, total, children }: Props): ReactElement {
  const [store] = useState(() => createStore(NOTHING));
  useLayoutEffect(
    () => store.set({ quantities: quantitiesIn(lines), total }),
    [store, lines, total],
  );
  return <Store value={store}>{children}</Store>;
}

export function useInCart(itemIds: readonly number[]): Quantity {
  const { subscribe, get } = useContext(Store);
  return useSyncExternalStore(subscribe, () =>
    itemIds.reduce((all, id) => all + (get().quantities.get(id) ?? 0), 0),
  );
}

export function useTotalSoFar(): Money {
  const { subscribe, get } = useContext(Store);
  return useSyncExternalStore(subscribe, () => get().total);
}

import { useCallback, useEffect, useReducer, useRef, type Dispatch } from 'react';
import { logError } from '../../api/log/log';
import type { Cart } from '../../api/till/cart';
import { changeCart, type CartAction } from '../../api/till/changeCart';
import { keepCart } from '../../api/till/openCart';
import { useBooks } from '../books/books';

/**
 * The cart being rung up. Each change is stored, so that it survives a restart. The last of the
 * three resolves once no change is waiting to be stored.
 */
export function useCart(initial: Cart): [Cart, Dispatch<CartAction>, () => Promise<void>] {
  const books = useBooks();
  const [cart, dispatch] = useReducer(changeCart, initial);
  const queue = useRef({
    stored: initial,
    latest: initial,
    storing: false,
    done: Promise.resolve(),
  });

  useEffect(() => {
    const state = queue.current;
    state.latest = cart;
    // One write at a time, of the newest cart, so that fast scanning builds no backlog.
    const store = async () => {
      state.storing = true;
      while (state.stored !== state.latest) {
        state.stored = state.latest;
        // The cart is still on the screen, and Save reports a full disk.
        await keepCart(books, state.stored).catch(error =>
          logError(books, 'Keeping the cart', error),
        );
      }
      state.storing = false;
    };
    if (!state.storing) {
      state.done = store();
    }
  }, [books, cart]);

  return [cart, dispatch, useCallback(() => queue.current.done, [])];
}

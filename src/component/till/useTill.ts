import { useLayoutEffect, useMemo, useRef, useState, type RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Books } from '../../api/books';
import type { Cart, CartLine } from '../../api/till/cart';
import { askedFor, endsWithLine, type NewLine, type Sellable } from '../../api/till/changeCart';
import { clearCart, holdCart, pickUpCart } from '../../api/till/heldCarts';
import type { Listener } from '../form/scannerFocus';
import { useSave } from '../form/useSave';
import { useToast } from '../screen/toast';
import type { LineActions, LineField } from './CartLineRow';
import { lineLabel } from './lineLabel';
import type { Finder } from './SaleSearch';
import { useCart } from './useCart';

/** Which line shows its fields. */
export interface Opened {
  key: number | 'newest' | null;
  /** The field that takes the cursor, and how many times one has. */
  asks: LineField | null;
  asked: number;
  /** Saving found something wrong with it. */
  atFault: boolean;
}

interface TillActions extends LineActions {
  edit: (changes: Partial<Cart>) => void;
  addItem: (item: Sellable, scanned: boolean) => void;
  addLine: (line: NewLine) => void;
  showFault: (line: CartLine) => void;
  clear: () => void;
  hold: () => void;
  pickUp: (heldId: number) => Promise<unknown>;
}

interface TillState {
  cart: Cart;
  opened: Opened;
  /** The cursor is in the open line. */
  editing: boolean;
  /** The line whose details are being changed. */
  described: CartLine | undefined;
  closeDetails: () => void;
  search: RefObject<Listener | null>;
  finder: RefObject<Finder | null>;
  actions: TillActions;
}

function clearedText({ replaces, exchange, quote }: Cart): string {
  if (replaces) {
    return `${replaces.number} stays as it was`;
  }
  if (exchange) {
    return 'Exchange cancelled';
  }
  return quote ? `${quote} is held again` : 'Sale cleared';
}

/** The cart, and all that can be done to it. `actions` keeps its identity as the cart changes. */
export function useTill(initial: Cart): TillState {
  const [cart, dispatch, untilStored] = useCart(initial);
  const [opened, setOpened] = useState<Opened>({
    key: 'newest',
    asks: null,
    asked: 0,
    atFault: false,
  });
  const [editing, setEditing] = useState(false);
  const [described, setDescribed] = useState<CartLine>();
  const search = useRef<Listener>(null);
  const finder = useRef<Finder>(null);
  const toast = useToast();
  const { save } = useSave();
  const latest = useRef({ cart, save });
  useLayoutEffect(() => {
    latest.current = { cart, save };
  });

  const actions = useMemo(() => {
    const open = (key: Opened['key'], asks: LineField | null = null, atFault = false) => {
      setOpened(({ asked }) => ({ key, asks, atFault, asked: asks ? asked + 1 : asked }));
      setEditing(asks !== null);
    };
    const listen = () => search.current?.listen();
    let swapping: Promise<unknown> | null = null;
    /** Puts another cart in the till. */
    const swap = (next: (books: Books, old: Cart) => Promise<Cart>, then?: (old: Cart) => void) => {
      const { cart: old, save: run } = latest.current;
      swapping ??= run(async books => {
        // A write that came late would make the old cart the open one again, and hide it among the held.
        await untilStored();
        dispatch({ type: 'replace', cart: await next(books, old) });
        open('newest');
        then?.(old);
      }).finally(() => (swapping = null));
      return swapping;
    };
    // What is rung up meanwhile belongs to the next cart.
    const inTurn = (work: () => void) => (swapping ? swapping.then(work) : work());
    const clear = () =>
      swap(clearCart, old =>
        toast(clearedText(old), {
          label: 'Undo',
          onPress: () => dispatch({ type: 'restore', cart: old }),
        }),
      );
    const line: LineActions = {
      dispatch,
      listen,
      setEditing(has) {
        setEditing(has);
        // Asked once: a row that is drawn again, as after turning the tablet, must not ask again.
        setOpened(now => (has && now.asks ? { ...now, asks: null } : now));
      },
      describe: setDescribed,
      scan: code => finder.current?.scan(code),
      open({ key }) {
        open(key);
        listen();
      },
      remove(gone) {
        if (endsWithLine(latest.current.cart)) {
          clear();
          return;
        }
        const index = latest.current.cart.lines.indexOf(gone);
        dispatch({ type: 'remove', key: gone.key });
        open(null);
        toast(`${lineLabel(gone)} removed`, {
          label: 'Undo',
          onPress: () => {
            dispatch({ type: 'putBack', line: gone, index });
            open(index === latest.current.cart.lines.length ? 'newest' : null);
          },
        });
      },
    };
    return {
      ...line,
      clear,
      edit: (changes: Partial<Cart>) => dispatch({ type: 'edit', changes }),
      showFault: ({ key }: CartLine) => open(key, null, true),
      addItem: (item: Sellable, scanned: boolean) =>
        inTurn(() => {
          const asks = askedFor(item, scanned);
          dispatch({ type: 'add', item, scanned });
          open('newest', asks);
          if (!asks && !scanned) {
            listen();
          }
        }),
      addLine: (added: NewLine) =>
        inTurn(() => {
          dispatch({ type: 'addLine', line: added });
          open('newest');
        }),
      // No toast, which would take room from the next customer. The header counts what is held.
      hold: () => swap(holdCart, () => AccessibilityInfo.announceForAccessibility('Sale held')),
      pickUp: (id: number) => swap((books, old) => pickUpCart(books, id, old)),
    };
  }, [dispatch, toast, untilStored]);

  const closeDetails = () => setDescribed(undefined);
  return { cart, opened, editing, described, closeDetails, search, finder, actions };
}

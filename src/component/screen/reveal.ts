import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import type { ComponentRef, RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from '../ui/theme';

type Box = ComponentRef<typeof View>;
type Reveal = (box: Box) => void;

// Long enough for all of a form's errors to be drawn, and for the first field to take the focus.
const SETTLE_MS = 50;

export const RevealContext = createContext<Reveal | null>(null);

const placeOf = (box: Pick<Box, 'measureInWindow'>) =>
  new Promise<{ top: number; bottom: number }>(resolve =>
    box.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

/** For a screen: scrolls the first of the boxes that ask clear of the bottom of `frame`. */
export function useRevealing(
  frame: RefObject<Box | null>,
  scroll: RefObject<ComponentRef<typeof ScrollView> | null>,
): Reveal {
  const asked = useRef<Box[]>([]);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  return useCallback(
    box => {
      asked.current.push(box);
      clearTimeout(timer.current);
      timer.current = setTimeout(async () => {
        const boxes = asked.current.splice(0);
        const inner = scroll.current?.getInnerViewRef?.();
        if (frame.current && inner) {
          const [view, content, ...places] = await Promise.all(
            [frame.current, inner, ...boxes].map(placeOf),
          );
          const bottom = Math.min(...places.map(place => place.bottom)) + space.sm;
          if (bottom > view.bottom) {
            const y = bottom - content.top - (view.bottom - view.top);
            scroll.current?.scrollTo({ y, animated: false });
          }
        }
      }, SETTLE_MS);
    },
    [frame, scroll],
  );
}

/** A ref for a message that must not lie under the footer. It is checked whenever `when` changes. */
export function useRevealed(when: unknown): RefObject<Box | null> {
  const box = useRef<Box>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (box.current) {
      reveal?.(box.current);
    }
  }, [reveal, when]);
  return box;
}

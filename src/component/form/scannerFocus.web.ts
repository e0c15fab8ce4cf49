import { useEffect, type RefObject } from 'react';

const nothing = () => {};

/**
 * A browser gives the focus to whatever was clicked, where a Bluetooth scanner's code would be
 * lost and its Enter would click again. So while `active`, typing outside a field goes to the input.
 */
export function useListening(input: RefObject<HTMLElement | null>, active: boolean): () => void {
  useEffect(() => {
    if (!active) {
      return;
    }
    const redirect = ({ key, ctrlKey, metaKey, altKey }: KeyboardEvent) => {
      const isText = /^\S$/u.test(key) && !ctrlKey && !metaKey && !altKey;
      const dialog = [...document.querySelectorAll('[aria-modal="true"]')].at(-1);
      const covered = dialog && !dialog.contains(input.current);
      if (isText && !covered && !document.activeElement?.matches('input, textarea')) {
        input.current?.focus();
      }
    };
    input.current?.focus();
    document.addEventListener('keydown', redirect, true);
    return () => document.removeEventListener('keydown', redirect, true);
  }, [input, active]);
  return nothing;
}

import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useIsUnder, useLayer } from './layers';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The browser's dialog holds the focus, so nothing under it needs to let go. */
export const useCovered = (): boolean => false;

/** A dialog over the page, which closes on Escape. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  // The library takes the dialog role from a covered modal, and leaves it open to screen readers.
  const covered = useIsUnder(useLayer());
  return (
    <Modal
      transparent
      aria-hidden={covered || undefined}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

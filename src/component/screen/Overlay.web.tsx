import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The browser's dialog holds the focus, so nothing under it needs to let go. */
export const useCovered = (): boolean => false;

/** A dialog over the page, which closes on Escape. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

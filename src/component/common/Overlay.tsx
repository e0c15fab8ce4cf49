import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  /** Its name, for screen readers. */
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The system's modal layer: it holds the focus, and closes on Android's Back and on Escape. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

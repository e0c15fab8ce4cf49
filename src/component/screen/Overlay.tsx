import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { useIsUnder, useLayer } from './layers';

interface Props {
  /** Its name, for a browser's screen reader. */
  label: string;
  /** Its children cover their parent by themselves, and keep VoiceOver inside. */
  selfContained?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const OverlayId = createContext<string | undefined>(undefined);

/** Whether an overlay lies over the caller. A phone lets a covered field take the focus. */
export function useCovered(): boolean {
  return useIsUnder(useContext(OverlayId));
}

/** A layer over the app, which closes on Android's Back. */
export function Overlay({ selfContained, onClose, children }: Props): ReactElement {
  const id = useLayer();
  const content = <OverlayId value={id}>{children}</OverlayId>;
  // While one modal closes, iOS ignores a request to open or close another, such as a share sheet.
  if (selfContained && Platform.OS === 'ios') {
    return content;
  }
  return (
    <Modal
      transparent
      // The camera's picture on Android is drawn only in an accelerated window.
      hardwareAccelerated
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

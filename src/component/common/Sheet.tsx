import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { Portal } from 'react-native-paper';
import { AskProvider } from './ask';
import { Column } from './Layout';
import { usePaneGuard } from './leaving';
import { Overlay } from './Overlay';
import { PaneContext, useWide } from './pane';
import { radius, themed } from './theme';

interface Props {
  label: string;
  onClose: () => void;
  /** A Screen. */
  children: ReactNode;
}

function Guarded({ onClose, children, closeRef }: Props & { closeRef: Ref<() => void> }) {
  const { changed, whenFree } = usePaneGuard();
  const styles = useStyles();
  const close = () => whenFree(onClose);
  useImperativeHandle(closeRef, () => close);
  return (
    <PaneContext value={{ kind: 'sheet', close, changed }}>
      <Column fill style={useWide() && styles.card}>
        {children}
      </Column>
    </PaneContext>
  );
}

/** A screen laid over the current one, for choosing something and coming straight back. */
export function Sheet(props: Props): ReactElement | null {
  const styles = useStyles();
  const close = useRef<() => void>(null);
  // A modal would cover any route that it opens, such as the Paywall.
  if (!useIsFocused()) {
    return null;
  }
  return (
    <Overlay label={props.label} onClose={() => close.current?.()}>
      <Portal.Host>
        {/* iOS presents a modal only from the topmost one, so questions are asked from here. */}
        <AskProvider>
          <Column fill style={styles.backdrop}>
            <Guarded {...props} closeRef={close} />
          </Column>
        </AskProvider>
      </Portal.Host>
    </Overlay>
  );
}

const useStyles = themed(colors => ({
  backdrop: { backgroundColor: colors.backdrop, justifyContent: 'center' },
  card: {
    alignSelf: 'center',
    width: 560,
    maxHeight: '88%',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
}));

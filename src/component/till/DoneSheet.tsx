import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../screen/Screen';
import { Sheet } from '../screen/Sheet';
import { Key } from '../ui/Key';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet whose changes go straight into the cart, so that closing it loses nothing. */
export function DoneSheet({ title, onClose, children }: Props): ReactElement {
  return (
    <Sheet label={title} onClose={onClose}>
      <Screen
        title={title}
        footer={<Key label="Done" tone="main" shape="large" onPress={onClose} />}
      >
        {children}
      </Screen>
    </Sheet>
  );
}

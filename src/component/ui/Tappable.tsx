import { useId, type ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { admitTap } from './doubleTap';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  /** Counts every tap while this stays the same. A list reuses one control for other rows. */
  repeatsAs?: string;
}

// Tells the browser's double-tap test which controls to excuse.
const REPEATS = { dataSet: { repeats: true } };

/** What every control is built on: a Pressable that ignores the second half of a double tap. */
export function Tappable({ onPress, repeatsAs, ...pressable }: Props): ReactElement {
  const id = useId();
  const repeater = repeatsAs === undefined ? undefined : id + repeatsAs;
  return (
    <Pressable
      {...pressable}
      {...(repeater && REPEATS)}
      onPress={onPress && (event => admitTap(event, repeater) && onPress())}
    />
  );
}

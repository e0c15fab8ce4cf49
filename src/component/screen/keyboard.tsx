import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

export { KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

/** Rides on the keyboard. `spare` is how much of the window's bottom the keyboard may cover first. */
export function AboveKeyboard({ spare, ...view }: ViewProps & { spare: number }): ReactElement {
  // With a Bluetooth scanner the keyboard is only a thin bar, which must not push this down.
  const opened = Math.min(
    spare,
    useKeyboardState(keyboard => keyboard.height),
  );
  return <KeyboardStickyView {...view} offset={{ opened }} />;
}

import { Platform, type AccessibilityProps } from 'react-native';

/** Marks a button as the chosen one. Phones call that selected; browsers, pressed. */
export function selection(selected: boolean | undefined): AccessibilityProps {
  const attribute = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';
  return { [attribute]: selected };
}

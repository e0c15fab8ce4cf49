import {
  createContext,
  forwardRef,
  useContext,
  type ComponentProps,
  type ComponentRef,
} from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView } from './keyboard';
import { space, typography } from '../ui/theme';

/** The height of the footer that rides on the keyboard. */
export const FooterHeight = createContext(0);

/** A scroll view that keeps the focused field above the keyboard and the footer. */
export const Scroll = forwardRef<
  ComponentRef<typeof KeyboardAwareScrollView>,
  ComponentProps<typeof KeyboardAwareScrollView>
>(function Scroll(props, ref) {
  // Room under the caret for the rest of the field, and two lines of its error.
  const below = space.xxl + 2 * typography.label.lineHeight * useWindowDimensions().fontScale;
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={useContext(FooterHeight) + below}
      keyboardShouldPersistTaps="handled"
      // An iPhone's number pad has no key that closes it.
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      // So that a keyboard can scroll it when it holds no control.
      tabIndex={0}
      {...props}
    />
  );
});

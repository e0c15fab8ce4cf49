import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * A browser reports a row's layout a tick late, when its list may have shrunk, and FlashList then
 * throws. So only the row's latest listener is told, and none once the row has gone.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactElement {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => latest.current?.(event)} />;
}

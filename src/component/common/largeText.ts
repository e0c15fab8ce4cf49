import { useWindowDimensions } from 'react-native';

/** Whether the owner's text size is large enough that things no longer fit side by side. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}

import { useWindowDimensions } from 'react-native';

/** Whether the owner's text size is large enough that things no longer fit side by side. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}

/** How far a figure may grow. At 200%, a long one would be wider than a small phone. */
export function mostScaleOf(figure: string): number | undefined {
  return figure.length > 12 ? 1.5 : undefined;
}

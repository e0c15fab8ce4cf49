import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import { isTablet } from '../../api/device/tablet';

const TWO_PANES = 720;

/** Whether there is room for two panes. It follows rotation and split screen. */
export function useWide(): boolean {
  return useWindowDimensions().width >= TWO_PANES && isTablet();
}

/** Where a Screen is shown when it is not a route of its own: beside a list, or in a sheet. */
export interface Pane {
  kind: 'beside' | 'over' | 'sheet';
  /** Closes it, asking first if it holds changes. */
  close: () => void;
  changed: RefObject<boolean>;
}

export const PaneContext = createContext<Pane | null>(null);

/** Leaves the current screen, pane or sheet. */
export function useClose(): () => void {
  const pane = useContext(PaneContext);
  const navigation = useNavigation();
  return pane?.close ?? navigation.goBack;
}

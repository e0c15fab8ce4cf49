import { useWindowDimensions } from 'react-native';
import { useWide } from '../screen/pane';
import { COLUMN, space } from '../ui/theme';
import { CART_WIDTH } from './CartList';

export const MOST_BEST_SELLERS = 12;

interface Tiles {
  columns: number;
  bestColumns: number;
  /** How many best sellers make whole rows. A phone has room for two. */
  bestCount: number;
}

/** How New Sale's tiles fit the window and the size of text. */
export function useTiles(): Tiles {
  const wide = useWide();
  const { width, fontScale } = useWindowDimensions();
  const room = (wide ? width - CART_WIDTH : Math.min(width, COLUMN)) - 2 * space.lg;
  const across = (tile: number) =>
    Math.min(MOST_BEST_SELLERS, Math.max(1, Math.floor(room / (tile * fontScale))));
  const bestColumns = across(wide ? 140 : 95);
  const rows = Math.min(wide ? Infinity : 2, Math.floor(MOST_BEST_SELLERS / bestColumns));
  return { columns: across(140), bestColumns, bestCount: bestColumns * rows };
}

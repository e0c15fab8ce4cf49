import type { CartLine } from '../../api/till/cart';
import { lineName } from '../sale/labels';

/** As its receipt will name it. */
export function lineLabel({ name, description }: Pick<CartLine, 'name' | 'description'>): string {
  return lineName(name || description);
}

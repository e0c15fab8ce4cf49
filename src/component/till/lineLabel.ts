import type { CartLine } from '../../api/till/cart';

/** As its receipt will name it. */
export function lineLabel({ name, description }: Pick<CartLine, 'name' | 'description'>): string {
  return name || description || 'Custom amount';
}

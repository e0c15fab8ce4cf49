import type { CartLine } from '../../api/till/cart';

export const lineLabel = (line: Pick<CartLine, 'name'>): string => line.name || 'Custom amount';

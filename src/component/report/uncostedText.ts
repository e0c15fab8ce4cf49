import type { Format } from '../../api/value/format';

/** Stands beside a profit while stocked goods in it sold with no cost. */
export function uncostedText(lines: number, format: Format): string {
  return `Too high: ${format.count(lines, 'sale line has', 'sale lines have')} no cost`;
}

/** The width that a quantity's field needs for its digits and the unit beside them. */
export function quantityWidth(unit: string): number {
  return Math.max(130, 100 + 10 * unit.length);
}

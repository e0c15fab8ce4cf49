import type { Bucket } from '../../api/report/trend';

/** Ten years of months. More would be too thin to read on a phone. */
export const MOST_BARS = 120;

export const traded = ({ sales, returns }: Bucket): boolean => sales > 0 || returns > 0;

/** A trend too long to draw whole drops the empty months before its first sale and after its last. */
export function worthDrawing(buckets: readonly Bucket[]): readonly Bucket[] {
  const sold = buckets.map(traded);
  return buckets.length > MOST_BARS && sold.includes(true)
    ? buckets.slice(sold.indexOf(true), sold.lastIndexOf(true) + 1)
    : buckets;
}

/** As many buckets as can be drawn, holding the one at `index`. Stretches count back from the end. */
export function stretchAround(buckets: readonly Bucket[], index: number): readonly Bucket[] {
  const stretches = Math.ceil((buckets.length - index) / MOST_BARS);
  const start = Math.max(0, buckets.length - stretches * MOST_BARS);
  return buckets.slice(start, start + MOST_BARS);
}

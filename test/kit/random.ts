export interface Random {
  /** From 0 up to, but not including, 1. */
  next: () => number;
  /** A whole number from `min` to `max`. */
  int: (min: number, max: number) => number;
  pick: <T>(values: readonly T[]) => T;
  /** Log-normal, as prices and basket sizes are. */
  skewed: (median: number, spread: number) => number;
}

/** The Park-Miller generator: the same seed gives the same books everywhere. */
export function seeded(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 1_000_003) % modulus;
  const next = () => (state = (state * 48271) % modulus) / modulus;
  const int = (min: number, max: number) => min + Math.floor(next() * (max - min + 1));
  return {
    next,
    int,
    pick: values => values[int(0, values.length - 1)],
    skewed: (median, spread) =>
      median * Math.exp(spread * Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next())),
  };
}

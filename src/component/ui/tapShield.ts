/** Phones need none: the app's root takes a stray touch before any control can. */
export const shield: (
  spot: { x: number; y: number; reach: number; ms: number },
  except: unknown,
) => void = () => {};

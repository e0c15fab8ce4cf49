import type { Day } from '../../value/day';
import type { Identified, Instant } from './columns';

/** A cart that was put aside. It touches no figure. Its UUID is the cart's id. */
export interface HeldCartTable extends Identified {
  /** JSON. */
  cart: string;
  heldAt: Instant;
  /** Set once it has been shared as a quote. */
  quoteNumber: string | null;
  quotedOn: Day | null;
  validUntil: Day | null;
}

export interface TillTables {
  heldCart: HeldCartTable;
}

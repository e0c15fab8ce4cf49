import type { Generated } from 'kysely';

export type Flag = 0 | 1;
/** Milliseconds since 1970. */
export type Instant = number;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

/** Rows join on `id`. The UUID is the identity that leaves the device. */
export interface Identified {
  id: Generated<number>;
  uuid: Generated<string>;
}

export interface Named extends Identified {
  name: string;
  /** The name as `nameKey` writes it. Two names with one key are the same. */
  nameKey: string;
}

import type { Connection } from '../database/dialect';

/** Where the books' file lives. */
export interface Storage {
  connect: () => Promise<Connection>;
  /** With every connection closed: moves the file to a private folder, so that a new one can start. */
  setAside: (name: string) => Promise<void>;
  /** Whether books of this size have no safety net: the phone's own backup, or a browser's promise. */
  isAtRisk: (bytes: number) => Promise<boolean>;
}

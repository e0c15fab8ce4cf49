import { isWorthTooMuch, type ItemFields } from '../item/item';
import { cut } from './text';

export interface Problem {
  message: string;
  /** What to say instead when the row updates an item, where a bad cell changes nothing. */
  onUpdate?: string | null;
}

/** One row of a file, read. */
export interface ImportRow {
  row: number;
  /** The item that it would add, or null if the row is left out. */
  item: ItemFields | null;
  /** What the file itself says. Absent, blank and rejected cells are not here. */
  given: Partial<ItemFields>;
  /** The name before it was cut, if it was. */
  wholeName?: string;
  /** The item's identity, in this app's own export. */
  uuid?: string;
  archived: boolean;
  problems: Problem[];
}

/** A cell's text for a message. */
export function quote(text: string): string {
  const start = cut(text, 40);
  return `“${start}${start === text ? '' : '…'}”`;
}

export function leaveOut(row: ImportRow, reason: string): ImportRow {
  return { ...row, item: null, problems: [{ message: `Left out: ${reason}` }] };
}

/** Case is ignored, but accents are not: Rosé is not Rose. */
export const sameKey = (text: string): string =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/\u00a0/g, ' ');

export function stockValueProblem(item: ItemFields): string | null {
  return isWorthTooMuch(item) ? 'quantity times cost is too large.' : null;
}

import { barcodeKey } from '../value/barcode';
import { nameKey } from '../value/text';
import type { Values } from './fields';
import { cut } from './text';

export interface Problem {
  message: string;
  /** What to say instead when the row updates something, where a bad cell changes nothing. */
  onUpdate?: string | null;
  /** It holds for much of the file, so the preview says it once and not under each row. */
  general?: true;
}

/** One row of a file, read. */
export interface ImportRow {
  row: number;
  /** What the file itself says. Absent, blank and rejected cells are not here. */
  given: Values & { name: string };
  /** The name before it was cut, if it was. */
  wholeName?: string;
  /** Its identity, in this app's own export. */
  uuid?: string;
  /** Its app leaves a cell blank to say that stock is not counted. That changes no item. */
  uncounted?: true;
  /** Why nothing comes of it. With `mayKeep`, that is only how it looks, and the owner may differ. */
  leftOut?: { reason: string; mayKeep?: true };
  problems: Problem[];
}

/** A cell's text for a message. */
export function quote(text: string): string {
  const start = cut(text, 40);
  return `“${start}${start === text ? '' : '…'}”`;
}

export function leaveOut(row: ImportRow, reason: string, mayKeep?: true): ImportRow {
  return { ...row, leftOut: { reason, mayKeep }, problems: [{ message: `Left out: ${reason}` }] };
}

/** Case and spacing are ignored, but accents are not: Rosé is not Rose. */
export const sameKey = (text = ''): string => text && nameKey(text);

/** Empty for no barcode. */
export const sameBarcode = (code = ''): string => code && (barcodeKey(code)?.toLowerCase() ?? '');

export const isTracked = (row: ImportRow): boolean => row.given.tracked ?? !row.uncounted;

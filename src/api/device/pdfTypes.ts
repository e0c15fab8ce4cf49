import type { OutboxFile } from './fileTypes';

/** A sheet's size in points. */
export interface Paper {
  width: number;
  height: number;
}

export interface Printable {
  html: string;
  /** The file's name, without `.pdf`. */
  name: string;
  paper: Paper;
}

export interface MadePdf {
  /** Null in a browser, which has no file until its print dialog saves one. */
  file: OutboxFile | null;
  /** Opens the share sheet, or a browser's print dialog. Backing out of either is no error. */
  share: () => Promise<void>;
  discard: () => Promise<void>;
}

export interface Pdf {
  /** Rejects if it fails or gets stuck. */
  make: (printable: Printable) => Promise<MadePdf>;
}

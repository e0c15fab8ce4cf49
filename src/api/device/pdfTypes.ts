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
  /** Opens the share sheet, or a browser's print dialog. Backing out of either is no error. */
  share: () => Promise<void>;
  discard: () => Promise<void>;
}

export interface Pdf {
  /** Rejects if it fails or gets stuck. */
  make: (printable: Printable) => Promise<MadePdf>;
}

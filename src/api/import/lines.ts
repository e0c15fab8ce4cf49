import { matchColumns } from './columns';
import type { Kind } from './kinds';

export const MAX_ROWS = 50_000;
export const TOO_LONG = 'This file has over 50,000 rows. Split it, and import each part.';
export const MAX_COLUMNS = 2000;
/** The headings must be among this many rows. */
export const HEAD_ROWS = 30;

/** A row that is not empty, numbered as a spreadsheet would. */
export interface Line {
  row: number;
  /** Its cells as one string, which takes a fraction of the memory of an array of them. */
  packed: string;
}

/** The rows of a CSV file, or of one sheet of a workbook. */
export interface Table {
  /** Empty for a CSV file. */
  name: string;
  lines: Line[];
}

// No field of the books takes a NUL, so cells have lost theirs by now.
export const packLine = (row: number, cells: readonly string[]): Line => ({
  row,
  packed: cells.join('\0'),
});
export const cellsOf = (line: Line): string[] => line.packed.split('\0');

export const isFilled = (cell: string): boolean => cell.trim() !== '';
export const filledCount = (cells: readonly string[]): number => cells.filter(isFilled).length;

/** The row that names the most fields. Where none does, the first that is as wide as the data. */
export function findHeadings(
  rows: readonly string[][],
  kind: Kind,
): { at: number; score: number; width: number } {
  const head = rows.slice(0, HEAD_ROWS).map(cells => cells.slice(0, MAX_COLUMNS));
  const widths = head.map(filledCount);
  const width = [...widths].sort((a, b) => a - b)[Math.floor(widths.length / 2)] ?? 0;
  const scores = head.map(cells => Object.values(matchColumns(cells, kind).mapping).flat().length);
  const score = Math.max(0, ...scores);
  // One known word is too little to go by: it may be a title, or an item's name.
  const at =
    score > 1
      ? scores.indexOf(score)
      : widths.findIndex((filled, index) => filled >= width || (scores[index] && filled > 1));
  return { at, score: scores[at] ?? 0, width };
}

export const PAGE_SIZE = 50;

/** A slice of a list. Pass `next` back for the following one; it is null at the end. */
export interface Page<Row, Cursor> {
  rows: Row[];
  next: Cursor | null;
}

/** Makes a page from rows that were read with a limit of PAGE_SIZE. */
export function toPage<Row, Cursor>(
  rows: Row[],
  cursorOf: (last: Row) => Cursor,
): Page<Row, Cursor> {
  return { rows, next: rows.length < PAGE_SIZE ? null : cursorOf(rows[rows.length - 1]) };
}

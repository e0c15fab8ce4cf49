import { barcodeKey } from '../value/barcode';
import { leaveOut, sameKey, type ImportRow } from './row';

/** Makes a memory that gives the first row with a value, once another row has it too. */
function firstWith(): (row: ImportRow, value?: string | null) => ImportRow | undefined {
  const seen = new Map<string, ImportRow>();
  return (row, value) => {
    const first = value ? seen.get(value) : undefined;
    if (value && !first) {
      seen.set(value, row);
    }
    return first;
  };
}

const nameOf = (row: ImportRow) => sameKey(row.wholeName ?? row.given.name ?? '');

/** Makes a check for the rows of one file, in order, that names what repeats an earlier row. */
export function repeatChecker(): (row: ImportRow) => ImportRow {
  const [withId, withCells, withBarcode, withSku, withName] = Array.from({ length: 5 }, firstWith);

  return row => {
    const { item, given, problems } = row;
    if (!item) {
      return row;
    }
    if (withId(row, row.uuid)) {
      // A row that was copied in a spreadsheet to make a new item.
      delete row.uuid;
    }
    const name = nameOf(row);
    const holder = withBarcode(row, barcodeKey(item.barcode));
    if (holder && nameOf(holder) === name) {
      return leaveOut(row, `it is a duplicate of row ${holder.row}.`);
    }
    if (holder) {
      problems.push({
        message: `Barcode ${item.barcode} is a duplicate of row ${holder.row}'s, so it is not used.`,
      });
      item.barcode = '';
      delete given.barcode;
    }
    // A row with a barcode is known by that.
    const copy = withCells(row, item.barcode ? null : JSON.stringify([name, row.archived, given]));
    if (copy && !row.uuid) {
      return leaveOut(row, `it is a duplicate of row ${copy.row}.`);
    }
    const sameSku = withSku(row, sameKey(item.sku));
    const sameName = withName(row, name);
    const twin = sameSku ?? (item.sku || item.barcode ? undefined : sameName);
    // Rows with IDs of their own are known to be different items.
    if (twin && !row.uuid) {
      problems.push({
        message: `Its ${sameSku ? 'SKU' : 'name'} is a duplicate of row ${twin.row}'s. Both are kept.`,
      });
    }
    return row;
  };
}

import { barcodeKey } from '../../value/barcode';
import { leaveOut, sameKey, type ImportRow } from './row';

/** Makes a check for the rows of one file, in order, that names what repeats an earlier row. */
export function repeatChecker(): (row: ImportRow) => ImportRow {
  const seen = new Map<string, ImportRow>();
  /** The first row with this value, if that is another one. */
  const earlier = (row: ImportRow, kind: string, value: string | null | undefined) => {
    const first = value ? seen.get(kind + value) : undefined;
    if (value && !first) {
      seen.set(kind + value, row);
    }
    return first;
  };

  return row => {
    const { item, given, problems } = row;
    if (!item) {
      return row;
    }
    if (earlier(row, 'id:', row.uuid)) {
      // A row that was copied in a spreadsheet to make a new item.
      delete row.uuid;
    }
    const name = sameKey(row.wholeName ?? item.name);
    const copy = earlier(row, 'row:', JSON.stringify([name, row.archived, given]));
    if (copy && !row.uuid) {
      return leaveOut(row, `it is a duplicate of row ${copy.row}.`);
    }
    const holder = earlier(row, 'barcode:', barcodeKey(item.barcode));
    if (holder?.item && sameKey(holder.wholeName ?? holder.item.name) === name) {
      return leaveOut(row, `it is a duplicate of row ${holder.row}, by name and barcode.`);
    }
    if (holder) {
      problems.push({
        message: `Barcode ${item.barcode} is a duplicate of row ${holder.row}'s, so it is not used.`,
      });
      item.barcode = '';
      delete given.barcode;
    }
    const sameSku = earlier(row, 'sku:', sameKey(item.sku));
    const sameName = earlier(row, 'name:', name);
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
